import type { EventDocument, PublishedEvent } from './event';
import { countCalendarDays, toLocalDateTime } from './localDateTime';
import { addDuration, HOUR_MS, type Instant } from './primitives';

const DEFAULT_DURATION_MS = 6 * HOUR_MS;

/** A calendar date ends last in UTC−12, this long after it began in UTC. */
const LATEST_DAY_END_MS = 36 * HOUR_MS;

export function getPastAt({
  startsAt,
  endsAt,
  allDayDate,
}: Pick<PublishedEvent, 'startsAt' | 'endsAt' | 'allDayDate'>): Instant {
  if (allDayDate) return addDuration(`${allDayDate}T00:00:00.000Z`, LATEST_DAY_END_MS);
  return endsAt ?? addDuration(startsAt, DEFAULT_DURATION_MS);
}

/** Returns the status at `now`. The stored one can be behind by a scheduler run or in a cache. */
export function getCurrentStatus(event: PublishedEvent, now: Instant): PublishedEvent['status'] {
  return event.status === 'sent' && event.pastAt <= now ? 'past' : event.status;
}

export function isAcceptingReplies(event: PublishedEvent, now: Instant): boolean {
  return (
    getCurrentStatus(event, now) === 'sent' &&
    event.kind === 'invitation' &&
    (!event.rsvpDeadline || now <= event.rsvpDeadline)
  );
}

/** Counts calendar days in the event's time zone. It is 0 from the day of the event onwards. */
export function countDaysUntilStart({ startsAt, timeZone }: PublishedEvent, now: Instant): number {
  const today = toLocalDateTime(now, timeZone).date;
  return Math.max(0, countCalendarDays(today, toLocalDateTime(startsAt, timeZone).date));
}

/** Returns upcoming events soonest first, and past or cancelled ones latest first. */
export function partitionEvents(
  events: PublishedEvent[],
  now: Instant,
): { upcoming: PublishedEvent[]; past: PublishedEvent[] } {
  const sortedEvents = [...events].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
  return {
    upcoming: sortedEvents.filter((event) => getCurrentStatus(event, now) === 'sent'),
    past: sortedEvents.filter((event) => getCurrentStatus(event, now) !== 'sent').reverse(),
  };
}

/** Returns whether guests can use the potluck, the polls and the message board. */
export function areToolsOpen(event: PublishedEvent, now: Instant): boolean {
  return isAcceptingReplies(
    event.replyOptions.keepsToolsOpen ? { ...event, rsvpDeadline: null } : event,
    now,
  );
}

export function listUpcomingEventsOf(
  events: EventDocument[],
  ownerId: string,
  now: Instant,
): PublishedEvent[] {
  const publishedEvents = events.filter((event) => event.status !== 'draft');
  return partitionEvents(publishedEvents, now).upcoming.filter(
    (event) => event.ownerId === ownerId,
  );
}
