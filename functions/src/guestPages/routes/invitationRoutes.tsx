/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import type { Dependencies } from '@/functions/src/dependencies';
import { formValuesSchema } from '@/functions/src/guestPages/formText';
import { UnsavedReplyPage } from '@/functions/src/guestPages/views/ErrorPages';
import { InvitationPage } from '@/functions/src/guestPages/views/InvitationPage';
import { markOpened } from '@/functions/src/rsvp/markOpened';
import { saveReply } from '@/functions/src/rsvp/saveReply';
import { handleFormError } from './formFailure';
import type { LinkEnv } from './linkContext';
import { loadInvitationView } from './loadInvitationView';

export function createInvitationRoutes(dependencies: Dependencies): Hono<LinkEnv> {
  const routes = new Hono<LinkEnv>();

  routes.get('/', async (context) => {
    const view = await loadInvitationView(dependencies, context.var, context.req.query('before'));
    return context.render(
      <InvitationPage {...view} preselectedAnswer={context.req.query('rsvp')} />,
    );
  });

  routes.post('/', async (context) => {
    const { token, pageUrl } = context.var;
    const values = formValuesSchema.parse(await context.req.parseBody());
    const failure = await saveReply(dependencies, token, values).then(() => null, handleFormError);
    if (!failure) return context.redirect(`${pageUrl}#reply`, 303);

    const refusedReply = { ...failure, values };
    try {
      const view = await loadInvitationView(dependencies, context.var);
      context.status(failure.status);
      return await context.render(<InvitationPage {...view} refusedReply={refusedReply} />);
    } catch (error) {
      context.status(handleFormError(error).status);
      return context.render(<UnsavedReplyPage pageUrl={pageUrl} refusedReply={refusedReply} />);
    }
  });

  routes.post('/opened', async (context) => {
    await markOpened(dependencies, context.var.token);
    return context.body(null, 204);
  });

  return routes;
}
