import { isUndelivered, type DeliveryState } from '@/domain/delivery';
import { addDuration } from '@/domain/primitives';
import type { SendResult } from '@/functions/src/adapters/messaging';
import { isPreconditionError } from '@/functions/src/database/isPreconditionError';
import type { DocumentLookup } from '@/functions/src/database/readDocuments';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Delivery } from './deliveryDocuments';
import { createDeliveryHandler, readDeliveryTargets } from './deliveryHandler';
import { getRetryDelaysMs } from './queueSettings';

function getDeliveryState(result: SendResult, hasAttemptsLeft: boolean): DeliveryState {
  if (result.isAccepted) return { status: 'sent', failureReason: null };
  if (result.reason === 'badMailbox') return { status: 'bounced', failureReason: result.reason };
  const willRetry = result.reason === 'relayUnavailable' && !result.isPermanent && hasAttemptsLeft;
  return { status: willRetry ? 'queued' : 'failed', failureReason: result.reason };
}

/**
 * Writes the outcome of one attempt to the delivery and to its target. `delivery.attemptCount` does
 * not include that attempt.
 */
export async function recordResult(
  dependencies: Dependencies,
  delivery: Delivery,
  result: SendResult,
  targets: DocumentLookup,
): Promise<void> {
  const { database, getNow } = dependencies;
  const handler = createDeliveryHandler(dependencies, delivery);
  const retryDelayMs = getRetryDelaysMs(delivery)[delivery.attemptCount];
  const state = getDeliveryState(result, retryDelayMs !== undefined);
  const reference = database.deliveries.doc(delivery.id);
  if (state.status !== 'queued' && handler.isOrphaned(targets.getData)) {
    await reference.delete();
    return;
  }

  const batch = database.firestore.batch().update(reference, {
    ...state,
    attemptAt: getNow(),
    availableAt: addDuration(getNow(), retryDelayMs ?? 0),
    providerId: result.isAccepted ? result.providerId : delivery.providerId,
    error: result.isAccepted ? null : (result.diagnostic ?? null),
  });
  handler.recordState?.(batch, state, targets);
  try {
    await batch.commit();
    if (isUndelivered(state)) await handler.handleFailure?.();
  } catch (error) {
    if (!isPreconditionError(error)) throw error;
    // The target was changed, or it or the delivery was deleted, after `targets` was read.
    if ((await reference.get()).exists)
      await recordResult(
        dependencies,
        delivery,
        result,
        await readDeliveryTargets(dependencies, [delivery]),
      );
  }
}
