import { formatSchedule, getGuestDateStyle } from '@/domain/dateFormat';
import {
  formatHostedBy,
  formatHostName,
  formatReplyRequest,
  getGreetingOptions,
} from '@/domain/guestText';
import { joinLines } from '@/domain/invitationText';
import { RSVP_ANSWERS } from '@/domain/rsvp';
import { getTimeZoneLabel } from '@/domain/timeZones';
import * as urls from '@/functions/src/guestPages/guestUrls';
import type { Invitation } from '@/functions/src/rsvp/readInvitation';
import { translate } from '@/locales/i18n';

function formatLink(label: string, url: string): string {
  return translate('email:invitation.labelledLink', { label, url });
}

export function formatInvitationPlainText({ event, guest }: Invitation, pageUrl: string): string {
  const paragraphs = [
    [translate('email:invitation.greeting', getGreetingOptions(guest.name))],
    [
      joinLines(event.title),
      translate('email:invitation.scheduleInZone', {
        schedule: formatSchedule(event, getGuestDateStyle(event)),
        zone: getTimeZoneLabel(event.timeZone),
      }),
      joinLines(event.location, ', '),
      formatHostedBy(event),
    ],
    [formatLink(translate('email:invitation.open'), pageUrl)],
    [event.note],
    [event.details],
    [
      `${formatReplyRequest(event)} ${translate('email:invitation.noAccount')}`,
      ...RSVP_ANSWERS.map((answer) =>
        formatLink(translate(`guestPage:answers.${answer}`), urls.getAnswerUrl(pageUrl, answer)),
      ),
    ],
    [
      formatLink(translate('guestPage:facts.addToCalendar'), urls.getCalendarFileUrl(pageUrl)),
      formatLink(translate('guestPage:facts.directions'), urls.getDirectionsUrl(event)),
    ],
    [
      translate('email:invitation.footer', { hostName: formatHostName(event) }),
      formatLink(translate('guestPage:optOut.email.link'), urls.getOptOutUrl(pageUrl)),
    ],
  ];
  return paragraphs
    .map((lines) => lines.join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
