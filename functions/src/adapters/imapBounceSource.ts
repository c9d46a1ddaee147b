import { logger } from 'firebase-functions/logger';
import type { ImapFlow } from 'imapflow';
import type { BounceSource } from './bounceSource';
import { parseImapUrl } from './imapUrl';

export const MAX_MESSAGES_PER_POLL = 200;
/** A bounce's report and returned headers come before the returned body, which is not needed. */
export const MAX_MESSAGE_BYTES = 256 * 1024;
/** After this time, a poll leaves the remaining messages for the next one. */
export const POLL_DURATION_LIMIT_MS = 25_000;
/** Closes a connection whose server responds too slowly but never triggers the socket timeout. */
const POLL_TIMEOUT_MS = 40_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 15_000;

type MessageHandler = Parameters<BounceSource['pollMessages']>[0];

/** Only the code is safe to log: an imapflow error quotes the command and the server's response. */
function getErrorCode(error: unknown): string {
  const { code, serverResponseCode, responseStatus } = error as Partial<Record<string, string>>;
  return serverResponseCode ?? code ?? responseStatus ?? 'unknown';
}

/** Rejects for both ways in which imapflow reports a failure: a rejection and a falsy result. */
async function requireResult<Result>(
  operation: string,
  pendingResult: Promise<Result | false | undefined>,
): Promise<Result> {
  const result = await redactError(operation, pendingResult);
  if (!result) throw new Error(`IMAP ${operation} failed`);
  return result;
}

function redactError<Result>(operation: string, pendingResult: Promise<Result>): Promise<Result> {
  return pendingResult.catch((error: unknown) => {
    throw new Error(`IMAP ${operation} failed with code ${getErrorCode(error)}`);
  });
}

/** Returns null if an overlapping poll has deleted the message. Does not set the Seen flag. */
async function fetchRawMessage(client: ImapFlow, uid: string): Promise<Buffer | null> {
  const query = { source: { maxLength: MAX_MESSAGE_BYTES } };
  const message = await redactError('fetch', client.fetchOne(uid, query, { uid: true }));
  return (message && message.source) || null;
}

async function handleUnseenMessages(
  client: ImapFlow,
  handleMessage: MessageHandler,
  deadline: number,
): Promise<unknown[]> {
  const uids = await requireResult('search', client.search({ seen: false }, { uid: true }));
  const handlerErrors: unknown[] = [];
  for (const uid of uids.slice(0, MAX_MESSAGES_PER_POLL).map(String)) {
    if (Date.now() >= deadline) break;
    const rawMessage = await fetchRawMessage(client, uid);
    if (!client.usable) throw new Error('IMAP connection closed during the poll');
    if (!rawMessage) continue;
    try {
      await handleMessage(rawMessage);
    } catch (error) {
      handlerErrors.push(error);
      continue;
    }
    await requireResult('delete', client.messageDelete(uid, { uid: true }));
  }
  return handlerErrors;
}

/** `imapUrl` is `imap[s]://user:password@host[:port][/mailbox]`, or empty to poll nothing. */
export function createImapBounceSource(imapUrl: string): BounceSource {
  return {
    async pollMessages(handleMessage) {
      if (!imapUrl) return;
      const location = parseImapUrl(imapUrl);
      if (!location)
        throw new Error('imapUrl must be imap[s]://user:password@host[:port][/mailbox]');
      const { mailbox, ...connectionOptions } = location;
      const deadline = Date.now() + POLL_DURATION_LIMIT_MS;

      // Imported here so that it does not slow other cold starts.
      const { ImapFlow } = await import('imapflow');
      const client = new ImapFlow({
        ...connectionOptions,
        logger: false,
        disableAutoIdle: true,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        greetingTimeout: CONNECTION_TIMEOUT_MS,
        socketTimeout: SOCKET_TIMEOUT_MS,
      });
      // Without a listener, a socket error is an uncaught exception.
      client.on('error', (error) => {
        logger.warn('IMAP connection failed', { code: getErrorCode(error) });
      });
      const pollTimer = setTimeout(() => client.close(), POLL_TIMEOUT_MS);

      try {
        await redactError('connect', client.connect());
        await requireResult('select', client.mailboxOpen(mailbox));
        const errors = await handleUnseenMessages(client, handleMessage, deadline);
        if (errors.length > 0) {
          throw new AggregateError(errors, `handleMessage rejected ${errors.length} message(s)`);
        }
        await redactError('logout', client.logout());
      } finally {
        clearTimeout(pollTimer);
        client.close();
      }
    },
  };
}
