import { Environment, Status } from '@apple/app-store-server-library';
import { addDuration, DAY_MS } from '@/domain/primitives';
import { TEST_NOW } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { expectReceiptRefused, readUser } from '@/tests/support/server/subscriptions';
import { buildTransaction, setUpAppStore } from '@/tests/support/stores/appStore';
import { createCertificateChain } from '@/tests/support/stores/certificateChain';

const YESTERDAY_MS = Date.parse(TEST_NOW) - DAY_MS;
const server = setUpTestServer();
const { store, setPurchase } = setUpAppStore(server);
captureLogs();

describe('an App Store receipt', () => {
  it.each([Environment.PRODUCTION, Environment.SANDBOX])(
    'grants its plan when it is from %s',
    async (environment) => {
      await server.call('verifyReceipt', setPurchase({ environment }));

      expect(await readUser(server)).toMatchObject({
        tier: 'paid',
        tierProductId: 'wrenvite.plus.monthly',
        tierExpiresAt: addDuration(TEST_NOW, 30 * DAY_MS),
        tierStore: 'appStore',
        tierRenewal: 'renews',
      });
    },
  );

  it('grants a plan that ends when renewal is off', async () => {
    await server.call('verifyReceipt', setPurchase({ renewalInfo: { autoRenewStatus: 0 } }));

    expect(await readUser(server)).toMatchObject({ tier: 'paid', tierRenewal: 'ends' });
  });

  it('grants its plan until the end of a grace period', async () => {
    const tierExpiresAt = addDuration(TEST_NOW, 15 * DAY_MS);
    const receipt = setPurchase({
      status: Status.BILLING_GRACE_PERIOD,
      expiresDate: YESTERDAY_MS,
      renewalInfo: { gracePeriodExpiresDate: Date.parse(tierExpiresAt) },
    });

    await server.call('verifyReceipt', receipt);

    expect(await readUser(server)).toMatchObject({ tierExpiresAt, tierRenewal: 'paymentFailed' });
  });

  it.each([
    ['expired', { status: Status.EXPIRED, expiresDate: YESTERDAY_MS }],
    ['entered billing retry', { status: Status.BILLING_RETRY, expiresDate: YESTERDAY_MS }],
    ['been revoked', { status: Status.REVOKED, revocationDate: YESTERDAY_MS }],
  ])('grants nothing when the subscription has since %s', async (_variant, currentStatus) => {
    const oldReceipt = setPurchase();
    setPurchase(currentStatus);

    await expectReceiptRefused(server, oldReceipt, 'subscriptionInactive');
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['an unknown product', { productId: 'wrenvite.gold.weekly' }],
    ['the Xcode environment', { environment: Environment.XCODE }],
  ])('grants nothing when it is for %s', async (_variant, fields) => {
    await expectReceiptRefused(server, setPurchase(fields), 'receiptInvalid');
  });

  it('grants nothing when its payload was changed', async () => {
    const [, payload] = setPurchase({ productId: 'wrenvite.pro.yearly' }).token.split('.');
    const [header, , signature] = setPurchase().token.split('.');
    const token = [header, payload, signature].join('.');

    await expectReceiptRefused(server, { store: 'appStore', token }, 'receiptInvalid');
  });

  it('grants nothing when it was signed under another root', async () => {
    const token = (await createCertificateChain()).signPayload(buildTransaction());

    await expectReceiptRefused(server, { ...setPurchase(), token }, 'receiptInvalid');
  });

  it('grants nothing when the store does not know its transaction', async () => {
    const receipt = setPurchase();
    store.bodiesByPath.clear();

    await expectReceiptRefused(server, receipt, 'receiptInvalid');
  });

  it.each([401, 500, 'disconnect'] as const)(
    'grants nothing when the store fails with %s',
    async (failure) => {
      store.failure = failure;

      await expectReceiptRefused(server, setPurchase(), 'storeUnavailable');
    },
  );

  it('is re-checked in its own environment', async () => {
    await server.call('verifyReceipt', setPurchase({ environment: Environment.SANDBOX }));
    setPurchase({ environment: Environment.SANDBOX, productId: 'wrenvite.pro.monthly' });
    server.clock.advance(DAY_MS);

    await server.runScheduledTasks();

    expect((await readUser(server)).tierProductId).toBe('wrenvite.pro.monthly');
  });
});
