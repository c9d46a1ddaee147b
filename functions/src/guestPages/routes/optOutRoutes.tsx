/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import { getRefusalReason } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { OptOutPage } from '@/functions/src/guestPages/views/OptOutPage';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { ExpiredOptOutPage } from '@/functions/src/suppressions/ExpiredOptOutPage';
import { readOptOutTarget } from '@/functions/src/suppressions/optOutTarget';
import { renderError } from './errorHandlers';
import { handleFormError } from './formFailure';
import type { LinkEnv } from './linkContext';

export function createOptOutRoutes(dependencies: Dependencies): Hono<LinkEnv> {
  const routes = new Hono<LinkEnv>();

  routes.get('/opt-out', async (context) => {
    const { token, pageUrl } = context.var;
    const target = await readOptOutTarget(dependencies, token);
    return context.render(
      <OptOutPage {...target} pageUrl={pageUrl} isUndone={context.req.query('undone') === '1'} />,
    );
  });

  routes.post('/opt-out', async (context) => {
    const { token, pageUrl } = context.var;
    const { intent } = await context.req.parseBody();
    const target = await readOptOutTarget(dependencies, token);
    try {
      // Only the undo is rate limited, because an opt-out must always be honoured.
      if (intent === 'undo')
        await consumeRateLimits(dependencies, [{ limitName: 'formsPerLink', subject: token }]);
      await target.setOptedOut(intent !== 'undo');
    } catch (error) {
      const { status, message } = handleFormError(error);
      context.status(status);
      return context.render(<OptOutPage {...target} pageUrl={pageUrl} errorMessage={message} />);
    }
    // A mail client's one-click POST (RFC 8058) has no `intent` and must not be redirected.
    if (!intent) return context.body(null, 200);
    return context.redirect(`${getOptOutUrl(pageUrl)}${intent === 'undo' ? '?undone=1' : ''}`, 303);
  });

  // A cancellation can be read, or even sent, after its event and its link have been erased.
  routes.onError((error, context) => {
    if (getRefusalReason(error) !== 'eventNotFound') return renderError(error, context);
    context.status(404);
    return context.render(<ExpiredOptOutPage supportEmail={dependencies.settings.SUPPORT_EMAIL} />);
  });

  return routes;
}
