import { parseSettings } from './settings';

const REQUIRED_VARIABLES = {
  SMTP_URL: 'smtps://mailer:relay-password@smtp.example.com:465',
  SIGN_IN_CODE_KEY: 'k'.repeat(32),
  MAIL_FROM_ADDRESS: 'invitations@example.com',
  GUEST_PAGE_URL: 'https://example.com/guestPage',
  CATALOGUE_URL: 'https://example.com/catalogue',
  PHOTOS_URL: 'https://example.com/photos',
  OPERATOR_NAME: 'Example Paper Co.',
  OPERATOR_ADDRESS: '1 Example Street, Albany, NY 12207',
  OPERATOR_JURISDICTION: 'the State of New York',
  SUPPORT_EMAIL: 'support@example.com',
};

function parseWithOverrides(overrides: Record<string, string | undefined>) {
  return parseSettings({ ...REQUIRED_VARIABLES, ...overrides });
}

describe('parseSettings', () => {
  it('leaves texts unconfigured by default', () => {
    expect(parseWithOverrides({}).SMS_ADDRESS_TEMPLATE).toBe('');
  });

  it('removes the trailing slash of a base URL', () => {
    const settings = parseWithOverrides({ GUEST_PAGE_URL: 'https://example.com/rsvp/' });

    expect(settings.GUEST_PAGE_URL).toBe('https://example.com/rsvp');
  });

  it('reads a list of countries in any case and spacing', () => {
    expect(parseWithOverrides({ SMS_COUNTRIES: ' us, GB,' }).SMS_COUNTRIES).toEqual(['US', 'GB']);
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseWithOverrides({ [name]: undefined })).toThrow(name);
  });

  it.each([
    ['SMTP_URL', 'https://smtp.example.com'],
    ['SIGN_IN_CODE_KEY', 'short'],
    ['MAIL_FROM_ADDRESS', 'Wrenvite'],
    ['GUEST_PAGE_URL', 'example.com:443/guestPage'],
    ['SMS_ADDRESS_TEMPLATE', 'texts@sms.example.com'],
    ['SMS_ADDRESS_TEMPLATE', '{digits}.sms.example.com'],
    ['SMS_COUNTRIES', 'US,UK'],
  ])('names %s when it is %j', (name, value) => {
    expect(() => parseWithOverrides({ [name]: value })).toThrow(name);
  });

  it.each(['APP_STORE_APP_ID', 'APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'])(
    'names %s when only the bundle id is set',
    (name) => {
      expect(() => parseWithOverrides({ APP_STORE_BUNDLE_ID: 'com.wrenvite.app' })).toThrow(name);
    },
  );

  it('keeps a malformed secret out of the error', () => {
    expect(() =>
      parseWithOverrides({ SMTP_URL: 'mailer:relay-password@smtp.example.com' }),
    ).toThrow(expect.objectContaining({ message: expect.not.stringContaining('relay-password') }));
  });
});
