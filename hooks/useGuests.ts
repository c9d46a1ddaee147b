import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { PublishedEvent } from '@/domain/event';
import { getCurrentStatus } from '@/domain/eventStatus';
import type { Guest } from '@/domain/guest';
import { getPublicName } from '@/domain/guestText';
import { addDuration, DAY_MS, type Instant } from '@/domain/primitives';
import { formatAddress } from '@/domain/recipient';
import { useDeviceLocale } from './useDeviceLocale';
import { useFocusedQuery, useQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

export function useGuests(eventId: string): QueryState<Guest[]> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryGuests(eventId), [database, eventId]));
}

/** Keeps the guests of an event cached from a week before it, for a party with no signal. */
export function useGuestPrefetch(event: PublishedEvent, now: Instant): void {
  const { database } = useServices();
  const isSoon =
    getCurrentStatus(event, now) === 'sent' && event.startsAt < addDuration(now, 7 * DAY_MS);
  useQuery(
    useMemo(() => database.queryGuests(event.id), [database, event.id]),
    useIsFocused() && isSoon,
  );
}

/** Returns a function that gives the short name of one of the event's guests. */
export function useGuestNames(eventId: string): (guestId: string) => string {
  const { region } = useDeviceLocale();
  const guestsById = new Map(useGuests(eventId).data?.map((guest) => [guest.id, guest]));
  return (guestId) => {
    const guest = guestsById.get(guestId);
    return guest && !guest.name ? formatAddress(guest, region) : getPublicName(guest?.name ?? '');
  };
}
