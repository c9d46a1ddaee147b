import { logger } from 'firebase-functions/logger';
import { TOKEN_PATTERN } from './linkContext';

/** Firestore's errors can quote a document path, and a link's path contains its token. */
export function logError(error: unknown): void {
  const description = String(error instanceof Error ? error.stack : error);
  logger.error(description.replace(new RegExp(TOKEN_PATTERN, 'g'), '[token]'));
}
