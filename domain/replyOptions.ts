import { z } from 'zod';
import type { DesignSubcategory } from './designCategories';
import { LIMITS } from './limits';
import { idSchema } from './primitives';

/** Only web addresses, because guests' pages link to them. */
const giftLinkSchema = z
  .url({ protocol: /^https?$/, hostname: z.regexes.domain })
  .max(LIMITS.urlLength);

export const replyOptionsSchema = z.object({
  asksChildNames: z.boolean(),
  asksAllergies: z.boolean(),
  asksDropOff: z.boolean(),
  /** Overrides `asksChildNames` and `asksDropOff`. */
  isAdultsOnly: z.boolean(),
  /** Counts adults and children together. */
  maxPerFamily: z.int().min(1).max(LIMITS.headcountPerReply).nullable(),
  questions: z
    .array(z.object({ id: idSchema, text: z.string().trim().min(1).max(LIMITS.questionLength) }))
    .max(LIMITS.questionsPerEvent),
  showsAttendees: z.boolean(),
  giftLinks: z.array(giftLinkSchema).max(LIMITS.giftLinksPerEvent),
  /** Keeps the potluck, the polls and the board open after the RSVP deadline. */
  keepsToolsOpen: z.boolean(),
  reminders: z.object({ pending: z.boolean(), attending: z.boolean() }),
});

export type ReplyOptions = z.infer<typeof replyOptionsSchema>;

/** A child's birthday asks for children's names and allergies. */
export function createDefaultReplyOptions(subcategory?: DesignSubcategory): ReplyOptions {
  const isChildParty = subcategory === 'childBirthday' || subcategory === 'firstBirthday';
  return {
    asksChildNames: isChildParty,
    asksAllergies: isChildParty,
    asksDropOff: false,
    isAdultsOnly: false,
    maxPerFamily: null,
    questions: [],
    showsAttendees: false,
    giftLinks: [],
    keepsToolsOpen: false,
    reminders: { pending: true, attending: true },
  };
}

/** Returns which of the built-in questions a reply form has. */
export function getAskedFields(
  options: ReplyOptions,
): Record<'childNames' | 'allergies' | 'supervision', boolean> {
  return {
    childNames: options.asksChildNames && !options.isAdultsOnly,
    allergies: options.asksAllergies,
    supervision: options.asksDropOff && !options.isAdultsOnly,
  };
}

/** Returns the web address in `input`, which may lack a scheme or be part of a sentence, or null. */
export function normalizeGiftLink(input: string): string | null {
  const url = /https?:\/\/\S*[^\s.,;!?]/i.exec(input)?.[0] ?? `https://${input.trim()}`;
  return /\s|^https?:\/\/[^/]*@/i.test(url) ? null : (giftLinkSchema.safeParse(url).data ?? null);
}

export function getHostname(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|[/?#].*$/gi, '').toLowerCase();
}
