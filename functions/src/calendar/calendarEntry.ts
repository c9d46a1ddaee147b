import type { PublishedEvent } from '@/domain/event';
import { joinLines } from '@/domain/joinLines';
import { addDuration, DAY_MS, HOUR_MS, type Instant } from '@/domain/primitives';

/** Calendars give an entry without an end no duration at all. */
const DEFAULT_ENTRY_DURATION_MS = 2 * HOUR_MS;

interface CalendarEntry {
  summary: string;
  location: string;
  /** The times are then midnight in UTC, and only their dates count. */
  allDay: boolean;
  start: Instant;
  end: Instant;
}

export function getCalendarEntry({
  title,
  location,
  startsAt,
  endsAt,
  allDayDate,
}: PublishedEvent): CalendarEntry {
  const start = allDayDate ? `${allDayDate}T00:00:00.000Z` : startsAt;
  return {
    summary: joinLines(title),
    location: joinLines(location, ', '),
    allDay: allDayDate !== null,
    start,
    end: allDayDate
      ? addDuration(start, DAY_MS)
      : (endsAt ?? addDuration(start, DEFAULT_ENTRY_DURATION_MS)),
  };
}
