import { once } from 'node:events';
import type { Socket } from 'node:net';
import createImapServer from 'hoodiecrow-imap';
import { LOOPBACK_HOST } from '@/dev/stack/stack';

export const IMAP_USER = 'bounces@app.example';
export const IMAP_PASSWORD = 'p@ss/word';

/** Starts an in-process IMAP server with the empty mailboxes INBOX and Bounces. */
export async function startTestImapServer() {
  const imapServer = createImapServer({
    plugins: ['UIDPLUS'],
    users: { [IMAP_USER]: { password: IMAP_PASSWORD } },
    storage: { INBOX: {}, '': { folders: { Bounces: {} } } },
  });
  const sockets = new Set<Socket>();
  imapServer.server.on('connection', (socket: Socket) => {
    sockets.add(socket.setNoDelay());
    socket.on('close', () => sockets.delete(socket));
  });
  imapServer.listen(0, LOOPBACK_HOST);
  await once(imapServer.server, 'listening');
  const credentials = [IMAP_USER, IMAP_PASSWORD].map(encodeURIComponent).join(':');

  return {
    url: `imap://${credentials}@${LOOPBACK_HOST}:${imapServer.server.address().port}`,
    addMessage(rawMessage: string, { mailbox = 'INBOX', flags = [] as string[] } = {}): void {
      imapServer.appendMessage(mailbox, flags, new Date(), rawMessage);
    },
    listMessages: (): string[] =>
      imapServer.getMailbox('INBOX').messages.map(({ raw }: { raw: string }) => raw),
    resetConnections: (): void => sockets.forEach((socket) => socket.resetAndDestroy()),
    async waitUntilDisconnected(): Promise<void> {
      const signal = AbortSignal.timeout(5_000);
      await Promise.all([...sockets].map((socket) => once(socket, 'close', { signal })));
    },
    close(): Promise<void> {
      sockets.forEach((socket) => socket.destroy());
      return new Promise((resolve) => imapServer.close(() => resolve()));
    },
  };
}
