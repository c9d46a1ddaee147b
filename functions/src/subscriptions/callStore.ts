import { setTimeout } from 'node:timers/promises';
import type { StoreId } from '@/domain/receipt';
import { RefusalError } from '@/domain/refusal';
import type { ReceiptVerifier } from '@/functions/src/adapters/receiptVerifier';
import type { Dependencies } from '@/functions/src/dependencies';
import { logError } from '@/functions/src/logging/logError';

/** The App Store's library has no timeout of its own. */
const TIMEOUT_MS = 10_000;

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`No response within ${TIMEOUT_MS} ms`);
}

/** Runs `sendRequest`. Any failure other than a refusal becomes the refusal `storeUnavailable`. */
export async function callStore<Result>(
  { loadReceiptVerifier }: Dependencies,
  store: StoreId,
  sendRequest: (verifier: ReceiptVerifier) => Promise<Result>,
): Promise<Result> {
  try {
    const verifier = await loadReceiptVerifier(store);
    return await Promise.race([sendRequest(verifier), rejectAfterTimeout()]);
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    logError(error, `Request to store "${store}" failed`);
    throw new RefusalError({ reason: 'storeUnavailable' });
  }
}
