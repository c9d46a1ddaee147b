import { useMemo } from 'react';
import type { EventContent, EventDocument, PublishedEvent } from '@/domain/event';
import type { RsvpSummary } from '@/domain/rsvpSummary';
import { sendWithPhoto } from '@/stores/sendWithPhoto';
import { useAction, type Action } from './useAction';
import { useFocusedQuery, useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useEvents(): QueryState<EventDocument[]> {
  const { database } = useServices();
  const { userId } = useSession();
  return useQuery(useMemo(() => database.queryEvents(userId), [database, userId]));
}

/**
 * `data` is null once the server has confirmed that the user has no such event. It is undefined
 * while the event is a draft, as it is between the response to Send and the next snapshot.
 */
export function usePublishedEvent(eventId: string): QueryState<PublishedEvent | null> {
  const events = useEvents();
  const event = events.data?.find(({ id }) => id === eventId);
  if (!event && events.isLive) return { ...events, data: null };
  return { ...events, data: event?.status === 'draft' ? undefined : event };
}

export function useRsvpSummary(eventId: string): QueryState<RsvpSummary> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryRsvpSummary(eventId), [database, eventId]));
}

/** Returns an action that saves new details of a sent event, with its new photo if it has one. */
export function useSaveEvent(
  { id: eventId, version }: PublishedEvent,
  onSaved: () => void,
): Action<[content: EventContent, notifiesGuests: boolean]> {
  const { callFunction } = useServices();
  const { uploadPhoto } = useSession().photoStore.getState();
  return useAction(async (content, notifiesGuests) => {
    await sendWithPhoto(
      () =>
        callFunction('updateEvent', { action: 'edit', eventId, version, content, notifiesGuests }),
      content.photo,
      uploadPhoto,
    );
    onSaved();
  });
}
