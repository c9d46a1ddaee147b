import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { Successors } from '@/domain/guestMerging';
import { getPublicName } from '@/domain/guestText';
import { getClaimableQuantity, type PotluckItem } from '@/domain/potluck';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertToolsOpen, runGuestTransaction } from '@/functions/src/rsvp/guestTransaction';

function transferClaims({ claims }: PotluckItem, successors: Successors): PotluckItem['claims'] {
  const claimsByGuestId = new Map<string, PotluckItem['claims'][number]>();
  for (const claim of claims) {
    const successor = successors.get(claim.guestId);
    if (successor === null) continue;
    const guestId = successor?.id ?? claim.guestId;
    claimsByGuestId.set(guestId, {
      guestId,
      publicName: successor ? getPublicName(successor.name) : claim.publicName,
      qty: claim.qty + (claimsByGuestId.get(guestId)?.qty ?? 0),
    });
  }
  return [...claimsByGuestId.values()];
}

/** Returns a function that gives claims to `successors`. A claim whose successor is null is released. */
export async function checkClaimTransfer(
  database: Database,
  transaction: Transaction,
  eventId: string,
  successors: Successors,
): Promise<() => void> {
  if (successors.size === 0) return () => undefined;
  const items = await queryDocuments(database.getPotluckItems(eventId), transaction);
  return () => {
    for (const item of items) {
      const claims = transferClaims(item, successors);
      if (!isDeepStrictEqual(claims, item.claims))
        transaction.update(database.getPotluckItems(eventId).doc(item.id), { claims });
    }
  };
}

/** Returns a function that releases every claim of `guestIds`. */
export function checkClaimRelease(
  database: Database,
  transaction: Transaction,
  eventId: string,
  guestIds: string[],
): Promise<() => void> {
  const successors = new Map(guestIds.map((guestId) => [guestId, null]));
  return checkClaimTransfer(database, transaction, eventId, successors);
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
