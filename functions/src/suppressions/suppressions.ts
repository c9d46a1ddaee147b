import type { Database } from '@/functions/src/database/database';
import type { ChannelAddress } from '@/functions/src/database/documents';
import type { Dependencies } from '@/functions/src/dependencies';

export async function isSuppressed(database: Database, address: string): Promise<boolean> {
  return (await database.getSuppression(address).get()).exists;
}

/** Also shows the choice to the hosts of every event that writes to the address. */
export async function setSuppressed(
  { database, getNow }: Dependencies,
  { channel, address }: ChannelAddress,
  isOptedOut: boolean,
): Promise<void> {
  const reference = database.getSuppression(address);
  await database.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists === isOptedOut) return;
    const { docs } = await transaction.get(
      database.allGuests.where(channel === 'email' ? 'email' : 'phoneE164', '==', address),
    );
    if (isOptedOut) transaction.set(reference, { createdAt: getNow() });
    else transaction.delete(reference);
    for (const guest of docs) {
      if (guest.data().channel === channel) transaction.update(guest.ref, { isOptedOut });
    }
  });
}
