import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MINUTE_MS } from '@/domain/primitives';
import type { StorePrice } from '@/domain/storePrices';
import { showToast } from '@/stores/toastStore';
import { useSignedInUser } from './useAccount';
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

/** Returns a function that opens the store's settings, or names the store that has the plan. */
export function useManageSubscription(): () => void {
  const { t } = useTranslation(['paywall', 'common']);
  const { billing } = useServices();
  const { tierStore, tierProductId } = useSignedInUser();
  return () => {
    if (tierStore && tierStore !== billing.storeId)
      showToast({ message: t(`otherStore.${tierStore}`) });
    else
      billing
        .openManagement(tierProductId)
        .catch(() => showToast({ message: t('common:linkFailed') }));
  };
}
