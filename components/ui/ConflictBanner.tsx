import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { Button } from './Button';

interface ConflictBannerProps {
  /** States the value that someone else has just saved. */
  message: string;
  onKeepOwn: () => void;
}

export function ConflictBanner({ message, onKeepOwn }: ConflictBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" message={message}>
      <Button label={t('keepOwn')} variant="text" size="small" onPress={onKeepOwn} />
    </Banner>
  );
}
