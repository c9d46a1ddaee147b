import { SIGN_IN_CODE } from '@/domain/limits';
import type { EmailContent } from '@/functions/src/adapters/messaging';
import { translate } from '@/locales/i18n';

export function renderSignInCodeEmail(code: string): Promise<EmailContent> {
  return Promise.resolve({
    senderName: translate('email:signInCode.senderName'),
    subject: translate('email:signInCode.subject', { code }),
    text: `${code}\n${translate('email:signInCode.lifetime', { minutes: SIGN_IN_CODE.lifetimeMinutes })}`,
  });
}
