/** @jsxImportSource hono/jsx */
import { formatSchedule, getGuestDateStyle } from '@/domain/dateFormat';
import type { DesignDocument } from '@/domain/design';
import { formatInvitationSubject, formatSenderName } from '@/domain/invitationText';
import type { EmailContent } from '@/functions/src/adapters/messaging';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { createTheme } from '@/functions/src/guestPages/theme';
import type { Invitation } from '@/functions/src/rsvp/readInvitation';
import { EmailLayout, renderEmailHtml } from './EmailLayout';
import { formatInvitationPlainText } from './invitationPlainText';
import { AnswerRow, CardRow, DetailsRow, FooterRow, SummaryRow } from './InvitationRows';

interface InvitationEmailProps extends Invitation {
  design: DesignDocument;
  pageUrl: string;
}

export async function renderInvitationEmail(props: InvitationEmailProps): Promise<EmailContent> {
  const { event, design, pageUrl } = props;
  const subject = formatInvitationSubject(event);
  const theme = createTheme(design.colors);
  const html = await renderEmailHtml(
    <EmailLayout
      title={subject}
      previewText={formatSchedule(event, getGuestDateStyle(event))}
      theme={theme}
      maxWidth={560}
    >
      <SummaryRow {...props} theme={theme} />
      <AnswerRow {...props} theme={theme} />
      <CardRow {...props} theme={theme} />
      <DetailsRow {...props} theme={theme} />
      <FooterRow {...props} theme={theme} />
    </EmailLayout>,
  );
  return {
    senderName: formatSenderName(event),
    subject,
    replyTo: event.hostEmail,
    unsubscribeUrl: getOptOutUrl(pageUrl),
    text: formatInvitationPlainText(props, pageUrl),
    html,
  };
}
