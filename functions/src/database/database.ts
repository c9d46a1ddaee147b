import { createHash } from 'node:crypto';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
  Query,
  WithFieldValue,
} from 'firebase-admin/firestore';
import type { Ad } from '@/domain/ad';
import type { CardDocument, CardRecipient } from '@/domain/card';
import type { CoHost, CoHostInvitation } from '@/domain/coHost';
import type { DesignDocument } from '@/domain/design';
import type { DesignKind } from '@/domain/designCategories';
import type { EventDocument } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import type { ItemDocument } from '@/domain/item';
import type { Poll } from '@/domain/poll';
import type { Post } from '@/domain/post';
import type { PotluckItem } from '@/domain/potluck';
import type { RsvpSummary } from '@/domain/rsvpSummary';
import type { User } from '@/domain/user';
import type { Delivery, DeliveryJob } from '@/functions/src/deliveries/deliveryDocuments';
import type {
  Attendees,
  CardImage,
  DeletedItem,
  Link,
  MediaChunk,
  Notification,
  PhotoRecord,
  RateLimitCounter,
  Report,
  SignInCode,
  Subscription,
  Suppression,
} from './documents';

export type Collection<Data extends DocumentData> = CollectionReference<Data, Data>;
type Document<Data extends DocumentData> = DocumentReference<Data, Data>;

/** Every Firestore path, with the type of its documents. */
export interface Database {
  firestore: Firestore;
  users: Collection<User>;
  designs: Collection<DesignDocument>;
  events: Collection<EventDocument>;
  cards: Collection<CardDocument>;
  getItems: (kind: DesignKind) => Collection<ItemDocument>;
  getDeletedItems: (kind: DesignKind) => Collection<DeletedItem>;
  getCardRecipients: (cardId: string) => Collection<CardRecipient>;
  getCardImages: (cardId: string) => Collection<CardImage>;
  allCoHosts: Query<CoHost, CoHost>;
  allPosts: Query<Post, Post>;
  links: Collection<Link>;
  photos: Collection<PhotoRecord>;
  media: Collection<MediaChunk>;
  deliveries: Collection<Delivery>;
  deliveryJobs: Collection<DeliveryJob>;
  subscriptions: Collection<Subscription>;
  ads: Collection<Ad>;
  reports: Collection<Report>;
  getGuests: (eventId: string) => Collection<Guest>;
  getEventImages: (eventId: string) => Collection<CardImage>;
  coHostInvitations: Collection<CoHostInvitation>;
  allGuests: Query<Guest, Guest>;
  allNotifications: Query<Notification, Notification>;
  getNotifications: (userId: string) => Collection<Notification>;
  getCoHosts: (eventId: string) => Collection<CoHost>;
  getPotluckItems: (eventId: string) => Collection<PotluckItem>;
  getPolls: (eventId: string) => Collection<Poll>;
  getPosts: (eventId: string) => Collection<Post>;
  getRsvpSummary: (eventId: string) => Document<RsvpSummary>;
  getAttendees: (eventId: string) => Document<Attendees>;
  getSignInCode: (email: string) => Document<SignInCode>;
  getRateLimitCounter: (key: string) => Document<RateLimitCounter>;
  getSuppression: (address: string) => Document<Suppression>;
  getSubscription: (key: Pick<Subscription, 'store' | 'purchaseId'>) => Document<Subscription>;
}

function createConverter<Data extends DocumentData>(): FirestoreDataConverter<Data, Data> {
  return {
    toFirestore: (data: WithFieldValue<Data>) => data,
    fromFirestore: (snapshot) => snapshot.data() as Data,
  };
}

export function createDatabase(firestore: Firestore): Database {
  function getCollection<Data extends DocumentData>(path: string): Collection<Data> {
    return firestore.collection(path).withConverter(createConverter<Data>());
  }

  function getCollectionGroup<Data extends DocumentData>(name: string): Query<Data, Data> {
    return firestore.collectionGroup(name).withConverter(createConverter<Data>());
  }

  /** Hashing keeps addresses out of document paths, which appear in logs. */
  function getByHashedKey<Data extends DocumentData>(path: string, key: string): Document<Data> {
    return getCollection<Data>(path).doc(createHash('sha256').update(key).digest('hex'));
  }

  return {
    firestore,
    users: getCollection('users'),
    designs: getCollection('designs'),
    events: getCollection('events'),
    cards: getCollection('cards'),
    getItems: (kind) => getCollection(kind === 'card' ? 'cards' : 'events'),
    getDeletedItems: (kind) => getCollection(kind === 'card' ? 'deletedCards' : 'deletedEvents'),
    getCardRecipients: (cardId) => getCollection(`cards/${cardId}/recipients`),
    getCardImages: (cardId) => getCollection(`cards/${cardId}/images`),
    allCoHosts: getCollectionGroup('coHosts'),
    allPosts: getCollectionGroup('posts'),
    links: getCollection('links'),
    photos: getCollection('photos'),
    media: getCollection('media'),
    deliveries: getCollection('deliveries'),
    deliveryJobs: getCollection('deliveryJobs'),
    subscriptions: getCollection('subscriptions'),
    ads: getCollection('ads'),
    reports: getCollection('reports'),
    getGuests: (eventId) => getCollection(`events/${eventId}/guests`),
    getEventImages: (eventId) => getCollection(`events/${eventId}/images`),
    coHostInvitations: getCollection('coHostInvitations'),
    allGuests: getCollectionGroup('guests'),
    allNotifications: getCollectionGroup('notifications'),
    getNotifications: (userId) => getCollection(`users/${userId}/notifications`),
    getCoHosts: (eventId) => getCollection(`events/${eventId}/coHosts`),
    getPotluckItems: (eventId) => getCollection(`events/${eventId}/potluckItems`),
    getPolls: (eventId) => getCollection(`events/${eventId}/polls`),
    getPosts: (eventId) => getCollection(`events/${eventId}/posts`),
    getRsvpSummary: (eventId) =>
      getCollection<RsvpSummary>(`events/${eventId}/summaries`).doc('rsvp'),
    getAttendees: (eventId) =>
      getCollection<Attendees>(`events/${eventId}/summaries`).doc('attendees'),
    getSignInCode: (email) => getByHashedKey('signInCodes', email),
    getRateLimitCounter: (key) => getByHashedKey('rateLimits', key),
    getSuppression: (address) => getByHashedKey('suppressions', address),
    getSubscription: ({ store, purchaseId }) =>
      getByHashedKey('subscriptions', `${store}:${purchaseId}`),
  };
}
