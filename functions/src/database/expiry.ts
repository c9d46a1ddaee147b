import { Timestamp } from 'firebase-admin/firestore';
import type { Instant } from '@/domain/primitives';

/** Returns the value of a TTL field. */
export function createExpiry(now: Instant, lifetimeMs: number): Timestamp {
  return Timestamp.fromMillis(Date.parse(now) + lifetimeMs);
}
