import SendIcon from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { AllowanceBanner } from '@/app/stack/AllowanceBanner';
import { DraftSteps } from '@/components/events/DraftSteps';
import { ReminderSwitches } from '@/components/replies/ReminderSwitches';
import { ChannelCounts } from '@/components/send/ChannelCounts';
import { MessagePreview } from '@/components/send/MessagePreview';
import { NoteField } from '@/components/send/NoteField';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionControls';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Draft } from '@/domain/draft';
import type { EventContent } from '@/domain/event';
import { createSendableContentSchema } from '@/domain/eventValidation';
import { LIMITS } from '@/domain/limits';
import { countByChannel } from '@/domain/recipient';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useDraftPhoto } from '@/hooks/useDraftPhoto';
import { useDraftActions } from '@/hooks/useDrafts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { usePhotoUpload } from '@/hooks/usePhotos';
import { useSendDraft } from '@/hooks/useSendDraft';
import { DraftGate, resetToDashboard } from './DraftGate';
import { DraftProblems } from './DraftProblems';
import { SendTestButton } from './SendTestButton';

type ScreenProps = MainScreenProps<'Send'>;

function Send({ navigation, draft }: ScreenProps & { draft: Draft<EventContent> }): ReactElement {
  const { t } = useTranslation('send');
  const { id: draftId, guests } = draft;
  const isOnline = useIsOnline();
  const template = useDesignTemplate(draft.content.designId).data;
  const { changeContent } = useDraftActions();
  const content = createSendableContentSchema(useNow()).safeParse(draft.content).data;
  const isPhotoNew = useDraftPhoto(draft).isNew;
  const photoUpload = usePhotoUpload(isPhotoNew ? draft.content.photo?.key : undefined);
  const counts = countByChannel(guests);
  const send = useSendDraft(
    draftId,
    (callFunction, version) => callFunction('sendInvitations', { eventId: draftId, version }),
    () => {
      if (navigation.isFocused()) resetToDashboard(navigation, draftId);
    },
  );

  return (
    <>
      <ScreenHeader title={t('title')} onExit={() => navigation.goBack()} />
      <DraftSteps currentStep="send" />
      <ScrollBody
        style={{ pointerEvents: send.isPending ? 'none' : 'auto' }}
        contentContainerStyle={{ paddingBottom: SPACING.sm }}
      >
        {!isOnline && <OfflineBanner message={t('offline')} />}
        <DraftProblems draft={draft} />
        {!send.isPending && <AllowanceBanner guestCount={guests.length} />}
        <ChannelCounts counts={counts} />
        {content ? (
          <>
            <MessagePreview
              content={content}
              template={template}
              initialChannel={counts.email > 0 ? 'email' : 'sms'}
            />
            <SendTestButton draft={draft} />
            {content.kind === 'invitation' && (
              <ReminderSwitches
                content={content}
                onChange={(replyOptions) => changeContent(draftId, { replyOptions })}
              />
            )}
          </>
        ) : (
          <Banner tone="error" message={t('incomplete')}>
            <Button
              label={t('editDetails')}
              variant="text"
              size="small"
              onPress={() => navigation.popTo('InvitationEditor', { draftId, showsErrors: true })}
            />
          </Banner>
        )}
      </ScrollBody>
      <ActionBar hasSurface>
        {photoUpload?.status === 'uploading' && (
          <Text variant="footnote" color="textMuted" align="center">
            {t('uploadingPhoto', { percent: Math.round(100 * photoUpload.fraction) })}
          </Text>
        )}
        {send.failure && isOnline && photoUpload?.status !== 'failed' && (
          <Banner tone="error" message={send.failure.message} />
        )}
        <NoteField
          label={t('note')}
          placeholder={t('notePlaceholder')}
          value={draft.content.note}
          onChangeText={(note) => changeContent(draftId, { note })}
          maxLength={LIMITS.sendNoteLength}
          readOnly={send.isPending}
        />
        <ActionButton
          action={send}
          label={t(`send.${draft.content.kind}`, { count: guests.length })}
          icon={SendIcon}
          isDisabled={!content || !!draft.conflict || guests.length === 0}
          onPress={send.run}
        />
      </ActionBar>
    </>
  );
}

export function SendScreen(props: ScreenProps): ReactElement {
  return (
    <DraftGate draftId={props.route.params.draftId}>
      {(draft) => <Send {...props} draft={draft} />}
    </DraftGate>
  );
}
