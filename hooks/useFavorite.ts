import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import { showToast } from '@/stores/toastStore';
import { useSignedInUser } from './useAccount';
import { useAction } from './useAction';
import { useFailureToast } from './useFailureToast';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Shows a change at once, before the server has confirmed it. */
export function useFavorite(designId: string): { isFavorite: boolean; toggleFavorite: () => void } {
  const { t } = useTranslation(['catalogue', 'common']);
  const { database } = useServices();
  const { id: userId, favoriteDesignIds } = useSignedInUser();
  const isOnline = useIsOnline();
  const [requested, setRequested] = useState({ designId, isFavorite: false });
  const save = useAction((isFavorite: boolean) => {
    setRequested({ designId, isFavorite });
    return database.setFavorite(userId, designId, isFavorite);
  });
  useFailureToast(save);
  const isFavorite =
    save.isPending && requested.designId === designId
      ? requested.isFavorite
      : favoriteDesignIds.includes(designId);

  function toggleFavorite(): void {
    if (!isOnline) showToast({ message: t('common:needsConnection') });
    else if (!isFavorite && favoriteDesignIds.length >= LIMITS.favorites)
      showToast({ message: t('favorites.limit', { limit: LIMITS.favorites }) });
    else save.run(!isFavorite);
  }

  return { isFavorite, toggleFavorite };
}
