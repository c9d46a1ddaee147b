import { getEntitlement } from '@/domain/entitlement';
import { addDuration, DAY_MS, MINUTE_MS, type Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { Subscription } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import { recheckSubscription } from './recheckSubscription';

async function isSubscribed({ database, getNow }: Dependencies, userId: string): Promise<boolean> {
  const user = (await database.users.doc(userId).get()).data();
  return user !== undefined && getEntitlement(user, getNow()).isSubscribed;
}

/** True for a day after expiry, unless the store confirmed the expiry within the last minute. */
function mayHaveRenewed({ isReplaced, expiresAt, checkedAt }: Subscription, now: Instant): boolean {
  const isConfirmed = checkedAt >= expiresAt && now < addDuration(checkedAt, MINUTE_MS);
  return !isReplaced && !isConfirmed && now < addDuration(expiresAt, DAY_MS);
}

/**
 * Throws the refusal `subscriptionRequired` unless the user may add paid items. It can call a store
 * and write the user, so it must not run inside a transaction.
 */
export async function assertSubscribed(dependencies: Dependencies, userId: string): Promise<void> {
  if (await isSubscribed(dependencies, userId)) return;

  const { docs } = await dependencies.database.subscriptions.where('userId', '==', userId).get();
  const justExpired = docs
    .map((snapshot) => snapshot.data())
    .filter((subscription) => mayHaveRenewed(subscription, dependencies.getNow()));
  for (const subscription of justExpired) {
    await recheckSubscription(dependencies, subscription);
    if (await isSubscribed(dependencies, userId)) return;
  }
  throw new RefusalError({ reason: 'subscriptionRequired' });
}
