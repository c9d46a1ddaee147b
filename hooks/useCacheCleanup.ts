import { useEffect } from 'react';
import { useLiveItems } from './useItems';
import { useSession } from './useSession';

const ITEM_CACHE_KEY = /^(?:events|cards)\/([^/]+)\//;

/** Removes from the phone the data and photos of events and cards that the user no longer has. */
export function useCacheCleanup(): void {
  const { draftStore, photoStore, queryCache } = useSession();
  const items = useLiveItems();

  useEffect(() => {
    if (!items) return;
    const itemIds = new Set(items.map(({ id }) => id));
    const contents = [...items, ...draftStore.getState().drafts.map(({ content }) => content)];
    Promise.all([
      queryCache.removeSnapshots((cacheKey) => {
        const itemId = ITEM_CACHE_KEY.exec(cacheKey)?.[1];
        return itemId !== undefined && !itemIds.has(itemId);
      }),
      photoStore.getState().removeUnusedPhotos(contents.flatMap(({ photo }) => photo?.key ?? [])),
    ]).catch((error: unknown) => console.warn('Obsolete data was not removed', error));
  }, [draftStore, photoStore, queryCache, items]);
}
