/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import type { Dependencies } from '@/functions/src/dependencies';
import { UnsavedReplyPage } from '@/functions/src/guestPages/views/ErrorPages';
import { InvitationPage } from '@/functions/src/guestPages/views/InvitationPage';
import type { InvitationView } from '@/functions/src/guestPages/views/viewModels';
import { markOpened } from '@/functions/src/rsvp/markOpened';
import { readInvitation } from '@/functions/src/rsvp/readInvitation';
import {
  getFieldErrors,
  parseReply,
  replyFormSchema,
  type ReplyFormErrors,
  type ReplyFormValues,
} from '@/functions/src/rsvp/replyForm';
import { saveReply } from '@/functions/src/rsvp/saveReply';
import { translate } from '@/locales/i18n';
import { handleFormError, type FormFailure } from './formFailure';
import type { LinkEnv } from './linkContext';

type ReplyFailure = FormFailure & { fieldErrors?: ReplyFormErrors };

async function loadView(
  { database, loadDesign, settings, getNow }: Dependencies,
  { token, pageUrl }: LinkEnv['Variables'],
): Promise<InvitationView> {
  const { event, guest } = await readInvitation(database, token);
  const design = await loadDesign(event.designId);
  return { event, guest, design, pageUrl, catalogueUrl: settings.CATALOGUE_URL, now: getNow() };
}

/** Returns null if the reply was saved. */
async function submitReply(
  dependencies: Dependencies,
  token: string,
  values: ReplyFormValues,
): Promise<ReplyFailure | null> {
  const reply = parseReply(values);
  if (!reply.success) {
    const fieldErrors = getFieldErrors(reply.error);
    return { status: 422, message: translate('guestPage:refusal.invalid'), fieldErrors };
  }
  try {
    if ((await saveReply(dependencies, token, reply.data)) === 'saved') return null;
    return { status: 409, message: translate('guestPage:refusal.closed') };
  } catch (error) {
    return handleFormError(error);
  }
}

export function createInvitationRoutes(dependencies: Dependencies): Hono<LinkEnv> {
  const routes = new Hono<LinkEnv>();

  routes.get('/', async (context) => {
    const view = await loadView(dependencies, context.var);
    return context.render(
      <InvitationPage {...view} preselectedAnswer={context.req.query('rsvp')} />,
    );
  });

  routes.post('/', async (context) => {
    const { token, pageUrl } = context.var;
    const values = replyFormSchema.parse(await context.req.parseBody());
    const failure = await submitReply(dependencies, token, values);
    if (!failure) return context.redirect(`${pageUrl}#reply`, 303);

    const refusedReply = { ...failure, values };
    try {
      const view = await loadView(dependencies, context.var);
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
