import {
  arrayRemove,
  arrayUnion,
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import type { z } from 'zod';
import { cardRecipientSchema, cardSchema } from '@/domain/card';
import { coHostInvitationSchema, coHostSchema } from '@/domain/coHost';
import { eventSchema } from '@/domain/event';
import { guestSchema } from '@/domain/guest';
import { pollSchema } from '@/domain/poll';
import { postSchema } from '@/domain/post';
import { potluckItemSchema } from '@/domain/potluck';
import { rsvpSummarySchema } from '@/domain/rsvpSummary';
import { userSchema } from '@/domain/user';
import type { Query } from '@/services/query';
import type { DatabaseService } from '@/services/services';
import { createCollectionQuery, createDocumentQuery } from './firestoreQueries';

export function createDatabaseService(firestore: Firestore): DatabaseService {
  const users = collection(firestore, 'users');
  const events = collection(firestore, 'events');
  const cards = collection(firestore, 'cards');
  const coHostInvitations = collection(firestore, 'coHostInvitations');

  function queryOldestFirst<Item>(
    eventId: string,
    name: string,
    schema: z.ZodType<Item>,
  ): Query<Item[]> {
    const items = collection(events, eventId, name);
    return createCollectionQuery(items.path, query(items, orderBy('createdAt')), schema);
  }

  return {
    queryUser: (userId) => createDocumentQuery(doc(users, userId), userSchema.nullable()),
    queryEvents: (userId) =>
      createCollectionQuery(
        events.path,
        query(events, where('memberIds', 'array-contains', userId)),
        eventSchema,
      ),
    queryCards: (userId) =>
      createCollectionQuery(cards.path, query(cards, where('senderId', '==', userId)), cardSchema),
    queryCardRecipients(cardId) {
      const recipients = collection(cards, cardId, 'recipients');
      return createCollectionQuery(recipients.path, recipients, cardRecipientSchema);
    },
    queryGuests(eventId) {
      const guests = collection(events, eventId, 'guests');
      return createCollectionQuery(guests.path, guests, guestSchema);
    },
    queryRsvpSummary: (eventId) =>
      createDocumentQuery(doc(events, eventId, 'summaries', 'rsvp'), rsvpSummarySchema),
    queryPotluckItems: (eventId) => queryOldestFirst(eventId, 'potluckItems', potluckItemSchema),
    queryPolls: (eventId) => queryOldestFirst(eventId, 'polls', pollSchema),
    queryCoHosts: (eventId) => queryOldestFirst(eventId, 'coHosts', coHostSchema),
    queryPosts(eventId, count) {
      const posts = collection(events, eventId, 'posts');
      return createCollectionQuery(
        `${posts.path}/latest-${count}`,
        query(posts, orderBy('createdAt', 'desc'), limit(count)),
        postSchema,
      );
    },
    queryCoHostInvitations: (email) =>
      createCollectionQuery(
        coHostInvitations.path,
        query(coHostInvitations, where('email', '==', email)),
        coHostInvitationSchema,
      ),
    setFavorite: (userId, designId, isFavorite) =>
      updateDoc(doc(users, userId), {
        favoriteDesignIds: isFavorite ? arrayUnion(designId) : arrayRemove(designId),
      }),
    updateUser: (userId, settings) => setDoc(doc(users, userId), settings, { merge: true }),
  };
}
