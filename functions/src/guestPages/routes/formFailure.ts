import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import { getErrorMessage } from '@/domain/errorMessage';
import { RefusalError } from '@/domain/refusal';
import { getFieldErrors, type ReplyFormErrors } from '@/domain/replyForm';
import { translate } from '@/locales/i18n';
import { logError } from '@/functions/src/logging/logError';

export interface FormFailure {
  status: ContentfulStatusCode;
  message: string;
  fieldErrors?: ReplyFormErrors;
}

/** Describes why a form was not saved. It rethrows if the link itself leads nowhere. */
export function handleFormError(error: unknown): FormFailure {
  if (error instanceof z.ZodError)
    return {
      status: 422,
      message: translate('guestPage:refusal.invalid'),
      fieldErrors: getFieldErrors(error),
    };
  if (!(error instanceof RefusalError)) {
    logError(error);
    return { status: 500, message: translate('guestPage:refusal.failed') };
  }
  const { reason, retryAfterMinutes = 1 } = error.refusal;
  if (reason === 'eventNotFound' || reason === 'linkClosed') throw error;
  if (reason === 'repliesClosed')
    return { status: 409, message: translate('guestPage:refusal.closed') };
  if (reason === 'textLimitReached')
    return { status: 429, message: translate('guestPage:refusal.textsUnavailable') };
  if (reason !== 'rateLimited') return { status: 409, message: getErrorMessage(error) };
  return {
    status: 429,
    message: translate('guestPage:refusal.rateLimited', { count: retryAfterMinutes }),
  };
}
