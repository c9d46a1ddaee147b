import type { Firestore } from 'firebase-admin/firestore';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import { readDocuments } from '@/functions/src/database/readDocuments';

export interface Invitation {
  event: PublishedEvent;
  guest: Guest;
}

/**
 * Rejects with the refusal `eventNotFound` unless `token` leads to a guest of a sent event. A link
 * never changes, so only the event and the guest are read through `reader`.
 */
export async function readInvitation(
  database: Database,
  token: string,
  reader: Pick<Firestore, 'getAll'> = database.firestore,
): Promise<Invitation> {
  const link = (await database.links.doc(token).get()).data();
  if (!link) throw new RefusalError({ reason: 'eventNotFound' });

  const eventReference = database.events.doc(link.eventId);
  const guestReference = database.getGuests(link.eventId).doc(link.guestId);
  const getData = await readDocuments(reader, [eventReference, guestReference]);
  const event = getData(eventReference);
  const guest = getData(guestReference);
  if (!event || event.status === 'draft' || !guest)
    throw new RefusalError({ reason: 'eventNotFound' });
  return { event, guest };
}
