import { draftConflictSchema, hasLocalChanges, type Draft } from '@/domain/draft';
import { getRefusalReason } from '@/domain/refusal';
import type { CallFunction } from '@/services/services';
import type { DraftStore } from './draftStore';
import { sendWithPhoto } from './sendWithPhoto';

/**
 * Sends a draft's local changes, if it has any, after its earlier upload has settled. Resolves to
 * the draft as it then is.
 */
export type UploadDraft = (draftId: string) => Promise<Draft | undefined>;

export function createDraftUploader(
  store: DraftStore,
  callFunction: CallFunction,
  uploadPhoto: (key: string) => Promise<void>,
): UploadDraft {
  const { recordUpload, removeDraft } = store.getState();
  const lastUploads = new Map<string, Promise<unknown>>();
  const waitingUploads = new Map<string, Promise<Draft | undefined>>();

  function findDraft(draftId: string): Draft | undefined {
    return store.getState().drafts.find(({ id }) => id === draftId);
  }

  async function sendChanges({
    id,
    isDeleted,
    baseVersion,
    revision,
    content,
    guests,
  }: Draft): Promise<void> {
    if (isDeleted) {
      await callFunction('deleteDraft', { draftId: id, kind: content.kind });
      removeDraft(id);
    } else {
      const { version } = await sendWithPhoto(
        () => callFunction('uploadDraft', { draftId: id, baseVersion, revision, content, guests }),
        content.photo,
        uploadPhoto,
      );
      recordUpload(id, { baseVersion: version, uploadedEditCount: revision.editCount });
    }
  }

  async function uploadDraft(draftId: string): Promise<Draft | undefined> {
    const draft = findDraft(draftId);
    if (!draft || !hasLocalChanges(draft)) return draft;
    try {
      await sendChanges(draft);
    } catch (error) {
      const conflict = draftConflictSchema.safeParse(getRefusalReason(error));
      if (!conflict.success) throw error;
      if (draft.isDeleted) removeDraft(draftId);
      else recordUpload(draftId, { conflict: conflict.data });
    }
    return findDraft(draftId);
  }

  function enqueueUpload(draftId: string): Promise<Draft | undefined> {
    const upload = Promise.allSettled([lastUploads.get(draftId)]).then(() => {
      waitingUploads.delete(draftId);
      return uploadDraft(draftId);
    });
    lastUploads.set(draftId, upload);
    waitingUploads.set(draftId, upload);
    return upload;
  }

  // Callers share an upload that has not started, so retries do not accumulate behind a slow photo.
  return (draftId) => waitingUploads.get(draftId) ?? enqueueUpload(draftId);
}
