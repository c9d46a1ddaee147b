import type { Timestamp } from 'firebase-admin/firestore';
import type { Ad, AdReportReason } from '@/domain/ad';
import type { Channel } from '@/domain/contactChannels';
import type { PushMessage } from '@/domain/notification';
import type { Post, PostReportReason } from '@/domain/post';
import type { Instant } from '@/domain/primitives';
import type { Recipient } from '@/domain/recipient';
import type { StoreSubscription } from '@/functions/src/adapters/receiptVerifier';

export interface ChannelAddress {
  channel: Channel;
  address: string;
}

/**
 * A `links/{token}` document. `sentTo` marks a token that appears only in our messages to that
 * address, and may therefore change its opt-out. The last two kinds only serve an email's opt-out.
 */
export type Link =
  | {
      targetType: 'guest';
      eventId: string;
      guestId: string;
      sentTo?: ChannelAddress;
      /** The link went to whoever submitted this form. */
      unverifiedFormId?: string;
    }
  | { targetType: 'event'; eventId: string }
  | { targetType: 'card'; cardId: string; recipientId: string; sentTo?: ChannelAddress }
  | { targetType: 'eventTest'; eventId: string; recipient: Recipient }
  | { targetType: 'cardTest'; cardId: string; recipient: Recipient }
  | { targetType: 'coHost'; eventId: string; email: string }
  | { targetType: 'digest'; userId: string };

/** A `deletedEvents` or `deletedCards` document. It stops a late upload from recreating the item. */
export interface DeletedItem {
  /** False until the scheduler has deleted everything that belonged to the item. */
  isPurged: boolean;
  expiresAt: Timestamp;
}

/** A `users/{userId}/notifications/{id}` document. */
export interface Notification extends PushMessage {
  userId: string;
  /** The post that `body` quotes. */
  postId?: string;
  /** The guest or user whom `body` names. */
  actorId?: string;
  /** When the notification causes an email. Null once an email has listed it, or if none will. */
  digestAt: Instant | null;
  expiresAt: Timestamp;
}

/** The `events/{eventId}/summaries/attendees` document: who said yes, by guest id. */
export interface Attendees {
  publicNames: Record<string, string>;
}

/** A `signInCodes/{address hash}` document. */
export interface SignInCode {
  codeHash: string;
  wrongAttemptCount: number;
  /** The `requestId` that has used up the code. */
  redeemedBy?: string;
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

/** A document in an event's or a card's `images`: one encoding of its personalised front. */
export interface CardImage {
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

/** What a user reported. It is a copy, because the original can be changed or removed. */
export type ReportTarget =
  | { targetType: 'ad'; ad: Ad; reason: AdReportReason }
  | { targetType: 'post'; post: Post; reason: PostReportReason };

/** A `reports/{targetType}:{target id}:{userId}` document. */
export type Report = ReportTarget & { userId: string; createdAt: Instant };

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
