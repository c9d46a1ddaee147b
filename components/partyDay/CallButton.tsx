import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { Guest } from '@/domain/guest';
import { getPhoneForDay } from '@/domain/partyDay';
import { getDisplayName } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useLinks } from '@/hooks/useLinks';

export function CallButton({
  guest,
  variant = 'tint',
}: {
  guest: Guest;
  variant?: 'tint' | 'error';
}): ReactElement | null {
  const { t } = useTranslation('partyDay');
  const { openUrl } = useLinks();
  const { region } = useDeviceLocale();
  const phone = getPhoneForDay(guest);
  if (!phone) return null;

  return (
    <IconButton
      label={t('call', { name: getDisplayName(guest, region) })}
      icon={PhoneIcon}
      variant={variant}
      onPress={() => openUrl(`tel:${phone}`)}
    />
  );
}
