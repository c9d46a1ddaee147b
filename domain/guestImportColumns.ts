import type { Channel } from './contactChannels';
import {
  containsAddress,
  findAddresses,
  isPlaceholder,
  splitAroundAddresses,
} from './guestImportAddresses';
import { isAddressColumn, isNameColumn, readHeader, type Column } from './guestImportHeaders';
import { isChatLine } from './guestImportLines';
import { cleanName, hasLetter, removeMarkup, scoreName } from './guestImportNames';
import type { Row } from './guestImportRows';

const SAMPLE_ROW_COUNT = 100;
/** A wider row is a list of people on one line. */
const MAX_COLUMN_COUNT = 300;
/** Any other English word above the only address column can be a note, as in "Bo,Later". */
const SINGLE_ADDRESS_HEADING =
  /^(?:e-?(?:mail|post)|phone|tel|mobil|[ck]onta[ck]t|add?res|num)|[^ -~]/i;

function isMajority<Item>(items: Item[], predicate: (item: Item) => boolean): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

/** Returns null unless `cell` holds addresses and no words. */
function getCellChannel(cell: string): Channel | null {
  const matches = findAddresses(cell);
  return splitAroundAddresses(cell, matches).some(hasLetter) ? null : (matches[0]?.channel ?? null);
}

function listValues(rows: Row[], index: number): string[] {
  return rows.map(({ cells }) => cells[index] ?? '').filter((cell) => !isPlaceholder(cell));
}

/** A column such as "Contact" or "Mum" can hold addresses, although its heading suggests names. */
function inferAddressColumns(columns: Column[], rows: Row[]): Column[] {
  const declaredRoles = new Set(columns.map(({ role }) => role));
  return columns.map((column) => {
    if (column.role !== 'unknown' && !isNameColumn(column)) return column;
    const channels = listValues(rows, column.index).map(getCellChannel);
    const addressChannels = channels.filter((channel) => channel !== null);
    const [role] = addressChannels;
    const hasAddresses = role && addressChannels.length * 2 >= channels.length;
    return hasAddresses && !declaredRoles.has(role) ? { ...column, role } : column;
  });
}

/** Takes the column that is most like names, or two adjacent columns of single words. */
function inferNameColumns(columns: Column[], rows: Row[]): Column[] {
  const values = columns.map(({ role, index }) =>
    role === 'unknown' ? listValues(rows, index).map(removeMarkup).map(cleanName) : [],
  );
  const scores = values.map((names) =>
    [...new Set(names)].reduce((total, name) => total + scoreName(name), 0),
  );
  const bestScore = Math.max(0, ...scores);
  if (bestScore === 0) return columns;
  const bestIndex = scores.indexOf(bestScore);
  const typicalScore = Math.max(...(values[bestIndex] ?? []).map(scoreName));

  function isNamePart(index: number): boolean {
    const names = values[index] ?? [];
    return (
      names.length * 2 >= rows.length &&
      isMajority(names, (name) => scoreName(name) >= typicalScore && name.length > 1) &&
      !isMajority(names, (name) => name.includes(' '))
    );
  }

  const pairIndex = [bestIndex - 1, bestIndex].find(
    (index) => isNamePart(index) && isNamePart(index + 1),
  );
  const roles: Record<number, Column['role']> =
    pairIndex === undefined
      ? { [bestIndex]: 'fullName' }
      : { [pairIndex]: 'firstName', [pairIndex + 1]: 'lastName' };
  return columns.map((column) => ({ ...column, role: roles[column.index] ?? column.role }));
}

/** Assigns roles by heading and then by content. Returns no columns if `rows` is free text. */
export function detectColumns(headerCells: string[], rows: Row[]): Column[] {
  const sampleRows = rows
    .filter(({ text }) => /[@\d]/.test(text))
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(({ text }) => containsAddress(text) && !isChatLine(text));
  const columnCount = Math.max(headerCells.length, ...sampleRows.map(({ cells }) => cells.length));
  if (columnCount < 2 || columnCount > MAX_COLUMN_COUNT) return [];
  const headings = Array.from({ length: columnCount }, (_, index) => headerCells[index] ?? '');
  const columns = inferAddressColumns(readHeader(headings), sampleRows);
  if (!columns.some(isAddressColumn)) return headerCells.length > 0 ? columns : [];
  return columns.some(isNameColumn) ? columns : inferNameColumns(columns, sampleRows);
}

/** True if `cells` has a different label above each address column, in any language. */
export function isHeaderByContent(cells: string[], columns: Column[]): boolean {
  const labels = columns.filter(isAddressColumn).map(({ index }) => cells[index] ?? '');
  const hasLabels = labels.every(
    (label) => /^[\p{L}\p{M} -]+$/u.test(label) && !isPlaceholder(label),
  );
  return (
    hasLabels &&
    new Set(labels).size === labels.length &&
    (labels.length > 1 || SINGLE_ADDRESS_HEADING.test(labels[0] ?? ''))
  );
}
