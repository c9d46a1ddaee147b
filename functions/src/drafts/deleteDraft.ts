import type { CallableRequest } from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { writeEventDeletion } from '@/functions/src/events/deleteEvent';

/** Also succeeds if the draft is already deleted, or if its first upload has not arrived yet. */
export function deleteDraft(
  dependencies: Dependencies,
  { eventId }: CallableRequest<'deleteDraft'>,
  user: SignedInUser,
): Promise<null> {
  const { database } = dependencies;
  const reference = database.events.doc(eventId);
  return database.firestore.runTransaction(async (transaction) => {
    const event = (await transaction.get(reference)).data();
    if (event && event.ownerId !== user.id) throw new RefusalError({ reason: 'eventNotFound' });
    if (event && event.status !== 'draft') throw new RefusalError({ reason: 'alreadySent' });
    await writeEventDeletion(
      dependencies,
      transaction,
      event ?? { id: eventId, ownerId: user.id, photo: null },
    );
    return null;
  });
}
