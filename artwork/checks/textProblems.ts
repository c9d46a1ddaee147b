import { GENERATED_DIRECTORY } from '@/artwork/build/paths';
import { getContrastRatio } from '@/artwork/engine/core/color';
import {
  containsPoint,
  createRectangle,
  insetBox,
  mapRange,
  transformPoints,
  type Point,
  type Polyline,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { CARD_SIZE, type Box, type DesignDefinition, type TextBlock } from '@/domain/design';
import { layoutCardText, type SlotLayout } from '@/domain/textLayout';
import { renderCard } from '@/functions/src/images/renderCard';
import { LONG_TEXT, LONGEST_TEXT } from './longestText';

/** The side of one sampled pixel in canvas units, about half of a letter of the smallest text. */
const PIXEL_SIZE = 10;
const MIN_CONTRAST = { title: 3, other: 4.5 };
const MIN_LEGIBLE_FONT_SIZE = { title: 34, other: 20 };

function getThreshold(thresholds: { title: number; other: number }, { field }: SlotLayout): number {
  return field === 'title' ? thresholds.title : thresholds.other;
}

function findBlock({ textBlocks }: DesignDefinition, { field }: SlotLayout): TextBlock {
  return getItem(
    textBlocks.filter(({ slots }) => slots.some((slot) => slot.field === field)),
    0,
  );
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

async function listContrastProblems(
  design: DesignDefinition,
  slots: SlotLayout[],
): Promise<string[]> {
  const width = CARD_SIZE.width / PIXEL_SIZE;
  const art = await renderCard({ design, text: {}, width, assetDirectory: GENERATED_DIRECTORY });
  const pixels = await art.raw().toBuffer();
  function getColor([x, y]: Point): string {
    const offset = (Math.floor(y / PIXEL_SIZE) * width + Math.floor(x / PIXEL_SIZE)) * 3;
    return `#${pixels.toString('hex', offset, offset + 3)}`;
  }
  return slots.flatMap((slot) => {
    const backgrounds = new Set(
      listSamplePoints(slot.bounds, findBlock(design, slot)).map(getColor),
    );
    const ratio = Math.min(...[...backgrounds].map((color) => getContrastRatio(slot.color, color)));
    return ratio >= getThreshold(MIN_CONTRAST, slot)
      ? []
      : [`${slot.field} has a contrast of ${ratio.toFixed(2)}`];
  });
}

function isInsideBlock(design: DesignDefinition, slot: SlotLayout): boolean {
  const box = insetBox(findBlock(design, slot).box, -0.5);
  return createRectangle(slot.bounds).every((corner) => containsPoint(box, corner));
}

export async function listTextProblems(design: DesignDefinition): Promise<string[]> {
  const { textBlocks, sampleText } = design;
  const longSlots = layoutCardText(textBlocks, { ...sampleText, ...LONG_TEXT });
  return [
    ...(await listContrastProblems(design, [
      ...layoutCardText(textBlocks, sampleText),
      ...longSlots,
    ])),
    ...longSlots
      .filter((slot) => slot.fontSize < getThreshold(MIN_LEGIBLE_FONT_SIZE, slot))
      .map(({ field, fontSize }) => `${field} shrinks to ${fontSize.toFixed(1)} with long text`),
    ...longSlots
      .filter(({ lines }) => lines.some(({ text }) => text.endsWith('…')))
      .map(({ field }) => `${field} is truncated with long text`),
    ...layoutCardText(textBlocks, LONGEST_TEXT)
      .filter((slot) => !isInsideBlock(design, slot))
      .map(({ field }) => `${field} leaves its block with the longest text`),
  ];
}
