import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { Column, Row } from '@/components/ui/Stack';
import { GUTTER, SPACING } from '@/constants/layout';
import { filterCompositions } from '@/domain/catalogueSearch';
import type { Design } from '@/domain/design';
import type { CatalogueSearch } from '@/hooks/useCatalogueSearch';
import { CategoryChips, KindTabs } from './CatalogueFilters';
import { CollectionCarousel } from './CollectionCarousel';
import { DesignGrid, DesignGridSkeleton } from './DesignGrid';

interface CatalogueBrowserProps {
  search: CatalogueSearch;
  /** Placed before the search field. */
  leading: ReactNode;
  isSubscribed: boolean;
  bottomInset: number;
  onSelect: (design: Design) => void;
}

export function CatalogueBrowser({
  search,
  leading,
  isSubscribed,
  bottomInset,
  onSelect,
}: CatalogueBrowserProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { catalogue, query, matches, filter, setQuery, setFilter, resetFilter } = search;

  const header = (
    <Column gap="md" style={styles.gridHeader}>
      {catalogue.problem && (
        <View style={styles.banner}>
          {catalogue.problem === 'offline' ? (
            <OfflineBanner message={t('offline')} />
          ) : (
            <StaleDataBanner query={catalogue} />
          )}
        </View>
      )}
      <CollectionCarousel designs={matches} filter={filter} onChange={setFilter} />
    </Column>
  );
  const noResults = (
    <Message icon={SearchXIcon} title={t('noResults.title')} message={t('noResults.message')}>
      <Button
        label={t('noResults.reset')}
        variant="tinted"
        onPress={() => resetFilter({ kind: filter.kind })}
      />
    </Message>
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
            <KindTabs designs={designs} filter={filter} onChange={setFilter} />
            <CategoryChips designs={designs} filter={filter} onChange={setFilter} />
            <DesignGrid
              designs={filterCompositions(matches, filter)}
              resultKey={[query, filter.kind, filter.category].join()}
              header={header}
              emptyState={noResults}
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
  gridHeader: { paddingBottom: SPACING.lg },
  banner: { paddingHorizontal: GUTTER },
});
