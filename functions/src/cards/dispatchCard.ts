import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { SubmittedCard } from '@/domain/card';
import { getAddress, type Recipient } from '@/domain/recipient';
import type { Database } from '@/functions/src/database/database';
import type { DeliveryRequest } from '@/functions/src/deliveries/deliveryDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { createLinkToken } from '@/functions/src/links/links';

/** Writes each of `recipients` with a new link, and returns the deliveries to queue for them. */
export function writeCardRecipients(
  database: Database,
  transaction: Transaction,
  cardId: string,
  recipients: Recipient[],
): DeliveryRequest[] {
  return recipients.map((recipient) => {
    const id = randomUUID();
    const linkToken = createLinkToken();
    transaction.set(database.getCardRecipients(cardId).doc(recipient.id), {
      ...recipient,
      cardId,
      openedAt: null,
      delivery: { status: 'queued', failureReason: null },
      latestDeliveryId: id,
    });
    transaction.create(database.links.doc(linkToken), {
      targetType: 'card',
      cardId,
      recipientId: recipient.id,
    });
    return {
      id,
      targetType: 'card',
      targetId: recipient.id,
      cardId,
      linkToken,
      channel: recipient.channel,
      address: getAddress(recipient),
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
  return writeCardRecipients(database, transaction, card.id, card.recipients);
}
