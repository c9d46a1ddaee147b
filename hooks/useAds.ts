import { useMemo, useState } from 'react';
import type { Ad, AdReportReason } from '@/domain/ad';
import { changePreferences, usePreferenceStore } from '@/stores/preferenceStore';
import { useAction, type Action } from './useAction';
import { useFocusedQuery } from './useQuery';
import { useServices } from './useServices';

/** Returns one of the ads that the user has not reported. It stays while the caller is mounted. */
export function useAd(): Ad | undefined {
  const { ads: service } = useServices();
  const query = useMemo(() => service.queryAds(), [service]);
  const ads = useFocusedQuery(query).data ?? [];
  const hiddenAdIds = usePreferenceStore((preferences) => preferences.hiddenAdIds);
  const [randomFraction] = useState(Math.random);
  const visibleAds = ads.filter(({ id }) => !hiddenAdIds.includes(id));
  return visibleAds[Math.floor(randomFraction * visibleAds.length)];
}

export function useReportAd(
  adId: string,
  onReported: () => void,
): Action<[reason: AdReportReason]> {
  const { callFunction } = useServices();
  return useAction(async (reason) => {
    await callFunction('reportAd', { adId, reason });
    changePreferences({ hiddenAdIds: [...usePreferenceStore.getState().hiddenAdIds, adId] });
    onReported();
  });
}
