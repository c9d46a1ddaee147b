import { FieldValue } from 'firebase-admin/firestore';
import { getAddresseeName, isDispatched, type CardDocument } from '@/domain/card';
import { formatDeliveryFailure, isUndelivered } from '@/domain/delivery';
import { joinLines } from '@/domain/joinLines';
import { getDisplayName } from '@/domain/recipient';
import type { SendResult } from '@/functions/src/adapters/messaging';
import { readDocument } from '@/functions/src/database/readDocuments';
import type { CardTarget, Delivery } from '@/functions/src/deliveries/deliveryDocuments';
import type { DeliveryHandler } from '@/functions/src/deliveries/deliveryHandler';
import { sendTextWithinLimit } from '@/functions/src/deliveries/sendText';
import type { Dependencies } from '@/functions/src/dependencies';
import { renderCardEmail } from '@/functions/src/emails/cardEmail';
import { getGuestPageUrl } from '@/functions/src/links/links';
import { notifyUser } from '@/functions/src/notifications/notify';
import { translate } from '@/locales/i18n';
import type { AddressedCard } from './readAddressedCard';
import { createThankYouMark } from './thankYouMark';

type CardDelivery = Delivery & CardTarget;

async function sendCardMessage(
  dependencies: Dependencies,
  { id, channel, address, linkToken }: CardDelivery,
  addressed: AddressedCard,
): Promise<SendResult> {
  const { settings, mailer, loadDesign } = dependencies;
  const { card, recipient } = addressed;
  const pageUrl = getGuestPageUrl(settings, linkToken, 'card');
  if (channel === 'sms')
    return sendTextWithinLimit(
      dependencies,
      address,
      `${translate('email:card.sms', { senderName: joinLines(card.senderName) })}\n${pageUrl}`,
      id,
    );
  const content = await renderCardEmail({
    ...addressed,
    design: await loadDesign(card.designId),
    pageUrl,
  });
  return mailer.sendEmail({ name: getAddresseeName(card, recipient), address }, content, id);
}

export function createCardDeliveryHandler(
  dependencies: Dependencies,
  delivery: CardDelivery,
): DeliveryHandler {
  const { database } = dependencies;
  const cardReference = database.cards.doc(delivery.cardId);
  const recipientReference = database.getCardRecipients(delivery.cardId).doc(delivery.targetId);
  const suppression = database.getSuppression(delivery.address);
  const thankYouMark = createThankYouMark(database, delivery);
  const haveAllDeliveriesFailed = (card: CardDocument | undefined): boolean =>
    card?.status === 'sent' && card.failedRecipientIds.length === card.recipients.length;

  return {
    references: [
      cardReference,
      recipientReference,
      suppression,
      ...(thankYouMark?.references ?? []),
    ],
    async sendMessage(getData) {
      const card = getData(cardReference);
      const recipient = getData(recipientReference);
      if (!isDispatched(card) || !recipient) return { isAccepted: false, reason: 'noLongerDue' };
      if (getData(suppression)) return { isAccepted: false, reason: 'optedOut' };
      return sendCardMessage(dependencies, delivery, { card, recipient });
    },
    recordState(batch, state, { getData }) {
      const card = getData(cardReference);
      const recipient = getData(recipientReference);
      if (!card || recipient?.latestDeliveryId !== delivery.id) return;
      batch.update(recipientReference, { delivery: state });
      thankYouMark?.recordState(batch, state, card, getData);
      if (!isUndelivered(state)) return;
      batch.update(cardReference, 'failedRecipientIds', FieldValue.arrayUnion(recipient.id));
      const body = translate('notifications:cardFailure', {
        name: getDisplayName(recipient, null),
        reason: formatDeliveryFailure(state),
      });
      notifyUser(dependencies, batch, card.senderId, {
        type: 'cardFailure',
        targetId: card.id,
        title: translate('notifications:cardFailureTitle'),
        body,
      });
    },
    async handleFailure() {
      // The first read keeps all but the last of many simultaneous failures from locking the card.
      if (!haveAllDeliveriesFailed(await readDocument(cardReference))) return;
      await database.firestore.runTransaction(async (transaction) => {
        if (haveAllDeliveriesFailed(await readDocument(cardReference, transaction)))
          transaction.update(cardReference, { status: 'failed' });
      });
    },
    isOrphaned: (getData) => !getData(cardReference),
  };
}
