import { buildUser, TEST_NOW } from '@/tests/support/builders';
import { addRecipientUsage, getEntitlement, getUsageResetTime } from './entitlement';
import { addDuration } from './primitives';

const SUBSCRIBER = buildUser({
  tier: 'paid',
  tierProductId: 'wrenvite.family.yearly',
  tierExpiresAt: addDuration(TEST_NOW, 1),
});

describe('getEntitlement', () => {
  it('gives a subscriber their plan until it expires', () => {
    expect(getEntitlement(SUBSCRIBER, TEST_NOW)).toEqual({
      isSubscribed: true,
      planId: 'family',
      recipientLimit: 5000,
      remainingRecipientCount: 5000,
    });
  });

  it.each([
    ['at the instant of expiry', { tierExpiresAt: TEST_NOW }],
    ['without an expiry', { tierExpiresAt: null }],
    ['when the tier is free', { tier: 'free' }],
  ] as const)('gives the free plan %s', (_variant, overrides) => {
    expect(getEntitlement({ ...SUBSCRIBER, ...overrides }, TEST_NOW)).toMatchObject({
      isSubscribed: false,
      planId: 'free',
    });
  });

  it('gives the smallest paid plan for a product that it does not know', () => {
    const user = { ...SUBSCRIBER, tierProductId: 'wrenvite.future.yearly' };

    expect(getEntitlement(user, TEST_NOW).planId).toBe('plus');
  });

  it.each([
    ['subtracts this month’s usage', { month: '2027-05', count: 40 }, 960],
    ['ignores last month’s usage', { month: '2027-04', count: 40 }, 1000],
    ['leaves zero when a lapse puts usage over the limit', { month: '2027-05', count: 1500 }, 0],
  ])('%s', (_title, recipientUsage, expected) => {
    const entitlement = getEntitlement(buildUser({ recipientUsage }), TEST_NOW);

    expect(entitlement.remainingRecipientCount).toBe(expected);
  });
});

describe('addRecipientUsage', () => {
  it.each([
    ['adds to this month’s count', '2027-05', 45],
    ['starts again in a new month', '2027-04', 5],
  ])('%s', (_title, month, expectedCount) => {
    const user = buildUser({ recipientUsage: { month, count: 40 } });

    expect(addRecipientUsage(user, 5, TEST_NOW)).toEqual({
      month: '2027-05',
      count: expectedCount,
    });
  });
});

describe('getUsageResetTime', () => {
  it.each([
    ['2027-01-31T23:59:59.999Z', '2027-02-01T00:00:00.000Z'],
    ['2027-12-01T00:00:00.000Z', '2028-01-01T00:00:00.000Z'],
  ])('returns the start of the month after %s', (now, expected) => {
    expect(getUsageResetTime(now)).toBe(expected);
  });
});
