import { buildGuest } from '@/tests/support/builders';
import { formatHeadcount, listGuests, listRecipients, listReplies } from './guestListing';

const ava = buildGuest({ name: 'ava', email: 'family@example.com' });
const emile = buildGuest({ name: 'Émile', phoneE164: '+12025550143' });
const zed = buildGuest({ name: 'Zed', phoneE164: '+447400123456' });

describe('listRecipients', () => {
  it('sorts by name regardless of case and accents', () => {
    expect(listRecipients([zed, emile, ava], '')).toEqual([ava, emile, zed]);
  });

  it.each([
    ['emile', emile],
    ['FAMILY@', ava],
    ['(202) 555-0143', emile],
    ['07400 123456', zed],
  ])('finds one by "%s"', (query, expected) => {
    expect(listRecipients([ava, emile, zed], query)).toEqual([expected]);
  });
});

describe('listGuests', () => {
  it.each(['failed', 'bounced'] as const)('puts a guest whose invitation %s first', (status) => {
    const undelivered = { ...zed, delivery: { status, failureReason: 'badMailbox' } } as const;

    expect(listGuests([ava, undelivered], '')).toEqual([undelivered, ava]);
  });
});

describe('listReplies', () => {
  it('lists only the guests who have replied, most recent first', () => {
    const earlier = { ...emile, respondedAt: '2027-05-01T10:00:00.000Z' };
    const later = { ...zed, respondedAt: '2027-05-02T10:00:00.000Z' };

    expect(listReplies([ava, earlier, later])).toEqual([later, earlier]);
  });
});

describe('formatHeadcount', () => {
  it.each([
    [2, 1, '2 adults, 1 kid'],
    [1, 0, '1 adult'],
    [0, 3, '3 kids'],
    [0, 0, ''],
  ])('formats %d adults and %d kids as "%s"', (adults, kids, expected) => {
    expect(formatHeadcount({ adults, kids })).toBe(expected);
  });
});
