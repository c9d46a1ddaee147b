import Papa from 'papaparse';
import { containsAddress, type GuestCandidate } from './guestImportAddresses';
import { unwrapMailboxLists } from './guestImportWrapping';

export interface Row {
  /** The 1-based line on which the row starts. */
  lineNumber: number;
  text: string;
  cells: string[];
  /** Set if the row was joined from the lines of one guest. */
  candidate?: GuestCandidate;
}

/** In order of precedence, for delimiters that occur on equally many lines. */
const DELIMITERS = ['\t', '|', ';', ','];
const DELIMITER_DIRECTIVE = /^"?sep=(.)"?[,;\s]*$/i;
const SAMPLE_LENGTH = 50_000;
const MAX_LINES_PER_ROW = 200;
/** Excludes the joiners U+200C and U+200D, which are part of some names. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const COMPATIBILITY_CHARACTERS = /[\u00a0\u2000-\u200a\u202f\u3000\uff01-\uff5e]/g;
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
const EMPTY_ROW = /^[\s\p{Cc},;|:"=_`-]*$/u;

function detectDelimiter(lines: string[]): string {
  const sampleLines = lines
    .join('\n')
    .slice(0, SAMPLE_LENGTH)
    .replace(/"[^"\n]*"/g, '')
    .split('\n');
  const lineCounts = DELIMITERS.map(
    (delimiter) => sampleLines.filter((line) => line.trim().includes(delimiter)).length,
  );
  return DELIMITERS[lineCounts.indexOf(Math.max(...lineCounts))] ?? ',';
}

/** Returns null unless `text` is exactly one well-formed CSV record. */
function parseCells(text: string, delimiter: string): string[] | null {
  if (!text.includes('"')) return text.split(delimiter);
  const record = text.replaceAll(`${delimiter} "`, `${delimiter}"`).replace(/^ +/, '').trimEnd();
  const { data, errors } = Papa.parse<string[]>(record, { delimiter, newline: '\n' });
  return errors.length === 0 && data.length === 1 ? (data[0] ?? null) : null;
}

function hasUnpairedQuote(line: string): boolean {
  return line.split('"').length % 2 === 0;
}

/** Joins lines only into a well-formed record, so that a stray quote cannot consume later rows. */
function readRecord(lines: string[], startIndex: number, delimiter: string): string[] {
  const line = lines[startIndex] ?? '';
  if (!hasUnpairedQuote(line)) return [line];
  const nextLines = lines.slice(startIndex + 1, startIndex + MAX_LINES_PER_ROW);
  const record = [line, ...nextLines.slice(0, nextLines.findIndex(hasUnpairedQuote) + 1)];
  const cellCount = line.split(delimiter).length;
  const containsOtherRow =
    containsAddress(line) &&
    record
      .slice(1)
      .some(
        (nextLine) => nextLine.split(delimiter).length === cellCount && containsAddress(nextLine),
      );
  return !containsOtherRow && parseCells(record.join('\n'), delimiter) ? record : [line];
}

/** Returns the rows that have content. */
export function splitRows(input: string): Row[] {
  const normalizedInput = input
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(COMPATIBILITY_CHARACTERS, (character) => character.normalize('NFKC'));
  const lines = unwrapMailboxLists(normalizedInput.split(LINE_BREAK));
  const declaredDelimiter = DELIMITER_DIRECTIVE.exec(lines[0] ?? '')?.[1];
  const delimiter = declaredDelimiter ?? detectDelimiter(lines);
  const rows: Row[] = [];
  let index = declaredDelimiter ? 1 : 0;
  while (index < lines.length) {
    const record = readRecord(lines, index, delimiter);
    const text = record.join('\n');
    if (!EMPTY_ROW.test(text)) {
      const cells = parseCells(text, delimiter) ?? text.replaceAll('"', '').split(delimiter);
      rows.push({
        lineNumber: index + 1,
        text: text.trim(),
        cells: cells.map((cell) => cell.trim()),
      });
    }
    index += record.length;
  }
  return rows;
}
