import { translate } from '@/locales/i18n';
import { formatSchedule, getGuestDateStyle } from './dateFormat';
import type { EventContent, PublishedEvent } from './event';
import { formatEventChange, type EventChange } from './eventChanges';
import type { SendableContent } from './eventValidation';
import { joinLines } from './joinLines';

/** What a delivery tells a guest about an event. */
export interface EventMessage {
  kind:
    | EventContent['kind']
    | 'followUp'
    | 'changeNotice'
    | 'cancellation'
    | 'hostMessage'
    | 'reminder'
    | 'personalLink';
  /** The host's own words, or an empty string. */
  note: string;
  changes?: EventChange[];
}

export function createInvitationMessage({ kind, note }: EventContent): EventMessage {
  return { kind, note };
}

export function formatMessageSubject({ title }: EventContent, { kind }: EventMessage): string {
  return translate(`invitation:messages.${kind}.subject`, { title: joinLines(title) });
}

export function formatSenderName(name: string): string {
  return translate('invitation:senderName', { name: joinLines(name) });
}

/** The details can run to many text segments, so a text only says that they changed. */
function formatSmsChange(change: EventChange): string {
  return change.field === 'details'
    ? translate('invitation:changes.detailsChanged')
    : formatEventChange(change);
}

/** Returns the text message without the guest's link, which follows it on a line of its own. */
export function formatMessageSms(
  content: SendableContent,
  { kind, note, changes = [] }: EventMessage,
): string {
  return [
    translate(`invitation:messages.${kind}.sms`, {
      hostName: joinLines(content.hostName),
      title: joinLines(content.title),
    }),
    ...(changes.length > 0
      ? changes.map(formatSmsChange)
      : [formatSchedule(content, getGuestDateStyle(content)), joinLines(content.location, ', ')]),
    note && translate('invitation:smsNote', { note: joinLines(note) }),
    translate(`invitation:messages.${kind}.linkPrompt`),
  ]
    .filter(Boolean)
    .join('\n');
}

/** Returns what a guest who has received nothing needs to hear. */
export function getCurrentMessage(event: PublishedEvent): EventMessage {
  return event.status === 'cancelled'
    ? { kind: 'cancellation', note: event.cancellationNote }
    : createInvitationMessage(event);
}
