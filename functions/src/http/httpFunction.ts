import { getRequestListener } from '@hono/node-server';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { Hono } from 'hono';
import { memoize } from '@/functions/src/memoize';

/** Serves a Hono app. The memory and concurrency limits allow for composing images. */
export function defineHttpFunction(
  name: string,
  createApp: () => Pick<Hono, 'fetch'>,
): HttpsFunction {
  const getListener = memoize(() =>
    getRequestListener(createApp().fetch, { overrideGlobalObjects: false }),
  );
  // Some of a function's addresses pass its name on as the first path segment.
  const namePrefix = new RegExp(`^/${name}/`);

  return onRequest({ memory: '1GiB', concurrency: 40 }, (request, response) => {
    request.url = request.url.replace(namePrefix, '/');
    return getListener()(request, response);
  });
}
