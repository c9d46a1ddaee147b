import { captureLogs } from '@/tests/support/server/captureLogs';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { expectReceiptRefused, readUser } from '@/tests/support/server/subscriptions';
import { setUpGooglePlay } from '@/tests/support/stores/googlePlay';

const server = setUpTestServer();
const { store, setPurchase } = setUpGooglePlay(server);
const readLogs = captureLogs();

describe('a Google Play receipt', () => {
  it.each([
    ['ACTIVE', 'renews'],
    ['CANCELED', 'ends'],
    ['IN_GRACE_PERIOD', 'paymentFailed'],
  ])('grants its plan in the state %s', async (state, tierRenewal) => {
    await server.call('verifyReceipt', setPurchase({ state, expiryTime: '2027-06-01T16:00:00Z' }));

    expect(await readUser(server)).toMatchObject({
      tier: 'paid',
      tierProductId: 'wrenvite.plus.monthly',
      tierExpiresAt: '2027-06-01T16:00:00.000Z',
      tierStore: 'googlePlay',
      tierRenewal,
    });
  });

  it.each([
    { state: 'EXPIRED' },
    { state: 'ON_HOLD' },
    { state: 'PAUSED' },
    { state: 'PENDING', expiryTime: null },
  ])('grants nothing in the state $state', async (purchase) => {
    await expectReceiptRefused(server, setPurchase(purchase), 'subscriptionInactive');
  });

  it.each([
    [400, 'receiptInvalid'],
    [404, 'receiptInvalid'],
    [410, 'subscriptionInactive'],
    [403, 'storeUnavailable'],
    [503, 'storeUnavailable'],
    ['disconnect', 'storeUnavailable'],
  ] as const)('grants nothing when the store fails with %s', async (failure, reason) => {
    store.failure = failure;

    await expectReceiptRefused(server, setPurchase(), reason);
  });

  it('is not sent to the store when its token is not a path segment', async () => {
    await Promise.allSettled([server.call('verifyReceipt', { store: 'googlePlay', token: '..' })]);

    expect(store.requests).toEqual([]);
  });

  it('stays out of the log of an outage', async () => {
    const receipt = setPurchase();
    store.failure = 503;

    await Promise.allSettled([server.call('verifyReceipt', receipt)]);

    expect(readLogs()).not.toContain(receipt.token);
  });
});
