import { buildContent } from '@/tests/support/builders';
import { formatReply, formatReplyRequest, getGreetingOptions } from './guestText';

describe('getGreetingOptions', () => {
  it.each([
    ['Maya Alvarez', 'Maya'],
    ['Zoë O’Hara', 'Zoë'],
    ['Ava & Mia', 'Ava & Mia'],
    ['Lee, Jo', 'Lee, Jo'],
    ['Dr. Patel', 'Dr. Patel'],
    ['Grandma Jo', 'Grandma Jo'],
    ['The Okafors', 'The Okafors'],
    ['Okafor Family', 'Okafor Family'],
    ['山田 花子', '山田 花子'],
    ['דנה לוי', '\u2068דנה לוי\u2069'],
  ])('greets %s as %s', (guestName, expected) => {
    expect(getGreetingOptions(guestName)).toEqual({ name: expected, context: 'named' });
  });

  it.each(['', '  ', 'a'.repeat(120)])('greets %j without a name', (guestName) => {
    expect(getGreetingOptions(guestName)).toEqual({ name: '' });
  });
});

describe('formatReplyRequest', () => {
  it('names the day of the deadline in the event’s time zone', () => {
    const event = buildContent({ rsvpDeadline: '2027-05-11T03:59:59.999Z' });

    expect(formatReplyRequest(event)).toBe('Please let Dana know by May 10.');
  });
});

describe('formatReply', () => {
  it.each([
    [{ rsvp: 'yes', adults: 2, kids: 1 }, 'Yes · 2 adults, 1 child'],
    [{ rsvp: 'maybe', adults: 0, kids: 2 }, 'Maybe · 2 children'],
    [{ rsvp: 'no', adults: 0, kids: 0 }, 'No'],
  ] as const)('formats %j as %s', (reply, expected) => {
    expect(formatReply(reply)).toBe(expected);
  });
});
