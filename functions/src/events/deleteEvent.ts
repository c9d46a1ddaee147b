import type { Transaction } from 'firebase-admin/firestore';
import type { ActionRequest } from '@/domain/callables';
import type { EventDocument } from '@/domain/event';
import { getCurrentStatus } from '@/domain/eventStatus';
import { DAY_MS } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { createExpiry } from '@/functions/src/database/expiry';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { runEventTransaction } from './eventAccess';

/** Longer than a phone is likely to hold an unconfirmed upload. */
const DELETION_RETENTION_MS = 365 * DAY_MS;

/**
 * Deletes the event's document, which ends all access. `purgeDeletedEvents` deletes the rest. It
 * reads first, so `transaction` must not have written yet.
 */
export async function writeEventDeletion(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, ownerId, photo }: Pick<EventDocument, 'id' | 'ownerId' | 'photo'>,
): Promise<void> {
  const { database, getNow } = dependencies;
  const recordPhotoChange = await checkPhotoChange(dependencies, transaction, {
    previousKey: photo?.key,
    userId: ownerId,
  });
  recordPhotoChange();
  transaction.delete(database.events.doc(id));
  transaction.set(database.deletedEvents.doc(id), {
    isPurged: false,
    expiresAt: createExpiry(getNow(), DELETION_RETENTION_MS),
  });
}

/** Deletes a past or cancelled event. It also succeeds if the event is already deleted. */
export async function deleteEvent(
  dependencies: Dependencies,
  { eventId }: ActionRequest<'updateEvent', 'delete'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  if ((await database.deletedEvents.doc(eventId).get()).exists) return null;
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    if (event.ownerId !== user.id) throw new RefusalError({ reason: 'ownerOnly' });
    if (getCurrentStatus(event, getNow()) === 'sent')
      throw new RefusalError({ reason: 'eventUpcoming' });
    await writeEventDeletion(dependencies, transaction, event);
    return null;
  });
}
