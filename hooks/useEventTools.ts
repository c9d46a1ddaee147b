import { useMemo } from 'react';
import type { Poll } from '@/domain/poll';
import type { PotluckItem } from '@/domain/potluck';
import { useFocusedQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

export function usePotluckItems(eventId: string): QueryState<PotluckItem[]> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryPotluckItems(eventId), [database, eventId]));
}

export function usePolls(eventId: string): QueryState<Poll[]> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryPolls(eventId), [database, eventId]));
}
