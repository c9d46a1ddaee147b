import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CatalogueBrowser } from '@/components/designs/CatalogueBrowser';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { useDesignGridProps } from './useDesignGridProps';

export function ChooseDesignScreen({
  navigation,
  route,
}: MainScreenProps<'ChooseDesign'>): ReactElement {
  const { t } = useTranslation();
  const { target, ...initialFilter } = route.params;
  const search = useCatalogueSearch(initialFilter);
  const gridProps = useDesignGridProps(target);

  return (
    <Screen>
      <CatalogueBrowser
        {...gridProps}
        search={search}
        leading={<IconButton label={t('close')} icon={XIcon} onPress={() => navigation.goBack()} />}
        canChangeKind={false}
        onOpenCollection={(collection) =>
          navigation.navigate('Collection', { filter: { ...search.filter, collection }, target })
        }
      />
    </Screen>
  );
}
