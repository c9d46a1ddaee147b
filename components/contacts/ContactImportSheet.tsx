import BookUserIcon from 'lucide-react-native/icons/book-user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Message } from '@/components/ui/Message';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { NewRecipient, RecipientRole } from '@/domain/recipient';
import { useContacts } from '@/hooks/useContacts';
import { useServices } from '@/hooks/useServices';
import { ContactPicker } from './ContactPicker';
import type { ContactSelection } from './SelectionChips';

interface ContactImportSheetProps {
  role: RecipientRole;
  onImport: (recipients: NewRecipient[]) => void;
  onClose: () => void;
}

/** Asks for access to the address book, and lets the user tick people in it. */
export function ContactImportSheet({
  role,
  onImport,
  onClose,
}: ContactImportSheetProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { system } = useServices();
  const { state, retry, extendAccess } = useContacts();
  const [selections, setSelections] = useState<ContactSelection[]>([]);

  function renderContent(): ReactElement {
    switch (state.status) {
      case 'loading':
        return (
          <ScrollBody>
            <PeopleSkeleton />
          </ScrollBody>
        );
      case 'denied':
      case 'failed':
        return (
          <ScrollBody>
            <Message
              icon={BookUserIcon}
              title={t(`${state.status}.title`)}
              message={t(`${state.status}.message`)}
            >
              {state.status === 'denied' ? (
                <Button label={t('openSettings')} onPress={() => void system.openSettings()} />
              ) : (
                <Button label={t('common:retry')} onPress={retry} />
              )}
              <Button label={t('typeInstead')} variant="text" onPress={onClose} />
            </Message>
          </ScrollBody>
        );
      default:
        return (
          <ContactPicker
            role={role}
            selections={selections}
            onChangeSelections={setSelections}
            contacts={state.contacts}
            onExtendAccess={state.status === 'limited' ? extendAccess : undefined}
            onImport={onImport}
          />
        );
    }
  }

  return (
    <FormSheet
      title={t('title')}
      discardTitle={t('discardTitle')}
      isFullHeight
      hasChanges={selections.length > 0}
      onClose={onClose}
    >
      {renderContent()}
    </FormSheet>
  );
}
