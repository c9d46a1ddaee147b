import { useMemo } from 'react';
import type { Guest } from '@/domain/guest';
import { getPublicName } from '@/domain/guestText';
import { formatAddress } from '@/domain/recipient';
import { useDeviceLocale } from './useDeviceLocale';
import { useFocusedQuery, type QueryState } from './useQuery';
import { useServices } from './useServices';

export function useGuests(eventId: string): QueryState<Guest[]> {
  const { database } = useServices();
  return useFocusedQuery(useMemo(() => database.queryGuests(eventId), [database, eventId]));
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
