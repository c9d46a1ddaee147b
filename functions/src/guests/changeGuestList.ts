import { isDeepStrictEqual } from 'node:util';
import type { CallableResponse } from '@/domain/callables';
import type { PublishedEvent } from '@/domain/event';
import { createInvitationMessage } from '@/domain/eventMessage';
import { createInvitedGuest, isUninvited, type Guest } from '@/domain/guest';
import { findSuccessors } from '@/domain/guestMerging';
import type { Instant } from '@/domain/primitives';
import { getAddress, hasAddress, type Recipient } from '@/domain/recipient';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertUpcoming, runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuestLinks, type GuestLink } from '@/functions/src/links/links';
import { updateSummaries } from '@/functions/src/rsvp/updateSummaries';
import { checkRecipientAllowance } from '@/functions/src/subscriptions/checkRecipientAllowance';
import { checkGuestRemoval } from './checkGuestRemoval';
import { checkGuestMessages } from './guestMessages';

/** A guest whose address changed is invited again. What happened at the old one no longer counts. */
function applyRecipient(
  stored: Guest | undefined,
  recipient: Recipient,
  event: PublishedEvent,
  now: Instant,
): { guest: Guest; needsInvitation: boolean } {
  if (!stored)
    return { guest: createInvitedGuest(recipient, event.id, now), needsInvitation: true };
  const guest = { ...stored, ...recipient };
  if (getAddress(guest) === getAddress(stored)) return { guest, needsInvitation: false };
  const needsInvitation = !isUninvited(stored);
  return {
    guest: {
      ...guest,
      lastSentAt: needsInvitation ? now : guest.lastSentAt,
      isOptedOut: false,
      openedAt: guest.respondedAt && guest.openedAt,
    },
    needsInvitation,
  };
}

/**
 * A link follows the address to which it was sent, or else its guest's. It is revoked if no guest
 * has that address any more, because it may have reached a stranger.
 */
function findLinkHolder(
  { sentTo, unverifiedFormId }: GuestLink,
  stored: Guest | undefined,
  guests: Guest[],
): Guest | undefined {
  if (!stored) return undefined;
  const address = sentTo?.address ?? getAddress(stored);
  const holders = guests.filter((guest) => hasAddress(guest, address));
  return holders.find(({ id }) => id === stored.id) ?? (unverifiedFormId ? undefined : holders[0]);
}

/** Replaces the guest list by the result of `getRecipients`, and invites each new address. */
export function changeGuestList(
  dependencies: Dependencies,
  eventId: string,
  user: SignedInUser,
  getRecipients: (guests: Guest[]) => Recipient[],
): Promise<CallableResponse<'updateGuests'>> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    assertUpcoming(event, getNow());
    const [storedGuests, storedLinks] = await Promise.all([
      queryDocuments(database.getGuests(eventId), transaction),
      readGuestLinks(database, transaction, { eventId }),
    ]);
    const storedById = new Map(storedGuests.map((guest) => [guest.id, guest]));
    const results = getRecipients(storedGuests).map((recipient) =>
      applyRecipient(storedById.get(recipient.id), recipient, event, getNow()),
    );
    const guests = results.map(({ guest }) => guest);
    const invitedGuests = results
      .filter(({ needsInvitation }) => needsInvitation)
      .map(({ guest }) => guest);
    const addedGuests = guests.filter(({ id }) => !storedById.has(id));
    const removedGuests = storedGuests.filter(
      (stored) => !guests.some(({ id }) => id === stored.id),
    );
    const links = storedLinks.map((link) => ({
      ...link,
      holderId: findLinkHolder(link, storedById.get(link.guestId), guests)?.id,
    }));

    const removeGuests = await checkGuestRemoval(
      database,
      transaction,
      eventId,
      removedGuests,
      findSuccessors(storedGuests, guests),
    );
    const recordRecipients = await checkRecipientAllowance(
      dependencies,
      transaction,
      event.ownerId,
      addedGuests.length,
    );
    const queueInvitations = await checkGuestMessages(dependencies, transaction, {
      event,
      guests: invitedGuests,
      links: links.flatMap(({ holderId, ...link }) =>
        holderId ? [{ ...link, guestId: holderId }] : [],
      ),
      message: createInvitationMessage(event),
    });

    removeGuests();
    recordRecipients();
    if (invitedGuests.length > 0) queueInvitations();
    updateSummaries(database, transaction, eventId, {
      before: storedGuests.filter((stored) => !removedGuests.includes(stored)),
      after: guests,
    });
    for (const { guest, needsInvitation } of results) {
      if (!needsInvitation && !isDeepStrictEqual(guest, storedById.get(guest.id)))
        transaction.set(database.getGuests(eventId).doc(guest.id), guest);
    }
    for (const { token, guestId, holderId } of links) {
      if (!holderId) transaction.delete(database.links.doc(token));
      else if (holderId !== guestId)
        transaction.update(database.links.doc(token), { guestId: holderId });
    }
    return { invitedCount: invitedGuests.length, mergedCount: removedGuests.length };
  });
}
