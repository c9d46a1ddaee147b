import { parseGuestList } from './guestImport';

const ANN = { name: 'Ann Lee', email: 'ann@example.com', phoneE164: null, channel: 'email' };
const BO = { name: 'Bo Kim', email: null, phoneE164: '+12025550143', channel: 'sms' };

function expectGuests(text: string, guests: object[]) {
  expect(parseGuestList(text, 'US')).toEqual({ guests, rejectedRows: [] });
}

describe('one person on a line', () => {
  it.each([
    'Ann Lee ann@example.com',
    '• Ann Lee – ann@example.com',
    '12) Ann Lee, ann@example.com',
    "To: 'Ann Lee' <ann@example.com>;",
    'ann@example.com (Ann Lee)',
    'Ann Lee ann@example.com<mailto:ann@example.com>',
    '[Ann Lee](mailto:ann@example.com)',
    "Ann Lee's email is ann@example.com!",
    'Ann Lee - ann@example.com - 2 kids, replied 09-01-2027',
    "Mia's party 2026-2027\nAnn Lee: ann@example.com",
  ])('reads the email in %j', (text) => expectGuests(text, [ANN]));

  it.each([
    'Bo Kim: 202.555.0143',
    'Bo Kim (202) 555-0143',
    'Bo Kim ((202) 555-0143)',
    '1. Bo Kim (+1 202 555 0143)',
    '1. 202-555-0143 Bo Kim',
    '(202) 555-0143 - Bo Kim',
    'Bo Kim 202 555 0143 2 kids',
    'Bo Kim Ph: 202-555-0143',
    'Bo Kim (C) 202-555-0143',
    'Bo Kim......202-555-0143',
    '~Bo Kim +1 202-555-0143',
    'Bo Kim https://wa.me/12025550143',
    'Bo Kim (mobile): \u202a+1\u00a0202\u2011555\u20110143\u202c',
  ])('reads the number in %j', (text) => expectGuests(text, [BO]));

  it.each([
    'Ann Lee <ann@example.com> 202-555-0143',
    'Ann Lee - email: ann@example.com, phone: 202-555-0143',
    'Ann Lee (c) 202-555-0143 (e) ann@example.com',
    'Ann Lee 202-555-0143 or ann@example.com',
    'Ann Lee 202-555-0143 (evenings) ann@example.com',
    'ann@example.com Ann Lee 202-555-0143',
  ])('reads both addresses in %j', (text) => {
    expectGuests(text, [{ ...ANN, phoneE164: BO.phoneE164 }]);
  });

  it.each(['Sarah K', 'Min You', 'Ann Home', "Ann (Mia's mum)"])(
    'keeps the whole name %j',
    (name) => {
      expectGuests(`${name}: ann@example.com`, [{ ...ANN, name }]);
    },
  );

  it.each([
    'Bo Kim (H) 202-555-0143 (C) 202-555-0144',
    'Bo Kim 202-555-0143 (home), 202-555-0144 (cell)',
  ])('reports the two labelled numbers in %j as ambiguous', (text) => {
    expect(parseGuestList(text, 'US')).toEqual({
      guests: [],
      rejectedRows: [{ lineNumber: 1, text, reason: 'ambiguous' }],
    });
  });

  it('separates a number from an email that starts with digits', () => {
    expectGuests('Bo Kim 202-555-0143 88bo@example.com', [
      { ...BO, email: '88bo@example.com', channel: 'email' },
    ]);
  });

  it.each(['ann@example.com', 'Email\nann@example.com', '"ann@example.com" <ann@example.com>'])(
    'gives %j an empty name',
    (text) => expectGuests(text, [{ ...ANN, name: '' }]),
  );
});

describe('chat messages', () => {
  it.each([
    '[09/01/2027, 10:32:11] Sam: Ann Lee, ann@example.com',
    '[10:32, 1/9/2027] +1 202-555-0100: Ann Lee ann@example.com',
    '1/9/27, 10:32\u202fAM - Sam: Ann Lee: ann@example.com',
    'Jan 9, 2027 at 10:32 AM Sam: Ann Lee ann@example.com',
    'Sam (10:32 AM): Ann Lee ann@example.com',
    'Sam: Ann Lee - ann@example.com',
  ])('ignores the prefix of %j', (text) => expectGuests(text, [ANN]));

  it.each([
    'ann@example.com',
    'Hi! Mine is ann@example.com',
    'my email is ann@example.com',
    'ann@example.com thanks',
  ])('names the guest after the sender of %j', (message) =>
    expectGuests(`[1/9/27, 10:32] Ann Lee: ${message}`, [ANN]),
  );

  it("does not read the sender's number as a guest", () => {
    expect(parseGuestList('[1/9/27, 10:32] +1 202-555-0100: Thanks @Sam', 'US')).toMatchObject({
      guests: [],
      rejectedRows: [{ reason: 'noAddress' }],
    });
  });
});

describe('several people on a line', () => {
  it.each([', ', '; ', ' '])('reads mailboxes separated by %j', (separator) => {
    const mailboxes = ['Ann Lee <ann@example.com>', '"Lee, Jo" <jo@example.com>', 'cy@example.com'];

    expectGuests(mailboxes.join(separator), [
      ANN,
      { ...ANN, name: 'Lee, Jo', email: 'jo@example.com' },
      { ...ANN, name: '', email: 'cy@example.com' },
    ]);
  });

  it.each([
    'Ann Lee ann@example.com (vegan), Bo Kim 202-555-0143',
    'Ann Lee ann@example.com and Bo Kim 202-555-0143',
    'Ann Lee, ann@example.com, Bo Kim, 202-555-0143',
    'ann@example.com (Ann Lee), 202-555-0143 (Bo Kim)',
  ])('reads %j', (text) => expectGuests(text, [ANN, BO]));

  it('reads a list of addresses without names', () => {
    const emails = ['ann@example.com', 'bo@example.com'];

    expectGuests(
      emails.join(', '),
      emails.map((email) => ({ ...ANN, name: '', email })),
    );
  });
});
