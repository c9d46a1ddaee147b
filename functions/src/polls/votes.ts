import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { Successors } from '@/domain/guestMerging';
import { LIMITS } from '@/domain/limits';
import type { Poll } from '@/domain/poll';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertToolsOpen, runGuestTransaction } from '@/functions/src/rsvp/guestTransaction';

/** Returns a change to `votes` that removes whichever option each of `guestIds` voted for. */
function createVoteRemoval(guestIds: string[]): FieldValue {
  const votes = guestIds.flatMap((guestId) =>
    Array.from({ length: LIMITS.maxPollOptions }, (_, optionIndex) => ({ guestId, optionIndex })),
  );
  return FieldValue.arrayRemove(...votes);
}

function writeVote(
  transaction: Transaction,
  reference: DocumentReference<Poll, Poll>,
  vote: Poll['votes'][number],
): void {
  transaction.update(reference, { votes: createVoteRemoval([vote.guestId]) });
  transaction.update(reference, { votes: FieldValue.arrayUnion(vote) });
}

/** Returns a function that gives votes to the `successors` who have none, and drops the others. */
export async function checkVoteTransfer(
  database: Database,
  transaction: Transaction,
  eventId: string,
  successors: Successors,
): Promise<() => void> {
  const removedIds = [...successors.keys()].filter((id) => successors.get(id)?.id !== id);
  if (removedIds.length === 0) return () => undefined;
  const polls = await queryDocuments(database.getPolls(eventId));
  return () => {
    for (const { id, votes } of polls) {
      const reference = database.getPolls(eventId).doc(id);
      transaction.update(reference, { votes: createVoteRemoval(removedIds) });
      for (const { guestId, optionIndex } of votes) {
        const successorId = successors.get(guestId)?.id;
        if (successorId && !votes.some((vote) => vote.guestId === successorId))
          writeVote(transaction, reference, { guestId: successorId, optionIndex });
      }
    }
  };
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
    writeVote(transaction, reference, { guestId: guest.id, optionIndex });
  });
}
