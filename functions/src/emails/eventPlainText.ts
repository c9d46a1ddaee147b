import { formatScheduleInZone, getGuestDateStyle } from '@/domain/dateFormat';
import { formatEventChange } from '@/domain/eventChanges';
import { formatHostedBy, formatHostName, formatReplyRequest } from '@/domain/guestText';
import { joinLines } from '@/domain/joinLines';
import { RSVP_ANSWERS } from '@/domain/rsvp';
import { translate } from '@/locales/i18n';
import {
  formatEmailGreeting,
  formatSaveTheDateNote,
  type EventEmailProps,
} from './eventEmailProps';
import { formatLink, joinParagraphs } from './plainText';

import * as urls from '@/functions/src/guestPages/guestUrls';

function listReplyLines({ event, pageUrl }: EventEmailProps): string[] {
  return [
    `${formatReplyRequest(event)} ${translate('email:event.noAccount')}`,
    ...RSVP_ANSWERS.map((answer) =>
      formatLink(translate(`guestPage:answers.${answer}`), urls.getAnswerUrl(pageUrl, answer)),
    ),
  ];
}

function listDetailParagraphs(props: EventEmailProps): string[][] {
  const { event, pageUrl, asksForReply } = props;
  return [
    [event.details],
    [formatSaveTheDateNote(event)],
    asksForReply ? listReplyLines(props) : [],
    [
      formatLink(translate('guestPage:facts.addToCalendar'), urls.getCalendarFileUrl(pageUrl)),
      event.location &&
        formatLink(translate('guestPage:facts.directions'), urls.getDirectionsUrl(event)),
    ],
  ];
}

export function formatEventPlainText(props: EventEmailProps): string {
  const { event, message, pageUrl } = props;
  return joinParagraphs([
    [formatEmailGreeting(props)],
    [
      joinLines(event.title),
      formatScheduleInZone(event, getGuestDateStyle(event)),
      joinLines(event.location, ', '),
      formatHostedBy(event),
    ],
    message.changes?.map(formatEventChange) ?? [],
    [formatLink(translate(`email:event.open.${event.kind}`), pageUrl)],
    [message.note],
    ...(message.kind === 'cancellation' ? [] : listDetailParagraphs(props)),
    [
      translate('email:event.footer', { hostName: formatHostName(event) }),
      formatLink(translate('guestPage:optOut.email.link'), urls.getOptOutUrl(pageUrl)),
    ],
  ]);
}
