import { useTranslation } from 'react-i18next';
import type { SitePage } from '@/domain/sitePages';
import { showToast } from '@/stores/toastStore';
import { useServices } from './useServices';

interface Links {
  openUrl: (url: string) => void;
  openSitePage: (page: SitePage) => void;
}

export function useLinks(): Links {
  const { t } = useTranslation();
  const { system, siteUrl } = useServices();

  function openUrl(url: string): void {
    system.openUrl(url).catch(() => showToast({ message: t('linkFailed') }));
  }

  return { openUrl, openSitePage: (page) => openUrl(`${siteUrl}/${page}`) };
}
