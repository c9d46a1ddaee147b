import type { CallableRequest, CallableResponse } from '@/domain/callables';
import type { DraftEvent } from '@/domain/event';
import { addRecipients } from '@/domain/recipientMerging';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { assertPaidItemsAllowed } from '@/functions/src/subscriptions/assertPaidItemsAllowed';

type Request = CallableRequest<'uploadDraft'>;

/** A copy that made the latest upload is current, even if the response never reached it. */
function isBasedOnCurrentVersion({ baseVersion, revision }: Request, event: DraftEvent): boolean {
  return baseVersion === event.version || revision.copyId === event.draftRevision.copyId;
}

function isAlreadyApplied({ revision }: Request, { draftRevision }: DraftEvent): boolean {
  return revision.copyId === draftRevision.copyId && revision.editCount <= draftRevision.editCount;
}

/** Creates or replaces a draft with all its guests. */
export async function uploadDraft(
  dependencies: Dependencies,
  request: Request,
  user: SignedInUser,
): Promise<CallableResponse<'uploadDraft'>> {
  await assertPaidItemsAllowed(dependencies, request, user.id);

  const { photo } = request.content;
  const { database, getNow } = dependencies;
  const reference = database.events.doc(request.eventId);
  const changes = {
    ...request.content,
    draftGuests: addRecipients([], request.guests).recipients,
    draftRevision: request.revision,
    updatedAt: getNow(),
  };

  return database.firestore.runTransaction(async (transaction) => {
    const event = (await transaction.get(reference)).data();
    const photoChange = { previousKey: event?.photo?.key, nextKey: photo?.key, userId: user.id };
    if (!event && request.baseVersion === 0) {
      const deletion = await transaction.get(database.deletedEvents.doc(request.eventId));
      if (deletion.exists) throw new RefusalError({ reason: 'eventNotFound' });
      const recordUsages = await checkRateLimits(dependencies, transaction, [
        { limitName: 'newEventsPerUser', subject: user.id },
      ]);
      const recordPhotoChange = await checkPhotoChange(dependencies, transaction, photoChange);
      recordPhotoChange();
      recordUsages();
      transaction.create(reference, {
        ...changes,
        id: request.eventId,
        ownerId: user.id,
        memberIds: [user.id],
        status: 'draft',
        version: 1,
        createdAt: changes.updatedAt,
      });
      return { version: 1 };
    }

    assertMember(event, user.id);
    if (event.status !== 'draft') throw new RefusalError({ reason: 'alreadySent' });
    if (isAlreadyApplied(request, event)) return { version: event.version };
    if (!isBasedOnCurrentVersion(request, event))
      throw new RefusalError({ reason: 'versionConflict' });

    const recordPhotoChange = await checkPhotoChange(dependencies, transaction, photoChange);
    recordPhotoChange();
    const version = event.version + 1;
    transaction.set(reference, { ...event, ...changes, version });
    return { version };
  });
}
