import type { ReactElement } from 'react';
import { ContactImportSheet } from '@/components/contacts/ContactImportSheet';
import type { NewRecipient, Recipient, RecipientRole } from '@/domain/recipient';
import type { RecipientActions } from '@/hooks/useRecipientActions';
import { showToast } from '@/stores/toastStore';
import { RecipientSheet } from './RecipientSheet';

export type RecipientSource = 'form' | 'contacts';

interface RecipientSheetsProps {
  /** A source to add from, or a recipient to edit. */
  target: RecipientSource | Recipient;
  role: RecipientRole;
  actions: RecipientActions;
  onClose: () => void;
}

/** The sheet in which people are added to a list, or one of them is edited. */
export function RecipientSheets({
  target,
  role,
  actions,
  onClose,
}: RecipientSheetsProps): ReactElement {
  function importRecipients(recipients: NewRecipient[]): void {
    const refusal = actions.addAll(recipients);
    if (refusal) showToast({ message: refusal });
    else onClose();
  }

  switch (target) {
    case 'contacts':
      return <ContactImportSheet role={role} onImport={importRecipients} onClose={onClose} />;
    case 'form':
      return (
        <RecipientSheet
          role={role}
          onSave={(values) => actions.addAll([values])}
          onClose={onClose}
        />
      );
    default:
      return (
        <RecipientSheet
          role={role}
          recipient={target}
          onRemove={() => {
            onClose();
            actions.remove(target);
          }}
          onClose={onClose}
          onSave={(values) => {
            actions.replace({ ...values, id: target.id });
            return null;
          }}
        />
      );
  }
}
