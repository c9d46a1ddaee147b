import GiftIcon from 'lucide-react-native/icons/gift';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/ActionControls';
import { ConflictBanner } from '@/components/ui/ConflictBanner';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { Guest } from '@/domain/guest';
import { LIMITS } from '@/domain/limits';
import { getFamilyName } from '@/domain/partyDay';
import { useCallable } from '@/hooks/useCallable';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

export function GiftNoteSheet({
  guest,
  onClose,
}: {
  guest: Guest;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['thankYous', 'common']);
  const { region } = useDeviceLocale();
  const [giftNote, setGiftNote] = useState(guest.giftNote);
  const save = useCallable('updateGuests', onClose);
  const [previousNote, setPreviousNote] = useState(guest.giftNote);
  const hasConflict = guest.giftNote !== previousNote && !save.isPending;
  const submitNote = (): void =>
    save.run({ action: 'noteGift', eventId: guest.eventId, guestId: guest.id, giftNote });

  return (
    <FormSheet
      action={save}
      title={t('addGift')}
      hasChanges={giftNote !== previousNote}
      onClose={onClose}
      actions={
        <SubmitButton
          action={save}
          label={t('common:save')}
          isDisabled={hasConflict}
          onPress={submitNote}
        />
      }
    >
      {hasConflict && (
        <ConflictBanner
          message={t('giftConflict', { giftNote: guest.giftNote })}
          onKeepOwn={() => setPreviousNote(guest.giftNote)}
        />
      )}
      <FieldGroup>
        <TextField
          label={t('giftLabel', { name: getFamilyName(guest, region) })}
          placeholder={t('giftPlaceholder')}
          icon={GiftIcon}
          value={giftNote}
          onChangeText={setGiftNote}
          maxLength={LIMITS.giftNoteLength}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={hasConflict ? undefined : submitNote}
        />
      </FieldGroup>
      <Text variant="footnote" color="textMuted" align="center">
        {t('giftPrivacy')}
      </Text>
    </FormSheet>
  );
}
