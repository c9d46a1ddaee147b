import CalendarHeartIcon from 'lucide-react-native/icons/calendar-heart';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactImportSheet } from '@/components/contacts/ContactImportSheet';
import { EarlierEventSheet } from '@/components/guestImport/EarlierEventSheet';
import { ListImportSheet } from '@/components/guestImport/ListImportSheet';
import { MenuList } from '@/components/ui/MenuList';
import { Sheet } from '@/components/ui/Sheet';
import type { NewRecipient, Recipient, RecipientRole } from '@/domain/recipient';
import type { RecipientActions } from '@/hooks/useRecipientActions';
import { showToast } from '@/stores/toastStore';
import { RecipientSheet } from './RecipientSheet';

export type RecipientSource = 'form' | 'contacts' | 'menu' | 'list' | 'earlierEvent';

interface RecipientSheetsProps {
  /** A source to add from, or a recipient to edit. */
  target: RecipientSource | Recipient;
  role: RecipientRole;
  /** The sent event that the list belongs to. */
  eventId?: string;
  actions: RecipientActions;
  onClose: () => void;
}

/** The sheet in which people are added to a list, or one of them is edited. */
export function RecipientSheets({
  target: initialTarget,
  role,
  eventId,
  actions,
  onClose,
}: RecipientSheetsProps): ReactElement {
  const { t } = useTranslation('guests');
  const [target, setTarget] = useState(initialTarget);
  function importRecipients(recipients: NewRecipient[]): void {
    const refusal = actions.addAll(recipients);
    if (refusal) showToast({ message: refusal });
    else onClose();
  }

  switch (target) {
    case 'menu':
      return (
        <Sheet title={t('moreWays')} onClose={onClose}>
          <MenuList
            items={[
              {
                title: t('sources.list'),
                icon: ClipboardListIcon,
                tone: 'turquoise',
                onPress: () => setTarget('list'),
              },
              {
                title: t('sources.earlierEvent'),
                icon: CalendarHeartIcon,
                tone: 'coral',
                onPress: () => setTarget('earlierEvent'),
              },
            ]}
          />
        </Sheet>
      );
    case 'list':
      return <ListImportSheet onImport={importRecipients} onClose={onClose} />;
    case 'earlierEvent':
      return (
        <EarlierEventSheet currentEventId={eventId} onImport={importRecipients} onClose={onClose} />
      );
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
