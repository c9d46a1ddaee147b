/** @jsxImportSource hono/jsx */
import { SIGN_IN_CODE } from '@/domain/limits';
import type { EmailContent } from '@/functions/src/adapters/messaging';
import { BRAND_THEME as theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { EmailLayout, renderEmailHtml } from './EmailLayout';
import { Row, Table, Text } from './EmailParts';

const HEADER_STYLE = {
  backgroundColor: theme.envelope,
  backgroundImage: `linear-gradient(135deg, ${theme.envelopeLight}, ${theme.envelopeDark})`,
};

export async function renderSignInCodeEmail(code: string): Promise<EmailContent> {
  const senderName = translate('email:signInCode.senderName');
  const subject = translate('email:signInCode.subject', { code });
  const heading = translate('email:signInCode.heading');
  const lifetime = translate('email:signInCode.lifetime', {
    minutes: SIGN_IN_CODE.lifetimeMinutes,
  });
  const unrequested = translate('email:signInCode.unrequested');

  const html = await renderEmailHtml(
    <EmailLayout title={subject} previewText={lifetime} theme={theme} maxWidth={440}>
      <Row style={HEADER_STYLE}>
        <Text size={26} color={theme.paper} style={{ fontWeight: 700, letterSpacing: '-0.8px' }}>
          {senderName}
        </Text>
      </Row>
      <Row style={{ padding: '32px 28px' }}>
        <Text tag="h1" size={22} color={theme.text} style={{ margin: '0 0 16px' }}>
          {heading}
        </Text>
        <Table>
          <Row
            style={{
              padding: '16px 0 16px 8px',
              borderRadius: '16px',
              backgroundColor: theme.tint,
            }}
          >
            <Text
              size={38}
              color={theme.envelopeDark}
              style={{ fontWeight: 700, letterSpacing: '8px' }}
            >
              {code}
            </Text>
          </Row>
        </Table>
        <Text size={16} color={theme.text} style={{ margin: '18px 0 0' }}>
          {lifetime}
        </Text>
      </Row>
      <Row style={{ padding: '18px 20px', borderTop: `1px solid ${theme.border}` }}>
        <Text size={13} color={theme.muted}>
          {unrequested}
        </Text>
      </Row>
    </EmailLayout>,
  );
  return { senderName, subject, text: [heading, code, lifetime, unrequested].join('\n\n'), html };
}
