import { translate } from '@/locales/i18n';
import { formatZonedDate } from './dateFormat';
import type { EventContent } from './event';
import { joinLines } from './joinLines';
import { getFirstName } from './personNames';
import type { RsvpAnswer } from './rsvp';

const MAX_GREETING_NAME_LENGTH = 30;
const GIVEN_AND_FAMILY_NAME = /^(\p{Lu}[\p{L}\p{M}-]+) \p{Lu}[\p{L}\p{M}'’-]+$/u;
const TITLE_OR_GROUP_WORD =
  /(^| )(the|family|mr|mrs|ms|miss|dr|coach|aunt|auntie|uncle|cousin|grandma|grandpa)( |$)/i;
const ADDRESS_PATTERN = /@|\d{3}/;
const RIGHT_TO_LEFT_LETTER = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;

/** Keeps a right-to-left name from reordering the sentence around it. */
function isolateName(name: string): string {
  return RIGHT_TO_LEFT_LETTER.test(name) ? `\u2068${name}\u2069` : name;
}

/** Shortens "Maya Alvarez" to "Maya", keeps other forms whole, and drops a name that is too long. */
function getGreetingName(fullName: string): string {
  const givenName = GIVEN_AND_FAMILY_NAME.exec(fullName)?.[1];
  const name = givenName && !TITLE_OR_GROUP_WORD.test(fullName) ? givenName : fullName;
  return name.length <= MAX_GREETING_NAME_LENGTH ? name : '';
}

/** Returns `translate` options that select a key's `_named` variant if there is a name to use. */
export function getGreetingOptions(guestName: string): { name: string; context?: 'named' } {
  const name = isolateName(getGreetingName(joinLines(guestName)));
  return name ? { name, context: 'named' } : { name };
}

/** Returns the host's name for use inside a sentence. */
export function formatHostName({ hostName }: EventContent): string {
  return isolateName(joinLines(hostName));
}

export function formatHostedBy(event: EventContent): string {
  return translate('guestPage:host.hostedBy', { hostName: formatHostName(event) });
}

/** Returns "Please let Dana know by May 6." */
export function formatReplyRequest(event: EventContent): string {
  const hostName = formatHostName(event);
  if (!event.rsvpDeadline) return translate('guestPage:reply.noDeadline', { hostName });
  const date = formatZonedDate(event.rsvpDeadline, event.timeZone, 'monthDay');
  return translate('guestPage:reply.deadline', { hostName, date });
}

/** Returns "Yes · 2 adults, 1 child". */
export function formatReply(reply: { rsvp: RsvpAnswer; adults: number; kids: number }): string {
  const answer = translate(`guestPage:answers.${reply.rsvp}`);
  const headcounts = (['adults', 'kids'] as const)
    .filter((field) => reply[field] > 0)
    .map((field) => translate(`guestPage:confirmation.${field}`, { count: reply[field] }));
  return [answer, headcounts.join(', ')].filter(Boolean).join(' · ');
}

/** Returns how other guests see a guest. A name that is really an address or a number is hidden. */
export function getPublicName(guestName: string): string {
  const name = joinLines(guestName);
  if (!name || ADDRESS_PATTERN.test(name)) return translate('guestPage:unnamedGuest');
  return getGreetingName(name) || getFirstName(name);
}
