/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatDateAtTime } from '@/domain/dateFormat';
import { areToolsOpen } from '@/domain/eventStatus';
import { getInitials } from '@/domain/personNames';
import type { Post } from '@/domain/post';
import { getContactHostUrl } from '@/functions/src/guestPages/guestUrls';
import { formatPostCursor } from '@/functions/src/guestPages/readEventTools';
import { translate } from '@/locales/i18n';
import { FormAlert } from './FormFields';
import { PostForm, type PostFormProps } from './PostForm';
import type { InvitationView } from './viewModels';

function PostItem({ post, timeZone }: { post: Post; timeZone: string }): JSX.Element {
  const { authorName, authorUserId, body, createdAt } = post;
  return (
    <li class="post">
      <span class={authorUserId ? 'avatar host' : 'avatar'} aria-hidden="true">
        {getInitials(authorName)}
      </span>
      <div>
        <small>
          <b>
            <bdi>{authorName}</bdi>
          </b>{' '}
          {authorUserId && translate('guestPage:board.host')} ·{' '}
          <time datetime={createdAt}>{formatDateAtTime(createdAt, timeZone, 'short')}</time>
        </small>
        <p>{body}</p>
      </div>
    </li>
  );
}

/** Replaces the form. A post that was refused is shown, and fills in an email to the host. */
function ClosedBoard({ event, guest, refusedPost }: InvitationView & PostFormProps): JSX.Element {
  return (
    <div id="post-form" class="panel">
      <small>{translate(guest.isMuted ? 'guestPage:board.muted' : 'guestPage:board.closed')}</small>
      <FormAlert message={refusedPost?.message} />
      {refusedPost?.body && <p class="quote">{refusedPost.body}</p>}
      <a class="link" href={getContactHostUrl(event, refusedPost?.body)}>
        {translate('guestPage:board.writeToHost')}
      </a>
    </div>
  );
}

export function BoardSection(view: InvitationView): JSX.Element | null {
  const { event, guest, posts, hasEarlierPosts, hasLaterPosts, pageUrl, now, refusedAction } = view;
  const [oldestPost] = posts;
  const isEmpty = !oldestPost && !hasLaterPosts;
  const isOpen = areToolsOpen(event, now);
  const refusedPost = refusedAction?.sectionId === 'board' ? refusedAction : undefined;
  if (isEmpty && !isOpen && !refusedPost) return null;
  const canPost = isOpen && !guest.isMuted;
  return (
    <section id="board" class="tool">
      <h2>{translate('guestPage:board.heading')}</h2>
      {isEmpty && canPost && <small>{translate('guestPage:board.empty')}</small>}
      {oldestPost && hasEarlierPosts && (
        <a class="link" href={`${pageUrl}?before=${formatPostCursor(oldestPost)}#board`}>
          {translate('guestPage:board.earlier')}
        </a>
      )}
      <ul>
        {posts.map((post) => (
          <PostItem post={post} timeZone={event.timeZone} />
        ))}
      </ul>
      {hasLaterPosts && (
        <a class="link" href={`${pageUrl}#board`}>
          {translate('guestPage:board.latest')}
        </a>
      )}
      {canPost ? (
        <PostForm pageUrl={pageUrl} refusedPost={refusedPost} />
      ) : (
        <ClosedBoard {...view} refusedPost={refusedPost} />
      )}
    </section>
  );
}
