import type { SendFailure } from '@/functions/src/adapters/messaging';
import type { Dependencies } from '@/functions/src/dependencies';
import { readDeliveryTargets } from './deliveryHandler';
import { recordResult } from './recordResult';

/** Anyone can write to the mailbox, so only a delivery's unguessable id identifies it. */
async function recordBounce(dependencies: Dependencies, rawMessage: Buffer): Promise<void> {
  // The import is lazy so that only the scheduler loads the MIME parser.
  const { parseBounce } = await import('./parseBounce');
  const bounce = await parseBounce(rawMessage);
  if (!bounce?.deliveryId) return;
  const delivery = (await dependencies.database.deliveries.doc(bounce.deliveryId).get()).data();
  if (delivery?.status === 'queued')
    throw new Error(`Delivery ${delivery.id} bounced before its attempt was recorded`);
  if (delivery?.status !== 'sent') return;
  const result: SendFailure = {
    isAccepted: false,
    reason: bounce.reason,
    diagnostic: bounce.status ?? undefined,
  };
  await recordResult(
    dependencies,
    delivery,
    result,
    await readDeliveryTargets(dependencies, [delivery]),
  );
}

/** A message that cannot be recorded yet stays in the mailbox for the next run. */
export function processBounces(dependencies: Dependencies): Promise<void> {
  return dependencies.bounceSource.pollMessages((rawMessage) =>
    recordBounce(dependencies, rawMessage),
  );
}
