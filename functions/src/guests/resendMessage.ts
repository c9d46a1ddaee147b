import type { ActionRequest } from '@/domain/callables';
import { isUndelivered } from '@/domain/delivery';
import { getCurrentMessage } from '@/domain/eventMessage';
import { getAddress } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkGuestMessages } from './guestMessages';
import { readGuest } from './readGuest';

/** Sends a guest's failed message again. It has no effect unless that message is undelivered. */
export function resendMessage(
  dependencies: Dependencies,
  request: ActionRequest<'updateGuests', 'resend'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, request.eventId, user, async (transaction, event) => {
    if (event.pastAt <= getNow()) throw new RefusalError({ reason: 'eventClosed' });
    const stored = await readGuest(database, transaction, request);
    // The delivery sets `isOptedOut` again if it applies to the channel's address.
    const guest = { ...stored, channel: request.channel, isOptedOut: false };
    if (!getAddress(guest))
      throw new RefusalError({ reason: 'invalidRequest' }, 'channel has no address');
    if (!isUndelivered(guest.delivery)) return null;

    const failed = guest.latestDeliveryId
      ? (await transaction.get(database.deliveries.doc(guest.latestDeliveryId))).data()
      : undefined;
    const canRepeat = failed?.targetType === 'guest' && event.status === 'sent';
    const queueMessage = await checkGuestMessages(dependencies, transaction, {
      event,
      guests: [guest],
      links: await readGuestLinks(database, transaction, request),
      message: canRepeat ? failed.message : getCurrentMessage(event),
    });
    queueMessage();
    return null;
  });
}
