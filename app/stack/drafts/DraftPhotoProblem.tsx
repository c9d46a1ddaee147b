import { useNavigation } from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Draft } from '@/domain/draft';
import { getErrorMessage } from '@/domain/errorMessage';
import { useDraftPhoto, useRetryUpload } from '@/hooks/useDraftPhoto';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhotoUpload } from '@/hooks/usePhotos';

const BUTTON_PROPS = { variant: 'text', size: 'small' } as const;

/** Reports a photo that holds the draft back, also while its design has no photo slot. */
export function DraftPhotoProblem({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation(['photos', 'common']);
  const navigation = useNavigation<MainNavigation>();
  const isOnline = useIsOnline();
  const { isSubscribed } = useEntitlement();
  const { isNew, changePhoto } = useDraftPhoto(draft);
  const upload = usePhotoUpload(draft.content.photo?.key);
  const retry = useRetryUpload(draft.id);
  if (!isNew || draft.conflict) return null;

  const removeButton = (
    <Button {...BUTTON_PROPS} label={t('remove')} onPress={() => changePhoto(null)} />
  );

  if (!isSubscribed) {
    return (
      <Banner
        tone="warning"
        icon={LockIcon}
        title={t('needsPlan.title')}
        message={t('needsPlan.message')}
      >
        <Button
          {...BUTTON_PROPS}
          label={t('needsPlan.seePlans')}
          onPress={() => navigation.navigate('Paywall', { feature: 'photos' })}
        />
        {removeButton}
      </Banner>
    );
  }

  if (!isOnline || upload?.status !== 'failed') return null;
  return (
    <Banner tone="error" title={t('uploadFailed')} message={getErrorMessage(upload.error)}>
      <Button
        {...BUTTON_PROPS}
        label={t('common:retry')}
        isLoading={retry.isPending}
        onPress={retry.run}
      />
      {removeButton}
    </Banner>
  );
}
