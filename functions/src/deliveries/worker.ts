import type { Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { addDuration, type Instant } from '@/domain/primitives';
import { queueDueCards } from '@/functions/src/cards/queueDueCards';
import type { Dependencies } from '@/functions/src/dependencies';
import { logError } from '@/functions/src/logging/logError';
import type { Delivery } from './deliveryDocuments';
import {
  CONCURRENT_GROUP_COUNT,
  getMaxAttemptCount,
  GROUP_SIZE,
  LEASE_DURATION_MS,
  LEASE_SIZE,
  WORKER_CUTOFF_MS,
} from './queueSettings';
import { sendGroup } from './sendGroup';

/**
 * Counts an attempt and moves `availableAt` past this worker's lifetime. If the worker crashes, the
 * lease expires. Returns the deliveries as they were before the lease.
 */
function leaseDeliveries(
  { database, getNow }: Dependencies,
  scope: Query<Delivery, Delivery>,
): Promise<Delivery[]> {
  return database.firestore.runTransaction(async (transaction) => {
    const now = getNow();
    const { docs } = await transaction.get(
      scope.where('status', '==', 'queued').where('availableAt', '<=', now).limit(LEASE_SIZE),
    );
    for (const snapshot of docs) {
      transaction.update(snapshot.ref, {
        availableAt: addDuration(now, LEASE_DURATION_MS),
        attemptCount: Math.min(
          snapshot.data().attemptCount + 1,
          getMaxAttemptCount(snapshot.data()),
        ),
      });
    }
    return docs.map((snapshot) => snapshot.data());
  });
}

/** Undoes the lease of `deliveries`, which have not been attempted. */
async function releaseDeliveries(
  { database }: Dependencies,
  deliveries: Delivery[],
): Promise<void> {
  const batch = database.firestore.batch();
  for (const { id, availableAt, attemptCount } of deliveries) {
    batch.update(database.deliveries.doc(id), { availableAt, attemptCount });
  }
  await batch.commit();
}

/**
 * Yields leased deliveries in groups, until none is available or the cut-off has passed. It never
 * throws, because that would end the function before the groups in progress are recorded.
 */
async function* leaseGroups(
  dependencies: Dependencies,
  scope: Query<Delivery, Delivery>,
  startedAt: Instant,
): AsyncGenerator<Delivery[]> {
  const cutoff = addDuration(startedAt, WORKER_CUTOFF_MS);
  let leased: Delivery[] = [];
  try {
    while (dependencies.getNow() < cutoff) {
      if (leased.length === 0) leased = await leaseDeliveries(dependencies, scope);
      if (leased.length === 0) return;
      yield leased.splice(0, GROUP_SIZE);
    }
    if (leased.length > 0) await releaseDeliveries(dependencies, leased);
  } catch (error) {
    logError(error, 'Leasing or releasing deliveries failed');
  }
}

async function drainQueue(
  dependencies: Dependencies,
  scope: Query<Delivery, Delivery>,
  startedAt = dependencies.getNow(),
): Promise<void> {
  await pMap(
    leaseGroups(dependencies, scope, startedAt),
    (group) => sendGroup(dependencies, group),
    {
      concurrency: CONCURRENT_GROUP_COUNT,
      stopOnError: false,
    },
  );
}

export async function runDeliveryJob(dependencies: Dependencies, jobId: string): Promise<void> {
  const { deliveries, deliveryJobs } = dependencies.database;
  await drainQueue(dependencies, deliveries.where('jobId', '==', jobId)).finally(() =>
    deliveryJobs.doc(jobId).delete(),
  );
}

/** Sends due cards, due retries and the deliveries whose lease has expired. */
export async function sendAvailableDeliveries(dependencies: Dependencies): Promise<void> {
  const startedAt = dependencies.getNow();
  await queueDueCards(dependencies).finally(() =>
    drainQueue(dependencies, dependencies.database.deliveries, startedAt),
  );
}
