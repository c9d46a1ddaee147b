import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { SavedMark } from '@/app/stack/drafts/SavedMark';
import { GiftNoteSheet } from '@/app/stack/events/thankYous/GiftNoteSheet';
import { NoteField } from '@/components/send/NoteField';
import { GiftNoteButton } from '@/components/thankYous/GiftNoteButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormScrollBody } from '@/components/ui/FormScrollBody';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CardContent } from '@/domain/card';
import type { Draft } from '@/domain/draft';
import type { Guest } from '@/domain/guest';
import { LIMITS } from '@/domain/limits';
import { getDisplayName, type Recipient } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useDraftActions } from '@/hooks/useDrafts';
import { useGuests } from '@/hooks/useGuests';
import { CardDraftGate } from './CardGates';
type ScreenProps = MainScreenProps<'ThankYouLines'>;

interface LinesProps {
  draft: Draft<CardContent>;
  thankYou: NonNullable<CardContent['thankYou']>;
}

function ThankYouLines({ draft, thankYou }: LinesProps): ReactElement {
  const { t } = useTranslation('thankYous', { keyPrefix: 'lines' });
  const guests = useGuests(thankYou.eventId).data ?? [];
  const { region } = useDeviceLocale();
  const { changeContent } = useDraftActions();
  const [giftGuest, setGiftGuest] = useState<Guest>();

  function renderRecipient(recipient: Recipient): ReactElement {
    const guest = guests.find(({ id }) => id === recipient.id);
    return (
      <View key={recipient.id}>
        {guest && (
          <Row gap="md">
            <Avatar name={guest.name} />
            <GiftNoteButton guest={guest} onPress={() => setGiftGuest(guest)} />
          </Row>
        )}
        <NoteField
          label={t('label', { name: getDisplayName(recipient, region) })}
          placeholder={t('placeholder')}
          maxLength={LIMITS.thankYouLineLength}
          value={thankYou.lines[recipient.id] ?? ''}
          onChangeText={(line) =>
            changeContent(draft.id, {
              thankYou: { ...thankYou, lines: { ...thankYou.lines, [recipient.id]: line } },
            })
          }
        />
      </View>
    );
  }

  return (
    <>
      <FormScrollBody>
        <Text variant="footnote" color="textMuted" align="center">
          {t('hint')}
        </Text>
        {draft.guests.map(renderRecipient)}
      </FormScrollBody>
      {giftGuest && <GiftNoteSheet guest={giftGuest} onClose={() => setGiftGuest(undefined)} />}
    </>
  );
}

export function ThankYouLinesScreen({ navigation, route }: ScreenProps): ReactElement {
  const { t } = useTranslation('thankYous', { keyPrefix: 'lines' });
  return (
    <CardDraftGate draftId={route.params.draftId}>
      {(draft) => (
        <>
          <ScreenHeader
            title={t('title')}
            onExit={() => navigation.goBack()}
            trailing={<SavedMark draft={draft} />}
          />
          {draft.content.thankYou && (
            <ThankYouLines draft={draft} thankYou={draft.content.thankYou} />
          )}
          <ActionBar hasSurface>
            <Button
              label={t('continue')}
              trailingIcon={ArrowRightIcon}
              onPress={() => navigation.navigate('CardSend', route.params)}
            />
          </ActionBar>
        </>
      )}
    </CardDraftGate>
  );
}
