import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CHANNEL_ICONS } from '@/components/guests/channelIcons';
import { IconTile } from '@/components/ui/IconTile';
import { RadioList } from '@/components/ui/RadioList';
import { Sheet } from '@/components/ui/Sheet';
import { formatContactAddress, listContactAddresses, type ContactAddress } from '@/domain/contacts';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import type { ContactSelection } from './SelectionChips';

interface AddressSheetProps {
  selection: ContactSelection;
  onSelect: (address: ContactAddress | undefined) => void;
  onClose: () => void;
}

/** Lets the host choose among a contact's email addresses and numbers. */
export function AddressSheet({ selection, onSelect, onClose }: AddressSheetProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { region } = useDeviceLocale();
  const addresses = listContactAddresses(selection.contact, region);

  return (
    <Sheet title={t('chooseAddress')} onClose={onClose}>
      <RadioList
        options={addresses.map((address) => ({
          value: address.value,
          title: formatContactAddress(address, region),
          subtitle: [t(`common:channels.${address.channel}`), address.label]
            .filter(Boolean)
            .join(' · '),
          leading: <IconTile {...CHANNEL_ICONS[address.channel]} />,
        }))}
        value={selection.address.value}
        onChange={(value) => onSelect(addresses.find((address) => address.value === value))}
      />
    </Sheet>
  );
}
