import { CARD_SIZE, type Box, type DesignDocument, type TextBlock } from '@/domain/design';
import { layoutCardText, type SlotLayout } from '@/domain/textLayout';
import { renderCard } from '@/functions/src/images/renderCard';
import { readDesignDocuments } from './build/documents';
import { LONG_TEXT, LONGEST_TEXT } from './build/longestText';
import { GENERATED_DIRECTORY } from './build/paths';
import { getContrastRatio } from './engine/core/color';
import {
  containsPoint,
  createRectangle,
  insetBox,
  mapRange,
  transformPoints,
  type Point,
  type Polyline,
} from './engine/core/geometry';

/** The side of one sampled pixel in canvas units, about half of a letter of the smallest text. */
const PIXEL_SIZE = 10;
const MIN_CONTRAST = { title: 3, other: 4.5 };
const MIN_LEGIBLE_FONT_SIZE = { title: 34, other: 20 };

const getThreshold = (
  thresholds: { title: number; other: number },
  { field }: SlotLayout,
): number => (field === 'title' ? thresholds.title : thresholds.other);

function findBlock({ textBlocks }: DesignDocument, { field }: SlotLayout): TextBlock {
  return textBlocks.find((block) => block.slots.some((slot) => slot.field === field))!;
}

/** Returns a grid of canvas points over `bounds`, rotated with its block. */
function listSamplePoints(bounds: Box, { box, rotation }: TextBlock): Polyline {
  const center: Point = [box.x + box.width / 2, box.y + box.height / 2];
  const points = mapRange(Math.ceil(bounds.height / PIXEL_SIZE), (_, row) =>
    mapRange(Math.ceil(bounds.width / PIXEL_SIZE), (_, column): Point => [
      bounds.x + column * bounds.width - center[0],
      bounds.y + row * bounds.height - center[1],
    ]),
  );
  return transformPoints(points.flat(), { offset: center, rotation });
}

async function createColorSampler(design: DesignDocument): Promise<(point: Point) => string> {
  const width = CARD_SIZE.width / PIXEL_SIZE;
  const art = await renderCard({ design, text: {}, width, assetDirectory: GENERATED_DIRECTORY });
  const pixels = await art.removeAlpha().raw().toBuffer();
  return ([x, y]) => {
    const offset = (Math.floor(y / PIXEL_SIZE) * width + Math.floor(x / PIXEL_SIZE)) * 3;
    return `#${pixels.toString('hex', offset, offset + 3)}`;
  };
}

describe.each(readDesignDocuments())('$id', (design) => {
  const sampleSlots = layoutCardText(design.textBlocks, design.sampleText);
  const longSlots = layoutCardText(design.textBlocks, { ...design.sampleText, ...LONG_TEXT });

  it('has text that contrasts with every pixel of the artwork under it', async () => {
    const getColor = await createColorSampler(design);
    const failures = [...sampleSlots, ...longSlots].flatMap((slot) => {
      const backgrounds = new Set(
        listSamplePoints(slot.bounds, findBlock(design, slot)).map(getColor),
      );
      const ratio = Math.min(
        ...[...backgrounds].map((color) => getContrastRatio(slot.color, color)),
      );
      return ratio >= getThreshold(MIN_CONTRAST, slot)
        ? []
        : [`${slot.field}: ${ratio.toFixed(2)}`];
    });
    expect(failures).toEqual([]);
  });

  it('shows an 80-character title and a 60-character location at a legible size', () => {
    const smallSlots = longSlots.filter(
      (slot) => slot.fontSize < getThreshold(MIN_LEGIBLE_FONT_SIZE, slot),
    );
    expect(smallSlots.map((slot) => `${slot.field}: ${slot.fontSize.toFixed(1)}`)).toEqual([]);
  });

  it('shows an 80-character title and a 60-character location in full', () => {
    const lines = longSlots.flatMap((slot) => slot.lines);
    expect(lines.filter((line) => line.text.endsWith('…'))).toEqual([]);
  });

  it('keeps the longest allowed text inside its blocks', () => {
    const overflowingSlots = layoutCardText(design.textBlocks, LONGEST_TEXT).filter((slot) => {
      const box = insetBox(findBlock(design, slot).box, -0.5);
      return !createRectangle(slot.bounds).every((corner) => containsPoint(box, corner));
    });
    expect(overflowingSlots.map((slot) => slot.field)).toEqual([]);
  });
});
