import type { ActionRequest } from '@/domain/callables';
import { getCurrentStatus } from '@/domain/eventStatus';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { ignoreRepeatedDeletion } from '@/functions/src/deletion/ignoreRepeatedDeletion';
import { writeItemDeletion } from '@/functions/src/deletion/writeItemDeletion';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from './eventAccess';

/** Deletes a past or cancelled event. It also succeeds if the event is already deleted. */
export function deleteEvent(
  dependencies: Dependencies,
  { eventId }: ActionRequest<'updateEvent', 'delete'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  const deletion = runEventTransaction(dependencies, eventId, user, (transaction, event) => {
    if (event.ownerId !== user.id) throw new RefusalError({ reason: 'ownerOnly' });
    if (getCurrentStatus(event, getNow()) === 'sent')
      throw new RefusalError({ reason: 'eventUpcoming' });
    writeItemDeletion(dependencies, transaction, event);
    return null;
  });
  return ignoreRepeatedDeletion(database, { id: eventId, kind: 'invitation' }, deletion);
}
