import { z } from 'zod';
import { answersSchema } from './answers';
import { LIMITS } from './limits';
import { getAskedFields, type ReplyOptions } from './replyOptions';

export const RSVP_ANSWERS = ['yes', 'maybe', 'no'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

export const RSVP_STATUSES = [...RSVP_ANSWERS, 'pending'] as const;
export type RsvpStatus = (typeof RSVP_STATUSES)[number];

const headcountSchema = z.int('invalidHeadcount').min(0).max(LIMITS.headcountPerReply);
const ignoredHeadcountSchema = z.literal(0).catch(0);
const noteSchema = z.string().trim().max(LIMITS.replyNoteLength, 'replyNoteTooLong');

/** A guest's reply. Each message is a key of the `validation` namespace. */
export const replySchema = z
  .discriminatedUnion(
    'rsvp',
    [
      z.object({
        rsvp: z.enum(['yes', 'maybe']),
        adults: headcountSchema,
        kids: headcountSchema,
        note: noteSchema,
        answers: answersSchema,
      }),
      z.object({
        rsvp: z.literal('no'),
        adults: ignoredHeadcountSchema,
        kids: ignoredHeadcountSchema,
        note: noteSchema,
        answers: answersSchema,
      }),
    ],
    'answerRequired',
  )
  .refine(({ rsvp, adults, kids }) => rsvp !== 'yes' || adults + kids > 0, {
    path: ['adults'],
    error: 'attendeeRequired',
  });
export type Reply = z.infer<typeof replySchema>;

/** Adds the host's limits, which refuse only an increase over the `previous` headcounts. */
export function createGuestReplySchema(
  options: ReplyOptions,
  previous: { adults: number; kids: number },
): z.ZodType<Reply> {
  const maxHeadcount = Math.max(options.maxPerFamily ?? Infinity, previous.adults + previous.kids);
  return replySchema
    .refine(({ kids }) => !options.isAdultsOnly || kids <= previous.kids, {
      path: ['adults'],
      error: 'adultsOnly',
    })
    .refine(({ adults, kids }) => adults + kids <= maxHeadcount, {
      path: ['adults'],
      error: 'overFamilyLimit',
    })
    .refine(
      ({ rsvp, answers }) =>
        rsvp === 'no' ||
        !getAskedFields(options).supervision ||
        answers.supervision !== 'dropOff' ||
        answers.dayPhone !== null,
      { path: ['dayPhone'], error: 'dayPhoneRequired' },
    );
}
