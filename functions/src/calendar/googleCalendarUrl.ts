import type { PublishedEvent } from '@/domain/event';
import { formatHostedBy } from '@/domain/guestText';
import type { Instant } from '@/domain/primitives';
import { getCalendarEntry } from './calendarEntry';

/** Returns the ISO 8601 basic format, such as `20270717T180000Z`, or `20270717` for a date. */
function formatBasicInstant(instant: Instant, isDate: boolean): string {
  return instant.replace(isDate ? /-|T.*/g : /[-:]|\.\d+/g, '');
}

/** The URL goes to a third party, so it leaves out the guest's link. */
export function getGoogleCalendarUrl(event: PublishedEvent): string {
  const { summary, location, allDay, start, end } = getCalendarEntry(event);
  const query = new URLSearchParams({
    action: 'TEMPLATE',
    text: summary,
    dates: `${formatBasicInstant(start, allDay)}/${formatBasicInstant(end, allDay)}`,
    ctz: event.timeZone,
    location,
    details: formatHostedBy(event),
  });
  return `https://calendar.google.com/calendar/render?${query}`;
}
