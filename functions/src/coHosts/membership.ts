import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { ActionRequest } from '@/domain/callables';
import type { CoHost } from '@/domain/coHost';
import type { PublishedEvent } from '@/domain/event';
import { RefusalError } from '@/domain/refusal';
import { readUser } from '@/functions/src/auth/accounts';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertUpcoming, runEventTransaction } from '@/functions/src/events/eventAccess';

export function deleteCoHostDocuments(
  database: Database,
  transaction: Transaction,
  { eventId, id }: Pick<CoHost, 'eventId' | 'id'>,
): void {
  transaction.delete(database.getCoHosts(eventId).doc(id));
  transaction.delete(database.coHostInvitations.doc(id));
}

/** Revokes an invitation or a membership. It reads first, so `transaction` must not have written. */
export async function revokeCoHost(
  database: Database,
  transaction: Transaction,
  coHost: CoHost,
): Promise<void> {
  const { eventId, userId } = coHost;
  if (userId) {
    // Notifications quote guests, so they go with the access.
    const { docs } = await transaction.get(
      database.getNotifications(userId).where('targetId', '==', eventId).select(),
    );
    for (const { ref } of docs) transaction.delete(ref);
    transaction.update(database.events.doc(eventId), { memberIds: FieldValue.arrayRemove(userId) });
  }
  deleteCoHostDocuments(database, transaction, coHost);
}

/** The owner has no `coHosts` document, and therefore cannot be removed. */
export function removeCoHost(
  dependencies: Dependencies,
  { eventId, coHostId }: ActionRequest<'updateCoHosts', 'remove'>,
  user: SignedInUser,
): Promise<void> {
  const { database } = dependencies;
  return runEventTransaction(dependencies, eventId, user, async (transaction) => {
    const coHost = (await transaction.get(database.getCoHosts(eventId).doc(coHostId))).data();
    if (coHost) await revokeCoHost(database, transaction, coHost);
  });
}

async function readOwnCoHost(
  database: Database,
  transaction: Transaction,
  eventId: string,
  { email }: SignedInUser,
): Promise<{ event: PublishedEvent; coHost: CoHost } | null> {
  const event = (await transaction.get(database.events.doc(eventId))).data();
  const [coHost] = await queryDocuments(
    database.getCoHosts(eventId).where('email', '==', email),
    transaction,
  );
  return event && event.status !== 'draft' && coHost ? { event, coHost } : null;
}

/** Declines the user's invitation or ends their membership. It also succeeds if they have neither. */
export function leaveEvent(
  { database }: Dependencies,
  eventId: string,
  user: SignedInUser,
): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const own = await readOwnCoHost(database, transaction, eventId, user);
    if (own) await revokeCoHost(database, transaction, own.coHost);
  });
}

export function acceptInvitation(
  { database, getNow }: Dependencies,
  eventId: string,
  user: SignedInUser,
): Promise<void> {
  return database.firestore.runTransaction(async (transaction) => {
    const own = await readOwnCoHost(database, transaction, eventId, user);
    if (!own) throw new RefusalError({ reason: 'coHostInvitationNotFound' });
    assertUpcoming(own.event, getNow());
    const { displayName } = await readUser(database, user.id, transaction);
    transaction.update(database.getCoHosts(eventId).doc(own.coHost.id), {
      status: 'accepted',
      userId: user.id,
      displayName,
    });
    transaction.update(database.events.doc(eventId), { memberIds: FieldValue.arrayUnion(user.id) });
    transaction.delete(database.coHostInvitations.doc(own.coHost.id));
  });
}
