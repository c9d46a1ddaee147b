import type { Firestore } from 'firebase-admin/firestore';
import type { PublishedEvent } from '@/domain/event';
import { getContentErrors } from '@/domain/eventValidation';
import { createInvitedGuest, type Guest } from '@/domain/guest';
import { getAddress } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import type { Link } from '@/functions/src/database/documents';
import { readDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { publishDraft } from '@/functions/src/invitations/publishDraft';
import { readLink } from '@/functions/src/links/links';

export interface Invitation {
  event: PublishedEvent;
  guest: Guest;
}

type Reader = Pick<Firestore, 'getAll'>;

/** Rejects with the refusal `eventNotFound` unless `link` leads to a guest of a sent event. */
async function readLinkedInvitation(
  database: Database,
  link: Link,
  reader: Reader = database.firestore,
): Promise<Invitation> {
  if (link.targetType === 'eventTest') throw new RefusalError({ reason: 'testOnly' });
  if (link.targetType !== 'guest') throw new RefusalError({ reason: 'eventNotFound' });
  const eventReference = database.events.doc(link.eventId);
  const guestReference = database.getGuests(link.eventId).doc(link.guestId);
  const { getData } = await readDocuments(reader, [eventReference, guestReference]);
  const event = getData(eventReference);
  const guest = getData(guestReference);
  if (!event || event.status === 'draft' || !guest)
    throw new RefusalError({ reason: 'eventNotFound' });
  return { event, guest };
}

/** Only the event and the guest are read through `reader`. */
export async function readInvitation(
  database: Database,
  token: string,
  reader?: Reader,
): Promise<Invitation> {
  return readLinkedInvitation(database, await readLink(database, token), reader);
}

/** For pages that only show an invitation. A test link shows its draft as if it had been sent. */
export async function readViewedInvitation(
  { database, getNow }: Dependencies,
  link: Link,
): Promise<Invitation> {
  if (link.targetType !== 'eventTest') return readLinkedInvitation(database, link);
  const event = (await database.events.doc(link.eventId).get()).data();
  if (!event || (event.status === 'draft' && getContentErrors(event, getNow())))
    throw new RefusalError({ reason: 'eventNotFound' });
  return {
    event:
      event.status === 'draft' ? publishDraft(event, getAddress(link.recipient), getNow()) : event,
    guest: { ...createInvitedGuest(link.recipient, event.id, getNow()), openedAt: getNow() },
  };
}
