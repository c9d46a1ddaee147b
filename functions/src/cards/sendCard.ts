import type { CallableRequest } from '@/domain/callables';
import { submitDraftCard } from '@/domain/card';
import { getSendTimeRefusal } from '@/domain/cardValidation';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertOwnerSubscribed } from '@/functions/src/subscriptions/assertSubscribed';
import { readOwnCard, runCardTransaction } from './cardAccess';
import { saveSubmittedCard } from './saveSubmittedCard';

/** Sends a draft card, or schedules it if it has a `sendAt`. A repeated call has no effect. */
export async function sendCard(
  dependencies: Dependencies,
  { cardId, version }: CallableRequest<'sendCard'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  const reviewed = await readOwnCard(database, cardId, user);
  if (reviewed.status === 'draft' && reviewed.sendAt)
    await assertOwnerSubscribed(dependencies, { ownerId: user.id }, user.id);

  return runCardTransaction(dependencies, cardId, user, async (transaction, draft) => {
    if (draft.status !== 'draft') return;
    if (draft.version !== version || draft.version !== reviewed.version)
      throw new RefusalError({ reason: 'versionConflict' });
    const refusal = getSendTimeRefusal(draft.sendAt, getNow());
    if (refusal) throw refusal;
    await saveSubmittedCard(
      dependencies,
      transaction,
      draft,
      submitDraftCard(draft, user.email, getNow()),
    );
  });
}
