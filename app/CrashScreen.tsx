import FeatherIcon from 'lucide-react-native/icons/feather';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Message icon={FeatherIcon} title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={resetErrorBoundary} />
      </Message>
    </Screen>
  );
}
