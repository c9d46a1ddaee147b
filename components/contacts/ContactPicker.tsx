import BookUserIcon from 'lucide-react-native/icons/book-user';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchableList } from '@/components/guests/SearchableList';
import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { Message } from '@/components/ui/Message';
import { GUTTER, SPACING } from '@/constants/layout';
import {
  convertContact,
  searchContacts,
  type ContactAddress,
  type SearchableContact,
} from '@/domain/contacts';
import type { NewRecipient, RecipientRole } from '@/domain/recipient';
import { useIsKeyboardVisible } from '@/hooks/useBottomInset';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { AddressSheet } from './AddressSheet';
import { ContactRow } from './ContactRow';
import { SelectionChips, type ContactSelection } from './SelectionChips';

interface ContactPickerProps {
  role: RecipientRole;
  contacts: SearchableContact[];
  selections: ContactSelection[];
  onChangeSelections: (selections: ContactSelection[]) => void;
  /** Given when the user has shared only some of their contacts. */
  onExtendAccess?: () => void;
  onImport: (recipients: NewRecipient[]) => void;
}

/** The App Store's guidelines forbid a "select all" control and a preselection here. */
export function ContactPicker({
  role,
  contacts,
  selections,
  onChangeSelections,
  onExtendAccess,
  onImport,
}: ContactPickerProps): ReactElement {
  const { t } = useTranslation('contacts');
  const { region } = useDeviceLocale();
  const isSearching = useIsKeyboardVisible();
  const [editedSelection, setEditedSelection] = useState<ContactSelection>();

  function setAddress(contact: SearchableContact, address: ContactAddress | undefined): void {
    const otherSelections = selections.filter((selection) => selection.contact.id !== contact.id);
    onChangeSelections(address ? [...otherSelections, { contact, address }] : otherSelections);
    setEditedSelection(undefined);
  }

  function renderRow(contact: SearchableContact): ReactElement {
    const selection = selections.find((candidate) => candidate.contact.id === contact.id);
    return (
      <ContactRow
        contact={contact}
        selectedAddress={selection?.address}
        onChange={(address) => setAddress(contact, address)}
        onChooseAddress={() => setEditedSelection(selection)}
      />
    );
  }

  return (
    <>
      {onExtendAccess && !isSearching && (
        <View style={styles.banner}>
          <Banner tone="primary" icon={BookUserIcon} message={t('limited.message')}>
            <Button
              label={t('limited.extend')}
              variant="text"
              size="small"
              onPress={onExtendAccess}
            />
          </Banner>
        </View>
      )}
      <SearchableList
        findItems={(query) => searchContacts(contacts, query)}
        renderRow={renderRow}
        header={
          contacts.length > 0 && (
            <SelectionChips
              selections={selections}
              onRemove={(contact) => setAddress(contact, undefined)}
            />
          )
        }
        emptyState={
          <Message icon={BookUserIcon} title={t('empty.title')} message={t('empty.message')} />
        }
      />
      <ActionBar hasSurface>
        {!isSearching && (
          <View style={styles.privacy}>
            <IconLabel icon={ShieldCheckIcon} label={t('privacy')} />
          </View>
        )}
        <Button
          label={t(`add.${role}`, { count: selections.length })}
          isDisabled={selections.length === 0}
          onPress={() =>
            onImport(
              selections.map(({ contact, address }) => convertContact(contact, address, region)),
            )
          }
        />
      </ActionBar>
      {editedSelection && (
        <AddressSheet
          selection={editedSelection}
          onSelect={(address) => setAddress(editedSelection.contact, address)}
          onClose={() => setEditedSelection(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  privacy: { alignItems: 'center' },
});
