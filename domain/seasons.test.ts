import { addCalendarDays } from './localDateTime';
import { countDaysUntilOccasions } from './seasons';

describe('countDaysUntilOccasions', () => {
  it.each([
    ['2027-12-25', 'christmas', '2027-12-25'],
    ['2027-12-25', 'newYear', '2028-01-01'],
    ['2027-03-01', 'easter', '2027-03-28'],
    ['2027-03-29', 'easter', '2028-04-16'],
    ['2027-10-01', 'thanksgiving', '2027-11-25'],
    ['2027-01-09', 'lunarNewYear', '2027-02-06'],
    ['2027-01-09', 'eid', '2027-03-10'],
    ['2036-01-01', 'hanukkah', '2036-01-01'],
  ] as const)('on %s, counts to %s on %s', (today, occasion, expectedDate) => {
    expect(addCalendarDays(today, countDaysUntilOccasions(today)[occasion]!)).toBe(expectedDate);
  });
});
