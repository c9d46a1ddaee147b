import { containsPoint, createRectangle, insetBox } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { DesignDefinition, TextBlock } from '@/domain/design';
import { layoutCardText, type SlotLayout } from '@/domain/textLayout';
import { LONG_TEXT, LONGEST_TEXT } from './longestText';
import { measureContrastRatios } from './textContrast';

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

async function listContrastProblems(
  design: DesignDefinition,
  slots: SlotLayout[],
): Promise<string[]> {
  const ratios = await measureContrastRatios(
    design.layers,
    slots.map((slot) => ({ slot, block: findBlock(design, slot) })),
  );
  return slots.flatMap((slot, index) => {
    const ratio = getItem(ratios, index);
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
