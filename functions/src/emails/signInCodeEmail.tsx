/** @jsxImportSource hono/jsx */
import { SIGN_IN_CODE } from '@/domain/limits';
import type { EmailContent } from '@/functions/src/adapters/messaging';
import { BRAND_THEME as theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { BrandLayout } from './BrandLayout';
import { renderEmailHtml } from './EmailLayout';
import { Row, Table, Text } from './EmailParts';

export async function renderSignInCodeEmail(code: string): Promise<EmailContent> {
  const senderName = translate('email:signInCode.senderName');
  const subject = translate('email:signInCode.subject', { code });
  const heading = translate('email:signInCode.heading');
  const lifetime = translate('email:signInCode.lifetime', {
    minutes: SIGN_IN_CODE.lifetimeMinutes,
  });
  const unrequested = translate('email:signInCode.unrequested');

  const html = await renderEmailHtml(
    <BrandLayout subject={subject} previewText={lifetime} heading={heading} footer={unrequested}>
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
    </BrandLayout>,
  );
  return { senderName, subject, text: [heading, code, lifetime, unrequested].join('\n\n'), html };
}
