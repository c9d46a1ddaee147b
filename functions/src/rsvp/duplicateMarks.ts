import type { Transaction } from 'firebase-admin/firestore';
import type { ActionRequest } from '@/domain/callables';
import {
  isCountedWith,
  markAsDuplicate,
  markAsNamesakes,
  resetDuplicates,
} from '@/domain/duplicateChildren';
import type { Guest } from '@/domain/guest';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { runEventTransaction } from '@/functions/src/events/eventAccess';
import { readGuest } from '@/functions/src/guests/readGuest';
import { updateSummaries } from './updateSummaries';

/** Returns a function that counts again the children who were counted with the guest. */
export async function checkDuplicateReset(
  database: Database,
  transaction: Transaction,
  { eventId, id: guestId }: Guest,
): Promise<() => void> {
  const guests = database.getGuests(eventId);
  const markedGuests = await queryDocuments(guests.where('duplicateMarks', '!=', []), transaction);
  const before = markedGuests.filter((guest) => isCountedWith(guest, guestId));

  return () => {
    if (before.length === 0) return;
    const after = resetDuplicates(before, guestId);
    for (const { id, duplicateMarks } of after)
      transaction.update(guests.doc(id), { duplicateMarks });
    updateSummaries(database, transaction, eventId, { before, after });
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

    const settled = isSameChild
      ? markAsDuplicate(guest, otherGuest)
      : markAsNamesakes(guest, otherGuest);
    transaction.set(database.getGuests(eventId).doc(guestId), settled);
    updateSummaries(database, transaction, eventId, { before: [guest], after: [settled] });
    return null;
  });
}
