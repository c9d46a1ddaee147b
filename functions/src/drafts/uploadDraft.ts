import type { CallableRequest, CallableResponse } from '@/domain/callables';
import type { DraftCard } from '@/domain/card';
import type { DraftEvent } from '@/domain/event';
import type { Instant } from '@/domain/primitives';
import { addRecipients } from '@/domain/recipientMerging';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { assertPaidItemsAllowed } from '@/functions/src/subscriptions/assertPaidItemsAllowed';

type Request = CallableRequest<'uploadDraft'>;
type StoredDraft = DraftEvent | DraftCard;

/** A copy that made the latest upload is current, even if the response never reached it. */
function isBasedOnCurrentVersion({ baseVersion, revision }: Request, stored: StoredDraft): boolean {
  return baseVersion === stored.version || revision.copyId === stored.draftRevision.copyId;
}

function isAlreadyApplied({ revision }: Request, { draftRevision }: StoredDraft): boolean {
  return revision.copyId === draftRevision.copyId && revision.editCount <= draftRevision.editCount;
}

export function createStoredDraft(
  { draftId, content, guests, revision }: Request,
  userId: string,
  stored: StoredDraft | undefined,
  now: Instant,
): StoredDraft {
  const fields = {
    id: draftId,
    status: 'draft',
    draftGuests: addRecipients([], guests).recipients,
    draftRevision: revision,
    version: (stored?.version ?? 0) + 1,
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
  } as const;
  return content.kind === 'card'
    ? { ...content, ...fields, senderId: userId }
    : { ...content, ...fields, ownerId: userId, memberIds: [userId] };
}

/** Creates or replaces the draft of an event or a card, with all its guests. */
export async function uploadDraft(
  dependencies: Dependencies,
  request: Request,
  user: SignedInUser,
): Promise<CallableResponse<'uploadDraft'>> {
  const { database, getNow } = dependencies;
  const { draftId, content } = request;
  await assertPaidItemsAllowed(dependencies, draftId, content, user.id);
  const reference = database.getItems(content.kind).doc(draftId);

  return database.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored || request.baseVersion > 0) {
      assertMember(stored, user.id);
      if (stored.status !== 'draft') throw new RefusalError({ reason: 'alreadySent' });
      if (isAlreadyApplied(request, stored)) return { version: stored.version };
      if (!isBasedOnCurrentVersion(request, stored))
        throw new RefusalError({ reason: 'versionConflict' });
    } else if (
      (await transaction.get(database.getDeletedItems(content.kind).doc(draftId))).exists
    ) {
      throw new RefusalError({ reason: 'eventNotFound' });
    }

    const recordUsages = await checkRateLimits(
      dependencies,
      transaction,
      stored ? [] : [{ limitName: 'newDraftsPerUser', subject: user.id }],
    );
    const recordPhotoChange = await checkPhotoChange(dependencies, transaction, {
      previousKey: stored?.photo?.key,
      nextKey: content.photo?.key,
      userId: user.id,
    });
    recordUsages();
    recordPhotoChange();
    const draft = createStoredDraft(request, user.id, stored, getNow());
    transaction.set(reference, draft);
    return { version: draft.version };
  });
}
