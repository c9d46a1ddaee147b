import type { Transaction } from 'firebase-admin/firestore';
import type { ActionRequest } from '@/domain/callables';
import { listSharedChildNames } from '@/domain/duplicateChildren';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuest } from '@/functions/src/guests/readGuest';
import { updateSummaries } from './updateSummaries';

/** Returns a function that counts again the children who were counted with any of `guestIds`. */
export async function checkDuplicateReset(
  database: Database,
  transaction: Transaction,
  eventId: string,
  guestIds: string[],
): Promise<() => void> {
  const guests = database.getGuests(eventId);
  const results = await Promise.all(
    guestIds.map((guestId) =>
      queryDocuments(guests.where('duplicateOf.guestId', '==', guestId), transaction),
    ),
  );
  const before = results.flat().filter(({ id }) => !guestIds.includes(id));

  return () => {
    if (before.length === 0) return;
    for (const { id } of before) transaction.update(guests.doc(id), { duplicateOf: null });
    updateSummaries(database, transaction, eventId, {
      before,
      after: before.map((guest) => ({ ...guest, duplicateOf: null })),
    });
  };
}

/** Records whether two replies that share children's names bring the same children. */
export function settleDuplicate(
  dependencies: Dependencies,
  { eventId, guestId, otherGuestId, isSameChild }: ActionRequest<'updateGuests', 'settleDuplicate'>,
  user: SignedInUser,
): Promise<null> {
  const { database } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction) => {
    const guest = await readGuest(database, transaction, { eventId, guestId });
    const otherGuest = await readGuest(database, transaction, { eventId, guestId: otherGuestId });
    if (guestId === otherGuestId || otherGuest.duplicateOf?.guestId === guestId) return null;

    const sharedCount = Math.min(
      guest.kids,
      otherGuest.kids,
      listSharedChildNames(guest, otherGuest).length,
    );
    const duplicateOf = { guestId: otherGuestId, kidCount: isSameChild ? sharedCount : 0 };
    transaction.update(database.getGuests(eventId).doc(guestId), { duplicateOf });
    updateSummaries(database, transaction, eventId, {
      before: [guest],
      after: [{ ...guest, duplicateOf }],
    });
    return null;
  });
}
