import type { Transaction } from 'firebase-admin/firestore';
import type { ActionRequest, CallableRequest } from '@/domain/callables';
import { LIMITS } from '@/domain/limits';
import { getClaimedQuantity, type PotluckItemInput } from '@/domain/potluck';
import { RefusalError } from '@/domain/refusal';
import type { SignedInUser } from '@/functions/src/callables/callable';
import type { Dependencies } from '@/functions/src/dependencies';
import { assertUpcoming, runEventTransaction } from '@/functions/src/events/eventAccess';

async function addItem(
  { database, getNow }: Dependencies,
  transaction: Transaction,
  { eventId, itemId, item }: ActionRequest<'updatePotluck', 'add'>,
): Promise<void> {
  const items = database.getPotluckItems(eventId);
  const { docs } = await transaction.get(items.select());
  if (docs.some(({ id }) => id === itemId)) return;
  if (docs.length >= LIMITS.potluckItemsPerEvent)
    throw new RefusalError({ reason: 'itemLimitReached' });
  transaction.create(items.doc(itemId), {
    ...item,
    id: itemId,
    eventId,
    claims: [],
    createdAt: getNow(),
  });
}

async function editItem(
  { database }: Dependencies,
  transaction: Transaction,
  { eventId, itemId, item, previous }: ActionRequest<'updatePotluck', 'edit'>,
): Promise<void> {
  const reference = database.getPotluckItems(eventId).doc(itemId);
  const stored = (await transaction.get(reference)).data();
  if (!stored) throw new RefusalError({ reason: 'itemNotFound' });
  const isStored = ({ name, qtyNeeded }: PotluckItemInput): boolean =>
    name === stored.name && qtyNeeded === stored.qtyNeeded;
  if (!isStored(previous) && !isStored(item)) throw new RefusalError({ reason: 'versionConflict' });
  if (item.qtyNeeded < getClaimedQuantity(stored))
    throw new RefusalError({ reason: 'quantityBelowClaimed' });
  transaction.update(reference, item);
}

export function updatePotluck(
  dependencies: Dependencies,
  request: CallableRequest<'updatePotluck'>,
  user: SignedInUser,
): Promise<null> {
  const { database, getNow } = dependencies;
  return runEventTransaction(dependencies, request.eventId, user, async (transaction, event) => {
    assertUpcoming(event, getNow());
    if (request.action === 'add') await addItem(dependencies, transaction, request);
    else if (request.action === 'edit') await editItem(dependencies, transaction, request);
    else transaction.delete(database.getPotluckItems(event.id).doc(request.itemId));
    return null;
  });
}
