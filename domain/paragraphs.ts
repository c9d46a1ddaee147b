export interface ParagraphOptions {
  maxParagraphCount?: number;
  /** Keeps one empty paragraph between stanzas, if `maxParagraphCount` has room for all of them. */
  keepsBlankLines?: boolean;
}

export const NO_BREAK_SPACE = '\u00A0';

/** Further line breaks become spaces, so that they cannot shrink a whole block to nothing. */
const DEFAULT_MAX_PARAGRAPH_COUNT = 6;

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;
const SPACES = /[\s\p{Cc}]+/gu;
const SINGLE_NO_BREAK_SPACE = /^[\u00A0\u202F]$/;
/** Decorative keyboards type these mathematical letters, which no card font has. */
const STYLED_LETTERS = /[\u{1D400}-\u{1D7FF}]+/gu;
const TIME_WITH_PERIOD = /(\d) ([ap]m)\b/gi;
const WORD_WITH_SHORT_NUMBER = /(\p{L}) (\d{1,2})(?=[ ,!]|$)/gu;

/** Collapses spaces, and keeps phrases such as "3 pm", "May 6" and "turns 5" on one line. */
function normalizeSpaces(paragraph: string): string {
  return paragraph
    .replace(SPACES, (spaces) => (SINGLE_NO_BREAK_SPACE.test(spaces) ? NO_BREAK_SPACE : ' '))
    .trim()
    .replace(TIME_WITH_PERIOD, `$1${NO_BREAK_SPACE}$2`)
    .replace(WORD_WITH_SHORT_NUMBER, `$1${NO_BREAK_SPACE}$2`);
}

/** Reduces each run of empty lines to one, and removes those at the start and the end. */
function collapseEmptyLines(lines: string[]): string[] {
  const collapsedLines = lines.filter((line, index) => line || lines[index - 1]);
  return collapsedLines.at(-1) ? collapsedLines : collapsedLines.slice(0, -1);
}

/** Splits `text` at its typed line breaks. By default, it omits blank lines. */
export function splitParagraphs(
  text: string,
  { maxParagraphCount = DEFAULT_MAX_PARAGRAPH_COUNT, keepsBlankLines }: ParagraphOptions,
): string[] {
  const typedLines = text
    .normalize('NFC')
    .replace(STYLED_LETTERS, (letters) => letters.normalize('NFKC'))
    .split(LINE_BREAK)
    .map((line) => (VISIBLE_CHARACTER.test(line) ? line : ''));
  const spacedLines = collapseEmptyLines(typedLines);
  const lines =
    keepsBlankLines && spacedLines.length <= maxParagraphCount
      ? spacedLines
      : typedLines.filter(Boolean);
  const lastIndex = maxParagraphCount - 1;
  const paragraphs =
    lines.length > maxParagraphCount
      ? [...lines.slice(0, lastIndex), lines.slice(lastIndex).join(' ')]
      : lines;
  return paragraphs.map(normalizeSpaces);
}
