import { TEST_NOW } from '@/tests/support/builders';
import { getClaimableQuantity, potluckItemInputSchema, summarizePotluck } from './potluck';

function buildItem(qtyNeeded: number, quantitiesByGuestId: Record<string, number>) {
  const claims = Object.entries(quantitiesByGuestId).map(([guestId, qty]) => ({
    guestId,
    publicName: guestId,
    qty,
  }));
  return { id: 'item', eventId: 'event', name: 'Cups', qtyNeeded, claims, createdAt: TEST_NOW };
}

describe('potluckItemInputSchema', () => {
  it.each([{ name: ' ' }, { qtyNeeded: 0 }, { qtyNeeded: 1.5 }, { qtyNeeded: 100 }])(
    'refuses %j',
    (overrides) => {
      expect(
        potluckItemInputSchema.safeParse({ name: 'Cups', qtyNeeded: 2, ...overrides }).success,
      ).toBe(false);
    },
  );
});

describe('an item of quantity 5 with claims of 3 by Ava and 1 by Mia', () => {
  it.each([
    ['Ava', 4],
    ['Ben', 1],
  ])('lets %s hold up to %i', (guestId, expected) => {
    expect(getClaimableQuantity(buildItem(5, { Ava: 3, Mia: 1 }), guestId)).toBe(expected);
  });
});

describe('summarizePotluck', () => {
  it('counts a guest with two claims once', () => {
    expect(summarizePotluck([buildItem(5, { Ava: 3, Mia: 1 }), buildItem(2, { Ava: 1 })])).toEqual({
      claimedCount: 5,
      neededCount: 7,
      guestCount: 2,
    });
  });
});
