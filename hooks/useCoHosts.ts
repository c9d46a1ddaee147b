import { useMemo } from 'react';
import type { CoHost, CoHostInvitation } from '@/domain/coHost';
import { useSignedInUser } from './useAccount';
import { useNow } from './useNow';
import { useFocusedQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

export function useCoHosts(eventId: string): QueryState<CoHost[]> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryCoHosts(eventId), [database, eventId]));
}

/** Returns the user's invitations to co-host events that have not ended. */
export function useCoHostInvitations(): CoHostInvitation[] {
  const { database } = useServices();
  const { email } = useSignedInUser();
  const now = useNow();
  const { data = [] } = useFocusedQuery(
    useMemo(() => database.queryCoHostInvitations(email), [database, email]),
  );
  return data.filter(({ pastAt }) => pastAt > now);
}
