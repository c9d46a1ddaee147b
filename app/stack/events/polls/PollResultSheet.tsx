import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { formatPollResult, type Poll } from '@/domain/poll';
import { useCallable } from '@/hooks/useCallable';
import { createId } from '@/services/device/createId';
import { showToast } from '@/stores/toastStore';

export function PollResultSheet({
  poll,
  onClose,
}: {
  poll: Poll;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('polls', { keyPrefix: 'result' });
  const [requestId] = useState(createId);
  const post = useCallable('updateBoard', () => {
    onClose();
    showToast({ message: t('posted') });
  });
  const body = formatPollResult(poll);
  return (
    <Sheet
      title={t('open')}
      action={post}
      onClose={onClose}
      actions={
        <SubmitButton
          action={post}
          label={t('post')}
          onPress={() => post.run({ action: 'post', eventId: poll.eventId, requestId, body })}
        />
      }
    >
      <Banner tone="primary" icon={MegaphoneIcon} message={body} />
    </Sheet>
  );
}
