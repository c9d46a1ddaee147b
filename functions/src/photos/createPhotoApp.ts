import { Hono, type HonoRequest } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { idSchema } from '@/domain/primitives';
import { RefusalError, type RefusalReason } from '@/domain/refusal';
import { readUser } from '@/functions/src/auth/accounts';
import type { Dependencies } from '@/functions/src/dependencies';
import { logError } from '@/functions/src/logging/logError';
import { readPhoto } from './readPhoto';
import { uploadPhoto } from './uploadPhoto';

const STATUS_CODES: Partial<Record<RefusalReason, ContentfulStatusCode>> = {
  signedOut: 401,
  subscriptionRequired: 403,
  photoNotFound: 404,
  photoInvalid: 422,
  rateLimited: 429,
  mediaUnavailable: 503,
};

async function authenticateUser(
  { auth, database }: Dependencies,
  request: HonoRequest,
): Promise<string> {
  const idToken = request.header('Authorization')?.replace(/^Bearer /, '') ?? '';
  const claims = await auth.verifyIdToken(idToken).catch(() => null);
  if (!claims?.email_verified) throw new RefusalError({ reason: 'signedOut' });
  return (await readUser(database, claims.uid)).id;
}

function parseKey(key: string): string {
  if (!idSchema.safeParse(key).success) throw new RefusalError({ reason: 'invalidRequest' });
  return key;
}

/** Takes and serves users' photos. A refusal is the JSON body of an error response. */
export function createPhotoApp(dependencies: Dependencies): Hono {
  const { mediaStore } = dependencies;
  const app = new Hono();

  app.put('/:key', async (context) => {
    const userId = await authenticateUser(dependencies, context.req);
    const key = parseKey(context.req.param('key'));
    const bytes = Buffer.from(await context.req.arrayBuffer());
    await uploadPhoto(dependencies, { key, bytes, userId });
    return context.body(null, 201, { Location: mediaStore.getUrl(key) });
  });

  app.get('/:key', async (context) => {
    const userId = await authenticateUser(dependencies, context.req);
    const bytes = await readPhoto(dependencies, parseKey(context.req.param('key')), userId);
    return context.body(new Uint8Array(bytes), 200, {
      'Content-Type': 'image/jpeg',
      // The app keeps its own copy, which it deletes at sign-out.
      'Cache-Control': 'no-store',
    });
  });

  app.onError((error, context) => {
    if (error instanceof RefusalError)
      return context.json(error.refusal, STATUS_CODES[error.refusal.reason] ?? 400);
    logError(error, `${context.req.method} ${context.req.path} failed`);
    return context.body(null, 500);
  });

  return app;
}
