import { z } from 'zod';
import {
  draftRevisionSchema,
  eventContentSchema,
  type DraftEvent,
  type EventContent,
  type EventDocument,
} from './event';
import { idSchema, instantSchema, type Instant } from './primitives';
import { recipientSchema } from './recipient';

/** The refusals which mean that the event has changed, been sent or been deleted elsewhere. */
export const draftConflictSchema = z.enum(['versionConflict', 'alreadySent', 'eventNotFound']);

export const draftSchema = z.object({
  id: idSchema,
  content: eventContentSchema,
  guests: z.array(recipientSchema),
  /** The event version that this copy last matched, or 0 before its first upload. */
  baseVersion: z.int(),
  revision: draftRevisionSchema,
  uploadedEditCount: z.int(),
  /** Whether the events listener has reported the draft. Until then, its absence means nothing. */
  isListed: z.boolean(),
  conflict: draftConflictSchema.nullable(),
  /** A deleted draft is kept until the server has deleted it too. */
  isDeleted: z.boolean(),
  updatedAt: instantSchema,
});

/** This phone's copy of an unsent event. */
export type Draft = z.infer<typeof draftSchema>;

export type InitialContent = Pick<EventContent, 'designId' | 'hostName' | 'timeZone'>;

export function createEmptyDraft(
  initialContent: InitialContent,
  now: Instant,
  createId: () => string,
): Draft {
  return {
    id: createId(),
    content: {
      title: '',
      startsAt: null,
      endsAt: null,
      location: '',
      details: '',
      rsvpDeadline: null,
      wording: {},
      photo: null,
      note: '',
      ...initialContent,
    },
    guests: [],
    baseVersion: 0,
    revision: { copyId: createId(), editCount: 0 },
    uploadedEditCount: 0,
    isListed: false,
    conflict: null,
    isDeleted: false,
    updatedAt: now,
  };
}

function copyDraftEvent(event: DraftEvent, createId: () => string): Draft {
  return {
    ...createEmptyDraft(eventContentSchema.parse(event), event.updatedAt, createId),
    id: event.id,
    guests: event.draftGuests,
    baseVersion: event.version,
    isListed: true,
  };
}

export function hasLocalChanges(draft: Draft): boolean {
  return draft.revision.editCount > draft.uploadedEditCount;
}

/** Returns whether the host opened the editor and changed nothing. Such a draft is not kept. */
export function isUnedited(draft: Draft): boolean {
  return draft.baseVersion === 0 && draft.revision.editCount === 0;
}

/** Returns the drafts that the host sees, most recently edited first. */
export function listVisibleDrafts(drafts: Draft[]): Draft[] {
  return drafts
    .filter((draft) => !draft.isDeleted && !isUnedited(draft))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Takes over the server's drafts, except where that would discard a local change. */
export function reconcileDrafts(
  drafts: Draft[],
  events: EventDocument[],
  createId: () => string,
): Draft[] {
  const draftEvents = events.filter((event) => event.status === 'draft');
  const isCurrent = (draft: Draft): boolean =>
    draftEvents.some((event) => event.id === draft.id && event.version <= draft.baseVersion);

  const isNewlyListed = (draft: Draft): boolean =>
    !draft.isListed && events.some(({ id }) => id === draft.id);

  const keptDrafts = drafts
    .map((draft) => (isNewlyListed(draft) ? { ...draft, isListed: true } : draft))
    .filter((draft) => hasLocalChanges(draft) || !draft.isListed || isCurrent(draft));
  const copiedDrafts = draftEvents
    .filter((event) => !keptDrafts.some((draft) => draft.id === event.id))
    .map((event) => copyDraftEvent(event, createId));
  return [...keptDrafts, ...copiedDrafts];
}
