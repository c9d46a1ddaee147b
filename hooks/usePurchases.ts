import { useEffect, useReducer, useState } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/domain/primitives';
import type { StorePrice } from '@/domain/storePrices';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Listens to the store for the whole session, and completes purchases that were interrupted. */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const { needsSync, handleEvent, syncPurchases } = useStore(useSession().purchaseStore);
  const isOnline = useIsOnline();

  useEffect(() => billing.subscribe((event) => void handleEvent(event)), [billing, handleEvent]);

  useEffect(() => {
    if (isOnline) void syncPurchases();
  }, [isOnline, syncPurchases]);

  useEffect(() => {
    if (!isOnline || !needsSync) return;
    const timer = setInterval(() => void syncPurchases(), MINUTE_MS);
    return () => clearInterval(timer);
  }, [isOnline, needsSync, syncPurchases]);
}

interface StorePrices {
  /** Undefined while loading, and empty if the store is unavailable. */
  prices: StorePrice[] | undefined;
  retry: () => void;
}

export function useStorePrices(): StorePrices {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [prices, setPrices] = useState<StorePrice[]>();
  const [attemptCount, countAttempt] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (isOnline) billing.listPrices().then(setPrices, () => setPrices([]));
  }, [billing, isOnline, attemptCount]);

  function retry(): void {
    setPrices(undefined);
    countAttempt();
  }

  return { prices, retry };
}
