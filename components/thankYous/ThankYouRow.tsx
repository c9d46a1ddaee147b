import ClockIcon from 'lucide-react-native/icons/clock';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CheckMark } from '@/components/ui/CheckMark';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import type { Guest } from '@/domain/guest';
import { getFamilyName } from '@/domain/partyDay';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { GiftNoteButton } from './GiftNoteButton';

interface ThankYouRowProps {
  guest: Guest;
  /** Whether a card to the guest is scheduled or being sent. */
  isPending: boolean;
  isSelected: boolean;
  onToggle: () => void;
  onEditGift: () => void;
}

export function ThankYouRow({
  guest,
  isPending,
  isSelected,
  onToggle,
  onEditGift,
}: ThankYouRowProps): ReactElement {
  const { t } = useTranslation('thankYous');
  const { region } = useDeviceLocale();
  const isThanked = guest.thankYouCardIds.length > 0;

  return (
    <Row style={styles.row}>
      <Pressable
        role="checkbox"
        aria-label={t('select', { name: getFamilyName(guest, region) })}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isSelected} />
      </Pressable>
      <GiftNoteButton guest={guest} onPress={onEditGift} />
      {isThanked && <Badge label={t('thanked')} tone="success" icon={HeartIcon} />}
      {!isThanked && isPending && <Badge label={t('onItsWay')} tone="primary" icon={ClockIcon} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 14 },
  checkbox: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: 14 },
});
