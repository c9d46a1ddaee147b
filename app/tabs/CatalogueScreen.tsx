import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '@/app/navigation/routes';
import { CatalogueBrowser } from '@/components/designs/CatalogueBrowser';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useTabBarInset } from '@/hooks/useBottomInset';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { useEntitlement } from '@/hooks/useEntitlement';
import { AdSlot } from './AdSlot';

export function CatalogueScreen({ navigation, route }: TabScreenProps<'Catalogue'>): ReactElement {
  const { t } = useTranslation();
  const search = useCatalogueSearch({ kind: 'invitation' });
  const { isSubscribed } = useEntitlement();
  const tabBarInset = useTabBarInset();
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();

  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    search.resetFilter({ kind: 'invitation', ...route.params });
  }

  return (
    <Screen>
      <CatalogueBrowser
        search={search}
        leading={
          !search.query && (
            <Text role="heading" variant="title1">
              {t('tabs.Catalogue')}
            </Text>
          )
        }
        canChangeKind
        isSubscribed={isSubscribed}
        bottomInset={isSubscribed ? tabBarInset : 0}
        onSelect={({ id }) => navigation.navigate('DesignPreview', { designId: id })}
        onOpenCollection={(collection) =>
          navigation.navigate('Collection', { filter: { ...search.filter, collection } })
        }
      />
      {!isSubscribed && <AdSlot />}
    </Screen>
  );
}
