import { buildContent, buildPublishedEvent, TEST_NOW } from '@/tests/support/builders';
import { getNextDaytime, getReminderTime, scheduleReminders } from './reminders';
import { createDefaultReplyOptions } from './replyOptions';

const replyOptions = createDefaultReplyOptions();

describe('the reminders of a party on May 15 in New York', () => {
  it.each([
    ['without a deadline', {}, '2027-05-11T14:00:00.000Z'],
    [
      'with a deadline on May 10',
      { rsvpDeadline: '2027-05-11T03:59:59.999Z' },
      '2027-05-08T14:00:00.000Z',
    ],
    ['with a deadline tomorrow', { rsvpDeadline: '2027-05-03T03:59:59.999Z' }, null],
  ])('are at 10 AM and in the future %s', (_name, overrides, pending) => {
    expect(scheduleReminders(buildContent({ replyOptions, ...overrides }), TEST_NOW)).toEqual({
      pending,
      attending: '2027-05-14T14:00:00.000Z',
    });
  });

  it('do not exist for a save-the-date', () => {
    expect(
      scheduleReminders(buildContent({ replyOptions, kind: 'saveTheDate' }), TEST_NOW),
    ).toEqual({ pending: null, attending: null });
  });

  it('are planned again after they have gone, if the party is postponed', () => {
    const stored = buildPublishedEvent({ replyOptions });
    const content = { ...stored, startsAt: '2027-05-29T18:00:00.000Z' };

    expect(scheduleReminders(content, '2027-05-14T20:00:00.000Z', stored)).toEqual({
      pending: '2027-05-25T14:00:00.000Z',
      attending: '2027-05-28T14:00:00.000Z',
    });
  });
});

describe('the reminder for a party on the day that the clocks go forward', () => {
  it('uses the offset of the day before', () => {
    expect(
      getReminderTime('attending', buildContent({ startsAt: '2027-03-14T18:00:00.000Z' })),
    ).toBe('2027-03-13T15:00:00.000Z');
  });
});

describe('the next daytime in Sydney', () => {
  it.each([
    ['09:59', '2027-05-07T23:59:00.000Z', '2027-05-08T00:00:00.000Z'],
    ['19:59', '2027-05-08T09:59:00.000Z', '2027-05-08T09:59:00.000Z'],
    ['20:00', '2027-05-08T10:00:00.000Z', '2027-05-09T00:00:00.000Z'],
  ])('at %s local time (%s) is %s', (_localTime, now, expected) => {
    expect(getNextDaytime(now, 'Australia/Sydney')).toBe(expected);
  });
});
