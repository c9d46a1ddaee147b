/** @jsxImportSource hono/jsx */
import { Hono } from 'hono';
import { z } from 'zod';
import { postBodySchema } from '@/domain/post';
import { idSchema } from '@/domain/primitives';
import { saveGuestPost } from '@/functions/src/board/posts';
import type { Dependencies } from '@/functions/src/dependencies';
import { formTextSchema } from '@/functions/src/guestPages/formText';
import type { ToolSectionId } from '@/functions/src/guestPages/readEventTools';
import { UnsavedPostPage } from '@/functions/src/guestPages/views/ErrorPages';
import { InvitationPage } from '@/functions/src/guestPages/views/InvitationPage';
import { saveVote } from '@/functions/src/polls/votes';
import { saveClaim } from '@/functions/src/potluck/claims';
import { translateValidationMessage } from '@/locales/validationMessage';
import { handleFormError, type FormFailure } from './formFailure';
import type { LinkEnv } from './linkContext';
import { loadInvitationView } from './loadInvitationView';

const countSchema = z
  .string('optionRequired')
  .regex(/^\d{1,3}$/)
  .transform(Number);

const claimFormSchema = z.object({ itemId: idSchema, qty: countSchema });
const voteFormSchema = z.object({ pollId: idSchema, optionIndex: countSchema });
const postFormSchema = z.object({ requestId: idSchema, body: formTextSchema.pipe(postBodySchema) });

/** Takes the forms of the potluck, the polls and the message board. */
export function createToolRoutes(dependencies: Dependencies): Hono<LinkEnv> {
  const routes = new Hono<LinkEnv>();

  function addFormRoute<Values>(
    sectionId: ToolSectionId,
    schema: z.ZodType<Values>,
    saveValues: (dependencies: Dependencies, token: string, values: Values) => Promise<void>,
  ): void {
    async function submitForm(token: string, form: unknown): Promise<FormFailure | null> {
      const { success, data, error } = schema.safeParse(form);
      if (!success)
        return { status: 422, message: translateValidationMessage(error.issues[0]?.message) ?? '' };
      return saveValues(dependencies, token, data).then(() => null, handleFormError);
    }

    routes.get(`/${sectionId}`, (context) =>
      context.redirect(`${context.var.pageUrl}#${sectionId}`),
    );
    routes.post(`/${sectionId}`, async (context) => {
      const form = await context.req.parseBody();
      const failure = await submitForm(context.var.token, form);
      // The browser keeps the fragment of the form's action, which leads back to the form.
      if (!failure) return context.redirect(context.var.pageUrl, 303);

      const refusedAction = {
        sectionId,
        message: failure.message,
        body: formTextSchema.parse(form.body),
        requestId: idSchema.safeParse(form.requestId).data,
      };
      try {
        const view = await loadInvitationView(dependencies, context.var);
        context.status(failure.status);
        return await context.render(<InvitationPage {...view} refusedAction={refusedAction} />);
      } catch (error) {
        if (sectionId !== 'board') throw error;
        context.status(handleFormError(error).status);
        return context.render(
          <UnsavedPostPage pageUrl={context.var.pageUrl} refusedPost={refusedAction} />,
        );
      }
    });
  }

  addFormRoute('potluck', claimFormSchema, saveClaim);
  addFormRoute('polls', voteFormSchema, saveVote);
  addFormRoute('board', postFormSchema, saveGuestPost);
  return routes;
}
