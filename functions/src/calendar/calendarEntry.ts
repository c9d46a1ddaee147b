import type { PublishedEvent } from '@/domain/event';
import { joinLines } from '@/domain/joinLines';
import { addDuration, HOUR_MS, type Instant } from '@/domain/primitives';

/** Calendars give an entry without an end no duration at all. */
const DEFAULT_ENTRY_DURATION_MS = 2 * HOUR_MS;

interface CalendarEntry {
  summary: string;
  location: string;
  start: Instant;
  end: Instant;
}

export function getCalendarEntry(event: PublishedEvent): CalendarEntry {
  return {
    summary: joinLines(event.title),
    location: joinLines(event.location, ', '),
    start: event.startsAt,
    end: event.endsAt ?? addDuration(event.startsAt, DEFAULT_ENTRY_DURATION_MS),
  };
}
