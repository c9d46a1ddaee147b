import { createStore, type StoreApi } from 'zustand';
import { getErrorMessage } from '@/domain/errorMessage';
import { getRefusalReason } from '@/domain/refusal';
import type {
  BillingService,
  PurchaseEvent,
  StorePurchase,
} from '@/services/billing/billingService';
import type { CallFunction } from '@/services/services';

export type PurchaseProgress =
  | {
      status:
        | 'idle'
        | 'purchasing'
        | 'restoring'
        | 'verifying'
        | 'pending'
        | 'cancelled'
        | 'failed'
        | 'nothingToRestore';
    }
  /** The store has the purchase, but the server has not granted it. */
  | { status: 'unverified'; message: string }
  | { status: 'succeeded'; productId: string };

interface PurchaseState {
  progress: PurchaseProgress;
  buyProduct: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Verifies the purchases that the store already holds, and reports the outcome. */
  retryVerification: () => Promise<void>;
  /** Completes an interrupted purchase without reporting anything. */
  syncPurchases: () => Promise<void>;
  handleEvent: (event: PurchaseEvent) => Promise<void>;
  resetProgress: () => void;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export function createPurchaseStore(
  userId: string,
  billing: BillingService,
  callFunction: CallFunction,
): PurchaseStore {
  /** Finishes `purchase` only once the server has an answer for it. Until then the store keeps it. */
  async function verifyPurchase(purchase: StorePurchase): Promise<PurchaseProgress> {
    let outcome: PurchaseProgress;
    try {
      outcome = { status: 'succeeded', ...(await callFunction('verifyReceipt', purchase.receipt)) };
    } catch (error) {
      if (getRefusalReason(error) !== 'subscriptionInactive')
        return { status: 'unverified', message: getErrorMessage(error) };
      outcome = { status: 'nothingToRestore' };
    }
    // If finishing fails, the store delivers the purchase again at the next start.
    await Promise.allSettled([purchase.finish()]);
    return outcome;
  }

  async function verifyPurchases(
    pendingPurchases: Promise<StorePurchase[]>,
  ): Promise<PurchaseProgress> {
    try {
      const outcomes = await Promise.all((await pendingPurchases).map(verifyPurchase));
      return (
        outcomes.find(({ status }) => status === 'succeeded') ??
        outcomes.find(({ status }) => status === 'unverified') ?? { status: 'nothingToRestore' }
      );
    } catch {
      return { status: 'failed' };
    }
  }

  return createStore<PurchaseState>((set, get) => {
    async function trackProgress(
      status: 'restoring' | 'verifying',
      outcome: Promise<PurchaseProgress>,
    ): Promise<void> {
      set({ progress: { status } });
      set({ progress: await outcome });
    }

    return {
      progress: { status: 'idle' },

      async buyProduct(productId) {
        if (get().progress.status === 'purchasing') return;
        set({ progress: { status: 'purchasing' } });
        await billing
          .requestPurchase(productId, userId)
          .catch(() => get().handleEvent({ type: 'failed' }));
      },

      restorePurchases: () =>
        trackProgress('restoring', verifyPurchases(billing.restorePurchases())),
      retryVerification: () => trackProgress('verifying', verifyPurchases(billing.listPurchases())),

      async syncPurchases() {
        await verifyPurchases(billing.listPurchases());
      },

      async handleEvent(event) {
        // The stores also report renewals and replay unfinished purchases, which no one waits for.
        const isAwaited = ['purchasing', 'pending'].includes(get().progress.status);
        if (event.type === 'purchased') {
          const outcome = verifyPurchase(event.purchase);
          await (isAwaited ? trackProgress('verifying', outcome) : outcome);
        } else if (isAwaited) {
          if (event.type === 'alreadyOwned') await get().retryVerification();
          else set({ progress: { status: event.type } });
        }
      },

      resetProgress: () => set({ progress: { status: 'idle' } }),
    };
  });
}
