import type { DesignDocument } from '@/domain/design';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { formatInvitationSubject, formatSenderName } from '@/domain/invitationText';
import type { EmailContent } from '@/functions/src/adapters/messaging';

interface InvitationEmailProps {
  event: PublishedEvent;
  design: DesignDocument;
  guest: Guest;
  pageUrl: string;
}

export function renderInvitationEmail({
  event,
  pageUrl,
}: InvitationEmailProps): Promise<EmailContent> {
  return Promise.resolve({
    senderName: formatSenderName(event),
    subject: formatInvitationSubject(event),
    replyTo: event.hostEmail,
    text: pageUrl,
  });
}
