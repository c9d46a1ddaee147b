import { RefusalError } from '@/domain/refusal';
import { createPurchaseStore } from './purchaseStore';

const productId = 'wrenvite.plus.yearly';

function setUpStore() {
  const purchase = {
    productId,
    receipt: { store: 'appStore', token: 'token' },
    finish: jest.fn(async () => undefined),
  };
  const billing = {
    requestPurchase: jest.fn(async () => undefined),
    listPurchases: jest.fn(async () => []),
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

  it('does not replace the subscription of another account', async () => {
    const { buyProduct, billing, purchase, callFunction } = setUpStore();
    billing.listPurchases.mockResolvedValue([purchase]);
    callFunction.mockRejectedValue(new RefusalError({ reason: 'subscriptionOfAnotherUser' }));

    await buyProduct('wrenvite.pro.yearly');

    expect(billing.requestPurchase).not.toHaveBeenCalled();
  });

  it('keeps waiting when the store replays the purchase of another product', async () => {
    const { buyProduct, handleEvent, purchase, getStatus } = setUpStore();
    await buyProduct('wrenvite.pro.yearly');

    await handleEvent({ type: 'purchased', purchase });

    expect(getStatus()).toBe('purchasing');
  });

  it('completes a change that the store answers with the current purchase', async () => {
    const { buyProduct, billing, purchase, getStatus } = setUpStore();
    billing.requestPurchase.mockResolvedValue(purchase);

    await buyProduct('wrenvite.plus.monthly');

    expect(getStatus()).toBe('succeeded');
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
    const { buyProduct, handleEvent, billing, purchase, getStatus } = setUpStore();
    await buyProduct(productId);
    billing.listPurchases.mockResolvedValue([purchase]);

    await handleEvent({ type: 'alreadyOwned' });

    expect(getStatus()).toBe('succeeded');
  });
});
