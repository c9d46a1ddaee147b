import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createFakeReceipt, type FakePurchase } from '@/dev/billing/fakeReceipt';

export function buildNativePurchase(purchase: Omit<FakePurchase, 'state'> & Partial<FakePurchase>) {
  const id = randomUUID();
  return {
    id,
    transactionId: id,
    productId: purchase.productId,
    purchaseToken: createFakeReceipt({ state: 'paid', ...purchase }).token,
    purchaseState: 'purchased',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: Date.now(),
  };
}

type NativePurchase = ReturnType<typeof buildNativePurchase>;

function createStore() {
  return {
    isAvailable: true,
    /** The error code with which the payment sheet closes. Null completes the payment. */
    paymentErrorCode: null as string | null,
    purchases: [] as NativePurchase[],
    finishedTokens: [] as string[],
  };
}

/** The state behind the mocked billing module. It is reset before each test. */
export const store = createStore();

export function resetStore() {
  Object.assign(store, createStore());
}

export function completePayment(purchase: NativePurchase) {
  store.purchases = [purchase];
  DeviceEventEmitter.emit('purchase-updated', purchase);
}
