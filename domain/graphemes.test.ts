import { splitGraphemes } from './graphemes';

test.each([
  ['a joined emoji', '👨‍👩‍👧'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a country flag', '🇲🇽'],
  ['a subdivision flag', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}'],
  ['a keycap', '5\uFE0F\u20E3'],
  ['a letter with combining marks', 'o\u0323\u0301'],
  ['a Devanagari conjunct', 'क्षि'],
  ['a Thai syllable', 'น้ำ'],
])('%s is one grapheme', (_description, grapheme) => {
  expect(splitGraphemes(`${grapheme}${grapheme}a`)).toEqual([grapheme, grapheme, 'a']);
});
