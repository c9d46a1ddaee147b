import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveConfirmation } from '@/app/navigation/LeaveConfirmation';
import { cardContentSchema, type CardContent, type SubmittedCard } from '@/domain/card';
import { isSameContent, type ContentChanges } from '@/domain/item';
import type { Recipient } from '@/domain/recipient';
import type { ActionState } from '@/hooks/useAction';
import { useSaveCard } from '@/hooks/useCards';
import { useRestorableState } from '@/hooks/useRestorableState';
import { showToast } from '@/stores/toastStore';

interface CardEdits {
  /** The card as it is now, with this screen's edits applied. */
  content: CardContent;
  recipients: Recipient[];
  hasChanges: boolean;
  save: ActionState & { run: () => void };
  /** Closes the screen once the edits are saved, and asks before it closes earlier. */
  leaveConfirmation: ReactElement;
  changeContent: (changes: ContentChanges) => void;
  changeRecipients: (recipients: Recipient[]) => void;
}

/** Omits `photo`, because the file of an unsaved photo is removed at the next launch. */
const storedChangesSchema = cardContentSchema.omit({ kind: true, photo: true }).partial();

/** Holds the unsaved edits of a scheduled card. */
export function useCardEdits(card: SubmittedCard, designId = card.designId): CardEdits {
  const { t } = useTranslation('editor', { keyPrefix: 'sentEvent' });
  const [changes, setChanges] = useRestorableState<ContentChanges>(
    `cards/${card.id}/${useRoute().name}`,
    storedChangesSchema,
    {},
  );
  const [editedRecipients, changeRecipients] = useState<Recipient[]>();
  const [isSaved, setIsSaved] = useState(false);
  const save = useSaveCard(card, () => {
    showToast({ message: t('saved') });
    setIsSaved(true);
  });
  const content = { ...cardContentSchema.parse(card), ...changes, designId };
  const recipients = editedRecipients ?? card.recipients;
  const hasChanges = editedRecipients !== undefined || !isSameContent(content, card);

  return {
    content,
    recipients,
    hasChanges,
    changeRecipients,
    save: { ...save, run: () => save.run(content, recipients) },
    leaveConfirmation: (
      <LeaveConfirmation
        hasChanges={hasChanges}
        isDone={isSaved}
        {...t('leave', { returnObjects: true })}
      />
    ),
    changeContent: (newChanges) => setChanges((earlier) => ({ ...earlier, ...newChanges })),
  };
}
