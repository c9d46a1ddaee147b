import { addDuration, DAY_MS, HOUR_MS } from '@/domain/primitives';
import { TEST_NOW } from '@/tests/support/builders';
import { captureLogs } from '@/tests/support/server/captureLogs';
import { HOST } from '@/tests/support/server/createTestServer';
import { setUpTestServer } from '@/tests/support/server/setUpTestServer';
import { readUser } from '@/tests/support/server/subscriptions';
import { setUpGooglePlay } from '@/tests/support/stores/googlePlay';
import { hasSubscription } from './assertSubscribed';

const PERIOD_MS = 30 * DAY_MS;
const FIRST_EXPIRY = addDuration(TEST_NOW, PERIOD_MS);
const SECOND_EXPIRY = addDuration(FIRST_EXPIRY, PERIOD_MS);

const server = setUpTestServer();
const { store, setPurchase } = setUpGooglePlay(server);
captureLogs();

beforeEach(async () => {
  await server.call('verifyReceipt', setPurchase({ expiryTime: FIRST_EXPIRY }));
  store.requests.length = 0;
});

function runSchedulerAfter(durationMs: number) {
  server.clock.advance(durationMs);
  return server.runScheduledTasks();
}

describe('the scheduled re-check', () => {
  it.each([
    ['a renewal', 'ACTIVE', SECOND_EXPIRY, { tier: 'paid', tierRenewal: 'renews' }],
    ['a grace period', 'IN_GRACE_PERIOD', SECOND_EXPIRY, { tierRenewal: 'paymentFailed' }],
    ['a lapse', 'EXPIRED', FIRST_EXPIRY, { tier: 'free', tierRenewal: null }],
  ])('records %s at expiry', async (_variant, state, expiryTime, expected) => {
    setPurchase({ state, expiryTime });

    await runSchedulerAfter(PERIOD_MS);

    expect(await readUser(server)).toMatchObject({ ...expected, tierExpiresAt: expiryTime });
  });

  it('ends access within a day of a refund', async () => {
    setPurchase({ state: 'EXPIRED' });

    await runSchedulerAfter(DAY_MS);

    expect(await readUser(server)).toMatchObject({ tier: 'free', tierExpiresAt: server.clock.now });
  });

  it('restores access when a failed payment is recovered', async () => {
    setPurchase({ state: 'ON_HOLD' });
    await runSchedulerAfter(PERIOD_MS + 10 * DAY_MS);
    setPurchase({ expiryTime: SECOND_EXPIRY });

    await runSchedulerAfter(DAY_MS);

    expect((await readUser(server)).tier).toBe('paid');
  });

  it('falls back to a smaller plan when the larger one ends', async () => {
    const pro = { token: 'second', productId: 'wrenvite.pro.monthly' };
    await server.call('verifyReceipt', setPurchase(pro));
    setPurchase({ ...pro, state: 'EXPIRED' });

    await runSchedulerAfter(DAY_MS);

    expect(await readUser(server)).toMatchObject({
      tier: 'paid',
      tierProductId: 'wrenvite.plus.monthly',
    });
  });

  it('acknowledges a purchase that the phone did not finish within an hour', async () => {
    await server.call('verifyReceipt', setPurchase({ acknowledgement: 'PENDING' }));

    await runSchedulerAfter(HOUR_MS);

    expect(store.requests.at(-1)).toMatch(/^POST .*wrenvite\.plus\.monthly.*:acknowledge$/);
  });

  it('makes no request before a check is due', async () => {
    await runSchedulerAfter(DAY_MS - 1);

    expect(store.requests).toEqual([]);
  });

  it.each([
    ['reports it as expired', null],
    ['has forgotten it', 410],
  ])('stops for a long-expired subscription when the store %s', async (_variant, failure) => {
    setPurchase({ state: 'EXPIRED' });
    store.failure = failure;
    await runSchedulerAfter(PERIOD_MS + 101 * DAY_MS);

    await runSchedulerAfter(PERIOD_MS);

    expect(store.requests).toHaveLength(1);
  });
});

describe('a store outage', () => {
  it('leaves a plan that is not near its expiry unchanged', async () => {
    const expected = await readUser(server);
    store.failure = 503;

    await runSchedulerAfter(DAY_MS);

    expect(await readUser(server)).toEqual(expected);
  });

  it('stops extending a plan after a week', async () => {
    await runSchedulerAfter(PERIOD_MS - DAY_MS);
    store.failure = 503;

    await runSchedulerAfter(7 * DAY_MS);

    expect(await readUser(server)).toMatchObject({ tier: 'free' });
  });

  it('extends a plan that was due to renew past the next attempt', async () => {
    await runSchedulerAfter(PERIOD_MS - DAY_MS);
    store.failure = 503;
    await runSchedulerAfter(DAY_MS);

    await runSchedulerAfter(HOUR_MS);

    expect(await readUser(server)).toMatchObject({
      tier: 'paid',
      tierExpiresAt: addDuration(server.clock.now, 2 * HOUR_MS),
    });
  });

  it('does not extend a cancelled plan', async () => {
    await server.call('verifyReceipt', setPurchase({ state: 'CANCELED' }));
    store.failure = 503;

    await runSchedulerAfter(PERIOD_MS);

    expect(await readUser(server)).toMatchObject({ tier: 'free', tierExpiresAt: FIRST_EXPIRY });
  });
});

describe('hasSubscription just after expiry', () => {
  beforeEach(() => server.clock.advance(PERIOD_MS + 1));

  it('accepts a subscriber whom the store has renewed', async () => {
    setPurchase({ expiryTime: SECOND_EXPIRY });

    expect(await hasSubscription(server.dependencies, HOST.id)).toBe(true);
  });

  it('refuses a subscriber whose expiry the store confirms', async () => {
    setPurchase({ state: 'EXPIRED' });

    expect(await hasSubscription(server.dependencies, HOST.id)).toBe(false);
  });

  it('does not repeat a request that was just answered', async () => {
    setPurchase({ state: 'EXPIRED' });
    await server.runScheduledTasks();

    await hasSubscription(server.dependencies, HOST.id);

    expect(store.requests).toHaveLength(1);
  });
});
