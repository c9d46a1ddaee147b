import { useTranslation } from 'react-i18next';
import type { SharingService } from '@/services/services';
import { showToast } from '@/stores/toastStore';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns a function that runs a step of the phone's sharing service, and reports its failure. */
export function useSharing(): (perform: (sharing: SharingService) => Promise<void>) => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  // expo-print and expo-sharing reject a request while another is open, so a second press is ignored.
  return useAction((perform: (sharing: SharingService) => Promise<void>) =>
    perform(sharing).catch(() => showToast({ message: t('sharingFailed') })),
  ).run;
}
