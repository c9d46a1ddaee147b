import type { Guest } from './guest';
import { listReplies } from './guestListing';
import { normalizeSearchText } from './searchText';

const NAME_SEPARATOR = /[,;&+/\n]|\sand\s/i;

export interface DuplicateChild {
  /** The later of the two replies. */
  guest: Guest;
  otherGuest: Guest;
  childNames: string[];
}

interface Child {
  guest: Guest;
  name: string;
  words: string[];
}

function listChildren(guest: Guest): Child[] {
  if (guest.rsvp !== 'yes' || guest.kids === 0) return [];
  return guest.answers.childNames
    .replace(/\(.*?\)/g, '')
    .split(NAME_SEPARATOR)
    .map((name) => ({
      guest,
      name: name.trim(),
      words: normalizeSearchText(name).match(/\p{L}+/gu) ?? [],
    }))
    .filter(({ words }) => words.length > 0);
}

/** "Ava" and "Ava L." can be "Ava Lee", but "Ava M." cannot. */
function isSameName(
  { words: [firstName, surname = ''] }: Child,
  { words: [otherFirstName, otherSurname = ''] }: Child,
): boolean {
  return (
    firstName === otherFirstName &&
    (surname.startsWith(otherSurname) || otherSurname.startsWith(surname))
  );
}

/** Returns the children of `guest` whom `otherGuest` also brings, judging by their names. */
export function listSharedChildNames(guest: Guest, otherGuest: Guest): string[] {
  const otherChildren = listChildren(otherGuest);
  return listChildren(guest)
    .filter((child) => otherChildren.some((other) => isSameName(child, other)))
    .map(({ name }) => name);
}

/** Returns the first pair of "yes" replies that name the same child and that no host has settled. */
export function findDuplicateChild(guests: Guest[]): DuplicateChild | null {
  const childrenByFirstName = new Map<string | undefined, Child[]>();
  for (const child of listReplies(guests).reverse().flatMap(listChildren)) {
    const { guest } = child;
    const namesakes = childrenByFirstName.get(child.words[0]) ?? [];
    const otherGuest = namesakes.find(
      (other) =>
        other.guest !== guest &&
        other.guest.duplicateOf?.guestId !== guest.id &&
        isSameName(child, other),
    )?.guest;
    if (otherGuest && !guest.duplicateOf)
      return { guest, otherGuest, childNames: listSharedChildNames(guest, otherGuest) };
    childrenByFirstName.set(child.words[0], [...namesakes, child]);
  }
  return null;
}
