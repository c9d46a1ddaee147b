import type { Transaction } from 'firebase-admin/firestore';
import type { CardDocument } from '@/domain/card';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Database } from '@/functions/src/database/database';
import { readDocument } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';

/** Gives a stranger the same refusal as a missing card, which reveals nothing about the id. */
export async function readOwnCard(
  { cards }: Database,
  cardId: string,
  user: SignedInUser,
  transaction?: Transaction,
): Promise<CardDocument> {
  const card = await readDocument(cards.doc(cardId), transaction);
  if (card?.senderId !== user.id) throw new RefusalError({ reason: 'cardNotFound' });
  return card;
}

/** Runs `perform` in a transaction that has read the card as `readOwnCard` does. */
export async function runCardTransaction(
  { database }: Dependencies,
  cardId: string,
  user: SignedInUser,
  perform: (transaction: Transaction, card: CardDocument) => void | Promise<void>,
): Promise<null> {
  await database.firestore.runTransaction(async (transaction) =>
    perform(transaction, await readOwnCard(database, cardId, user, transaction)),
  );
  return null;
}
