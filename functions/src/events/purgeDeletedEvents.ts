import pMap from 'p-map';
import type { Database } from '@/functions/src/database/database';
import { deleteDocuments } from '@/functions/src/database/deleteDocuments';
import type { Dependencies } from '@/functions/src/dependencies';

/** A larger backlog is finished by the next runs. */
const MAX_EVENTS_PER_RUN = 100;
const CONCURRENCY = 5;

/** A queued cancellation stays, because its guest must still get it. The worker then erases it. */
async function purgeEvent(database: Database, eventId: string): Promise<void> {
  await Promise.all([
    database.firestore.recursiveDelete(database.events.doc(eventId)),
    deleteDocuments(database.links.where('eventId', '==', eventId)),
    deleteDocuments(database.coHostInvitations.where('eventId', '==', eventId)),
    deleteDocuments(
      database.deliveries
        .where('eventId', '==', eventId)
        .where('status', 'in', ['sent', 'failed', 'bounced']),
    ),
  ]);
  // A delivery that was in progress can have been recorded since, so the next run checks again.
  const remaining = await database.deliveries
    .where('eventId', '==', eventId)
    .select()
    .limit(1)
    .get();
  if (remaining.empty) await database.deletedEvents.doc(eventId).update({ isPurged: true });
}

/** Deletes what belonged to deleted events. An interrupted purge is repeated by the next run. */
export async function purgeDeletedEvents({ database }: Dependencies): Promise<void> {
  const { docs } = await database.deletedEvents
    .where('isPurged', '==', false)
    .limit(MAX_EVENTS_PER_RUN)
    .get();
  await pMap(docs, ({ id }) => purgeEvent(database, id), {
    concurrency: CONCURRENCY,
    stopOnError: false,
  });
}
