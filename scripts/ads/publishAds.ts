import { z } from 'zod';
import { adSchema } from '@/domain/ad';
import type { Database } from '@/functions/src/database/database';

const adListSchema = z
  .array(adSchema)
  .refine((ads) => new Set(ads.map(({ id }) => id)).size === ads.length, 'ids must be unique');

/** Validates `input`, replaces all of `ads/` with it atomically, and returns the number of ads. */
export async function publishAds(database: Database, input: unknown): Promise<number> {
  const result = adListSchema.safeParse(input);
  if (!result.success) throw new Error(`Invalid ads:\n${z.prettifyError(result.error)}`);
  const ads = result.data;

  await database.firestore.runTransaction(async (transaction) => {
    for (const { id, ref } of (await transaction.get(database.ads)).docs) {
      if (!ads.some((ad) => ad.id === id)) transaction.delete(ref);
    }
    for (const ad of ads) transaction.set(database.ads.doc(ad.id), ad);
  });
  return ads.length;
}
