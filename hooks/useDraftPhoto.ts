import type { Draft } from '@/domain/draft';
import type { Photo } from '@/domain/photo';
import { useAction, type Action } from './useAction';
import { useDraftActions } from './useDrafts';
import { useIsOnline } from './useIsOnline';
import { useStoredItem } from './useItems';
import { useSession } from './useSession';

interface DraftPhoto {
  /** Whether the draft has a photo that the server's copy does not have yet. */
  isNew: boolean;
  changePhoto: (photo: Photo | null) => void;
}

export function useDraftPhoto({ id, content }: Draft): DraftPhoto {
  const { uploadDraft } = useSession();
  const { changeContent } = useDraftActions();
  const isOnline = useIsOnline();
  const storedKey = useStoredItem(id)?.photo?.key;

  return {
    isNew: content.photo !== null && content.photo.key !== storedKey,
    changePhoto(photo) {
      changeContent(id, { photo });
      // A new photo skips the debounce. Its failure is reported through the photo store.
      if (isOnline && photo && photo.key !== content.photo?.key)
        void Promise.allSettled([uploadDraft(id)]);
    },
  };
}

export function useRetryUpload(draftId: string): Action<[]> {
  const { uploadDraft } = useSession();
  return useAction(() => uploadDraft(draftId));
}
