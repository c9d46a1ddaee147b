import { getEntitlement } from '@/domain/entitlement';
import { addDuration, DAY_MS, MINUTE_MS, type Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { Subscription } from '@/functions/src/database/documents';
import { queryDocuments } from '@/functions/src/database/readDocuments';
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
 * Returns whether the user may add paid items. It can call a store and write the user, so it must
 * not run inside a transaction.
 */
export async function hasSubscription(
  dependencies: Dependencies,
  userId: string,
): Promise<boolean> {
  if (await isSubscribed(dependencies, userId)) return true;
  const subscriptions = await queryDocuments(
    dependencies.database.subscriptions.where('userId', '==', userId),
  );
  for (const subscription of subscriptions) {
    if (!mayHaveRenewed(subscription, dependencies.getNow())) continue;
    await recheckSubscription(dependencies, subscription);
    if (await isSubscribed(dependencies, userId)) return true;
  }
  return false;
}

/** The owner's subscription covers an event, so a co-host gets a refusal that asks no payment. */
export async function assertOwnerSubscribed(
  dependencies: Dependencies,
  { ownerId }: { ownerId: string },
  userId: string,
): Promise<void> {
  if (await hasSubscription(dependencies, ownerId)) return;
  throw new RefusalError({
    reason: ownerId === userId ? 'subscriptionRequired' : 'ownerSubscriptionRequired',
  });
}
