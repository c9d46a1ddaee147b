import { collection, doc, query, updateDoc, where, type Firestore } from 'firebase/firestore';
import { eventSchema } from '@/domain/event';
import { guestSchema } from '@/domain/guest';
import { rsvpSummarySchema } from '@/domain/rsvpSummary';
import { userSchema } from '@/domain/user';
import type { DatabaseService } from '@/services/services';
import { createCollectionQuery, createDocumentQuery } from './firestoreQueries';

export function createDatabaseService(firestore: Firestore): DatabaseService {
  const users = collection(firestore, 'users');
  const events = collection(firestore, 'events');

  return {
    queryUser: (userId) => createDocumentQuery(doc(users, userId), userSchema),
    queryEvents: (userId) =>
      createCollectionQuery(
        events.path,
        query(events, where('memberIds', 'array-contains', userId)),
        eventSchema,
      ),
    queryGuests: (eventId) => {
      const guests = collection(events, eventId, 'guests');
      return createCollectionQuery(guests.path, guests, guestSchema);
    },
    queryRsvpSummary: (eventId) =>
      createDocumentQuery(doc(events, eventId, 'summaries', 'rsvp'), rsvpSummarySchema),
    updateDisplayName: (userId, displayName) => updateDoc(doc(users, userId), { displayName }),
  };
}
