import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { RefusalError } from '@/domain/refusal';
import { translate } from '@/locales/i18n';
import { logError } from './logError';

export interface FormFailure {
  status: ContentfulStatusCode;
  message: string;
}

/** Describes why a form was not saved. It rethrows a refusal that no retry can resolve. */
export function handleFormError(error: unknown): FormFailure {
  if (!(error instanceof RefusalError)) {
    logError(error);
    return { status: 500, message: translate('guestPage:refusal.failed') };
  }
  const { reason, retryAfterMinutes = 1 } = error.refusal;
  if (reason !== 'rateLimited') throw error;
  return {
    status: 429,
    message: translate('guestPage:refusal.rateLimited', { count: retryAfterMinutes }),
  };
}
