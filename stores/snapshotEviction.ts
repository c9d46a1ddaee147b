import { z } from 'zod';
import { instantSchema } from '@/domain/primitives';
import type { Storage } from '@/services/device/storage';

export const SNAPSHOT_KEY_PREFIX = 'cache/';

/** On Android, snapshots share 6 MB of AsyncStorage with the drafts and the sign-in. */
const MAX_TOTAL_LENGTH = 2_500_000;

/** Removes the oldest stored snapshots until the rest fit in `MAX_TOTAL_LENGTH`. */
export async function evictOldSnapshots(storage: Storage): Promise<void> {
  const values = await storage.measureValues(SNAPSHOT_KEY_PREFIX);
  let totalLength = values.reduce((sum, { length }) => sum + length, 0);
  if (totalLength <= MAX_TOTAL_LENGTH) return;

  const datedValues = await Promise.all(
    values.map(async (value) => {
      const snapshot = await storage.read(value.key, z.object({ receivedAt: instantSchema }));
      return { ...value, receivedAtMs: snapshot ? Date.parse(snapshot.receivedAt) : 0 };
    }),
  );
  for (const { key, length } of datedValues.sort(
    (first, second) => first.receivedAtMs - second.receivedAtMs,
  )) {
    if (totalLength <= MAX_TOTAL_LENGTH) return;
    await storage.remove(key);
    totalLength -= length;
  }
}
