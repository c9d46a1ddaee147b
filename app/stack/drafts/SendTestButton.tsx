import MailCheckIcon from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionControls';
import type { Draft } from '@/domain/draft';
import { useSignedInUser } from '@/hooks/useAccount';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useSendTest } from '@/hooks/useSendDraft';
import { showToast } from '@/stores/toastStore';

export function SendTestButton({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation('send');
  const { email } = useSignedInUser();
  const sendTest = useSendTest(draft.id, () => showToast({ message: t('test.sent', { email }) }));
  useFailureToast(sendTest);

  return (
    <ActionButton
      action={sendTest}
      label={t('test.send')}
      icon={MailCheckIcon}
      variant="text"
      size="small"
      isDisabled={draft.conflict !== null}
      onPress={sendTest.run}
    />
  );
}
