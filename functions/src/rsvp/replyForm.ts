import { z } from 'zod';
import type { Guest } from '@/domain/guest';
import { replySchema, RSVP_ANSWERS, type Reply } from '@/domain/rsvp';
import { formTextSchema } from '@/functions/src/guestPages/formText';
import { translateValidationMessage } from '@/locales/validationMessage';

/** Accepts any form body, so that a refused form can be shown again as it was typed. */
export const replyFormSchema = z.object({
  rsvp: formTextSchema,
  adults: formTextSchema,
  kids: formTextSchema,
  note: formTextSchema,
});

export type ReplyFormValues = z.infer<typeof replyFormSchema>;
export type ReplyFormErrors = Partial<Record<keyof ReplyFormValues, string>>;

/** An empty field is 0. NFKC converts the full-width digits of East Asian keyboards. */
function parseHeadcount(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

export function parseReply(values: ReplyFormValues): z.ZodSafeParseResult<Reply> {
  return replySchema.safeParse({
    ...values,
    adults: parseHeadcount(values.adults),
    kids: parseHeadcount(values.kids),
  });
}

export function getFieldErrors({ issues }: z.ZodError): ReplyFormErrors {
  return Object.fromEntries(
    issues.map(({ path, message }) => [String(path[0]), translateValidationMessage(message)]),
  );
}

/** Starts from the stored reply, with at least one attendee so that "yes" is valid untouched. */
export function getInitialValues(guest: Guest, preselectedAnswer?: string): ReplyFormValues {
  return {
    rsvp: RSVP_ANSWERS.find((answer) => answer === preselectedAnswer) ?? guest.rsvp,
    adults: String(guest.adults + guest.kids > 0 ? guest.adults : 1),
    kids: String(guest.kids),
    note: guest.note,
  };
}
