import type { ActionRequest } from '@/domain/callables';
import { isDispatched } from '@/domain/card';
import { getAddress, hasAddress, type Recipient } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { enqueueDeliveries, listSendUsages } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { readCardLinks } from '@/functions/src/links/links';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { runCardTransaction } from './cardAccess';
import { writeCardRecipients } from './dispatchCard';

/** Sends the card again to those of `recipients` whose delivery failed, at their given addresses. */
export function resendCard(
  dependencies: Dependencies,
  { cardId, recipients }: ActionRequest<'updateCard', 'resend'>,
  user: SignedInUser,
): Promise<null> {
  const { database } = dependencies;
  return runCardTransaction(dependencies, cardId, user, async (transaction, card) => {
    if (!isDispatched(card)) throw new RefusalError({ reason: 'noRecipients' });
    const retried = recipients.filter(({ id }) => card.failedRecipientIds.includes(id));
    if (retried.length === 0) return;
    const findRetried = (recipientId: string): Recipient | undefined =>
      retried.find(({ id }) => id === recipientId);
    const links = await readCardLinks(database, transaction, cardId);
    const recordUsages = await checkRateLimits(
      dependencies,
      transaction,
      listSendUsages(user.id, retried),
    );

    recordUsages();
    for (const { token, recipientId, sentTo } of links) {
      const recipient = findRetried(recipientId);
      const stored = card.recipients.find(({ id }) => id === recipientId);
      // A link that the sender has passed on stays valid, unless it went to a wrong address.
      if (recipient && stored && (sentTo || !hasAddress(recipient, getAddress(stored))))
        transaction.delete(database.links.doc(token));
    }
    transaction.set(database.cards.doc(cardId), {
      ...card,
      status: 'sent',
      recipients: card.recipients.map((recipient) => findRetried(recipient.id) ?? recipient),
      failedRecipientIds: card.failedRecipientIds.filter((id) => !findRetried(id)),
    });
    enqueueDeliveries(
      dependencies,
      transaction,
      writeCardRecipients(database, transaction, card, retried),
    );
  });
}
