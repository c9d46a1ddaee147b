import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { AllowanceBanner } from '@/app/stack/AllowanceBanner';
import { DraftSteps } from '@/components/events/DraftSteps';
import { GuestListEditor } from '@/components/guests/GuestListEditor';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { LIMITS } from '@/domain/limits';
import { useDraftActions } from '@/hooks/useDrafts';
import { DraftGate } from './DraftGate';

export function DraftGuestsScreen({
  navigation,
  route,
}: MainScreenProps<'DraftGuests'>): ReactElement {
  const { t } = useTranslation('guests');
  const { changeGuests } = useDraftActions();
  const { draftId } = route.params;
  return (
    <DraftGate draftId={draftId}>
      {({ content, guests }) => (
        <>
          <ScreenHeader
            title={t('title')}
            subtitle={content.title}
            onExit={() => navigation.goBack()}
          />
          <DraftSteps currentStep="guests" />
          <GuestListEditor
            recipients={guests}
            capacity={LIMITS.guestsPerEvent}
            emptyTitle={t('empty.title')}
            banner={<AllowanceBanner guestCount={guests.length} />}
            action={
              <Button
                label={t('next')}
                trailingIcon={ArrowRightIcon}
                onPress={() => navigation.navigate('Send', { draftId })}
              />
            }
            onChange={(recipients) => changeGuests(draftId, recipients)}
          />
        </>
      )}
    </DraftGate>
  );
}
