import pMap from 'p-map';
import type { DesignKind } from '@/domain/designCategories';
import type { Database } from '@/functions/src/database/database';
import { deleteDocuments } from '@/functions/src/database/deleteDocuments';
import type { Dependencies } from '@/functions/src/dependencies';

/** A larger backlog is finished by the next runs. */
const MAX_ITEMS_PER_RUN = 100;
const CONCURRENCY = 5;

/** A queued delivery stays, because a cancellation must still be sent. The worker then erases it. */
async function purgeItem(database: Database, kind: DesignKind, id: string): Promise<void> {
  const idField = kind === 'card' ? 'cardId' : 'eventId';
  const deliveries = database.deliveries.where(idField, '==', id);
  await Promise.all([
    database.firestore.recursiveDelete(database.getItems(kind).doc(id)),
    deleteDocuments(database.links.where(idField, '==', id)),
    deleteDocuments(deliveries.where('status', 'in', ['sent', 'failed', 'bounced'])),
  ]);
  if (kind !== 'card') {
    await deleteDocuments(database.coHostInvitations.where('eventId', '==', id));
    await deleteDocuments(database.allNotifications.where('targetId', '==', id));
  }
  if ((await deliveries.select().limit(1).get()).empty)
    await database.getDeletedItems(kind).doc(id).update({ isPurged: true });
}

/** Deletes what belonged to deleted events and cards. The next run repeats an unfinished purge. */
export async function purgeDeletedItems({ database }: Dependencies): Promise<void> {
  for (const kind of ['invitation', 'card'] as const) {
    const { docs } = await database
      .getDeletedItems(kind)
      .where('isPurged', '==', false)
      .limit(MAX_ITEMS_PER_RUN)
      .get();
    await pMap(docs, ({ id }) => purgeItem(database, kind, id), {
      concurrency: CONCURRENCY,
      stopOnError: false,
    });
  }
}
