import { isDeepStrictEqual } from 'node:util';
import type { ActionRequest } from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuest } from '@/functions/src/guests/readGuest';
import { applyReply } from './applyReply';

/** Saves a reply that a guest gave to a host, also after the deadline. Repeating it has no effect. */
export function recordReply(
  dependencies: Dependencies,
  request: ActionRequest<'updateGuests', 'recordReply'>,
  user: SignedInUser,
): Promise<null> {
  return runEventTransaction(dependencies, request.eventId, user, async (transaction, event) => {
    if (event.status === 'cancelled' || event.kind !== 'invitation')
      throw new RefusalError({ reason: 'eventClosed' });
    const guest = await readGuest(dependencies.database, transaction, request);
    if (isDeepStrictEqual({ ...guest, ...request.reply }, guest)) return null;
    if (guest.respondedAt !== request.respondedAt)
      throw new RefusalError({ reason: 'versionConflict' });

    await applyReply(dependencies, transaction, guest, request.reply, 'host');
    return null;
  });
}
