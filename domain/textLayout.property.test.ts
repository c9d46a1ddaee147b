import fc from 'fast-check';
import { CARD_FONT_IDS } from './cardFonts';
import { TEXT_FIELDS, type TextField } from './cardText';
import type { TextBlock, TextSlot } from './design';
import { LIMITS } from './limits';
import { layoutCardText } from './textLayout';

const TOLERANCE = 0.001;
const RUN_OPTIONS = { numRuns: 500 };
const COMMON_FRAGMENTS = fc.constantFrom(...'Wi \n-，日한5', 'party ', 'عيد', 'क्षि', 'น้ำ', '👨‍👩‍👧');
const ANY_FRAGMENT = fc.oneof(COMMON_FRAGMENTS, fc.string({ unit: 'binary', maxLength: 2 }));

function generateText(fragment: fc.Arbitrary<string>): fc.Arbitrary<Record<TextField, string>> {
  const generateField = (maxLength: number): fc.Arbitrary<string> =>
    fc
      .oneof(
        fc.string({ unit: fragment, maxLength, size: 'max' }),
        fragment.map((text) => text.repeat(maxLength)),
      )
      .map((text) => text.slice(0, maxLength));
  return fc.record({
    overline: generateField(LIMITS.wordingLength),
    title: generateField(LIMITS.titleLength),
    dateTime: fc.constant('Wednesday, September 22, 2027 at 10:30 AM'),
    location: generateField(LIMITS.locationLength),
    host: generateField(LIMITS.wordingLength + LIMITS.nameLength),
    footer: generateField(LIMITS.wordingLength),
  });
}

function generateSlot(field: TextField): fc.Arbitrary<TextSlot> {
  return fc.record({
    field: fc.constant(field),
    fontId: fc.constantFrom(...CARD_FONT_IDS),
    color: fc.constant('#000000'),
    fontSize: fc.integer(field === 'title' ? { min: 60, max: 200 } : { min: 16, max: 56 }),
    lineHeight: fc.constantFrom(0.9, 1.2, 1.5),
    trackingEm: fc.constantFrom(0, 0.2),
    isUppercase: fc.boolean(),
    marginTop: fc.nat(60),
  });
}

function generateBlock(minSize: { width: number; height: number }): fc.Arbitrary<TextBlock> {
  return fc.record({
    box: fc.record({
      x: fc.nat(100),
      y: fc.nat(100),
      width: fc.integer({ min: minSize.width, max: 900 }),
      height: fc.integer({ min: minSize.height, max: 1300 }),
    }),
    align: fc.constantFrom('left', 'center'),
    slots: fc.tuple(...TEXT_FIELDS.map(generateSlot)),
  });
}

const anyBlock = generateBlock({ width: 200, height: 60 });

test('any allowed text stays inside its block, and no slots overlap', () => {
  const property = fc.property(anyBlock, generateText(ANY_FRAGMENT), (block, text) => {
    const { box } = block;
    let bottom = box.y;
    for (const { bounds } of layoutCardText([block], text)) {
      expect(bounds.x).toBeGreaterThan(box.x - TOLERANCE);
      expect(bounds.x + bounds.width).toBeLessThan(box.x + box.width + TOLERANCE);
      expect(bounds.y).toBeGreaterThan(bottom - TOLERANCE);
      bottom = bounds.y + bounds.height;
    }
    expect(bottom).toBeLessThan(box.y + box.height + TOLERANCE);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the title stays the largest slot for any allowed text', () => {
  const property = fc.property(anyBlock, generateText(ANY_FRAGMENT), (block, text) => {
    const slots = layoutCardText([block], text);
    const title = slots.find(({ field }) => field === 'title');
    fc.pre(title !== undefined);
    expect(title.fontSize).toBe(Math.max(...slots.map(({ fontSize }) => fontSize)));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a large block shows every character of any allowed text', () => {
  const normalizeText = (text: string): string => text.replace(/[\s\u200D]/g, '').toUpperCase();
  const largeBlock = generateBlock({ width: 800, height: 1250 });
  const property = fc.property(largeBlock, generateText(COMMON_FRAGMENTS), (block, text) => {
    for (const { field, lines } of layoutCardText([block], text)) {
      expect(normalizeText(lines.map((line) => line.text).join(''))).toBe(
        normalizeText(text[field]),
      );
    }
  });
  fc.assert(property, RUN_OPTIONS);
});
