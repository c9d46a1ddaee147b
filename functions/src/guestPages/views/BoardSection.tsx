/** @jsxImportSource hono/jsx */
import { randomUUID } from 'node:crypto';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatDateAtTime } from '@/domain/dateFormat';
import { areToolsOpen } from '@/domain/eventStatus';
import { LIMITS } from '@/domain/limits';
import { getInitials } from '@/domain/personNames';
import type { Post } from '@/domain/post';
import { getContactHostUrl } from '@/functions/src/guestPages/guestUrls';
import { formatPostCursor } from '@/functions/src/guestPages/readEventTools';
import { translate } from '@/locales/i18n';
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
          {formatDateAtTime(createdAt, timeZone, 'short')}
        </small>
        <p>{body}</p>
      </div>
    </li>
  );
}

function PostForm({ event, guest, pageUrl, now, refusedAction }: InvitationView): JSX.Element {
  const unsentBody = refusedAction?.body ?? '';
  if (!areToolsOpen(event, now) || guest.isMuted) {
    return (
      <div id="post-form">
        <small>
          {translate(guest.isMuted ? 'guestPage:board.muted' : 'guestPage:board.closed')}
        </small>
        {unsentBody && <p class="prose">{unsentBody}</p>}
        <a class="link" href={getContactHostUrl(event, unsentBody)}>
          {translate('guestPage:board.writeToHost')}
        </a>
      </div>
    );
  }
  return (
    <form id="post-form" class="field" method="post" action={`${pageUrl}/board#post-form`}>
      <input type="hidden" name="requestId" value={randomUUID()} />
      <label for="body">{translate('guestPage:board.label')}</label>
      <textarea id="body" name="body" rows={3} dir="auto" required maxlength={LIMITS.postLength}>
        {unsentBody}
      </textarea>
      <button class="button compact">{translate('guestPage:board.post')}</button>
    </form>
  );
}

export function BoardSection(view: InvitationView): JSX.Element | null {
  const { event, posts, hasEarlierPosts, hasLaterPosts, pageUrl, now, refusedAction } = view;
  const [oldestPost] = posts;
  if (!oldestPost && !areToolsOpen(event, now) && !refusedAction) return null;
  return (
    <section id="board" class="tool">
      <h2>{translate('guestPage:board.heading')}</h2>
      {!oldestPost && <small>{translate('guestPage:board.empty')}</small>}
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
      <PostForm {...view} />
    </section>
  );
}
