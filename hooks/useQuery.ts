import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Instant } from '@/domain/primitives';
import type { Query } from '@/services/query';
import type { QueryEntry } from '@/stores/queryCache';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export interface QueryState<Data> {
  /** Live or cached. Undefined while nothing has arrived. */
  data: Data | undefined;
  receivedAt: Instant | undefined;
  /** Whether the server has confirmed that `data` is current. */
  isLive: boolean;
  /** Why `data` is missing or may be out of date. */
  problem: 'offline' | 'failed' | null;
  retry: () => void;
}

/** Subscribes to `query` while `isActive`, and keeps its latest result for offline use. */
export function useQuery<Data>(query: Query<Data>, isActive = true): QueryState<Data> {
  const { queryCache } = useSession();
  const isOnline = useIsOnline();
  const entry = useStore(queryCache.store, (entries) => entries[query.cacheKey]);

  useEffect(() => {
    void queryCache.restoreSnapshot(query);
    if (isActive && isOnline) return queryCache.watchQuery(query);
  }, [queryCache, query, isActive, isOnline]);

  const snapshot = entry?.snapshot as QueryEntry<Data>['snapshot'];
  const connection = isOnline ? entry?.connection : 'offline';
  const hasProblem = connection === 'offline' || connection === 'failed';
  const hasReadStorage = snapshot !== undefined;
  return {
    data: snapshot?.data,
    receivedAt: snapshot?.receivedAt,
    isLive: connection === 'live',
    problem: hasProblem && hasReadStorage ? connection : null,
    retry: () => queryCache.retryQuery(query),
  };
}

/** Like `useQuery`, but subscribes only while the calling screen is focused. */
export function useFocusedQuery<Data>(query: Query<Data>): QueryState<Data> {
  return useQuery(query, useIsFocused());
}
