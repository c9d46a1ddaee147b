import { findProduct, PLAN_LIMITS } from '@/domain/plans';
import type { Instant } from '@/domain/primitives';
import type { User } from '@/domain/user';
import type { Subscription } from '@/functions/src/database/documents';

type TierFields = Pick<
  User,
  'tier' | 'tierProductId' | 'tierExpiresAt' | 'tierStore' | 'tierRenewal'
>;

/** The fields of a user who has never subscribed. */
export const FREE_TIER: TierFields = {
  tier: 'free',
  tierProductId: null,
  tierExpiresAt: null,
  tierStore: null,
  tierRenewal: null,
};

/** Larger plans rank higher, and every expired subscription ranks lowest. */
function getRank({ productId, expiresAt }: Subscription, now: Instant): number {
  const product = findProduct(productId);
  return product && expiresAt > now ? PLAN_LIMITS[product.planId].recipientsPerMonth : 0;
}

/** Describes the largest active plan among `subscriptions`, or else the one that ended last. */
export function deriveTier(subscriptions: Subscription[], now: Instant): TierFields {
  const [best] = subscriptions
    .filter(({ isReplaced }) => !isReplaced)
    .sort(
      (first, second) =>
        getRank(second, now) - getRank(first, now) ||
        second.expiresAt.localeCompare(first.expiresAt),
    );
  if (!best) return FREE_TIER;

  const isPaid = best.expiresAt > now;
  return {
    tier: isPaid ? 'paid' : 'free',
    tierProductId: best.productId,
    tierExpiresAt: best.expiresAt,
    tierStore: best.store,
    tierRenewal: isPaid ? best.renewal : null,
  };
}
