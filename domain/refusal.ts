import { z } from 'zod';

const REFUSAL_REASONS = [
  'signedOut',
  'invalidRequest',
  'rateLimited',
  'wrongCode',
  'codeExpired',
  'codeVoid',
  'addressRefused',
  'mailUnavailable',
  'eventNotFound',
  'designNotFound',
  'photoNotFound',
  'photoInvalid',
  'mediaUnavailable',
  'versionConflict',
  'alreadySent',
  'eventIncomplete',
  'noGuests',
  'sendLimitReached',
  'textLimitReached',
  'subscriptionRequired',
  'recipientLimitReached',
  'receiptInvalid',
  'subscriptionInactive',
  'subscriptionOfAnotherUser',
  'storeUnavailable',
  'eventClosed',
  'eventUpcoming',
  'repliesClosed',
  'toolsClosed',
  'followUpTooSoon',
  'noRecipients',
  'guestNotFound',
  'guestLimitReached',
  'bothReplied',
  'itemNotFound',
  'itemLimitReached',
  'quantityBelowClaimed',
  'quantityUnavailable',
  'notAttending',
  'pollNotFound',
  'pollLimitReached',
  'muted',
  'ownerOnly',
  'ownerSubscriptionRequired',
  'coHostLimitReached',
  'alreadyHost',
  'cardNotFound',
  'cardIncomplete',
  'cardNotScheduled',
  'cardScheduled',
  'sendTimeTooSoon',
  'sendTimeTooLate',
  'testOnly',
  'linkClosed',
  'addressUnverified',
  'eventFull',
  'coHostInvitationNotFound',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** An expected "no" from the server. It travels in the `details` of a callable's error. */
export const refusalSchema = z.object({
  reason: z.enum(REFUSAL_REASONS),
  remainingAttemptCount: z.int().optional(),
  retryAfterMinutes: z.int().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal, message = `Request refused with reason "${refusal.reason}"`) {
    super(message);
    this.name = 'RefusalError';
    this.refusal = refusal;
  }
}

export function getRefusalReason(error: unknown): RefusalReason | null {
  return error instanceof RefusalError ? error.refusal.reason : null;
}
