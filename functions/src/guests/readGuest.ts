import type { Transaction } from 'firebase-admin/firestore';
import type { Guest } from '@/domain/guest';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';

/** Rejects with the refusal `guestNotFound` if the guest has been removed. */
export async function readGuest(
  database: Database,
  transaction: Transaction,
  { eventId, guestId }: { eventId: string; guestId: string },
): Promise<Guest> {
  const guest = (await transaction.get(database.getGuests(eventId).doc(guestId))).data();
  if (!guest) throw new RefusalError({ reason: 'guestNotFound' });
  return guest;
}
