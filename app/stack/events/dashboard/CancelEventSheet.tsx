import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteField } from '@/components/send/NoteField';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { PublishedEvent } from '@/domain/event';
import { listCancellationRecipients, type Guest } from '@/domain/guest';
import { useCallable } from '@/hooks/useCallable';

interface CancelEventSheetProps {
  event: PublishedEvent;
  guests: Guest[];
  onClose: () => void;
}

export function CancelEventSheet({
  event: { id: eventId, kind },
  guests,
  onClose,
}: CancelEventSheetProps): ReactElement {
  const { t } = useTranslation('dashboard', { keyPrefix: 'cancel' });
  const [note, setNote] = useState('');
  const [includesPending, setIncludesPending] = useState(true);
  const cancel = useCallable('updateEvent', onClose);
  const repliedCount = listCancellationRecipients(guests, kind === 'saveTheDate').length;
  const pendingCount = listCancellationRecipients(guests, true).length - repliedCount;

  const actions = (
    <>
      <SubmitButton
        action={cancel}
        label={t('confirm')}
        variant="destructive"
        onPress={() => cancel.run({ action: 'cancel', eventId, note, includesPending })}
      />
      <Button
        label={t('keep')}
        variant="text"
        size="small"
        isDisabled={cancel.isPending}
        onPress={onClose}
      />
    </>
  );
  return (
    <FormSheet
      action={cancel}
      title={t('title')}
      hasChanges={note !== ''}
      actions={actions}
      onClose={onClose}
    >
      <Text color="textMuted">
        {kind === 'saveTheDate' ? t('everyoneMessage') : t('message', { count: repliedCount })}
      </Text>
      <NoteField
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={note}
        onChangeText={setNote}
      />
      {pendingCount > 0 && (
        <ListGroup>
          <SwitchRow
            title={t('includesPending')}
            description={t('pendingCount', { count: pendingCount })}
            value={includesPending}
            onChange={setIncludesPending}
          />
        </ListGroup>
      )}
    </FormSheet>
  );
}
