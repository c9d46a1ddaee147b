import { isEmoji } from './graphemes';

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
  if (next === ' ') return false;
  if (previous === ' ') return true;
  if (NO_BREAK_BEFORE.test(next) || NO_BREAK_AFTER.test(previous)) return false;
  if (DASH.test(previous)) return !DIGIT.test(next);
  return IDEOGRAPHIC.test(previous + next) || (isEmoji(previous) && isEmoji(next));
}

function splitWords(graphemes: string[]): string[][] {
  const words: string[][] = [];
  let previous = '';
  for (const grapheme of graphemes) {
    const word = words.at(-1);
    if (!word || canBreakBetween(previous, grapheme)) words.push([grapheme]);
    else word.push(grapheme);
    previous = grapheme;
  }
  return words;
}

/** Splits the graphemes of one paragraph at its line break opportunities. */
export function splitSegments(
  graphemes: string[],
  { measureAdvance, maxWordWidthEm }: SegmentOptions,
): Segment[] {
  let offsetEm = 0;
  return splitWords(graphemes).flatMap((word) => {
    const wordSegment = { text: word.join(''), startEm: offsetEm, endEm: offsetEm };
    const graphemeSegments: Segment[] = [];
    for (const grapheme of word) {
      const startEm = offsetEm;
      offsetEm += measureAdvance(grapheme);
      const previous = graphemeSegments.at(-1);
      if (previous && grapheme === ' ') {
        previous.text += grapheme;
      } else {
        graphemeSegments.push({ text: grapheme, startEm, endEm: offsetEm });
        wordSegment.endEm = offsetEm;
      }
    }
    const isTooWide = wordSegment.endEm - wordSegment.startEm > maxWordWidthEm;
    return isTooWide ? graphemeSegments : wordSegment;
  });
}
