import zones from '@vvo/tzdb/raw-time-zones.json';
import { normalizeSearchText } from './searchText';

export interface TimeZoneOption {
  /** The IANA name. */
  id: string;
  /** Such as "Eastern Time". */
  label: string;
  cities: string[];
  countryName: string;
  countryCode: string;
  searchText: string;
}

const UTC = 'UTC';

function findZone(timeZone: string): (typeof zones)[number] | undefined {
  return (
    zones.find((zone) => zone.name === timeZone) ??
    zones.find((zone) => zone.group.includes(timeZone))
  );
}

export function isKnownTimeZone(timeZone: string): boolean {
  return timeZone === UTC || findZone(timeZone) !== undefined;
}

/** Maps an alias such as `Asia/Calcutta` to its listed zone, and an unlisted name to UTC. */
export function getCanonicalTimeZone(timeZone: string): string {
  return findZone(timeZone)?.name ?? UTC;
}

/** Returns `timeZone`, followed by the names that share its rules. */
export function listTimeZoneAliases(timeZone: string): string[] {
  return [timeZone, ...(findZone(timeZone)?.group ?? [])];
}

export function getTimeZoneLabel(timeZone: string): string {
  return findZone(timeZone)?.alternativeName ?? timeZone;
}

/** Returns the ISO 3166 code of the zone's country. */
export function getTimeZoneRegion(timeZone: string): string | null {
  return findZone(timeZone)?.countryCode ?? null;
}

export function listTimeZoneOptions(): TimeZoneOption[] {
  return zones.map((zone) => ({
    id: zone.name,
    label: zone.alternativeName,
    cities: zone.mainCities.filter(Boolean),
    countryName: zone.countryName,
    countryCode: zone.countryCode,
    searchText: normalizeSearchText(
      [zone.alternativeName, zone.abbreviation, zone.countryName, ...zone.mainCities, ...zone.group]
        .join(' ')
        .replaceAll('_', ' '),
    ),
  }));
}
