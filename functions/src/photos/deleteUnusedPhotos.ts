import pMap from 'p-map';
import { addDuration, MINUTE_MS } from '@/domain/primitives';
import { WORKER_TIMEOUT_SECONDS } from '@/functions/src/deliveries/queueSettings';
import type { Dependencies } from '@/functions/src/dependencies';
import { isPhotoUsed } from './photoUsage';

/** A larger backlog is finished by the next runs. */
const MAX_PHOTOS_PER_RUN = 100;
const CONCURRENCY = 10;
/** It outlasts the scheduled function, so two runs never delete the same key at once. */
const DELETION_LEASE_MS = WORKER_TIMEOUT_SECONDS * 1000 + MINUTE_MS;

/** Returns whether the photo is unused and now `deleting`, a status in which no event can take it. */
function leaseForDeletion({ database, getNow }: Dependencies, key: string): Promise<boolean> {
  const reference = database.photos.doc(key);
  return database.firestore.runTransaction(async (transaction) => {
    const usageCheckAt = (await transaction.get(reference)).data()?.usageCheckAt;
    if (!usageCheckAt || usageCheckAt > getNow()) return false;

    if (await isPhotoUsed(database, transaction, key)) {
      transaction.update(reference, { usageCheckAt: null });
      return false;
    }
    transaction.update(reference, {
      status: 'deleting',
      usageCheckAt: addDuration(getNow(), DELETION_LEASE_MS),
    });
    return true;
  });
}

async function deleteIfUnused(dependencies: Dependencies, key: string): Promise<void> {
  if (!(await leaseForDeletion(dependencies, key))) return;
  await dependencies.mediaStore.delete(key);
  await dependencies.database.photos.doc(key).delete();
}

export async function deleteUnusedPhotos(dependencies: Dependencies): Promise<void> {
  const { docs } = await dependencies.database.photos
    .where('usageCheckAt', '<=', dependencies.getNow())
    .limit(MAX_PHOTOS_PER_RUN)
    .get();
  await pMap(docs, ({ id }) => deleteIfUnused(dependencies, id), {
    concurrency: CONCURRENCY,
    stopOnError: false,
  });
}
