import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { useStore } from 'zustand';
import type { Instant } from '@/domain/primitives';
import type { Query } from '@/services/query';
import type { Snapshot } from '@/stores/queryCache';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

export type QueryProblem = 'offline' | 'failed';

export interface QueryState<Data> {
  /** Live or cached. Undefined while nothing has arrived. */
  data: Data | undefined;
  receivedAt: Instant | undefined;
  /** Whether the server has confirmed that `data` is current. */
  isLive: boolean;
  /** Why `data` is missing or may be out of date. */
  problem: QueryProblem | null;
  retry: () => void;
}

type Connection = 'connecting' | 'live' | QueryProblem;

/** Subscribes to `query` while `isActive`, and keeps its latest result for offline use. */
export function useQuery<Data>(query: Query<Data>, isActive = true): QueryState<Data> {
  const { queryCache } = useSession();
  const isOnline = useIsOnline();
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);
  const [reportedConnection, setConnection] = useState<Connection>('connecting');
  const snapshot = useStore(queryCache.store, (snapshots) => snapshots[query.cacheKey]) as
    Snapshot<Data> | null | undefined;

  useEffect(() => {
    void queryCache.restoreSnapshot(query);
  }, [queryCache, query]);

  useEffect(() => {
    if (!isActive || !isOnline) return;
    const unsubscribe = query.subscribe({
      onData: (data) => {
        queryCache.saveSnapshot(query, data);
        setConnection('live');
      },
      onDisconnect: () => setConnection('offline'),
      onError: () => setConnection('failed'),
    });
    return () => {
      unsubscribe();
      setConnection('connecting');
    };
  }, [queryCache, query, isActive, isOnline, attemptCount]);

  const connection = isOnline ? reportedConnection : 'offline';
  const hasProblem = connection === 'offline' || connection === 'failed';
  const hasReadStorage = snapshot !== undefined;
  return {
    data: snapshot?.data,
    receivedAt: snapshot?.receivedAt,
    isLive: connection === 'live',
    problem: hasProblem && hasReadStorage ? connection : null,
    retry,
  };
}

/** Like `useQuery`, but subscribes only while the calling screen is focused. */
export function useFocusedQuery<Data>(query: Query<Data>): QueryState<Data> {
  return useQuery(query, useIsFocused());
}
