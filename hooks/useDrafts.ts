import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { listVisibleDrafts, type Draft } from '@/domain/draft';
import type { EventContent } from '@/domain/event';
import { getFirstName } from '@/domain/personNames';
import type { Recipient } from '@/domain/recipient';
import { useSignedInUser } from './useAccount';
import { useDeviceLocale } from './useDeviceLocale';
import { useEvents } from './useEvents';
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

/** Returns a function that starts a draft from a design and returns the draft's id. */
export function useCreateDraft(): (designId: string) => string {
  const { createDraft } = useSession().draftStore.getState();
  const { timeZone } = useDeviceLocale();
  const hostName = getFirstName(useSignedInUser().displayName);
  return (designId) => createDraft({ designId, hostName, timeZone });
}

interface DraftActions {
  changeContent: (draftId: string, changes: Partial<EventContent>) => void;
  changeGuests: (draftId: string, guests: Recipient[]) => void;
  deleteDraft: (draftId: string) => void;
}

export function useDraftActions(): DraftActions {
  const { editDraft } = useSession().draftStore.getState();
  return {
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
  const { createDraft, editDraft, removeDraft, reconcileWith } = useSession().draftStore.getState();
  const events = useEvents();

  function discardLocalChanges(): void {
    removeDraft(id);
    if (events.data && events.isLive) reconcileWith(events.data);
  }

  function keepAsNewDraft(): string {
    const newId = createDraft(content);
    editDraft(newId, () => ({ content, guests }));
    discardLocalChanges();
    return newId;
  }

  return { discardLocalChanges, keepAsNewDraft };
}
