import { z } from 'zod';
import { LIMITS } from './limits';

export const TEXT_FIELDS = [
  'overline',
  'title',
  'dateTime',
  'location',
  'host',
  'footer',
  'recipient',
  'sender',
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

/** The text of each slot on a card. A missing or empty field is not drawn. */
export const cardTextSchema = z.partialRecord(z.enum(TEXT_FIELDS), z.string());
export type CardText = z.infer<typeof cardTextSchema>;

/**
 * `replyPrompt` starts the `host` slot, as "RSVP to" does in "RSVP to Dana by May 6". On a greeting
 * card, `greeting` fills the `title` slot and `signOff` starts the `sender` slot.
 */
export const WORDING_FIELDS = ['overline', 'greeting', 'replyPrompt', 'footer', 'signOff'] as const;
export type WordingField = (typeof WORDING_FIELDS)[number];

const wordingTextSchema = z.string().max(LIMITS.wordingLength).optional();
/** Text that a design supplies and the host can replace. */
export const wordingSchema = z.object({
  overline: wordingTextSchema,
  greeting: wordingTextSchema,
  replyPrompt: wordingTextSchema,
  footer: wordingTextSchema,
  signOff: wordingTextSchema,
} satisfies Record<WordingField, unknown>);
export type Wording = z.infer<typeof wordingSchema>;
