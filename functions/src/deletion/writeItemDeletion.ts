import type { Transaction } from 'firebase-admin/firestore';
import type { ItemDocument } from '@/domain/item';
import { DAY_MS } from '@/domain/primitives';
import { createExpiry } from '@/functions/src/database/expiry';
import type { Dependencies } from '@/functions/src/dependencies';
import { releasePhoto } from '@/functions/src/photos/photoUsage';

/** Longer than a phone is likely to hold an unconfirmed upload. */
const DELETION_RETENTION_MS = 365 * DAY_MS;

/** Deletes an event's or card's document, which ends all access. `purgeDeletedItems` does the rest. */
export function writeItemDeletion(
  dependencies: Dependencies,
  transaction: Transaction,
  { id, kind, photo }: Pick<ItemDocument, 'id' | 'kind' | 'photo'>,
): void {
  const { database, getNow } = dependencies;
  if (photo) releasePhoto(dependencies, transaction, photo.key);
  transaction.delete(database.getItems(kind).doc(id));
  transaction.set(database.getDeletedItems(kind).doc(id), {
    isPurged: false,
    expiresAt: createExpiry(getNow(), DELETION_RETENTION_MS),
  });
}
