import type { Receipt, StoreId } from '@/domain/receipt';
import type { StorePrice } from '@/domain/storePrices';
import type { Unsubscribe } from '@/services/query';

export interface StorePurchase {
  productId: string;
  receipt: Receipt;
  /** Tells the store that the purchase was delivered. Google refunds it after three days otherwise. */
  finish: () => Promise<void>;
}

export type PurchaseEvent =
  | { type: 'purchased'; purchase: StorePurchase }
  | { type: 'pending' | 'cancelled' | 'failed' | 'alreadyOwned' };

export interface BillingService {
  storeId: StoreId;
  listPrices: () => Promise<StorePrice[]>;
  subscribe: (listener: (event: PurchaseEvent) => void) => Unsubscribe;
  /**
   * Opens the store's sheet. The outcome arrives through `subscribe`, except that the App Store
   * answers a change that waits for the renewal only by returning the current purchase.
   */
  requestPurchase: (productId: string, userId: string) => Promise<StorePurchase | null>;
  /** Returns the active purchases of the phone's store account, finished or not. */
  listPurchases: () => Promise<StorePurchase[]>;
  /** Like `listPurchases`, after a refresh for which the store may ask for its password. */
  restorePurchases: () => Promise<StorePurchase[]>;
  openManagement: (productId: string | null) => Promise<void>;
}
