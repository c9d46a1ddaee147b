import LogOutIcon from 'lucide-react-native/icons/log-out';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { MenuList } from '@/components/ui/MenuList';
import { hasLocalChanges } from '@/domain/draft';
import { useSignOut } from '@/hooks/useAccount';
import { usePendingArrivalMarks } from '@/hooks/useArrivals';
import { useVisibleDrafts } from '@/hooks/useDrafts';

/** Sign out asks first if it would discard a draft or an arrival mark that has not been uploaded. */
export function AccountActions({ onDelete }: { onDelete: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const localDraftCount = useVisibleDrafts().filter(hasLocalChanges).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPendingArrivals = usePendingArrivalMarks().length > 0;
  const onPress =
    localDraftCount > 0 || hasPendingArrivals ? () => setIsConfirming(true) : signOut.run;

  return (
    <>
      {signOut.failure && <Banner tone="error" message={signOut.failure.message} />}
      <MenuList
        items={[
          { title: t('signOut'), icon: LogOutIcon, tone: 'lilac', hasChevron: false, onPress },
          { title: t('deletion.title'), icon: TrashIcon, tone: 'error', onPress: onDelete },
        ]}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('unsavedChanges.title')}
          message={
            localDraftCount > 0
              ? t('unsavedChanges.drafts', { count: localDraftCount })
              : t('unsavedChanges.arrivals')
          }
          confirmLabel={t('unsavedChanges.confirm')}
          onConfirm={signOut.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
