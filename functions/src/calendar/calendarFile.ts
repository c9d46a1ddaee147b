import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { PublishedEvent } from '@/domain/event';
import { formatHostedBy } from '@/domain/guestText';
import { getCalendarEntry } from './calendarEntry';

/** Returns an iCalendar file. It has no METHOD, which would make calendars offer their own RSVP. */
export function createCalendarFile(event: PublishedEvent, pageUrl: string): string {
  const calendar = new ICalCalendar({ prodId: { company: 'Wrenvite', product: 'Invitations' } });
  calendar.createEvent({
    ...getCalendarEntry(event),
    id: event.id,
    sequence: event.version,
    stamp: event.updatedAt,
    status: event.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    description: [formatHostedBy(event), event.details, pageUrl].filter(Boolean).join('\n\n'),
    url: pageUrl,
  });
  return calendar.toString();
}
