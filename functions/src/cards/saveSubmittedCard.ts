import type { Transaction } from 'firebase-admin/firestore';
import type { CardDocument, SubmittedCard } from '@/domain/card';
import { isCardComplete } from '@/domain/cardValidation';
import { getAddress } from '@/domain/recipient';
import { RefusalError } from '@/domain/refusal';
import { loadUsableDesign } from '@/functions/src/catalogue/loadUsableDesign';
import { enqueueDeliveries, listSendUsages } from '@/functions/src/deliveries/enqueue';
import type { Dependencies } from '@/functions/src/dependencies';
import { checkPhotoChange } from '@/functions/src/photos/photoUsage';
import { checkRateLimits } from '@/functions/src/rateLimits/checkRateLimits';
import { checkCardAllowance } from './checkCardAllowance';
import { dispatchCard } from './dispatchCard';

/**
 * Validates `card` and writes it over `stored`, sending it if it is due. New recipients count
 * against the limits here, so that the scheduler never has to refuse a card.
 */
export async function saveSubmittedCard(
  dependencies: Dependencies,
  transaction: Transaction,
  stored: CardDocument,
  card: SubmittedCard,
): Promise<void> {
  const { database, getNow } = dependencies;
  if (!isCardComplete(card, card.recipients)) throw new RefusalError({ reason: 'cardIncomplete' });
  const isDraft = stored.status === 'draft';
  const design = await loadUsableDesign(dependencies, card, isDraft ? undefined : stored.designId);
  const photo = design.supportsPhoto ? card.photo : null;
  const countedAddresses = isDraft ? [] : stored.recipients.map(getAddress);
  const newRecipients = card.recipients.filter(
    (recipient) => !countedAddresses.includes(getAddress(recipient)),
  );

  const recordPhotoChange = await checkPhotoChange(dependencies, transaction, {
    previousKey: stored.photo?.key,
    nextKey: photo?.key,
    userId: card.senderId,
  });
  const recordRecipients = await checkCardAllowance(
    dependencies,
    transaction,
    stored,
    card.recipients.length,
  );
  const recordUsages = await checkRateLimits(
    dependencies,
    transaction,
    listSendUsages(card.senderId, newRecipients),
  );
  recordPhotoChange();
  recordRecipients();
  recordUsages();

  if (card.sendAt > getNow()) transaction.set(database.cards.doc(card.id), { ...card, photo });
  else
    enqueueDeliveries(
      dependencies,
      transaction,
      dispatchCard(dependencies, transaction, { ...card, photo }),
    );
}
