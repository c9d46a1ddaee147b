import type { DesignDocument } from '@/domain/design';
import type { PublishedEvent } from '@/domain/event';
import type { EventMessage } from '@/domain/eventMessage';
import { getGreetingOptions } from '@/domain/guestText';
import { translate } from '@/locales/i18n';

export interface EventEmailProps {
  event: PublishedEvent;
  guestName: string;
  message: EventMessage;
  /** Adds the Yes, Maybe and No links. */
  asksForReply: boolean;
  design: DesignDocument;
  pageUrl: string;
}

export function formatEmailGreeting({ message, guestName }: EventEmailProps): string {
  return translate(`invitation:messages.${message.kind}.greeting`, getGreetingOptions(guestName));
}

/** A calendar entry does not update itself, so these messages carry its new version. */
export function hasCalendarAttachment({ kind }: EventMessage): boolean {
  return kind === 'changeNotice' || kind === 'cancellation';
}

export function formatSaveTheDateNote({ kind, status }: PublishedEvent): string {
  return kind === 'saveTheDate' && status === 'sent'
    ? translate('email:event.invitationToFollow')
    : '';
}
