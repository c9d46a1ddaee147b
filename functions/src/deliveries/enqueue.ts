import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { countByChannel, type Recipient } from '@/domain/recipient';
import type { Delivery } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Usage } from '@/functions/src/rateLimits/checkRateLimits';

export type DeliveryRequest = Pick<
  Delivery,
  'kind' | 'targetType' | 'targetId' | 'eventId' | 'channel' | 'address' | 'linkToken'
>;

/** Returns what sending one message to each of `recipients` counts against. */
export function listSendUsages(ownerId: string, recipients: Recipient[]): Usage[] {
  const textCount = countByChannel(recipients).sms;
  const usages: Usage[] = [
    { limitName: 'messagesPerOwner', subject: ownerId, count: recipients.length },
    { limitName: 'textsPerOwner', subject: ownerId, count: textCount },
    { limitName: 'textsPerDeployment', subject: 'all', count: textCount },
  ];
  return usages.filter(({ count }) => count !== 0);
}

/** Queues `requests` in the transaction that causes them, with one job that starts a worker. */
export function enqueueDeliveries(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  requests: DeliveryRequest[],
): void {
  const now = getNow();
  const jobId = randomUUID();
  for (const request of requests) {
    const id = randomUUID();
    transaction.create(database.deliveries.doc(id), {
      ...request,
      id,
      jobId,
      status: 'queued',
      failureReason: null,
      availableAt: now,
      attemptCount: 0,
      attemptAt: null,
      providerId: null,
      error: null,
    });
  }
  transaction.create(database.deliveryJobs.doc(jobId), { createdAt: now });
}
