import { useNavigation } from '@react-navigation/native';
import type { MainNavigation } from '@/app/navigation/routes';
import type { PhotoOptions } from '@/components/photos/PhotoField';
import type { Draft } from '@/domain/draft';
import { useDraftPhoto } from '@/hooks/useDraftPhoto';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsOnline } from '@/hooks/useIsOnline';

export function useDraftPhotoOptions(draft: Draft): PhotoOptions {
  const navigation = useNavigation<MainNavigation>();
  const isOnline = useIsOnline();
  const { isSubscribed } = useEntitlement();
  const { isNew, changePhoto } = useDraftPhoto(draft);
  return {
    isLocked: !isSubscribed,
    isWaitingForNetwork: isNew && isSubscribed && !isOnline,
    onChange: changePhoto,
    onUnlock: () => navigation.navigate('Paywall', { feature: 'photos' }),
  };
}
