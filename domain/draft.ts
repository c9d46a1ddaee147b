import { z } from 'zod';
import type { CardContent, DraftCard } from './card';
import type { Design } from './design';
import type { DraftEvent, EventContent } from './event';
import { itemContentSchema, type ItemContent, type ItemDocument } from './item';
import { idSchema, instantSchema, type Instant } from './primitives';
import { recipientSchema } from './recipient';
import { createDefaultReplyOptions } from './replyOptions';
import { draftRevisionSchema } from './storedItem';

/** The refusals which mean that the event has changed, been sent or been deleted elsewhere. */
export const draftConflictSchema = z.enum(['versionConflict', 'alreadySent', 'eventNotFound']);

export const draftSchema = z.object({
  id: idSchema,
  content: itemContentSchema,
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

/** This phone's copy of an unsent event or card. */
export type Draft<Content extends ItemContent = ItemContent> = Omit<
  z.infer<typeof draftSchema>,
  'content'
> & { content: Content };

export function isCardDraft(draft: Draft): draft is Draft<CardContent> {
  return draft.content.kind === 'card';
}

export function isEventDraft(draft: Draft): draft is Draft<EventContent> {
  return !isCardDraft(draft);
}

export function createEmptyContent(
  { id: designId, kind, subcategory }: Pick<Design, 'id' | 'kind' | 'subcategory'>,
  { name, timeZone }: { name: string; timeZone: string },
): ItemContent {
  const shared = { designId, timeZone, wording: {}, photo: null };
  if (kind === 'card')
    return {
      ...shared,
      kind,
      recipientName: '',
      senderName: name,
      message: '',
      sendAt: null,
      thankYou: null,
    };
  return {
    ...shared,
    kind,
    title: '',
    hostName: name,
    startsAt: null,
    endsAt: null,
    allDayDate: null,
    rsvpDeadline: null,
    location: '',
    details: '',
    replyOptions: createDefaultReplyOptions(subcategory),
    note: '',
  };
}

export function createUneditedDraft(
  content: ItemContent,
  now: Instant,
  createId: () => string,
): Draft {
  return {
    id: createId(),
    content,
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

function copyStoredDraft(item: DraftEvent | DraftCard, createId: () => string): Draft {
  return {
    ...createUneditedDraft(itemContentSchema.parse(item), item.updatedAt, createId),
    id: item.id,
    guests: item.draftGuests,
    baseVersion: item.version,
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
  items: ItemDocument[],
  createId: () => string,
): Draft[] {
  const storedDrafts = items.filter((item) => item.status === 'draft');
  const isCurrent = (draft: Draft): boolean =>
    storedDrafts.some(({ id, version }) => id === draft.id && version <= draft.baseVersion);
  const isNewlyListed = (draft: Draft): boolean =>
    !draft.isListed && items.some(({ id }) => id === draft.id);

  const keptDrafts = drafts
    .map((draft) => (isNewlyListed(draft) ? { ...draft, isListed: true } : draft))
    .filter((draft) => hasLocalChanges(draft) || !draft.isListed || isCurrent(draft));
  const copiedDrafts = storedDrafts
    .filter(({ id }) => !keptDrafts.some((draft) => draft.id === id))
    .map((item) => copyStoredDraft(item, createId));
  return [...keptDrafts, ...copiedDrafts];
}
