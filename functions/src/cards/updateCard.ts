import { isDeepStrictEqual } from 'node:util';
import type { ActionRequest, CallableRequest } from '@/domain/callables';
import { getSendTimeRefusal } from '@/domain/cardValidation';
import { isSameContent } from '@/domain/item';
import { addRecipients } from '@/domain/recipientMerging';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { writeItemDeletion } from '@/functions/src/deletion/writeItemDeletion';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertPaidItemsAllowed } from '@/functions/src/subscriptions/assertPaidItemsAllowed';
import { readOwnCard, runCardTransaction } from './cardAccess';
import { resendCard } from './resendCard';
import { saveSubmittedCard } from './saveSubmittedCard';

/** Changes a scheduled card. A `sendAt` of null sends it now. Repeating a saved edit has no effect. */
async function editCard(
  dependencies: Dependencies,
  { cardId, version, content, ...request }: ActionRequest<'updateCard', 'edit'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  await readOwnCard(database, cardId, user);
  await assertPaidItemsAllowed(dependencies, cardId, content, user.id);
  const { recipients } = addRecipients([], request.recipients);

  return runCardTransaction(dependencies, cardId, user, async (transaction, stored) => {
    if (stored.status !== 'scheduled') throw new RefusalError({ reason: 'cardNotScheduled' });
    if (isSameContent(content, stored) && isDeepStrictEqual(recipients, stored.recipients)) return;
    if (version !== stored.version) throw new RefusalError({ reason: 'versionConflict' });
    const refusal =
      content.sendAt === stored.sendAt ? null : getSendTimeRefusal(content.sendAt, getNow());
    if (refusal) throw refusal;
    await saveSubmittedCard(dependencies, transaction, stored, {
      ...stored,
      ...content,
      sendAt: content.sendAt ?? getNow(),
      recipients,
      version: version + 1,
      updatedAt: getNow(),
    });
  });
}

function cancelCard(dependencies: Dependencies, cardId: string, user: SignedInUser): Promise<null> {
  const { database, getNow } = dependencies;
  return runCardTransaction(dependencies, cardId, user, (transaction, { status, version }) => {
    if (status === 'cancelled') return;
    if (status !== 'scheduled') throw new RefusalError({ reason: 'cardNotScheduled' });
    transaction.update(database.cards.doc(cardId), {
      status: 'cancelled',
      version: version + 1,
      updatedAt: getNow(),
    });
  });
}

/** Also succeeds if the card is already deleted. */
async function deleteCard(
  dependencies: Dependencies,
  cardId: string,
  user: SignedInUser,
): Promise<null> {
  if ((await dependencies.database.getDeletedItems('card').doc(cardId).get()).exists) return null;
  return runCardTransaction(dependencies, cardId, user, (transaction, card) => {
    if (card.status === 'scheduled') throw new RefusalError({ reason: 'cardScheduled' });
    writeItemDeletion(dependencies, transaction, card);
  });
}

export function updateCard(
  dependencies: Dependencies,
  request: CallableRequest<'updateCard'>,
  user: SignedInUser,
): Promise<null> {
  switch (request.action) {
    case 'edit':
      return editCard(dependencies, request, user);
    case 'resend':
      return resendCard(dependencies, request, user);
    case 'cancel':
      return cancelCard(dependencies, request.cardId, user);
    case 'delete':
      return deleteCard(dependencies, request.cardId, user);
  }
}
