// An item is an event or a greeting card.
import { z } from 'zod';
import { cardContentSchema, type CardContent, type CardDocument } from './card';
import { eventContentSchema, type EventContent, type EventDocument } from './event';

export const itemContentSchema = z.discriminatedUnion('kind', [
  eventContentSchema,
  cardContentSchema,
]);
export type ItemContent = z.infer<typeof itemContentSchema>;
/** An item never changes its kind. */
export type ContentChanges = Partial<Omit<EventContent, 'kind'> & Omit<CardContent, 'kind'>>;

export type ItemDocument = EventDocument | CardDocument;

export function getOwnerId(item: ItemDocument): string {
  return item.kind === 'card' ? item.senderId : item.ownerId;
}

/** Parsing drops every other field and fixes the order of keys. */
export function isSameContent(first: ItemContent, second: ItemContent): boolean {
  return (
    JSON.stringify(itemContentSchema.parse(first)) ===
    JSON.stringify(itemContentSchema.parse(second))
  );
}
