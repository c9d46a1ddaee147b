import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { getErrorMessage } from '@/domain/errorMessage';
import { RefusalError } from '@/domain/refusal';
import { translate } from '@/locales/i18n';
import { logError } from './logError';

export interface FormFailure {
  status: ContentfulStatusCode;
  message: string;
}

/** Describes why a form was not saved. It rethrows if the link itself leads nowhere. */
export function handleFormError(error: unknown): FormFailure {
  if (!(error instanceof RefusalError)) {
    logError(error);
    return { status: 500, message: translate('guestPage:refusal.failed') };
  }
  const { reason, retryAfterMinutes = 1 } = error.refusal;
  if (reason === 'eventNotFound') throw error;
  if (reason === 'repliesClosed')
    return { status: 409, message: translate('guestPage:refusal.closed') };
  if (reason !== 'rateLimited') return { status: 409, message: getErrorMessage(error) };
  return {
    status: 429,
    message: translate('guestPage:refusal.rateLimited', { count: retryAfterMinutes }),
  };
}
