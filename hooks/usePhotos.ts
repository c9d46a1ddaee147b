import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Photo } from '@/domain/photo';
import type { PhotoUpload } from '@/stores/photoStore';
import { useAction } from './useAction';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useSession } from './useSession';

const DOWNLOAD_RETRY_DELAY_MS = 15_000;

/** Returns the photo's file once this phone has it. A failed download is retried while online. */
export function usePhotoUri(key: string | undefined): string | undefined {
  const { photoStore } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!key) return;
    const loadPhoto = (): void =>
      void photoStore
        .getState()
        .loadPhoto(key)
        .then(stopRetrying, () => undefined);
    const timer = isOnline ? setInterval(loadPhoto, DOWNLOAD_RETRY_DELAY_MS) : undefined;
    const stopRetrying = (): void => clearInterval(timer);
    loadPhoto();
    return stopRetrying;
  }, [photoStore, key, isOnline]);

  return useStore(photoStore, ({ uris }) => (key ? uris[key] : undefined));
}

export function usePhotoUpload(key: string | undefined): PhotoUpload | undefined {
  return useStore(useSession().photoStore, ({ uploads }) => (key ? uploads[key] : undefined));
}

interface PhotoPicker {
  pickPhoto: () => void;
  isPicking: boolean;
  isAccessDenied: boolean;
  hasFailed: boolean;
  openSettings: () => void;
}

/** `onPicked` is called once the photo is stored on this phone. */
export function usePhotoPicker(onPicked: (photo: Photo) => void): PhotoPicker {
  const { photoLibrary, system } = useServices();
  const { addPhoto } = useSession().photoStore.getState();
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const pick = useAction(async () => {
    const access = await photoLibrary.requestAccess();
    setIsAccessDenied(access === 'denied');
    if (access === 'denied') return;
    const picked = await photoLibrary.pickPhoto();
    if (picked) onPicked(await addPhoto(picked));
  });

  return {
    pickPhoto: pick.run,
    isPicking: pick.isPending,
    isAccessDenied,
    hasFailed: pick.failure !== null,
    openSettings() {
      setIsAccessDenied(false);
      void system.openSettings();
    },
  };
}
