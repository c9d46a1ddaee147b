import { buildUser } from '@/tests/support/builders';
import { HOST, STRANGER } from '@/tests/support/server/createTestServer';
import { expectRefusal } from '@/tests/support/server/expectRefusal';
import { exhaustRateLimit } from '@/tests/support/server/rateLimits';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { expectReceiptRefused, readUser } from '@/tests/support/server/subscriptions';
import { setUpGooglePlay } from '@/tests/support/stores/googlePlay';

const PLUS = 'wrenvite.plus.monthly';
const PRO = 'wrenvite.pro.monthly';
const server = setUpTestServer();
const { setPurchase } = setUpGooglePlay(server);

describe('verifyReceipt', () => {
  it('answers a repeated receipt with its product', async () => {
    await server.call('verifyReceipt', setPurchase());

    expect(await server.call('verifyReceipt', setPurchase())).toEqual({ productId: PLUS });
  });

  it('keeps the larger of two active plans', async () => {
    await server.call('verifyReceipt', setPurchase({ productId: PRO }));

    await server.call('verifyReceipt', setPurchase({ token: 'second', productId: PLUS }));

    expect((await readUser(server)).tierProductId).toBe(PRO);
  });

  it('discards a status that was requested before the stored one', async () => {
    await server.call('verifyReceipt', setPurchase({ state: 'CANCELED' }));
    server.clock.advance(-1);

    await server.call('verifyReceipt', setPurchase({ state: 'ACTIVE' }));

    expect((await readUser(server)).tierRenewal).toBe('ends');
  });

  it('refuses a user who has used up the hourly limit', async () => {
    await exhaustRateLimit(server, 'receiptsPerUser', HOST.id);

    await expectReceiptRefused(server, setPurchase(), 'rateLimited');
  });

  it('refuses a signed-out caller', async () => {
    await expectRefusal(server.call('verifyReceipt', setPurchase(), null), { reason: 'signedOut' });
  });
});

describe('a tier change from Pro to Plus', () => {
  const OLD_PURCHASE = { token: 'old', productId: PRO };
  const NEW_PURCHASE = { token: 'new', productId: PLUS, linkedPurchaseToken: 'old' };

  it('retires the replaced plan', async () => {
    await server.call('verifyReceipt', setPurchase(OLD_PURCHASE));

    await server.call('verifyReceipt', setPurchase(NEW_PURCHASE));

    expect((await readUser(server)).tierProductId).toBe(PLUS);
  });

  it('keeps the old plan while the new one is unpaid', async () => {
    await server.call('verifyReceipt', setPurchase(OLD_PURCHASE));
    const receipt = setPurchase({ ...NEW_PURCHASE, state: 'PENDING' });

    await Promise.allSettled([server.call('verifyReceipt', receipt)]);

    expect(await readUser(server)).toMatchObject({ tier: 'paid', tierProductId: PRO });
  });

  it('refuses the replaced token even if the store reports it as active', async () => {
    await server.call('verifyReceipt', setPurchase(NEW_PURCHASE));

    await expectRefusal(server.call('verifyReceipt', setPurchase(OLD_PURCHASE)), {
      reason: 'subscriptionInactive',
    });
  });
});

describe('a subscription and two accounts', () => {
  beforeEach(() => server.database.users.doc(STRANGER.id).set(buildUser(STRANGER)));

  async function listPaidUserIds() {
    const { docs } = await server.database.users.where('tier', '==', 'paid').get();
    return docs.map(({ id }) => id);
  }

  it('is refused to a caller whom its account token does not name', async () => {
    const receipt = setPurchase({ accountId: STRANGER.id });

    await expectReceiptRefused(server, receipt, 'subscriptionOfAnotherUser');
  });

  it('stays with the first caller when it has no account token', async () => {
    const receipt = setPurchase({ accountId: null });
    await server.call('verifyReceipt', receipt, STRANGER);

    await expectReceiptRefused(server, receipt, 'subscriptionOfAnotherUser');
  });

  it('goes to only one of two concurrent callers', async () => {
    const receipt = setPurchase({ accountId: null });

    await Promise.allSettled(
      [HOST, STRANGER].map((user) => server.call('verifyReceipt', receipt, user)),
    );

    expect(await listPaidUserIds()).toHaveLength(1);
  });

  it('moves when the store names the other account', async () => {
    await server.call('verifyReceipt', setPurchase({ accountId: STRANGER.id }), STRANGER);

    await server.call('verifyReceipt', setPurchase({ accountId: HOST.id }));

    expect(await listPaidUserIds()).toEqual([HOST.id]);
  });

  it('can be restored once its account is deleted', async () => {
    const receipt = setPurchase({ accountId: STRANGER.id });
    await server.call('verifyReceipt', receipt, STRANGER);
    await server.database.users.doc(STRANGER.id).delete();

    await server.call('verifyReceipt', receipt);

    expect(await listPaidUserIds()).toEqual([HOST.id]);
  });
});
