/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import type { Dependencies } from '@/functions/src/dependencies';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { OptOutPage } from '@/functions/src/guestPages/views/OptOutPage';
import type { OptOutView } from '@/functions/src/guestPages/views/viewModels';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { readInvitation } from '@/functions/src/rsvp/readInvitation';
import {
  addSuppression,
  isSuppressed,
  removeSuppression,
} from '@/functions/src/suppressions/suppressions';
import { handleFormError } from './formFailure';
import type { LinkEnv } from './linkContext';

async function loadView(
  dependencies: Dependencies,
  { token, pageUrl }: LinkEnv['Variables'],
): Promise<OptOutView> {
  const { guest } = await readInvitation(dependencies.database, token);
  return { pageUrl, channel: guest.channel, isOptedOut: await isSuppressed(dependencies, guest) };
}

/** Only the undo is rate limited, because an opt-out must always be honoured. */
async function setOptedOut(
  dependencies: Dependencies,
  token: string,
  isOptedOut: boolean,
): Promise<void> {
  const { guest } = await readInvitation(dependencies.database, token);
  if (isOptedOut) return addSuppression(dependencies, guest);
  await consumeRateLimits(dependencies, [{ limitName: 'formsPerLink', subject: token }]);
  return removeSuppression(dependencies, guest);
}

export function createOptOutRoutes(dependencies: Dependencies): Hono<LinkEnv> {
  const routes = new Hono<LinkEnv>();

  routes.get('/opt-out', async (context) => {
    const view = await loadView(dependencies, context.var);
    return context.render(<OptOutPage {...view} isUndone={context.req.query('undone') === '1'} />);
  });

  routes.post('/opt-out', async (context) => {
    const { token, pageUrl } = context.var;
    const { intent } = await context.req.parseBody();
    try {
      await setOptedOut(dependencies, token, intent !== 'undo');
    } catch (error) {
      const { status, message } = handleFormError(error);
      const view = await loadView(dependencies, context.var);
      context.status(status);
      return context.render(<OptOutPage {...view} errorMessage={message} />);
    }

    // A mail client's one-click POST (RFC 8058) has no `intent` and must not be redirected.
    if (!intent) return context.body(null, 200);
    return context.redirect(`${getOptOutUrl(pageUrl)}${intent === 'undo' ? '?undone=1' : ''}`, 303);
  });

  return routes;
}
