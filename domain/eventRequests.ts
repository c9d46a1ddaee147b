// The requests that act on a sent event. Each callable groups the actions on one resource.
import { z } from 'zod';
import { CHANNELS, emailInputSchema } from './contactChannels';
import { eventContentSchema } from './event';
import { AUDIENCES } from './guest';
import { LIMITS } from './limits';
import { pollInputSchema } from './poll';
import { POST_REPORT_REASONS, postBodySchema } from './post';
import { potluckItemInputSchema } from './potluck';
import { idSchema, instantSchema } from './primitives';
import { recipientSchema } from './recipient';
import { recipientInputSchema, recipientListSchema } from './recipientInput';
import { replySchema } from './rsvp';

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
  messageGuests: eventRequestSchema.extend({
    requestId: idSchema,
    audiences: z.array(z.enum(AUDIENCES)).min(1).max(AUDIENCES.length),
    note: hostNoteSchema.min(1),
  }),
  updateEventLink: z.discriminatedUnion('action', [
    // `version` is that of the draft which the host reviewed.
    defineAction('publish', { version: z.int() }),
    defineAction('open', {}),
    defineAction('close', {}),
    defineAction('replace', { previousUrl: z.string().max(LIMITS.urlLength) }),
  ]),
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
    // `previous` is the guest as the host saw them before the edit.
    defineAction('edit', { guest: recipientInputSchema, previous: recipientSchema.optional() }),
    defineAction('remove', { guestId: idSchema }),
    defineAction('resend', { guestId: idSchema, channel: z.enum(CHANNELS) }),
    defineAction('mute', { guestId: idSchema, isMuted: z.boolean() }),
    // `respondedAt` is that of the reply which the host saw.
    defineAction('recordReply', {
      guestId: idSchema,
      reply: replySchema,
      respondedAt: instantSchema.nullable(),
    }),
    defineAction('settleDuplicate', {
      guestId: idSchema,
      otherGuestId: idSchema,
      isSameChild: z.boolean(),
    }),
    defineAction('markArrival', { guestId: idSchema, arrivedAt: instantSchema.nullable() }),
    defineAction('noteGift', {
      guestId: idSchema,
      giftNote: z.string().trim().max(LIMITS.giftNoteLength),
    }),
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
