import { types } from 'node:util';
import { logger } from 'firebase-functions/logger';
import { redactLinkTokens } from '@/functions/src/links/links';

const ADDRESS = /[\p{L}\d_.+=%'-]{1,64}@[\p{L}\d-]+(\.[\p{L}\d-]+)+|\+\d{7,15}/gu;

/** Omits properties other than numbers, because they can hold a whole request with its secrets. */
function describeError(error: unknown): string {
  if (!types.isNativeError(error)) return String(error);
  const { stack, cause, errors } = error as Partial<AggregateError>;
  const causes: unknown[] = [cause, errors].flat();
  return [
    stack,
    ...Object.entries(error)
      .filter(([, value]) => typeof value === 'number')
      .map((entry) => entry.join(': ')),
    ...causes.filter(types.isNativeError).map((inner) => `Caused by ${describeError(inner)}`),
  ].join('\n');
}

/** An error can quote a message, or the path of a link's document, which contains its token. */
function redactError(error: unknown): string {
  return redactLinkTokens(describeError(error).replace(ADDRESS, '[address]'));
}

export function logError(error: unknown, summary = 'Request failed'): void {
  logger.error(`${summary}: ${redactError(error)}`);
}

/** For an error that ends a function, and that the platform therefore logs. */
export function throwRedactedError(error: unknown): never {
  throw new Error(redactError(error));
}
