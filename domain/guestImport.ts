import type { Channel } from './contactChannels';
import {
  containsAddress,
  normalizeAddress,
  SCIENTIFIC_NOTATION,
  type AddressCandidate,
  type GuestCandidate,
} from './guestImportAddresses';
import { readRow } from './guestImportCells';
import { detectColumns, isHeaderByContent } from './guestImportColumns';
import { joinEntryLines } from './guestImportEntries';
import { isKnownHeader } from './guestImportHeaders';
import { TITLE } from './guestImportNames';
import { splitRows, type Row } from './guestImportRows';
import { LIMITS } from './limits';
import { resolveChannel, type NewRecipient } from './recipient';
import { addRecipients } from './recipientMerging';

export type RejectionReason =
  | 'noAddress'
  | 'invalidEmail'
  | 'invalidPhone'
  /** A spreadsheet rounded the number, as in 1.20256E+10. */
  | 'phoneAsNumber'
  /** One name has several emails or numbers, or the address is part of a sentence. */
  | 'ambiguous'
  /** The whole text or one name is over its limit. */
  | 'tooLong'
  /** Another file format, or text that was decoded with the wrong encoding. */
  | 'unreadable';

export interface RejectedRow {
  lineNumber: number;
  /** Empty if the whole input is rejected. */
  text: string;
  reason: RejectionReason;
}

export interface GuestImport {
  guests: NewRecipient[];
  rejectedRows: RejectedRow[];
}

interface Section {
  headerCells: string[];
  rows: Row[];
}

interface Validation {
  guest?: NewRecipient;
  hasLandline?: boolean;
  reason?: RejectionReason;
}

const UNREADABLE_SIGNATURES = [
  'PK\u0003\u0004',
  '%PDF-',
  '{\\rtf',
  'BEGIN:VCARD',
  '\ufffd\ufffd',
  'ÿþ',
  'þÿ',
];
const JSON_START = /^\s*(?:\[\s*)?\{\s*"/;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Removes the title and an unrecognised header from the rows before the first known header. */
function createLeadingSection(rows: Row[], precedesHeader: boolean): Section {
  const dataIndex = rows.findIndex(({ text }) => containsAddress(text));
  if (dataIndex < 0) return { headerCells: [], rows: precedesHeader ? [] : rows };
  const headerIndex = rows
    .slice(0, dataIndex)
    .findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const header = rows[headerIndex];
  const hasTitle = dataIndex > 0 && headerIndex !== 0 && TITLE.test(rows[0]?.text ?? '');
  const bodyRows = rows.slice(hasTitle ? 1 : 0);
  return header && isHeaderByContent(header.cells, detectColumns([], rows))
    ? { headerCells: header.cells, rows: bodyRows.filter((row) => row !== header) }
    : { headerCells: [], rows: bodyRows };
}

function isHeaderRow({ text, cells }: Row): boolean {
  return !containsAddress(text) && isKnownHeader(cells);
}

/** Starts a section at each header, because lists that are pasted together each have their own. */
function splitSections(rows: Row[]): Section[] {
  const leadingRows: Row[] = [];
  const sections: Section[] = [];
  for (const row of rows) {
    const currentRows = sections.at(-1)?.rows ?? leadingRows;
    if (!isHeaderRow(row)) currentRows.push(row);
    else if (row.cells.filter(Boolean).length > 1)
      sections.push({ headerCells: row.cells, rows: [] });
    // A single heading, such as "Mobile", can be the label of an address in an entry.
    else if (sections.length === 0) leadingRows.push(row);
  }
  const joinedRows = joinEntryLines(leadingRows).filter((row) => !isHeaderRow(row));
  return [createLeadingSection(joinedRows, sections.length > 0), ...sections];
}

function getInvalidReason({ channel, text }: AddressCandidate): RejectionReason {
  if (text.includes(REPLACEMENT_CHARACTER)) return 'unreadable';
  if (channel === 'email') return 'invalidEmail';
  return SCIENTIFIC_NOTATION.test(text) ? 'phoneAsNumber' : 'invalidPhone';
}

function validateCandidate(
  { name, addresses, isAmbiguous }: GuestCandidate,
  region: string | null,
): Validation {
  if (name.includes(REPLACEMENT_CHARACTER)) return { reason: 'unreadable' };
  if (isAmbiguous) return { reason: 'ambiguous' };
  if (name.length > LIMITS.recipientNameLength) return { reason: 'tooLong' };
  const values: Record<Channel, string | null> = { email: null, sms: null };
  const validation: Validation = {};
  for (const address of addresses) {
    if (values[address.channel]) continue;
    values[address.channel] = normalizeAddress(address, region);
    if (!values[address.channel]) validation.reason ??= getInvalidReason(address);
    else if (address.isLandline) validation.hasLandline = true;
  }
  if (!values.email && !values.sms) return validation;
  const fields = { name, email: values.email, phoneE164: values.sms };
  return { ...validation, guest: { ...fields, channel: resolveChannel(fields, 'email') } };
}

/** Drops a landline that would merge people who have different email addresses. */
function removeSharedLandlines(validations: Validation[]): NewRecipient[] {
  const emailsByPhone = new Map<string | null, Set<string | null>>();
  for (const { email, phoneE164 } of validations.flatMap(({ guest }) => guest ?? [])) {
    const emails = emailsByPhone.get(phoneE164) ?? new Set();
    emailsByPhone.set(phoneE164, emails.add(email));
  }
  return validations.flatMap(({ guest, hasLandline }) => {
    if (!guest) return [];
    const isShared = (emailsByPhone.get(guest.phoneE164)?.size ?? 0) > 1;
    return hasLandline && isShared && guest.email ? { ...guest, phoneE164: null } : guest;
  });
}

function mergeGuests(guests: NewRecipient[]): NewRecipient[] {
  const additions = guests.map((guest, index) => ({ ...guest, id: String(index) }));
  return addRecipients([], additions).recipients.map(({ id, ...guest }) => guest);
}

function rejectInput(reason: RejectionReason): GuestImport {
  return { guests: [], rejectedRows: [{ lineNumber: 1, text: '', reason }] };
}

/**
 * Parses a CSV file or a pasted list. `region` applies to numbers without a country code. A row
 * with one valid and one invalid address gives both a guest and a rejected row.
 */
export function parseGuestList(text: string, region: string | null): GuestImport {
  if (text.length > LIMITS.importLength) return rejectInput('tooLong');
  if (
    text.includes('\0') ||
    JSON_START.test(text) ||
    UNREADABLE_SIGNATURES.some((signature) => text.trimStart().startsWith(signature))
  ) {
    return rejectInput('unreadable');
  }
  const validations: Validation[] = [];
  const rejectedRows: RejectedRow[] = [];
  for (const { headerCells, rows } of splitSections(splitRows(text))) {
    const columns = rows.length > 0 ? detectColumns(headerCells, rows) : [];
    for (const row of rows) {
      const { lineNumber } = row;
      const candidates = row.candidate
        ? [row.candidate]
        : readRow(row, columns, headerCells.length);
      if (candidates.length === 0) {
        const reason = row.text.includes(REPLACEMENT_CHARACTER) ? 'unreadable' : 'noAddress';
        rejectedRows.push({ lineNumber, text: row.text, reason });
      }
      for (const candidate of candidates) {
        const validation = validateCandidate(candidate, region);
        const { reason } = validation;
        validations.push(validation);
        if (reason)
          rejectedRows.push({ lineNumber, text: candidate.sourceText ?? row.text, reason });
      }
    }
  }
  return { guests: mergeGuests(removeSharedLandlines(validations)), rejectedRows };
}
