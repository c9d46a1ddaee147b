import type { Photo } from '@/domain/photo';
import type { MediaStore } from '@/functions/src/adapters/mediaStore';
import type { Dependencies } from '@/functions/src/dependencies';
import type { PhotoImage } from '@/functions/src/images/drawPhoto';
import { limitImageWork } from '@/functions/src/images/limitImageWork';
import { IMAGE_VARIANTS, type CardImageFile } from './imageVariants';
import type { PersonalizedCard } from './personalizedCard';

async function loadPhotoImage(mediaStore: MediaStore, { key, crop }: Photo): Promise<PhotoImage> {
  const bytes = await mediaStore.get(key);
  if (!bytes) throw new Error(`mediaStore has no bytes for key "${key}", which an event uses`);
  return { bytes, crop };
}

/** Returns the stored image, after rendering and storing it if it is missing or out of date. */
export async function loadCardImage(
  { database, mediaStore, assetDirectory }: Dependencies,
  { itemReference, getImageReference, design, text, photo, contentHash }: PersonalizedCard,
  file: CardImageFile,
): Promise<Buffer> {
  const reference = getImageReference(file);
  const stored = (await reference.get()).data();
  if (stored?.contentHash === contentHash) return stored.bytes;

  // The import is lazy so that functions which draw nothing do not load sharp.
  const { renderCard } = await import('@/functions/src/images/renderCard');
  const { width, encode } = IMAGE_VARIANTS[file];
  const bytes = await limitImageWork(async () => {
    const photoImage = photo ? await loadPhotoImage(mediaStore, photo) : undefined;
    const card = await renderCard({ design, text, photo: photoImage, width, assetDirectory });
    return encode(card).toBuffer();
  });
  await database.firestore.runTransaction(async (transaction) => {
    // The event or card can have been deleted and purged during the render.
    if ((await transaction.get(itemReference)).exists)
      transaction.set(reference, { contentHash, bytes });
  });
  return bytes;
}
