import type { Guest } from './guest';
import { listReplies } from './guestListing';
import { normalizeSearchText } from './searchText';

const NAME_SEPARATOR = /[,;&+/\n]|\sand\s/i;

export interface DuplicateChild {
  /** The later of the two replies, unless that one is already counted with a third. */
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

/** Returns `guest`, then each guest whom following `duplicateOf` reaches. It has no cycles. */
export function listDuplicateChain(guest: Guest, guests: Guest[]): Guest[] {
  const next = guest.duplicateOf && guests.find(({ id }) => id === guest.duplicateOf?.guestId);
  return next ? [guest, ...listDuplicateChain(next, guests)] : [guest];
}

/** A host's decision about a guest also applies to those who are counted with that guest. */
function isSettled(guest: Guest, otherGuest: Guest, guests: Guest[]): boolean {
  const otherChain = listDuplicateChain(otherGuest, guests);
  return listDuplicateChain(guest, guests).some((first) =>
    otherChain.some(
      (second) =>
        first === second ||
        first.namesakeGuestIds.includes(second.id) ||
        second.namesakeGuestIds.includes(first.id),
    ),
  );
}

/** Returns null if both guests are already counted with others, because each has one `duplicateOf`. */
function describeDuplicate(later: Guest, earlier: Guest): DuplicateChild | null {
  const [guest, otherGuest] = later.duplicateOf ? [earlier, later] : [later, earlier];
  if (guest.duplicateOf) return null;
  return { guest, otherGuest, childNames: listSharedChildNames(guest, otherGuest) };
}

/** Returns the first pair of "yes" replies that name the same child and that no host has settled. */
export function findDuplicateChild(guests: Guest[]): DuplicateChild | null {
  const childrenByFirstName = new Map<string | undefined, Child[]>();
  for (const child of listReplies(guests).reverse().flatMap(listChildren)) {
    const namesakes = childrenByFirstName.get(child.words[0]) ?? [];
    for (const other of namesakes) {
      if (!isSameName(child, other) || isSettled(child.guest, other.guest, guests)) continue;
      const duplicate = describeDuplicate(child.guest, other.guest);
      if (duplicate) return duplicate;
    }
    childrenByFirstName.set(child.words[0], [...namesakes, child]);
  }
  return null;
}
