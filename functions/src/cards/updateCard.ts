import { isDeepStrictEqual } from 'node:util';
import type { ActionRequest, CallableRequest } from '@/domain/callables';
import type { CardContent, CardDocument } from '@/domain/card';
import { getSendTimeRefusal } from '@/domain/cardValidation';
import { isSameContent } from '@/domain/item';
import type { Recipient } from '@/domain/recipient';
import { addRecipients } from '@/domain/recipientMerging';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import { ignoreRepeatedDeletion } from '@/functions/src/deletion/ignoreRepeatedDeletion';
import { writeItemDeletion } from '@/functions/src/deletion/writeItemDeletion';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertPaidItemsAllowed } from '@/functions/src/subscriptions/assertPaidItemsAllowed';
import { readOwnCard, runCardTransaction } from './cardAccess';
import { checkCardAllowance } from './checkCardAllowance';
import { resendCard } from './resendCard';
import { saveSubmittedCard } from './saveSubmittedCard';

function isEditApplied(
  stored: CardDocument,
  content: CardContent,
  recipients: Recipient[],
): boolean {
  if (stored.status === 'draft' || stored.status === 'cancelled') return false;
  // "Send now" stores the time of sending.
  const sendAt = content.sendAt ?? (stored.status === 'scheduled' ? null : stored.sendAt);
  return (
    isSameContent({ ...content, sendAt }, stored) &&
    isDeepStrictEqual(recipients, stored.recipients)
  );
}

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
    if (isEditApplied(stored, content, recipients)) return;
    if (stored.status !== 'scheduled') throw new RefusalError({ reason: 'cardNotScheduled' });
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
  return runCardTransaction(dependencies, cardId, user, async (transaction, card) => {
    if (card.status === 'cancelled') return;
    if (card.status !== 'scheduled') throw new RefusalError({ reason: 'cardNotScheduled' });
    const refundRecipients = await checkCardAllowance(dependencies, transaction, card, 0);
    refundRecipients();
    transaction.update(database.cards.doc(cardId), {
      status: 'cancelled',
      version: card.version + 1,
      updatedAt: getNow(),
    });
  });
}

/** Also succeeds if the card is already deleted. */
function deleteCard(dependencies: Dependencies, cardId: string, user: SignedInUser): Promise<null> {
  const deletion = runCardTransaction(dependencies, cardId, user, (transaction, card) => {
    if (card.status === 'scheduled') throw new RefusalError({ reason: 'cardScheduled' });
    writeItemDeletion(dependencies, transaction, card);
  });
  return ignoreRepeatedDeletion(dependencies.database, { id: cardId, kind: 'card' }, deletion);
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
