import { getRefusalReason } from '@/domain/refusal';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { Dependencies } from '@/functions/src/dependencies';
import { consumeRateLimits } from '@/functions/src/rateLimits/checkRateLimits';

/** Sends `text` unless `phoneE164` has had its daily share, counted across all hosts. */
export async function sendTextWithinLimit(
  dependencies: Dependencies,
  phoneE164: string,
  text: string,
): Promise<SendResult> {
  try {
    await consumeRateLimits(dependencies, [{ limitName: 'textsPerNumber', subject: phoneE164 }]);
  } catch (error) {
    if (getRefusalReason(error) !== 'textLimitReached') throw error;
    return { isAccepted: false, reason: 'textLimitReached' };
  }
  return dependencies.smsSender.sendText(phoneE164, text);
}
