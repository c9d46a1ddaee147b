import { z } from 'zod';
import { deliveryStateSchema } from './delivery';
import { idSchema, instantSchema, type Instant } from './primitives';
import { recipientSchema, type Recipient } from './recipient';
import { RSVP_STATUSES } from './rsvp';

export const guestSchema = recipientSchema.extend({
  eventId: idSchema,
  rsvp: z.enum(RSVP_STATUSES),
  adults: z.int(),
  kids: z.int(),
  note: z.string(),
  respondedAt: instantSchema.nullable(),
  lastSentAt: instantSchema.nullable(),
  openedAt: instantSchema.nullable(),
  /** The state of the latest message to this guest. */
  delivery: deliveryStateSchema,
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
    respondedAt: null,
    lastSentAt: now,
    openedAt: null,
    delivery: { status: 'queued', failureReason: null },
  };
}
