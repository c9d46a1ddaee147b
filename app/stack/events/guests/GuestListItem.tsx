import PencilIcon from 'lucide-react-native/icons/pencil';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeGuest, GuestRow } from '@/components/guests/GuestRow';
import { ActionButton } from '@/components/ui/ActionControls';
import { Button } from '@/components/ui/Button';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { SPACING } from '@/constants/layout';
import { needsAttention, type Guest } from '@/domain/guest';
import { getDisplayName } from '@/domain/recipient';
import { useCallable } from '@/hooks/useCallable';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useTheme } from '@/hooks/useTheme';
import type { GuestSheetStep } from './GuestSheets';

interface GuestListItemProps {
  guest: Guest;
  expectsReply: boolean;
  canEdit: boolean;
  canRetry: boolean;
  onOpen: (step: GuestSheetStep) => void;
}

function FailedGuestItem({ guest, canRetry, onOpen }: GuestListItemProps): ReactElement {
  const { t } = useTranslation('guests');
  const { colors } = useTheme();
  const { region } = useDeviceLocale();
  const resend = useCallable('updateGuests');
  useFailureToast(resend);
  const { eventId, id: guestId, channel } = guest;
  return (
    <Row style={[styles.failedRow, { backgroundColor: colors.errorTint }]}>
      <Pressable
        aria-label={describeGuest(guest, region)}
        accessibilityHint={t('detailsHint')}
        shrinksOnPress={false}
        onPress={() => onOpen('details')}
        style={styles.summary}
      >
        <GuestRow guest={guest} />
      </Pressable>
      {canRetry &&
        (guest.delivery.status === 'bounced' ? (
          <Button
            label={t('fix')}
            hint={getDisplayName(guest, region)}
            icon={PencilIcon}
            variant="outline"
            size="small"
            onPress={() => onOpen('details')}
          />
        ) : (
          <ActionButton
            action={resend}
            label={t('retry')}
            hint={getDisplayName(guest, region)}
            icon={RotateCwIcon}
            variant="outline"
            size="small"
            onPress={() => resend.run({ action: 'resend', eventId, guestId, channel })}
          />
        ))}
    </Row>
  );
}

export function GuestListItem(props: GuestListItemProps): ReactElement {
  const { t } = useTranslation('guests');
  const { region } = useDeviceLocale();
  const { guest, expectsReply, canEdit, onOpen } = props;
  if (needsAttention(guest)) return <FailedGuestItem {...props} />;
  return (
    <SwipeableRow
      label={describeGuest(guest, region, expectsReply)}
      hint={t('detailsHint')}
      onPress={() => onOpen('details')}
      onEdit={canEdit ? () => onOpen('edit') : undefined}
      onRemove={() => onOpen('remove')}
    >
      <GuestRow guest={guest} expectsReply={expectsReply} />
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({ failedRow: { paddingRight: SPACING.md }, summary: { flex: 1 } });
