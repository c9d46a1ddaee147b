import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import LockIcon from 'lucide-react-native/icons/lock';
import SendIcon from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { AllowanceBanner } from '@/app/stack/AllowanceBanner';
import { DraftProblems } from '@/app/stack/drafts/DraftProblems';
import { SendTestButton } from '@/app/stack/drafts/SendTestButton';
import { CardRecipientsField } from '@/components/cards/CardRecipientsField';
import { SendTimeField } from '@/components/cards/SendTimeField';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionControls';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { CardContent } from '@/domain/card';
import { getSendTimeRefusal, isCardComplete } from '@/domain/cardValidation';
import { formatZonedDate } from '@/domain/dateFormat';
import type { Draft } from '@/domain/draft';
import { getErrorMessage } from '@/domain/errorMessage';
import { useDraftActions } from '@/hooks/useDrafts';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useSendDraft } from '@/hooks/useSendDraft';
import { showToast } from '@/stores/toastStore';
import { CardDraftGate, resetToCards } from './CardGates';

type ScreenProps = MainScreenProps<'CardSend'>;

function CardSend({
  navigation,
  draft,
}: ScreenProps & { draft: Draft<CardContent> }): ReactElement {
  const { t } = useTranslation(['cards', 'send']);
  const { id: draftId, content, guests: recipients } = draft;
  const { sendAt, timeZone } = content;
  const isOnline = useIsOnline();
  const now = useNow();
  const { isSubscribed } = useEntitlement();
  const { changeContent, changeGuests } = useDraftActions();
  const timeRefusal = getSendTimeRefusal(sendAt, now);
  const openPaywall = (): void => navigation.navigate('Paywall', { feature: 'cardScheduling' });
  const isLocked = sendAt !== null && !isSubscribed;
  const sendIcon = sendAt ? CalendarCheckIcon : SendIcon;
  const send = useSendDraft(
    draftId,
    (callFunction, version) => callFunction('sendCard', { cardId: draftId, version }),
    () => {
      showToast({ message: t(sendAt ? 'send.scheduled' : 'send.sent') });
      if (navigation.isFocused()) resetToCards(navigation);
    },
  );

  return (
    <>
      <ScreenHeader
        title={t('send.title')}
        subtitle={content.recipientName}
        onExit={() => navigation.goBack()}
      />
      <ScrollBody style={{ pointerEvents: send.isPending ? 'none' : 'auto' }}>
        {!isOnline && <OfflineBanner message={t('send:offline')} />}
        <DraftProblems draft={draft} />
        {!send.isPending && <AllowanceBanner guestCount={recipients.length} />}
        <CardRecipientsField
          content={content}
          recipients={recipients}
          onChange={(changed) => changeGuests(draftId, changed)}
        />
        <SendTimeField
          sendAt={sendAt}
          timeZone={timeZone}
          now={now}
          error={timeRefusal ? getErrorMessage(timeRefusal) : undefined}
          onChange={(sendTime) => changeContent(draftId, sendTime)}
          onUnlock={isSubscribed ? undefined : openPaywall}
        />
        <SendTestButton draft={draft} />
      </ScrollBody>
      <ActionBar>
        {send.failure && isOnline && <Banner tone="error" message={send.failure.message} />}
        <ActionButton
          action={send}
          label={
            sendAt
              ? t('send.submitScheduled', { date: formatZonedDate(sendAt, timeZone, 'short') })
              : t('send.submitNow', { count: recipients.length })
          }
          icon={isLocked ? LockIcon : sendIcon}
          isDisabled={
            !isCardComplete(content, recipients) || timeRefusal !== null || draft.conflict !== null
          }
          onPress={isLocked ? openPaywall : send.run}
        />
      </ActionBar>
    </>
  );
}

export function CardSendScreen(props: ScreenProps): ReactElement {
  return (
    <CardDraftGate draftId={props.route.params.draftId}>
      {(draft) => <CardSend {...props} draft={draft} />}
    </CardDraftGate>
  );
}
