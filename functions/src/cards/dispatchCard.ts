import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { SubmittedCard } from '@/domain/card';
import { getAddress, type Recipient } from '@/domain/recipient';
import type { Database } from '@/functions/src/database/database';
import type { DeliveryRequest } from '@/functions/src/deliveries/deliveryDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { createLink } from '@/functions/src/links/links';

/** Writes each of `recipients` with a new link, and returns the deliveries to queue for them. */
export function writeCardRecipients(
  database: Database,
  transaction: Transaction,
  { id: cardId, thankYou }: SubmittedCard,
  recipients: Recipient[],
): DeliveryRequest[] {
  return recipients.map((recipient) => {
    const id = randomUUID();
    const sentTo = { channel: recipient.channel, address: getAddress(recipient) };
    const linkToken = createLink(database, transaction, {
      targetType: 'card',
      cardId,
      recipientId: recipient.id,
      sentTo,
    });
    transaction.set(database.getCardRecipients(cardId).doc(recipient.id), {
      ...recipient,
      cardId,
      openedAt: null,
      delivery: { status: 'queued', failureReason: null },
      latestDeliveryId: id,
    });

    return {
      id,
      targetType: 'card',
      targetId: recipient.id,
      cardId,
      linkToken,
      thankedEventId: thankYou?.eventId ?? null,
      ...sentTo,
    };
  });
}

/** Marks the card as sent, and returns its deliveries. No link to a card exists before this. */
export function dispatchCard(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  card: SubmittedCard,
): DeliveryRequest[] {
  transaction.set(database.cards.doc(card.id), { ...card, status: 'sent', updatedAt: getNow() });
  return writeCardRecipients(database, transaction, card, card.recipients);
}
