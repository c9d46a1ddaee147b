import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema, instantSchema, type Instant } from './primitives';

/** Each message is a key of the `validation` namespace. */
export const postBodySchema = z
  .string()
  .trim()
  .min(1, 'messageRequired')
  .max(LIMITS.postLength, 'postTooLong');

export const postSchema = z.object({
  id: z.string(),
  eventId: idSchema,
  authorGuestId: idSchema.nullable(),
  authorUserId: idSchema.nullable(),
  /** As guests see it. */
  authorName: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
/** An `events/{eventId}/posts/{id}` document. */
export type Post = z.infer<typeof postSchema>;

export const POST_REPORT_REASONS = ['abusive', 'spam', 'other'] as const;
export type PostReportReason = (typeof POST_REPORT_REASONS)[number];

export function listUnreadPosts(posts: Post[], userId: string, readAt: Instant = ''): Post[] {
  return posts.filter(
    ({ authorUserId, createdAt }) => authorUserId !== userId && createdAt > readAt,
  );
}
