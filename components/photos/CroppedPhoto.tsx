import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBoxStyle } from '@/components/designs/boxStyle';
import type { Photo, Size } from '@/domain/photo';
import { getPhotoBox } from '@/domain/photoCrop';
import { usePhotoUri } from '@/hooks/usePhotos';

interface CroppedPhotoProps {
  photo: Photo;
  /** Has the proportions of the parent view, which must hide its overflow. */
  slot: Size;
}

/** Draws nothing until this phone has the photo. */
export function CroppedPhoto({ photo, slot }: CroppedPhotoProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const uri = usePhotoUri(photo.key);
  if (!uri) return null;
  return (
    <Image
      source={uri}
      alt={t('title')}
      recyclingKey={photo.key}
      // A copy in the disk cache would outlast sign-out.
      cachePolicy="memory"
      style={getBoxStyle(getPhotoBox(photo, slot), slot)}
    />
  );
}
