/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import { jsxRenderer } from 'hono/jsx-renderer';
import { SITE_PAGES } from '@/domain/sitePages';
import type { Dependencies } from '@/functions/src/dependencies';
import { createSecurityHeaders } from '@/functions/src/guestPages/responseHeaders';
import { renderError } from '@/functions/src/guestPages/routes/errorHandlers';
import { MessagePage } from '@/functions/src/guestPages/views/MessagePage';
import { compressResponse } from '@/functions/src/http/compressResponse';
import { translateSiteText } from '@/locales/siteText';
import { ArticlePage } from './ArticlePage';
import { createDeletionRoutes } from './deletionRoutes';

/** Serves the public help, privacy, terms and account deletion pages. */
export function createSiteApp(dependencies: Dependencies): Hono {
  const { settings } = dependencies;
  const app = new Hono();
  app.use(compressResponse, createSecurityHeaders(settings), jsxRenderer());
  for (const page of SITE_PAGES) {
    app.get(`/${page}`, (context) =>
      context.render(<ArticlePage page={page} settings={settings} />),
    );
    // The pages link to each other relatively, which a trailing slash would break.
    app.get(`/${page}/`, (context) => context.redirect(`../${page}`, 301));
  }
  app.route('/delete-account', createDeletionRoutes(dependencies));
  app.get('/delete-account/', (context) => context.redirect('../delete-account', 301));
  app.onError(renderError);
  app.notFound((context) => {
    context.status(404);
    return context.render(
      <MessagePage heading={translateSiteText('notFound.heading')}>
        <p class="description">{translateSiteText('notFound.body')}</p>
      </MessagePage>,
    );
  });
  return app;
}
