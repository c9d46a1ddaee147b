/** @jsxImportSource hono/jsx */
import type { EmailContent } from '@/functions/src/adapters/messaging';
import { BRAND_THEME as theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { BrandLayout } from './BrandLayout';
import { renderEmailHtml } from './EmailLayout';
import { Lines, Link, Row, Table, Text } from './EmailParts';
import { formatLink, joinParagraphs } from './plainText';

/** The text of an email from Wrenvite itself. */
export interface Notice {
  subject: string;
  heading: string;
  sections: { heading?: string; lines: string[] }[];
  footer: string;
  optOutUrl?: string;
  /** Someone else caused the email, so it is not sent to an address that has opted out. */
  isUnsolicited?: boolean;
}

const SECTION_STYLE = {
  padding: '10px 16px',
  borderRadius: '16px',
  backgroundColor: theme.tint,
  textAlign: 'left',
};
const LINE_STYLE = { margin: '6px 0', textWrap: 'wrap' };

export async function renderNoticeEmail({
  subject,
  heading,
  sections,
  footer,
  optOutUrl,
}: Notice): Promise<EmailContent> {
  const optOutLabel = translate('guestPage:optOut.email.link');
  const html = await renderEmailHtml(
    <BrandLayout
      subject={subject}
      previewText={sections[0]?.lines[0] ?? ''}
      heading={heading}
      footer={
        <>
          {footer}
          <br />
          {optOutUrl && (
            <Link href={optOutUrl} color={theme.muted}>
              {optOutLabel}
            </Link>
          )}
        </>
      }
    >
      {sections.map((section) => (
        <Table style={{ marginTop: '10px' }}>
          <Row style={SECTION_STYLE}>
            {section.heading && (
              <Text size={17} color={theme.envelopeDark} style={{ ...LINE_STYLE, fontWeight: 700 }}>
                <Lines text={section.heading} />
              </Text>
            )}
            {section.lines.map((line) => (
              <Text size={15} color={theme.text} style={LINE_STYLE}>
                <Lines text={line} />
              </Text>
            ))}
          </Row>
        </Table>
      ))}
    </BrandLayout>,
  );
  const text = joinParagraphs([
    [heading],
    ...sections.map((section) => [section.heading, ...section.lines]),
    [footer, optOutUrl && formatLink(optOutLabel, optOutUrl)],
  ]);
  return {
    senderName: translate('guestPage:brandName'),
    subject,
    unsubscribeUrl: optOutUrl,
    text,
    html,
  };
}
