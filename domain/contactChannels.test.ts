import { formatPhone, normalizeEmail, normalizePhone } from './contactChannels';

describe('an email address as people type and paste it', () => {
  it.each([
    ['capitals and a trailing space', 'Pat@Example.com '],
    ['a trailing comma', 'pat@example.com, '],
    ['a full stop', 'pat@example.com.'],
    ['a line break', 'pat@example.com\r\n'],
    ['a display name', 'Pat Kim <pat@example.com>'],
    ['a quoted display name', '"Kim, Pat" <pat@example.com>;'],
    ['itself as the display name', '"Pat@example.com" <pat@example.com>'],
    ['a mailto scheme', 'mailto:pat@example.com'],
    ['a mailto query', 'mailto:pat@example.com?subject=Party'],
    ['quotation marks', '“pat@example.com”'],
    ['parentheses', '(pat@example.com)'],
    ['zero-width and direction marks', '\u202apat@\u200bexample.com\u202c'],
    ['full-width characters', 'ｐａｔ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
  ])('is normalised when it has %s', (_variant, input) => {
    expect(normalizeEmail(input)).toBe('pat@example.com');
  });

  it.each(['pat.kim+school@example.com', "o'hara@mail.example.co.uk", 'pat@münchen.example'])(
    'keeps %s unchanged',
    (address) => {
      expect(normalizeEmail(address)).toBe(address);
    },
  );

  it('straightens an apostrophe that the keyboard curled', () => {
    expect(normalizeEmail('O’Hara@example.com')).toBe("o'hara@example.com");
  });

  it.each([
    '',
    'pat@',
    '@example.com',
    'pat@example',
    'pat@example,com',
    'pat@example..com',
    'pat@-example.com',
    'pat.@example.com',
    'pat kim@example.com',
    'pat@example.com, sam@example.com',
    'pat@example.com, Sam <sam@example.com>',
    'Pat <pat@example.com>, Sam <sam@example.com>',
    'pat@example.com\nBcc: sam@example.com',
  ])('refuses %j', (input) => {
    expect(normalizeEmail(input)).toBeNull();
  });

  it('refuses an address of 255 characters', () => {
    expect(normalizeEmail('@example.com'.padStart(255, 'a'))).toBeNull();
  });
});

describe('a phone number as people type and paste it', () => {
  it.each([
    '(202) 555-0143',
    '202.555.0143',
    '1 202 555 0143',
    '+1 202-555-0143',
    '(+1) 202 555 0143',
    'tel:+1-202-555-0143',
    '202-555-0143 x12',
    '202\t555\t0143\n',
    '202\u2011555\u20130143',
    '\u202d202\u00a0555\u00a00143\u202c',
    '２０２５５５０１４３',
    '٢٠٢٥٥٥٠١٤٣',
  ])('reads %j in the US as +12025550143', (input) => {
    expect(normalizePhone(input, 'US')).toBe('+12025550143');
  });

  it.each([
    ['07400 123456', 'GB'],
    ['07400 123456', 'gb'],
    ['+44 (0)7400 123456', 'US'],
    ['011 44 7400 123456', 'US'],
    ['0044 7400 123456', 'DE'],
    ['+44 7400 123456', null],
    ['+44 7400 123456', '419'],
  ])('reads %j in region %j as +447400123456', (input, region) => {
    expect(normalizePhone(input, region)).toBe('+447400123456');
  });

  it.each(['', '(202) 555-0', '555-0143', '911', '+15555550123', '202 555 0143, 202 555 0144'])(
    'refuses %j',
    (input) => {
      expect(normalizePhone(input, 'US')).toBeNull();
    },
  );

  it('refuses a national number when the region is unknown', () => {
    expect(normalizePhone('(202) 555-0143', null)).toBeNull();
  });
});

describe('formatPhone', () => {
  it.each([
    ['US', '(202) 555-0143'],
    ['us', '(202) 555-0143'],
    ['GB', '+1 202 555 0143'],
    [null, '+1 202 555 0143'],
  ])('shows a US number in region %j as %s', (region, expected) => {
    expect(formatPhone('+12025550143', region)).toBe(expected);
  });
});
