// Changes to the guest list of a sent event. A merge never discards a reply.
import type { Guest } from './guest';
import { LIMITS } from './limits';
import type { Recipient } from './recipient';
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

/** Returns the whole list after the addition. A guest who is already on it keeps their channel. */
export function addToGuestList(guests: Guest[], additions: Recipient[]): Recipient[] {
  const channelsById = new Map(guests.map(({ id, channel }) => [id, channel]));
  const { recipients } = addRecipients(
    sortRepliedFirst(guests),
    additions.filter(({ id }) => !channelsById.has(id)),
  );
  assertValidChange(guests, recipients);
  return recipients.map((recipient) => ({
    ...recipient,
    channel: channelsById.get(recipient.id) ?? recipient.channel,
  }));
}

/** Returns the whole list after the guest with the id of `edited` has taken its values. */
export function editGuestList(guests: Guest[], edited: Recipient): Recipient[] {
  const guest = guests.find(({ id }) => id === edited.id);
  if (!guest) throw new RefusalError({ reason: 'guestNotFound' });
  const { recipients } = hasReplied(guest)
    ? replaceRecipient(guests, edited)
    : addRecipients(sortRepliedFirst(guests.filter((other) => other !== guest)), [edited]);
  assertValidChange(guests, recipients);
  return recipients;
}
