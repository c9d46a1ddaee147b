import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/primitives';
import type { Delivery } from './deliveryDocuments';

// The five timeouts ascend, so that a running worker never loses its lease.
/** Applies to each step of an SMTP session. */
export const SMTP_TIMEOUT_MS = 15_000;
/** Applies to a whole message, including its wait for a pooled connection. */
export const SMTP_MESSAGE_TIMEOUT_MS = 90_000;
/** A worker starts no further message after this time. */
export const WORKER_CUTOFF_MS = 120_000;
export const WORKER_TIMEOUT_SECONDS = 240;
export const LEASE_DURATION_MS = 270_000;

export const SMTP_CONNECTION_COUNT = 10;
export const LEASE_SIZE = 100;
/** One read checks that this many deliveries are still due. */
export const GROUP_SIZE = 10;
/** Keeps the connections busy while other groups read or record, and during the next lease. */
export const CONCURRENT_GROUP_COUNT = 5;

/** The delays before the second and third attempts. */
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS];
/** A notice often reports an outage, which it must outlast, and no one can retry it by hand. */
const NOTICE_RETRY_DELAYS_MS = [
  ...RETRY_DELAYS_MS,
  30 * MINUTE_MS,
  2 * HOUR_MS,
  8 * HOUR_MS,
  DAY_MS,
];

export function getRetryDelaysMs({ targetType }: Delivery): number[] {
  return targetType === 'notice' ? NOTICE_RETRY_DELAYS_MS : RETRY_DELAYS_MS;
}

export function getMaxAttemptCount(delivery: Delivery): number {
  return getRetryDelaysMs(delivery).length + 1;
}
