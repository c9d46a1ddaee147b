import type { Transaction } from 'firebase-admin/firestore';
import { getPublicName } from '@/domain/guestText';
import { getClaimableQuantity } from '@/domain/potluck';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertToolsOpen, runGuestTransaction } from '@/functions/src/rsvp/guestTransaction';

/** Returns a function that releases every claim of `guestIds`. */
export async function checkClaimRelease(
  database: Database,
  transaction: Transaction,
  eventId: string,
  guestIds: string[],
): Promise<() => void> {
  const items = await queryDocuments(database.getPotluckItems(eventId), transaction);
  return () => {
    for (const item of items) {
      const claims = item.claims.filter(({ guestId }) => !guestIds.includes(guestId));
      if (claims.length < item.claims.length)
        transaction.update(database.getPotluckItems(eventId).doc(item.id), { claims });
    }
  };
}

/** Sets the guest's claim on an item to `qty`. Zero releases it. */
export function saveClaim(
  dependencies: Dependencies,
  token: string,
  { itemId, qty }: { itemId: string; qty: number },
): Promise<void> {
  const { database, getNow } = dependencies;
  return runGuestTransaction(dependencies, token, async (transaction, { event, guest }) => {
    assertToolsOpen(event, getNow());
    if (guest.rsvp === 'no') throw new RefusalError({ reason: 'notAttending' });
    const reference = database.getPotluckItems(event.id).doc(itemId);
    const item = (await transaction.get(reference)).data();
    if (!item) throw new RefusalError({ reason: 'itemNotFound' });
    if (qty > getClaimableQuantity(item, guest.id))
      throw new RefusalError({ reason: 'quantityUnavailable' });

    const claims = item.claims.filter(({ guestId }) => guestId !== guest.id);
    if (qty > 0) claims.push({ guestId: guest.id, publicName: getPublicName(guest.name), qty });
    transaction.update(reference, { claims });
  });
}
