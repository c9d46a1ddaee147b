import { parseGuestList } from './guestImport';

const ANN = { name: 'Ann Lee', email: 'a1@example.com', phoneE164: '+12025550143' };
const BO = { name: 'Bo Kim', email: null, phoneE164: '+12025550144' };
const CHAT_PREFIX = '[1/9/27, 10:32] Sam:';

function listNames(text: string) {
  return parseGuestList(text, 'US').guests.map(({ name }) => name);
}

describe('guests on several lines each', () => {
  it.each([
    'Ann Lee\na1@example.com\n202-555-0143\nBo Kim\n202-555-0144',
    'Ann Lee\na1@example.com, 202-555-0143\n\nBo Kim\n202-555-0144',
    'Ann Lee\n\na1@example.com\n\n202-555-0143\n\nBo Kim\n\n202-555-0144',
    "Mia's party\nAnn Lee:\n\ta1@example.com\n\t202-555-0143\nBo Kim 202-555-0144",
    '1. Ann Lee\n  - ✉️ a1@example.com\n  - 📞 202-555-0143\n2. Bo Kim\n  - 202-555-0144',
    'a1@example.com\n202-555-0143\nAnn Lee\n202-555-0144\nBo Kim',
    'Name: Ann Lee\nEmail: a1@example.com\nTel: 2025550143\nName: Bo Kim\nEmail:\nTel: 2025550144',
    `${CHAT_PREFIX} Ann Lee\na1@example.com 2025550143\n${CHAT_PREFIX} Bo Kim\n${CHAT_PREFIX} 2025550144`,
  ])('reads %j', (text) => {
    expect(parseGuestList(text, 'US')).toMatchObject({ guests: [ANN, BO], rejectedRows: [] });
  });

  it.each(['Lee, Ann', 'ann lee', "Mia's mum", "Ann (Mia's mum)", 'Ann 🌸', '王芳'])(
    'keeps the whole name %j',
    (name) => expect(listNames(`${name}\n202-555-0143`)).toEqual([name]),
  );

  it('reports an invalid address together with its name', () => {
    expect(parseGuestList('Ann Lee\nann@example', 'US').rejectedRows).toEqual([
      { lineNumber: 1, text: 'Ann Lee ann@example', reason: 'invalidEmail' },
    ]);
  });
});

describe('contact cards', () => {
  it.each([
    'Ann Lee\nhome\n202-555-0100\nmobile\n202-555-0143\nwork\na1@example.com',
    'Ann Lee\n202-555-0100\nHome\n202-555-0143\nMobile\na1@example.com\nWork',
    'Ann Lee\nFax: 202-555-0100\nPhone: 202-555-0143\na1@example.com',
    '[Name] Ann Lee\n[Mobile] 202-555-0143\n[Home] a1@example.com',
  ])('reads %j', (text) => {
    expect(parseGuestList(text, 'US')).toMatchObject({ guests: [ANN], rejectedRows: [] });
  });

  it('does not merge people with different emails who share a landline', () => {
    const text = 'Ann\na1@example.com\nHome: 2025550100\nBo\nb1@example.com\nHome: 2025550100';

    expect(listNames(text)).toEqual(['Ann', 'Bo']);
  });
});

describe('an address near several lines of text', () => {
  it.each([
    ['Cy Day\nAnn Lee\nann.lee84@example.com', 'Cy Day'],
    ['Ann Lee\nAcme Corp\nalee@example.com', 'Acme Corp'],
    ['Elm Street\nann@example.com\nAnn Lee', 'Elm Street'],
    ['Cy Day\n\nAnn Lee\n202-555-0143', 'Cy Day'],
    ['Nut allergy\nAnn Lee\n202-555-0143', 'Nut allergy'],
  ])('takes the name in %j and rejects %j', (text, rejectedText) => {
    expect(parseGuestList(text, 'US')).toMatchObject({
      guests: [{ name: 'Ann Lee' }],
      rejectedRows: [{ text: rejectedText, reason: 'noAddress' }],
    });
  });
});

describe('lines that may not belong together', () => {
  it.each([
    ['two names', 'Ann Lee\nBo Kim\n202-555-0143', ['']],
    ['two emails', 'Elm Street\na1@example.com\nb1@example.com', ['', '']],
    ['a name between addresses', '202-555-0143\nAnn Lee\n202-555-0144', ['', '']],
    ['a heading', 'School Friends\n202-555-0143', ['']],
    ['a note', 'Ann Lee\na1@example.com\nNut allergy\n202-555-0143', ['Ann Lee', '']],
    ['table rows', 'Ann Lee,\n,b1@example.com', ['']],
    ['one-line guests', 'Al 2025550100\nAnn Lee\n2025550143\nCy 2025550101', ['Al', '', 'Cy']],
    ['a greeting', `${CHAT_PREFIX} Hi Dana\n${CHAT_PREFIX} 202-555-0143`, ['Sam']],
    ['a one-word message', `${CHAT_PREFIX} Lovely\n${CHAT_PREFIX} 202-555-0143`, ['Sam']],
    ['two senders', `[1/9/27, 10:31] Jo: Ann Lee\n${CHAT_PREFIX} 202-555-0143`, ['Sam']],
  ])('does not join %s', (_description, text, expectedNames) => {
    expect(listNames(text)).toEqual(expectedNames);
  });
});
