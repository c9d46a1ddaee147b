import { draftConflictSchema, hasLocalChanges, type Draft } from '@/domain/draft';
import { getRefusalReason } from '@/domain/refusal';
import type { CallFunction } from '@/services/services';
import type { DraftStore } from './draftStore';

/**
 * Sends a draft's local changes, if it has any, after every earlier upload has settled. Resolves to
 * the draft as it then is.
 */
export type UploadDraft = (draftId: string) => Promise<Draft | undefined>;

export function createDraftUploader(store: DraftStore, callFunction: CallFunction): UploadDraft {
  const { recordUpload, removeDraft } = store.getState();
  let lastUpload: Promise<unknown> = Promise.resolve();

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
      await callFunction('deleteDraft', { eventId: id });
      removeDraft(id);
    } else {
      const { version } = await callFunction('uploadDraft', {
        eventId: id,
        baseVersion,
        revision,
        content,
        guests,
      });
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

  return (draftId) => {
    const upload = lastUpload.then(() => uploadDraft(draftId));
    lastUpload = Promise.allSettled([upload]);
    return upload;
  };
}
