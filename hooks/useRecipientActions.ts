import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName, type NewRecipient, type Recipient } from '@/domain/recipient';
import { addRecipients, replaceRecipient, type MergeResult } from '@/domain/recipientMerging';
import { createId } from '@/services/device/createId';
import { showToast } from '@/stores/toastStore';
import { useDeviceLocale } from './useDeviceLocale';

export interface RecipientListState {
  recipients: Recipient[];
  /** The number of recipients that the list has room for. */
  capacity: number;
  /** Explains `capacity`, as in "An event can have up to 500 guests." */
  limitMessage: string;
  onChange: (recipients: Recipient[]) => void;
}

export interface RecipientActions {
  /** Returns a message for the user, and adds no one, if the list would exceed its capacity. */
  addAll: (recipients: NewRecipient[]) => string | null;
  replace: (recipient: Recipient) => void;
  remove: (recipient: Recipient) => void;
}

/** Edits a list of people who have not been contacted yet. */
export function useRecipientActions(list: RecipientListState): RecipientActions {
  const { t } = useTranslation(['guests', 'common']);
  const { region } = useDeviceLocale();
  // A toast's undo runs after later renders, and must see their list.
  const latestList = useRef(list);
  useEffect(() => {
    latestList.current = list;
  });

  function saveResult({ recipients, mergedCount }: MergeResult): void {
    latestList.current.onChange(recipients);
    if (mergedCount > 0) showToast({ message: t('merged', { count: mergedCount }) });
  }

  function addAll(additions: NewRecipient[]): string | null {
    const { recipients, capacity, limitMessage } = latestList.current;
    const result = addRecipients(
      recipients,
      additions.map((addition) => ({ id: createId(), ...addition })),
    );
    const excessCount = result.recipients.length - capacity;
    if (excessCount > 0) return t('overLimit', { count: excessCount, limitMessage });
    saveResult(result);
    return null;
  }

  function restore(recipient: Recipient): void {
    const message = addAll([recipient]);
    if (message) showToast({ message });
  }

  function remove(recipient: Recipient): void {
    list.onChange(list.recipients.filter(({ id }) => id !== recipient.id));
    showToast({
      message: t('removed', { name: getDisplayName(recipient, region) }),
      action: { label: t('common:undo'), onPress: () => restore(recipient) },
    });
  }

  return {
    addAll,
    remove,
    replace: (recipient) => saveResult(replaceRecipient(list.recipients, recipient)),
  };
}
