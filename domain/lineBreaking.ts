import { isEmoji, splitGraphemes } from './graphemes';

/** The text between two line break opportunities, with its position in the unwrapped paragraph. */
export interface Segment {
  /** Includes the space that follows it. */
  text: string;
  startEm: number;
  /** Excludes the space that follows it. */
  endEm: number;
}

interface SegmentOptions {
  measureAdvance: (grapheme: string) => number;
  /** A wider word can break between any two graphemes. */
  maxWordWidthEm: number;
}

/** Korean is absent because it breaks at spaces. */
const IDEOGRAPHIC = /[\p{sc=Han}\u3001-\u30FF\uFF01-\uFF9F]/u;
const NO_BREAK_BEFORE =
  /^[-!),.:;?\]’”…\u00A0、。々〉》」』】〕・ー！），．：；？～ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
const NO_BREAK_AFTER = /[([‘“\u00A0〈《「『【〔（]$/;
const DASH = /[-–—]/;
const DIGIT = /\d/;

function canBreakBetween(previous: string, next: string): boolean {
  if (previous === ' ') return true;
  if (NO_BREAK_BEFORE.test(next) || NO_BREAK_AFTER.test(previous)) return false;
  if (DASH.test(previous)) return !DIGIT.test(next);
  return IDEOGRAPHIC.test(previous + next) || (isEmoji(previous) && isEmoji(next));
}

/** Joins each grapheme to the previous segment, unless `canBreak` allows a break before it. */
function groupGraphemes(
  graphemes: Segment[],
  canBreak: (previous: string, next: string) => boolean,
): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  let previousText = '';
  for (const { text, startEm, endEm } of graphemes) {
    if (segment && text === ' ') {
      segment.text += text;
    } else if (segment && !canBreak(previousText, text)) {
      segment.text += text;
      segment.endEm = endEm;
    } else {
      segment = { text, startEm, endEm };
      segments.push(segment);
    }
    previousText = text;
  }
  return segments;
}

/** Splits the graphemes of one paragraph at its line break opportunities. */
export function splitSegments(
  graphemes: string[],
  { measureAdvance, maxWordWidthEm }: SegmentOptions,
): Segment[] {
  const measureGraphemes = (texts: string[], originEm: number): Segment[] => {
    let endEm = originEm;
    return texts.map((text) => {
      const startEm = endEm;
      endEm += measureAdvance(text);
      return { text, startEm, endEm };
    });
  };

  return groupGraphemes(measureGraphemes(graphemes, 0), canBreakBetween).flatMap((word) =>
    word.endEm - word.startEm > maxWordWidthEm
      ? groupGraphemes(measureGraphemes(splitGraphemes(word.text), word.startEm), () => true)
      : word,
  );
}
