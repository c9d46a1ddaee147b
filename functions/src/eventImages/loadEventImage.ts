import type { Dependencies } from '@/functions/src/dependencies';
import type { EventCard } from './eventCard';
import { IMAGE_VARIANTS, type EventImageFile } from './imageVariants';

/** Returns the stored image, after rendering and storing it if it is missing or out of date. */
export async function loadEventImage(
  { database, assetDirectory }: Dependencies,
  { eventId, design, text, contentHash }: EventCard,
  file: EventImageFile,
): Promise<Buffer> {
  const reference = database.getEventImages(eventId).doc(file);
  const stored = (await reference.get()).data();
  if (stored?.contentHash === contentHash) return stored.bytes;

  // The import is lazy so that functions which draw nothing do not load sharp.
  const { renderCard } = await import('@/functions/src/images/renderCard');
  const { width, encode } = IMAGE_VARIANTS[file];
  const bytes = await encode(await renderCard({ design, text, width, assetDirectory })).toBuffer();
  await reference.set({ contentHash, bytes });
  return bytes;
}
