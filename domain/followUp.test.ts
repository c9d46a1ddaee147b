import { buildGuest, TEST_NOW } from '@/tests/support/builders';
import { planFollowUp } from './followUp';
import type { Guest } from './guest';
import { addDuration, DAY_MS, HOUR_MS } from './primitives';

const NEXT_DAY = addDuration(TEST_NOW, DAY_MS);
const EMPTY_PLAN = { recipients: [], recentlyContacted: [], unreachable: [] };

describe('planFollowUp, a day after the invitations', () => {
  it.each<[Partial<Guest>, string]>([
    [{ lastSentAt: TEST_NOW }, 'recipients'],
    [{ delivery: { status: 'failed', failureReason: 'relayUnavailable' } }, 'recipients'],
    [{ lastSentAt: addDuration(TEST_NOW, 1) }, 'recentlyContacted'],
    [{ isOptedOut: true }, 'unreachable'],
    [{ delivery: { status: 'bounced', failureReason: 'badMailbox' } }, 'unreachable'],
  ])('lists a pending guest with %j under %s', (overrides, group) => {
    const guest = buildGuest(overrides);

    expect(planFollowUp([guest], NEXT_DAY)).toMatchObject({ ...EMPTY_PLAN, [group]: [guest] });
  });

  it.each<Partial<Guest>>([
    { rsvp: 'yes' },
    { rsvp: 'maybe' },
    { rsvp: 'no' },
    { delivery: { status: 'unsent', failureReason: null } },
  ])('leaves out a guest with %j', (overrides) => {
    expect(planFollowUp([buildGuest(overrides)], NEXT_DAY)).toEqual({
      ...EMPTY_PLAN,
      nextAvailableAt: null,
    });
  });

  it('gives the time at which the first skipped guest can be reminded', () => {
    const guests = [3, 1, 2].map((hourCount) =>
      buildGuest({ lastSentAt: addDuration(TEST_NOW, hourCount * HOUR_MS) }),
    );

    expect(planFollowUp(guests, NEXT_DAY).nextAvailableAt).toBe(addDuration(NEXT_DAY, HOUR_MS));
  });
});
