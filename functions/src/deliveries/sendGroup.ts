import pMap from 'p-map';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { GetData } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { logError } from '@/functions/src/logging/logError';
import type { Delivery } from './deliveryDocuments';
import { createDeliveryHandler, readDeliveryTargets } from './deliveryHandler';
import { getMaxAttemptCount } from './queueSettings';
import { recordResult } from './recordResult';

/** Never rejects, so that every attempt has a result and the last one ends the delivery. */
async function attemptDelivery(
  dependencies: Dependencies,
  delivery: Delivery,
  getData: GetData,
): Promise<SendResult> {
  // The worker of the last attempt crashed before it recorded a result.
  if (delivery.attemptCount >= getMaxAttemptCount(delivery))
    return { isAccepted: false, reason: 'relayUnavailable' };
  try {
    return await createDeliveryHandler(dependencies, delivery).sendMessage(getData);
  } catch (error) {
    logError(error, `Delivery ${delivery.id} threw an error`);
    return { isAccepted: false, reason: 'relayUnavailable' };
  }
}

/** Checks in one read that `deliveries` are still due, then sends them and records each result. */
export async function sendGroup(dependencies: Dependencies, deliveries: Delivery[]): Promise<void> {
  const targets = await readDeliveryTargets(dependencies, deliveries);
  await pMap(
    deliveries,
    async (delivery) => {
      const result = await attemptDelivery(dependencies, delivery, targets.getData);
      // A failure notifies the event's members, who can have changed during a timeout.
      const currentTargets = result.isAccepted
        ? targets
        : await readDeliveryTargets(dependencies, [delivery]);
      await recordResult(dependencies, delivery, result, currentTargets);
    },
    { stopOnError: false },
  );
}
