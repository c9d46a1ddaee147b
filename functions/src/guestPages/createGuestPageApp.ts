import { Hono } from 'hono';
import { jsxRenderer } from 'hono/jsx-renderer';
import { createCardImageCache } from '@/functions/src/cardImages/cardImageCache';
import type { Dependencies } from '@/functions/src/dependencies';
import { readSharedEvent } from '@/functions/src/eventLinks/readSharedEvent';
import { compressResponse } from '@/functions/src/http/compressResponse';
import { PAGE_PATHS, TOKEN_PATTERN, type PageKind } from '@/functions/src/links/links';
import { readViewedInvitation } from '@/functions/src/rsvp/readInvitation';
import { limitFormSize } from './formText';
import { addPrivacyHeaders, createSecurityHeaders } from './responseHeaders';
import { createCardRoutes } from './routes/cardRoutes';
import { renderError, renderNotFound } from './routes/errorHandlers';
import { createFileRoutes } from './routes/fileRoutes';
import { createInvitationRoutes } from './routes/invitationRoutes';
import { createJoinRoutes } from './routes/joinRoutes';
import { createLinkMiddleware, type LinkEnv } from './routes/linkContext';
import { createOptOutRoutes } from './routes/optOutRoutes';
import { createToolRoutes } from './routes/toolRoutes';

/** Serves everything under a link. Only a POST changes a guest's or a recipient's state. */
export function createGuestPageApp(dependencies: Dependencies): Hono {
  const imageCache = createCardImageCache(dependencies);
  const app = new Hono({ strict: false });
  app.use(compressResponse, createSecurityHeaders(dependencies.settings), addPrivacyHeaders);
  app.use(jsxRenderer(), limitFormSize);

  function addLinkRoutes(pageKind: PageKind, routeGroups: Hono<LinkEnv>[]): void {
    const routes = new Hono().use(createLinkMiddleware(dependencies.settings, pageKind));
    for (const group of routeGroups) routes.route('/', group);
    app.route(`${PAGE_PATHS[pageKind]}/:token{${TOKEN_PATTERN}}`, routes);
  }

  addLinkRoutes('invitation', [
    createInvitationRoutes(dependencies),
    createToolRoutes(dependencies),
    createOptOutRoutes(dependencies),
    createFileRoutes(
      dependencies,
      imageCache,
      async (link) => (await readViewedInvitation(dependencies, link)).event,
    ),
  ]);
  addLinkRoutes('event', [
    createJoinRoutes(dependencies),
    createFileRoutes(dependencies, imageCache, (link) =>
      readSharedEvent(dependencies.database, link),
    ),
  ]);
  addLinkRoutes('card', [
    createCardRoutes(dependencies, imageCache),
    createOptOutRoutes(dependencies),
  ]);
  app.notFound(renderNotFound);
  app.onError(renderError);
  return app;
}
