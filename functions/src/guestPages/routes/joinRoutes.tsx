/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import type { Dependencies } from '@/functions/src/dependencies';
import { joinEvent } from '@/functions/src/eventLinks/joinEvent';
import { readSharedEvent } from '@/functions/src/eventLinks/readSharedEvent';
import { formValuesSchema } from '@/functions/src/guestPages/formText';
import { UnsavedReplyPage } from '@/functions/src/guestPages/views/ErrorPages';
import { JoinPage, KnownGuestPage } from '@/functions/src/guestPages/views/JoinPage';
import type { EventView } from '@/functions/src/guestPages/views/viewModels';
import { getClientAddress } from '@/functions/src/http/clientAddress';
import { getGuestPageUrl, readLink } from '@/functions/src/links/links';
import { handleFormError } from './formFailure';
import type { LinkEnv } from './linkContext';

/** Serves an event's shared link, which identifies no guest. */
export function createJoinRoutes(dependencies: Dependencies): Hono<LinkEnv> {
  const { database, loadDesign, settings, getNow } = dependencies;
  const routes = new Hono<LinkEnv>();

  async function loadView({ token, pageUrl }: LinkEnv['Variables']): Promise<EventView> {
    const event = await readSharedEvent(database, await readLink(database, token));
    return {
      event,
      design: await loadDesign(event.designId),
      pageUrl,
      catalogueUrl: settings.CATALOGUE_URL,
      now: getNow(),
    };
  }

  routes.get('/', async (context) => context.render(<JoinPage {...await loadView(context.var)} />));

  routes.post('/', async (context) => {
    const values = formValuesSchema.parse(await context.req.parseBody());
    const ipAddress = getClientAddress(context.req.header('X-Forwarded-For'));
    const result = await joinEvent(
      dependencies,
      { token: context.var.token, ipAddress },
      values,
    ).catch(handleFormError);
    if ('token' in result)
      return context.redirect(`${getGuestPageUrl(settings, result.token)}#reply`, 303);
    if ('resentBy' in result)
      return context.render(
        <KnownGuestPage channel={result.resentBy} pageUrl={context.var.pageUrl} />,
      );

    const refusedReply = { ...result, values };
    try {
      const view = await loadView(context.var);
      context.status(result.status);
      return await context.render(<JoinPage {...view} refusedReply={refusedReply} />);
    } catch (error) {
      context.status(handleFormError(error).status);
      return context.render(
        <UnsavedReplyPage pageUrl={context.var.pageUrl} refusedReply={refusedReply} />,
      );
    }
  });

  return routes;
}
