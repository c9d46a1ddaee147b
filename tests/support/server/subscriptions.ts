import { addDuration, DAY_MS } from '@/domain/primitives';
import { FREE_TIER } from '@/functions/src/subscriptions/deriveTier';
import { HOST, type TestServer } from './createTestServer';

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
