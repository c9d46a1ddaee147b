import GiftIcon from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconLabel } from '@/components/ui/IconLabel';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import type { Guest } from '@/domain/guest';
import { getFamilyName } from '@/domain/partyDay';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

/** Shows a host's private note of a guest's gift, or invites one. */
export function GiftNoteButton({
  guest,
  onPress,
}: {
  guest: Guest;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('thankYous');
  const { region } = useDeviceLocale();
  const label = guest.giftNote || t('addGift');

  return (
    <Pressable
      aria-label={`${t('giftLabel', { name: getFamilyName(guest, region) })}, ${label}`}
      shrinksOnPress={false}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="headline" numberOfLines={2}>
        {getFamilyName(guest, region)}
        {guest.answers.childNames !== '' && (
          <Text variant="footnote" color="textMuted">
            {' '}
            · {guest.name}
          </Text>
        )}
      </Text>
      <IconLabel icon={GiftIcon} label={label} color={guest.giftNote ? 'orange' : 'primary'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingVertical: 10,
  },
});
