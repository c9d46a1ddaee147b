import { buildPublishedEvent, TEST_NOW } from '@/tests/support/builders';
import {
  countDaysUntilStart,
  getCurrentStatus,
  isAcceptingReplies,
  partitionEvents,
} from './eventStatus';

describe('the status of an event that starts on May 15 at 18:00 UTC', () => {
  it.each([
    ['sent', '2027-05-15T19:59:59.999Z', '2027-05-15T20:00:00.000Z'],
    ['past', '2027-05-15T20:00:00.000Z', '2027-05-15T20:00:00.000Z'],
    ['sent', '2027-05-15T23:59:59.999Z', null],
    ['past', '2027-05-16T00:00:00.000Z', null],
  ])('is %s at %s when its end is %s', (expected, now, endsAt) => {
    expect(getCurrentStatus(buildPublishedEvent({ endsAt }), now)).toBe(expected);
  });

  it('stays cancelled after its end', () => {
    const event = buildPublishedEvent({ status: 'cancelled' });

    expect(getCurrentStatus(event, '2027-06-01T00:00:00.000Z')).toBe('cancelled');
  });
});

describe('isAcceptingReplies', () => {
  const rsvpDeadline = '2027-05-11T03:59:59.999Z';

  it.each([
    [true, 'at the deadline', { rsvpDeadline }, rsvpDeadline],
    [false, 'after the deadline', { rsvpDeadline }, '2027-05-11T04:00:00.000Z'],
    [true, 'during an event without a deadline', {}, '2027-05-15T19:00:00.000Z'],
    [false, 'once the event is past', {}, '2027-05-15T20:00:00.000Z'],
    [false, 'for a cancelled event', { status: 'cancelled' }, TEST_NOW],
  ] as const)('is %s %s', (expected, _variant, overrides, now) => {
    expect(isAcceptingReplies(buildPublishedEvent(overrides), now)).toBe(expected);
  });
});

describe('the days until a party on May 15 in New York', () => {
  it.each([
    [14, TEST_NOW],
    [1, '2027-05-15T03:59:00.000Z'],
    [0, '2027-05-15T04:00:00.000Z'],
    [0, '2027-05-17T12:00:00.000Z'],
  ])('are %i at %s', (expected, now) => {
    expect(countDaysUntilStart(buildPublishedEvent(), now)).toBe(expected);
  });
});

describe('partitionEvents', () => {
  const [march, april, june, july] = ['03', '04', '06', '07'].map((month) =>
    buildPublishedEvent({ startsAt: `2027-${month}-10T18:00:00.000Z`, endsAt: null }),
  );
  const cancelledInMay = buildPublishedEvent({ status: 'cancelled' });
  const events = [july, march, cancelledInMay, june, april];

  it('lists upcoming events soonest first', () => {
    expect(partitionEvents(events, TEST_NOW).upcoming).toEqual([june, july]);
  });

  it('lists ended and cancelled events latest first', () => {
    expect(partitionEvents(events, TEST_NOW).past).toEqual([cancelledInMay, april, march]);
  });
});
