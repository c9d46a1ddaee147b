import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHANNEL_ICONS } from '@/components/guests/channelIcons';
import { CheckMark } from '@/components/ui/CheckMark';
import { IconTile } from '@/components/ui/IconTile';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet } from '@/components/ui/Sheet';
import { formatContactAddress, listContactAddresses, type ContactAddress } from '@/domain/contacts';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import type { ContactSelection } from './SelectionChips';

interface AddressSheetProps {
  selection: ContactSelection;
  onSelect: (address: ContactAddress) => void;
  onClose: () => void;
}

/** Lets the host choose among a contact's email addresses and numbers. */
export function AddressSheet({ selection, onSelect, onClose }: AddressSheetProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { region } = useDeviceLocale();
  const addresses = listContactAddresses(selection.contact, region);

  return (
    <Sheet title={t('chooseAddress')} onClose={onClose}>
      <View role="radiogroup">
        {addresses.map((address, index) => {
          const title = formatContactAddress(address, region);
          const subtitle = [t(`common:channels.${address.channel}`), address.label]
            .filter(Boolean)
            .join(' · ');
          const isSelected = address.value === selection.address.value;
          return (
            <ListCell key={address.value} index={index} itemCount={addresses.length}>
              <Pressable
                role="radio"
                aria-label={`${title}, ${subtitle}`}
                aria-checked={isSelected}
                shrinksOnPress={false}
                onPress={() => onSelect(address)}
              >
                <ListRow
                  leading={<IconTile {...CHANNEL_ICONS[address.channel]} />}
                  title={title}
                  subtitle={subtitle}
                  trailing={<CheckMark isChecked={isSelected} />}
                />
              </Pressable>
            </ListCell>
          );
        })}
      </View>
    </Sheet>
  );
}
