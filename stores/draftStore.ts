import { createStore, type StoreApi } from 'zustand';
import { createUneditedDraft, reconcileDrafts, type Draft } from '@/domain/draft';
import type { ItemContent, ItemDocument } from '@/domain/item';
import { getCurrentInstant } from '@/domain/primitives';
import { createId } from '@/services/device/createId';

type Edit = Partial<Pick<Draft, 'content' | 'guests' | 'isDeleted'>>;
type UploadResult = Partial<Pick<Draft, 'baseVersion' | 'uploadedEditCount' | 'conflict'>>;

interface DraftState {
  drafts: Draft[];
  /** Whether the latest write to the phone's storage failed. */
  hasSaveFailed: boolean;
  /** Returns the new draft's id. */
  createDraft: (content: ItemContent) => string;
  /** Applies a change that the host made, which then needs an upload. */
  editDraft: (draftId: string, getEdit: (draft: Draft) => Edit) => void;
  recordUpload: (draftId: string, result: UploadResult) => void;
  /** Removes this phone's copy only. */
  removeDraft: (draftId: string) => void;
  reconcileWith: (items: ItemDocument[]) => void;
}

export type DraftStore = StoreApi<DraftState>;

export function createDraftStore(initialDrafts: Draft[]): DraftStore {
  return createStore<DraftState>((set) => {
    function updateDraft(draftId: string, getChanges: (draft: Draft) => Partial<Draft>): void {
      set(({ drafts }) => ({
        drafts: drafts.map((draft) =>
          draft.id === draftId ? { ...draft, ...getChanges(draft) } : draft,
        ),
      }));
    }

    return {
      drafts: initialDrafts,
      hasSaveFailed: false,

      createDraft(content) {
        const draft = createUneditedDraft(content, getCurrentInstant(), createId);
        set(({ drafts }) => ({ drafts: [...drafts, draft] }));
        return draft.id;
      },

      editDraft: (draftId, getEdit) =>
        updateDraft(draftId, (draft) => ({
          ...getEdit(draft),
          revision: { ...draft.revision, editCount: draft.revision.editCount + 1 },
          updatedAt: getCurrentInstant(),
        })),

      recordUpload: (draftId, result) => updateDraft(draftId, () => result),

      removeDraft: (draftId) =>
        set(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) })),

      reconcileWith: (items) =>
        set(({ drafts }) => ({ drafts: reconcileDrafts(drafts, items, createId) })),
    };
  });
}
