import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { countByChannel, getDisplayName, resolveChannel } from './recipient';

const EMAIL = 'pat@example.com';
const PHONE = '+12025550143';

describe('a contact with a number and no name', () => {
  it('is listed by its number', () => {
    const recipient = buildSmsRecipient({ name: '', phoneE164: PHONE });

    expect(getDisplayName(recipient, 'US')).toBe('(202) 555-0143');
  });
});

describe('resolveChannel', () => {
  it.each([
    { email: EMAIL, phoneE164: PHONE, preferred: 'email', expected: 'email' },
    { email: EMAIL, phoneE164: PHONE, preferred: 'sms', expected: 'sms' },
    { email: EMAIL, phoneE164: null, preferred: 'sms', expected: 'email' },
    { email: null, phoneE164: PHONE, preferred: 'email', expected: 'sms' },
  ] as const)(
    'chooses $expected for $email and $phoneE164 when $preferred is preferred',
    ({ preferred, expected, ...addresses }) => {
      expect(resolveChannel(addresses, preferred)).toBe(expected);
    },
  );
});

describe('countByChannel', () => {
  it('counts a guest who has both addresses once', () => {
    const recipients = [buildEmailRecipient({ phoneE164: PHONE }), buildSmsRecipient()];

    expect(countByChannel(recipients)).toEqual({ email: 1, sms: 1 });
  });
});
