import { LIMITS } from './limits';
import type { Recipient } from './recipient';
import { splitSearchTerms } from './searchText';

export interface MergeResult {
  recipients: Recipient[];
  /** The number of entries that were folded into another one. */
  mergedCount: number;
}

export function isDuplicate(first: Recipient, second: Recipient): boolean {
  return (
    (first.email !== null && first.email === second.email) ||
    (first.phoneE164 !== null && first.phoneE164 === second.phoneE164)
  );
}

function containsAllWords(name: string, otherName: string): boolean {
  const words = splitSearchTerms(name);
  return splitSearchTerms(otherName).every((word) => words.includes(word));
}

function mergeNames(first: string, second: string): string {
  if (containsAllWords(first, second)) return first;
  if (containsAllWords(second, first)) return second;
  const combinedName = `${first} & ${second}`;
  return combinedName.length <= LIMITS.recipientNameLength ? combinedName : first;
}

/** A recipient who has an email address is texted only if the host switched them to text. */
function isSwitchedToText({ channel, email }: Recipient): boolean {
  return channel === 'sms' && email !== null;
}

/** Where both have a value, the id and addresses of `primary` are kept. */
function mergePair(primary: Recipient, secondary: Recipient): Recipient {
  const email = primary.email ?? secondary.email;
  const isTexted = email === null || isSwitchedToText(primary) || isSwitchedToText(secondary);
  return {
    id: primary.id,
    name: mergeNames(primary.name, secondary.name),
    email,
    phoneE164: primary.phoneE164 ?? secondary.phoneE164,
    channel: isTexted ? 'sms' : 'email',
  };
}

/** Replaces the entry that has the id of `primary` by its merge with `duplicates`. */
function foldDuplicates(
  recipients: Recipient[],
  primary: Recipient,
  duplicates: Recipient[],
): Recipient[] {
  const merged = duplicates.reduce(mergePair, primary);
  return recipients
    .filter((recipient) => !duplicates.includes(recipient))
    .map((recipient) => (recipient.id === primary.id ? merged : recipient));
}

function listAddresses({ email, phoneE164 }: Recipient): string[] {
  return [email, phoneE164].filter((address) => address !== null);
}

/** Appends `additions`, merging each one that shares an email or a phone number with an entry. */
export function addRecipients(existing: Recipient[], additions: Recipient[]): MergeResult {
  /** An entry becomes null when it is merged into an earlier one, so that indexes stay valid. */
  const entries: (Recipient | null)[] = [];
  const indexesByAddress = new Map<string, Set<number>>();

  function setEntry(index: number, recipient: Recipient | null): void {
    const previous = entries[index];
    for (const address of previous ? listAddresses(previous) : []) {
      indexesByAddress.get(address)?.delete(index);
    }
    for (const address of recipient ? listAddresses(recipient) : []) {
      indexesByAddress.set(
        address,
        (indexesByAddress.get(address) ?? new Set<number>()).add(index),
      );
    }
    entries[index] = recipient;
  }

  existing.forEach((recipient, index) => setEntry(index, recipient));
  for (const addition of additions) {
    const matches = listAddresses(addition).flatMap((address) => [
      ...(indexesByAddress.get(address) ?? []),
    ]);
    const indexes = [...new Set(matches)].sort((first, second) => first - second);
    const duplicates = indexes.flatMap((index) => entries[index] ?? []);
    indexes.forEach((index) => setEntry(index, null));
    setEntry(indexes[0] ?? entries.length, [...duplicates, addition].reduce(mergePair));
  }
  const recipients = entries.filter((entry) => entry !== null);
  return { recipients, mergedCount: existing.length + additions.length - recipients.length };
}

/**
 * Replaces the entry that has the id of `edited`, and merges the entries it now duplicates. If no
 * entry has that id, `edited` is added.
 */
export function replaceRecipient(existing: Recipient[], edited: Recipient): MergeResult {
  if (!existing.some(({ id }) => id === edited.id)) return addRecipients(existing, [edited]);
  const duplicates = existing.filter(
    (recipient) => recipient.id !== edited.id && isDuplicate(recipient, edited),
  );
  return {
    recipients: foldDuplicates(existing, edited, duplicates),
    mergedCount: duplicates.length,
  };
}
