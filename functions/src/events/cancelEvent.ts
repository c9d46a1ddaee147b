import type { ActionRequest } from '@/domain/callables';
import type { PublishedEvent } from '@/domain/event';
import { getCurrentMessage } from '@/domain/eventMessage';
import { listCancellationRecipients } from '@/domain/guest';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { deleteCoHostDocuments } from '@/functions/src/coHosts/membership';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkGuestMessages } from '@/functions/src/guests/guestMessages';
import { readGuestLinks } from '@/functions/src/links/links';
import { assertUpcoming, runEventTransaction } from './eventAccess';

/** Cancels an upcoming event and tells its guests. A repeated call has no effect. */
export function cancelEvent(
  dependencies: Dependencies,
  { eventId, note, includesPending }: Omit<ActionRequest<'updateEvent', 'cancel'>, 'action'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction, stored) => {
    if (stored.status === 'cancelled') return null;
    assertUpcoming(stored, getNow());
    const event: PublishedEvent = {
      ...stored,
      status: 'cancelled',
      cancellationNote: note,
      version: stored.version + 1,
      updatedAt: getNow(),
    };
    const [guests, links, coHostInvitations] = await Promise.all([
      queryDocuments(database.getGuests(eventId), transaction),
      readGuestLinks(database, transaction, { eventId }),
      transaction.get(database.coHostInvitations.where('eventId', '==', eventId)),
    ]);
    const queueNotices = await checkGuestMessages(dependencies, transaction, {
      event,
      guests: listCancellationRecipients(guests, includesPending || event.kind === 'saveTheDate'),
      links,
      message: getCurrentMessage(event),
      ignoresSendLimits: true,
    });

    queueNotices();
    transaction.set(database.events.doc(eventId), event);
    for (const { id } of coHostInvitations.docs)
      deleteCoHostDocuments(database, transaction, { eventId, id });
    return null;
  });
}
