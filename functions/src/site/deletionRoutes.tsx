/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { sign, verify } from 'hono/jwt';
import { z } from 'zod';
import { normalizeEmail } from '@/domain/contactChannels';
import { getErrorMessage } from '@/domain/errorMessage';
import { addDuration, idSchema, instantSchema, MINUTE_MS } from '@/domain/primitives';
import { getRefusalReason, RefusalError } from '@/domain/refusal';
import { extractSignInCode } from '@/domain/signInCode';
import { isDeletionConfirmed } from '@/domain/user';
import { requestCode } from '@/functions/src/auth/requestCode';
import { consumeCode } from '@/functions/src/auth/verifyCode';
import { queryDocuments } from '@/functions/src/database/readDocuments';
import { deleteAccount } from '@/functions/src/deletion/deleteAccount';
import { listOwnUpcomingEvents } from '@/functions/src/deletion/removeUserData';
import type { Dependencies } from '@/functions/src/dependencies';
import { formTextSchema, limitFormSize } from '@/functions/src/guestPages/formText';
import { addPrivacyHeaders } from '@/functions/src/guestPages/responseHeaders';
import { logError } from '@/functions/src/logging/logError';
import { getClientAddress } from '@/functions/src/http/clientAddress';
import { translate } from '@/locales/i18n';
import {
  DeletionCodePage,
  DeletionConfirmationPage,
  DeletionEmailPage,
  DeletionResultPage,
} from './DeletionPages';

const TICKET_LIFETIME_MS = 15 * MINUTE_MS;
const ticketSchema = z.object({ userId: idSchema, expiresAt: instantSchema });

const formSchema = z.object({
  step: formTextSchema,
  email: formTextSchema,
  code: formTextSchema,
  ticket: formTextSchema,
  confirmation: formTextSchema,
  cancelsEvents: formTextSchema,
});
type Form = z.infer<typeof formSchema>;

function describeFailure(error: unknown): string {
  if (!(error instanceof RefusalError)) logError(error);
  return getErrorMessage(error);
}

async function submitEmail(
  dependencies: Dependencies,
  form: Form,
  ipAddress: string,
): Promise<JSX.Element> {
  const email = normalizeEmail(form.email);
  if (!email)
    return (
      <DeletionEmailPage email={form.email} errorMessage={translate('validation:invalidEmail')} />
    );
  const errorMessage = await requestCode(dependencies, { email }, { user: null, ipAddress }).catch(
    describeFailure,
  );
  return errorMessage ? (
    <DeletionEmailPage email={email} errorMessage={errorMessage} />
  ) : (
    <DeletionCodePage email={email} />
  );
}

/** A code works once, so a signed ticket carries its proof to the last step. */
async function submitCode(dependencies: Dependencies, { email, code }: Form): Promise<JSX.Element> {
  const { database, settings, getNow } = dependencies;
  const errorMessage = await consumeCode(dependencies, {
    email,
    code: extractSignInCode(code, ''),
  }).then(() => null, describeFailure);
  if (errorMessage) return <DeletionCodePage email={email} errorMessage={errorMessage} />;

  const user = (await queryDocuments(database.users.where('email', '==', email))).find(
    ({ deletion }) => !deletion,
  );
  if (!user) return <DeletionResultPage result="noAccount" />;
  const ticket = await sign(
    { userId: user.id, expiresAt: addDuration(getNow(), TICKET_LIFETIME_MS) },
    settings.SIGN_IN_CODE_KEY,
  );
  return (
    <DeletionConfirmationPage
      ticket={ticket}
      upcomingEvents={await listOwnUpcomingEvents(dependencies, user.id)}
      cancelsEvents
    />
  );
}

async function submitConfirmation(dependencies: Dependencies, form: Form): Promise<JSX.Element> {
  const claims = ticketSchema.safeParse(
    await verify(form.ticket, dependencies.settings.SIGN_IN_CODE_KEY, 'HS256').catch(() => null),
  ).data;
  if (!claims || claims.expiresAt <= dependencies.getNow())
    return <DeletionEmailPage email="" errorMessage={translate('account:deletion.web.expired')} />;

  const cancelsEvents = form.cancelsEvents !== '';
  if (!isDeletionConfirmed(form.confirmation)) {
    return (
      <DeletionConfirmationPage
        ticket={form.ticket}
        upcomingEvents={await listOwnUpcomingEvents(dependencies, claims.userId)}
        cancelsEvents={cancelsEvents}
        errorMessage={translate('account:deletion.web.unconfirmed')}
      />
    );
  }
  await deleteAccount(dependencies, { cancelsEvents }, { id: claims.userId }).catch(
    (error: unknown) => {
      const isRepeatedSubmission = getRefusalReason(error) === 'signedOut';
      if (!isRepeatedSubmission) throw error;
    },
  );
  return <DeletionResultPage result="deleted" />;
}

/** Lets a user delete their account without the app, as Google Play requires. */
export function createDeletionRoutes(dependencies: Dependencies): Hono {
  const routes = new Hono().use(addPrivacyHeaders, limitFormSize);
  routes.get('/', (context) => context.render(<DeletionEmailPage email="" />));
  routes.post('/', async (context) => {
    const form = formSchema.parse(await context.req.parseBody());
    if (form.step === 'confirmation')
      return context.render(await submitConfirmation(dependencies, form));
    if (form.step === 'code') return context.render(await submitCode(dependencies, form));
    return context.render(
      await submitEmail(
        dependencies,
        form,
        getClientAddress(context.req.header('X-Forwarded-For')),
      ),
    );
  });
  return routes;
}
