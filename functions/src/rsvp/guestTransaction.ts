import type { Transaction } from 'firebase-admin/firestore';
import type { PublishedEvent } from '@/domain/event';
import { areToolsOpen } from '@/domain/eventStatus';
import type { Instant } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { readInvitation, type Invitation } from './readInvitation';

/** Runs `perform` in a transaction that has read the invitation and counts one form submission. */
export function runGuestTransaction(
  dependencies: Dependencies,
  token: string,
  perform: (transaction: Transaction, invitation: Invitation) => Promise<void>,
): Promise<void> {
  return dependencies.database.firestore.runTransaction(async (transaction) => {
    const invitation = await readInvitation(dependencies.database, token, transaction);
    const recordUsages = await checkRateLimits(dependencies, transaction, [
      { limitName: 'formsPerLink', subject: token },
    ]);
    await perform(transaction, invitation);
    recordUsages();
  });
}

export function assertToolsOpen(event: PublishedEvent, now: Instant): void {
  if (!areToolsOpen(event, now)) throw new RefusalError({ reason: 'toolsClosed' });
}
