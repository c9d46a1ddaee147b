import { DeviceEventEmitter, Platform } from 'react-native';
import { FAKE_PRICES } from '@/dev/billing/fakePrices';
import { buildNativePurchase, completePayment, resetStore, store } from '@/tests/support/app/store';

function buildNativeProduct({ productId, displayPrice, amount, currency }) {
  const buildOffer = (name: string, phaseCount: number) => ({
    offerTokenAndroid: `${name}-${productId}`,
    pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
  });
  return {
    id: productId,
    type: 'subs',
    platform: Platform.OS,
    displayPrice,
    price: amount,
    currency,
    subscriptionOffers: [buildOffer('trial', 2), buildOffer('base', 1)],
  };
}

async function requestPurchase({ request, skus, obfuscatedAccountId }) {
  if (store.paymentErrorCode) {
    const error = { code: store.paymentErrorCode, message: 'The payment did not complete' };
    DeviceEventEmitter.emit('purchase-error', error);
    throw error;
  }
  completePayment(
    buildNativePurchase({
      productId: request?.apple.sku ?? skus[0],
      userId: request?.apple.appAccountToken ?? obfuscatedAccountId,
    }),
  );
  return [];
}

/** Replaces the native module under expo-iap. The platforms pass different arguments. */
globalThis.expo.modules.ExpoIap = {
  addListener: (name, listener) => DeviceEventEmitter.addListener(name, listener),
  async initConnection() {
    if (!store.isAvailable) throw new Error('Billing is unavailable');
    return true;
  },
  async fetchProducts(iosRequest, androidSkus) {
    const skus = androidSkus ?? iosRequest.skus;
    return FAKE_PRICES.filter(({ productId }) => skus.includes(productId)).map(buildNativeProduct);
  },
  getAvailableItems: async () => store.purchases,
  requestPurchase: jest.fn(requestPurchase),
  finishTransaction: async ({ purchaseToken }) => store.finishedTokens.push(purchaseToken),
  acknowledgePurchaseAndroid: async (token) => store.finishedTokens.push(token),
  syncIOS: async () => true,
  deepLinkToSubscriptionsAndroid: jest.fn(async () => undefined),
};

beforeEach(resetStore);
