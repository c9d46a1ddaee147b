import { parseGuestList } from './guestImport';
import { LIMITS } from './limits';

const HEADER = 'Name,Email,Phone';
const ANN = { name: 'Ann Lee', email: 'ann@example.com', phoneE164: null, channel: 'email' };

describe('rejected rows', () => {
  it.each([
    ['Bo Kim,,', 'noAddress'],
    ['Bo Kim,n/a,-', 'noAddress'],
    ["Mia's mum,no email,no phone", 'noAddress'],
    ['Bo Kim,bo@example,', 'invalidEmail'],
    ['Bo Kim,bo.example.com,', 'invalidEmail'],
    ['Bo Kim,bo kim@example.com,', 'invalidEmail'],
    ['Bo Kim,,555-0143', 'invalidPhone'],
    ['Bo Kim,,1.20256E+10', 'phoneAsNumber'],
    ['Bo Kim,,"1,20256E+10"', 'phoneAsNumber'],
    ['Bo and Cy,bo@example.com / cy@example.com,', 'ambiguous'],
    ['Bo 202-555-0143 or 202-555-0144', 'ambiguous'],
    ['Can you call the venue on 202-555-0143', 'ambiguous'],
    [`${'B'.repeat(LIMITS.recipientNameLength + 1)},bo@example.com,`, 'tooLong'],
    ['Jos\ufffd,jose@example.com,', 'unreadable'],
  ])('rejects %j as %s and keeps the next row', (text, reason) => {
    expect(parseGuestList(`${HEADER}\n${text}\nAnn Lee,ann@example.com,`, 'US')).toEqual({
      guests: [ANN],
      rejectedRows: [{ lineNumber: 2, text, reason }],
    });
  });

  it.each(['Bo Kim', 'Mum', 'Bo Kim,', 'Bo Kim,no email', 'Bo Kim,Later', 'Bo Kim,bo.example.com'])(
    'does not discard the first row %j as a title or a header',
    (text) => {
      const { rejectedRows } = parseGuestList(`${text}\nAnn Lee,ann@example.com`, 'US');

      expect(rejectedRows).toMatchObject([{ lineNumber: 1, text }]);
    },
  );

  it('keeps the valid address of a row and reports the invalid one', () => {
    const text = 'Ann Lee,ann@example.com,555-0143';

    expect(parseGuestList(text, 'US')).toEqual({
      guests: [ANN],
      rejectedRows: [{ lineNumber: 1, text, reason: 'invalidPhone' }],
    });
  });

  it('reports only the invalid person of a line', () => {
    expect(parseGuestList('Bo <bo@example>, Ann Lee <ann@example.com>', 'US')).toEqual({
      guests: [ANN],
      rejectedRows: [{ lineNumber: 1, text: 'Bo bo@example', reason: 'invalidEmail' }],
    });
  });

  it('counts empty lines and line breaks in cells in the line number', () => {
    const text = 'sep=;\r\nName;Email;Note\r\n\r\nAnn Lee;ann@example.com;"one\r\ntwo"\r\nBo;;';

    expect(parseGuestList(text, 'US').rejectedRows).toMatchObject([{ lineNumber: 6 }]);
  });

  it('rejects a national number when the region is unknown', () => {
    expect(parseGuestList('Bo 202-555-0143', null).rejectedRows).toMatchObject([
      { reason: 'invalidPhone' },
    ]);
  });
});

describe('the whole input', () => {
  it.each(['', ' \n\n', ',,\n,,', HEADER])('gives an empty result for %j', (text) => {
    expect(parseGuestList(text, 'US')).toEqual({ guests: [], rejectedRows: [] });
  });

  it.each([
    ['text over the limit', 'tooLong', 'a'.repeat(LIMITS.importLength + 1)],
    ['an .xlsx file', 'unreadable', 'PK\u0003\u0004\u0014\nann@example.com'],
    ['a vCard', 'unreadable', 'BEGIN:VCARD\nEMAIL:ann@example.com\nEND:VCARD'],
    ['a vCard after a blank line', 'unreadable', '\nBEGIN:VCARD\nEMAIL:ann@example.com'],
    ['JSON', 'unreadable', '[\n  { "name": "Ann", "email": "ann@example.com" }\n]'],
    ['UTF-16', 'unreadable', Buffer.from('Ann,ann@example.com\nBo', 'utf16le').toString()],
  ])('rejects %s as %s', (_description, reason, text) => {
    expect(parseGuestList(text, 'US')).toEqual({
      guests: [],
      rejectedRows: [{ lineNumber: 1, text: '', reason }],
    });
  });

  it.each(['\n', ', '])('reads 5,000 guests separated by %j', (separator) => {
    const entries = Array.from({ length: 5000 }, (_, index) => `Ann <ann${index}@example.com>`);

    expect(parseGuestList(entries.join(separator), 'US').guests).toHaveLength(5000);
  });
});

describe('duplicates', () => {
  it('merges rows that share an address', () => {
    const { guests } = parseGuestList('Ann,ann@example.com\nBo,ANN@example.com', 'US');

    expect(guests).toEqual([{ ...ANN, name: 'Ann & Bo' }]);
  });

  it('does not merge people with different emails who share a landline', () => {
    const text =
      'Name,Email,Home Phone\nAnn Lee,ann@example.com,2025550143\nBo,bo@example.com,2025550143';

    expect(parseGuestList(text, 'US').guests).toMatchObject([ANN, { name: 'Bo' }]);
  });
});
