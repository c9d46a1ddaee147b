import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { countByChannel, type Recipient } from '@/domain/recipient';
import type { Database } from '@/functions/src/database/database';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Usage } from '@/functions/src/rateLimits/checkRateLimits';
import type { DeliveryRequest } from './deliveryDocuments';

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

/** Returns the number of deliveries that an earlier request with `requestId` queued. */
export async function countQueuedByRequest(
  { deliveries }: Database,
  transaction: Transaction,
  requestId: string,
): Promise<number> {
  return (await transaction.get(deliveries.where('jobId', '==', requestId).select())).size;
}

/** Queues `requests` without starting a worker. */
export function writeDeliveries(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  requests: DeliveryRequest[],
  jobId: string,
): void {
  const now = getNow();
  for (const request of requests) {
    transaction.create(database.deliveries.doc(request.id), {
      ...request,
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
}

/** Queues `requests` in the transaction that causes them, with one job that starts a worker. */
export function enqueueDeliveries(
  dependencies: Dependencies,
  transaction: Transaction,
  requests: DeliveryRequest[],
  { requestId: jobId = randomUUID(), eventId }: { requestId?: string; eventId?: string } = {},
): void {
  const { database, getNow } = dependencies;
  writeDeliveries(dependencies, transaction, requests, jobId);
  transaction.create(database.deliveryJobs.doc(jobId), {
    eventId: eventId ?? null,
    createdAt: getNow(),
  });
}
