import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { addDuration } from '@/domain/primitives';
import type { Delivery } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import {
  CONCURRENT_GROUP_COUNT,
  GROUP_SIZE,
  LEASE_DURATION_MS,
  LEASE_SIZE,
  WORKER_CUTOFF_MS,
} from './queueSettings';
import { sendGroup } from './sendGroup';

/** Moves `availableAt` past this worker's lifetime. If the worker dies, the lease just expires. */
function leaseDeliveries(
  { database, getNow }: Dependencies,
  scope: Query<Delivery, Delivery>,
): Promise<Delivery[]> {
  return database.firestore.runTransaction(async (transaction) => {
    const now = getNow();
    const { docs } = await transaction.get(
      scope.where('status', '==', 'queued').where('availableAt', '<=', now).limit(LEASE_SIZE),
    );
    for (const { ref } of docs)
      transaction.update(ref, { availableAt: addDuration(now, LEASE_DURATION_MS) });
    return docs.map((snapshot) => snapshot.data());
  });
}

/** Yields leased deliveries in groups, until none is available or the cut-off has passed. */
async function* leaseGroups(
  dependencies: Dependencies,
  scope: Query<Delivery, Delivery>,
): AsyncGenerator<Delivery[]> {
  const cutoff = addDuration(dependencies.getNow(), WORKER_CUTOFF_MS);
  let leased: Delivery[] = [];
  while (dependencies.getNow() < cutoff) {
    if (leased.length === 0) leased = await leaseDeliveries(dependencies, scope);
    if (leased.length === 0) return;
    yield leased.splice(0, GROUP_SIZE);
  }
}

async function drainQueue(
  dependencies: Dependencies,
  scope: Query<Delivery, Delivery>,
): Promise<void> {
  await pMap(leaseGroups(dependencies, scope), (group) => sendGroup(dependencies, group), {
    concurrency: CONCURRENT_GROUP_COUNT,
    stopOnError: false,
  });
}

export async function runDeliveryJob(dependencies: Dependencies, jobId: string): Promise<void> {
  const { deliveries, deliveryJobs } = dependencies.database;
  await Promise.all([
    deliveryJobs.doc(jobId).delete(),
    drainQueue(dependencies, deliveries.where('jobId', '==', jobId)),
  ]);
}

/** Sends the retries that are due and the deliveries whose lease has expired. */
export function sendAvailableDeliveries(dependencies: Dependencies): Promise<void> {
  return drainQueue(dependencies, dependencies.database.deliveries);
}
