import type { Photo } from '@/domain/photo';
import type { MediaStore } from '@/functions/src/adapters/mediaStore';
import type { Dependencies } from '@/functions/src/dependencies';
import type { PhotoImage } from '@/functions/src/images/drawPhoto';
import type { EventCard } from './eventCard';
import { IMAGE_VARIANTS, type EventImageFile } from './imageVariants';

async function loadPhotoImage(mediaStore: MediaStore, { key, crop }: Photo): Promise<PhotoImage> {
  const bytes = await mediaStore.get(key);
  if (!bytes) throw new Error(`mediaStore has no bytes for key "${key}", which an event uses`);
  return { bytes, crop };
}

/** Returns the stored image, after rendering and storing it if it is missing or out of date. */
export async function loadEventImage(
  { database, mediaStore, assetDirectory }: Dependencies,
  { eventId, design, text, photo, contentHash }: EventCard,
  file: EventImageFile,
): Promise<Buffer> {
  const reference = database.getEventImages(eventId).doc(file);
  const stored = (await reference.get()).data();
  if (stored?.contentHash === contentHash) return stored.bytes;

  // The import is lazy so that functions which draw nothing do not load sharp.
  const { renderCard } = await import('@/functions/src/images/renderCard');
  const { width, encode } = IMAGE_VARIANTS[file];
  const photoImage = photo ? await loadPhotoImage(mediaStore, photo) : undefined;
  const card = await renderCard({ design, text, photo: photoImage, width, assetDirectory });
  const bytes = await encode(card).toBuffer();
  await database.firestore.runTransaction(async (transaction) => {
    // The event can have been deleted and purged during the render.
    if ((await transaction.get(database.events.doc(eventId))).exists)
      transaction.set(reference, { contentHash, bytes });
  });
  return bytes;
}
