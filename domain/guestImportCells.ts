import type { Channel } from './contactChannels';
import {
  containsAddress,
  findAddresses,
  hasConflictingAddresses,
  isPlaceholder,
  splitAroundAddresses,
  type AddressCandidate,
  type GuestCandidate,
} from './guestImportAddresses';
import {
  FAX_LABEL,
  isAddressColumn,
  isLandlineLabel,
  isNameColumn,
  MOBILE_LABEL,
  type Column,
  type NameOwner,
  type NamePart,
} from './guestImportHeaders';
import { isChatLine, readLine } from './guestImportLines';
import { cleanName, extractName, isCapitalizedName, removeMarkup } from './guestImportNames';
import type { Row } from './guestImportRows';
import { normalizeSearchText } from './searchText';

/** Google Contacts writes this between a contact's values in one cell. */
const VALUE_SEPARATOR = ':::';
const NAME_PARTS: NamePart[] = ['firstName', 'middleName', 'lastName', 'fullName'];

interface CellValue {
  addresses: AddressCandidate[];
  /** The lowest rank is preferred. */
  rank: number;
}

function readAddresses(text: string, channel: Channel): AddressCandidate[] {
  if (isPlaceholder(text)) return [];
  const matches = findAddresses(text);
  // "ann lee@example.com" is a mistyped address, and must not be read as "lee@example.com".
  const isMistypedEmail =
    matches.length === 1 &&
    matches[0]?.channel === 'email' &&
    !text.includes('<') &&
    splitAroundAddresses(text, matches).some((part) => extractName(part.replace(/\([^()]*\)/, '')));
  return matches.length === 0 || isMistypedEmail ? [{ channel, text }] : matches;
}

function readAddressCell(cells: string[], column: Column, columns: Column[]): CellValue[] {
  const cell = cells[column.index];
  if (!cell || !isAddressColumn(column)) return [];
  const labelColumn = columns.find(
    ({ role, heading }) =>
      role === 'label' &&
      heading.replace(/ (?:type|label)$/, '') === column.heading.replace(/ value$/, ''),
  );
  const label = normalizeSearchText(cells[labelColumn?.index ?? -1] ?? column.heading);
  if (FAX_LABEL.test(label)) return [];
  const isMobile = MOBILE_LABEL.test(label);
  const isLandline = isLandlineLabel(column.role, label);
  const rank = (column.owner === 'child' ? 3 : 0) + Number(isLandline) - Number(isMobile);
  return cell.split(VALUE_SEPARATOR).map((value) => ({
    rank,
    addresses: readAddresses(value.trim(), column.role).map((match) => ({ ...match, isLandline })),
  }));
}

function readNameCell(cell: string): string {
  if (containsAddress(cell)) return readLine(cell)[0]?.name ?? '';
  return cleanName(removeMarkup(cell));
}

function joinNameParts(cells: string[], columns: Column[]): string {
  const [first = '', middle = '', last = '', full = ''] = NAME_PARTS.map((part) => {
    const filledColumns = columns.filter(({ role, index }) => role === part && cells[index]);
    const column =
      filledColumns.find(({ heading }) => heading.includes('name')) ??
      filledColumns.find(({ index }) => /\D/.test(cells[index] ?? ''));
    return column ? readNameCell(cells[column.index] ?? '') : '';
  });
  // Beside only one of the other parts, as in "Name, Surname", "Name" is the missing part.
  const isComplete = (first && last) || ` ${full} `.includes(` ${first || last} `);
  return full && isComplete ? full : [first, middle, full, last].filter(Boolean).join(' ');
}

/** Prefers the parent's name. Without one, the guest is listed under the child's name. */
function readName(cells: string[], columns: Column[], personNumber: number): string {
  function readOwnerName(owner: NameOwner, number: number): string {
    const ownerColumns = columns.filter(
      (column) => column.owner === owner && column.personNumber === number,
    );
    return joinNameParts(cells, ownerColumns);
  }
  return (
    readOwnerName('parent', personNumber) ||
    readOwnerName('unspecified', personNumber) ||
    readOwnerName('child', 1) ||
    readOwnerName('unspecified', 1)
  );
}

function readCells(cells: string[], columns: Column[]): GuestCandidate[] {
  const addressColumns = columns.filter(isAddressColumn);
  const nameColumns = columns.filter(isNameColumn);
  return [...new Set(addressColumns.map(({ personNumber }) => personNumber))]
    .map((personNumber) => {
      const personColumns = addressColumns.filter((column) => column.personNumber === personNumber);
      const values = personColumns
        .flatMap((column) => readAddressCell(cells, column, columns))
        .sort((first, second) => first.rank - second.rank);
      const mailbox = personColumns
        .map(({ index }) => cells[index])
        .find((cell) => cell?.endsWith('>'));
      return {
        name: readName(cells, nameColumns, personNumber) || readNameCell(mailbox ?? ''),
        addresses: values.flatMap(({ addresses }) => addresses),
        isAmbiguous: values.some(({ addresses }) => hasConflictingAddresses(addresses)),
      };
    })
    .filter(({ addresses }) => addresses.length > 0);
}

/** Inferred columns apply only to a row that has one person's addresses, all in address columns. */
function matchesInferredColumns({ cells, text }: Row, columns: Column[]): boolean {
  const nameCells = columns.filter(isNameColumn).map(({ index }) => cells[index]);
  const isTypedWithComma = nameCells.length > 1 && text.includes(nameCells.join(', '));
  if (nameCells.length === 0 || isTypedWithComma) return false;
  const matchesByCell = cells.map(findAddresses);
  const addressIndexes = matchesByCell.flatMap((matches, index) => (matches[0] ? index : []));
  const isAligned = cells.every((cell, index) => {
    const column = columns[index];
    const match = matchesByCell[index]?.[0];
    if (!column || isNameColumn(column)) return !match;
    if (match) return isAddressColumn(column) && !extractName(cell.slice(0, match.start));
    const isBetweenAddresses =
      index > (addressIndexes[0] ?? 0) && addressIndexes.includes(index + 1);
    const isName = isCapitalizedName(cell) && !isPlaceholder(cell);
    return !(isName && (isAddressColumn(column) || isBetweenAddresses));
  });
  return isAligned && !hasConflictingAddresses(matchesByCell.flat());
}

/** Reads `row` by `columns` if it matches them, and as free text otherwise. */
export function readRow(row: Row, columns: Column[], headingCount: number): GuestCandidate[] {
  const { cells, text } = row;
  if (columns.length === 0 || cells.length === 1 || isChatLine(text)) return readLine(text);
  if (headingCount === 0) {
    return matchesInferredColumns(row, columns) ? readCells(cells, columns) : readLine(text);
  }
  const candidates = readCells(cells, columns);
  const addressTexts = new Set(
    candidates.flatMap(({ addresses }) => addresses.map((address) => address.text.toLowerCase())),
  );
  const nameCells = columns.filter(isNameColumn).map(({ index }) => cells[index] ?? '');
  const hasUnreadAddress = [...nameCells, ...cells.slice(headingCount)]
    .flatMap(findAddresses)
    .some((address) => !addressTexts.has(address.text.toLowerCase()));
  const isShifted =
    cells.length > headingCount &&
    [...addressTexts].some((address) => /^[\p{L} ]+$/u.test(address));
  if (!hasUnreadAddress && !isShifted) return candidates;
  const cellCandidates = cells.flatMap((cell) => cell.split('\n')).flatMap(readLine);
  return cellCandidates.every(({ name }) => name)
    ? cellCandidates
    : text.split('\n').flatMap(readLine);
}
