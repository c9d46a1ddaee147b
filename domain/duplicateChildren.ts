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

function splitWords(name: string): string[] {
  return normalizeSearchText(name).match(/\p{L}+/gu) ?? [];
}

/** "Ava" and "Ava L." can be "Ava Lee", but "Ava M." cannot. */
function isSameName(name: string, otherName: string): boolean {
  const [firstName, surname = ''] = splitWords(name);
  const [otherFirstName, otherSurname = ''] = splitWords(otherName);
  return (
    firstName === otherFirstName &&
    (surname.startsWith(otherSurname) || otherSurname.startsWith(surname))
  );
}

function addMarks(guest: Guest, guestId: string, names: string[]): Guest {
  const marks = names.map((name) => ({ name, guestId }));
  return { ...guest, duplicateMarks: [...marks, ...guest.duplicateMarks] };
}

function removeMarks(guest: Guest, guestId: string): Guest {
  const duplicateMarks = guest.duplicateMarks.filter((mark) => mark.guestId !== guestId);
  return { ...guest, duplicateMarks };
}

function listMarkedNames(guest: Guest, guestId: string): string[] {
  return guest.duplicateMarks.flatMap((mark) => (mark.guestId === guestId ? [mark.name] : []));
}

export function isCountedWith(guest: Guest, guestId: string): boolean {
  return listMarkedNames(guest, guestId).length > 0;
}

/** Only these children can get or be the target of a mark, so marks never form a cycle. */
function listCountedNames({ rsvp, kids, answers, duplicateMarks }: Guest): string[] {
  if (rsvp !== 'yes' || kids === 0) return [];
  return answers.childNames
    .replace(/\(.*?\)/g, '')
    .split(NAME_SEPARATOR)
    .map((name) => name.trim())
    .filter((name) => /\p{L}/u.test(name) && !duplicateMarks.some((mark) => mark.name === name));
}

/** Describes the counted children of `guest` to whom no mark of `otherGuest` refers. */
function getUnmatchedChildren(guest: Guest, otherGuest: Guest): { names: string[]; count: number } {
  const matchedNames = listMarkedNames(otherGuest, guest.id);
  return {
    names: listCountedNames(guest).filter(
      (name) => !matchedNames.some((matchedName) => isSameName(name, matchedName)),
    ),
    count: guest.kids - guest.duplicateMarks.length - matchedNames.length,
  };
}

/** Returns the children whom both replies count, judging by their names. Each matches once. */
function listSharedNames(guest: Guest, otherGuest: Guest): string[] {
  if (guest.id === otherGuest.id) return [];
  const children = getUnmatchedChildren(guest, otherGuest);
  const otherChildren = getUnmatchedChildren(otherGuest, guest);
  const maxCount = Math.min(children.count, otherChildren.count);
  const sharedNames: string[] = [];
  for (const name of children.names) {
    const index = otherChildren.names.findIndex((otherName) => isSameName(name, otherName));
    if (index < 0 || sharedNames.length >= maxCount) continue;
    otherChildren.names.splice(index, 1);
    sharedNames.push(name);
  }
  return sharedNames;
}

function areNamesakes(guest: Guest, otherGuest: Guest): boolean {
  return (
    guest.namesakeGuestIds.includes(otherGuest.id) || otherGuest.namesakeGuestIds.includes(guest.id)
  );
}

/** Counts with `otherGuest` the children whom both replies count. */
export function markAsDuplicate(guest: Guest, otherGuest: Guest): Guest {
  return {
    ...addMarks(guest, otherGuest.id, listSharedNames(guest, otherGuest)),
    namesakeGuestIds: guest.namesakeGuestIds.filter((id) => id !== otherGuest.id),
  };
}

export function markAsNamesakes(guest: Guest, otherGuest: Guest): Guest {
  return {
    ...removeMarks(guest, otherGuest.id),
    namesakeGuestIds: [...new Set([...guest.namesakeGuestIds, otherGuest.id])],
  };
}

/** Removes the marks that refer to `guestId`. The first of `guests` to name a child now counts it. */
export function resetDuplicates(guests: Guest[], guestId: string): Guest[] {
  const resetGuests: Guest[] = [];
  for (const stored of guests) {
    const resetNames = listMarkedNames(stored, guestId);
    let guest = removeMarks(stored, guestId);
    for (const other of resetGuests.filter((earlier) => !areNamesakes(stored, earlier))) {
      const names = listSharedNames(guest, other).filter((name) => resetNames.includes(name));
      guest = addMarks(guest, other.id, names);
    }
    resetGuests.push(guest);
  }
  return resetGuests;
}

/** Returns the first pair of "yes" replies that count the same child and that no host has settled. */
export function findDuplicateChild(guests: Guest[]): DuplicateChild | null {
  const childrenByFirstName = new Map<string | undefined, { guest: Guest; name: string }[]>();
  for (const guest of listReplies(guests).reverse()) {
    for (const name of listCountedNames(guest)) {
      const [firstName] = splitWords(name);
      const others = childrenByFirstName.get(firstName) ?? [];
      for (const { guest: otherGuest, name: otherName } of others) {
        if (areNamesakes(guest, otherGuest) || !isSameName(name, otherName)) continue;
        const childNames = listSharedNames(guest, otherGuest);
        if (childNames.length > 0) return { guest, otherGuest, childNames };
      }
      childrenByFirstName.set(firstName, [...others, { guest, name }]);
    }
  }
  return null;
}
