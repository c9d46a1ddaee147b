import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Guest } from '@/domain/guest';
import { getSummaryDelta } from '@/domain/rsvpSummary';
import type { Database } from '@/functions/src/database/database';

/**
 * Records that the guests `before` became those `after`. The summary is incremented and never read,
 * so that simultaneous replies do not deadlock on it.
 */
export function updateSummaries(
  database: Database,
  transaction: Transaction,
  eventId: string,
  { before, after }: { before: Guest[]; after: Guest[] },
): void {
  const increments = Object.entries(getSummaryDelta(before, after)).map(
    ([field, amount]): [string, FieldValue] => [field, FieldValue.increment(amount)],
  );
  transaction.update(database.getRsvpSummary(eventId), Object.fromEntries(increments));
}
