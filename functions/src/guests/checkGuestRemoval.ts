import type { Transaction } from 'firebase-admin/firestore';
import type { Guest } from '@/domain/guest';
import type { Database } from '@/functions/src/database/database';
import { createVoteRemoval } from '@/functions/src/polls/votes';
import { checkClaimRelease } from '@/functions/src/potluck/claims';
import { updateSummaries } from '@/functions/src/rsvp/updateSummaries';

/** Returns a function that deletes `guests` with their claims, votes and deliveries. */
export async function checkGuestRemoval(
  database: Database,
  transaction: Transaction,
  eventId: string,
  guests: Guest[],
): Promise<() => void> {
  if (guests.length === 0) return () => undefined;
  const guestIds = guests.map(({ id }) => id);
  const eventDeliveries = database.deliveries.where('eventId', '==', eventId).select();
  const [releaseClaims, polls, ...deliveries] = await Promise.all([
    checkClaimRelease(database, transaction, eventId, guestIds),
    database.getPolls(eventId).select().get(),
    ...guestIds.map((guestId) => eventDeliveries.where('targetId', '==', guestId).get()),
  ]);
  return () => {
    releaseClaims();
    for (const { ref } of polls.docs)
      transaction.update(ref, { votes: createVoteRemoval(guestIds) });
    for (const { ref } of deliveries.flatMap(({ docs }) => docs)) transaction.delete(ref);
    for (const guestId of guestIds) transaction.delete(database.getGuests(eventId).doc(guestId));
    updateSummaries(database, transaction, eventId, { before: guests, after: [] });
  };
}
