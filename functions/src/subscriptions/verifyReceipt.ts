import type { CallableRequest, CallableResponse } from '@/domain/callables';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { callStore } from './callStore';
import { saveSubscription } from './saveSubscription';

/** Grants what the store now says about a purchase. Repeating it only refreshes the status. */
export async function verifyReceipt(
  dependencies: Dependencies,
  { store, token }: CallableRequest<'verifyReceipt'>,
  user: SignedInUser,
): Promise<CallableResponse<'verifyReceipt'>> {
  await consumeRateLimits(dependencies, [{ limitName: 'receiptsPerUser', subject: user.id }]);

  const checkedAt = dependencies.getNow();
  const status = await callStore(dependencies, store, (verifier) => verifier.verifyReceipt(token));
  const { productId, userId, expiresAt, isActive, isReplaced } = await saveSubscription(
    dependencies,
    { status, checkedAt, claimantId: user.id },
  );

  if (!isActive || isReplaced || expiresAt <= checkedAt)
    throw new RefusalError({ reason: 'subscriptionInactive' });
  if (userId !== user.id) throw new RefusalError({ reason: 'subscriptionOfAnotherUser' });
  return { productId };
}
