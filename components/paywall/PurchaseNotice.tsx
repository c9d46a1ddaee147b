import HourglassIcon from 'lucide-react-native/icons/hourglass';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { PurchaseProgress } from '@/stores/purchaseStore';

interface PurchaseNoticeProps {
  progress: PurchaseProgress;
  onRetry: () => void;
}

/** Explains a purchase or a restore that ended without a subscription. */
export function PurchaseNotice({ progress, onRetry }: PurchaseNoticeProps): ReactElement | null {
  const { t } = useTranslation(['paywall', 'common']);
  switch (progress.status) {
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon={HourglassIcon}
          title={t('notices.pendingTitle')}
          message={t('notices.pending')}
        />
      );
    case 'cancelled':
    case 'nothingToRestore':
      return <Banner tone="primary" icon={InfoIcon} message={t(`notices.${progress.status}`)} />;
    case 'failed':
      return <Banner tone="error" message={t('notices.failed')} />;
    case 'unverified':
      return (
        <Banner tone="error" title={t('notices.unverifiedTitle')} message={progress.message}>
          <Button label={t('common:retry')} variant="text" size="small" onPress={onRetry} />
        </Banner>
      );
    default:
      return null;
  }
}
