import { SMS_GATEWAY_DOMAIN } from '@/dev/inbox/inboxMessage';
import { getFunctionUrl, LOOPBACK_HOST, type Stack } from '@/dev/stack/stack';
import { parseSettings, type Settings } from '@/functions/src/settings';

/** Returns settings that send all mail and texts to the inbox of `stack`. */
export function createLocalSettings(
  stack: Stack,
  overrides: Partial<Record<keyof Settings, string>> = {},
): Settings {
  return parseSettings({
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${stack.ports.smtp}`,
    SIGN_IN_CODE_KEY: 'local-development-key-not-a-secret',
    MAIL_FROM_ADDRESS: 'invitations@wrenvite.example',
    GUEST_PAGE_URL: getFunctionUrl(stack, 'guestPage'),
    CATALOGUE_URL: getFunctionUrl(stack, 'catalogue'),
    PHOTOS_URL: getFunctionUrl(stack, 'photos'),
    SMS_ADDRESS_TEMPLATE: `{digits}@${SMS_GATEWAY_DOMAIN}`,
    SMS_COUNTRIES: 'US,CA,GB,IE,AU,NZ',
    OPERATOR_NAME: 'Example Paper Co.',
    OPERATOR_ADDRESS: '1 Example Street, Albany, NY 12207',
    OPERATOR_JURISDICTION: 'the State of New York',
    SUPPORT_EMAIL: 'support@wrenvite.example',
    ...overrides,
  });
}
