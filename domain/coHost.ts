import { z } from 'zod';
import { designIdSchema } from './design';
import type { PublishedEvent } from './event';
import { idSchema, instantSchema } from './primitives';

export const coHostSchema = z.object({
  /** Also the id of the `coHostInvitations` document. */
  id: idSchema,
  eventId: idSchema,
  email: z.string(),
  status: z.enum(['invited', 'accepted']),
  /** Null until the invitation is accepted. */
  userId: idSchema.nullable(),
  /** Empty until the invitation is accepted. */
  displayName: z.string(),
  /** A co-host cannot read the owner's `users` document. */
  ownerName: z.string(),
  createdAt: instantSchema,
});
/** An `events/{eventId}/coHosts/{id}` document. */
export type CoHost = z.infer<typeof coHostSchema>;

export const coHostInvitationSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  email: z.string(),
  inviterId: idSchema,
  inviterName: z.string(),
  title: z.string(),
  designId: designIdSchema,
  startsAt: instantSchema,
  timeZone: z.string(),
  pastAt: instantSchema,
  /** The latest request to send it again, which has no effect if it is repeated. */
  resendRequestId: idSchema.optional(),
});
/** A `coHostInvitations/{id}` document: all that an invitee sees of the event before accepting. */
export type CoHostInvitation = z.infer<typeof coHostInvitationSchema>;

export function describeEventToInvitee(
  event: PublishedEvent,
): Omit<CoHostInvitation, 'id' | 'email' | 'inviterId' | 'inviterName'> {
  const { id, title, designId, startsAt, timeZone, pastAt } = event;
  return { eventId: id, title, designId, startsAt, timeZone, pastAt };
}
