import { z } from 'zod';
import { deliveryStateSchema, isUndelivered } from './delivery';
import { idSchema, instantSchema, type Instant } from './primitives';
import { recipientSchema, type Recipient } from './recipient';
import { RSVP_STATUSES } from './rsvp';

export const guestSchema = recipientSchema.extend({
  eventId: idSchema,
  rsvp: z.enum(RSVP_STATUSES),
  adults: z.int(),
  kids: z.int(),
  note: z.string(),
  invitedAt: instantSchema,
  respondedAt: instantSchema.nullable(),
  /** When the latest invitation or follow-up was queued. */
  lastSentAt: instantSchema.nullable(),
  openedAt: instantSchema.nullable(),
  /** The state of the latest message to this guest. */
  delivery: deliveryStateSchema,
  latestDeliveryId: idSchema.nullable(),
  isOptedOut: z.boolean(),
  /** A muted guest cannot post on the message board. */
  isMuted: z.boolean(),
});

/** An `events/{eventId}/guests/{id}` document. */
export type Guest = z.infer<typeof guestSchema>;

export function createInvitedGuest(recipient: Recipient, eventId: string, now: Instant): Guest {
  return {
    ...recipient,
    eventId,
    rsvp: 'pending',
    adults: 0,
    kids: 0,
    note: '',
    invitedAt: now,
    respondedAt: null,
    lastSentAt: now,
    openedAt: null,
    delivery: { status: 'queued', failureReason: null },
    latestDeliveryId: null,
    isOptedOut: false,
    isMuted: false,
  };
}

/** Returns false if a message to the guest's address is certain to fail. */
export function isReachable({ isOptedOut, delivery }: Guest): boolean {
  return !isOptedOut && delivery.status !== 'bounced';
}

/** Returns whether the latest message failed for a reason that the host can act on. */
export function needsAttention({ isOptedOut, delivery }: Guest): boolean {
  return isUndelivered(delivery) && delivery.failureReason !== 'noLongerDue' && !isOptedOut;
}

export function listCancellationRecipients(guests: Guest[], includesPending: boolean): Guest[] {
  return guests.filter(({ rsvp }) => rsvp !== 'no' && (includesPending || rsvp !== 'pending'));
}
