import { parseGuestList } from './guestImport';

const LIST =
  'To: Ann Lee <ann@example.com>, Bo Kim <bo@example.com>, "Roe, Cy" <cy@example.com>, Di Day <di@example.com>';

function parseNames(text: string) {
  return parseGuestList(text, 'US').guests.map(({ name }) => name);
}

describe('a wrapped list of mailboxes', () => {
  it.each([
    ['inside a name', LIST.replace('Bo Kim', 'Bo\n Kim')],
    ['inside a quoted name', LIST.replace('Roe, Cy', 'Roe,\n Cy')],
    ['before an address', LIST.replace(' <bo@', '\n\t<bo@')],
    ['after an angle bracket', LIST.replace('<bo@', '<\nbo@').replace('<di@', '<\ndi@')],
    ['in a quoted message', `> ${LIST.replace('Bo Kim', 'Bo\n> Kim')}`],
    ['without its field name', LIST.replace('To: ', '').replace('Di Day', 'Di\nDay')],
  ])('reads like the unwrapped list when it breaks %s', (_position, text) => {
    expect(parseGuestList(text, 'US')).toEqual(parseGuestList(LIST, 'US'));
  });

  it('joins a name that contains a number', () => {
    const text = 'To: Ann Lee <ann@example.com>, Room 12\n Parent <room@example.com>';

    expect(parseNames(text)).toEqual(['Ann Lee', 'Room 12 Parent']);
  });

  it('keeps the line numbers of later rows', () => {
    const text = `${LIST.replace('Bo Kim', 'Bo\n Kim')}\nEd Fox <ed@example>`;

    expect(parseGuestList(text, 'US').rejectedRows).toMatchObject([{ lineNumber: 3 }]);
  });
});

it.each([
  'Ann Lee <ann@example.com>, vegan\nBo Kim <bo@example.com>',
  'Ann Lee <ann@example.com>, "vegan, no nuts"\nBo Kim <bo@example.com>',
  '<ann@example.com>, Ann Lee\n<bo@example.com>, Bo Kim',
])('does not join the lines of %j', (text) => {
  expect(parseNames(text)).toEqual(['Ann Lee', 'Bo Kim']);
});
