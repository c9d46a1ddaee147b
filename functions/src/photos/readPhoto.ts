import { RefusalError } from '@/domain/refusal';
import type { Database } from '@/functions/src/database/database';
import type { Dependencies } from '@/functions/src/dependencies';
import { queryEventsUsing } from './photoUsage';

async function canReadPhoto(database: Database, key: string, userId: string): Promise<boolean> {
  const record = (await database.photos.doc(key).get()).data();
  if (record?.status !== 'stored') return false;
  if (record.uploaderId === userId) return true;
  const { docs } = await queryEventsUsing(database, key).get();
  return docs.some((event) => event.data().memberIds.includes(userId));
}

/** Gives a stranger the same refusal as a missing photo, which reveals nothing about the key. */
export async function readPhoto(
  { database, mediaStore }: Dependencies,
  key: string,
  userId: string,
): Promise<Buffer> {
  const bytes = (await canReadPhoto(database, key, userId)) ? await mediaStore.get(key) : null;
  if (!bytes) throw new RefusalError({ reason: 'photoNotFound' });
  return bytes;
}
