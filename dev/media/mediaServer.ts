import { once } from 'node:events';
import { serve, type ServerType } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';
import { ALL_KEYS, MEDIA_FAULTS, type MediaFault } from './mediaFault';

function createMediaApp(): Hono {
  const files = new Map<string, ArrayBuffer>();
  const faults = new Map<string, MediaFault>();
  const getFault = (key: string): MediaFault => faults.get(key) ?? faults.get(ALL_KEYS) ?? 'none';
  const app = new Hono();

  app.use('/faults/*', cors());
  app.get('/faults/:key', (context) => context.text(getFault(context.req.param('key'))));
  app.put('/faults/:key', async (context) => {
    faults.set(context.req.param('key'), z.enum(MEDIA_FAULTS).parse(await context.req.text()));
    return context.body(null, 204);
  });

  app.use('/files/:key', async (context, next) => {
    const fault = getFault(context.req.param('key'));
    if (fault === 'none') return next();
    if (fault === 'timeout') await once(context.req.raw.signal, 'abort');
    return context.body(null, 503);
  });
  app.get('/files/:key', (context) => {
    const bytes = files.get(context.req.param('key'));
    return bytes ? context.body(bytes) : context.notFound();
  });
  app.put('/files/:key', async (context) => {
    files.set(context.req.param('key'), await context.req.arrayBuffer());
    return context.body(null, 204);
  });
  app.delete('/files/:key', (context) => {
    files.delete(context.req.param('key'));
    return context.body(null, 204);
  });
  return app;
}

/** Keeps photos in this process's memory, which the emulator's function workers cannot share. */
export async function startMediaServer(address: {
  hostname: string;
  port: number;
}): Promise<ServerType> {
  const server = serve({ fetch: createMediaApp().fetch, overrideGlobalObjects: false, ...address });
  await once(server, 'listening');
  return server;
}
