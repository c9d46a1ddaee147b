/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { translate } from '@/locales/i18n';
import { FormAlert } from './FormFields';
import { MessagePage } from './MessagePage';
import type { OptOutView } from './viewModels';

export function OptOutPage({
  pageUrl,
  scope,
  hasPage,
  isOptedOut,
  isUndone,
  errorMessage,
}: OptOutView): JSX.Element {
  const text = translate(`guestPage:optOut.${scope}`, { returnObjects: true });
  const backLink = hasPage && (
    <a class="link" href={pageUrl}>
      {translate('guestPage:optOut.back')}
    </a>
  );

  if (isUndone && !isOptedOut) {
    return (
      <MessagePage heading={text.undoneHeading}>
        <p class="description">{translate('guestPage:optOut.undoneBody')}</p>
        {backLink}
      </MessagePage>
    );
  }
  return (
    <MessagePage heading={isOptedOut ? text.doneHeading : text.heading}>
      <p class="description">{isOptedOut ? text.doneBody : text.body}</p>
      <form method="post" action={getOptOutUrl(pageUrl)}>
        <FormAlert message={errorMessage} />
        <input type="hidden" name="intent" value={isOptedOut ? 'undo' : 'optOut'} />
        <button type="submit" class={isOptedOut ? 'button' : 'button primary'}>
          {isOptedOut ? text.undo : text.submit}
        </button>
      </form>
      {backLink}
    </MessagePage>
  );
}
