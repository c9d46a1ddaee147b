import { createStore, type StoreApi } from 'zustand';
import type {
  BillingService,
  PurchaseEvent,
  StorePurchase,
} from '@/services/billing/billingService';
import type { CallFunction } from '@/services/services';
import { isRetryable, verifyPurchases, type Verification } from './purchaseVerification';

export type PurchaseProgress =
  | { status: 'idle' | 'purchasing' | 'restoring' | 'verifying' }
  | { status: 'pending' | 'cancelled' | 'failed' }
  | Verification;

interface PurchaseState {
  progress: PurchaseProgress;
  requestedProductId: string | null;
  /** Whether the latest verification failed with a transient error. */
  needsSync: boolean;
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
  return createStore<PurchaseState>((set, get) => {
    async function verifyAll(purchases: StorePurchase[]): Promise<Verification> {
      const verification = await verifyPurchases(callFunction, purchases);
      set({ needsSync: isRetryable(verification) });
      return verification;
    }

    async function trackProgress(
      status: 'restoring' | 'verifying',
      verification: Promise<Verification>,
    ): Promise<void> {
      set({ progress: { status } });
      set({ progress: await verification.catch(() => ({ status: 'failed' }) as const) });
    }

    async function requestPurchase(productId: string): Promise<void> {
      // A purchase replaces the store account's subscription, which may be another user's.
      const existing = await verifyAll(await billing.listPurchases());
      if (existing.status === 'unverified') return set({ progress: existing });

      const purchase = await billing.requestPurchase(productId, userId);
      if (purchase && get().progress.status === 'purchasing')
        await trackProgress('verifying', verifyAll([purchase]));
    }

    return {
      progress: { status: 'idle' },
      requestedProductId: null,
      needsSync: false,

      async buyProduct(productId) {
        if (get().progress.status === 'purchasing') return;
        set({ progress: { status: 'purchasing' }, requestedProductId: productId });
        await requestPurchase(productId).catch(() => get().handleEvent({ type: 'failed' }));
      },

      restorePurchases() {
        set({ requestedProductId: null });
        return trackProgress('restoring', billing.restorePurchases().then(verifyAll));
      },

      retryVerification() {
        set({ requestedProductId: null });
        return trackProgress('verifying', billing.listPurchases().then(verifyAll));
      },

      async syncPurchases() {
        await Promise.allSettled([billing.listPurchases().then(verifyAll)]);
      },

      async handleEvent(event) {
        const { progress, requestedProductId, retryVerification } = get();
        const isBuying = progress.status === 'purchasing' || progress.status === 'pending';
        if (event.type === 'purchased') {
          // The stores also report renewals and replay old purchases, which no one waits for.
          const isAwaited = isBuying && event.purchase.productId === requestedProductId;
          const verification = verifyAll([event.purchase]);
          await (isAwaited ? trackProgress('verifying', verification) : verification);
        } else if (isBuying) {
          if (event.type === 'alreadyOwned') await retryVerification();
          else set({ progress: { status: event.type } });
        }
      },

      resetProgress: () => set({ progress: { status: 'idle' }, requestedProductId: null }),
    };
  });
}
