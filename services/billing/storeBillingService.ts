import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { PRODUCTS } from '@/domain/plans';
import type { BillingService, PurchaseEvent, StorePurchase } from './billingService';
import { createGooglePlayRequest } from './googlePlayRequest';

const STORE_ID = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

const ERROR_EVENTS = new Map<unknown, PurchaseEvent>([
  [Iap.ErrorCode.UserCancelled, { type: 'cancelled' }],
  [Iap.ErrorCode.Pending, { type: 'pending' }],
  [Iap.ErrorCode.DeferredPayment, { type: 'pending' }],
  [Iap.ErrorCode.AlreadyOwned, { type: 'alreadyOwned' }],
]);

function toStorePurchase(purchase: Iap.Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  return {
    productId: purchase.productId,
    receipt: { store: STORE_ID, token: purchase.purchaseToken },
    finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

function toPurchaseEvent(update: Iap.Purchase): PurchaseEvent {
  const purchase = toStorePurchase(update);
  if (purchase) return { type: 'purchased', purchase };
  return { type: update.purchaseState === 'pending' ? 'pending' : 'failed' };
}

async function listPurchases(): Promise<StorePurchase[]> {
  await Iap.initConnection();
  return (await Iap.getAvailablePurchases()).flatMap((purchase) => toStorePurchase(purchase) ?? []);
}

/** `initConnection` can be repeated, so each call also repairs a lost connection. */
export const storeBillingService: BillingService = {
  storeId: STORE_ID,
  listPurchases,

  async listPrices() {
    await Iap.initConnection();
    const products = await Iap.fetchProducts({ skus: PRODUCTS.map(({ id }) => id), type: 'subs' });
    return (products ?? []).flatMap(({ id, displayPrice, price, currency }) =>
      price ? { productId: id, displayPrice, amount: price, currency } : [],
    );
  },

  subscribe(listener) {
    const subscriptions = [
      Iap.purchaseUpdatedListener((update) => listener(toPurchaseEvent(update))),
      Iap.purchaseErrorListener(({ code }) =>
        listener(ERROR_EVENTS.get(code) ?? { type: 'failed' }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async requestPurchase(productId, userId) {
    await Iap.initConnection();
    const request =
      STORE_ID === 'appStore'
        ? { apple: { sku: productId, appAccountToken: userId } }
        : { google: await createGooglePlayRequest(productId, userId) };
    try {
      const [purchase] = [await Iap.requestPurchase({ type: 'subs', request })].flat();
      return purchase ? toStorePurchase(purchase) : null;
    } catch (error) {
      // The error listener reports these outcomes too.
      if (!ERROR_EVENTS.has((error as { code?: unknown }).code)) throw error;
      return null;
    }
  },

  async restorePurchases() {
    await Iap.initConnection();
    await Iap.restorePurchases();
    return listPurchases();
  },

  async openManagement(productId) {
    await Iap.initConnection();
    await Iap.deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
