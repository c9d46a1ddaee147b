import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CatalogueBrowser } from '@/components/designs/CatalogueBrowser';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { useEntitlement } from '@/hooks/useEntitlement';

export function ChangeDesignScreen({
  navigation,
  route,
}: MainScreenProps<'ChangeDesign'>): ReactElement {
  const { t } = useTranslation();
  const search = useCatalogueSearch();
  const { isSubscribed } = useEntitlement();
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <CatalogueBrowser
        search={search}
        leading={<IconButton label={t('close')} icon={XIcon} onPress={() => navigation.goBack()} />}
        isSubscribed={isSubscribed}
        bottomInset={bottomInset}
        onSelect={({ id }) =>
          navigation.navigate('DesignPreview', { designId: id, ...route.params })
        }
      />
    </Screen>
  );
}
