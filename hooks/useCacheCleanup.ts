import { useEffect } from 'react';
import { useEvents } from './useEvents';
import { useSession } from './useSession';

const EVENT_CACHE_KEY = /^events\/([^/]+)\//;

/** Removes from the phone the data and photos of events that the user no longer has. */
export function useCacheCleanup(): void {
  const { draftStore, photoStore, queryCache } = useSession();
  const { data: events, isLive } = useEvents();

  useEffect(() => {
    if (!events || !isLive) return;
    const eventIds = new Set(events.map(({ id }) => id));
    const contents = [...events, ...draftStore.getState().drafts.map(({ content }) => content)];
    Promise.all([
      queryCache.removeSnapshots((cacheKey) => {
        const eventId = EVENT_CACHE_KEY.exec(cacheKey)?.[1];
        return eventId !== undefined && !eventIds.has(eventId);
      }),
      photoStore.getState().removeUnusedPhotos(contents.flatMap(({ photo }) => photo?.key ?? [])),
    ]).catch((error: unknown) => console.warn('Obsolete data was not removed', error));
  }, [draftStore, photoStore, queryCache, events, isLive]);
}
