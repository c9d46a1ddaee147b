import { FieldValue } from 'firebase-admin/firestore';
import { LIMITS } from '@/domain/limits';
import { RefusalError } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertToolsOpen, runGuestTransaction } from '@/functions/src/rsvp/guestTransaction';

/** Returns a change to `votes` that removes whichever option each of `guestIds` voted for. */
export function createVoteRemoval(guestIds: string[]): FieldValue {
  const votes = guestIds.flatMap((guestId) =>
    Array.from({ length: LIMITS.maxPollOptions }, (_, optionIndex) => ({ guestId, optionIndex })),
  );
  return FieldValue.arrayRemove(...votes);
}

/** The poll is read outside the transaction, so that simultaneous votes do not deadlock on it. */
export function saveVote(
  dependencies: Dependencies,
  token: string,
  { pollId, optionIndex }: { pollId: string; optionIndex: number },
): Promise<void> {
  const { database, getNow } = dependencies;
  return runGuestTransaction(dependencies, token, async (transaction, { event, guest }) => {
    assertToolsOpen(event, getNow());
    const reference = database.getPolls(event.id).doc(pollId);
    const poll = (await reference.get()).data();
    if (!poll) throw new RefusalError({ reason: 'pollNotFound' });
    if (optionIndex >= poll.options.length) throw new RefusalError({ reason: 'invalidRequest' });
    transaction.update(reference, { votes: createVoteRemoval([guest.id]) });
    transaction.update(reference, {
      votes: FieldValue.arrayUnion({ guestId: guest.id, optionIndex }),
    });
  });
}
