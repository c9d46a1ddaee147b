import type { ActionRequest } from '@/domain/callables';
import { isUndelivered } from '@/domain/delivery';
import type { PublishedEvent } from '@/domain/event';
import { getCurrentMessage, type EventMessage } from '@/domain/eventMessage';
import { getAddress } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Delivery } from '@/functions/src/deliveries/deliveryDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkGuestMessages } from './guestMessages';
import { readGuest } from './readGuest';

/** A change notice gets the current values, because the event can have changed again. */
function getRepeatedMessage(event: PublishedEvent, failed: Delivery | undefined): EventMessage {
  if (failed?.targetType !== 'guest' || event.status !== 'sent') return getCurrentMessage(event);
  return failed.message.changes ? { ...failed.message, changes: event.changes } : failed.message;
}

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
    const queueMessage = await checkGuestMessages(dependencies, transaction, {
      event,
      guests: [guest],
      links: await readGuestLinks(database, transaction, request),
      message: getRepeatedMessage(event, failed),
    });
    queueMessage();
    return null;
  });
}
