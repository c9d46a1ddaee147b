import type { CallableRequest, CallableResponse } from '@/domain/callables';
import { isAcceptingReplies } from '@/domain/eventStatus';
import { planFollowUp, type FollowUpPlan } from '@/domain/followUp';
import { MINUTE_MS, type Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { countQueuedByRequest } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertUpcoming, runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkGuestMessages } from './guestMessages';

function createRefusal({ nextAvailableAt }: FollowUpPlan, now: Instant): RefusalError {
  if (!nextAvailableAt) return new RefusalError({ reason: 'noRecipients' });
  const retryAfterMinutes = Math.ceil((Date.parse(nextAvailableAt) - Date.parse(now)) / MINUTE_MS);
  return new RefusalError({ reason: 'followUpTooSoon', retryAfterMinutes });
}

/** Reminds the pending guests who have had no invitation or follow-up for 24 hours. */
export function followUp(
  dependencies: Dependencies,
  { eventId, requestId, note }: CallableRequest<'followUp'>,
  user: SignedInUser,
): Promise<CallableResponse<'followUp'>> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    const queuedCount = await countQueuedByRequest(database, transaction, requestId);
    if (queuedCount > 0) return { recipientCount: queuedCount };

    const now = getNow();
    assertUpcoming(event, now);
    if (!isAcceptingReplies(event, now)) throw new RefusalError({ reason: 'repliesClosed' });
    const plan = planFollowUp(
      await queryDocuments(database.getGuests(eventId).where('rsvp', '==', 'pending'), transaction),
      now,
    );
    if (plan.recipients.length === 0) throw createRefusal(plan, now);

    const queueMessages = await checkGuestMessages(dependencies, transaction, {
      event,
      guests: plan.recipients.map((guest) => ({ ...guest, lastSentAt: now })),
      links: await readGuestLinks(database, transaction, { eventId }),
      message: { kind: 'followUp', note },
      requestId,
    });
    queueMessages();
    return { recipientCount: plan.recipients.length };
  });
}
