import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Guest } from '@/domain/guest';
import { getCurrentInstant } from '@/domain/primitives';
import { showToast } from '@/stores/toastStore';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

const RETRY_INTERVAL_MS = 20_000;

/** Uploads arrival ticks whenever the phone is online. */
export function useArrivalSync(): void {
  const { pendingMarks, uploadMarks } = useStore(useSession().arrivalStore);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || pendingMarks.length === 0) return;
    void uploadMarks();
    const timer = setInterval(() => void uploadMarks(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, pendingMarks, uploadMarks]);
}

/** Returns `storedGuests` with this phone's unconfirmed ticks applied. */
export function useArrivals(storedGuests: Guest[]): {
  guests: Guest[];
  toggleArrival: (guest: Guest) => void;
} {
  const { t } = useTranslation('editor');
  const { pendingMarks, addMark } = useStore(useSession().arrivalStore);

  return {
    guests: storedGuests.map((guest) => {
      const mark = pendingMarks.find(
        ({ eventId, guestId }) => eventId === guest.eventId && guestId === guest.id,
      );
      return mark ? { ...guest, arrivedAt: mark.arrivedAt } : guest;
    }),
    toggleArrival: ({ eventId, id: guestId, arrivedAt }) =>
      void addMark({ eventId, guestId, arrivedAt: arrivedAt ? null : getCurrentInstant() }).catch(
        () => showToast({ message: t('saveFailed.message') }),
      ),
  };
}
