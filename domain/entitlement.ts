import { findProduct, PLAN_LIMITS, type PlanId } from './plans';
import type { Instant } from './primitives';
import type { User } from './user';

export interface Entitlement {
  /** Whether the user may add paid items. What they already have keeps working without it. */
  isSubscribed: boolean;
  planId: PlanId;
  recipientLimit: number;
  remainingRecipientCount: number;
}

/** Returns the calendar month of `instant` in UTC, as `yyyy-MM`. */
function getMonth(instant: Instant): string {
  return instant.slice(0, 'yyyy-MM'.length);
}

function getUsedRecipientCount({ recipientUsage }: User, now: Instant): number {
  return recipientUsage?.month === getMonth(now) ? recipientUsage.count : 0;
}

/** The server applies this to decide. The app applies it to show locks before work starts. */
export function getEntitlement(user: User, now: Instant): Entitlement {
  const isSubscribed =
    user.tier === 'paid' && user.tierExpiresAt !== null && user.tierExpiresAt > now;
  const planId = isSubscribed ? (findProduct(user.tierProductId)?.planId ?? 'plus') : 'free';
  const recipientLimit = PLAN_LIMITS[planId].recipientsPerMonth;
  return {
    isSubscribed,
    planId,
    recipientLimit,
    remainingRecipientCount: Math.max(0, recipientLimit - getUsedRecipientCount(user, now)),
  };
}

export function addRecipientUsage(user: User, count: number, now: Instant): User['recipientUsage'] {
  return { month: getMonth(now), count: getUsedRecipientCount(user, now) + count };
}

export function getUsageResetTime(now: Instant): Instant {
  const date = new Date(now);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1)).toISOString();
}
