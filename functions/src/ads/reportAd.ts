import type { CallableRequest } from '@/domain/callables';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { saveReport } from '@/functions/src/reports/saveReport';

/** An ad that is no longer published needs no report. */
export async function reportAd(
  dependencies: Dependencies,
  { adId, reason }: CallableRequest<'reportAd'>,
  user: SignedInUser,
): Promise<null> {
  const ad = (await dependencies.database.ads.doc(adId).get()).data();
  if (ad) await saveReport(dependencies, { targetType: 'ad', ad, reason }, user.id);
  return null;
}
