import MailXIcon from 'lucide-react-native/icons/mail-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';

export function CardUnavailable({ onExit }: { onExit: () => void }): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'unavailable' });
  return (
    <Message icon={MailXIcon} title={t('title')} message={t('message')}>
      <Button label={t('exit')} onPress={onExit} />
    </Message>
  );
}
