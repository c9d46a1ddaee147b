/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { BRAND_THEME as theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { EmailLayout } from './EmailLayout';
import { Row, Text } from './EmailParts';

const HEADER_STYLE = {
  backgroundColor: theme.envelope,
  backgroundImage: `linear-gradient(135deg, ${theme.envelopeLight}, ${theme.envelopeDark})`,
};

interface BrandLayoutProps {
  subject: string;
  previewText: string;
  heading: string;
  footer: Child;
  children: Child;
}

/** The frame of an email that belongs to no design. */
export function BrandLayout({
  subject,
  previewText,
  heading,
  footer,
  children,
}: BrandLayoutProps): JSX.Element {
  return (
    <EmailLayout title={subject} previewText={previewText} theme={theme} maxWidth={440}>
      <Row style={HEADER_STYLE}>
        <Text size={26} color={theme.paper} style={{ fontWeight: 700, letterSpacing: '-0.8px' }}>
          {translate('guestPage:brandName')}
        </Text>
      </Row>
      <Row style={{ padding: '32px 28px' }}>
        <Text tag="h1" size={22} color={theme.text} style={{ margin: '0 0 16px' }}>
          {heading}
        </Text>
        {children}
      </Row>
      <Row style={{ padding: '18px 20px', borderTop: `1px solid ${theme.border}` }}>
        <Text size={13} color={theme.muted}>
          {footer}
        </Text>
      </Row>
    </EmailLayout>
  );
}
