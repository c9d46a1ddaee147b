import type { Transaction } from 'firebase-admin/firestore';
import type { Guest } from '@/domain/guest';
import type { Successors } from '@/domain/guestMerging';
import type { Database } from '@/functions/src/database/database';
import { checkVoteTransfer } from '@/functions/src/polls/votes';
import { checkClaimTransfer } from '@/functions/src/potluck/claims';
import { updateSummaries } from '@/functions/src/rsvp/updateSummaries';

/**
 * Returns a function that deletes `guests` with their deliveries, and gives claims and votes to
 * `successors`. By default, those of `guests` are dropped.
 */
export async function checkGuestRemoval(
  database: Database,
  transaction: Transaction,
  eventId: string,
  guests: Guest[],
  successors: Successors = new Map(guests.map(({ id }) => [id, null])),
): Promise<() => void> {
  if (successors.size === 0) return () => undefined;
  const guestIds = guests.map(({ id }) => id);
  const eventDeliveries = database.deliveries.where('eventId', '==', eventId).select();
  const [transferClaims, transferVotes, ...deliveries] = await Promise.all([
    checkClaimTransfer(database, transaction, eventId, successors),
    checkVoteTransfer(database, transaction, eventId, successors),
    ...guestIds.map((guestId) => eventDeliveries.where('targetId', '==', guestId).get()),
  ]);
  return () => {
    transferClaims();
    transferVotes();
    for (const { ref } of deliveries.flatMap(({ docs }) => docs)) transaction.delete(ref);
    for (const guestId of guestIds) transaction.delete(database.getGuests(eventId).doc(guestId));
    updateSummaries(database, transaction, eventId, { before: guests, after: [] });
  };
}
