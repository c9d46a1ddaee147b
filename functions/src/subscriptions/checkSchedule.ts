import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '@/domain/primitives';
import type { StoreSubscription } from '@/functions/src/adapters/receiptVerifier';

/** Outlasts the stores' billing retries (60 days) and Google Play's longest pause (3 months). */
const RECOVERY_WINDOW_MS = 100 * DAY_MS;

/**
 * Checks run daily, an hour before expiry and at expiry. After it, the interval doubles from a
 * minute up to a day. Returns null once the subscription can no longer recover by itself.
 */
export function getNextCheckTime(
  {
    expiresAt,
    needsAcknowledgement,
  }: Pick<StoreSubscription, 'expiresAt' | 'needsAcknowledgement'>,
  now: Instant,
): Instant | null {
  const remainingMs = Date.parse(expiresAt) - Date.parse(now);
  if (remainingMs < -RECOVERY_WINDOW_MS) return null;

  const delayMs = remainingMs > HOUR_MS ? remainingMs - HOUR_MS : Math.abs(remainingMs);
  const maxDelayMs = needsAcknowledgement ? HOUR_MS : DAY_MS;
  return addDuration(now, Math.min(Math.max(delayMs, MINUTE_MS), maxDelayMs));
}
