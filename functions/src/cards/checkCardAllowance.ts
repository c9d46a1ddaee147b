import type { Transaction } from 'firebase-admin/firestore';
import type { CardDocument } from '@/domain/card';
import { getUsageResetTime } from '@/domain/entitlement';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkRecipientAllowance } from '@/functions/src/subscriptions/checkRecipientAllowance';

/**
 * Like `checkRecipientAllowance`, for a change of `stored` to `recipientCount` recipients. A card
 * that was created in an earlier month gets no refund, because it can have counted in that month.
 */
export function checkCardAllowance(
  dependencies: Dependencies,
  transaction: Transaction,
  stored: CardDocument,
  recipientCount: number,
): Promise<() => void> {
  const delta = recipientCount - (stored.status === 'draft' ? 0 : stored.recipients.length);
  const isRefundable = dependencies.getNow() < getUsageResetTime(stored.createdAt);
  return checkRecipientAllowance(
    dependencies,
    transaction,
    stored.senderId,
    isRefundable ? delta : Math.max(delta, 0),
  );
}
