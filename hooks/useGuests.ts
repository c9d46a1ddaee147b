import { useMemo } from 'react';
import type { Guest } from '@/domain/guest';
import { useFocusedQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

export function useGuests(eventId: string): QueryState<Guest[]> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryGuests(eventId), [database, eventId]));
}
