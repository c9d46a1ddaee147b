import SendIcon from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveConfirmation } from '@/app/navigation/LeaveConfirmation';
import { AllowanceBanner } from '@/app/stack/AllowanceBanner';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { GuestListEditor } from '@/components/guests/GuestListEditor';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  createInvitationMessage,
  formatMessageSubject,
  formatSenderName,
} from '@/domain/eventMessage';
import { LIMITS } from '@/domain/limits';
import type { Recipient } from '@/domain/recipient';
import { isDuplicate } from '@/domain/recipientMerging';
import { useCallable } from '@/hooks/useCallable';
import { useGuests } from '@/hooks/useGuests';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/stores/toastStore';

function AddGuests({ navigation, route, event }: EventScreenProps<'AddGuests'>): ReactElement {
  const { t } = useTranslation('guests', { keyPrefix: 'add' });
  const isOwner = useSession().userId === event.ownerId;
  const guests = useGuests(event.id).data ?? [];
  const [recipients, setRecipients] = useState<Recipient[]>([]);
  const [isDone, setIsDone] = useState(false);
  const invite = useCallable('updateGuests', (response) => {
    showToast({ message: t('sent', { count: response?.invitedCount ?? 0 }) });
    setIsDone(true);
  });
  const knownCount = recipients.filter((recipient) =>
    guests.some((guest) => isDuplicate(guest, recipient)),
  ).length;
  const newCount = recipients.length - knownCount;

  const banner = (
    <>
      {isOwner && <AllowanceBanner guestCount={newCount} />}
      {knownCount > 0 && !invite.isPending && (
        <Banner tone="primary" message={t('alreadyInvited', { count: knownCount })} />
      )}
      {newCount > 0 && (
        <Text variant="footnote" color="textMuted" align="center" numberOfLines={2}>
          {t('preview', {
            subject: formatMessageSubject(event, createInvitationMessage(event)),
            sender: formatSenderName(event.hostName),
          })}
        </Text>
      )}
    </>
  );
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={event.title} onExit={() => navigation.goBack()} />
      <Column fill style={{ pointerEvents: invite.isPending ? 'none' : 'auto' }}>
        <GuestListEditor
          eventId={event.id}
          recipients={recipients}
          capacity={LIMITS.guestsPerEvent - guests.length + knownCount}
          initialSource={route.params.source}
          emptyTitle={t('emptyTitle')}
          banner={banner}
          action={
            <SubmitButton
              action={invite}
              label={t('send', { count: newCount })}
              icon={SendIcon}
              onPress={() => invite.run({ action: 'add', eventId: event.id, guests: recipients })}
            />
          }
          onChange={setRecipients}
        />
      </Column>
      <LeaveConfirmation
        hasChanges={recipients.length > 0}
        isDone={isDone}
        {...t('leave', { returnObjects: true })}
      />
    </Screen>
  );
}

export const AddGuestsScreen = createEventScreen(AddGuests);
