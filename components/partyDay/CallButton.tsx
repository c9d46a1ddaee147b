import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { RADII, SIZES } from '@/constants/layout';
import type { Guest } from '@/domain/guest';
import { getPhoneForDay } from '@/domain/partyDay';
import { getDisplayName } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useLinks } from '@/hooks/useLinks';
import { useTheme } from '@/hooks/useTheme';

export function CallButton({
  guest,
  tone = 'primary',
}: {
  guest: Guest;
  tone?: 'primary' | 'error';
}): ReactElement | null {
  const { t } = useTranslation('partyDay');
  const { colors } = useTheme();
  const { openUrl } = useLinks();
  const { region } = useDeviceLocale();
  const phone = getPhoneForDay(guest);
  if (!phone) return null;

  return (
    <Pressable
      aria-label={t('call', { name: getDisplayName(guest, region) })}
      onPress={() => openUrl(`tel:${phone}`)}
      style={[
        styles.button,
        { backgroundColor: tone === 'error' ? colors.surface : colors.primaryTint },
      ]}
    >
      <Icon icon={PhoneIcon} color={tone} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
