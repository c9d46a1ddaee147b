import fc from 'fast-check';
import { RSVP_STATUSES } from './rsvp';
import { getSummaryDelta, summarizeReplies, type RsvpSummary } from './rsvpSummary';

describe('summarizeReplies', () => {
  it('counts the adults and kids of "yes" apart from those of "maybe"', () => {
    const summary = summarizeReplies([
      { rsvp: 'yes', adults: 2, kids: 1 },
      { rsvp: 'yes', adults: 1, kids: 3 },
      { rsvp: 'maybe', adults: 5, kids: 6 },
      { rsvp: 'no', adults: 0, kids: 0 },
      { rsvp: 'pending', adults: 0, kids: 0 },
    ]);

    expect(summary).toEqual({
      yes: 2,
      maybe: 1,
      no: 1,
      pending: 1,
      adults: 3,
      kids: 4,
      maybeAdults: 5,
      maybeKids: 6,
    });
  });
});

describe('getSummaryDelta', () => {
  const replyArbitrary = fc.record({
    rsvp: fc.constantFrom(...RSVP_STATUSES),
    adults: fc.nat(20),
    kids: fc.nat(20),
  });

  it('keeps a summary equal to a recount through any sequence of replies', () => {
    const property = fc.property(
      fc.array(replyArbitrary, { minLength: 1 }),
      fc.array(fc.tuple(fc.nat(), replyArbitrary)),
      (initialReplies, changes) => {
        const replies = [...initialReplies];
        const summary = summarizeReplies(replies);
        for (const [unboundedIndex, reply] of changes) {
          const index = unboundedIndex % replies.length;
          const delta = getSummaryDelta([replies[index]], [reply]);
          for (const field of Object.keys(delta) as (keyof RsvpSummary)[])
            summary[field] += delta[field];
          replies[index] = reply;
        }
        expect(summary).toEqual(summarizeReplies(replies));
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
