import { createRecipientFormSchema, type RecipientFormValues } from './recipientForm';

function parseForm(values: Partial<RecipientFormValues>) {
  const defaults = { name: 'Jo', email: '', phone: '', preferredChannel: 'email' };
  return createRecipientFormSchema('US').safeParse({ ...defaults, ...values });
}

describe('the recipient form', () => {
  it('normalises the name and both addresses', () => {
    const { data } = parseForm({ name: ' Jo ', email: 'Jo@Example.com ', phone: '(202) 555-0143' });

    expect(data).toEqual({
      name: 'Jo',
      email: 'jo@example.com',
      phoneE164: '+12025550143',
      channel: 'email',
    });
  });

  it.each([
    ['sms', { phone: '2025550143', preferredChannel: 'email' }],
    ['email', { email: 'jo@example.com', preferredChannel: 'sms' }],
    ['sms', { email: 'jo@example.com', phone: '2025550143', preferredChannel: 'sms' }],
  ] as const)('chooses %s for %j', (expected, values) => {
    expect(parseForm(values).data?.channel).toBe(expected);
  });

  it.each([
    ['nameRequired', 'name', { name: ' ', email: 'jo@example.com' }],
    ['addressRequired', 'phone', { email: ' ' }],
    ['invalidEmail', 'email', { email: 'jo@', phone: '2025550143' }],
    ['invalidPhone', 'phone', { email: 'jo@example.com', phone: '(202) 555-0' }],
  ])('reports %s at the %s field', (message, field, values) => {
    expect(parseForm(values).error?.issues).toMatchObject([{ message, path: [field] }]);
  });
});
