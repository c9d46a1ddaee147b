import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { LOOPBACK_HOST } from '@/dev/stack/stack';
import { SMS_GATEWAY_DOMAIN, type InboxMessage } from './inboxMessage';

export interface ReceivedMessage extends InboxMessage {
  /** The message as it was transmitted, headers included. */
  source: string;
}

export interface SmtpInbox {
  port: number;
  /** Oldest first. */
  messages: ReceivedMessage[];
  close: () => Promise<void>;
}

interface SmtpInboxOptions extends Pick<SMTPServerOptions, 'onMailFrom' | 'onRcptTo'> {
  /** Defaults to any free port. */
  port?: number;
}

async function parseMessage(source: Buffer, addresses: string[]): Promise<ReceivedMessage[]> {
  const { subject = '', text = '', html = '' } = await PostalMime.parse(source);
  const content = { subject, text: text.trim(), html, source: source.toString() };
  return addresses.map((address) => {
    const [localPart, domain] = address.split('@');
    return domain === SMS_GATEWAY_DOMAIN
      ? { channel: 'sms', to: `+${localPart}`, ...content }
      : { channel: 'email', to: address, ...content };
  });
}

/** Starts an SMTP server on loopback that keeps every message in memory and relays none. */
export async function startSmtpInbox({
  port = 0,
  ...hooks
}: SmtpInboxOptions = {}): Promise<SmtpInbox> {
  const messages: ReceivedMessage[] = [];
  const server = new SMTPServer({
    ...hooks,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const addresses = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then(async (source) => messages.push(...(await parseMessage(source, addresses))))
        .then(() => callback(), callback);
    },
  });
  const listener = server.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');
  // A function worker that is restarted resets its pooled connections.
  server.on('error', () => undefined);

  return {
    port: (listener.address() as AddressInfo).port,
    messages,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
