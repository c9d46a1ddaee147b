import { createHash } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { PublishedEvent } from '@/domain/event';
import { getPublicName } from '@/domain/guestText';
import { joinLines } from '@/domain/joinLines';
import type { Post } from '@/domain/post';
import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import { deleteDocuments } from '@/functions/src/database/deleteDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import { notifyMembers } from '@/functions/src/notifications/notify';
import { assertToolsOpen, runGuestTransaction } from '@/functions/src/rsvp/guestTransaction';
import { translate } from '@/locales/i18n';

interface NewPost extends Pick<Post, 'authorGuestId' | 'authorUserId' | 'authorName' | 'body'> {
  requestId: string;
}

/** A repeated request adds nothing. A form that is submitted again with other text is a new post. */
export async function addPost(
  dependencies: Dependencies,
  transaction: Transaction,
  event: PublishedEvent,
  { requestId, ...post }: NewPost,
): Promise<void> {
  const { database, getNow } = dependencies;
  const { authorGuestId, authorUserId, authorName, body } = post;
  const id = createHash('sha256')
    .update([authorGuestId, authorUserId, requestId, body].join())
    .digest('hex');
  const reference = database.getPosts(event.id).doc(id);
  if ((await transaction.get(reference)).exists) return;

  transaction.create(reference, { ...post, id, eventId: event.id, createdAt: getNow() });
  const memberIds = event.memberIds.filter((memberId) => memberId !== authorUserId);
  notifyMembers(
    dependencies,
    transaction,
    { ...event, memberIds },
    {
      type: 'post',
      body: translate('notifications:post', { name: authorName, body: joinLines(body) }),
      postId: id,
      actorId: authorUserId ?? authorGuestId ?? '',
    },
  );
}

/** Also deletes the notifications that quote the post. */
export async function deletePost(
  database: Database,
  { eventId, id }: Pick<Post, 'eventId' | 'id'>,
): Promise<void> {
  await deleteDocuments(
    database.allNotifications.where('targetId', '==', eventId).where('postId', '==', id),
  );
  await database.getPosts(eventId).doc(id).delete();
}

export function saveGuestPost(
  dependencies: Dependencies,
  token: string,
  post: Pick<NewPost, 'requestId' | 'body'>,
): Promise<void> {
  return runGuestTransaction(dependencies, token, (transaction, { event, guest }) => {
    assertToolsOpen(event, dependencies.getNow());
    if (guest.isMuted) throw new RefusalError({ reason: 'muted' });
    return addPost(dependencies, transaction, event, {
      ...post,
      authorGuestId: guest.id,
      authorUserId: null,
      authorName: getPublicName(guest.name),
    });
  });
}
