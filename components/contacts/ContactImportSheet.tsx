import BookUserIcon from 'lucide-react-native/icons/book-user';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveConfirmation } from '@/app/navigation/LeaveConfirmation';
import type { MainScreenProps } from '@/app/navigation/routes';
import { ContactPicker } from '@/components/contacts/ContactPicker';
import type { ContactSelection } from '@/components/contacts/SelectionChips';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { NewRecipient } from '@/domain/recipientForm';
import { useContacts } from '@/hooks/useContacts';
import { useDraftGuests } from '@/hooks/useDraftGuests';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import { DraftGate } from './DraftGate';

type ScreenProps = MainScreenProps<'ImportContacts'>;

function ImportContacts({ navigation, route }: ScreenProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { system } = useServices();
  const { state, retry, extendAccess } = useContacts();
  const { addGuests } = useDraftGuests(route.params.draftId);
  const [selections, setSelections] = useState<ContactSelection[]>([]);
  const [isImported, setIsImported] = useState(false);

  // It closes after a render, by which time leaving needs no confirmation.
  useEffect(() => {
    if (isImported) navigation.goBack();
  }, [isImported, navigation]);

  function importGuests(guests: NewRecipient[]): void {
    const refusal = addGuests(guests);
    if (refusal) showToast({ message: refusal });
    else setIsImported(true);
  }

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
            <Button label={t('typeInstead')} variant="text" onPress={() => navigation.goBack()} />
          </Message>
        </ScrollBody>
      );
    default:
      return (
        <>
          <ContactPicker
            selections={selections}
            onChangeSelections={setSelections}
            contacts={state.contacts}
            onExtendAccess={state.status === 'limited' ? extendAccess : undefined}
            onImport={importGuests}
          />
          <LeaveConfirmation
            isRequired={selections.length > 0 && !isImported}
            {...t('leave', { returnObjects: true })}
          />
        </>
      );
  }
}

export function ImportContactsScreen(props: ScreenProps): ReactElement {
  const { t } = useTranslation('contacts');
  return (
    <DraftGate draftId={props.route.params.draftId}>
      {({ content }) => (
        <>
          <ScreenHeader
            title={t('title')}
            subtitle={content.title}
            exitKind="close"
            onExit={() => props.navigation.goBack()}
          />
          <ImportContacts {...props} />
        </>
      )}
    </DraftGate>
  );
}
