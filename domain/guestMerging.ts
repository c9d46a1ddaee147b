// Changes to the guest list of a sent event. A merge never discards a reply.
import type { Guest } from './guest';
import { LIMITS } from './limits';
import { getAddress, hasAddress, recipientSchema, type Recipient } from './recipient';
import { addRecipients, replaceRecipient } from './recipientMerging';
import { RefusalError } from './refusal';

const hasReplied = ({ rsvp }: Guest): boolean => rsvp !== 'pending';

function assertValidChange(guests: Guest[], recipients: Recipient[]): void {
  const keptIds = new Set(recipients.map(({ id }) => id));
  if (guests.some((guest) => hasReplied(guest) && !keptIds.has(guest.id)))
    throw new RefusalError({ reason: 'bothReplied' });
  if (recipients.length > LIMITS.guestsPerEvent)
    throw new RefusalError({ reason: 'guestLimitReached' });
}

/** A merge keeps the id of the earliest entry. */
function sortRepliedFirst(guests: Guest[]): Guest[] {
  return [...guests.filter(hasReplied), ...guests.filter((guest) => !hasReplied(guest))];
}

/** A merge must not move one of `guests` to another channel, which would invite them again. */
function restoreChannels(recipients: Recipient[], guests: Guest[]): Recipient[] {
  const channelsById = new Map(guests.map(({ id, channel }) => [id, channel]));
  return recipients.map((recipient) => ({
    ...recipient,
    channel: channelsById.get(recipient.id) ?? recipient.channel,
  }));
}

/** Returns the whole list after the addition. */
export function addToGuestList(guests: Guest[], additions: Recipient[]): Recipient[] {
  const guestIds = new Set(guests.map(({ id }) => id));
  const { recipients } = addRecipients(
    sortRepliedFirst(guests),
    additions.filter(({ id }) => !guestIds.has(id)),
  );
  assertValidChange(guests, recipients);
  return restoreChannels(recipients, guests);
}

function hasSameValues(first: Recipient, second: Recipient): boolean {
  return recipientSchema.keyof().options.every((field) => first[field] === second[field]);
}

/**
 * Returns the whole list after the guest with the id of `edited` has taken its values. The edit is
 * refused if that guest no longer has the values of `previous`.
 */
export function editGuestList(
  guests: Guest[],
  edited: Recipient,
  previous?: Recipient,
): Recipient[] {
  const guest = guests.find(({ id }) => id === edited.id);
  if (!guest) throw new RefusalError({ reason: 'guestNotFound' });
  if (previous && !hasSameValues(guest, previous) && !hasSameValues(guest, edited))
    throw new RefusalError({ reason: 'versionConflict' });
  const otherGuests = guests.filter((other) => other !== guest);
  const { recipients } = hasReplied(guest)
    ? replaceRecipient(guests, edited)
    : addRecipients(sortRepliedFirst(otherGuests), [edited]);
  assertValidChange(guests, recipients);
  return restoreChannels(recipients, otherGuests);
}

/** Who holds a guest's claims and votes after a change, by guest id. Null if no one does. */
export type Successors = Map<string, Recipient | null>;

/** Lists the renamed and the merged guests. A merged guest's successor has their address. */
export function findSuccessors(before: Recipient[], after: Recipient[]): Successors {
  const recipientsById = new Map(after.map((recipient) => [recipient.id, recipient]));
  return new Map(
    before
      .filter(({ id, name }) => recipientsById.get(id)?.name !== name)
      .map((guest) => [
        guest.id,
        recipientsById.get(guest.id) ??
          after.find((recipient) => hasAddress(recipient, getAddress(guest))) ??
          null,
      ]),
  );
}
