import type { CallableRequest, CallableResponse } from '@/domain/callables';
import { isReachable, listAudience } from '@/domain/guest';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { countQueuedByRequest } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertUpcoming, runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkGuestMessages } from './guestMessages';

/** Sends the host's note to the guests of `audiences`. A repeated request sends nothing more. */
export function messageGuests(
  dependencies: Dependencies,
  { eventId, requestId, audiences, note }: CallableRequest<'messageGuests'>,
  user: SignedInUser,
): Promise<CallableResponse<'messageGuests'>> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    const queuedCount = await countQueuedByRequest(database, transaction, requestId);
    if (queuedCount > 0) return { recipientCount: queuedCount };

    assertUpcoming(event, getNow());
    const guests = listAudience(
      await queryDocuments(database.getGuests(eventId), transaction),
      audiences,
    ).filter(isReachable);
    if (guests.length === 0) throw new RefusalError({ reason: 'noRecipients' });

    const queueMessages = await checkGuestMessages(dependencies, transaction, {
      event,
      guests,
      links: await readGuestLinks(database, transaction, { eventId }),
      message: { kind: 'hostMessage', note },
      requestId,
    });
    queueMessages();
    return { recipientCount: guests.length };
  });
}
