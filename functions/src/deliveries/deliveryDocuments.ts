import type { Channel } from '@/domain/contactChannels';
import type { DeliveryState } from '@/domain/delivery';
import type { PublishedEvent } from '@/domain/event';
import type { EventMessage } from '@/domain/eventMessage';
import type { Instant } from '@/domain/primitives';
import type { Notice } from '@/functions/src/emails/noticeEmail';

export interface GuestTarget {
  targetType: 'guest';
  targetId: string;
  eventId: string;
  linkToken: string;
  message: EventMessage;
  /** Set for a cancellation, which is still sent after its event has been deleted. */
  snapshot: { event: PublishedEvent; guestName: string } | null;
}

export interface CardTarget {
  targetType: 'card';
  /** The recipient's id. */
  targetId: string;
  cardId: string;
  linkToken: string;
  /** The event whose guest `targetId` the card thanks. */
  thankedEventId: string | null;
}

/** An email from Wrenvite itself, to a user, a co-host invitee or the operator. */
export interface NoticeTarget {
  targetType: 'notice';
  /** The user who gets or caused the email. */
  targetId: string;
  notice: Notice;
}

export type DeliveryRequest = (GuestTarget | CardTarget | NoticeTarget) & {
  id: string;
  channel: Channel;
  address: string;
};

interface QueueState extends DeliveryState {
  jobId: string;
  /** The earliest time at which a worker may lease the delivery. A lease moves it forward. */
  availableAt: Instant;
  /** Rises when the delivery is leased, so that an attempt counts even if its worker crashes. */
  attemptCount: number;
  attemptAt: Instant | null;
  providerId: string | null;
  /** The relay's reply to a failed attempt. */
  error: string | null;
}

/** A `deliveries/{id}` document: one message to one address. */
export type Delivery = DeliveryRequest & QueueState;

/** A `deliveryJobs/{id}` document. Creating one starts a worker, which deletes it. */
export interface DeliveryJob {
  /** The event whose images are rendered once the job is done. */
  eventId: string | null;
  createdAt: Instant;
}
