import type { CallableRequest } from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';

export function deleteDraft(
  { database }: Dependencies,
  { eventId }: CallableRequest<'deleteDraft'>,
  user: SignedInUser,
): Promise<null> {
  const reference = database.events.doc(eventId);
  return database.firestore.runTransaction(async (transaction) => {
    const event = (await transaction.get(reference)).data();
    if (event?.ownerId !== user.id) throw new RefusalError({ reason: 'eventNotFound' });
    if (event.status !== 'draft') throw new RefusalError({ reason: 'alreadySent' });
    transaction.delete(reference);
    return null;
  });
}
