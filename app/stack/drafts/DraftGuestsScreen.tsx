import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import BookUserIcon from 'lucide-react-native/icons/book-user';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { WrenMessage } from '@/components/brand/WrenMessage';
import { DraftSteps } from '@/components/events/DraftSteps';
import { RecipientList } from '@/components/guests/RecipientList';
import { RecipientSheet } from '@/components/guests/RecipientSheet';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Draft } from '@/domain/draft';
import { LIMITS } from '@/domain/limits';
import type { Recipient } from '@/domain/recipient';
import type { NewRecipient } from '@/domain/recipientForm';
import { useDraftGuests } from '@/hooks/useDraftGuests';
import { AllowanceBanner } from './AllowanceBanner';
import { DraftGate } from './DraftGate';

type ScreenProps = MainScreenProps<'DraftGuests'>;

function DraftGuests({ navigation, draft }: ScreenProps & { draft: Draft }): ReactElement {
  const { t } = useTranslation('guests');
  const { id: draftId, content, guests } = draft;
  const { addGuests, replaceGuest, removeGuest } = useDraftGuests(draftId);
  const [sheet, setSheet] = useState<{ guest?: Recipient } | null>(null);
  const hasGuests = guests.length > 0;
  const addButtonProps = hasGuests
    ? ({ variant: 'tinted', size: 'small', style: styles.addButton } as const)
    : {};

  function saveGuest(values: NewRecipient): string | null {
    if (!sheet?.guest) return addGuests([values]);
    replaceGuest({ ...values, id: sheet.guest.id });
    return null;
  }

  return (
    <>
      <ScreenHeader
        title={t('title')}
        subtitle={content.title}
        onExit={() => navigation.goBack()}
      />
      <DraftSteps currentStep="guests" />
      {hasGuests ? (
        <RecipientList
          recipients={guests}
          onEdit={(guest) => setSheet({ guest })}
          onRemove={removeGuest}
        />
      ) : (
        <WrenMessage title={t('empty.title')} message={t('empty.message')} />
      )}
      <ActionBar hasSurface={hasGuests}>
        <AllowanceBanner guestCount={guests.length} />
        {guests.length < LIMITS.guestsPerEvent ? (
          <View style={[styles.addButtons, hasGuests && styles.addButtonRow]}>
            <Button
              label={t('importContacts')}
              icon={BookUserIcon}
              {...addButtonProps}
              onPress={() => navigation.navigate('ImportContacts', { draftId })}
            />
            <Button
              label={t('addGuest')}
              icon={UserPlusIcon}
              variant="outline"
              {...addButtonProps}
              onPress={() => setSheet({})}
            />
          </View>
        ) : (
          <Text variant="footnote" color="textMuted" align="center">
            {t('listFull', { limit: LIMITS.guestsPerEvent })}
          </Text>
        )}
        {hasGuests && (
          <Button
            label={t('next')}
            trailingIcon={ArrowRightIcon}
            onPress={() => navigation.navigate('Send', { draftId })}
          />
        )}
      </ActionBar>
      {sheet && (
        <RecipientSheet
          recipient={sheet.guest}
          onSave={saveGuest}
          onRemove={removeGuest}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

export function DraftGuestsScreen(props: ScreenProps): ReactElement {
  return (
    <DraftGate draftId={props.route.params.draftId}>
      {(draft) => <DraftGuests {...props} draft={draft} />}
    </DraftGate>
  );
}

const styles = StyleSheet.create({
  addButtons: { gap: SPACING.sm },
  addButtonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  addButton: { flexGrow: 1 },
});
