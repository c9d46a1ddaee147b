import { z } from 'zod';
import { AD_REPORT_REASONS, adSchema } from './ad';
import { cardContentSchema } from './card';
import { emailInputSchema } from './contactChannels';
import { DESIGN_KINDS } from './designCategories';
import { EVENT_REQUEST_SCHEMAS } from './eventRequests';
import { itemContentSchema } from './item';
import { LIMITS, SIGN_IN_CODE } from './limits';
import { idSchema } from './primitives';
import { receiptSchema } from './receipt';
import { recipientListSchema } from './recipientInput';
import { draftRevisionSchema } from './storedItem';

const draftReferenceSchema = z.object({ draftId: idSchema, kind: z.enum(DESIGN_KINDS) });
const cardRecipientsSchema = recipientListSchema.max(LIMITS.recipientsPerCard);

const requestSchemas = {
  requestCode: z.object({ email: emailInputSchema }),
  verifyCode: z.object({
    email: emailInputSchema,
    code: z.string().trim().regex(/^\d+$/).length(SIGN_IN_CODE.digitCount),
    /** Lets this request, and no other, be repeated after it has used up the code. */
    requestId: idSchema.optional(),
  }),
  uploadDraft: z
    .object({
      draftId: idSchema,
      /** The version on which the edits were made, or 0 for a new draft. */
      baseVersion: z.int().min(0),
      revision: draftRevisionSchema,
      content: itemContentSchema,
      guests: recipientListSchema,
    })
    .refine(
      ({ content, guests }) => content.kind !== 'card' || guests.length <= LIMITS.recipientsPerCard,
      `a card has at most ${LIMITS.recipientsPerCard} guests`,
    ),
  deleteDraft: draftReferenceSchema,
  sendTest: draftReferenceSchema,
  sendCard: z.object({ cardId: idSchema, version: z.int() }),
  getCardLink: z.object({ cardId: idSchema, recipientId: idSchema }),
  updateCard: z.discriminatedUnion('action', [
    z.object({
      action: z.literal('edit'),
      cardId: idSchema,
      version: z.int(),
      content: cardContentSchema,
      recipients: cardRecipientsSchema,
    }),
    z.object({ action: z.literal('resend'), cardId: idSchema, recipients: cardRecipientsSchema }),
    z.object({ action: z.literal('cancel'), cardId: idSchema }),
    z.object({ action: z.literal('delete'), cardId: idSchema }),
  ]),
  deleteAccount: z.object({ cancelsEvents: z.boolean() }),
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
  sendTest: null;
  sendCard: null;
  getCardLink: { url: string };
  updateCard: null;
  deleteAccount: null;
  sendInvitations: null;
  followUp: { recipientCount: number };
  messageGuests: { recipientCount: number };
  updateEventLink: null;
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
