import type { Transaction } from 'firebase-admin/firestore';
import type { EventDocument, PublishedEvent } from '@/domain/event';
import { getCurrentStatus } from '@/domain/eventStatus';
import type { Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Database } from '@/functions/src/database/database';
import type { Dependencies } from '@/functions/src/dependencies';

/** Gives a stranger the same refusal as a missing event, which reveals nothing about the id. */
export function assertMember(
  event: EventDocument | undefined,
  userId: string,
): asserts event is EventDocument {
  if (!event?.memberIds.includes(userId)) throw new RefusalError({ reason: 'eventNotFound' });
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
  const reference = events.doc(eventId);
  const event = (await (transaction ? transaction.get(reference) : reference.get())).data();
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
