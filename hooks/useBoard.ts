import { useEffect, useMemo, useState } from 'react';
import type { Post } from '@/domain/post';
import type { Instant } from '@/domain/primitives';
import { useSignedInUser } from './useAccount';
import { useFocusedQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

const FIRST_PAGE_SIZE = 30;

interface Board {
  /** Newest first. */
  posts: QueryState<Post[]>;
  /** When the latest post that the user has seen was written. */
  readAt: Instant | undefined;
  hasEarlierPosts: boolean;
  loadEarlierPosts: () => void;
}

/** One listener covers all loaded posts. Doubling its size keeps the total reads linear. */
export function useBoard(eventId: string): Board {
  const { database } = useServices();
  const [page, setPage] = useState<{ count: number; previous?: QueryState<Post[]> }>({
    count: FIRST_PAGE_SIZE,
  });
  const posts = useFocusedQuery(
    useMemo(() => database.queryPosts(eventId, page.count), [database, eventId, page.count]),
  );
  const hasEarlierPosts = posts.data?.length === page.count;
  // The previous page stays on screen until the larger one has a snapshot that is at least as new.
  const { data, receivedAt } =
    page.previous?.receivedAt && page.previous.receivedAt > (posts.receivedAt ?? '')
      ? page.previous
      : posts;
  return {
    posts: { ...posts, data, receivedAt },
    readAt: useSignedInUser().boardReadTimes[eventId],
    hasEarlierPosts,
    loadEarlierPosts() {
      if (hasEarlierPosts && posts.isLive) setPage({ count: page.count * 2, previous: posts });
    },
  };
}

/** Records that the user has seen the posts up to `latestPost`. */
export function useBoardReadMark(latestPost: Post | undefined): void {
  const { database } = useServices();
  const { id: userId, boardReadTimes } = useSignedInUser();
  const isUnread = latestPost && latestPost.createdAt > (boardReadTimes[latestPost.eventId] ?? '');

  useEffect(() => {
    if (!isUnread) return;
    // A failure only leaves the posts unread.
    void Promise.allSettled([
      database.updateUser(userId, {
        boardReadTimes: { [latestPost.eventId]: latestPost.createdAt },
      }),
    ]);
  }, [database, userId, isUnread, latestPost]);
}
