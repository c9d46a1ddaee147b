import { buildSchedule } from '@/tests/support/buildSchedule';
import { formatDate, formatTimeRange } from './dateFormat';

describe('formatDate', () => {
  it.each([
    ['long', 'Saturday, September 4'],
    ['short', 'Sat, Sep 4'],
    ['monthDay', 'September 4'],
    ['shortWithYear', 'Sep 4, 2027'],
  ] as const)('writes the %s style as %j', (style, expected) => {
    expect(formatDate('2027-09-04', style)).toBe(expected);
  });
});

describe('formatTimeRange', () => {
  it.each([
    ['00:00', null, '12 AM'],
    ['12:05', null, '12:05 PM'],
    ['14:00', '16:30', '2 to 4:30 PM'],
    ['11:00', '13:00', '11 AM to 1 PM'],
    ['21:00', '00:00', '9 PM to 12 AM'],
    ['17:00', '13:00', '5 PM to 1 PM'],
  ])('writes a start of %s and an end of %s as %j', (startTime, endTime, expected) => {
    expect(formatTimeRange(buildSchedule({ startTime, endTime }))).toBe(expected);
  });
});
