import type { Query, Transaction } from 'firebase-admin/firestore';
import type { EventDocument } from '@/domain/event';
import { addDuration, DAY_MS, type Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import type { Dependencies } from '@/functions/src/dependencies';

interface PhotoChange {
  previousKey?: string;
  nextKey?: string;
  userId: string;
}

/** An unused photo is kept for a day, which allows for undo and for a draft that is on its way. */
export function getUsageCheckTime(now: Instant): Instant {
  return addDuration(now, DAY_MS);
}

export function queryEventsUsing({ events }: Database, key: string): Query<EventDocument> {
  return events.where('photo.key', '==', key);
}

export async function isPhotoUsed(
  database: Database,
  transaction: Transaction,
  key: string,
): Promise<boolean> {
  const results = await Promise.all(
    [database.events, database.cards].map((items) =>
      transaction.get(items.where('photo.key', '==', key).select().limit(1)),
    ),
  );
  return results.some(({ empty }) => !empty);
}

/** Has the scheduler check later whether anything still uses the photo. */
export function releasePhoto(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  key: string,
): void {
  transaction.update(database.photos.doc(key), { usageCheckAt: getUsageCheckTime(getNow()) });
}

/**
 * Throws the refusal `photoNotFound` unless a new photo is stored and `userId` uploaded it. A
 * transaction must read before it writes, so the change is recorded by the returned function.
 */
export async function checkPhotoChange(
  dependencies: Dependencies,
  transaction: Transaction,
  { previousKey, nextKey, userId }: PhotoChange,
): Promise<() => void> {
  if (nextKey === previousKey) return () => undefined;
  const { photos } = dependencies.database;
  if (nextKey) {
    const record = (await transaction.get(photos.doc(nextKey))).data();
    if (record?.status !== 'stored' || record.uploaderId !== userId)
      throw new RefusalError({ reason: 'photoNotFound' });
  }
  return () => {
    if (nextKey) transaction.update(photos.doc(nextKey), { usageCheckAt: null });
    if (previousKey) releasePhoto(dependencies, transaction, previousKey);
  };
}
