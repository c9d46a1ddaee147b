/** @jsxImportSource hono/jsx */
import { formatSchedule, getGuestDateStyle } from '@/domain/dateFormat';
import { formatMessageSubject, formatSenderName } from '@/domain/eventMessage';
import { formatHostName } from '@/domain/guestText';
import type { EmailContent } from '@/functions/src/adapters/messaging';
import { createCalendarFile } from '@/functions/src/calendar/calendarFile';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { createTheme } from '@/functions/src/guestPages/theme';
import { EmailLayout, renderEmailHtml } from './EmailLayout';
import { hasCalendarAttachment, type EventEmailProps } from './eventEmailProps';
import { formatEventPlainText } from './eventPlainText';
import { AnswerRow, CardRow, DetailsRow, PageLinkRow, SummaryRow } from './EventRows';
import { FooterRow } from './FooterRow';
import { MessageRow } from './MessageRow';

export async function renderEventEmail(props: EventEmailProps): Promise<EmailContent> {
  const { event, message, asksForReply, design, pageUrl } = props;
  const subject = formatMessageSubject(event, message);
  const rowProps = { ...props, theme: createTheme(design.colors) };
  const html = await renderEmailHtml(
    <EmailLayout
      title={subject}
      previewText={
        message.kind === 'hostMessage'
          ? message.note
          : formatSchedule(event, getGuestDateStyle(event))
      }
      theme={rowProps.theme}
      maxWidth={560}
    >
      <SummaryRow {...rowProps} />
      {message.kind !== 'invitation' && <MessageRow {...rowProps} />}
      {message.kind !== 'cancellation' && (
        <>
          {asksForReply ? <AnswerRow {...rowProps} /> : <PageLinkRow {...rowProps} />}
          <CardRow {...rowProps} />
          <DetailsRow {...rowProps} />
        </>
      )}
      <FooterRow {...rowProps} senderName={formatHostName(event)} />
    </EmailLayout>,
  );
  return {
    senderName: formatSenderName(event.hostName),
    subject,
    replyTo: event.hostEmail,
    unsubscribeUrl: getOptOutUrl(pageUrl),
    text: formatEventPlainText(props),
    html,
    attachments: hasCalendarAttachment(message)
      ? [
          {
            filename: 'event.ics',
            contentType: 'text/calendar; charset=utf-8',
            content: createCalendarFile(event, pageUrl),
          },
        ]
      : [],
  };
}
