import { z } from 'zod';
import type { RsvpStatus } from './rsvp';

const SUMMARY_FIELDS = [
  'yes',
  'maybe',
  'no',
  'pending',
  'adults',
  'kids',
  'maybeAdults',
  'maybeKids',
] as const;

/** The `events/{id}/summaries/rsvp` document. `adults` and `kids` count "yes" replies only. */
export const rsvpSummarySchema = z.record(z.enum(SUMMARY_FIELDS), z.int());
export type RsvpSummary = z.infer<typeof rsvpSummarySchema>;

interface Attendance {
  rsvp: RsvpStatus;
  adults: number;
  kids: number;
  duplicateMarks?: unknown[];
}

export function summarizeReplies(replies: Attendance[]): RsvpSummary {
  const summary = {
    yes: 0,
    maybe: 0,
    no: 0,
    pending: 0,
    adults: 0,
    kids: 0,
    maybeAdults: 0,
    maybeKids: 0,
  };
  for (const { rsvp, adults, kids, duplicateMarks = [] } of replies) {
    summary[rsvp] += 1;
    if (rsvp === 'yes') {
      summary.adults += adults;
      summary.kids += kids - duplicateMarks.length;
    } else if (rsvp === 'maybe') {
      summary.maybeAdults += adults;
      summary.maybeKids += kids;
    }
  }
  return summary;
}

/** Returns what to add to each count when the guests `before` are replaced by those `after`. */
export function getSummaryDelta(before: Attendance[], after: Attendance[]): RsvpSummary {
  const removed = summarizeReplies(before);
  const delta = summarizeReplies(after);
  for (const field of SUMMARY_FIELDS) delta[field] -= removed[field];
  return delta;
}
