import { parseFakeToken, type FakePurchase } from '@/dev/billing/fakeReceipt';
import { findProduct } from '@/domain/plans';
import { addDuration, DAY_MS, type Instant } from '@/domain/primitives';
import type { StoreId } from '@/domain/receipt';
import { RefusalError } from '@/domain/refusal';
import type { ReceiptVerifier, StoreSubscription } from '@/functions/src/adapters/receiptVerifier';
import type { Dependencies } from '@/functions/src/dependencies';

const DAYS_UNTIL_EXPIRY = { monthly: 30, yearly: 365, expired: -7 };

function createStatus(store: StoreId, purchase: FakePurchase, now: Instant): StoreSubscription {
  const { productId, userId, state } = purchase;
  const isActive = state === 'paid';
  const period = findProduct(productId)?.period ?? 'monthly';
  return {
    store,
    purchaseId: `fake:${userId}`,
    productId,
    accountToken: userId,
    isActive,
    expiresAt: addDuration(now, DAYS_UNTIL_EXPIRY[isActive ? period : 'expired'] * DAY_MS),
    renewal: isActive ? 'renews' : 'ends',
    replacedPurchaseId: null,
    needsAcknowledgement: false,
  };
}

/**
 * A user has one fake subscription, which follows their latest receipt and renews while it is paid.
 * The emulator runs several processes, so the stored subscription serves as the store's state.
 */
export function createFakeReceiptVerifier(
  { database, getNow }: Pick<Dependencies, 'database' | 'getNow'>,
  store: StoreId,
): ReceiptVerifier {
  return {
    verifyReceipt(token) {
      const purchase = parseFakeToken(token);
      return purchase
        ? Promise.resolve(createStatus(store, purchase, getNow()))
        : Promise.reject(new RefusalError({ reason: 'receiptInvalid' }));
    },

    async fetchSubscription(purchaseId) {
      const stored = (await database.getSubscription({ store, purchaseId }).get()).data();
      if (!stored) throw new RefusalError({ reason: 'receiptInvalid' });
      const isRenewalDue = stored.isActive && stored.expiresAt <= getNow();
      return isRenewalDue ? createStatus(store, { ...stored, state: 'paid' }, getNow()) : stored;
    },
  };
}
