import { RefusalError } from '@/domain/refusal';
import { createPurchaseStore } from './purchaseStore';

const productId = 'wrenvite.plus.yearly';

function setUpStore() {
  const purchase = {
    receipt: { store: 'appStore', token: 'token' },
    finish: jest.fn(async () => undefined),
  };
  const billing = {
    requestPurchase: jest.fn(async () => undefined),
    listPurchases: async () => [purchase],
  };
  const callFunction = jest.fn(async () => ({ productId }));
  const store = createPurchaseStore('user-id', billing, callFunction);
  return {
    ...store.getState(),
    purchase,
    billing,
    callFunction,
    getStatus: () => store.getState().progress.status,
  };
}

describe('purchaseStore', () => {
  it('opens one payment sheet for two presses', async () => {
    const { buyProduct, billing } = setUpStore();

    await Promise.all([buyProduct(productId), buyProduct(productId)]);

    expect(billing.requestPurchase).toHaveBeenCalledTimes(1);
  });

  it.each(['receiptInvalid', 'storeUnavailable', 'subscriptionOfAnotherUser'])(
    'leaves a purchase unfinished after the refusal %s',
    async (reason) => {
      const { handleEvent, purchase, callFunction } = setUpStore();
      callFunction.mockRejectedValue(new RefusalError({ reason }));

      await handleEvent({ type: 'purchased', purchase });

      expect(purchase.finish).not.toHaveBeenCalled();
    },
  );

  it('finishes an expired purchase, so that the store stops replaying it', async () => {
    const { handleEvent, purchase, callFunction } = setUpStore();
    callFunction.mockRejectedValue(new RefusalError({ reason: 'subscriptionInactive' }));

    await handleEvent({ type: 'purchased', purchase });

    expect(purchase.finish).toHaveBeenCalled();
  });

  it('reports no progress for a renewal', async () => {
    const { handleEvent, purchase, getStatus } = setUpStore();

    await handleEvent({ type: 'purchased', purchase });

    expect(getStatus()).toBe('idle');
  });

  it('succeeds when a verified purchase cannot be finished', async () => {
    const { buyProduct, handleEvent, purchase, getStatus } = setUpStore();
    purchase.finish.mockRejectedValue(new Error('The store is unreachable'));
    await buyProduct(productId);

    await handleEvent({ type: 'purchased', purchase });

    expect(getStatus()).toBe('succeeded');
  });

  it('verifies the existing purchase when the product is already owned', async () => {
    const { buyProduct, handleEvent, getStatus } = setUpStore();
    await buyProduct(productId);

    await handleEvent({ type: 'alreadyOwned' });

    expect(getStatus()).toBe('succeeded');
  });
});
