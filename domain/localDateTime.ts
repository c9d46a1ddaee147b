import { addDuration, DAY_MS, type Instant } from './primitives';
import { listTimeZoneAliases } from './timeZones';

/** `yyyy-MM-dd` */
export type LocalDate = string;
/** `HH:mm` */
export type LocalTime = string;

/** A calendar date and a time of day, without a time zone. */
export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

// Only numeric fields are used, because Hermes does not format zone offsets reliably.
const NUMERIC_FIELDS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** iOS knows some zones only by an older name, such as `Asia/Calcutta` for `Asia/Kolkata`. */
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  for (const alias of listTimeZoneAliases(timeZone)) {
    try {
      return new Intl.DateTimeFormat('en-US', { ...NUMERIC_FIELDS, timeZone: alias });
    } catch {
      continue;
    }
  }
  throw new RangeError(`timeZone "${timeZone}" is not supported under any alias`);
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const formatter = formattersByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formattersByTimeZone.set(timeZone, formatter);
  const { year, month, day, hour, minute } = Object.fromEntries(
    formatter.formatToParts(new Date(instant)).map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

function parseAsUtcMs({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Returns the instant at which clocks in `timeZone` show `local`. A time that occurs twice gives
 * its first occurrence, and a time that a clock change skips moves forward by the change.
 */
export function toInstant(local: LocalDateTime, timeZone: string): Instant {
  const localMs = parseAsUtcMs(local);
  const readClockMs = (instant: Instant): number =>
    parseAsUtcMs(toLocalDateTime(instant, timeZone));
  const applyOffsetAt = (sampleMs: number): Instant => {
    const offsetMs = readClockMs(new Date(sampleMs).toISOString()) - sampleMs;
    return new Date(localMs - offsetMs).toISOString();
  };
  const candidates = [applyOffsetAt(localMs - DAY_MS), applyOffsetAt(localMs + DAY_MS)] as const;
  return candidates.find((candidate) => readClockMs(candidate) === localMs) ?? candidates[0];
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return addDuration(`${date}T00:00:00.000Z`, dayCount * DAY_MS).slice(0, date.length);
}

export function countCalendarDays(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
