import { FieldValue } from 'firebase-admin/firestore';
import { isAcceptingReplies } from '@/domain/eventStatus';
import type { Reply } from '@/domain/rsvp';
import { getSummaryDelta, type RsvpSummary } from '@/domain/rsvpSummary';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { readInvitation } from './readInvitation';

function toIncrements(delta: RsvpSummary): Record<string, FieldValue> {
  return Object.fromEntries(
    Object.entries(delta).map(([field, amount]) => [field, FieldValue.increment(amount)]),
  );
}

/** The summary is incremented and never read, so that simultaneous replies do not deadlock on it. */
export function saveReply(
  dependencies: Dependencies,
  token: string,
  reply: Reply,
): Promise<'saved' | 'closed'> {
  const { database, getNow } = dependencies;
  return database.firestore.runTransaction(async (transaction) => {
    const { event, guest } = await readInvitation(database, token, transaction);
    const now = getNow();
    if (!isAcceptingReplies(event, now)) return 'closed';
    const recordUsages = await checkRateLimits(dependencies, transaction, [
      { limitName: 'formsPerLink', subject: token },
    ]);

    recordUsages();
    transaction.update(database.getGuests(event.id).doc(guest.id), {
      ...reply,
      respondedAt: now,
      openedAt: guest.openedAt ?? now,
    });
    transaction.update(
      database.getRsvpSummary(event.id),
      toIncrements(getSummaryDelta(guest, reply)),
    );
    return 'saved';
  });
}
