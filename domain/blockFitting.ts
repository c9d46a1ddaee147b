import type { Box } from './design';
import { countLines } from './lineWrapping';
import type { MeasuredSlot } from './slotMeasuring';

export interface FittedSlot {
  measured: MeasuredSlot;
  fontSize: number;
  marginTop: number;
  /** The width at which the paragraphs wrap. */
  maxWidthEm: number;
  /** Lower than the number of wrapped lines when the slot is truncated. */
  lineCount: number;
}

interface BlockContext {
  box: Box;
  /** The card's title, when it is in another block. */
  title: FittedSlot | undefined;
}

/** A slot shrinks to this fraction of its font size if that saves a line. */
const LINE_SAVING_SCALE = 0.82;
const MAX_DETAIL_TO_TITLE_RATIO = 0.75;
const MIN_MARGIN_SCALE = 0.3;
const BISECTION_STEP_COUNT = 6;

/** Returns about the largest value up to `max` that `isValid` accepts, or else `min`. */
function findLargest(min: number, max: number, isValid: (value: number) => boolean): number {
  if (isValid(max)) return max;
  let [low, high] = [min, max];
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (low + high) / 2;
    if (isValid(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/** Includes the ascenders and descenders that extend beyond a tight line height. */
export function getSlotHeight({ measured, fontSize, lineCount }: FittedSlot): number {
  const { lineHeight, ascentEm, descentEm } = measured;
  return ((lineCount - 1) * lineHeight + Math.max(lineHeight, ascentEm + descentEm)) * fontSize;
}

export function getStackHeight(slots: FittedSlot[]): number {
  return slots.reduce((height, slot) => height + slot.marginTop + getSlotHeight(slot), 0);
}

function fitWidth(measured: MeasuredSlot, targetSize: number, width: number): FittedSlot {
  // An empty paragraph is one blank line.
  const countLinesAt = (size: number): number =>
    measured.paragraphs.reduce(
      (sum, paragraph) => sum + Math.max(1, countLines(paragraph, width / size)),
      0,
    );
  const maxSize = Math.min(targetSize, width / measured.widestSegmentEm);
  const minSize = Math.min(maxSize, Math.max(measured.minFontSize, maxSize * LINE_SAVING_SCALE));
  const lineCount = countLinesAt(minSize);
  const fontSize = findLargest(minSize, maxSize, (size) => countLinesAt(size) === lineCount);
  return { measured, fontSize, marginTop: 0, maxWidthEm: width / fontSize, lineCount };
}

/** `level` runs from 0 (minimum size) to 1 (the design's size). Large text shrinks fastest. */
function interpolateFontSize({ slot, minFontSize }: MeasuredSlot, level: number): number {
  return slot.fontSize * (minFontSize / slot.fontSize) ** (1 - level);
}

/** Keeps a slot smaller than a title that has shrunk. */
function getMaxDetailSize({ slot }: MeasuredSlot, title: FittedSlot | undefined): number {
  if (!title) return slot.fontSize;
  const titleScale = title.fontSize / title.measured.slot.fontSize;
  return Math.max(title.fontSize * MAX_DETAIL_TO_TITLE_RATIO, slot.fontSize * titleScale);
}

function fitAtLevel(slots: MeasuredSlot[], level: number, context: BlockContext): FittedSlot[] {
  const { width } = context.box;
  const ownTitle = slots.find(({ slot }) => slot.field === 'title');
  const title = ownTitle
    ? fitWidth(ownTitle, interpolateFontSize(ownTitle, level), width)
    : context.title;
  const marginScale = MIN_MARGIN_SCALE ** (1 - level);

  return slots.map((measured, index) => {
    const size = Math.min(interpolateFontSize(measured, level), getMaxDetailSize(measured, title));
    const fitted = measured === title?.measured ? title : fitWidth(measured, size, width);
    const marginTop = index === 0 ? 0 : (measured.slot.marginTop ?? 0) * marginScale;
    return { ...fitted, marginTop };
  });
}

/** Drops lines from the longest slots. If one line each is too tall, scales the stack down. */
function truncateToHeight(slots: FittedSlot[], maxHeight: number): FittedSlot[] {
  const scale = maxHeight / getStackHeight(slots);
  if (scale >= 1) return slots;

  const longest = slots.reduce((a, b) => (a.lineCount > b.lineCount ? a : b));
  if (longest.lineCount === 1) {
    return slots.map((slot) => ({
      ...slot,
      fontSize: slot.fontSize * scale,
      marginTop: slot.marginTop * scale,
    }));
  }
  return truncateToHeight(
    slots.map((slot) => (slot === longest ? { ...slot, lineCount: slot.lineCount - 1 } : slot)),
    maxHeight,
  );
}

/** Chooses the largest font sizes at which the stacked `slots` fit `context.box`. */
export function fitBlock(slots: MeasuredSlot[], context: BlockContext): FittedSlot[] {
  const { height } = context.box;
  const fitsHeight = (level: number): boolean =>
    getStackHeight(fitAtLevel(slots, level, context)) <= height;
  return truncateToHeight(fitAtLevel(slots, findLargest(0, 1, fitsHeight), context), height);
}
