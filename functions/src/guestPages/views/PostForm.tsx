/** @jsxImportSource hono/jsx */
import { randomUUID } from 'node:crypto';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { LIMITS } from '@/domain/limits';
import { translate } from '@/locales/i18n';
import { FormAlert } from './FormFields';
import type { RefusedAction } from './viewModels';

export interface PostFormProps {
  pageUrl: string;
  refusedPost: RefusedAction | undefined;
}

export function PostForm({ pageUrl, refusedPost }: PostFormProps): JSX.Element {
  return (
    <form id="post-form" class="field" method="post" action={`${pageUrl}/board#post-form`}>
      <FormAlert message={refusedPost?.message} />
      <input type="hidden" name="requestId" value={refusedPost?.requestId ?? randomUUID()} />
      <label for="body">{translate('guestPage:board.label')}</label>
      <textarea id="body" name="body" rows={3} dir="auto" required maxlength={LIMITS.postLength}>
        {refusedPost?.body}
      </textarea>
      <button class="button compact">{translate('guestPage:board.post')}</button>
    </form>
  );
}
