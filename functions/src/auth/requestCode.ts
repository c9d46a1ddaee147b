import { randomInt } from 'node:crypto';
import type { CallableRequest } from '@/domain/callables';
import { SIGN_IN_CODE } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/primitives';
import type { Caller } from '@/functions/src/callables/callable';
import { createExpiry } from '@/functions/src/database/expiry';
import { sendEmailNow } from '@/functions/src/deliveries/sendEmailNow';
import type { Dependencies } from '@/functions/src/dependencies';
import { renderSignInCodeEmail } from '@/functions/src/emails/signInCodeEmail';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { hashCode } from './codeHash';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE.digitCount)).padStart(SIGN_IN_CODE.digitCount, '0');
}

/** Emails a new code, which replaces any earlier code for `email`. */
export async function requestCode(
  dependencies: Dependencies,
  { email }: CallableRequest<'requestCode'>,
  { ipAddress }: Caller,
): Promise<null> {
  const { database, mailer, settings, getNow } = dependencies;
  await consumeRateLimits(dependencies, [
    { limitName: 'codesPerAddress', subject: email },
    { limitName: 'codesPerIpAddress', subject: ipAddress },
  ]);

  const code = generateCode();
  await database.getSignInCode(email).set({
    codeHash: hashCode(settings, { email, code }),
    wrongAttemptCount: 0,
    expiresAt: createExpiry(getNow(), SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS),
  });

  await sendEmailNow(mailer, email, await renderSignInCodeEmail(code));
  return null;
}
