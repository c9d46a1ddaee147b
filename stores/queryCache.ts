import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { getCurrentInstant, instantSchema, type Instant } from '@/domain/primitives';
import type { Storage } from '@/services/device/storage';
import type { Query } from '@/services/query';

export interface Snapshot<Data> {
  data: Data;
  receivedAt: Instant;
}

/** By cache key. A key is absent until storage has been read, and null if nothing was stored. */
type Snapshots = Record<string, Snapshot<unknown> | null>;

/** The latest result of each query, in memory and in storage. */
export interface QueryCache {
  store: StoreApi<Snapshots>;
  restoreSnapshot: (query: Query<unknown>) => Promise<void>;
  saveSnapshot: <Data>(query: Query<Data>, data: Data) => void;
}

export function createQueryCache(storage: Storage): QueryCache {
  const store = createStore<Snapshots>(() => ({}));

  return {
    store,

    async restoreSnapshot({ cacheKey, schema }) {
      if (cacheKey in store.getState()) return;
      const stored = await storage.read(
        `cache/${cacheKey}`,
        z.object({ data: schema, receivedAt: instantSchema }),
      );
      store.setState((snapshots) => ({ [cacheKey]: snapshots[cacheKey] ?? stored }));
    },

    saveSnapshot({ cacheKey }, data) {
      if (store.getState()[cacheKey]?.data === data) return;
      const snapshot = { data, receivedAt: getCurrentInstant() };
      store.setState({ [cacheKey]: snapshot });
      storage.write(`cache/${cacheKey}`, snapshot).catch((error: unknown) => {
        console.warn(`The snapshot of cacheKey "${cacheKey}" was not stored`, error);
      });
    },
  };
}
