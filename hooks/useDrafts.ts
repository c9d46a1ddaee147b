import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Design } from '@/domain/design';
import { createEmptyContent, listVisibleDrafts, type Draft } from '@/domain/draft';
import type { ContentChanges, ItemContent } from '@/domain/item';
import { getFirstName } from '@/domain/personNames';
import type { Recipient } from '@/domain/recipient';
import { useSignedInUser } from './useAccount';
import { useDeviceLocale } from './useDeviceLocale';
import { useLiveItems } from './useItems';
import { useSession } from './useSession';

export function useVisibleDrafts(): Draft[] {
  return useStore(
    useSession().draftStore,
    useShallow(({ drafts }) => listVisibleDrafts(drafts)),
  );
}

export function useDraft(draftId: string): Draft | undefined {
  return useStore(useSession().draftStore, ({ drafts }) =>
    drafts.find(({ id, isDeleted }) => id === draftId && !isDeleted),
  );
}

export function useHasSaveFailed(): boolean {
  return useStore(useSession().draftStore, (state) => state.hasSaveFailed);
}

/** Returns a function that gives the content with which a draft of a design starts. */
export function useEmptyContent(): (design: Design) => ItemContent {
  const { timeZone } = useDeviceLocale();
  const name = getFirstName(useSignedInUser().displayName);
  return (design) => createEmptyContent(design, { name, timeZone });
}

interface DraftActions {
  /** Returns the id of a new draft, which is kept only if it is edited. */
  createDraft: (content: ItemContent) => string;
  /** Returns the id of a new draft, which is kept even if it is never edited. */
  createFilledDraft: (content: ItemContent, guests: Recipient[]) => string;
  changeContent: (draftId: string, changes: ContentChanges) => void;
  changeGuests: (draftId: string, guests: Recipient[]) => void;
  deleteDraft: (draftId: string) => void;
}

export function useDraftActions(): DraftActions {
  const { createDraft, editDraft } = useSession().draftStore.getState();
  return {
    createDraft,
    createFilledDraft(content, guests) {
      const draftId = createDraft(content);
      editDraft(draftId, () => ({ guests }));
      return draftId;
    },
    changeContent: (draftId, changes) =>
      editDraft(draftId, ({ content }) => ({ content: { ...content, ...changes } })),
    changeGuests: (draftId, guests) => editDraft(draftId, () => ({ guests })),
    deleteDraft: (draftId) => editDraft(draftId, () => ({ isDeleted: true })),
  };
}

interface ConflictActions {
  discardLocalChanges: () => void;
  /** Returns the new draft's id. */
  keepAsNewDraft: () => string;
}

export function useConflictActions({ id, content, guests }: Draft): ConflictActions {
  const { removeDraft, reconcileWith } = useSession().draftStore.getState();
  const { createFilledDraft } = useDraftActions();
  const items = useLiveItems();

  function discardLocalChanges(): void {
    removeDraft(id);
    if (items) reconcileWith(items);
  }

  function keepAsNewDraft(): string {
    const newId = createFilledDraft(content, guests);
    discardLocalChanges();
    return newId;
  }

  return { discardLocalChanges, keepAsNewDraft };
}
