import { z } from 'zod';
import { translate } from '@/locales/i18n';
import { LIMITS } from './limits';
import { idSchema, instantSchema } from './primitives';

/** Empty options are dropped. Each message is a key of the `validation` namespace. */
export const pollInputSchema = z.object({
  question: z.string().trim().min(1, 'questionRequired').max(LIMITS.pollQuestionLength),
  options: z
    .array(z.string().trim().max(LIMITS.pollOptionLength))
    .max(LIMITS.maxPollOptions)
    .transform((options) => options.filter(Boolean))
    .refine((options) => options.length >= LIMITS.minPollOptions, 'optionsRequired')
    .refine(
      (options) => new Set(options.map((option) => option.toLowerCase())).size === options.length,
      'optionsRepeated',
    ),
});

export const pollSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  question: z.string(),
  /** They never change, so that a vote keeps its meaning. */
  options: z.array(z.string()),
  votes: z.array(z.object({ guestId: idSchema, optionIndex: z.int() })),
  createdAt: instantSchema,
});
/** An `events/{eventId}/polls/{id}` document. */
export type Poll = z.infer<typeof pollSchema>;

export interface OptionTally {
  option: string;
  guestIds: string[];
  percent: number;
  /** No option has more votes, and this one has some. */
  isLeading: boolean;
}

/** Returns one tally for each option, in the poll's order. */
export function tallyPoll({ options, votes }: Poll): OptionTally[] {
  const tallies = options.map((option, index) => ({
    option,
    guestIds: votes
      .filter(({ optionIndex }) => optionIndex === index)
      .map(({ guestId }) => guestId),
  }));
  const maxCount = Math.max(1, ...tallies.map(({ guestIds }) => guestIds.length));
  return tallies.map((tally) => ({
    ...tally,
    percent: Math.round((100 * tally.guestIds.length) / Math.max(1, votes.length)),
    isLeading: tally.guestIds.length === maxCount,
  }));
}

export function rankPollOptions(poll: Poll): OptionTally[] {
  return tallyPoll(poll).sort((first, second) => second.guestIds.length - first.guestIds.length);
}

/** Returns the tally as a post, without the last options if they do not fit in one. */
export function formatPollResult(poll: Poll): string {
  const lines = [
    poll.question,
    ...rankPollOptions(poll).map(
      ({ option, guestIds }) =>
        `${option}: ${translate('polls:voteCount', { count: guestIds.length })}`,
    ),
  ];
  while (lines.join('\n').length > LIMITS.postLength) lines.pop();
  return lines.join('\n');
}
