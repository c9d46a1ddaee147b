import type { EventDocument } from '@/domain/event';
import { formatMessageSms } from '@/domain/eventMessage';
import { getCurrentStatus, isAcceptingReplies } from '@/domain/eventStatus';
import { needsAttention, type Guest } from '@/domain/guest';
import { joinLines } from '@/domain/joinLines';
import type { Instant } from '@/domain/primitives';
import { getAddress, getDisplayName } from '@/domain/recipient';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { Delivery, GuestTarget } from '@/functions/src/deliveries/deliveryDocuments';
import type { DeliveryHandler } from '@/functions/src/deliveries/deliveryHandler';
import { sendTextWithinLimit } from '@/functions/src/deliveries/sendText';
import type { Dependencies } from '@/functions/src/dependencies';
import { renderEventEmail } from '@/functions/src/emails/eventEmail';
import type { EventEmailProps } from '@/functions/src/emails/eventEmailProps';
import { getGuestPageUrl } from '@/functions/src/links/links';
import { notifyMembers } from '@/functions/src/notifications/notify';
import { translate } from '@/locales/i18n';

type GuestDelivery = Delivery & GuestTarget;
type Addressee = Pick<EventEmailProps, 'event' | 'guestName' | 'asksForReply'>;

/** Returns null if the message is no longer due. */
function findAddressee(
  { message, snapshot, address }: GuestDelivery,
  event: EventDocument | undefined,
  guest: Guest | undefined,
  now: Instant,
): Addressee | null {
  if (snapshot) return { ...snapshot, asksForReply: false };
  if (!event || event.status === 'draft' || getCurrentStatus(event, now) !== 'sent') return null;
  if (!guest || getAddress(guest) !== address) return null;
  if (message.kind === 'followUp' && guest.rsvp !== 'pending') return null;
  if (message.kind === 'reminder' && guest.rsvp !== 'yes') return null;
  return {
    event,
    guestName: guest.name,
    asksForReply: guest.rsvp === 'pending' && isAcceptingReplies(event, now),
  };
}

async function sendEventMessage(
  dependencies: Dependencies,
  { id, channel, address, linkToken, message }: GuestDelivery,
  addressee: Addressee,
): Promise<SendResult> {
  const { settings, mailer, loadDesign } = dependencies;
  const pageUrl = getGuestPageUrl(settings, linkToken);
  if (channel === 'sms')
    return sendTextWithinLimit(
      dependencies,
      address,
      `${formatMessageSms(addressee.event, message)}\n${pageUrl}`,
      id,
    );
  const design = await loadDesign(addressee.event.designId);
  const content = await renderEventEmail({ ...addressee, message, design, pageUrl });
  return mailer.sendEmail({ name: joinLines(addressee.guestName), address }, content, id);
}

export function createGuestDeliveryHandler(
  dependencies: Dependencies,
  delivery: GuestDelivery,
): DeliveryHandler {
  const { database, getNow } = dependencies;
  const eventReference = database.events.doc(delivery.eventId);
  const guestReference = database.getGuests(delivery.eventId).doc(delivery.targetId);
  const suppression = database.getSuppression(delivery.address);
  const ignoresOptOut = delivery.message.kind === 'cancellation' && delivery.channel === 'email';

  return {
    references: [eventReference, guestReference, suppression],
    async sendMessage(getData) {
      const addressee = findAddressee(
        delivery,
        getData(eventReference),
        getData(guestReference),
        getNow(),
      );
      if (!addressee) return { isAccepted: false, reason: 'noLongerDue' };
      if (getData(suppression) && !ignoresOptOut) return { isAccepted: false, reason: 'optedOut' };
      return sendEventMessage(dependencies, delivery, addressee);
    },
    recordState(batch, state, { getData, getUpdateTime }) {
      const event = getData(eventReference);
      const guest = getData(guestReference);
      if (!event || guest?.latestDeliveryId !== delivery.id) return;
      const changes = {
        delivery: state,
        ...(state.failureReason === 'optedOut' && { isOptedOut: true }),
      };
      // A later delivery can have replaced `latestDeliveryId` since the guest was read.
      batch.update(guestReference, changes, { lastUpdateTime: getUpdateTime(guestReference) });
      if (!needsAttention({ ...guest, ...changes })) return;
      const body = translate('notifications:deliveryFailure', {
        name: getDisplayName(guest, null),
      });
      notifyMembers(dependencies, batch, event, { type: 'deliveryFailure', body });
    },
    isOrphaned: (getData) => !getData(eventReference) || !getData(guestReference),
  };
}
