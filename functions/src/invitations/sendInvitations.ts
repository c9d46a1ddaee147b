import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from '@/domain/callables';
import type { PublishedEvent } from '@/domain/event';
import { createInvitationMessage } from '@/domain/eventMessage';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { queryDocuments, readDocument } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember, assertUpcoming } from '@/functions/src/events/eventAccess';
import { checkGuestMessages } from '@/functions/src/guests/guestMessages';
import { readGuestLinks } from '@/functions/src/links/links';
import { checkPublication } from './publishDraft';

/** An event that was published through its link can have guests who have had no invitation. */
async function inviteRemainingGuests(
  dependencies: Dependencies,
  transaction: Transaction,
  event: PublishedEvent,
): Promise<void> {
  const { database, getNow } = dependencies;
  const guests = await queryDocuments(
    database.getGuests(event.id).where('delivery.status', '==', 'unsent'),
    transaction,
  );
  if (guests.length === 0) return;

  const now = getNow();
  assertUpcoming(event, now);
  const queueInvitations = await checkGuestMessages(dependencies, transaction, {
    event,
    guests: guests.map((guest) => ({ ...guest, invitedAt: now, lastSentAt: now })),
    links: await readGuestLinks(database, transaction, { eventId: event.id }),
    message: createInvitationMessage(event),
  });
  queueInvitations();
}

/** Marks a draft as sent, and invites each guest who has not been invited. Both are atomic. */
export async function sendInvitations(
  dependencies: Dependencies,
  { eventId, version }: CallableRequest<'sendInvitations'>,
  user: SignedInUser,
): Promise<null> {
  const { database } = dependencies;
  await database.firestore.runTransaction(async (transaction) => {
    const stored = await readDocument(database.events.doc(eventId), transaction);
    assertMember(stored, user.id);
    if (stored.status !== 'draft') return inviteRemainingGuests(dependencies, transaction, stored);

    const { event, guests, writeEvent } = await checkPublication(
      dependencies,
      transaction,
      { draft: stored, version },
      user,
    );
    if (guests.length === 0) throw new RefusalError({ reason: 'noGuests' });
    const queueInvitations = await checkGuestMessages(dependencies, transaction, {
      event,
      guests,
      links: [],
      message: createInvitationMessage(event),
    });
    queueInvitations();
    writeEvent();
  });
  return null;
}
