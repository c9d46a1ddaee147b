import { z } from 'zod';
import { eventContentSchema, type EventContent, type PublishedEvent } from '@/domain/event';
import { scheduleSchema } from '@/domain/eventSchedule';
import { useRestorableState } from './useRestorableState';

type Field = keyof EventContent;
type Values = Partial<EventContent>;

interface EventEdits {
  /** The event as it is now, with this host's edits applied. */
  content: EventContent;
  /** The values that this host started from, if another host has since changed one of them. */
  conflictingBase: Values | null;
  applyChanges: (changes: Values) => void;
  keepOwnEdits: () => void;
  dropConflictingEdits: () => void;
}

/** Omits `photo`, because the file of an unsaved photo is removed at the next launch. */
const storedValuesSchema = eventContentSchema.omit({ photo: true }).partial();
const storedStateSchema = z.object({ edits: storedValuesSchema, base: storedValuesSchema });

const SCHEDULE_FIELDS: Field[] = scheduleSchema.keyof().options;

function pickFields(source: Values, fields: Field[]): Values {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

/** Edits a sent event field by field, so that another host's changes to other fields are kept. */
export function useEventEdits(event: PublishedEvent): EventEdits {
  const [{ edits, base }, setState] = useRestorableState<{ edits: Values; base: Values }>(
    `events/${event.id}`,
    storedStateSchema,
    { edits: {}, base: {} },
  );
  const editedFields = Object.keys(edits) as Field[];
  const differsFrom = (values: Values, field: Field): boolean =>
    JSON.stringify(values[field]) !== JSON.stringify(event[field]);
  const conflictingFields = editedFields.filter(
    (field) => differsFrom(base, field) && differsFrom(edits, field),
  );

  function dropConflictingEdits(): void {
    const hasScheduleConflict = conflictingFields.some((field) => SCHEDULE_FIELDS.includes(field));
    const droppedFields = hasScheduleConflict
      ? [...conflictingFields, ...SCHEDULE_FIELDS]
      : conflictingFields;
    const keptFields = editedFields.filter((field) => !droppedFields.includes(field));
    setState({ edits: pickFields(edits, keptFields), base: pickFields(base, keptFields) });
  }

  return {
    content: { ...eventContentSchema.parse(event), ...edits },
    conflictingBase: conflictingFields.length > 0 ? base : null,
    applyChanges: (changes) =>
      setState((state) => ({
        edits: { ...state.edits, ...changes },
        base: { ...pickFields(event, Object.keys(changes) as Field[]), ...state.base },
      })),
    keepOwnEdits: () => setState({ edits, base: pickFields(event, editedFields) }),
    dropConflictingEdits,
  };
}
