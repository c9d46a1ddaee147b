import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { getCurrentInstant, instantSchema, type Instant } from '@/domain/primitives';
import type { Storage } from '@/services/device/storage';
import type { Query, Unsubscribe } from '@/services/query';
import { SNAPSHOT_KEY_PREFIX } from './snapshotEviction';

export interface QueryEntry<Data> {
  /** Absent until storage has been read, and null if nothing was stored. */
  snapshot?: { data: Data; receivedAt: Instant } | null;
  connection?: 'connecting' | 'live' | 'offline' | 'failed';
}

/** The latest result of each query, in memory and in storage, by cache key. */
export interface QueryCache {
  store: StoreApi<Record<string, QueryEntry<unknown>>>;
  restoreSnapshot: (query: Query<unknown>) => Promise<void>;
  /** All watchers of a cache key share one subscription. A new watcher restarts a failed one. */
  watchQuery: (query: Query<unknown>) => Unsubscribe;
  retryQuery: (query: Query<unknown>) => void;
  /** Removes snapshots from memory and from storage. */
  removeSnapshots: (isObsolete: (cacheKey: string) => boolean) => Promise<void>;
}

export function createQueryCache(storage: Storage): QueryCache {
  const store: QueryCache['store'] = createStore(() => ({}));
  const subscriptions = new Map<string, { watcherCount: number; unsubscribe: Unsubscribe }>();

  function updateEntry(cacheKey: string, changes: QueryEntry<unknown>): void {
    store.setState((entries) => ({ [cacheKey]: { ...entries[cacheKey], ...changes } }));
  }

  function saveSnapshot({ cacheKey, isMemoryOnly }: Query<unknown>, data: unknown): void {
    const snapshot = { data, receivedAt: getCurrentInstant() };
    const isChanged = store.getState()[cacheKey]?.snapshot?.data !== data;
    updateEntry(cacheKey, { snapshot, connection: 'live' });
    if (!isChanged || isMemoryOnly) return;
    storage.write(SNAPSHOT_KEY_PREFIX + cacheKey, snapshot).catch((error: unknown) => {
      console.warn(`The snapshot of cacheKey "${cacheKey}" was not stored`, error);
    });
  }

  function subscribeToQuery(query: Query<unknown>): Unsubscribe {
    const { cacheKey } = query;
    const unsubscribe = query.subscribe({
      onData: (data) => saveSnapshot(query, data),
      onDisconnect: () => updateEntry(cacheKey, { connection: 'offline' }),
      onError: () => updateEntry(cacheKey, { connection: 'failed' }),
    });
    return () => {
      unsubscribe();
      updateEntry(cacheKey, { connection: 'connecting' });
    };
  }

  function retryQuery(query: Query<unknown>): void {
    const subscription = subscriptions.get(query.cacheKey);
    if (!subscription) return;
    subscription.unsubscribe();
    subscription.unsubscribe = subscribeToQuery(query);
  }

  return {
    store,
    retryQuery,

    async restoreSnapshot({ cacheKey, schema }) {
      const isUnread = (): boolean => store.getState()[cacheKey]?.snapshot === undefined;
      if (!isUnread()) return;
      const snapshot = await storage.read(
        SNAPSHOT_KEY_PREFIX + cacheKey,
        z.object({ data: schema, receivedAt: instantSchema }),
      );
      if (isUnread()) updateEntry(cacheKey, { snapshot });
    },

    async removeSnapshots(isObsolete) {
      const cacheKeys = Object.keys(store.getState()).filter(isObsolete);
      for (const cacheKey of cacheKeys) updateEntry(cacheKey, { snapshot: null });
      // `listKeys` omits a snapshot whose first write is still queued.
      await Promise.all(
        cacheKeys.map((cacheKey) => storage.remove(SNAPSHOT_KEY_PREFIX + cacheKey)),
      );
      const keys = await storage.listKeys(SNAPSHOT_KEY_PREFIX);
      await Promise.all(
        keys.filter((key) => isObsolete(key.slice(SNAPSHOT_KEY_PREFIX.length))).map(storage.remove),
      );
    },

    watchQuery(query) {
      if (store.getState()[query.cacheKey]?.connection === 'failed') retryQuery(query);
      const subscription = subscriptions.get(query.cacheKey) ?? {
        watcherCount: 0,
        unsubscribe: subscribeToQuery(query),
      };
      subscription.watcherCount += 1;
      subscriptions.set(query.cacheKey, subscription);

      return () => {
        subscription.watcherCount -= 1;
        if (subscription.watcherCount > 0) return;
        subscription.unsubscribe();
        subscriptions.delete(query.cacheKey);
      };
    },
  };
}
