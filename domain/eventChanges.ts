import { z } from 'zod';
import { translate } from '@/locales/i18n';
import { formatSchedule, formatScheduleInZone, formatZonedDate } from './dateFormat';
import type { Schedule } from './eventSchedule';
import { joinLines } from './joinLines';
import { toLocalDateTime } from './localDateTime';
import type { Instant } from './primitives';

const CHANGE_FIELDS = ['schedule', 'location', 'title', 'rsvpDeadline', 'details'] as const;
type ChangeField = (typeof CHANGE_FIELDS)[number];

/** One difference that guests can notice, with both values as they read them. */
export const eventChangeSchema = z.object({
  field: z.enum(CHANGE_FIELDS),
  oldValue: z.string(),
  newValue: z.string(),
});
export type EventChange = z.infer<typeof eventChangeSchema>;

type ComparedContent = Schedule & {
  startsAt: Instant;
  location: string;
  title: string;
  details: string;
};

/** The year and the time zone are named only if `other` has a different one. */
function describeContent(
  content: ComparedContent,
  other: ComparedContent,
): Record<ChangeField, string> {
  const { startsAt, rsvpDeadline, timeZone } = content;
  const getYear = (instant: Instant): string => toLocalDateTime(instant, timeZone).date.slice(0, 4);
  const style = getYear(startsAt) === getYear(other.startsAt) ? 'long' : 'longWithYear';
  return {
    schedule:
      timeZone === other.timeZone
        ? formatSchedule(content, style)
        : formatScheduleInZone(content, style),
    location: joinLines(content.location, ', '),
    title: joinLines(content.title),
    rsvpDeadline: rsvpDeadline ? formatZonedDate(rsvpDeadline, timeZone, 'monthDay') : '',
    details: content.details.trim(),
  };
}

export function listEventChanges(before: ComparedContent, after: ComparedContent): EventChange[] {
  const oldValues = describeContent(before, after);
  const newValues = describeContent(after, before);
  return CHANGE_FIELDS.filter((field) => oldValues[field] !== newValues[field]).map((field) => ({
    field,
    oldValue: oldValues[field],
    newValue: newValues[field],
  }));
}

/** Returns whether a guest who missed the change would arrive at the wrong time or location. */
export function isMajorChange({ field }: EventChange): boolean {
  return field === 'schedule' || field === 'location';
}

export function formatChangeValue(value: string): string {
  return value || translate('invitation:changes.emptyValue');
}

/** Returns "Where: Elm Park (was 48 Fernhollow Lane)". */
export function formatEventChange({ field, oldValue, newValue }: EventChange): string {
  return translate('invitation:changes.line', {
    label: translate(`invitation:changes.fields.${field}`),
    oldValue: formatChangeValue(oldValue),
    newValue: formatChangeValue(newValue),
  });
}
