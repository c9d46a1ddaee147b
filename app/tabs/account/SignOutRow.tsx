import LogOutIcon from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuList } from '@/components/ui/MenuList';
import { Banner } from '@/components/ui/Banner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { hasLocalChanges } from '@/domain/draft';
import { useSignOut } from '@/hooks/useAccount';
import { useVisibleDrafts } from '@/hooks/useDrafts';

/** Asks first if signing out would discard a draft that has not been uploaded. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const localDraftCount = useVisibleDrafts().filter(hasLocalChanges).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const onPress = localDraftCount > 0 ? () => setIsConfirming(true) : signOut.run;

  return (
    <>
      {signOut.failure && <Banner tone="error" message={signOut.failure.message} />}
      <MenuList
        items={[
          { title: t('signOut'), icon: LogOutIcon, tone: 'lilac', hasChevron: false, onPress },
        ]}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('unsavedDrafts.title')}
          message={t('unsavedDrafts.message', { count: localDraftCount })}
          confirmLabel={t('unsavedDrafts.confirm')}
          onConfirm={signOut.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
