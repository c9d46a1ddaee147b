import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '@/dev/stack/stack';

/** Runs a local HTTP server in each test that answers with `bodiesByPath`, or else with 404. */
export function setUpStoreServer(notFoundBody: object) {
  const store = {
    origin: '',
    bodiesByPath: new Map<string, object>(),
    /** Such as `GET /path`, oldest first. */
    requests: [] as string[],
    /** Fails every request with this HTTP status, or by closing the connection. */
    failure: null as number | 'disconnect' | null,
  };
  const httpServer = createServer((request, response) => {
    const { pathname } = new URL(request.url!, store.origin);
    store.requests.push(`${request.method} ${pathname}`);
    const body = store.bodiesByPath.get(pathname);

    response.setHeader('Content-Type', 'application/json');
    if (store.failure === 'disconnect') response.destroy();
    else if (store.failure) response.writeHead(store.failure).end('{}');
    else response.writeHead(body ? 200 : 404).end(JSON.stringify(body ?? notFoundBody));
  });

  beforeEach(async () => {
    await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
    const origin = `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`;
    Object.assign(store, { origin, bodiesByPath: new Map(), requests: [], failure: null });
  });
  afterEach(async () => {
    httpServer.closeAllConnections();
    await once(httpServer.close(), 'close');
  });
  return store;
}
