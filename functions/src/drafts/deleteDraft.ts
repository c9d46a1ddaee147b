import type { CallableRequest } from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { writeItemDeletion } from '@/functions/src/deletion/writeItemDeletion';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';

/** Also succeeds if the draft is already deleted, or if its first upload has not arrived yet. */
export function deleteDraft(
  dependencies: Dependencies,
  { draftId, kind }: CallableRequest<'deleteDraft'>,
  user: SignedInUser,
): Promise<null> {
  const { database } = dependencies;
  return database.firestore.runTransaction(async (transaction) => {
    const item = (await transaction.get(database.getItems(kind).doc(draftId))).data();
    if (item) assertMember(item, user.id);
    if (item && item.status !== 'draft') throw new RefusalError({ reason: 'alreadySent' });
    writeItemDeletion(dependencies, transaction, item ?? { id: draftId, kind, photo: null });
    return null;
  });
}
