import { filterBySearchText } from './searchText';
import { getCanonicalTimeZone, isKnownTimeZone, listTimeZoneOptions } from './timeZones';

describe('the time zone that a phone reports', () => {
  it.each([
    ['Europe/Amsterdam', 'Europe/Amsterdam'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['Europe/Kiev', 'Europe/Kyiv'],
    ['US/Pacific', 'America/Los_Angeles'],
    ['GMT', 'UTC'],
  ])('maps %s to %s', (timeZone, expected) => {
    expect(getCanonicalTimeZone(timeZone)).toBe(expected);
  });

  it('is known for every zone of this runtime', () => {
    const timeZones = Intl.supportedValuesOf('timeZone');

    expect(timeZones.filter((timeZone) => !isKnownTimeZone(timeZone))).toEqual([]);
  });
});

describe('searching for a time zone', () => {
  it.each([
    ['new york', 'America/New_York'],
    ['Sao Paulo', 'America/Sao_Paulo'],
    ['calcutta', 'Asia/Kolkata'],
    ['germany', 'Europe/Berlin'],
    ['PST', 'America/Los_Angeles'],
  ])('matches %j to %s', (query, expected) => {
    const matches = filterBySearchText(listTimeZoneOptions(), query);

    expect(matches.map(({ id }) => id)).toContain(expected);
  });
});
