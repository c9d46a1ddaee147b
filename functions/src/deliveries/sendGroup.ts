import { inspect } from 'node:util';
import { logger } from 'firebase-functions/logger';
import pMap from 'p-map';
import { getCurrentStatus } from '@/domain/eventStatus';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { Delivery } from '@/functions/src/database/documents';
import { readDocuments, type GetData } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { deliverInvitation } from '@/functions/src/invitations/deliverInvitation';
import { MAX_ATTEMPT_COUNT } from './queueSettings';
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
  return deliverInvitation(dependencies, { delivery, event, guest });
}

/** An error can quote the message that caused it. A gateway address has no leading `+`. */
function redactError(error: unknown, { address, linkToken }: Delivery): string {
  return inspect(error)
    .replaceAll(address.replace(/^\+/, ''), '[address]')
    .replaceAll(linkToken, '[linkToken]');
}

/** Never rejects, so that every attempt has a result and the last one ends the delivery. */
async function attemptDelivery(
  dependencies: Dependencies,
  delivery: Delivery,
  getData: GetData,
): Promise<SendResult> {
  // The worker of the last attempt crashed before it recorded a result.
  if (delivery.attemptCount >= MAX_ATTEMPT_COUNT) {
    return { isAccepted: false, reason: 'relayUnavailable' };
  }
  try {
    return await sendIfDue(dependencies, delivery, getData);
  } catch (error) {
    logger.error(`Delivery ${delivery.id} threw an error: ${redactError(error, delivery)}`);
    return { isAccepted: false, reason: 'relayUnavailable' };
  }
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
      recordResult(dependencies, delivery, await attemptDelivery(dependencies, delivery, getData)),
    { stopOnError: false },
  );
}
