import { z } from 'zod';
import { AD_REPORT_REASONS, adSchema } from './ad';
import { emailInputSchema } from './contactChannels';
import { draftRevisionSchema, eventContentSchema } from './event';
import { EVENT_REQUEST_SCHEMAS } from './eventRequests';
import { SIGN_IN_CODE } from './limits';
import { idSchema } from './primitives';
import { receiptSchema } from './receipt';
import { recipientListSchema } from './recipientInput';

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
    guests: recipientListSchema,
  }),
  deleteDraft: z.object({ eventId: idSchema }),
  sendInvitations: z.object({
    eventId: idSchema,
    /** The draft version that the host reviewed. */
    version: z.int(),
  }),
  ...EVENT_REQUEST_SCHEMAS,
  verifyReceipt: receiptSchema,
  reportAd: z.object({ adId: adSchema.shape.id, reason: z.enum(AD_REPORT_REASONS) }),
};

interface CallableResponses {
  requestCode: null;
  verifyCode: { token: string };
  uploadDraft: { version: number };
  deleteDraft: null;
  sendInvitations: null;
  followUp: { recipientCount: number };
  getGuestLink: { url: string };
  updateEvent: null;
  updateGuests: { invitedCount: number; mergedCount: number } | null;
  updatePotluck: null;
  updatePolls: null;
  updateBoard: null;
  updateCoHosts: null;
  verifyReceipt: { productId: string };
  reportAd: null;
}

export type CallableName = keyof typeof requestSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<(typeof requestSchemas)[Name]>;
export type CallableResponse<Name extends CallableName> = CallableResponses[Name];

/** The request of one action of a callable that groups several. */
export type ActionRequest<Name extends CallableName, Action extends string> = Extract<
  CallableRequest<Name>,
  { action: Action }
>;

export const REQUEST_SCHEMAS: { [Name in CallableName]: z.ZodType<CallableRequest<Name>> } =
  requestSchemas;
