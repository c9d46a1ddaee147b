import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { Poll } from '@/domain/poll';
import type { Post } from '@/domain/post';
import type { PotluckItem } from '@/domain/potluck';
import { instantSchema } from '@/domain/primitives';
import type { Database } from '@/functions/src/database/database';
import { queryDocuments } from '@/functions/src/database/readDocuments';

const POSTS_PER_PAGE = 10;

export type ToolSectionId = 'potluck' | 'polls' | 'board';

export interface EventTools {
  potluckItems: PotluckItem[];
  polls: Poll[];
  /** One page, oldest first. */
  posts: Post[];
  hasEarlierPosts: boolean;
  hasLaterPosts: boolean;
}

/** Identifies a post's position, also after the post has been deleted. */
export function formatPostCursor({ createdAt, id }: Post): string {
  return `${createdAt}_${id}`;
}

/** The page holds the posts before `postCursor`, or the latest ones if it is not a cursor. */
export async function readEventTools(
  database: Database,
  eventId: string,
  postCursor = '',
): Promise<EventTools> {
  const cursorValues = z
    .tuple([instantSchema, z.hash('sha256')])
    .safeParse(postCursor.split('_')).data;
  const latestPosts = database
    .getPosts(eventId)
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(POSTS_PER_PAGE + 1);
  const [potluckItems, polls, posts] = await Promise.all([
    queryDocuments(database.getPotluckItems(eventId).orderBy('createdAt')),
    queryDocuments(database.getPolls(eventId).orderBy('createdAt')),
    queryDocuments(cursorValues ? latestPosts.startAfter(...cursorValues) : latestPosts),
  ]);
  return {
    potluckItems,
    polls,
    posts: posts.slice(0, POSTS_PER_PAGE).reverse(),
    hasEarlierPosts: posts.length > POSTS_PER_PAGE,
    hasLaterPosts: cursorValues !== undefined,
  };
}
