import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { jsxRenderer } from 'hono/jsx-renderer';
import type { Dependencies } from '@/functions/src/dependencies';
import { compressResponse } from '@/functions/src/http/compressResponse';
import { TOKEN_PATTERN } from '@/functions/src/links/links';
import { addPrivacyHeaders, createSecurityHeaders } from './responseHeaders';
import { renderError, renderNotFound } from './routes/errorHandlers';
import { createFileRoutes } from './routes/fileRoutes';
import { createInvitationRoutes } from './routes/invitationRoutes';
import { createLinkMiddleware } from './routes/linkContext';
import { createOptOutRoutes } from './routes/optOutRoutes';
import { createToolRoutes } from './routes/toolRoutes';

const MAX_BODY_BYTES = 64 * 1024;

/** Serves everything under a guest's link. Only a POST changes the guest's state. */
export function createGuestPageApp(dependencies: Dependencies): Hono {
  const linkRoutes = new Hono()
    .use(createLinkMiddleware(dependencies.settings))
    .route('/', createInvitationRoutes(dependencies))
    .route('/', createToolRoutes(dependencies))
    .route('/', createOptOutRoutes(dependencies))
    .route('/', createFileRoutes(dependencies));

  const app = new Hono({ strict: false });
  app.use(compressResponse, createSecurityHeaders(dependencies.settings), addPrivacyHeaders);
  app.use(jsxRenderer(), bodyLimit({ maxSize: MAX_BODY_BYTES }));
  app.route(`/:token{${TOKEN_PATTERN}}`, linkRoutes);
  app.notFound(renderNotFound);
  app.onError(renderError);
  return app;
}
