import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { LIMITS } from './limits';

export const CHANNELS = ['email', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];

/** Zero-width and direction marks, which address books and chat apps add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** The name can repeat the address. An `@` before a separator or a further word means a list. */
const NAME_AND_ADDRESS = /^[^<>@]*(?:@[^<>\s,;]*\s*)?<([^<>]+)>$/;
const QUOTED_ADDRESS = /^["'“‘([](.+)["'”’)\]]$/;
const MAILTO_LINK = /^mailto:([^?]*).*$/i;
const EMAIL_SYNTAX =
  /^[\w!#$%&'*+/=?^{|}~-]+(\.[\w!#$%&'*+/=?^{|}~-]+)*@((?!-)[\p{L}\d-]*[\p{L}\d]\.)+\p{L}[\p{L}\d-]+$/u;

function cleanInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[,;.]$/, '');
}

/** Returns the lower-cased address in `input`, or null unless it holds exactly one valid address. */
export function normalizeEmail(input: string): string | null {
  const address = cleanInput(input)
    .replace(NAME_AND_ADDRESS, '$1')
    .replace(QUOTED_ADDRESS, '$1')
    .replace(MAILTO_LINK, '$1')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase();
  return address.length <= LIMITS.emailLength && EMAIL_SYNTAX.test(address) ? address : null;
}

/**
 * Returns `input` in E.164 form, or null unless it is a valid number. `region` is the ISO 3166
 * code that applies when `input` has no country code.
 */
export function normalizePhone(input: string, region: string | null): string | null {
  const country = region?.toUpperCase() ?? '';
  const phoneNumber = parsePhoneNumberFromString(
    cleanInput(input)
      .replace(/^tel:\s*/i, '')
      .replace(/^\(\+/, '+('),
    { defaultCountry: isSupportedCountry(country) ? country : undefined, extract: false },
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Uses the national format for a number in `region`, and the international format otherwise. */
export function formatPhone(phoneE164: string, region: string | null): string {
  const phoneNumber = parsePhoneNumberFromString(phoneE164);
  if (!phoneNumber) return phoneE164;
  return region && phoneNumber.country === region.toUpperCase()
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** `countryCode` is an upper-case ISO 3166 code. */
export function isPhoneCountry(countryCode: string): boolean {
  return isSupportedCountry(countryCode);
}

export function getPhoneCountry(phoneE164: string): string | null {
  return parsePhoneNumberFromString(phoneE164)?.country ?? null;
}

/** Accepts an address as typed and outputs it normalised. */
export const emailInputSchema = z.string().transform(normalizeEmail).pipe(z.string('invalidEmail'));
