import { z } from 'zod';
import { wordingSchema } from './cardText';
import { designIdSchema } from './design';
import { eventChangeSchema } from './eventChanges';
import { scheduleSchema } from './eventSchedule';
import { LIMITS } from './limits';
import { photoSchema } from './photo';
import { idSchema, instantSchema } from './primitives';
import { replyOptionsSchema } from './replyOptions';
import { storedDraftSchema, storedItemSchema } from './storedItem';

/** Everything that a host writes. In a draft, any text may still be empty. */
export const eventContentSchema = scheduleSchema.extend({
  kind: z.enum(['invitation', 'saveTheDate']),
  designId: designIdSchema,
  title: z.string().max(LIMITS.titleLength),
  hostName: z.string().max(LIMITS.nameLength),
  location: z.string().max(LIMITS.locationLength),
  details: z.string().max(LIMITS.detailsLength),
  /** The host's replacements for the design's default wording. */
  wording: wordingSchema,
  /** It is kept, but not shown, while the design has no photo slot. */
  photo: photoSchema.nullable(),
  replyOptions: replyOptionsSchema,
  /** Added to the invitation email and text. */
  note: z.string().max(LIMITS.sendNoteLength),
});
export type EventContent = z.infer<typeof eventContentSchema>;

const storedEventSchema = eventContentSchema.extend({
  ...storedItemSchema.shape,
  ownerId: idSchema,
  /** The users who can read the event. */
  memberIds: z.array(idSchema),
});

const draftEventSchema = storedEventSchema.extend(storedDraftSchema.shape);
export type DraftEvent = z.infer<typeof draftEventSchema>;

const publishedEventSchema = storedEventSchema.extend({
  status: z.enum(['sent', 'cancelled', 'past']),
  startsAt: instantSchema,
  sentAt: instantSchema,
  /** The time at which the scheduler moves the status from `sent` to `past`. */
  pastAt: instantSchema,
  /** Where guests' email replies go. */
  hostEmail: z.string(),
  /** The latest change to each field that the guest page points out. */
  changes: z.array(eventChangeSchema.extend({ changedAt: instantSchema })),
  cancellationNote: z.string(),
  /** The link through which anyone can reply. Null until a host has turned it on. */
  shareLink: z.object({ url: z.string(), isOpen: z.boolean() }).nullable(),
  /** When each automatic reminder is due. Null if it is off, too late or already sent. */
  reminderTimes: z.object({
    pending: instantSchema.nullable(),
    attending: instantSchema.nullable(),
  }),
});

/** An event whose invitations have been sent. */
export type PublishedEvent = z.infer<typeof publishedEventSchema>;

export const eventSchema = z.discriminatedUnion('status', [draftEventSchema, publishedEventSchema]);

/** An `events/{id}` document. */
export type EventDocument = z.infer<typeof eventSchema>;
