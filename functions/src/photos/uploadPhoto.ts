import { RefusalError } from '@/domain/refusal';
import type { PhotoRecord } from '@/functions/src/database/documents';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { limitImageWork } from '@/functions/src/images/limitImageWork';
import { logError } from '@/functions/src/logging/logError';
import {
  checkRateLimits,
  refundRateLimit,
  type Usage,
} from '@/functions/src/rateLimits/checkRateLimits';
import { hasSubscription } from '@/functions/src/subscriptions/assertSubscribed';
import { getUsageCheckTime } from './photoUsage';

interface Upload {
  key: string;
  bytes: Buffer;
  userId: string;
}

function getUsage({ userId }: Upload): Usage {
  return { limitName: 'photosPerUser', subject: userId };
}

/** The record is written before the bytes, so that the bytes of a crashed upload are deleted too. */
function reserveKey(dependencies: Dependencies, upload: Upload): Promise<PhotoRecord['status']> {
  const { database, getNow } = dependencies;
  const reference = database.photos.doc(upload.key);
  return database.firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (record && record.uploaderId !== upload.userId)
      throw new RefusalError({ reason: 'photoNotFound' });
    if (record?.status === 'deleting') throw new RefusalError({ reason: 'mediaUnavailable' });
    if (record?.status === 'stored') return record.status;

    const recordUsages = await checkRateLimits(dependencies, transaction, [getUsage(upload)]);
    recordUsages();
    transaction.set(reference, {
      uploaderId: upload.userId,
      status: 'uploading',
      usageCheckAt: getUsageCheckTime(getNow()),
    });
    return 'uploading';
  });
}

/** A co-host needs no subscription, if the owner of one of their upcoming events has one. */
async function assertCanUpload(dependencies: Dependencies, userId: string): Promise<void> {
  if (await hasSubscription(dependencies, userId)) return;
  const events = await queryDocuments(
    dependencies.database.events.where('memberIds', 'array-contains', userId),
  );
  for (const { status, ownerId } of events) {
    if (status === 'sent' && ownerId !== userId && (await hasSubscription(dependencies, ownerId)))
      return;
  }
  throw new RefusalError({ reason: 'subscriptionRequired' });
}

/** Stores a photo under a key that the client made. Repeating a finished upload changes nothing. */
export async function uploadPhoto(dependencies: Dependencies, upload: Upload): Promise<void> {
  const { database, mediaStore } = dependencies;
  await assertCanUpload(dependencies, upload.userId);
  if ((await reserveKey(dependencies, upload)) === 'stored') return;

  // The import is lazy so that functions which draw nothing do not load sharp.
  const { normalizePhoto } = await import('./normalizePhoto');
  const bytes = await limitImageWork(() => normalizePhoto(upload.bytes));
  try {
    await mediaStore.put(upload.key, bytes);
  } catch (error) {
    logError(error, `mediaStore.put failed for key "${upload.key}"`);
    await refundRateLimit(dependencies, getUsage(upload));
    throw new RefusalError({ reason: 'mediaUnavailable' });
  }
  await database.photos.doc(upload.key).update({ status: 'stored' });
}
