import { translate } from '@/locales/i18n';
import type { CardText, Wording } from './cardText';
import { formatDateAtTime, formatSchedule, formatZonedDate, getGuestDateStyle } from './dateFormat';
import type { EventContent } from './event';
import type { SendableContent } from './eventValidation';

/** Joins the lines of `text`, for a mail header or a single row. */
export function joinLines(text: string, separator = ' '): string {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(separator);
}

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
      ? formatDateAtTime(content.startsAt, content.timeZone, getGuestDateStyle(content))
      : '',
    location: content.location,
    host: formatHostLine(content, replyPrompt),
    footer,
  };
}

export function formatInvitationSubject({ title }: EventContent): string {
  return translate('invitation:subject', { title: joinLines(title) });
}

export function formatSenderName({ hostName }: EventContent): string {
  return translate('invitation:senderName', { hostName: joinLines(hostName) });
}

/** Returns the text message without the guest's link, which follows it on a line of its own. */
export function formatInvitationSms(content: SendableContent): string {
  const summary = translate('invitation:sms.summary', {
    hostName: joinLines(content.hostName),
    title: joinLines(content.title),
    schedule: formatSchedule(content, getGuestDateStyle(content)),
    location: joinLines(content.location, ', '),
  });
  const note = content.note && translate('invitation:sms.note', { note: joinLines(content.note) });
  return [summary, note, translate('invitation:sms.linkPrompt')].filter(Boolean).join('\n');
}
