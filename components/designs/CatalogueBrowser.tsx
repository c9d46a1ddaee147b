import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/ui/Banner';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { GUTTER, SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import type { DesignCollection } from '@/domain/designCategories';
import type { CatalogueSearch } from '@/hooks/useCatalogueSearch';
import { CategoryChips, KindTabs, RefinementChips } from './CatalogueFilters';
import { CollectionCarousel } from './CollectionCarousel';
import { DesignGrid, DesignGridSkeleton } from './DesignGrid';
import { NoResults } from './NoResults';

interface CatalogueBrowserProps {
  search: CatalogueSearch;
  /** Placed before the search field. */
  leading: ReactNode;
  canChangeKind: boolean;
  isSubscribed: boolean;
  bottomInset: number;
  onSelect: (design: Design) => void;
  onOpenCollection: (collection: DesignCollection) => void;
}

export function CatalogueBrowser({
  search,
  leading,
  canChangeKind,
  isSubscribed,
  bottomInset,
  onSelect,
  onOpenCollection,
}: CatalogueBrowserProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { catalogue, query, results, filter, setQuery, setFilter } = search;

  const header = (
    <Column gap="sm" style={styles.gridHeader}>
      {catalogue.problem && (
        <View style={styles.banner}>
          {catalogue.problem === 'offline' ? (
            <OfflineBanner message={t('offline')} />
          ) : (
            <StaleDataBanner query={catalogue} />
          )}
        </View>
      )}
      {!query && !filter.isFavorite && (
        <CollectionCarousel designs={results} onSelect={onOpenCollection} />
      )}
      <RefinementChips designs={catalogue.data ?? []} filter={filter} onChange={setFilter} />
    </Column>
  );

  return (
    <>
      <Row gap="lg" style={styles.header}>
        {leading}
        <Column fill>
          <SearchField
            label={t('search')}
            placeholder={t('searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </Column>
      </Row>
      <QueryView query={catalogue} skeleton={<DesignGridSkeleton />}>
        {(designs) => (
          <>
            {canChangeKind && <KindTabs designs={designs} filter={filter} onChange={setFilter} />}
            <CategoryChips designs={designs} filter={filter} onChange={setFilter} />
            <DesignGrid
              designs={results}
              resultKey={[query, filter.kind, filter.category].join()}
              header={header}
              emptyState={<NoResults search={search} canChangeKind={canChangeKind} />}
              isSubscribed={isSubscribed}
              bottomInset={bottomInset}
              onSelect={onSelect}
            />
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: SPACING.xs },
  gridHeader: { paddingBottom: SPACING.md },
  banner: { paddingHorizontal: GUTTER },
});
