import { createFakeReceipt, type FakePurchase } from '@/dev/billing/fakeReceipt';
import { getProductId } from '@/domain/plans';
import type { Dependencies } from '@/functions/src/dependencies';
import { saveSubscription } from '@/functions/src/subscriptions/saveSubscription';
import { TEST_ACCOUNTS } from './testAccounts';

const { subscribed, lapsed } = TEST_ACCOUNTS;

/** Oldest first. An expired receipt is recorded only for a subscription that was once paid. */
const PURCHASES: FakePurchase[] = [
  { userId: subscribed.id, productId: getProductId('family', 'yearly'), state: 'paid' },
  { userId: lapsed.id, productId: getProductId('plus', 'monthly'), state: 'paid' },
  { userId: lapsed.id, productId: getProductId('plus', 'monthly'), state: 'expired' },
];

export async function seedPurchase(
  dependencies: Dependencies,
  purchase: FakePurchase,
): Promise<void> {
  const { store, token } = createFakeReceipt(purchase);
  const verifier = await dependencies.loadReceiptVerifier(store);
  await saveSubscription(dependencies, {
    checkedAt: dependencies.getNow(),
    status: await verifier.verifyReceipt(token),
    claimantId: purchase.userId,
  });
}

export async function seedSubscriptions(dependencies: Dependencies): Promise<void> {
  for (const purchase of PURCHASES) await seedPurchase(dependencies, purchase);
}
