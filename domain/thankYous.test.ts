import { randomUUID } from 'node:crypto';
import { buildGuest, TEST_NOW } from '@/tests/support/builders';
import { buildRepliedGuest } from '@/tests/support/replyBuilders';
import { planThankYous } from './thankYous';

const EVENT_ID = randomUUID();

describe('the families to thank', () => {
  const accepted = buildRepliedGuest({}, { name: 'Ana' });

  it('are those who said yes, if no arrival was ticked', () => {
    expect(planThankYous(EVENT_ID, [accepted, buildGuest()], []).dueGuests).toEqual([accepted]);
  });

  it('are those who arrived or gave a gift, if arrivals were ticked', () => {
    const dueGuests = [
      buildGuest({ name: 'Ben', arrivedAt: TEST_NOW }),
      buildGuest({ name: 'Cleo', rsvp: 'no', giftNote: 'Kite' }),
    ];

    expect(planThankYous(EVENT_ID, [accepted, ...dueGuests], []).dueGuests).toEqual(dueGuests);
  });

  it('count a delivered card as thanked', () => {
    expect(
      planThankYous(EVENT_ID, [{ ...accepted, thankYouCardIds: [randomUUID()] }], []),
    ).toMatchObject({ thankedCount: 1, suggestedIds: [] });
  });

  it.each([
    [0, 'is scheduled', { status: 'scheduled' }],
    [1, 'was cancelled', { status: 'cancelled' }],
    [1, 'failed', { failedRecipientIds: [accepted.id] }],
    [1, 'is for another event', { thankYou: { eventId: randomUUID() } }],
  ])("have %d suggestions if the only family's card %s", (count, _name, overrides) => {
    const card = {
      status: 'sent',
      thankYou: { eventId: EVENT_ID },
      recipients: [accepted],
      failedRecipientIds: [],
      ...overrides,
    };

    expect(planThankYous(EVENT_ID, [accepted], [card]).suggestedIds).toHaveLength(count);
  });

  it('are suggested up to the limit of one card', () => {
    const guests = Array.from({ length: 51 }, () => buildRepliedGuest());

    expect(planThankYous(EVENT_ID, guests, []).suggestedIds).toHaveLength(50);
  });
});
