import type { Timestamp } from 'firebase-admin/firestore';
import type { Ad, AdReportReason } from '@/domain/ad';
import type { Channel } from '@/domain/contactChannels';
import type { DeliveryState } from '@/domain/delivery';
import type { Instant } from '@/domain/primitives';
import type { StoreSubscription } from '@/functions/src/adapters/receiptVerifier';

/** A `links/{token}` document. */
export interface Link {
  targetType: 'guest';
  eventId: string;
  guestId: string;
}

/** A `deliveries/{id}` document: one message to one address. */
export interface Delivery extends DeliveryState {
  id: string;
  jobId: string;
  kind: 'invitation';
  targetType: 'guest';
  targetId: string;
  eventId: string;
  channel: Channel;
  address: string;
  linkToken: string;
  /** The earliest time at which a worker may lease the delivery. A lease moves it forward. */
  availableAt: Instant;
  /** Rises when the delivery is leased, so that an attempt counts even if its worker crashes. */
  attemptCount: number;
  attemptAt: Instant | null;
  providerId: string | null;
  /** The relay's reply to a failed attempt. */
  error: string | null;
}

/** A `deliveryJobs/{id}` document. Creating one starts a worker, which deletes it. */
export interface DeliveryJob {
  createdAt: Instant;
}

/** A `deletedEvents/{eventId}` document. It stops a late upload from creating the event again. */
export interface DeletedEvent {
  expiresAt: Timestamp;
}

/** A `signInCodes/{address hash}` document. */
export interface SignInCode {
  codeHash: string;
  wrongAttemptCount: number;
  expiresAt: Timestamp;
}

/** A `rateLimits/{id}` document: the usage of one subject in its current window. */
export interface RateLimitCounter {
  count: number;
  expiresAt: Timestamp;
}

/** A `suppressions/{address hash}` document. It exists while the address is opted out. */
export interface Suppression {
  createdAt: Instant;
}

/** An `events/{eventId}/images/{file}` document: one encoding of the event's card. */
export interface EventImage {
  contentHash: string;
  bytes: Buffer;
}

/** A `subscriptions/{purchase hash}` document. It grants access until `expiresAt`. */
export interface Subscription extends StoreSubscription {
  userId: string;
  /** A later purchase took over, so this one never grants access again. */
  isReplaced: boolean;
  /** When the stored status was requested. A response to an earlier request is discarded. */
  checkedAt: Instant;
  /** Null once the subscription is no longer checked. */
  nextCheckAt: Instant | null;
}

/** A `reports/ad:{adId}:{userId}` document. */
export interface Report {
  targetType: 'ad';
  /** A copy, because publishing can change or remove the ad. */
  ad: Ad;
  reason: AdReportReason;
  userId: string;
  createdAt: Instant;
}

/** A `photos/{key}` document. The bytes are in the `MediaStore`. */
export interface PhotoRecord {
  uploaderId: string;
  status: 'uploading' | 'stored' | 'deleting';
  /** When the scheduler deletes the photo if no event uses it. Null while one is known to. */
  usageCheckAt: Instant | null;
}

/** A `media/{key}-{index}` document: one part of a photo's bytes. */
export interface MediaChunk {
  key: string;
  index: number;
  bytes: Buffer;
}
