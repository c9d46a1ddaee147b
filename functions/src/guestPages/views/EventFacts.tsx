/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatTimeRange, formatZonedDate, getGuestDateStyle } from '@/domain/dateFormat';
import { getCurrentStatus } from '@/domain/eventStatus';
import { joinLines } from '@/domain/joinLines';
import { getTimeZoneLabel } from '@/domain/timeZones';
import { getGoogleCalendarUrl } from '@/functions/src/calendar/googleCalendarUrl';
import { getCalendarFileUrl, getDirectionsUrl } from '@/functions/src/guestPages/guestUrls';
import { translate } from '@/locales/i18n';
import { Icon } from './Icon';
import type { EventView } from './viewModels';

const LOCATION_SEPARATOR = ', ';

function CalendarMenu({ event, pageUrl }: EventView): JSX.Element {
  return (
    <details class="menu">
      <summary class="link">{translate('guestPage:facts.addToCalendar')}</summary>
      <div>
        <a href={getCalendarFileUrl(pageUrl)}>{translate('guestPage:facts.calendarFile')}</a>
        <a href={getGoogleCalendarUrl(event)} target="_blank" rel="noreferrer">
          {translate('guestPage:facts.googleCalendar')}
        </a>
      </div>
    </details>
  );
}

/** Emphasises the first part of `location`, which is usually the venue or the street. */
function LocationText({ location }: { location: string }): JSX.Element {
  const [firstPart, ...otherParts] = joinLines(location, LOCATION_SEPARATOR).split(
    LOCATION_SEPARATOR,
  );
  return (
    <div dir="auto">
      <b>{firstPart}</b>
      {otherParts.length > 0 && (
        <small>
          <span class="visually-hidden">{LOCATION_SEPARATOR}</span>
          {otherParts.join(LOCATION_SEPARATOR)}
        </small>
      )}
    </div>
  );
}

export function EventFacts(view: EventView): JSX.Element {
  const { event, now } = view;
  const status = getCurrentStatus(event, now);
  const date = formatZonedDate(event.startsAt, event.timeZone, getGuestDateStyle(event));
  const time = formatTimeRange(event);
  const zone = getTimeZoneLabel(event.timeZone);
  return (
    <ul class="facts">
      <li class="row">
        <Icon name="calendar" />
        <div>
          <b>{status === 'cancelled' ? <s>{date}</s> : date}</b>{' '}
          {!event.allDayDate && (
            <small>{translate('guestPage:facts.timeInZone', { time, zone })}</small>
          )}
        </div>
        {status === 'sent' && <CalendarMenu {...view} />}
      </li>
      {event.location && (
        <li class="row">
          <Icon name="pin" />
          <LocationText location={event.location} />
          {status === 'sent' && (
            <a class="link" href={getDirectionsUrl(event)} target="_blank" rel="noreferrer">
              {translate('guestPage:facts.directions')}
            </a>
          )}
        </li>
      )}
    </ul>
  );
}
