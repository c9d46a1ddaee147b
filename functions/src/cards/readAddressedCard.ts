import {
  isDispatched,
  submitDraftCard,
  type CardRecipient,
  type SubmittedCard,
} from '@/domain/card';
import { getAddress, type Recipient } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import type { Link } from '@/functions/src/database/documents';
import { readDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';

/** A card as one of its recipients gets it. */
export interface AddressedCard {
  card: SubmittedCard;
  recipient: Recipient & Pick<CardRecipient, 'openedAt'>;
}

/** Rejects with the refusal `eventNotFound` unless `link` leads to a sent card or is a test. */
export async function readAddressedCard(
  { database, getNow }: Dependencies,
  link: Link,
): Promise<AddressedCard> {
  if (link.targetType === 'card') {
    const cardReference = database.cards.doc(link.cardId);
    const recipientReference = database.getCardRecipients(link.cardId).doc(link.recipientId);
    const { getData } = await readDocuments(database.firestore, [
      cardReference,
      recipientReference,
    ]);
    const card = getData(cardReference);
    const recipient = getData(recipientReference);
    if (isDispatched(card) && recipient) return { card, recipient };
  } else if (link.targetType === 'cardTest') {
    const card = (await database.cards.doc(link.cardId).get()).data();
    const recipient = { ...link.recipient, openedAt: getNow() };
    if (card?.status === 'draft')
      return { card: submitDraftCard(card, getAddress(recipient), getNow()), recipient };
    if (card && card.status !== 'cancelled') return { card, recipient };
  }
  throw new RefusalError({ reason: 'eventNotFound' });
}
