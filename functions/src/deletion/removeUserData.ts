import { FieldValue, type Query } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { PublishedEvent } from '@/domain/event';
import { listUpcomingEventsOf } from '@/domain/eventStatus';
import type { ItemDocument } from '@/domain/item';
import type { User } from '@/domain/user';
import { CARD_IMAGE_FILES } from '@/functions/src/cardImages/imageVariants';
import { deleteCoHostDocuments, revokeCoHost } from '@/functions/src/coHosts/membership';
import { deleteDocuments } from '@/functions/src/database/deleteDocuments';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { queryEventsUsing } from '@/functions/src/photos/photoUsage';
import { writeItemDeletion } from './writeItemDeletion';

const CONCURRENCY = 5;

export async function listOwnUpcomingEvents(
  { database, getNow }: Dependencies,
  userId: string,
): Promise<PublishedEvent[]> {
  return listUpcomingEventsOf(
    await queryDocuments(database.events.where('ownerId', '==', userId)),
    userId,
    getNow(),
  );
}

/** Reads each item again, because the scheduler or a co-host can be changing it. */
async function deleteItems(
  dependencies: Dependencies,
  query: Query<ItemDocument, ItemDocument>,
): Promise<void> {
  const { docs } = await query.get();
  await pMap(
    docs,
    ({ ref }) =>
      dependencies.database.firestore.runTransaction(async (transaction) => {
        const item = (await transaction.get(ref)).data();
        if (item) writeItemDeletion(dependencies, transaction, item);
      }),
    { concurrency: CONCURRENCY },
  );
}

async function deleteOwnItems(dependencies: Dependencies, user: User): Promise<void> {
  const { getItems } = dependencies.database;
  await deleteItems(dependencies, getItems('card').where('senderId', '==', user.id));
  if (user.deletion?.cancelsEvents) {
    for (const { id } of await listOwnUpcomingEvents(dependencies, user.id))
      await cancelEvent(dependencies, { eventId: id, note: '', includesPending: true }, user);
  }
  await deleteItems(dependencies, getItems('invitation').where('ownerId', '==', user.id));
}

async function removeFromOtherEvents(
  { database }: Dependencies,
  { id, email, deletion }: User,
): Promise<void> {
  for (const coHost of await queryDocuments(database.allCoHosts.where('email', '==', email))) {
    // A later invitation is for a new account with the same address.
    if (deletion && coHost.userId !== id && coHost.createdAt > deletion.requestedAt) continue;
    await database.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(database.events.doc(coHost.eventId))).exists)
        await revokeCoHost(database, transaction, coHost);
    });
  }
  for (const invitation of await queryDocuments(
    database.coHostInvitations.where('inviterId', '==', id),
  )) {
    await database.firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(database.coHostInvitations.doc(invitation.id))).exists)
        deleteCoHostDocuments(database, transaction, invitation);
    });
  }
}

/** Takes the user's photos off other owners' events, and makes them due for `deleteUnusedPhotos`. */
async function releasePhotos({ database, getNow }: Dependencies, userId: string): Promise<void> {
  for (const photo of (await database.photos.where('uploaderId', '==', userId).get()).docs) {
    for (const { id, ref } of (await queryEventsUsing(database, photo.id).get()).docs) {
      const batch = database.firestore
        .batch()
        .update(ref, { photo: null, version: FieldValue.increment(1) });
      for (const file of CARD_IMAGE_FILES) batch.delete(database.getEventImages(id).doc(file));
      await batch.commit();
    }
    const { status, usageCheckAt } = photo.data();
    // `deleteUnusedPhotos` can delete the record of a due photo at any time.
    const isDue = status === 'deleting' || (usageCheckAt !== null && usageCheckAt <= getNow());
    if (!isDue) await photo.ref.update({ usageCheckAt: getNow() });
  }
}

/** The record of a replaced purchase stays without its owner, because it blocks that token. */
async function releaseSubscriptions({ database }: Dependencies, userId: string): Promise<void> {
  const { docs } = await database.subscriptions.where('userId', '==', userId).get();
  await Promise.all(
    docs.map((snapshot) =>
      snapshot.data().isReplaced
        ? snapshot.ref.update({ userId: '', accountToken: null })
        : snapshot.ref.delete(),
    ),
  );
}

/** Removes all of a user but their `users` document. Every step can be repeated. */
export async function removeUserData(dependencies: Dependencies, user: User): Promise<void> {
  const { auth, database } = dependencies;
  await deleteOwnItems(dependencies, user);
  await removeFromOtherEvents(dependencies, user);
  await Promise.all([
    releasePhotos(dependencies, user.id),
    releaseSubscriptions(dependencies, user.id),
    auth.deleteUsers([user.id]),
    ...[
      database.getNotifications(user.id),
      database.allNotifications.where('actorId', '==', user.id),
      database.allPosts.where('authorUserId', '==', user.id),
      database.links.where('userId', '==', user.id),
      database.links.where('email', '==', user.email),
      database.deliveries.where('targetType', '==', 'notice').where('targetId', '==', user.id),
      database.reports.where('userId', '==', user.id),
      database.reports.where('post.authorUserId', '==', user.id),
    ].map(deleteDocuments),
  ]);
}
