import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Guest } from '@/domain/guest';
import { getCurrentInstant } from '@/domain/primitives';
import { listPendingMarks, wasPendingAt, type ArrivalMark } from '@/stores/arrivalStore';
import { showToast } from '@/stores/toastStore';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';

const RETRY_INTERVAL_MS = 20_000;

export function usePendingArrivalMarks(): ArrivalMark[] {
  return useStore(
    useSession().arrivalStore,
    useShallow(({ marks }) => listPendingMarks(marks)),
  );
}

/** Uploads arrival marks whenever the phone is online. */
export function useArrivalSync(): void {
  const { uploadMarks } = useSession().arrivalStore.getState();
  const pendingMarks = usePendingArrivalMarks();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || pendingMarks.length === 0) return;
    void uploadMarks();
    const timer = setInterval(() => void uploadMarks(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, pendingMarks, uploadMarks]);
}

/** Returns `storedGuests` with the marks of this phone that are newer than their snapshot. */
export function useArrivals(storedGuests: Guest[]): {
  guests: Guest[];
  toggleArrival: (guest: Guest) => void;
} {
  const { t } = useTranslation('editor');
  const { database } = useServices();
  const { arrivalStore, queryCache } = useSession();
  const { marks, addMark } = useStore(arrivalStore);
  const entries = useStore(queryCache.store);

  function applyMark(guest: Guest): Guest {
    const mark = marks.find(
      ({ eventId, guestId }) => eventId === guest.eventId && guestId === guest.id,
    );
    if (!mark) return guest;
    const snapshot = entries[database.queryGuests(mark.eventId).cacheKey]?.snapshot;
    return !snapshot || wasPendingAt(mark, snapshot.receivedAt)
      ? { ...guest, arrivedAt: mark.arrivedAt }
      : guest;
  }

  return {
    guests: storedGuests.map(applyMark),
    toggleArrival: ({ eventId, id: guestId, arrivedAt }) =>
      void addMark({ eventId, guestId, arrivedAt: arrivedAt ? null : getCurrentInstant() }).catch(
        () => showToast({ message: t('saveFailed.message') }),
      ),
  };
}
