import type { Dependencies } from '@/functions/src/dependencies';
import { readInvitation } from './readInvitation';

/** Records the first time that the guest saw their page. */
export async function markOpened({ database, getNow }: Dependencies, token: string): Promise<void> {
  const { event, guest } = await readInvitation(database, token);
  if (!guest.openedAt)
    await database.getGuests(event.id).doc(guest.id).update({ openedAt: getNow() });
}
