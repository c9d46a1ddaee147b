import { buildGuest, buildReplyOptions, TEST_NOW } from '@/tests/support/builders';
import { buildRepliedGuest } from '@/tests/support/replyBuilders';
import { describeAllergyCoverage, planPartyDay } from './partyDay';

describe('planPartyDay', () => {
  const zoe = buildRepliedGuest({ childNames: 'Zoe', allergies: 'Peanuts' }, { rsvp: 'maybe' });
  const emile = buildRepliedGuest({ childNames: 'Émile', allergies: '' });
  const arrivedWithoutReply = buildGuest({ name: 'Ben', arrivedAt: TEST_NOW });
  const declined = buildRepliedGuest({ allergies: 'Egg' }, { rsvp: 'no' });
  const plan = planPartyDay([zoe, emile, arrivedWithoutReply, declined, buildGuest()]);

  it("lists those who may come or have come, by their children's names", () => {
    expect(plan.expectedGuests).toEqual([arrivedWithoutReply, emile, zoe]);
  });

  it('distinguishes an allergy, "none" and no answer', () => {
    expect(plan).toMatchObject({ allergicGuests: [zoe], unansweredCount: 1 });
  });

  it.each([
    [true, '1 family hasn’t answered the allergy question.'],
    [false, 'Guests weren’t asked about allergies.'],
  ])('with asksAllergies %s says %j', (asksAllergies, expected) => {
    expect(describeAllergyCoverage(plan, buildReplyOptions({ asksAllergies }))).toBe(expected);
  });
});
