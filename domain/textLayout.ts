import { fitBlock, getSlotHeight, getStackHeight, type FittedSlot } from './blockFitting';
import type { CardFontId } from './cardFonts';
import type { CardText, TextField } from './cardText';
import type { Box, TextBlock } from './design';
import { createLine, wrapParagraph, type Line } from './lineWrapping';
import { NO_BREAK_SPACE } from './paragraphs';
import { ELLIPSIS, measureSlot } from './slotMeasuring';

export interface SlotLayout {
  field: TextField;
  /** Null when the slot's font lacks letters of this text, so a fallback font draws it. */
  fontId: CardFontId | null;
  color: string;
  fontSize: number;
  letterSpacing: number;
  textAnchor: 'start' | 'middle';
  /** `y` is the baseline. */
  lines: { text: string; x: number; y: number }[];
  /** The tight box around the lines, before `transform`. */
  bounds: Box;
  /** The block's rotation as an SVG transform. */
  transform: string | undefined;
}

interface LineText {
  text: string;
  widthEm: number;
}

function getLineText({ segments, widthEm }: Line): LineText {
  const text = segments.map((segment) => segment.text).join('');
  return { text: text.replaceAll(NO_BREAK_SPACE, ' ').trimEnd(), widthEm };
}

function appendEllipsis(line: Line, { measured, maxWidthEm }: FittedSlot): LineText {
  let keptLine = line;
  while (keptLine.segments.length > 0 && keptLine.widthEm + measured.ellipsisWidthEm > maxWidthEm) {
    keptLine = createLine(keptLine.segments.slice(0, -1));
  }
  const { text, widthEm } = getLineText(keptLine);
  return { text: text + ELLIPSIS, widthEm: widthEm + measured.ellipsisWidthEm };
}

function wrapSlot(fitted: FittedSlot): LineText[] {
  const { measured, maxWidthEm, lineCount } = fitted;
  const lines = measured.paragraphs.flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
  const isTruncated = lines.length > lineCount;
  return lines
    .slice(0, lineCount)
    .map((line, index) =>
      isTruncated && index === lineCount - 1 ? appendEllipsis(line, fitted) : getLineText(line),
    );
}

function positionSlot(fitted: FittedSlot, block: TextBlock, top: number): SlotLayout {
  const { fontSize } = fitted;
  const { slot, fontId, trackingEm, lineHeight, ascentEm, descentEm } = fitted.measured;
  const { box, rotation } = block;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const isCentered = block.align === 'center';
  const lines = wrapSlot(fitted);
  const width = Math.max(...lines.map((line) => line.widthEm)) * fontSize;
  const firstBaselineEm = Math.max(0, lineHeight - ascentEm - descentEm) / 2 + ascentEm;

  return {
    field: slot.field,
    fontId,
    color: slot.color,
    fontSize,
    letterSpacing: trackingEm * fontSize,
    textAnchor: isCentered ? 'middle' : 'start',
    lines: lines.map(({ text }, index) => ({
      text,
      x: isCentered ? center.x : box.x,
      y: top + (firstBaselineEm + index * lineHeight) * fontSize,
    })),
    bounds: {
      x: isCentered ? center.x - width / 2 : box.x,
      y: top,
      width,
      height: getSlotHeight(fitted),
    },
    transform: rotation ? `rotate(${rotation} ${center.x} ${center.y})` : undefined,
  };
}

function stackSlots(slots: FittedSlot[], block: TextBlock): SlotLayout[] {
  const stackTop = block.box.y + (block.box.height - getStackHeight(slots)) / 2;
  return slots.map((slot, index) =>
    positionSlot(slot, block, stackTop + getStackHeight(slots.slice(0, index)) + slot.marginTop),
  );
}

function fitText({ box, slots }: TextBlock, text: CardText, title?: FittedSlot): FittedSlot[] {
  const measuredSlots = slots
    .map((slot) => measureSlot(slot, text[slot.field] ?? '', box.width))
    .filter(({ paragraphs }) => paragraphs.length > 0);
  return fitBlock(measuredSlots, { box, title });
}

/** Wraps, shrinks and positions the non-empty slots of a card, for the phone and the server. */
export function layoutCardText(textBlocks: TextBlock[], text: CardText): SlotLayout[] {
  // The title's block is fitted first, because the title's size limits the other blocks.
  const titleBlock = textBlocks.find(({ slots }) => slots.some(({ field }) => field === 'title'));
  const titleBlockSlots = titleBlock ? fitText(titleBlock, text) : [];
  const title = titleBlockSlots.find(({ measured }) => measured.slot.field === 'title');

  return textBlocks.flatMap((block) =>
    stackSlots(block === titleBlock ? titleBlockSlots : fitText(block, text, title), block),
  );
}
