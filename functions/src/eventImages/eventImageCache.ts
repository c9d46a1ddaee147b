import { LRUCache } from 'lru-cache';
import type { Dependencies } from '@/functions/src/dependencies';
import type { EventCard } from './eventCard';
import type { EventImageFile } from './imageVariants';
import { loadEventImage } from './loadEventImage';

type Image = Uint8Array<ArrayBuffer>;

interface EventImageCache {
  /** Concurrent calls for one image share a single read or render. */
  getImage: (card: EventCard, file: EventImageFile) => Promise<Image>;
}

const MAX_CACHE_BYTES = 16 * 1024 * 1024;

export function createEventImageCache(dependencies: Dependencies): EventImageCache {
  const cache = new LRUCache<string, Image, { card: EventCard; file: EventImageFile }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image) => image.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleImage, { context }) =>
      new Uint8Array(await loadEventImage(dependencies, context.card, context.file)),
  });
  return {
    getImage: (card, file) =>
      cache.forceFetch(`${card.eventId}/${card.contentHash}/${file}`, { context: { card, file } }),
  };
}
