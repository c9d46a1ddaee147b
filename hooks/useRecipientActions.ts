import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import { getDisplayName, type Recipient } from '@/domain/recipient';
import type { NewRecipient } from '@/domain/recipientForm';
import { addRecipients, replaceRecipient, type MergeResult } from '@/domain/recipientMerging';
import { createId } from '@/services/device/createId';
import { showToast } from '@/stores/toastStore';
import { useDeviceLocale } from './useDeviceLocale';
import { useSession } from './useSession';

interface DraftGuestActions {
  /** Returns a message for the host, and adds no one, if the list would exceed its limit. */
  addGuests: (guests: NewRecipient[]) => string | null;
  replaceGuest: (guest: Recipient) => void;
  removeGuest: (guest: Recipient) => void;
}

export function useDraftGuests(draftId: string): DraftGuestActions {
  const { t } = useTranslation(['guests', 'common']);
  const { draftStore } = useSession();
  const { region } = useDeviceLocale();

  function getGuests(): Recipient[] {
    return draftStore.getState().drafts.find(({ id }) => id === draftId)?.guests ?? [];
  }

  function saveGuests({ recipients, mergedCount }: MergeResult): void {
    draftStore.getState().editDraft(draftId, () => ({ guests: recipients }));
    if (mergedCount > 0) showToast({ message: t('merged', { count: mergedCount }) });
  }

  function addGuests(guests: NewRecipient[]): string | null {
    const result = addRecipients(
      getGuests(),
      guests.map((guest) => ({ ...guest, id: createId() })),
    );
    const excessCount = result.recipients.length - LIMITS.guestsPerEvent;
    if (excessCount > 0)
      return t('overLimit', { count: excessCount, limit: LIMITS.guestsPerEvent });
    saveGuests(result);
    return null;
  }

  function restoreGuest(guest: Recipient): void {
    const message = addGuests([guest]);
    if (message) showToast({ message });
  }

  function removeGuest(guest: Recipient): void {
    saveGuests({ recipients: getGuests().filter(({ id }) => id !== guest.id), mergedCount: 0 });
    showToast({
      message: t('removed', { name: getDisplayName(guest, region) }),
      action: { label: t('common:undo'), onPress: () => restoreGuest(guest) },
    });
  }

  return {
    addGuests,
    removeGuest,
    replaceGuest: (guest) => saveGuests(replaceRecipient(getGuests(), guest)),
  };
}
