import SendIcon from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FollowUpAudience } from '@/components/dashboard/FollowUpAudience';
import { NoteField } from '@/components/send/NoteField';
import { SubmitButton } from '@/components/ui/ActionControls';
import { FormSheet } from '@/components/ui/FormSheet';
import type { FollowUpPlan } from '@/domain/followUp';
import { useCallable } from '@/hooks/useCallable';
import { useRequestId } from '@/hooks/useRequestId';
import { showToast } from '@/stores/toastStore';

interface FollowUpSheetProps {
  eventId: string;
  plan: FollowUpPlan;
  onClose: () => void;
}

export function FollowUpSheet({ eventId, plan, onClose }: FollowUpSheetProps): ReactElement {
  const { t } = useTranslation('followUp');
  const [note, setNote] = useState('');
  const getRequestId = useRequestId();
  const send = useCallable('followUp', ({ recipientCount }) => {
    onClose();
    showToast({ message: t('sent', { count: recipientCount }) });
  });
  const count = plan.recipients.length;

  return (
    <FormSheet
      action={send}
      title={t('title')}
      hasChanges={note !== ''}
      onClose={onClose}
      actions={
        <SubmitButton
          action={send}
          label={t('send', { count })}
          icon={SendIcon}
          isDisabled={count === 0}
          onPress={() => send.run({ eventId, requestId: getRequestId(note), note })}
        />
      }
    >
      <FollowUpAudience plan={plan} />
      {count > 0 && (
        <NoteField
          label={t('note')}
          placeholder={t('notePlaceholder')}
          value={note}
          onChangeText={setNote}
        />
      )}
    </FormSheet>
  );
}
