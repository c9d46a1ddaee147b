import type { CallableRequest } from '@/domain/callables';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';

/** Keeps the user's latest report of an ad. An ad that is no longer published needs none. */
export async function reportAd(
  dependencies: Dependencies,
  { adId, reason }: CallableRequest<'reportAd'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  await consumeRateLimits(dependencies, [{ limitName: 'reportsPerUser', subject: user.id }]);

  const ad = (await database.ads.doc(adId).get()).data();
  if (!ad) return null;
  await database.reports
    .doc(`ad:${adId}:${user.id}`)
    .set({ targetType: 'ad', ad, reason, userId: user.id, createdAt: getNow() });
  return null;
}
