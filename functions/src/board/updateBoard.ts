import type { ActionRequest, CallableRequest } from '@/domain/callables';
import { getFirstName } from '@/domain/personNames';
import { readUser } from '@/functions/src/auth/accounts';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { readMemberEvent, runEventTransaction } from '@/functions/src/events/eventAccess';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { saveReport } from '@/functions/src/reports/saveReport';
import { addPost, deletePost } from './posts';

function addHostPost(
  dependencies: Dependencies,
  { eventId, requestId, body }: ActionRequest<'updateBoard', 'post'>,
  user: SignedInUser,
): Promise<void> {
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    const { displayName } = await readUser(dependencies.database, user.id);
    const recordUsages = await checkRateLimits(dependencies, transaction, [
      { limitName: 'postsPerUser', subject: user.id },
    ]);
    await addPost(dependencies, transaction, event, {
      requestId,
      body,
      authorGuestId: null,
      authorUserId: user.id,
      authorName: getFirstName(displayName),
    });
    recordUsages();
  });
}

async function removePost(
  { database }: Dependencies,
  { eventId, postId }: ActionRequest<'updateBoard', 'remove'>,
  user: SignedInUser,
): Promise<void> {
  await readMemberEvent(database, eventId, user);
  await deletePost(database, { eventId, id: postId });
}

async function reportPost(
  dependencies: Dependencies,
  { eventId, postId, reason }: ActionRequest<'updateBoard', 'report'>,
  user: SignedInUser,
): Promise<void> {
  await readMemberEvent(dependencies.database, eventId, user);
  const post = (await dependencies.database.getPosts(eventId).doc(postId).get()).data();
  if (post) await saveReport(dependencies, { targetType: 'post', post, reason }, user.id);
}

export async function updateBoard(
  dependencies: Dependencies,
  request: CallableRequest<'updateBoard'>,
  user: SignedInUser,
): Promise<null> {
  if (request.action === 'post') await addHostPost(dependencies, request, user);
  else if (request.action === 'remove') await removePost(dependencies, request, user);
  else await reportPost(dependencies, request, user);
  return null;
}
