import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GiftNoteSheet } from '@/app/stack/events/thankYous/GiftNoteSheet';
import { NoteField } from '@/components/send/NoteField';
import { GiftNoteButton } from '@/components/thankYous/GiftNoteButton';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CardContent } from '@/domain/card';
import { LIMITS } from '@/domain/limits';
import { getDisplayName, type Recipient } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useGuests } from '@/hooks/useGuests';

type ThankYou = NonNullable<CardContent['thankYou']>;

interface ThankYouLinesProps {
  recipients: Recipient[];
  thankYou: ThankYou;
  onChange: (thankYou: ThankYou) => void;
}

/** A field for each family's personal line, below the note of their gift. */
export function ThankYouLines({
  recipients,
  thankYou,
  onChange,
}: ThankYouLinesProps): ReactElement {
  const { t } = useTranslation('thankYous', { keyPrefix: 'lines' });
  const guests = useGuests(thankYou.eventId).data ?? [];
  const { region } = useDeviceLocale();
  const [giftGuestId, setGiftGuestId] = useState<string>();
  const giftGuest = guests.find(({ id }) => id === giftGuestId);

  function renderRecipient(recipient: Recipient): ReactElement {
    const guest = guests.find(({ id }) => id === recipient.id);
    return (
      <View key={recipient.id}>
        {guest && (
          <Row gap="md">
            <Avatar name={guest.name} />
            <GiftNoteButton guest={guest} onPress={() => setGiftGuestId(guest.id)} />
          </Row>
        )}
        <NoteField
          label={t('label', { name: getDisplayName(recipient, region) })}
          placeholder={t('placeholder')}
          maxLength={LIMITS.thankYouLineLength}
          value={thankYou.lines[recipient.id] ?? ''}
          onChangeText={(line) =>
            onChange({ ...thankYou, lines: { ...thankYou.lines, [recipient.id]: line } })
          }
        />
      </View>
    );
  }

  return (
    <>
      <Text variant="footnote" color="textMuted" align="center">
        {t('hint')}
      </Text>
      {recipients.map(renderRecipient)}
      {giftGuest && <GiftNoteSheet guest={giftGuest} onClose={() => setGiftGuestId(undefined)} />}
    </>
  );
}
