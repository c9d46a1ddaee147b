import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '@/dev/stack/stack';
import { createSmtpMailer } from '@/functions/src/adapters/smtpMailer';
import type { TestServer } from './createTestServer';

/** Routes the server's mail through a TCP proxy that can delay or drop the relay's replies. */
export async function startRelayProxy({ dependencies, relay, settings }: TestServer) {
  const sockets = new Set<Socket>();
  const listener = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ port: relay.port, host: LOOPBACK_HOST, noDelay: true });
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
    }
    client.pipe(upstream);
    upstream.on(
      'data',
      (reply) => void Promise.resolve(proxy.beforeReply()).then(() => client.write(reply)),
    );
  });
  await once(listener.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = listener.address() as AddressInfo;
  dependencies.mailer = createSmtpMailer({
    ...settings,
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}`,
  });

  const proxy = {
    /** Each reply of the relay waits for this function. */
    beforeReply: (): unknown => undefined,
    /** Drops every connection and refuses new ones. */
    stop() {
      listener.close();
      sockets.forEach((socket) => socket.destroy());
    },
    restart: () => once(listener.listen(port, LOOPBACK_HOST), 'listening'),
  };
  return proxy;
}
