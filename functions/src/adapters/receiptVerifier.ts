import type { Instant } from '@/domain/primitives';
import type { StoreId } from '@/domain/receipt';
import type { User } from '@/domain/user';

/** A store's current status of one subscription. */
export interface StoreSubscription {
  store: StoreId;
  /** Identifies the subscription to its store, and stays the same across renewals. */
  purchaseId: string;
  productId: string;
  /** The user id that the app attached to the purchase. Purchases made outside it have none. */
  accountToken: string | null;
  /** Whether the store grants access until `expiresAt`. */
  isActive: boolean;
  /** Includes a grace period. */
  expiresAt: Instant;
  renewal: NonNullable<User['tierRenewal']>;
  /** Google Play makes a new purchase for a tier change, which names the one that it replaces. */
  replacedPurchaseId: string | null;
  /** Google Play refunds a purchase that is not acknowledged within three days. */
  needsAcknowledgement: boolean;
}

/** A refusal is the store's verdict on a purchase. Any other rejection means that it gave none. */
export interface ReceiptVerifier {
  /** Authenticates the `token` that a phone sent and fetches the current status. */
  verifyReceipt: (token: string) => Promise<StoreSubscription>;
  fetchSubscription: (purchaseId: string) => Promise<StoreSubscription>;
  acknowledgePurchase?: (subscription: StoreSubscription) => Promise<void>;
}

/** Rejects if `store` is not configured. */
export type LoadReceiptVerifier = (store: StoreId) => Promise<ReceiptVerifier>;
