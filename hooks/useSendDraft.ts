import type { CallFunction } from '@/services/services';
import { useAction, type Action } from './useAction';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Uploads the draft and then sends that version. A conflict is recorded on the draft instead. */
export function useSendDraft(
  draftId: string,
  sendVersion: (callFunction: CallFunction, version: number) => Promise<unknown>,
  onSent: () => void,
): Action<[]> {
  const { callFunction, system } = useServices();
  const { draftStore, uploadDraft } = useSession();
  return useAction(async () => {
    const draft = await uploadDraft(draftId);
    if (!draft || draft.conflict) return;
    await sendVersion(callFunction, draft.baseVersion);
    system.playSuccessHaptic();
    onSent();
    draftStore.getState().removeDraft(draft.id);
  });
}

export function useSendTest(draftId: string, onSent: () => void): Action<[]> {
  const { callFunction } = useServices();
  const { uploadDraft } = useSession();
  return useAction(async () => {
    const draft = await uploadDraft(draftId);
    if (!draft || draft.conflict) return;
    await callFunction('sendTest', { draftId, kind: draft.content.kind });
    onSent();
  });
}
