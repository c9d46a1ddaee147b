import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { RateLimitCounter } from '@/functions/src/database/documents';
import { readDocument } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { RATE_LIMITS, type RateLimit, type RateLimitName } from './rateLimits';

export interface Usage {
  limitName: RateLimitName;
  /** Whose usage this is: an address, a user id or a link token. */
  subject: string;
  count?: number;
}

function getCounterKey({ limitName, subject }: Usage): string {
  return `${limitName}:${subject}`;
}

interface PendingUsage {
  usage: Usage;
  /** The current window's counter, without `usage`. */
  counter: RateLimitCounter;
  recordUsage: () => void;
}

function assertWithinLimit({ usage, counter }: PendingUsage, nowMs: number): void {
  const { limitName, count = 1 } = usage;
  const { maxCount, reason } = RATE_LIMITS[limitName];
  if (counter.count + count <= maxCount) return;
  const retryAfterMinutes = Math.ceil((counter.expiresAt.toMillis() - nowMs) / MINUTE_MS);
  throw new RefusalError({ reason, retryAfterMinutes }, `Rate limit ${limitName} is ${maxCount}`);
}

async function readExactCounter(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  usage: Usage,
): Promise<PendingUsage> {
  const { limitName, count = 1 } = usage;
  const reference = database.getRateLimitCounter(getCounterKey(usage));
  const stored = await readDocument(reference, transaction);
  const nowMs = Date.parse(getNow());
  const counter =
    stored && stored.expiresAt.toMillis() > nowMs
      ? stored
      : { count: 0, expiresAt: Timestamp.fromMillis(nowMs + RATE_LIMITS[limitName].windowMs) };
  return {
    usage,
    counter,
    recordUsage: () => transaction.set(reference, { ...counter, count: counter.count + count }),
  };
}

/** Each window has its own document, because resetting a counter would need a lock. */
async function readApproximateCounter(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  usage: Usage,
): Promise<PendingUsage> {
  const { limitName, count = 1 } = usage;
  const { windowMs } = RATE_LIMITS[limitName];
  const nowMs = Date.parse(getNow());
  const windowIndex = Math.floor(nowMs / windowMs);
  const reference = database.getRateLimitCounter(`${getCounterKey(usage)}:${windowIndex}`);
  const expiresAt = Timestamp.fromMillis((windowIndex + 1) * windowMs);
  return {
    usage,
    counter: (await readDocument(reference)) ?? { count: 0, expiresAt },
    recordUsage: () =>
      transaction.set(
        reference,
        { count: FieldValue.increment(count), expiresAt },
        { merge: true },
      ),
  };
}

/**
 * Throws a refusal if any of `usages` would exceed its limit. A transaction must read before it
 * writes, so the usages are recorded by the returned function.
 */
export async function checkRateLimits(
  dependencies: Dependencies,
  transaction: Transaction,
  usages: Usage[],
): Promise<() => void> {
  const pendingUsages = await Promise.all(
    usages.map((usage) => {
      const { isApproximate }: RateLimit = RATE_LIMITS[usage.limitName];
      const readCounter = isApproximate ? readApproximateCounter : readExactCounter;
      return readCounter(dependencies, transaction, usage);
    }),
  );
  for (const pending of pendingUsages)
    assertWithinLimit(pending, Date.parse(dependencies.getNow()));
  return () => {
    for (const { recordUsage } of pendingUsages) recordUsage();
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
