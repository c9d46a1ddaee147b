import type { CardFontId } from './cardFonts';
import type { TextSlot } from './design';
import { getFontMetrics, hasAllLetters, measureGrapheme } from './fontMetrics';
import { splitGraphemes } from './graphemes';
import { splitSegments, type Segment } from './lineBreaking';
import { NO_BREAK_SPACE, splitParagraphs, type ParagraphOptions } from './paragraphs';

/** A slot with the options that no stored design has. */
export type LayoutSlot = TextSlot & ParagraphOptions;

/** A slot and its text, measured once for every font size. */
export interface MeasuredSlot {
  slot: TextSlot;
  fontId: CardFontId | null;
  minFontSize: number;
  trackingEm: number;
  lineHeight: number;
  ascentEm: number;
  descentEm: number;
  ellipsisWidthEm: number;
  widestSegmentEm: number;
  paragraphs: Segment[][];
}

export const ELLIPSIS = '…';

const MIN_TITLE_FONT_SIZE = 28;
const MIN_DETAIL_FONT_SIZE = 18;
/** A word is split rather than shrunk below this fraction of the slot's font size. */
const MIN_WHOLE_WORD_SCALE = 0.4;
/** Leaves room for the stacked marks of Vietnamese, Thai and Indic scripts. */
const MIN_FALLBACK_LINE_HEIGHT = 1.3;

/** The Unicode blocks from Arabic to Myanmar, whose letters join or stack. */
const JOINING_SCRIPT = /[\u0600-\u109F]/;

export function measureSlot(slot: LayoutSlot, text: string, boxWidth: number): MeasuredSlot {
  const paragraphs = splitParagraphs(slot.isUppercase ? text.toUpperCase() : text, slot).map(
    splitGraphemes,
  );
  const isCovered = paragraphs.every((graphemes) => hasAllLetters(slot.fontId, graphemes));
  const fontId = isCovered ? slot.fontId : null;
  const metrics = getFontMetrics(fontId);
  const trackingEm = JOINING_SCRIPT.test(text) ? 0 : (slot.trackingEm ?? 0);
  const measureAdvance = (grapheme: string): number =>
    measureGrapheme(grapheme === NO_BREAK_SPACE ? ' ' : grapheme, metrics) + trackingEm;

  const minFontSize = Math.min(
    slot.fontSize,
    slot.field === 'title' ? MIN_TITLE_FONT_SIZE : MIN_DETAIL_FONT_SIZE,
  );
  const maxWordWidthEm = boxWidth / Math.max(minFontSize, slot.fontSize * MIN_WHOLE_WORD_SCALE);
  const segments = paragraphs.map((graphemes) =>
    splitSegments(graphemes, { measureAdvance, maxWordWidthEm }),
  );
  return {
    slot,
    fontId,
    minFontSize,
    trackingEm,
    lineHeight: isCovered ? slot.lineHeight : Math.max(slot.lineHeight, MIN_FALLBACK_LINE_HEIGHT),
    ascentEm: metrics.ascentEm,
    descentEm: isCovered && slot.isUppercase ? 0 : metrics.descentEm,
    ellipsisWidthEm: measureAdvance(ELLIPSIS),
    widestSegmentEm: Math.max(0, ...segments.flat().map(({ startEm, endEm }) => endEm - startEm)),
    paragraphs: segments,
  };
}
