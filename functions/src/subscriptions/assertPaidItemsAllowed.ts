import { getOwnerId, type ItemContent } from '@/domain/item';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertMember } from '@/functions/src/events/eventAccess';
import { assertOwnerSubscribed } from './assertSubscribed';

/** A photo or a premium design needs the owner's subscription, unless the item already has it. */
export async function assertPaidItemsAllowed(
  dependencies: Dependencies,
  itemId: string,
  { kind, designId, photo }: ItemContent,
  userId: string,
): Promise<void> {
  const { database } = dependencies;
  const item = (await database.getItems(kind).doc(itemId).get()).data();
  if (item) assertMember(item, userId);

  const hasNewPhoto = photo !== null && photo.key !== item?.photo?.key;
  const newDesign =
    designId === item?.designId ? null : (await database.designs.doc(designId).get()).data();
  if (hasNewPhoto || newDesign?.premium)
    await assertOwnerSubscribed(
      dependencies,
      { ownerId: item ? getOwnerId(item) : userId },
      userId,
    );
}
