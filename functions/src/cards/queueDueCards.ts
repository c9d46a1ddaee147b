import { randomUUID } from 'node:crypto';
import { queryDocuments, readDocuments } from '@/functions/src/database/readDocuments';
import { writeDeliveries } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { dispatchCard } from './dispatchCard';

/** With 50 recipients each, this many cards stay within Firestore's request size. */
const CARDS_PER_TRANSACTION = 40;
/** Leaves the rest of a run for sending. A larger backlog is finished by the next runs. */
const MAX_TRANSACTIONS_PER_RUN = 100;

/** The transaction that queues a card also marks it as sent, so overlapping runs queue it once. */
function queueNextCards(dependencies: Dependencies): Promise<number> {
  const { database, getNow } = dependencies;
  return database.firestore.runTransaction(async (transaction) => {
    const cards = await queryDocuments(
      database.cards
        .where('status', '==', 'scheduled')
        .where('sendAt', '<=', getNow())
        .limit(CARDS_PER_TRANSACTION),
      transaction,
    );
    if (cards.length === 0) return 0;

    // An interrupted account deletion can leave scheduled cards. This read takes no locks.
    const { getData } = await readDocuments(
      database.firestore,
      cards.map(({ senderId }) => database.users.doc(senderId)),
    );
    const requests = cards.flatMap((card) => {
      if (card.status === 'scheduled' && !getData(database.users.doc(card.senderId))?.deletion)
        return dispatchCard(dependencies, transaction, card);
      transaction.update(database.cards.doc(card.id), { status: 'cancelled' });
      return [];
    });
    writeDeliveries(dependencies, transaction, requests, randomUUID());
    return cards.length;
  });
}

/** Queues the deliveries of every due card. It starts no job, because the scheduler sends them. */
export async function queueDueCards(dependencies: Dependencies): Promise<void> {
  for (let count = 0; count < MAX_TRANSACTIONS_PER_RUN; count++) {
    if ((await queueNextCards(dependencies)) < CARDS_PER_TRANSACTION) return;
  }
}
