import { TEST_NOW } from '@/tests/support/builders';
import { buildRepliedGuest } from '@/tests/support/replyBuilders';
import { findDuplicateChild } from './duplicateChildren';
import { addDuration } from './primitives';

/** Guests reply in the order of their ids. */
function buildParent(index, childNames, overrides = {}) {
  return buildRepliedGuest(
    { childNames },
    { id: String(index), respondedAt: addDuration(TEST_NOW, index), ...overrides },
  );
}

function countWith(index) {
  return { duplicateOf: { guestId: String(index), kidCount: 1 } };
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
    expect(findDuplicateChild([buildParent(0, first), buildParent(1, second)])?.childNames).toEqual(
      expected,
    );
  });

  it.each([
    ['one is not a "yes"', { rsvp: 'maybe' }],
    ['they are counted once', countWith(0)],
    ['they are marked as different', { namesakeGuestIds: ['0'] }],
  ])('are not reported if %s', (_name, overrides) => {
    expect(
      findDuplicateChild([buildParent(0, 'Ava'), buildParent(1, 'Ava', overrides)]),
    ).toBeNull();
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

  it("report a car pool's second child after the first is counted once", () => {
    expect(
      findDuplicateChild([
        buildParent(0, 'Ava'),
        buildParent(1, 'Leo'),
        buildParent(2, 'Ava, Leo', countWith(0)),
      ]),
    ).toMatchObject({ guest: { id: '1' }, otherGuest: { id: '2' }, childNames: ['Leo'] });
  });

  it('report nothing if the latest is the only one that counts the child', () => {
    expect(
      findDuplicateChild([
        buildParent(0, 'Ava', countWith(2)),
        buildParent(1, 'Ava', countWith(0)),
        buildParent(2, 'Ava'),
      ]),
    ).toBeNull();
  });
});
