import { useAction, type Action } from './useAction';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Uploads the draft and then sends that version. A conflict is recorded on the draft instead. */
export function useSendInvitations(draftId: string, onSent: () => void): Action<[]> {
  const { callFunction, system } = useServices();
  const { draftStore, uploadDraft } = useSession();

  return useAction(async () => {
    const draft = await uploadDraft(draftId);
    if (!draft || draft.conflict) return;
    await callFunction('sendInvitations', { eventId: draft.id, version: draft.baseVersion });
    system.playSuccessHaptic();
    onSent();
    draftStore.getState().removeDraft(draft.id);
  });
}
