import pMap from 'p-map';
import type { Dependencies } from '@/functions/src/dependencies';
import { recheckSubscription } from './recheckSubscription';

/** A larger backlog is finished by the next runs, oldest first. */
const MAX_CHECKS_PER_RUN = 100;
/** A run in which every request times out still ends before the next one starts. */
const CONCURRENCY = 20;

/** Checks are idempotent, so overlapping runs need no lease. */
export async function recheckDueSubscriptions(dependencies: Dependencies): Promise<void> {
  const { docs } = await dependencies.database.subscriptions
    .where('nextCheckAt', '<=', dependencies.getNow())
    .limit(MAX_CHECKS_PER_RUN)
    .get();
  await pMap(docs, (snapshot) => recheckSubscription(dependencies, snapshot.data()), {
    concurrency: CONCURRENCY,
    stopOnError: false,
  });
}
