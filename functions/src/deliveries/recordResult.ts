import { GrpcStatus } from 'firebase-admin/firestore';
import type { DeliveryState } from '@/domain/delivery';
import { addDuration } from '@/domain/primitives';
import type { SendResult } from '@/functions/src/adapters/messaging';
import type { Delivery } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import { RETRY_DELAYS_MS } from './queueSettings';

function getDeliveryState(result: SendResult, hasAttemptsLeft: boolean): DeliveryState {
  if (result.isAccepted) return { status: 'sent', failureReason: null };
  if (result.reason === 'badMailbox') return { status: 'bounced', failureReason: result.reason };
  const willRetry = result.reason === 'relayUnavailable' && !result.isPermanent && hasAttemptsLeft;
  return { status: willRetry ? 'queued' : 'failed', failureReason: result.reason };
}

/**
 * Writes the outcome of one attempt to the delivery and to its guest. `delivery.attemptCount` does
 * not include that attempt.
 */
export async function recordResult(
  { database, getNow }: Dependencies,
  delivery: Delivery,
  result: SendResult,
): Promise<void> {
  const now = getNow();
  const retryDelayMs = RETRY_DELAYS_MS[delivery.attemptCount];
  const state = getDeliveryState(result, retryDelayMs !== undefined);

  const reference = database.deliveries.doc(delivery.id);
  const changes = {
    ...state,
    attemptAt: now,
    availableAt: addDuration(now, retryDelayMs ?? 0),
    providerId: result.isAccepted ? result.providerId : null,
    error: result.isAccepted ? null : (result.diagnostic ?? null),
  };

  try {
    await database.firestore
      .batch()
      .update(reference, changes)
      .update(database.getGuests(delivery.eventId).doc(delivery.targetId), { delivery: state })
      .commit();
  } catch (error) {
    const isGuestDeleted = (error as { code?: unknown }).code === GrpcStatus.NOT_FOUND;
    if (!isGuestDeleted) throw error;
    await reference.update(changes);
  }
}
