import { FieldValue } from 'firebase-admin/firestore';
import type { Dependencies } from '@/functions/src/dependencies';

/** A larger backlog is finished by the next runs. Readers derive the status until then. */
const MAX_EVENTS_PER_RUN = 500;

export async function markPastEvents({ database, getNow }: Dependencies): Promise<void> {
  const now = getNow();
  const endedEvents = database.events
    .where('status', '==', 'sent')
    .where('pastAt', '<=', now)
    .limit(MAX_EVENTS_PER_RUN);

  await database.firestore.runTransaction(async (transaction) => {
    for (const { ref } of (await transaction.get(endedEvents)).docs) {
      transaction.update(ref, { status: 'past', version: FieldValue.increment(1), updatedAt: now });
    }
  });
}
