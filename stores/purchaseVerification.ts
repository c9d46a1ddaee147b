import { getErrorMessage } from '@/domain/errorMessage';
import { getRefusalReason, type RefusalReason } from '@/domain/refusal';
import type { StorePurchase } from '@/services/billing/billingService';
import type { CallFunction } from '@/services/services';

export type Verification =
  | { status: 'succeeded'; productId: string }
  /** The store has the purchase, but the server has not granted it. */
  | { status: 'unverified'; reason: RefusalReason | null; message: string }
  | { status: 'nothingToRestore' };

/** Finishes `purchase` only once the server has an answer for it. Until then the store keeps it. */
async function verifyPurchase(
  callFunction: CallFunction,
  purchase: StorePurchase,
): Promise<Verification> {
  let verification: Verification;
  try {
    verification = {
      status: 'succeeded',
      ...(await callFunction('verifyReceipt', purchase.receipt)),
    };
  } catch (error) {
    const reason = getRefusalReason(error);
    if (reason !== 'subscriptionInactive')
      return { status: 'unverified', reason, message: getErrorMessage(error) };
    verification = { status: 'nothingToRestore' };
  }
  // If finishing fails, the store delivers the purchase again at the next start.
  await Promise.allSettled([purchase.finish()]);
  return verification;
}

/** Verifies all of `purchases` and returns the most favourable result. */
export async function verifyPurchases(
  callFunction: CallFunction,
  purchases: StorePurchase[],
): Promise<Verification> {
  const results = await Promise.all(
    purchases.map((purchase) => verifyPurchase(callFunction, purchase)),
  );
  return (
    results.find(({ status }) => status === 'succeeded') ??
    results.find(({ status }) => status === 'unverified') ?? { status: 'nothingToRestore' }
  );
}

export function isRetryable(verification: Verification): boolean {
  return (
    verification.status === 'unverified' &&
    (verification.reason === null || verification.reason === 'storeUnavailable')
  );
}
