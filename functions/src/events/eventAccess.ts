import type { Transaction } from 'firebase-admin/firestore';
import type { PublishedEvent } from '@/domain/event';
import { getCurrentStatus } from '@/domain/eventStatus';
import type { ItemDocument } from '@/domain/item';
import type { Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Database } from '@/functions/src/database/database';
import { readDocument } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';

/** Gives a stranger the same refusal as a missing event, which reveals nothing about the id. */
export function assertMember<Item extends ItemDocument>(
  item: Item | undefined,
  userId: string,
): asserts item is Item {
  const memberIds = item?.kind === 'card' ? [item.senderId] : item?.memberIds;
  if (!memberIds?.includes(userId)) throw new RefusalError({ reason: 'eventNotFound' });
}

export function assertUpcoming(event: PublishedEvent, now: Instant): void {
  if (getCurrentStatus(event, now) !== 'sent') throw new RefusalError({ reason: 'eventClosed' });
}

/** Rejects with the refusal `eventNotFound` unless the event is sent and the user is a member. */
export async function readMemberEvent(
  { events }: Database,
  eventId: string,
  user: SignedInUser,
  transaction?: Transaction,
): Promise<PublishedEvent> {
  const event = await readDocument(events.doc(eventId), transaction);
  assertMember(event, user.id);
  if (event.status === 'draft') throw new RefusalError({ reason: 'eventNotFound' });
  return event;
}

/** Runs `perform` in a transaction that has read the event as `readMemberEvent` does. */
export function runEventTransaction<Result>(
  { database }: Dependencies,
  eventId: string,
  user: SignedInUser,
  perform: (transaction: Transaction, event: PublishedEvent) => Result | Promise<Result>,
): Promise<Result> {
  return database.firestore.runTransaction(async (transaction) =>
    perform(transaction, await readMemberEvent(database, eventId, user, transaction)),
  );
}
