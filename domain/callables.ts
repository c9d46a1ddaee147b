import { z } from 'zod';
import { AD_REPORT_REASONS, adSchema } from './ad';
import { emailInputSchema, normalizePhone } from './contactChannels';
import { draftRevisionSchema, eventContentSchema } from './event';
import { LIMITS, SIGN_IN_CODE } from './limits';
import { idSchema } from './primitives';
import { receiptSchema } from './receipt';
import { getAddress, recipientSchema } from './recipient';

const guestInputSchema = recipientSchema
  .refine((guest) => getAddress(guest) !== '', 'channel has no address')
  .refine(
    ({ phoneE164 }) => phoneE164 === null || normalizePhone(phoneE164, null) === phoneE164,
    'phoneE164 is not a valid number',
  );

const guestListSchema = z
  .array(guestInputSchema)
  .max(LIMITS.guestsPerEvent)
  .refine(
    (guests) => new Set(guests.map(({ id }) => id)).size === guests.length,
    'ids must be unique',
  );

const requestSchemas = {
  requestCode: z.object({ email: emailInputSchema }),
  verifyCode: z.object({
    email: emailInputSchema,
    code: z.string().trim().regex(/^\d+$/).length(SIGN_IN_CODE.digitCount),
  }),
  uploadDraft: z.object({
    eventId: idSchema,
    /** The event version on which the edits were made, or 0 for a new event. */
    baseVersion: z.int().min(0),
    revision: draftRevisionSchema,
    content: eventContentSchema,
    guests: guestListSchema,
  }),
  deleteDraft: z.object({ eventId: idSchema }),
  sendInvitations: z.object({
    eventId: idSchema,
    /** The draft version that the host reviewed. */
    version: z.int(),
  }),
  verifyReceipt: receiptSchema,
  reportAd: z.object({ adId: adSchema.shape.id, reason: z.enum(AD_REPORT_REASONS) }),
};

interface CallableResponses {
  requestCode: null;
  verifyCode: { token: string };
  uploadDraft: { version: number };
  deleteDraft: null;
  sendInvitations: null;
  verifyReceipt: { productId: string };
  reportAd: null;
}

export type CallableName = keyof typeof requestSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<(typeof requestSchemas)[Name]>;
export type CallableResponse<Name extends CallableName> = CallableResponses[Name];

export const REQUEST_SCHEMAS: { [Name in CallableName]: z.ZodType<CallableRequest<Name>> } =
  requestSchemas;
