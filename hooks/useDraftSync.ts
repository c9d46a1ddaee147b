import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { hasLocalChanges, type Draft } from '@/domain/draft';
import { MINUTE_MS } from '@/domain/primitives';
import { useIsOnline } from './useIsOnline';
import { useLiveItems } from './useItems';
import { useSession } from './useSession';

const DEBOUNCE_MS = 1500;
/** A retry can include a photo of several megabytes, so the delay grows quickly. */
const BACKOFF_FACTOR = 4;
const MAX_DELAY_MS = 30 * MINUTE_MS;

function needsUpload(draft: Draft): boolean {
  return hasLocalChanges(draft) && (draft.isDeleted || !draft.conflict);
}

/** Uploads local changes whenever the phone is online, and takes over changes made elsewhere. */
export function useDraftSync(): void {
  const { draftStore, uploadDraft } = useSession();
  const isOnline = useIsOnline();
  const items = useLiveItems();
  const changedDrafts = useStore(
    draftStore,
    useShallow(({ drafts }) => drafts.filter(needsUpload)),
  );

  useEffect(() => {
    if (items) draftStore.getState().reconcileWith(items);
  }, [draftStore, items]);

  useEffect(() => {
    if (!isOnline || changedDrafts.length === 0) return;
    let timer: ReturnType<typeof setTimeout>;

    // A successful upload changes `changedDrafts`, which cancels the retry.
    function scheduleUploads(delayMs: number): void {
      timer = setTimeout(() => {
        void Promise.allSettled(changedDrafts.map(({ id }) => uploadDraft(id)));
        scheduleUploads(Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS));
      }, delayMs);
    }

    scheduleUploads(DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [uploadDraft, isOnline, changedDrafts]);
}
