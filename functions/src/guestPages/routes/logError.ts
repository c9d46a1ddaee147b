import { logger } from 'firebase-functions/logger';
import { redactLinkTokens } from '@/functions/src/links/links';

/** Firestore's errors can quote a document path, and a link's path contains its token. */
export function logError(error: unknown): void {
  const description = String(error instanceof Error ? error.stack : error);
  logger.error(redactLinkTokens(description));
}
