import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { RateLimitCounter } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import { RATE_LIMITS, type RateLimitName } from './rateLimits';

export interface Usage {
  limitName: RateLimitName;
  /** Whose usage this is: an address, a user id or a link token. */
  subject: string;
  count?: number;
}

function getCounterKey({ limitName, subject }: Usage): string {
  return `${limitName}:${subject}`;
}

function addUsage(
  stored: RateLimitCounter | undefined,
  { limitName, count = 1 }: Usage,
  nowMs: number,
): RateLimitCounter {
  const { maxCount, windowMs, reason } = RATE_LIMITS[limitName];
  const counter =
    stored && stored.expiresAt.toMillis() > nowMs
      ? stored
      : { count: 0, expiresAt: Timestamp.fromMillis(nowMs + windowMs) };
  if (counter.count + count > maxCount) {
    const retryAfterMinutes = Math.ceil((counter.expiresAt.toMillis() - nowMs) / MINUTE_MS);
    throw new RefusalError({ reason, retryAfterMinutes }, `Rate limit ${limitName} is ${maxCount}`);
  }
  return { ...counter, count: counter.count + count };
}

/**
 * Throws a refusal if any of `usages` would exceed its limit. A transaction must read before it
 * writes, so the usages are recorded by the returned function.
 */
export async function checkRateLimits(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  usages: Usage[],
): Promise<() => void> {
  const updates = await Promise.all(
    usages.map(async (usage) => {
      const reference = database.getRateLimitCounter(getCounterKey(usage));
      return { usage, reference, stored: (await transaction.get(reference)).data() };
    }),
  );
  const nowMs = Date.parse(getNow());
  const writes = updates.map(({ usage, reference, stored }) => ({
    reference,
    counter: addUsage(stored, usage, nowMs),
  }));
  return () => {
    for (const { reference, counter } of writes) transaction.set(reference, counter);
  };
}

/** Checks and records `usages` in a transaction of their own. */
export async function consumeRateLimits(
  dependencies: Dependencies,
  usages: Usage[],
): Promise<void> {
  await dependencies.database.firestore.runTransaction(async (transaction) => {
    const recordUsages = await checkRateLimits(dependencies, transaction, usages);
    recordUsages();
  });
}

/** Subtracts a consumed `usage` whose action did not take place. */
export async function refundRateLimit({ database }: Dependencies, usage: Usage): Promise<void> {
  await database
    .getRateLimitCounter(getCounterKey(usage))
    .update({ count: FieldValue.increment(-(usage.count ?? 1)) });
}
