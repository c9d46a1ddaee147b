import { getRefusalReason } from '@/domain/refusal';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { Dependencies } from '@/functions/src/dependencies';
import {
  consumeRateLimits,
  refundRateLimit,
  type Usage,
} from '@/functions/src/rateLimits/checkRateLimits';

/** Sends `text` unless `phoneE164` has reached `textsPerNumber`, which all hosts share. */
export async function sendTextWithinLimit(
  dependencies: Dependencies,
  phoneE164: string,
  text: string,
  deliveryId: string,
): Promise<SendResult> {
  const usage: Usage = { limitName: 'textsPerNumber', subject: phoneE164 };
  try {
    await consumeRateLimits(dependencies, [usage]);
  } catch (error) {
    if (getRefusalReason(error) !== 'textLimitReached') throw error;
    return { isAccepted: false, reason: 'textLimitReached' };
  }
  const result = await dependencies.smsSender.sendText(phoneE164, text, deliveryId);
  if (!result.isAccepted) await refundRateLimit(dependencies, usage);
  return result;
}
