import { getCurrentStatus } from '@/domain/eventStatus';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { Delivery } from '@/functions/src/database/documents';
import { readDocuments, type GetData } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { sendInvitation } from '@/functions/src/invitations/sendInvitation';
import pMap from 'p-map';
import { recordResult } from './recordResult';

async function sendIfDue(
  dependencies: Dependencies,
  delivery: Delivery,
  getData: GetData,
): Promise<SendResult> {
  const { database, getNow } = dependencies;
  const event = getData(database.events.doc(delivery.eventId));
  const guest = getData(database.getGuests(delivery.eventId).doc(delivery.targetId));

  if (
    !guest ||
    !event ||
    event.status === 'draft' ||
    getCurrentStatus(event, getNow()) !== 'sent'
  ) {
    return { isAccepted: false, reason: 'noLongerDue' };
  }
  if (getData(database.getSuppression(delivery.address)))
    return { isAccepted: false, reason: 'optedOut' };
  return sendInvitation(dependencies, { delivery, event, guest });
}

/** Checks in one read that `deliveries` are still due, then sends them and records each result. */
export async function sendGroup(dependencies: Dependencies, deliveries: Delivery[]): Promise<void> {
  const { database } = dependencies;
  const getData = await readDocuments(
    database.firestore,
    deliveries.flatMap(({ eventId, targetId, address }) => [
      database.events.doc(eventId),
      database.getGuests(eventId).doc(targetId),
      database.getSuppression(address),
    ]),
  );
  await pMap(
    deliveries,
    async (delivery) =>
      recordResult(dependencies, delivery, await sendIfDue(dependencies, delivery, getData)),
    { stopOnError: false },
  );
}
