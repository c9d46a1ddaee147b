import ClockIcon from 'lucide-react-native/icons/clock';
import SendIcon from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NoteField } from '@/components/send/NoteField';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { isReachable, listAudience, type Audience, type Guest } from '@/domain/guest';
import { toggleItem } from '@/domain/toggleItem';
import { usePendingArrivalMarks } from '@/hooks/useArrivals';
import { useCallable } from '@/hooks/useCallable';
import { useRequestId } from '@/hooks/useRequestId';
import { showToast } from '@/stores/toastStore';

interface MessageGuestsSheetProps {
  eventId: string;
  guests: Guest[];
  /** The first is selected at the start. */
  offeredAudiences: readonly Audience[];
  onClose: () => void;
}

export function MessageGuestsSheet({
  eventId,
  guests,
  offeredAudiences,
  onClose,
}: MessageGuestsSheetProps): ReactElement {
  const { t } = useTranslation('replies', { keyPrefix: 'message' });
  const getRequestId = useRequestId();
  const hasPendingArrivals = usePendingArrivalMarks().some((mark) => mark.eventId === eventId);
  const [audiences, setAudiences] = useState(offeredAudiences.slice(0, 1));
  const [note, setNote] = useState('');
  const send = useCallable('messageGuests', () => {
    onClose();
    showToast({ message: t('sent') });
  });
  // The server picks the guests who have not arrived, so it must have every arrival mark first.
  const isArrivalSyncPending = hasPendingArrivals && audiences.includes('notArrived');
  const addressees = listAudience(guests, audiences);
  const count = addressees.filter(isReachable).length;

  return (
    <FormSheet
      action={send}
      title={t('open')}
      hasChanges={note !== ''}
      onClose={onClose}
      actions={
        <SubmitButton
          action={send}
          label={t('send', { count })}
          icon={SendIcon}
          isDisabled={isArrivalSyncPending || count === 0 || note.trim() === ''}
          onPress={() =>
            send.run({ eventId, requestId: getRequestId([audiences, note]), audiences, note })
          }
        />
      }
    >
      {offeredAudiences.length > 1 && (
        <View>
          <Text variant="overline" color="textMuted">
            {t('to')}
          </Text>
          <Row style={styles.chips}>
            {offeredAudiences.map((audience) => (
              <Chip
                key={audience}
                role="checkbox"
                label={t('audience', {
                  name: t(`audiences.${audience}`),
                  count: listAudience(guests, [audience]).length,
                })}
                isSelected={audiences.includes(audience)}
                onPress={() => setAudiences(toggleItem(audiences, audience))}
              />
            ))}
          </Row>
        </View>
      )}
      <NoteField
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={note}
        onChangeText={setNote}
      />
      {isArrivalSyncPending && (
        <Banner tone="primary" icon={ClockIcon} message={t('arrivalSyncPending')} />
      )}
      {count < addressees.length && (
        <Text variant="footnote" color="textMuted" align="center">
          {t('unreachable', { count: addressees.length - count })}
        </Text>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', columnGap: 6, marginTop: SPACING.xs },
});
