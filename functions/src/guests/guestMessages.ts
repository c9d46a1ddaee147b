import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { PublishedEvent } from '@/domain/event';
import type { EventMessage } from '@/domain/eventMessage';
import type { Guest } from '@/domain/guest';
import { getAddress } from '@/domain/recipient';
import type { DeliveryRequest } from '@/functions/src/deliveries/deliveryDocuments';
import { enqueueDeliveries, listSendUsages } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { createLink, type GuestLink } from '@/functions/src/links/links';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';

interface GuestMessages {
  event: PublishedEvent;
  /** As the transaction has read or created them. They are written whole. */
  guests: Guest[];
  /** A guest gets a new link unless one of these was sent to their current address. */
  links: GuestLink[];
  message: EventMessage;
  requestId?: string;
  ignoresSendLimits?: boolean;
}

/**
 * Throws a refusal if one message to each guest would exceed a send limit. A transaction must read
 * before it writes, so the returned function queues the messages.
 */
export async function checkGuestMessages(
  dependencies: Dependencies,
  transaction: Transaction,
  { event, guests, links, message, requestId, ignoresSendLimits }: GuestMessages,
): Promise<() => void> {
  const { database } = dependencies;
  const eventId = event.id;

  const recordUsages = await checkRateLimits(
    dependencies,
    transaction,
    ignoresSendLimits ? [] : listSendUsages(event.ownerId, guests),
  );
  const tokensByAddressee = new Map(
    links.flatMap(({ guestId, sentTo, token }) =>
      sentTo ? [[`${guestId} ${sentTo.address}`, token]] : [],
    ),
  );

  function writeGuest(guest: Guest): DeliveryRequest {
    const id = randomUUID();
    const sentTo = { channel: guest.channel, address: getAddress(guest) };
    transaction.set(database.getGuests(eventId).doc(guest.id), {
      ...guest,
      delivery: { status: 'queued', failureReason: null },
      latestDeliveryId: id,
    });
    return {
      id,
      targetType: 'guest',
      targetId: guest.id,
      eventId,
      ...sentTo,
      linkToken:
        tokensByAddressee.get(`${guest.id} ${sentTo.address}`) ??
        createLink(database, transaction, {
          targetType: 'guest',
          eventId,
          guestId: guest.id,
          sentTo,
        }),
      message,
      snapshot: message.kind === 'cancellation' ? { event, guestName: guest.name } : null,
    };
  }

  return () => {
    recordUsages();
    enqueueDeliveries(dependencies, transaction, guests.map(writeGuest), { requestId, eventId });
  };
}
