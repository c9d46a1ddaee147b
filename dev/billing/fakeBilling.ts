import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useFaults } from '@/dev/client/faults';
import type {
  BillingService,
  PurchaseEvent,
  StorePurchase,
} from '@/services/billing/billingService';
import { showToast } from '@/stores/toastStore';
import { FAKE_PRICES } from './fakePrices';
import { createFakeReceipt } from './fakeReceipt';

const APPROVAL_DELAY_MS = 10_000;

interface Order {
  productId: string;
  userId: string;
}

/** The order that `FakeStoreSheet` is showing. */
export const useOpenOrder = create<{ order: Order | null }>(() => ({ order: null }));

/** Like a real store account, it keeps its purchase across restarts. */
const useStoreAccount = create(
  persist((): { order: Order | null } => ({ order: null }), {
    name: 'dev/storeAccount',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const listeners = new Set<(event: PurchaseEvent) => void>();

function emitEvent(event: PurchaseEvent): void {
  for (const listener of listeners) listener(event);
}

function createPurchase(order: Order): StorePurchase {
  const receipt = createFakeReceipt({ ...order, state: 'paid' });
  return { productId: order.productId, receipt, finish: () => Promise.resolve() };
}

function resolveIfAvailable<Value>(value: Value): Promise<Value> {
  return useFaults.getState().store === 'available'
    ? Promise.resolve(value)
    : Promise.reject(new Error('The dev panel made the store unavailable'));
}

function listPurchases(): Promise<StorePurchase[]> {
  const { order } = useStoreAccount.getState();
  return resolveIfAvailable(order ? [createPurchase(order)] : []);
}

/** Lets another test account buy on this device. */
export function clearStoreAccount(): void {
  useStoreAccount.setState({ order: null });
}

function completeOrder(order: Order): void {
  useStoreAccount.setState({ order });
  emitEvent({ type: 'purchased', purchase: createPurchase(order) });
}

export function closeOrder(
  order: Order,
  outcome: 'purchased' | 'pending' | 'failed' | 'cancelled',
): void {
  useOpenOrder.setState({ order: null });
  if (outcome === 'purchased') return completeOrder(order);
  emitEvent({ type: outcome });
  if (outcome === 'pending') setTimeout(() => completeOrder(order), APPROVAL_DELAY_MS);
}

export const fakeBilling: BillingService = {
  storeId: 'appStore',
  listPrices: () => resolveIfAvailable(FAKE_PRICES),
  listPurchases,
  restorePurchases: listPurchases,
  async requestPurchase(productId, userId) {
    useOpenOrder.setState({ order: await resolveIfAvailable({ productId, userId }) });
    return null;
  },
  openManagement: async () =>
    showToast({
      message: await resolveIfAvailable('Test store: a real one opens its subscription page here.'),
    }),
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
