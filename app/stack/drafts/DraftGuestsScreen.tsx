import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { AllowanceBanner } from '@/app/stack/AllowanceBanner';
import { DraftSteps } from '@/components/events/DraftSteps';
import { GuestListEditor } from '@/components/guests/GuestListEditor';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Draft } from '@/domain/draft';
import type { EventContent } from '@/domain/event';
import { LIMITS } from '@/domain/limits';
import { useDraftActions } from '@/hooks/useDrafts';
import { DraftGate } from './DraftGate';
import { PublishLinkSheet } from './PublishLinkSheet';

export function DraftGuestsScreen({
  navigation,
  route,
}: MainScreenProps<'DraftGuests'>): ReactElement {
  const { t } = useTranslation(['guests', 'share']);
  const { changeGuests } = useDraftActions();
  const [isPublishing, setIsPublishing] = useState(false);
  const { draftId } = route.params;
  const linkProps = {
    label: t('share:intro.fromDraft'),
    icon: QrCodeIcon,
    onPress: () => setIsPublishing(true),
  };

  function renderDraft(draft: Draft<EventContent>): ReactElement {
    const { content, guests } = draft;
    const offersLink = content.kind === 'invitation';
    return (
      <>
        <ScreenHeader
          title={t('title')}
          subtitle={content.title}
          onExit={() => navigation.goBack()}
          trailing={offersLink && guests.length > 0 && <IconButton {...linkProps} />}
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
          emptyAction={offersLink && <Button {...linkProps} variant="tinted" />}
          onChange={(recipients) => changeGuests(draftId, recipients)}
        />
        {isPublishing && <PublishLinkSheet draft={draft} onClose={() => setIsPublishing(false)} />}
      </>
    );
  }

  return <DraftGate draftId={draftId}>{renderDraft}</DraftGate>;
}
