import type { Transaction } from 'firebase-admin/firestore';
import { addRecipientUsage, getEntitlement } from '@/domain/entitlement';
import { RefusalError } from '@/domain/refusal';
import { readUser } from '@/functions/src/auth/accounts';
import type { Dependencies } from '@/functions/src/dependencies';

/**
 * Throws a refusal if `recipientCount` exceeds what the user's plan has left this month. A negative
 * count is a refund. A transaction must read before it writes, so the returned function records it.
 */
export async function checkRecipientAllowance(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  userId: string,
  recipientCount: number,
): Promise<() => void> {
  const reference = database.users.doc(userId);
  const user = await readUser(database, userId, transaction);

  const now = getNow();
  if (recipientCount > getEntitlement(user, now).remainingRecipientCount)
    throw new RefusalError({ reason: 'recipientLimitReached' });
  return () => {
    const usage = addRecipientUsage(user, recipientCount, now);
    transaction.update(reference, { recipientUsage: usage && usage.count >= 0 ? usage : null });
  };
}
