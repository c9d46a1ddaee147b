import fc from 'fast-check';
import { addCalendarDays, toInstant, toLocalDateTime } from './localDateTime';
import { addDuration, MINUTE_MS } from './primitives';
import { listTimeZoneOptions } from './timeZones';

const MINUTES_PER_DAY = 24 * 60;

describe('toInstant', () => {
  it.each([
    ['2027-06-12', '00:00', 'Asia/Kathmandu', '2027-06-11T18:15:00.000Z'],
    ['2027-01-01', '00:00', 'Pacific/Kiritimati', '2026-12-31T10:00:00.000Z'],
    ['2027-12-31', '23:59', 'Pacific/Pago_Pago', '2028-01-01T10:59:00.000Z'],
  ])('converts %s %s in %s to %s', (date, time, timeZone, expected) => {
    expect(toInstant({ date, time }, timeZone)).toBe(expected);
  });

  it.each([
    ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
    ['2027-04-04', '02:30', 'Australia/Sydney', '2027-04-03T15:30:00.000Z'],
  ])('takes the first occurrence of %s %s in %s', (date, time, timeZone, expected) => {
    expect(toInstant({ date, time }, timeZone)).toBe(expected);
  });

  it.each([
    ['2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
    ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00.000Z'],
  ])('moves the skipped time %s %s in %s forward', (date, time, timeZone, expected) => {
    expect(toInstant({ date, time }, timeZone)).toBe(expected);
  });
});

describe('a local time that is stored and read back', () => {
  function assertRoundTrips(timeZones: string[], firstDate: string, dayCount: number) {
    const property = fc.property(
      fc.constantFrom(...timeZones),
      fc.nat(dayCount * MINUTES_PER_DAY),
      (timeZone, minuteCount) => {
        const instant = addDuration(`${firstDate}T00:00:00.000Z`, minuteCount * MINUTE_MS);
        const local = toLocalDateTime(instant, timeZone);
        expect(toLocalDateTime(toInstant(local, timeZone), timeZone)).toEqual(local);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  it('is unchanged in any listed time zone', () => {
    assertRoundTrips(
      listTimeZoneOptions().map(({ id }) => id),
      '2027-01-01',
      730,
    );
  });

  it.each([
    ['America/New_York', '2027-03-13'],
    ['America/New_York', '2027-11-06'],
    ['Pacific/Auckland', '2027-09-24'],
    ['America/Santiago', '2027-04-03'],
  ])('is unchanged around the clock change in %s after %s', (timeZone, firstDate) => {
    assertRoundTrips([timeZone], firstDate, 3);
  });
});

describe('a runtime that rejects Asia/Kolkata', () => {
  beforeEach(() => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Invalid timeZone');
      return new DateTimeFormat(locale, options);
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it('still converts a time in India', () => {
    expect(toInstant({ date: '2027-06-12', time: '18:00' }, 'Asia/Kolkata')).toBe(
      '2027-06-12T12:30:00.000Z',
    );
  });
});

describe('toLocalDateTime', () => {
  it('throws an error that names an unsupported time zone', () => {
    expect(() => toLocalDateTime('2027-06-12T12:30:00.000Z', 'Mars/Gale')).toThrow('"Mars/Gale"');
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
  ])('moves %s by %i to %s', (date, dayCount, expected) => {
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });
});
