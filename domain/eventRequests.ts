// The requests that act on a sent event. Each callable groups the actions on one resource.
import { z } from 'zod';
import { CHANNELS, emailInputSchema } from './contactChannels';
import { eventContentSchema } from './event';
import { LIMITS } from './limits';
import { pollInputSchema } from './poll';
import { POST_REPORT_REASONS, postBodySchema } from './post';
import { potluckItemInputSchema } from './potluck';
import { idSchema } from './primitives';
import { recipientInputSchema, recipientListSchema } from './recipientInput';

const eventRequestSchema = z.object({ eventId: idSchema });
const hostNoteSchema = z.string().trim().max(LIMITS.hostMessageLength);

function defineAction<Action extends string, Shape extends z.ZodRawShape>(
  action: Action,
  shape: Shape,
): z.ZodObject<{ eventId: typeof idSchema; action: z.ZodLiteral<Action> } & Shape> {
  return z.object({ eventId: idSchema, action: z.literal(action), ...shape });
}

export const EVENT_REQUEST_SCHEMAS = {
  followUp: eventRequestSchema.extend({ requestId: idSchema, note: hostNoteSchema }),
  getGuestLink: eventRequestSchema.extend({ guestId: idSchema }),
  updateEvent: z.discriminatedUnion('action', [
    defineAction('edit', {
      version: z.int(),
      content: eventContentSchema,
      notifiesGuests: z.boolean(),
    }),
    defineAction('cancel', { note: hostNoteSchema, includesPending: z.boolean() }),
    defineAction('delete', {}),
  ]),
  updateGuests: z.discriminatedUnion('action', [
    defineAction('add', { guests: recipientListSchema.min(1) }),
    defineAction('edit', { guest: recipientInputSchema }),
    defineAction('remove', { guestId: idSchema }),
    defineAction('resend', { guestId: idSchema, channel: z.enum(CHANNELS) }),
    defineAction('mute', { guestId: idSchema, isMuted: z.boolean() }),
  ]),
  updatePotluck: z.discriminatedUnion('action', [
    defineAction('add', { itemId: idSchema, item: potluckItemInputSchema }),
    defineAction('edit', {
      itemId: idSchema,
      item: potluckItemInputSchema,
      previous: potluckItemInputSchema,
    }),
    defineAction('remove', { itemId: idSchema }),
  ]),
  updatePolls: z.discriminatedUnion('action', [
    defineAction('add', { pollId: idSchema, poll: pollInputSchema }),
    defineAction('remove', { pollId: idSchema }),
  ]),
  updateBoard: z.discriminatedUnion('action', [
    defineAction('post', { requestId: idSchema, body: postBodySchema }),
    defineAction('remove', { postId: z.hash('sha256') }),
    defineAction('report', { postId: z.hash('sha256'), reason: z.enum(POST_REPORT_REASONS) }),
  ]),
  updateCoHosts: z.discriminatedUnion('action', [
    defineAction('invite', { email: emailInputSchema }),
    defineAction('resend', { coHostId: idSchema, requestId: idSchema }),
    defineAction('remove', { coHostId: idSchema }),
    defineAction('leave', {}),
    defineAction('accept', {}),
  ]),
};
