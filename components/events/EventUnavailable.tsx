import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';

export function EventUnavailable({ onExit }: { onExit: () => void }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <Message icon={CalendarXIcon} title={t('unavailable.title')} message={t('unavailable.message')}>
      <Button label={t('unavailable.exit')} onPress={onExit} />
    </Message>
  );
}
