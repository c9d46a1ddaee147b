import type { Transaction } from 'firebase-admin/firestore';
import type { Subscription } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import { deriveTier } from './deriveTier';

/**
 * Writes `changes` and the `tier*` fields that follow from them. `userIds` are the subscriptions'
 * previous and new owners. It reads first, so `transaction` must not have written yet.
 */
export async function writeSubscriptions(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  changes: Subscription[],
  userIds: string[],
): Promise<void> {
  const users = await transaction.getAll(...userIds.map((id) => database.users.doc(id)));
  const { docs } = await transaction.get(database.subscriptions.where('userId', 'in', userIds));
  const changedIds = changes.map((change) => database.getSubscription(change).id);
  const unchanged = docs.filter(({ id }) => !changedIds.includes(id)).map((doc) => doc.data());

  for (const change of changes) transaction.set(database.getSubscription(change), change);
  for (const { id } of users.filter(({ exists }) => exists)) {
    const owned = [...unchanged, ...changes].filter(({ userId }) => userId === id);
    transaction.update(database.users.doc(id), deriveTier(owned, getNow()));
  }
}
