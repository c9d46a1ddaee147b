import { useMemo } from 'react';
import type { ItemDocument } from '@/domain/item';
import { useCards } from './useCards';
import { useEvents } from './useEvents';

/** Returns the user's events and cards while the server confirms that both lists are current. */
export function useLiveItems(): ItemDocument[] | undefined {
  const { data: events, isLive: areEventsLive } = useEvents();
  const { data: cards, isLive: areCardsLive } = useCards();
  const isLive = areEventsLive && areCardsLive;
  return useMemo(
    () => (isLive && events && cards ? [...events, ...cards] : undefined),
    [isLive, events, cards],
  );
}

/** Returns the server's copy of an event or a card. */
export function useStoredItem(itemId: string | undefined): ItemDocument | undefined {
  const events = useEvents().data ?? [];
  const cards = useCards().data ?? [];
  return [...events, ...cards].find(({ id }) => id === itemId);
}
