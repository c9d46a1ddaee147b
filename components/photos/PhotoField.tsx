import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Photo } from '@/domain/photo';
import { usePhotoPicker, usePhotoUpload, usePhotoUri } from '@/hooks/usePhotos';
import { showToast } from '@/stores/toastStore';
import { PhotoCropper, type PhotoCropperProps } from './PhotoCropper';
import { PhotoRow } from './PhotoRow';

export interface PhotoOptions {
  /** A locked field calls `onUnlock` instead of picking. Its photo can still be cropped or removed. */
  isLocked: boolean;
  isWaitingForNetwork: boolean;
  onChange: (photo: Photo | null) => void;
  onUnlock: () => void;
}

interface PhotoFieldProps extends PhotoOptions, Pick<PhotoCropperProps, 'slot' | 'renderCard'> {
  photo: Photo | null;
}

/** Picks, crops, replaces and removes the photo of a card. */
export function PhotoField({
  photo,
  isLocked,
  isWaitingForNetwork,
  onChange,
  onUnlock,
  ...cardProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const [isCropping, setIsCropping] = useState(false);
  const picker = usePhotoPicker(onChange);
  const uri = usePhotoUri(photo?.key);
  const upload = usePhotoUpload(photo?.key);
  const uploadedFraction = upload?.status === 'uploading' ? upload.fraction : null;

  function getSubtitle(): string {
    if (!photo) return t(isLocked ? 'status.locked' : 'status.empty');
    if (isWaitingForNetwork) return t('status.waiting');
    if (uploadedFraction !== null)
      return t('status.uploading', { percent: Math.round(100 * uploadedFraction) });
    return t(uri ? 'status.ready' : 'status.notDownloaded');
  }

  function openCropper(): void {
    Keyboard.dismiss();
    setIsCropping(true);
  }

  function removePhoto(): void {
    setIsCropping(false);
    onChange(null);
    const undo = { label: t('common:undo'), onPress: () => onChange(photo) };
    showToast({ message: t('removed'), action: isLocked ? undefined : undo });
  }

  return (
    <>
      <PhotoRow
        photo={photo}
        subtitle={getSubtitle()}
        uploadedFraction={uploadedFraction}
        isLocked={isLocked}
        isPicking={picker.isPicking}
        onPick={isLocked ? onUnlock : picker.pickPhoto}
        onAdjust={openCropper}
      />
      {picker.isAccessDenied && (
        <Banner tone="warning" title={t('denied.title')} message={t('denied.message')}>
          <Button
            label={t('denied.openSettings')}
            variant="text"
            size="small"
            onPress={picker.openSettings}
          />
        </Banner>
      )}
      {picker.hasFailed && <Banner tone="error" message={t('pickFailed')} />}
      {photo && isCropping && (
        <PhotoCropper
          key={photo.key}
          {...cardProps}
          photo={photo}
          isLocked={isLocked}
          onChange={(crop) => onChange({ ...photo, crop })}
          onRemove={removePhoto}
          onClose={() => setIsCropping(false)}
        />
      )}
    </>
  );
}
