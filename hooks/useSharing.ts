import { useTranslation } from 'react-i18next';
import type { SharingService } from '@/services/services';
import { showToast } from '@/stores/toastStore';
import { useServices } from './useServices';

/** Returns a function that runs a step of the phone's sharing service, and reports its failure. */
export function useSharing(): (perform: (sharing: SharingService) => Promise<void>) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (perform) => void perform(sharing).catch(() => showToast({ message: t('sharingFailed') }));
}
