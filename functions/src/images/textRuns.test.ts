import { splitRuns, type Run } from './textRuns';

const splitFallbackRuns = (line: string): Promise<Run[]> =>
  splitRuns(line, { fontId: null, context: line });

const describeRun = (run: Run): string => (run.type === 'text' ? run.text : '[emoji]');

test.each([
  ['Polish', 'Łódź'],
  ['Yoruba', '\u1ECCl\u1ECD\u0301run'],
  ['Vietnamese', 'Nguyễn'],
  ['Greek', 'Γενέθλια'],
  ['Cyrillic', 'Їжачок'],
  ['simplified Chinese', '欢迎光临'],
  ['traditional Chinese', '臺灣歡迎您'],
  ['Japanese', 'さくらの誕生日パーティー'],
  ['Korean', '돌잔치'],
  ['Arabic', 'ميلاد'],
  ['Hebrew', 'הולדת'],
  ['Devanagari', 'जन्मदिन'],
  ['Bengali', 'জন্মদিন'],
  ['Gurmukhi', 'ਜਨਮਦਿਨ'],
  ['Gujarati', 'જન્મદિવસ'],
  ['Odia', 'ଜନ୍ମଦିନ'],
  ['Tamil', 'பிறந்தநாள்'],
  ['Telugu', 'పుట్టినరోజు'],
  ['Kannada', 'ಹುಟ್ಟುಹಬ್ಬ'],
  ['Malayalam', 'ജന്മദിനം'],
  ['Thai', 'วันเกิดน้ำผึ้ง'],
])('%s text has a glyph for every character', async (_script, text) => {
  const runs = await splitFallbackRuns(text);
  const glyphIds = runs.flatMap((run) => run.font.layout(run.text).glyphs.map(({ id }) => id));
  expect(runs.map(describeRun).join('')).toBe(text);
  expect(glyphIds).not.toContain(0);
});

test.each(['🎉', '❤️', '👍🏽', '👨‍👩‍👧', '🏳️‍🌈', '🇲🇽', '5️⃣'])('%s is drawn as one emoji', async (emoji) => {
  expect((await splitFallbackRuns(emoji)).map(describeRun)).toEqual(['[emoji]']);
});

test('text beside an emoji keeps the card font', async () => {
  const runs = await splitRuns('Ava & Mia <3 🎉', { fontId: 'Chewy_400Regular', context: '' });
  expect(runs.map(describeRun)).toEqual(['Ava & Mia <3 ', '[emoji]']);
  expect(runs[0].font.familyName).toBe('Chewy');
});

test('a character that no font has is omitted', async () => {
  expect((await splitFallbackRuns('a\u{10000}b')).map(describeRun)).toEqual(['ab']);
});

test('right-to-left text is reordered around its digits, with mirrored brackets', async () => {
  const runs = await splitFallbackRuns('יום(17)מאי');
  expect(runs.map(describeRun)).toEqual(['מאי', '(', '17', ')', 'יום']);
});

test('kana selects the Japanese forms of Chinese characters', async () => {
  const [[chineseRun], [japaneseRun]] = await Promise.all(['直', '直す'].map(splitFallbackRuns));
  expect(chineseRun.font.familyName).toContain('SC');
  expect(japaneseRun.font.familyName).toContain('JP');
});
