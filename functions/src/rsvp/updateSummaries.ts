import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Guest } from '@/domain/guest';
import { getPublicName } from '@/domain/guestText';
import { getSummaryDelta } from '@/domain/rsvpSummary';
import type { Database } from '@/functions/src/database/database';

function listAttendeeNames(guests: Guest[]): Record<string, string> {
  return Object.fromEntries(
    guests.filter(({ rsvp }) => rsvp === 'yes').map(({ id, name }) => [id, getPublicName(name)]),
  );
}

/**
 * Records that the guests `before` became those `after`. The summaries are never read here, so
 * that simultaneous replies do not deadlock on them.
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

  const oldNames = listAttendeeNames(before);
  const newNames = listAttendeeNames(after);
  if (isDeepStrictEqual(oldNames, newNames)) return;
  const removals = Object.fromEntries(Object.keys(oldNames).map((id) => [id, FieldValue.delete()]));
  transaction.set(
    database.getAttendees(eventId),
    { publicNames: { ...removals, ...newNames } },
    { merge: true },
  );
}
