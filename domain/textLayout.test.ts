import type { TextField } from './cardText';
import type { TextBlock, TextSlot } from './design';
import type { LayoutSlot } from './slotMeasuring';
import { layoutCardText, type SlotLayout } from './textLayout';

const BOX = { x: 200, y: 100, width: 600, height: 500 };

function buildSlot(field: TextField, overrides: Partial<TextSlot> = {}): TextSlot {
  const fontSize = field === 'title' ? 100 : 36;
  const style = { color: '#000000', fontSize, lineHeight: 1.2, marginTop: 20 };
  return { field, fontId: 'Fraunces_600SemiBold', ...style, ...overrides };
}

function buildBlock(overrides: Partial<TextBlock> = {}): TextBlock {
  const slots = [buildSlot('overline'), buildSlot('title'), buildSlot('location')];
  return { box: BOX, align: 'center', slots, ...overrides };
}

function layoutTitle(title: string, overrides: Partial<LayoutSlot> = {}): SlotLayout {
  return layoutCardText([buildBlock({ slots: [buildSlot('title', overrides)] })], { title })[0];
}

const getLines = (slot: SlotLayout): string[] => slot.lines.map((line) => line.text);

describe('stacking', () => {
  test('slots stack with their margins and are centred vertically', () => {
    const [title, location] = layoutCardText([buildBlock()], { title: 'Mia', location: 'Home' });
    expect(location.bounds.y - title.bounds.y - title.bounds.height).toBeCloseTo(20);
    expect((title.bounds.y + location.bounds.y + location.bounds.height) / 2).toBeCloseTo(350);
  });

  test('a blank slot takes no space', () => {
    const slots = layoutCardText([buildBlock()], { overline: ' \n\u200B', title: 'Mia' });
    expect(slots).toEqual([layoutTitle('Mia')]);
  });

  test('a left-aligned block anchors its lines at its left edge', () => {
    const [title] = layoutCardText([buildBlock({ align: 'left' })], { title: 'Mia' });
    expect(title).toMatchObject({ textAnchor: 'start', lines: [{ x: 200 }], bounds: { x: 200 } });
  });

  test('a rotated block turns around its centre', () => {
    const [title] = layoutCardText([buildBlock({ rotation: -4 })], { title: 'Mia' });
    expect(title.transform).toBe('rotate(-4 500 350)');
  });
});

describe('wrapping', () => {
  test('lines are balanced, so that no word is left alone', () => {
    const title = layoutTitle('Come and play in the park with us', { fontSize: 48 });
    expect(getLines(title)).toEqual(['Come and play in', 'the park with us']);
  });

  test('a typed line break is kept', () => {
    expect(getLines(layoutTitle('Ava\r\n& Mia'))).toEqual(['Ava', '& Mia']);
  });

  test('40 line breaks lose no text', () => {
    expect(getLines(layoutTitle('a\n'.repeat(40))).join(' ')).toBe('a '.repeat(40).trim());
  });

  test('a time stays on one line', () => {
    expect(getLines(layoutTitle('From 10 am onward'))).toEqual(['From 10 am', 'onward']);
  });

  test('a row of emoji wraps between whole sequences', () => {
    expect(getLines(layoutTitle('👨‍👩‍👧'.repeat(8)))).toEqual(['👨‍👩‍👧'.repeat(4), '👨‍👩‍👧'.repeat(4)]);
  });

  test('Chinese wraps without spaces, and punctuation never starts a line', () => {
    expect(getLines(layoutTitle('小明过生日，欢迎光临'))).toEqual(['小明过生日，', '欢迎光临']);
  });
});

describe('blank lines', () => {
  const STANZA_SLOT = { keepsBlankLines: true, maxParagraphCount: 3 };

  test('a slot omits them by default', () => {
    expect(getLines(layoutTitle('a\n\nb'))).toEqual(['a', 'b']);
  });

  test.each([
    ['a\n\nb', ['a', '', 'b']],
    ['\n\na\n \n\n\nb\n\n', ['a', '', 'b']],
    ['a\r\nb', ['a', 'b']],
    ['a\n\nb\n\nc', ['a', 'b', 'c']],
  ])('a slot of 3 paragraphs with keepsBlankLines lays out %j as %j', (text, expected) => {
    expect(getLines(layoutTitle(text, STANZA_SLOT))).toEqual(expected);
  });
});

describe('shrinking', () => {
  test('short text keeps the size of the design', () => {
    expect(layoutTitle('Mia is 5').fontSize).toBe(100);
  });

  test('text that almost fits shrinks instead of wrapping', () => {
    const title = layoutTitle('Hazel’s party');
    expect(title.lines).toHaveLength(1);
    expect(title.fontSize).toBeLessThan(100);
  });

  test('a long name shrinks instead of splitting', () => {
    expect(getLines(layoutTitle('Featherstonehaugh'))).toEqual(['Featherstonehaugh']);
  });

  test('a title that has shrunk stays larger than the slots of another block', () => {
    const blocks = [
      buildBlock({ slots: [buildSlot('location')] }),
      buildBlock({ slots: [buildSlot('title')], box: { ...BOX, height: 110 } }),
    ];
    const [location, title] = layoutCardText(blocks, {
      title: 'party '.repeat(13),
      location: 'Home',
    });
    expect(title.fontSize).toBeLessThan(36);
    expect(location.fontSize).toBeLessThan(title.fontSize);
  });

  test('text that overflows at the minimum size ends with an ellipsis', () => {
    const block = buildBlock({ box: { ...BOX, height: 30 } });
    const [location] = layoutCardText([block], { location: 'Long Road '.repeat(16) });
    expect(location.fontSize).toBe(18);
    expect(getLines(location)).toEqual([expect.stringMatching(/^Long Road .*\w…$/)]);
  });
});

describe('fonts', () => {
  test('emoji and symbols keep the font of the slot', () => {
    expect(layoutTitle('Ava & Mia <3 🎉★').fontId).toBe('Fraunces_600SemiBold');
  });

  test('a decomposed accent keeps the font of the slot', () => {
    expect(layoutTitle('Zoe\u0308').fontId).toBe('Fraunces_600SemiBold');
  });

  test('a letter that the font lacks selects the fallback font', () => {
    expect(layoutTitle('Mia и Маша').fontId).toBeNull();
  });

  test('tracking is dropped for a joining script only', () => {
    expect(layoutTitle('ليلى', { trackingEm: 0.1 }).letterSpacing).toBe(0);
    expect(layoutTitle('Маша', { trackingEm: 0.1 }).letterSpacing).toBe(10);
  });
});
