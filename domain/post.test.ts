import { TEST_NOW } from '@/tests/support/builders';
import { LIMITS } from './limits';
import { listUnreadPosts, postBodySchema } from './post';
import { addDuration } from './primitives';

function buildPost(id: string, authorUserId: string | null, createdAt: string) {
  return {
    id,
    eventId: 'event',
    authorGuestId: null,
    authorUserId,
    authorName: '',
    body: '',
    createdAt,
  };
}

describe('postBodySchema', () => {
  it.each([
    ['messageRequired', ' \n'],
    ['postTooLong', 'a'.repeat(LIMITS.postLength + 1)],
  ])('refuses with %s', (message, body) => {
    expect(postBodySchema.safeParse(body).error?.issues).toMatchObject([{ message }]);
  });
});

describe('listUnreadPosts', () => {
  const posts = [
    buildPost('earlier', null, TEST_NOW),
    buildPost('later', 'sam', addDuration(TEST_NOW, 1)),
    buildPost('own', 'dana', addDuration(TEST_NOW, 2)),
  ];

  it.each([
    [undefined, ['earlier', 'later']],
    [TEST_NOW, ['later']],
  ])('lists the posts of others after a readAt of %s', (readAt, expectedIds) => {
    expect(listUnreadPosts(posts, 'dana', readAt).map(({ id }) => id)).toEqual(expectedIds);
  });
});
