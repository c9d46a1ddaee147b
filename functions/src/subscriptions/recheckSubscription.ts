import { logger } from 'firebase-functions/logger';
import { addDuration, DAY_MS, HOUR_MS, type Instant } from '@/domain/primitives';
import { getRefusalReason, type RefusalReason } from '@/domain/refusal';
import type { Subscription } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import { callStore } from './callStore';
import { getNextCheckTime } from './checkSchedule';
import { saveSubscription } from './saveSubscription';
import { writeSubscriptions } from './writeSubscriptions';

const OUTAGE_RETRY_DELAY_MS = HOUR_MS;
/** After this long without an answer, the cause is unlikely to be an outage. */
const MAX_OUTAGE_MS = 7 * DAY_MS;

/** A renewal cannot be seen during an outage, so access is extended past the next attempt. */
function rescheduleAfterFailure(
  subscription: Subscription,
  reason: RefusalReason,
  now: Instant,
): Subscription {
  const { isActive, renewal, expiresAt, checkedAt } = subscription;
  const isOutage = reason === 'storeUnavailable' && now < addDuration(checkedAt, MAX_OUTAGE_MS);
  if (!isOutage || !isActive || renewal === 'ends')
    return { ...subscription, nextCheckAt: getNextCheckTime(subscription, now) };

  const minExpiresAt = addDuration(now, 2 * OUTAGE_RETRY_DELAY_MS);
  return {
    ...subscription,
    expiresAt: expiresAt > minExpiresAt ? expiresAt : minExpiresAt,
    nextCheckAt: addDuration(now, OUTAGE_RETRY_DELAY_MS),
  };
}

async function recordFailure(
  dependencies: Dependencies,
  subscription: Subscription,
  reason: RefusalReason,
): Promise<void> {
  const { database, getNow } = dependencies;
  const reference = database.getSubscription(subscription);
  logger.warn(`Re-check of ${reference.path} failed with reason "${reason}"`);

  await database.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.isReplaced) return;
    const change = rescheduleAfterFailure(stored, reason, getNow());
    await writeSubscriptions(dependencies, transaction, [change], [stored.userId]);
  });
}

/** Brings `subscription` up to date with its store, or schedules another attempt. */
export async function recheckSubscription(
  dependencies: Dependencies,
  subscription: Subscription,
): Promise<void> {
  const { store, purchaseId, userId } = subscription;
  const checkedAt = dependencies.getNow();
  try {
    const status = await callStore(dependencies, store, (verifier) =>
      verifier.fetchSubscription(purchaseId),
    );
    await saveSubscription(dependencies, { status, checkedAt, claimantId: userId });
    if (status.needsAcknowledgement)
      await callStore(dependencies, store, async (verifier) =>
        verifier.acknowledgePurchase?.(status),
      );
  } catch (error) {
    const reason = getRefusalReason(error);
    if (!reason) throw error;
    await recordFailure(dependencies, subscription, reason);
  }
}
