import { DeviceEventEmitter, Platform } from 'react-native';
import { buildNativePurchase, store } from '@/tests/support/app/store';
import { storeBillingService as billing } from './storeBillingService';

const userId = '7d0c1f0e-5b1a-4c63-9d55-0a4f3c2b1e01';
const productId = 'wrenvite.family.yearly';
const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  unsubscribe = billing.subscribe(listener);
});
afterEach(() => unsubscribe());

describe('storeBillingService', () => {
  it('lists the store’s price of each product', async () => {
    expect(await billing.listPrices()).toContainEqual({
      productId,
      displayPrice: '$71.99',
      amount: 71.99,
      currency: 'USD',
    });
  });

  it('requests a plan change with the user id as the account token', async () => {
    const current = buildNativePurchase({ productId: 'wrenvite.plus.monthly', userId });
    store.purchases = [current];

    await billing.requestPurchase(productId, userId);

    expect(globalThis.expo.modules.ExpoIap.requestPurchase.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: { request: { apple: { sku: productId, appAccountToken: userId } } },
        android: {
          obfuscatedAccountId: userId,
          subscriptionOffers: [{ sku: productId, offerToken: `base-${productId}` }],
          purchaseToken: current.purchaseToken,
          subscriptionProductReplacementParams: { oldProductId: current.productId },
        },
      }),
    );
  });

  it('reports a completed payment with its receipt', async () => {
    await billing.requestPurchase(productId, userId);

    const receipt = { store: billing.storeId, token: store.purchases[0].purchaseToken };
    expect(listener.mock.calls).toMatchObject([[{ type: 'purchased', purchase: { receipt } }]]);
  });

  it('does not finish a purchase by itself', async () => {
    await billing.requestPurchase(productId, userId);

    expect(store.finishedTokens).toEqual([]);
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
  ])('reports the error code %s as %s', async (code, type) => {
    store.paymentErrorCode = code;

    await billing.requestPurchase(productId, userId);

    expect(listener.mock.calls).toEqual([[{ type }]]);
  });

  describe('a purchase that awaits payment', () => {
    const purchase = { ...buildNativePurchase({ productId, userId }), purchaseState: 'pending' };

    it('is reported as pending', () => {
      DeviceEventEmitter.emit('purchase-updated', purchase);

      expect(listener.mock.calls).toEqual([[{ type: 'pending' }]]);
    });

    it('is not listed for verification', async () => {
      store.purchases = [purchase];

      expect(await billing.listPurchases()).toEqual([]);
    });
  });
});
