import { LRUCache } from 'lru-cache';
import type { Dependencies } from '@/functions/src/dependencies';
import type { CardImageFile } from './imageVariants';
import { loadCardImage } from './loadCardImage';
import type { PersonalizedCard } from './personalizedCard';

type Image = Uint8Array<ArrayBuffer>;

export interface CardImageCache {
  /** Concurrent calls for one image share a single read or render. */
  getImage: (card: PersonalizedCard, file: CardImageFile) => Promise<Image>;
}

const MAX_CACHE_BYTES = 16 * 1024 * 1024;

export function createCardImageCache(dependencies: Dependencies): CardImageCache {
  const cache = new LRUCache<string, Image, { card: PersonalizedCard; file: CardImageFile }>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (image) => image.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleImage, { context }) =>
      new Uint8Array(await loadCardImage(dependencies, context.card, context.file)),
  });
  return {
    getImage: (card, file) =>
      cache.forceFetch(`${card.getImageReference(file).path}/${card.contentHash}`, {
        context: { card, file },
      }),
  };
}
