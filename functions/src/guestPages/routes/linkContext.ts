import type { MiddlewareHandler } from 'hono';
import { getGuestPageUrl, type PageKind } from '@/functions/src/links/links';
import type { Settings } from '@/functions/src/settings';

export interface LinkEnv {
  Variables: {
    token: string;
    /** The public URL of the guest's page. The request's own URL lacks the function's prefix. */
    pageUrl: string;
  };
}

export function createLinkMiddleware(
  settings: Settings,
  pageKind: PageKind,
): MiddlewareHandler<LinkEnv, '/:token'> {
  return async (context, next) => {
    const token = context.req.param('token');
    context.set('token', token);
    context.set('pageUrl', getGuestPageUrl(settings, token, pageKind));
    await next();
  };
}
