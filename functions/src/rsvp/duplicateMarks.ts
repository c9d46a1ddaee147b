import type { Transaction } from 'firebase-admin/firestore';
import type { ActionRequest } from '@/domain/callables';
import { listDuplicateChain, listSharedChildNames } from '@/domain/duplicateChildren';
import type { Guest } from '@/domain/guest';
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

function markAsNamesakes(guest: Guest, otherGuestId: string): Guest {
  return {
    ...guest,
    duplicateOf: guest.duplicateOf?.guestId === otherGuestId ? null : guest.duplicateOf,
    namesakeGuestIds: [...new Set([...guest.namesakeGuestIds, otherGuestId])],
  };
}

/** Returns `guest` unchanged if the mark would close a cycle, in which no reply counts the child. */
function markAsDuplicate(guest: Guest, otherGuest: Guest, markedGuests: Guest[]): Guest {
  const kidCount = Math.min(
    guest.kids,
    otherGuest.kids,
    listSharedChildNames(guest, otherGuest).length,
  );
  const chain = listDuplicateChain(otherGuest, [guest, ...markedGuests]);
  if (kidCount === 0 || chain.some(({ id }) => id === guest.id)) return guest;
  return {
    ...guest,
    duplicateOf: { guestId: otherGuest.id, kidCount },
    namesakeGuestIds: guest.namesakeGuestIds.filter((id) => id !== otherGuest.id),
  };
}

/** Records whether two replies that share children's names bring the same children. */
export function settleDuplicate(
  dependencies: Dependencies,
  { eventId, guestId, otherGuestId, isSameChild }: ActionRequest<'updateGuests', 'settleDuplicate'>,
  user: SignedInUser,
): Promise<null> {
  const { database } = dependencies;
  const guests = database.getGuests(eventId);
  return runEventTransaction(dependencies, eventId, user, async (transaction) => {
    const guest = await readGuest(database, transaction, { eventId, guestId });
    const otherGuest = await readGuest(database, transaction, { eventId, guestId: otherGuestId });
    const markedGuests = await queryDocuments(
      guests.where('duplicateOf.kidCount', '>', 0),
      transaction,
    );

    const settled = isSameChild
      ? markAsDuplicate(guest, otherGuest, markedGuests)
      : markAsNamesakes(guest, otherGuestId);
    transaction.set(guests.doc(guestId), settled);
    updateSummaries(database, transaction, eventId, { before: [guest], after: [settled] });
    return null;
  });
}
