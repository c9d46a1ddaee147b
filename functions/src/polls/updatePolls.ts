import type { ActionRequest, CallableRequest } from '@/domain/callables';
import { LIMITS } from '@/domain/limits';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import {
  assertUpcoming,
  readMemberEvent,
  runEventTransaction,
} from '@/functions/src/events/eventAccess';
import { assertOwnerSubscribed } from '@/functions/src/subscriptions/assertSubscribed';

async function addPoll(
  dependencies: Dependencies,
  { eventId, pollId, poll }: ActionRequest<'updatePolls', 'add'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  await assertOwnerSubscribed(
    dependencies,
    await readMemberEvent(database, eventId, user),
    user.id,
  );
  return runEventTransaction(dependencies, eventId, user, async (transaction, event) => {
    assertUpcoming(event, getNow());
    const polls = database.getPolls(eventId);
    const { docs } = await transaction.get(polls.select());
    if (docs.some(({ id }) => id === pollId)) return null;
    if (docs.length >= LIMITS.pollsPerEvent) throw new RefusalError({ reason: 'pollLimitReached' });
    transaction.create(polls.doc(pollId), {
      ...poll,
      id: pollId,
      eventId,
      votes: [],
      createdAt: getNow(),
    });
    return null;
  });
}

function removePoll(
  dependencies: Dependencies,
  { eventId, pollId }: ActionRequest<'updatePolls', 'remove'>,
  user: SignedInUser,
): Promise<null> {
  return runEventTransaction(dependencies, eventId, user, (transaction) => {
    transaction.delete(dependencies.database.getPolls(eventId).doc(pollId));
    return null;
  });
}

export function updatePolls(
  dependencies: Dependencies,
  request: CallableRequest<'updatePolls'>,
  user: SignedInUser,
): Promise<null> {
  return request.action === 'add'
    ? addPoll(dependencies, request, user)
    : removePoll(dependencies, request, user);
}
