import { LIMITS } from './limits';

export const TITLE =
  /^# |\b(?:list|guests|party|birthday|class|invit\w+|contacts|roster|directory)\b/i;
const LIST_MARKER =
  /^\s*(?:[-–—*•·◦▪‣●○☐☑✓✔✅>]+\ufe0f?\s*)?(?:\[[ x]?\]\s*|[#(]?\d{1,4}(?:[.):]| -)\s*(?=[^\d\s])|\d\d?[.)]\s+)?/;
const QUOTED_NAME = /^["“'‘]([^"“”]*)["”'’]$/;
const FORMULA_ESCAPE = /^'(?=[=+@-])/;
const ADDRESS_LABEL =
  /(?:['’]s)?(?:(?:^|[\s,;|(<[]+)(?:e-?mail|mailto|address|i?phone|ph(?=:)|tel|mobile|mob|cell|number|whatsapp|(?:https:\/\/)?wa\.me\/|(?<![a-z] )(?:home|work|[a-z](?=:))))+(?: is)?[\s.:=)\]<-]*$/i;
const PARENTHESIZED_LABEL = /\((?:[cehmw]|home|work|office|cell|mobile|e-?mail)\)/gi;
const CONJUNCTION = /^(?:and|or|&)(?: |$)/;
const LEADING_PUNCTUATION = /^[\s,;:|/<>)\].!=*~–—-]+/;
const TRAILING_PUNCTUATION = /(?:[\s,;:|/<>([=*→–—-]|(?<!\p{L}|\.)['"])+$/u;
const UNPAIRED_QUOTE = /^([^"]*)"([^"]*)$/;
const NAME_SYNTAX = /^\p{L}[\p{L}\p{M} .,'’&()"/-]*$/u;
const STATUS =
  /^(?:y|n|yes|no|maybe|true|false|going|invited|sent|pending|confirmed|declined|vegan|vegetarian)$/i;
const MAX_NAME_WORD_COUNT = 7;

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text);
}

export function removeMarkup(text: string): string {
  return text.replaceAll('**', '').replace(LIST_MARKER, '');
}

export function cleanName(text: string): string {
  const name = text.replace(/\s+/g, ' ').trim();
  return name.replace(QUOTED_NAME, '$1').replace(FORMULA_ESCAPE, '').trim();
}

/** Returns the name in the text beside an address, without labels and separators. */
export function extractName(text: string): string {
  if (!hasLetter(text)) return '';
  const compactText = text.replace(/(?:[\s;|…]|\.{3,})+/g, ' ').replace(/,[, ]+/g, ', ');
  // The patterns are quadratic, and a name of this length is rejected in any case.
  if (compactText.length > 2 * LIMITS.recipientNameLength) return compactText;
  const name = compactText
    .replace(PARENTHESIZED_LABEL, '')
    .replace(ADDRESS_LABEL, '')
    .replace(LEADING_PUNCTUATION, '')
    .replace(TRAILING_PUNCTUATION, '')
    .replace(CONJUNCTION, '')
    .replace(UNPAIRED_QUOTE, '$1$2')
    .replace(/^\(([^()]*)\)$|^\[([^[\]]*)\]$/, '$1$2');
  return cleanName(name.split(',').filter(hasLetter).join(','));
}

/** Returns 0 if `text` is no name, 1 if it can be a name or a note, and 3 for a capitalised name. */
export function scoreName(text: string): number {
  const words = text.split(' ');
  if (words.length > MAX_NAME_WORD_COUNT || !NAME_SYNTAX.test(text) || STATUS.test(text)) return 0;
  return [words[0], words.at(-1)].some((word = '') => /^\p{Ll}/u.test(word)) ? 1 : 3;
}

export function isCapitalizedName(text: string): boolean {
  return scoreName(text) > 1;
}
