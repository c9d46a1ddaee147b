import type { ActionRequest, CallableRequest, CallableResponse } from '@/domain/callables';
import type { Guest } from '@/domain/guest';
import { addToGuestList, editGuestList } from '@/domain/guestMerging';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkDuplicateReset, settleDuplicate } from '@/functions/src/rsvp/duplicateMarks';
import { recordReply } from '@/functions/src/rsvp/recordReply';
import { changeGuestList } from './changeGuestList';
import { checkGuestRemoval } from './checkGuestRemoval';
import { readGuest } from './readGuest';
import { resendMessage } from './resendMessage';

/** Also succeeds if the guest has already been removed. */
function removeGuest(
  dependencies: Dependencies,
  { eventId, guestId }: ActionRequest<'updateGuests', 'remove'>,
  user: SignedInUser,
): Promise<null> {
  const { database } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction) => {
    const guest = (await transaction.get(database.getGuests(eventId).doc(guestId))).data();
    if (!guest) return null;
    const links = await readGuestLinks(database, transaction, { eventId, guestId });
    const deleteGuest = await checkGuestRemoval(database, transaction, eventId, [guest]);
    const resetDuplicates = await checkDuplicateReset(database, transaction, guest);
    deleteGuest();
    resetDuplicates();
    for (const { token } of links) transaction.delete(database.links.doc(token));
    return null;
  });
}

function setGuestFields(
  dependencies: Dependencies,
  request: { eventId: string; guestId: string },
  user: SignedInUser,
  fields: Partial<Guest>,
): Promise<null> {
  const { database } = dependencies;
  return runEventTransaction(dependencies, request.eventId, user, async (transaction) => {
    const guest = await readGuest(database, transaction, request);
    transaction.update(database.getGuests(guest.eventId).doc(guest.id), fields);
    return null;
  });
}

export function updateGuests(
  dependencies: Dependencies,
  request: CallableRequest<'updateGuests'>,
  user: SignedInUser,
): Promise<CallableResponse<'updateGuests'>> {
  switch (request.action) {
    case 'add':
      return changeGuestList(dependencies, request.eventId, user, (guests) =>
        addToGuestList(guests, request.guests),
      );
    case 'edit':
      return changeGuestList(dependencies, request.eventId, user, (guests) =>
        editGuestList(guests, request.guest, request.previous),
      );
    case 'remove':
      return removeGuest(dependencies, request, user);
    case 'resend':
      return resendMessage(dependencies, request, user);
    case 'recordReply':
      return recordReply(dependencies, request, user);
    case 'settleDuplicate':
      return settleDuplicate(dependencies, request, user);
    case 'markArrival':
      return setGuestFields(dependencies, request, user, { arrivedAt: request.arrivedAt });
    case 'noteGift':
      return setGuestFields(dependencies, request, user, { giftNote: request.giftNote });
    case 'mute':
      return setGuestFields(dependencies, request, user, { isMuted: request.isMuted });
  }
}
