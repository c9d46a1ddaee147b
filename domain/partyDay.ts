import { translate } from '@/locales/i18n';
import type { Guest } from './guest';
import { joinLines } from './joinLines';
import { getDisplayName } from './recipient';
import type { ReplyOptions } from './replyOptions';
import { normalizeSearchText } from './searchText';

export interface PartyDay {
  /** Those who said yes or maybe, and anyone who has arrived, ordered by name. */
  expectedGuests: Guest[];
  allergicGuests: Guest[];
  /** The number of `expectedGuests` who have not answered the allergy question. */
  unansweredCount: number;
  arrivedCount: number;
}

/** At a party, a family goes by its children's names. */
export function getFamilyName(guest: Guest, region: string | null): string {
  return joinLines(guest.answers.childNames) || getDisplayName(guest, region);
}

export function getPhoneForDay({ answers, phoneE164 }: Guest): string | null {
  return answers.dayPhone ?? phoneE164;
}

export function sortByFamilyName(guests: Guest[]): Guest[] {
  return guests
    .map((guest) => ({ guest, sortKey: normalizeSearchText(getFamilyName(guest, null)) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ guest }) => guest);
}

export function planPartyDay(guests: Guest[]): PartyDay {
  const expectedGuests = sortByFamilyName(
    guests.filter(({ rsvp, arrivedAt }) => rsvp === 'yes' || rsvp === 'maybe' || arrivedAt),
  );
  return {
    expectedGuests,
    allergicGuests: expectedGuests.filter(({ answers }) => answers.allergies),
    unansweredCount: expectedGuests.filter(({ answers }) => answers.allergies === null).length,
    arrivedCount: expectedGuests.filter(({ arrivedAt }) => arrivedAt).length,
  };
}

/** Says how complete the list of allergies is. */
export function describeAllergyCoverage(
  { unansweredCount }: PartyDay,
  { asksAllergies }: ReplyOptions,
): string {
  if (unansweredCount === 0) return translate('partyDay:allAnswered');
  return asksAllergies
    ? translate('partyDay:unanswered', { count: unansweredCount })
    : translate('partyDay:notAsked');
}

/** Returns the guests who were ticked off, or those who said yes if no one was. */
export function listGuestsWhoCame(guests: Guest[]): Guest[] {
  const arrivedGuests = guests.filter(({ arrivedAt }) => arrivedAt);
  return arrivedGuests.length > 0 ? arrivedGuests : guests.filter(({ rsvp }) => rsvp === 'yes');
}
