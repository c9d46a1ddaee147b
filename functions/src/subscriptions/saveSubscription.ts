import type { Transaction } from 'firebase-admin/firestore';
import { findProduct } from '@/domain/plans';
import { idSchema, type Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { StoreSubscription } from '@/functions/src/adapters/receiptVerifier';
import type { Database } from '@/functions/src/database/database';
import type { Subscription } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import { getNextCheckTime } from './checkSchedule';
import { writeSubscriptions } from './writeSubscriptions';

interface CheckResult {
  status: StoreSubscription;
  /** The time just before `status` was requested. */
  checkedAt: Instant;
  /** Becomes the owner if the subscription belongs to no existing user. */
  claimantId: string;
}

async function findExistingUserId(
  database: Database,
  transaction: Transaction,
  candidates: (string | null)[],
): Promise<string | undefined> {
  for (const candidate of candidates) {
    const userId = idSchema.safeParse(candidate).data;
    if (userId && (await transaction.get(database.users.doc(userId))).exists) return userId;
  }
  return undefined;
}

/** A store can end access before the expiry that it reports. */
function getAccessEnd({ status, checkedAt }: CheckResult, stored?: Subscription): Instant {
  if (status.isActive) return status.expiresAt;
  const times = [status.expiresAt, checkedAt, stored?.expiresAt ?? checkedAt];
  return new Date(Math.min(...times.map((time) => Date.parse(time)))).toISOString();
}

/** Google Play can still report a replaced purchase as active, so a tombstone blocks its token. */
function listTombstones(subscription: Subscription): Subscription[] {
  const { isActive, replacedPurchaseId: purchaseId } = subscription;
  if (!isActive || !purchaseId) return [];
  return [
    { ...subscription, purchaseId, replacedPurchaseId: null, isReplaced: true, nextCheckAt: null },
  ];
}

/**
 * Records a store's status and returns the subscription as it then is. The store's account token
 * decides the owner, because the App Store reuses a purchase id when another account resubscribes.
 */
export async function saveSubscription(
  dependencies: Dependencies,
  result: CheckResult,
): Promise<Subscription> {
  const { database } = dependencies;
  const { status, checkedAt, claimantId } = result;
  if (!findProduct(status.productId))
    throw new RefusalError({ reason: 'receiptInvalid' }, `Unknown productId "${status.productId}"`);

  return database.firestore.runTransaction(async (transaction) => {
    const readSubscription = async (purchaseId: string): Promise<Subscription | undefined> =>
      (await transaction.get(database.getSubscription({ store: status.store, purchaseId }))).data();

    const stored = await readSubscription(status.purchaseId);
    if (stored && (stored.isReplaced || stored.checkedAt > checkedAt)) return stored;
    const expiresAt = getAccessEnd(result, stored);
    if (!stored && expiresAt <= checkedAt)
      throw new RefusalError({ reason: 'subscriptionInactive' });

    const replaced = status.replacedPurchaseId
      ? await readSubscription(status.replacedPurchaseId)
      : undefined;
    const previousOwnerIds = [stored?.userId, replaced?.userId].filter((id) => id !== undefined);
    const candidates = [status.accountToken, ...previousOwnerIds];
    const userId = (await findExistingUserId(database, transaction, candidates)) ?? claimantId;

    const subscription: Subscription = {
      ...status,
      expiresAt,
      userId,
      isReplaced: false,
      checkedAt,
      nextCheckAt: getNextCheckTime({ ...status, expiresAt }, checkedAt),
    };
    const changes = [subscription, ...listTombstones(subscription)];
    const userIds = [...new Set([userId, ...previousOwnerIds])];
    await writeSubscriptions(dependencies, transaction, changes, userIds);
    return subscription;
  });
}
