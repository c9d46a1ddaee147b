import type { CallableRequest } from '@/domain/callables';
import { createInvitationMessage } from '@/domain/eventMessage';
import { createInvitedGuest } from '@/domain/guest';
import { RefusalError } from '@/domain/refusal';
import { summarizeReplies } from '@/domain/rsvpSummary';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { loadUsableDesign } from '@/functions/src/catalogue/loadUsableDesign';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { checkGuestMessages } from '@/functions/src/guests/guestMessages';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { checkRecipientAllowance } from '@/functions/src/subscriptions/checkRecipientAllowance';
import { publishDraft } from './publishDraft';

/** Marks a draft as sent and queues its invitations atomically. A repeated call has no effect. */
export function sendInvitations(
  dependencies: Dependencies,
  { eventId, version }: CallableRequest<'sendInvitations'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  const reference = database.events.doc(eventId);

  return database.firestore.runTransaction(async (transaction) => {
    const draft = (await transaction.get(reference)).data();
    assertMember(draft, user.id);
    if (draft.status !== 'draft') return null;
    if (draft.version !== version) throw new RefusalError({ reason: 'versionConflict' });

    const event = publishDraft(draft, user.email, getNow());
    if (draft.draftGuests.length === 0) throw new RefusalError({ reason: 'noGuests' });
    const guests = draft.draftGuests.map((guest) =>
      createInvitedGuest(guest, eventId, event.sentAt),
    );
    const design = await loadUsableDesign(dependencies, event);
    // A draft keeps its photo across designs. A sent event keeps only one that it shows.
    const photo = design.supportsPhoto ? event.photo : null;
    const recordPhotoChange = await checkPhotoChange(dependencies, transaction, {
      previousKey: event.photo?.key,
      nextKey: photo?.key,
      userId: user.id,
    });
    const recordRecipients = await checkRecipientAllowance(
      dependencies,
      transaction,
      event.ownerId,
      guests.length,
    );
    const queueInvitations = await checkGuestMessages(dependencies, transaction, {
      event,
      guests,
      links: [],
      message: createInvitationMessage(event),
    });

    recordRecipients();
    queueInvitations();
    recordPhotoChange();
    transaction.set(reference, { ...event, photo });
    transaction.create(database.getRsvpSummary(eventId), summarizeReplies(guests));

    return null;
  });
}
