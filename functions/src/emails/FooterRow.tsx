/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import type { Theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { Link, Row, Text } from './EmailParts';

interface FooterRowProps {
  senderName: string;
  pageUrl: string;
  theme: Theme;
}

export function FooterRow({ senderName, pageUrl, theme }: FooterRowProps): JSX.Element {
  return (
    <Row style={{ padding: '18px 20px 8px', borderTop: `1px solid ${theme.border}` }}>
      <Text size={13} color={theme.muted}>
        {translate('email:event.footer', { hostName: senderName })}
        <br />
        <Link href={getOptOutUrl(pageUrl)} color={theme.muted}>
          {translate('guestPage:optOut.email.link')}
        </Link>
      </Text>
    </Row>
  );
}
