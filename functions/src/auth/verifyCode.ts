import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest, CallableResponse } from '@/domain/callables';
import { SIGN_IN_CODE } from '@/domain/limits';
import { RefusalError, type Refusal } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { findOrCreateUser } from './accounts';
import { hashCode } from './codeHash';

/** Returns the refusal instead of throwing it, so that a wrong attempt is committed. */
async function redeemCode(
  dependencies: Dependencies,
  transaction: Transaction,
  request: CallableRequest<'verifyCode'>,
): Promise<Refusal | null> {
  const { database, settings, getNow } = dependencies;
  const reference = database.getSignInCode(request.email);
  const stored = (await transaction.get(reference)).data();
  const recordWrongAttempt = await checkRateLimits(dependencies, transaction, [
    { limitName: 'wrongCodesPerAddress', subject: request.email },
  ]);

  if (!stored || stored.expiresAt.toMillis() <= Date.parse(getNow()))
    return { reason: 'codeExpired' };
  if (stored.redeemedBy && stored.redeemedBy !== request.requestId)
    return { reason: 'codeExpired' };
  if (stored.wrongAttemptCount >= SIGN_IN_CODE.maxWrongAttempts) return { reason: 'codeVoid' };
  if (stored.codeHash === hashCode(settings, request)) {
    if (request.requestId) transaction.update(reference, { redeemedBy: request.requestId });
    else transaction.delete(reference);
    return null;
  }

  const wrongAttemptCount = stored.wrongAttemptCount + 1;
  transaction.update(reference, { wrongAttemptCount });
  recordWrongAttempt();
  const remainingAttemptCount = SIGN_IN_CODE.maxWrongAttempts - wrongAttemptCount;
  return remainingAttemptCount > 0
    ? { reason: 'wrongCode', remainingAttemptCount }
    : { reason: 'codeVoid' };
}

/** Uses up the code, or throws a refusal that says why it is not valid. */
export async function consumeCode(
  dependencies: Dependencies,
  request: CallableRequest<'verifyCode'>,
): Promise<void> {
  const refusal = await dependencies.database.firestore.runTransaction((transaction) =>
    redeemCode(dependencies, transaction, request),
  );
  if (refusal) throw new RefusalError(refusal);
}

export async function verifyCode(
  dependencies: Dependencies,
  request: CallableRequest<'verifyCode'>,
): Promise<CallableResponse<'verifyCode'>> {
  await consumeCode(dependencies, request);
  const userId = await findOrCreateUser(dependencies, request.email);
  return { token: await dependencies.auth.createCustomToken(userId) };
}
