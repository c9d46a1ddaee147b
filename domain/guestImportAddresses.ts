import { normalizeEmail, normalizePhone, type Channel } from './contactChannels';

/** Text that is meant as an address, and is not validated yet. */
export interface AddressCandidate {
  channel: Channel;
  text: string;
  isLandline?: boolean;
}

export interface AddressMatch extends AddressCandidate {
  start: number;
  end: number;
}

/** One person in a row. `addresses` is in order of preference. */
export interface GuestCandidate {
  name: string;
  addresses: AddressCandidate[];
  isAmbiguous?: boolean;
  /** This person's part of a line that lists several people. */
  sourceText?: string;
}

export const SCIENTIFIC_NOTATION = /\b\d(?:[.,]\d+)?e\+?(?:0?[6-9]|1\d)\b/i;
const EMAIL_CHARACTER = /[^\s<>()[\],;:"“”|/–—•]/.source;
/** The lookbehind keeps the search linear in a long word. A mention such as "@Sam" is no match. */
const EMAIL = `(?<!${EMAIL_CHARACTER})(?:${EMAIL_CHARACTER}+@|@ ?[\\w-]+\\.(?=\\w))${EMAIL_CHARACTER}*`;
/** A slash can follow an area code. After the seventh digit it separates two numbers. */
const PHONE =
  /(?:\(?\+ ?)?\(?\d(?:[ ()./\u2010-\u2015-]{0,3}\d){6}(?:[ ().\u2010-\u2015-]{0,3}\d){0,30}(?: ?(?:x|ext\.?) ?\d{1,6})?(?![\w.+-]{0,64}@)/;
const ADDRESS = new RegExp(`(${EMAIL})|${SCIENTIFIC_NOTATION.source}|${PHONE.source}`, 'gi');
const NON_PHONE_NUMBERS = [
  /[0-3]?\d[./-][0-3]?\d[./-](?:19|20)?\d\d/,
  /(?:19|20)\d\d[./-][01]?\d[./-][0-3]?\d/,
  /20\d\d ?[/–-] ?20\d\d/,
  /\d\d?:\d\d/,
  /\d\d? (?:adult|kid|child|guest|people)/,
];
const NON_PHONE_NUMBER = new RegExp(
  `(?<![\\w.+@/-])(?:${NON_PHONE_NUMBERS.map(({ source }) => source).join('|')})(?![./-]?\\d|[\\w.+-]{0,64}@)`,
  'gi',
);
const PLACEHOLDER =
  /^(?:[^\p{L}\d]*|#?n\/?a|none|null|nan|nil|unknown|missing|tb[acd]|x|0|yes|not?(?: \D*)?)$/iu;

export function findAddresses(text: string): AddressMatch[] {
  if (!/[@\d]/.test(text)) return [];
  const maskedText = text.replace(NON_PHONE_NUMBER, (match) => ';'.repeat(match.length));
  return [...maskedText.matchAll(ADDRESS)].map((match) => ({
    channel: match[1] ? 'email' : 'sms',
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function containsAddress(text: string): boolean {
  return findAddresses(text).length > 0;
}

/** Returns the text before each of `matches`, and then the text after the last one. */
export function splitAroundAddresses(text: string, matches: AddressMatch[]): string[] {
  return [0, ...matches.map(({ end }) => end)].map((start, index) =>
    text.slice(start, matches[index]?.start),
  );
}

export function hasConflictingAddresses(addresses: AddressCandidate[]): boolean {
  const texts = new Set(addresses.map(({ text }) => text.toLowerCase()));
  return texts.size > new Set(addresses.map(({ channel }) => channel)).size;
}

/** True for an empty cell, and for text such as "n/a" that stands for one. */
export function isPlaceholder(cell: string): boolean {
  return PLACEHOLDER.test(cell);
}

/** Also removes chat markup, a spreadsheet's text prefix and the ".0" of a numeric cell. */
export function normalizeAddress(
  { channel, text }: AddressCandidate,
  region: string | null,
): string | null {
  return channel === 'email'
    ? normalizeEmail(text.replace(/^['‘*]|[^\p{L}\d]{1,8}$/gu, ''))
    : normalizePhone(text.replace(/^(\d+)\.00?$/, '$1'), region);
}
