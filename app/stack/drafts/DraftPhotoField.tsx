import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MainNavigation } from '@/app/navigation/routes';
import { InvitationCard } from '@/components/events/InvitationCard';
import { PhotoField } from '@/components/photos/PhotoField';
import type { DesignTemplate } from '@/domain/design';
import type { Draft } from '@/domain/draft';
import { useDraftPhoto } from '@/hooks/useDraftPhoto';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsOnline } from '@/hooks/useIsOnline';

interface DraftPhotoFieldProps {
  draft: Draft;
  template: DesignTemplate;
}

export function DraftPhotoField({ draft, template }: DraftPhotoFieldProps): ReactElement | null {
  const navigation = useNavigation<MainNavigation>();
  const isOnline = useIsOnline();
  const { isSubscribed } = useEntitlement();
  const { isNew, changePhoto } = useDraftPhoto(draft);
  if (!template.photoSlot) return null;

  return (
    <PhotoField
      photo={draft.content.photo}
      slot={template.photoSlot}
      isLocked={!isSubscribed}
      isWaitingForNetwork={isNew && isSubscribed && !isOnline}
      renderCard={(photoView) => (
        <InvitationCard content={draft.content} template={template} photoView={photoView} />
      )}
      onChange={changePhoto}
      onUnlock={() => navigation.navigate('Paywall', { feature: 'photos' })}
    />
  );
}
