import { translate } from '@/locales/i18n';
import type { CardText, Wording } from './cardText';
import { formatStart, formatZonedDate, getGuestDateStyle } from './dateFormat';
import type { EventContent } from './event';

function formatHostLine(
  { hostName, rsvpDeadline, timeZone }: EventContent,
  replyPrompt = '',
): string {
  if (!hostName.trim()) return '';
  const request = `${replyPrompt.trim()} ${hostName.trim()}`.trim();
  if (!rsvpDeadline) return request;
  const date = formatZonedDate(rsvpDeadline, timeZone, 'monthDay');
  return translate('invitation:hostLineWithDeadline', { request, date });
}

/** Returns the text of each slot on the event's card. */
export function getCardText(content: EventContent, defaultWording: Wording): CardText {
  const { overline, footer, replyPrompt } = { ...defaultWording, ...content.wording };
  return {
    overline,
    title: content.title,
    dateTime: content.startsAt
      ? formatStart({ ...content, startsAt: content.startsAt }, getGuestDateStyle(content))
      : '',
    location: content.location,
    host: formatHostLine(content, replyPrompt),
    footer,
  };
}
