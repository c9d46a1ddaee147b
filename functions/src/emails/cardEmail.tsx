/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCardSubject, getAddresseeName } from '@/domain/card';
import type { DesignDocument } from '@/domain/design';
import { formatSenderName } from '@/domain/eventMessage';
import { joinLines } from '@/domain/joinLines';
import type { EmailContent } from '@/functions/src/adapters/messaging';
import type { AddressedCard } from '@/functions/src/cards/readAddressedCard';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { createTheme, type Theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { EmailLayout, renderEmailHtml } from './EmailLayout';
import { Lines, PrimaryButton, Row, SERIF_FONTS, Table, Text } from './EmailParts';
import { FooterRow } from './FooterRow';
import { formatLink, joinParagraphs } from './plainText';

const LONG_NAME_LENGTH = 30;

interface CardEmailProps extends AddressedCard {
  design: DesignDocument;
  pageUrl: string;
}

/** A sealed envelope in the design's colours. It is made of table cells, so it shows with images off. */
function EnvelopeRow({
  name,
  pageUrl,
  theme,
}: {
  name: string;
  pageUrl: string;
  theme: Theme;
}): JSX.Element {
  const stampStyle = {
    display: 'inline-block',
    padding: '8px 10px',
    border: `3px dotted ${theme.envelope}`,
    backgroundColor: theme.paper,
    color: theme.accent,
    font: '22px/30px Arial',
  };
  return (
    <Row style={{ padding: '36px 20px', backgroundColor: theme.backdrop }}>
      <Table
        style={{
          maxWidth: '380px',
          borderRadius: '4px',
          backgroundColor: theme.envelope,
          boxShadow: '0 10px 20px -8px rgba(0, 0, 0, 0.5)',
        }}
      >
        <Row style={{ padding: '16px 16px 0', textAlign: 'right' }}>
          <span aria-hidden="true" style={stampStyle}>
            &#9829;&#65038;
          </span>
        </Row>
        <Row style={{ padding: '24px 24px 92px' }}>
          <Text
            size={name.length > LONG_NAME_LENGTH ? 20 : 32}
            color={theme.liner}
            style={{ fontFamily: SERIF_FONTS, fontStyle: 'italic' }}
          >
            <a href={pageUrl} style={{ color: theme.liner, textDecoration: 'none' }}>
              <Lines text={name} />
            </a>
          </Text>
        </Row>
      </Table>
    </Row>
  );
}

/** The email shows neither the card nor its message. */
export async function renderCardEmail({
  card,
  recipient,
  design,
  pageUrl,
}: CardEmailProps): Promise<EmailContent> {
  const subject = formatCardSubject(card);
  const theme = createTheme(design.colors);
  const senderName = joinLines(card.senderName);
  const openLabel = translate('email:card.open');
  const html = await renderEmailHtml(
    <EmailLayout title={subject} previewText={openLabel} theme={theme} maxWidth={560}>
      <Row style={{ borderTop: `6px solid ${theme.envelope}` }}>
        <Text
          tag="h1"
          size={28}
          color={theme.text}
          style={{ fontFamily: SERIF_FONTS, fontWeight: 400 }}
        >
          {subject}
        </Text>
      </Row>
      <EnvelopeRow
        name={getAddresseeName(card, recipient) || translate('email:card.unnamed')}
        pageUrl={pageUrl}
        theme={theme}
      />
      <Row>
        <PrimaryButton href={pageUrl} color={theme.envelope}>
          {openLabel}
        </PrimaryButton>
      </Row>
      <FooterRow senderName={senderName} pageUrl={pageUrl} theme={theme} />
    </EmailLayout>,
  );
  const text = joinParagraphs([
    [subject],
    [formatLink(openLabel, pageUrl)],
    [formatLink(translate('guestPage:optOut.email.link'), getOptOutUrl(pageUrl))],
  ]);
  return {
    senderName: formatSenderName(senderName),
    subject,
    replyTo: card.senderEmail,
    unsubscribeUrl: getOptOutUrl(pageUrl),
    text,
    html,
  };
}
