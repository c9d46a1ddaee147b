import { addDuration, DAY_MS } from '@/domain/primitives';
import type { RefusalReason } from '@/domain/refusal';
import { FREE_TIER } from '@/functions/src/subscriptions/deriveTier';
import { HOST, type TestServer } from './createTestServer';
import { expectRefusal } from './expectRefusal';

/** Sets the tier of `user` directly: Plus for another year, or Plus until a week ago. */
export async function setSubscription(
  { database, clock }: TestServer,
  state: 'free' | 'subscribed' | 'lapsed',
  user = HOST,
) {
  const product = { tierProductId: 'wrenvite.plus.yearly', tierStore: 'appStore' } as const;
  const tiers = {
    free: FREE_TIER,
    subscribed: {
      ...product,
      tier: 'paid',
      tierExpiresAt: addDuration(clock.now, 365 * DAY_MS),
      tierRenewal: 'renews',
    },
    lapsed: { ...FREE_TIER, ...product, tierExpiresAt: addDuration(clock.now, -7 * DAY_MS) },
  } as const;
  await database.users.doc(user.id).update(tiers[state]);
}

export async function readUser({ database }: TestServer, user = HOST) {
  return (await database.users.doc(user.id).get()).data()!;
}

/** Submits `receipt` as `HOST`, and expects a refusal that grants nothing. */
export async function expectReceiptRefused(
  server: TestServer,
  receipt: object,
  reason: RefusalReason,
) {
  await expectRefusal(server.call('verifyReceipt', receipt), { reason });
  expect(await readUser(server)).toMatchObject(FREE_TIER);
}
