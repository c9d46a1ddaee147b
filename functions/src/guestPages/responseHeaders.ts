import type { MiddlewareHandler } from 'hono';
import { NONCE, secureHeaders } from 'hono/secure-headers';
import type { Settings } from '@/functions/src/settings';

export function createSecurityHeaders(settings: Settings): MiddlewareHandler {
  const { origin } = new URL(settings.GUEST_PAGE_URL);
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      scriptSrc: [NONCE],
      styleSrc: [NONCE],
      imgSrc: [origin, 'data:'],
      connectSrc: [origin],
      formAction: ["'self'", origin],
    },
    referrerPolicy: 'no-referrer',
    xFrameOptions: 'DENY',
    // Webmail clients embed the card image.
    crossOriginResourcePolicy: 'cross-origin',
  });
}

/** Keeps responses out of search engines and shared caches. */
export const addPrivacyHeaders: MiddlewareHandler = async (context, next) => {
  context.header('X-Robots-Tag', 'noindex, nofollow');
  context.header('Cache-Control', 'private, no-store');
  await next();
};
