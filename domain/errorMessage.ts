import { translate } from '@/locales/i18n';
import { RefusalError } from './refusal';

const MINUTES_PER_HOUR = 60;

function formatDelay(minuteCount: number): string {
  return minuteCount < MINUTES_PER_HOUR
    ? translate('errors:minutes', { count: minuteCount })
    : translate('errors:hours', { count: Math.ceil(minuteCount / MINUTES_PER_HOUR) });
}

/** Returns what to tell the user about a failed request. It never exposes the error's own text. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof RefusalError)) return translate('errors:unreachable');
  const { reason, remainingAttemptCount = 0, retryAfterMinutes = 1 } = error.refusal;
  return translate(`errors:refusals.${reason}`, {
    count: remainingAttemptCount,
    delay: formatDelay(retryAfterMinutes),
  });
}
