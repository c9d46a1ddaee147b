/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { translate } from '@/locales/i18n';
import { MessagePage } from './MessagePage';
import { PostForm, type PostFormProps } from './PostForm';
import { ReplyForm } from './ReplyForm';
import type { RefusedReply } from './viewModels';

interface UnsavedReplyPageProps {
  pageUrl: string;
  refusedReply: RefusedReply;
}

export function NotFoundPage(): JSX.Element {
  return (
    <MessagePage heading={translate('guestPage:notFound.heading')}>
      <p class="description">{translate('guestPage:notFound.body')}</p>
    </MessagePage>
  );
}

export function RefusalPage({
  reason,
}: {
  reason: 'linkClosed' | 'addressUnverified';
}): JSX.Element {
  return (
    <MessagePage heading={translate(`guestPage:refusalHeadings.${reason}`)}>
      <p class="description">{translate(`errors:refusals.${reason}`)}</p>
    </MessagePage>
  );
}

export function ServerErrorPage(): JSX.Element {
  return (
    <MessagePage heading={translate('guestPage:serverError.heading')}>
      <p class="description">{translate('guestPage:serverError.body')}</p>
      {/* An empty `href` is the current URL. */}
      <a class="button primary" href="">
        {translate('guestPage:serverError.retry')}
      </a>
    </MessagePage>
  );
}

/** Keeps a refused reply when the invitation cannot be read either. */
export function UnsavedReplyPage({ pageUrl, refusedReply }: UnsavedReplyPageProps): JSX.Element {
  return (
    <MessagePage heading={translate('guestPage:serverError.heading')}>
      <ReplyForm {...refusedReply} pageUrl={pageUrl} guestName="" event={undefined} />
    </MessagePage>
  );
}

/** Keeps a refused post when the invitation cannot be read either. */
export function UnsavedPostPage(props: PostFormProps): JSX.Element {
  return (
    <MessagePage heading={translate('guestPage:serverError.heading')}>
      <PostForm {...props} />
    </MessagePage>
  );
}
