import { z } from 'zod';
import { answersSchema, EMPTY_ANSWERS } from './answers';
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
  answers: answersSchema,
  isHostEntered: z.boolean(),
  /** The children among `kids` who are counted with the guest `guestId` instead, latest first. */
  duplicateMarks: z.array(z.object({ name: z.string(), guestId: idSchema })),
  /** The guests whose children a host has marked as different, although they share a name. */
  namesakeGuestIds: z.array(idSchema),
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
  /** Whether a link exists that was handed out without proof of the address. */
  hasUnverifiedLink: z.boolean(),
  arrivedAt: instantSchema.nullable(),
  /** A host's private note. */
  giftNote: z.string(),
  /** The thank-you cards that have been delivered to the guest. */
  thankYouCardIds: z.array(idSchema),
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
    answers: EMPTY_ANSWERS,
    isHostEntered: false,
    duplicateMarks: [],
    namesakeGuestIds: [],
    invitedAt: now,
    respondedAt: null,
    lastSentAt: now,
    openedAt: null,
    delivery: { status: 'queued', failureReason: null },
    latestDeliveryId: null,
    isOptedOut: false,
    isMuted: false,
    hasUnverifiedLink: false,
    arrivedAt: null,
    giftNote: '',
    thankYouCardIds: [],
  };
}

/** Returns whether the guest is on the list, but has not heard of the event. */
export function isUninvited({ delivery, rsvp }: Guest): boolean {
  return delivery.status === 'unsent' && rsvp === 'pending';
}

/** Returns false if a message to the guest's address is certain to fail, or would be their first. */
export function isReachable(guest: Guest): boolean {
  return !guest.isOptedOut && guest.delivery.status !== 'bounced' && !isUninvited(guest);
}

/** Returns whether the latest message failed for a reason that the host can act on. */
export function needsAttention({ isOptedOut, delivery }: Guest): boolean {
  return isUndelivered(delivery) && delivery.failureReason !== 'noLongerDue' && !isOptedOut;
}

export function listCancellationRecipients(guests: Guest[], includesPending: boolean): Guest[] {
  return guests
    .filter((guest) => !isUninvited(guest))
    .filter(({ rsvp }) => rsvp !== 'no' && (includesPending || rsvp !== 'pending'));
}

/** `notArrived` are the guests who said yes and have not been ticked off. */
export const AUDIENCES = [...RSVP_STATUSES, 'notArrived'] as const;

export type Audience = (typeof AUDIENCES)[number];

export function listAudience(guests: Guest[], audiences: Audience[]): Guest[] {
  return guests.filter(
    ({ rsvp, arrivedAt }) =>
      audiences.includes(rsvp) ||
      (audiences.includes('notArrived') && rsvp === 'yes' && !arrivedAt),
  );
}
