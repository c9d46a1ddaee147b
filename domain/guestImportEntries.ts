// An entry is one guest on several lines, as in a note, a chat message or a contact card.
import {
  findAddresses,
  hasConflictingAddresses,
  isPlaceholder,
  splitAroundAddresses,
  type AddressCandidate,
} from './guestImportAddresses';
import { FAX_LABEL, isKnownHeader, isLandlineLabel, MOBILE_LABEL } from './guestImportHeaders';
import { isMessageText, splitChatLine } from './guestImportLines';
import { extractName, isCapitalizedName, removeMarkup, scoreName, TITLE } from './guestImportNames';
import type { Row } from './guestImportRows';
import { normalizeSearchText } from './searchText';

interface Line {
  row: Row;
  /** A `field` has only addresses and labels, `text` has no address, and a `guest` has both. */
  type: 'field' | 'text' | 'guest';
  sender: string | undefined;
  /** Empty unless the line is text that can be a name. */
  name: string;
  label: string;
  addresses: AddressCandidate[];
}

const FIELD_LABEL =
  /^(?:(?:e?mail|address|(?:tele|i)?phone|ph|tel|number|mobile|mob|cell|whatsapp|home|work|office|main|other|fax|[cehmptw])(?: |$))+$/;
const NAME_LABEL = /^\[?(?:(?:full )?name|parent|guest|contact)[:\]]/i;
const NAME_ANNOTATION = /\([^()]*\)|\p{Extended_Pictographic}|\ufe0f/gu;
const GROUP_HEADING = /^(?:family|school|others)$|\b(?:friends|neighbou?rs|team|emails|numbers)$/i;
const GREETING = /^(?:hi|hey|hello|dear|thank|ok|okay|sure|yes|good|happy)(?:[ ,]|$)/i;
const PARENT_OF_CHILD = /['’]s? (?:m[ou]m|dad|mother|father|parents?)$/i;

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/\p{L}+/gu) ?? [];
}

function removeAnnotations(name: string): string {
  return name.replace(NAME_ANNOTATION, '').trim();
}

function readName(text: string): string {
  const name = extractName(text.replace(NAME_LABEL, ''));
  const isHeading = TITLE.test(text) || GROUP_HEADING.test(name) || isKnownHeader([name]);
  const isMessage = GREETING.test(name) || isMessageText(name);
  return isHeading || isMessage || scoreName(removeAnnotations(name)) === 0 ? '' : name;
}

function classifyRow(row: Row): Line {
  const { sender, message } = splitChatLine(row.text);
  const text = removeMarkup(message);
  const addresses = findAddresses(text);
  const label = splitAroundAddresses(text, addresses).flatMap(splitWords).join(' ');
  const line = { row, sender, addresses, name: '', label: '' };
  if (label ? FIELD_LABEL.test(label) : addresses.length > 0)
    return { ...line, type: 'field', label };
  return addresses.length > 0
    ? { ...line, type: 'guest' }
    : { ...line, type: 'text', name: readName(text) };
}

function groupLines(lines: Line[], isSameGroup: (group: Line[], line: Line) => boolean): Line[][] {
  const groups: Line[][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (group && isSameGroup(group, line)) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** Splits at each change of chat sender, and at blank lines unless the text is double-spaced. */
function splitBlocks(lines: Line[]): Line[][] {
  const getSpacing = (previous: Line | undefined, { row }: Line): number =>
    previous ? row.lineNumber - previous.row.lineNumber : Infinity;
  const minSpacing = lines.reduce(
    (spacing, line, index) => Math.min(spacing, getSpacing(lines[index - 1], line)),
    Infinity,
  );
  return groupLines(
    lines,
    (block, line) =>
      getSpacing(block.at(-1), line) === minSpacing &&
      (!line.sender || line.sender === block[0]?.sender),
  );
}

/** Returns the addresses in order of preference, or none if they can belong to several people. */
function readFields(fields: Line[]): AddressCandidate[] {
  const isLabelLine = (line: Line | undefined): line is Line => line?.addresses.length === 0;
  const labelOffset = isLabelLine(fields.at(-1)) && !isLabelLine(fields[0]) ? 1 : -1;
  const addresses = fields.flatMap((field, index) => {
    const neighbor = fields[index + labelOffset];
    const label = field.label || (isLabelLine(neighbor) ? neighbor.label : '');
    return FAX_LABEL.test(label) ? [] : field.addresses.map((address) => ({ ...address, label }));
  });
  const hasConflict = [...new Set(addresses.map(({ label }) => label))].some((label) =>
    hasConflictingAddresses(addresses.filter((address) => [label, ''].includes(address.label))),
  );
  if (hasConflict) return [];
  return [
    ...addresses.filter(({ label }) => MOBILE_LABEL.test(label)),
    ...addresses.filter(({ label }) => !MOBILE_LABEL.test(label)),
  ].map(({ channel, text, label }) => ({
    channel,
    text,
    isLandline: isLandlineLabel(channel, label),
  }));
}

/** True for "Ann Lee" and an email such as ann@, ann.lee84@ or alee@. */
function isNameInEmail(name: string, email: string): boolean {
  const [first = '', ...otherWords] = splitWords(removeAnnotations(name));
  const last = otherWords.at(-1) ?? '';
  const localPart = splitWords(email.slice(0, email.indexOf('@'))).join('');
  const spellings = [first, first + last, first.charAt(0) + last, first + last.charAt(0)];
  return localPart !== '' && spellings.includes(localPart);
}

function listNamesInEmail(textLines: Line[], addresses: AddressCandidate[]): Line[] {
  const email = addresses.find(({ channel }) => channel === 'email');
  return email ? textLines.filter(({ name }) => isNameInEmail(name, email.text)) : [];
}

/** False for text that can also be a note, and for a one-word chat message such as "Sure". */
function isCertainName({ name, sender }: Line): boolean {
  if (PARENT_OF_CHILD.test(name)) return true;
  return isCapitalizedName(removeAnnotations(name)) && (!sender || name.includes(' '));
}

/** A table's row with an empty name cell does not continue the adjacent row. */
function areTableRows(nameRow: Row, { cells }: Row): boolean {
  return cells.length === nameRow.cells.length && cells.some(isPlaceholder);
}

/** Returns whether names are above or below their addresses, or null if `runs` do not show it. */
function detectNamePosition(runs: Line[][]): 'above' | 'below' | null {
  const countEmailMatches = (offset: number): number =>
    runs.flatMap(([line], index) =>
      listNamesInEmail(runs[index + offset] ?? [], line?.type === 'field' ? line.addresses : []),
    ).length;
  if (countEmailMatches(1) > countEmailMatches(-1)) return 'below';

  const guestCount = runs.flat().filter(({ type }) => type === 'guest').length;
  const types = runs
    .filter((run) => run.some(({ name, addresses }) => name || addresses.length > 0))
    .map(([line]) => line?.type);
  // Where most guests have one line each, a name on its own is a guest without an address.
  if (guestCount > types.filter((type) => type === 'field').length) return null;
  if (types.find((type) => type !== 'guest') === 'text') return 'above';
  const isAlternating = types.every((type, index) => type === (index % 2 ? 'text' : 'field'));
  return isAlternating && types.at(-1) === 'text' ? 'below' : null;
}

function joinBlock(block: Line[]): Row[] {
  const runs = groupLines(block, ([first], { type }) => type === first?.type);
  const namePosition = detectNamePosition(runs);
  const isNameBelow = namePosition === 'below';
  const isName = block.some((line) => line.sender || isCertainName(line))
    ? isCertainName
    : ({ name }: Line): boolean => name !== '';
  const rowsByLine = new Map(block.map((line) => [line, line.row]));

  function findNameLine(textLines: Line[], addresses: AddressCandidate[]): Line | undefined {
    const matches = listNamesInEmail(textLines, addresses);
    if (matches.length === 1) return matches[0];
    const [nameLine, otherNameLine] = textLines.filter(isName);
    const isAdjacent = nameLine === textLines.at(isNameBelow ? 0 : -1);
    return namePosition && isAdjacent && !otherNameLine ? nameLine : undefined;
  }

  runs.forEach((fields, index) => {
    if (fields[0]?.type !== 'field') return;
    const addresses = readFields(fields);
    const nameLine = findNameLine(runs[index + (isNameBelow ? 1 : -1)] ?? [], addresses);
    if (!nameLine || addresses.length === 0 || areTableRows(nameLine.row, fields[0].row)) return;
    const text = [nameLine, ...fields].map(({ row }) => row.text).join(' ');
    const candidate = { name: nameLine.name, addresses };
    rowsByLine.set(nameLine, { ...nameLine.row, text, cells: [text], candidate });
    for (const field of fields) rowsByLine.delete(field);
  });
  return [...rowsByLine.values()];
}

/** Replaces the lines of each unambiguous entry by one row that has a `candidate`. */
export function joinEntryLines(rows: Row[]): Row[] {
  return splitBlocks(rows.map(classifyRow)).flatMap(joinBlock);
}
