import BanIcon from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import {
  formatContactAddress,
  listContactAddresses,
  type ContactAddress,
  type DeviceContact,
} from '@/domain/contacts';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useTheme } from '@/hooks/useTheme';

const CHANGE_BUTTON_WIDTH = 72;

interface ContactRowProps {
  contact: DeviceContact;
  selectedAddress: ContactAddress | undefined;
  /** Receives undefined when the contact is deselected. */
  onChange: (address: ContactAddress | undefined) => void;
  onChooseAddress: () => void;
}

function UnreachableContactRow({ contact }: { contact: DeviceContact }): ReactElement {
  const { t } = useTranslation('contacts');
  const { colors } = useTheme();
  const invalidAddress = (contact.phones[0] ?? contact.emails[0])?.value;
  const title = contact.name || invalidAddress;
  const reason = t(invalidAddress ? 'invalidAddress' : 'noAddress');

  return (
    <View
      accessible
      role="checkbox"
      aria-label={`${title}, ${reason}`}
      aria-checked={false}
      aria-disabled
      style={{ backgroundColor: colors.fill }}
    >
      <ListRow
        leading={<Avatar name={contact.name} tone="neutral" />}
        title={title}
        titleColor="textMuted"
        subtitle={reason}
        trailing={<Icon icon={BanIcon} color="inputBorder" size={26} strokeWidth={1.5} />}
      />
    </View>
  );
}

export function ContactRow({
  contact,
  selectedAddress,
  onChange,
  onChooseAddress,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation('contacts');
  const { region } = useDeviceLocale();
  const addresses = listContactAddresses(contact, region);
  const address = selectedAddress ?? addresses[0];
  if (!address) return <UnreachableContactRow contact={contact} />;

  const formattedAddress = formatContactAddress(address, region);
  const isSelected = selectedAddress !== undefined;
  const canChooseAddress = isSelected && addresses.length > 1;

  return (
    <View style={styles.row}>
      <Pressable
        role="checkbox"
        aria-label={[contact.name, formattedAddress].filter(Boolean).join(', ')}
        aria-checked={isSelected}
        shrinksOnPress={false}
        onPress={() => onChange(isSelected ? undefined : address)}
      >
        <ListRow
          leading={<Avatar name={contact.name} />}
          title={contact.name || formattedAddress}
          subtitle={contact.name && formattedAddress}
          trailing={
            <View style={canChooseAddress && styles.afterChangeButton}>
              <CheckMark isChecked={isSelected} />
            </View>
          }
        />
      </Pressable>
      {canChooseAddress && (
        <Button
          label={t('changeAddress')}
          variant="text"
          size="small"
          onPress={onChooseAddress}
          style={styles.changeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  // A button inside the checkbox would be unreachable for screen readers, so it lies over it.
  changeButton: { position: 'absolute', right: 44, width: CHANGE_BUTTON_WIDTH },
  afterChangeButton: { marginLeft: CHANGE_BUTTON_WIDTH },
});
