import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { hasLocalChanges, type Draft } from '@/domain/draft';
import { useEvents } from './useEvents';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

const DEBOUNCE_MS = 1500;
const RETRY_INTERVAL_MS = 30_000;

function needsUpload(draft: Draft): boolean {
  return hasLocalChanges(draft) && (draft.isDeleted || !draft.conflict);
}

/** Uploads local changes whenever the phone is online, and takes over changes made elsewhere. */
export function useDraftSync(): void {
  const { draftStore, photoStore, uploadDraft } = useSession();
  const isOnline = useIsOnline();
  const { data: events, isLive } = useEvents();
  const changedDrafts = useStore(
    draftStore,
    useShallow(({ drafts }) => drafts.filter(needsUpload)),
  );

  useEffect(() => {
    if (!events || !isLive) return;
    draftStore.getState().reconcileWith(events);
    const contents = [...events, ...draftStore.getState().drafts.map(({ content }) => content)];
    photoStore
      .getState()
      .removeUnusedPhotos(contents.flatMap(({ photo }) => photo?.key ?? []))
      .catch((error: unknown) => console.warn('Unused photos were not removed', error));
  }, [draftStore, photoStore, events, isLive]);

  useEffect(() => {
    if (!isOnline || changedDrafts.length === 0) return;
    // A draft whose upload fails stays in `changedDrafts`, so the interval retries it.
    const uploadAll = (): void =>
      void Promise.allSettled(changedDrafts.map(({ id }) => uploadDraft(id)));
    const debounceTimer = setTimeout(uploadAll, DEBOUNCE_MS);
    const retryTimer = setInterval(uploadAll, RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
    };
  }, [uploadDraft, isOnline, changedDrafts]);
}
