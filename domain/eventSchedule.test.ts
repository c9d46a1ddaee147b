import { buildSchedule } from '@/tests/support/buildSchedule';
import { evaluateInTimeZone } from '@/tests/support/evaluateInTimeZone';
import { changeSchedule, toLocalSchedule } from './eventSchedule';

describe('a party on March 20 at 10:00 in Denver, created in February', () => {
  const local = { date: '2027-03-20', startTime: '10:00', timeZone: 'America/Denver' };

  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-10T12:00Z') }));
  afterEach(() => jest.useRealTimers());

  it('is stored with the offset of its own day', () => {
    expect(buildSchedule(local).startsAt).toBe('2027-03-20T16:00:00.000Z');
  });

  it('is unchanged when it is reopened and saved on March 15', () => {
    const schedule = buildSchedule({ ...local, endTime: '12:00', deadlineDate: '2027-03-13' });
    jest.setSystemTime(new Date('2027-03-15T12:00Z'));

    expect(changeSchedule(schedule, toLocalSchedule(schedule))).toEqual(schedule);
  });
});

describe('a party in Sydney, entered on a phone in Los Angeles', () => {
  const local = { date: '2027-05-08', startTime: '09:00', timeZone: 'Australia/Sydney' };
  let result: { stored: unknown; reopened: unknown };

  beforeAll(() => {
    result = evaluateInTimeZone(
      'America/Los_Angeles',
      `import { toLocalSchedule } from '@/domain/eventSchedule';
       import { buildSchedule } from '@/tests/support/buildSchedule';
       export const stored = buildSchedule(${JSON.stringify(local)});
       export const reopened = toLocalSchedule(stored);`,
    );
  });

  it('is stored with the offset of Sydney', () => {
    expect(result.stored).toMatchObject({ startsAt: '2027-05-07T23:00:00.000Z' });
  });

  it('reopens on May 8 at 09:00', () => {
    expect(result.reopened).toMatchObject(local);
  });
});

describe('a start in an hour that does not exist', () => {
  const local = { date: '2027-03-14', startTime: '02:30', timeZone: 'America/New_York' };

  it('is stored as 07:30 UTC', () => {
    expect(buildSchedule(local).startsAt).toBe('2027-03-14T07:30:00.000Z');
  });

  it('is shown as 03:30', () => {
    expect(toLocalSchedule(buildSchedule(local)).startTime).toBe('03:30');
  });
});

describe('the end of an event', () => {
  it('is on the next day when its time is before the start time', () => {
    const schedule = buildSchedule({ date: '2027-11-06', startTime: '18:00', endTime: '09:00' });

    expect(schedule.endsAt).toBe('2027-11-07T14:00:00.000Z');
  });

  it('moves with the date', () => {
    const schedule = buildSchedule({ endTime: '16:00' });

    expect(changeSchedule(schedule, { date: '2027-12-04' }).endsAt).toBe(
      '2027-12-04T21:00:00.000Z',
    );
  });

  it.each([
    ['16:00', '15:00'],
    ['18:00', '16:00'],
    ['01:30', '23:30'],
  ])('is %s after the start of a party from 14:00 to 16:00 moves to %s', (expected, startTime) => {
    const schedule = buildSchedule({ startTime: '14:00', endTime: '16:00' });

    expect(toLocalSchedule(changeSchedule(schedule, { startTime })).endTime).toBe(expected);
  });

  it('can be removed', () => {
    const schedule = buildSchedule({ endTime: '16:00' });

    expect(changeSchedule(schedule, { endTime: null }).endsAt).toBeNull();
  });
});

describe('the RSVP deadline', () => {
  it('is the end of the chosen day in the time zone of the event', () => {
    const schedule = buildSchedule({ deadlineDate: '2027-05-10' });

    expect(schedule.rsvpDeadline).toBe('2027-05-11T03:59:59.999Z');
  });

  it.each(['2027-05-15', '2027-05-20'])(
    'is the start of a party on May 15 when set to %s',
    (deadlineDate) => {
      expect(buildSchedule({ deadlineDate }).rsvpDeadline).toBe('2027-05-15T18:00:00.000Z');
    },
  );
});

describe('changing the time zone', () => {
  it('keeps the dates and times that the host entered', () => {
    const schedule = buildSchedule({ endTime: '16:00', deadlineDate: '2027-05-10' });

    expect(toLocalSchedule(changeSchedule(schedule, { timeZone: 'Asia/Tokyo' }))).toEqual({
      date: '2027-05-15',
      startTime: '14:00',
      endTime: '16:00',
      deadlineDate: '2027-05-10',
      isAllDay: false,
      timeZone: 'Asia/Tokyo',
    });
  });
});
