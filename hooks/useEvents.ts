import { useMemo } from 'react';
import type { EventDocument, PublishedEvent } from '@/domain/event';
import type { RsvpSummary } from '@/domain/rsvpSummary';
import { useFocusedQuery, useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useEvents(): QueryState<EventDocument[]> {
  const { database } = useServices();
  const { userId } = useSession();
  return useQuery(useMemo(() => database.queryEvents(userId), [database, userId]));
}

/** `data` is null if the user's events hold no sent event with `eventId`. */
export function usePublishedEvent(eventId: string): QueryState<PublishedEvent | null> {
  const events = useEvents();
  const event = events.data
    ?.filter((item) => item.status !== 'draft')
    .find(({ id }) => id === eventId);
  return { ...events, data: events.data && (event ?? null) };
}

export function useRsvpSummary(eventId: string): QueryState<RsvpSummary> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryRsvpSummary(eventId), [database, eventId]));
}
