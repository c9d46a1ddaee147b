import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from '@/domain/callables';
import { createInvitedGuest, type Guest } from '@/domain/guest';
import { getAddress } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import { summarizeReplies } from '@/domain/rsvpSummary';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Database } from '@/functions/src/database/database';
import {
  enqueueDeliveries,
  listSendUsages,
  type DeliveryRequest,
} from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { createLinkToken } from '@/functions/src/links/links';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { checkRecipientAllowance } from '@/functions/src/subscriptions/checkRecipientAllowance';
import { publishDraft } from './publishDraft';

/** Writes `guest` and their link, and returns the invitation to queue for them. */
function createGuestWithLink(
  database: Database,
  transaction: Transaction,
  guest: Guest,
): DeliveryRequest {
  const { id: guestId, eventId, channel } = guest;
  const linkToken = createLinkToken();
  transaction.create(database.getGuests(eventId).doc(guestId), guest);
  transaction.create(database.links.doc(linkToken), { targetType: 'guest', eventId, guestId });
  return {
    kind: 'invitation',
    targetType: 'guest',
    targetId: guestId,
    eventId,
    channel,
    address: getAddress(guest),
    linkToken,
  };
}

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
    const guests = draft.draftGuests.map((guest) =>
      createInvitedGuest(guest, eventId, event.sentAt),
    );
    const design = (await database.designs.doc(event.designId).get()).data();
    if (!design) throw new RefusalError({ reason: 'designNotFound' });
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
    const recordUsages = await checkRateLimits(
      dependencies,
      transaction,
      listSendUsages(event.ownerId, guests),
    );

    recordRecipients();
    recordUsages();
    recordPhotoChange();
    transaction.set(reference, { ...event, photo });
    transaction.create(database.getRsvpSummary(eventId), summarizeReplies(guests));
    const invitations = guests.map((guest) => createGuestWithLink(database, transaction, guest));
    enqueueDeliveries(dependencies, transaction, invitations);
    return null;
  });
}
