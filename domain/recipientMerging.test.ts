import fc from 'fast-check';
import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { normalizeEmail, normalizePhone } from './contactChannels';
import { getAddress, recipientSchema, resolveChannel, type Recipient } from './recipient';
import { addRecipients, replaceRecipient } from './recipientMerging';

const EMAIL = 'pat@example.com';
const PHONE = '+12025550143';

describe('one address entered in two forms', () => {
  it('makes one guest of a number pasted with invisible marks and then typed', () => {
    const additions = ['\u202d202\u00a0555\u00a00143\u202c', '+1 202-555-0143'].map((input) =>
      buildSmsRecipient({ phoneE164: normalizePhone(input, 'US') }),
    );

    expect(addRecipients([], additions)).toEqual({ recipients: [additions[0]], mergedCount: 1 });
  });

  it('makes one guest of an email address with and without capitals', () => {
    const additions = ['Pat@Example.com ', EMAIL].map((input) =>
      buildEmailRecipient({ email: normalizeEmail(input) }),
    );

    expect(addRecipients([], additions)).toEqual({ recipients: [additions[0]], mergedCount: 1 });
  });
});

describe('addRecipients', () => {
  it('keeps guests apart who share only a name', () => {
    const additions = [buildSmsRecipient(), buildSmsRecipient({ phoneE164: PHONE })];

    expect(addRecipients([], additions)).toEqual({ recipients: additions, mergedCount: 0 });
  });

  it.each([
    ['Ava', 'Mia', 'Ava & Mia'],
    ['Ann', 'Anna', 'Ann & Anna'],
    ['Ava', 'Ava Chen', 'Ava Chen'],
    ['Ava Chen', 'ava', 'Ava Chen'],
    ['Jo Lee', 'Lee, Jo', 'Jo Lee'],
    ['Ava & Mia', 'Mia', 'Ava & Mia'],
    ['', 'Mia', 'Mia'],
    ['Ava', '', 'Ava'],
  ])('merges the names %j and %j as %j', (existingName, addedName, expected) => {
    const { recipients } = addRecipients(
      [buildEmailRecipient({ name: existingName })],
      [buildEmailRecipient({ name: addedName })],
    );

    expect(recipients).toMatchObject([{ name: expected }]);
  });

  it('emails a texted guest once a duplicate adds an email address', () => {
    const existing = buildSmsRecipient({ phoneE164: PHONE });
    const addition = buildEmailRecipient({ email: EMAIL, phoneE164: PHONE });

    expect(addRecipients([existing], [addition]).recipients).toMatchObject([
      { id: existing.id, email: EMAIL, phoneE164: PHONE, channel: 'email' },
    ]);
  });

  it('keeps a guest on text whom the host switched to text', () => {
    const existing = buildSmsRecipient({ email: EMAIL });

    const { recipients } = addRecipients([existing], [buildEmailRecipient({ email: EMAIL })]);

    expect(recipients).toMatchObject([{ channel: 'sms' }]);
  });

  it('merges two guests when an addition has the email of one and the number of the other', () => {
    const existing = [
      buildEmailRecipient({ name: 'Ava', email: EMAIL }),
      buildSmsRecipient({ name: 'Mia', phoneE164: PHONE }),
    ];
    const addition = buildEmailRecipient({ name: 'Ava', email: EMAIL, phoneE164: PHONE });

    expect(addRecipients(existing, [addition])).toEqual({
      recipients: [{ ...existing[0], name: 'Ava & Mia', phoneE164: PHONE }],
      mergedCount: 2,
    });
  });
});

describe('replaceRecipient', () => {
  const ava = buildEmailRecipient({ name: 'Ava', email: EMAIL });
  const mia = buildSmsRecipient({ name: 'Mia', phoneE164: PHONE });

  it('replaces the guest at the same index', () => {
    const edited = { ...ava, name: 'Eva' };

    expect(replaceRecipient([ava, mia], edited)).toEqual({
      recipients: [edited, mia],
      mergedCount: 0,
    });
  });

  it('merges the guest whose number the edit repeats', () => {
    expect(replaceRecipient([ava, mia], { ...ava, phoneE164: PHONE })).toEqual({
      recipients: [{ ...ava, name: 'Ava & Mia', phoneE164: PHONE }],
      mergedCount: 1,
    });
  });

  it('loses nobody when the edited guest is no longer on the list', () => {
    const { recipients } = replaceRecipient([mia], { ...ava, phoneE164: PHONE });

    expect(recipients).toMatchObject([{ name: 'Mia & Ava', email: EMAIL, phoneE164: PHONE }]);
  });
});

describe('any guest list after additions and an edit', () => {
  const recipientArbitrary = fc
    .record({
      name: fc.constantFrom('', 'Ava', 'Mia Chen', 'A'.repeat(60), 'B'.repeat(60)),
      email: fc.constantFrom(null, ...[1, 2, 3, 4].map((digit) => `guest${digit}@example.com`)),
      phoneE164: fc.constantFrom(null, ...[1, 2, 3, 4].map((digit) => `+1202555014${digit}`)),
      channel: fc.constantFrom('email', 'sms'),
    })
    .filter(({ email, phoneE164 }) => email !== null || phoneE164 !== null)
    .map((fields) =>
      buildEmailRecipient({ ...fields, channel: resolveChannel(fields, fields.channel) }),
    );
  const listArbitrary = fc
    .tuple(
      fc.array(recipientArbitrary, { minLength: 1 }),
      fc.option(recipientArbitrary, { freq: 2 }),
    )
    .map(([additions, edit]) => {
      const { recipients } = addRecipients([], additions);
      if (!edit) return recipients;
      return replaceRecipient(recipients, { ...edit, id: recipients[0].id }).recipients;
    });

  function assertForAllLists(assertList: (recipients: Recipient[]) => void) {
    fc.assert(fc.property(listArbitrary, assertList), { seed: 1, numRuns: 1000 });
  }

  it('has no address that two guests share', () => {
    assertForAllLists((recipients) => {
      const addresses = recipients
        .flatMap(({ email, phoneE164 }) => [email, phoneE164])
        .filter(Boolean);
      expect(addresses).toEqual([...new Set(addresses)]);
    });
  });

  it('has an address for the channel of every guest', () => {
    assertForAllLists((recipients) => expect(recipients.map(getAddress)).not.toContain(''));
  });

  it('has no name over the length limit', () => {
    assertForAllLists((recipients) =>
      expect(recipientSchema.array().safeParse(recipients).error).toBeUndefined(),
    );
  });
});
