import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveConfirmation } from '@/app/navigation/LeaveConfirmation';
import { createEventScreen, type EventScreenProps } from '@/app/stack/events/EventGate';
import { ChangeReviewSheet } from '@/components/editor/ChangeReviewSheet';
import { EditConflictBanner } from '@/components/editor/EditConflictBanner';
import { EventEditor } from '@/components/editor/EventEditor';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { listEventChanges } from '@/domain/eventChanges';
import { createSendableContentSchema, getContentErrors } from '@/domain/eventValidation';
import { isSameContent } from '@/domain/item';
import { useHasPaidAccess } from '@/hooks/useEntitlement';
import { useEventEdits } from '@/hooks/useEventEdits';
import { useSaveEvent } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/stores/toastStore';

function EditEvent({ navigation, route, event }: EventScreenProps<'EditEvent'>): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'sentEvent' });
  const edits = useEventEdits(event);
  const hasPaidAccess = useHasPaidAccess(event);
  const now = useNow();
  const [refusalCount, setRefusalCount] = useState(0);
  const [step, setStep] = useState<'editing' | 'reviewing' | 'saved'>('editing');
  const save = useSaveEvent(event, () => {
    showToast({ message: t('saved') });
    setStep('saved');
  });

  const content = { ...edits.content, designId: route.params.designId ?? event.designId };
  const hasChanges = !isSameContent(content, event);
  const sendable = createSendableContentSchema(now, event).safeParse(content).data;
  const changes = sendable ? listEventChanges(event, sendable) : [];

  function submitEdits(): void {
    if (!sendable || edits.conflictingBase) {
      setRefusalCount(refusalCount + 1);
    } else if (changes.length > 0) setStep('reviewing');
    else save.run(content, false);
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} onExit={() => navigation.goBack()} />
      <EventEditor
        content={content}
        errors={(refusalCount > 0 && getContentErrors(content, now, event)) || {}}
        scrollResetKey={refusalCount + Number(edits.conflictingBase !== null)}
        banners={
          edits.conflictingBase && (
            <EditConflictBanner
              event={event}
              base={edits.conflictingBase}
              onKeepOwn={edits.keepOwnEdits}
              onUseTheirs={() => {
                setStep('editing');
                edits.dropConflictingEdits();
              }}
            />
          )
        }
        photoOptions={{
          isLocked: !hasPaidAccess,
          isWaitingForNetwork: false,
          onChange: (photo) => edits.applyChanges({ photo }),
          onUnlock: () => navigation.navigate('Paywall', { feature: 'photos' }),
        }}
        action={
          <SubmitButton
            action={save}
            label={t('save')}
            isDisabled={!hasChanges}
            onPress={submitEdits}
          />
        }
        onChange={edits.applyChanges}
        onChangeDesign={() =>
          navigation.navigate('ChooseDesign', {
            kind: content.kind,
            target: { editor: 'EditEvent', targetId: event.id },
          })
        }
      />
      {step === 'reviewing' && !edits.conflictingBase && (
        <ChangeReviewSheet
          changes={changes}
          action={save}
          onSave={(notifiesGuests) => save.run(content, notifiesGuests)}
          onClose={() => setStep('editing')}
        />
      )}
      <LeaveConfirmation
        hasChanges={hasChanges}
        isDone={step === 'saved'}
        {...t('leave', { returnObjects: true })}
      />
    </Screen>
  );
}

export const EditEventScreen = createEventScreen(EditEvent);
