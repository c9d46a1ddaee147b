import fc from 'fast-check';
import { TEST_NOW } from '@/tests/support/builders';
import { buildRepliedGuest } from '@/tests/support/replyBuilders';
import { findDuplicateChild, markAsDuplicate, markAsNamesakes } from './duplicateChildren';
import { addDuration } from './primitives';
import { summarizeReplies } from './rsvpSummary';

/** Guests reply in the order of their ids. */
function buildParent(index, childNames, overrides = {}) {
  return buildRepliedGuest(
    { childNames },
    { id: String(index), respondedAt: addDuration(TEST_NOW, index), ...overrides },
  );
}

/** Answers "Count once" to every reported pair. */
function markAllDuplicates(guests) {
  const pair = findDuplicateChild(guests);
  if (!pair) return guests;
  return markAllDuplicates(
    guests.map((guest) => (guest === pair.guest ? markAsDuplicate(guest, pair.otherGuest) : guest)),
  );
}

describe("two replies with children's names", () => {
  it.each([
    ['Zoë', 'zoe (6)', ['zoe']],
    ['Ava Lee', 'Ava L.', ['Ava L.']],
    ['Ava and Leo', 'Mia, Leo & Ava', ['Leo', 'Ava']],
    ['Ava Lee', 'Ava M.', undefined],
    ['Ava', 'Avani', undefined],
    ['Ava, Ava', '', undefined],
  ])('%j and %j share %j', (first, second, expected) => {
    const guests = [first, second].map((names, index) => buildParent(index, names, { kids: 2 }));

    expect(findDuplicateChild(guests)?.childNames).toEqual(expected);
  });

  it.each([
    ['one is not a "yes"', { rsvp: 'maybe' }],
    ['they are marked as different', { namesakeGuestIds: ['0'] }],
  ])('are not reported if %s', (_name, overrides) => {
    expect(
      findDuplicateChild([buildParent(0, 'Ava'), buildParent(1, 'Ava', overrides)]),
    ).toBeNull();
  });

  it.each([
    ['Ava, Leo', 1, 'Ava, Leo', 2],
    ['Ava, Leo', 2, 'Ava Lee, Ava M.', 3],
  ])('%j for %i kids and %j for 2 count as %i kids', (first, kids, second, expected) => {
    const guests = [buildParent(0, first, { kids }), buildParent(1, second, { kids: 2 })];

    expect(summarizeReplies(markAllDuplicates(guests)).kids).toBe(expected);
  });
});

describe('three replies', () => {
  it('report both parents of the second Ava after each is marked as different from the first', () => {
    const overrides = { namesakeGuestIds: ['0'] };

    expect(
      findDuplicateChild([
        buildParent(0, 'Ava'),
        buildParent(1, 'Ava', overrides),
        buildParent(2, 'Ava', overrides),
      ]),
    ).toMatchObject({ guest: { id: '2' }, otherGuest: { id: '1' } });
  });

  it('keep one child counted once after the other is marked as different', () => {
    const guests = markAllDuplicates([
      buildParent(0, 'Ava'),
      buildParent(1, 'Leo'),
      buildParent(2, 'Ava, Leo', { kids: 2 }),
    ]);

    expect(markAsNamesakes(guests[2], guests[1]).duplicateMarks).toMatchObject([{ guestId: '0' }]);
  });
});

describe('any replies whose reported pairs are all counted once', () => {
  it('count each child once', () => {
    const names = fc.shuffledSubarray(['Ava', 'Leo', 'Mia', 'Zuri'], { minLength: 1 });
    const property = fc.property(fc.array(names, { maxLength: 6 }), (replies) => {
      const guests = replies.map((reply, index) =>
        buildParent(index, reply.join(), { kids: reply.length }),
      );

      expect(summarizeReplies(markAllDuplicates(guests)).kids).toBe(new Set(replies.flat()).size);
    });

    fc.assert(property, { seed: 1 });
  });
});
