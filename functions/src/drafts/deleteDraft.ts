import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from '@/domain/callables';
import { DAY_MS } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';

/** Longer than a phone is likely to hold an unconfirmed upload. */
const DELETION_RETENTION_MS = 365 * DAY_MS;

/** Also succeeds if the draft is already deleted, or if its first upload has not arrived yet. */
export function deleteDraft(
  dependencies: Dependencies,
  { eventId }: CallableRequest<'deleteDraft'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  const reference = database.events.doc(eventId);
  return database.firestore.runTransaction(async (transaction) => {
    const event = (await transaction.get(reference)).data();
    if (event && event.ownerId !== user.id) throw new RefusalError({ reason: 'eventNotFound' });
    if (event && event.status !== 'draft') throw new RefusalError({ reason: 'alreadySent' });
    const recordPhotoChange = await checkPhotoChange(dependencies, transaction, {
      previousKey: event?.photo?.key,
      userId: user.id,
    });
    recordPhotoChange();
    transaction.delete(reference);
    transaction.set(database.deletedEvents.doc(eventId), {
      expiresAt: Timestamp.fromMillis(Date.parse(getNow()) + DELETION_RETENTION_MS),
    });
    return null;
  });
}
