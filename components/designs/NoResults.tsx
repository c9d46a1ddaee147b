import HeartIcon from 'lucide-react-native/icons/heart';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Stack';
import { filterCompositions } from '@/domain/catalogueFilter';
import { DESIGN_KINDS } from '@/domain/designCategories';
import type { CatalogueSearch } from '@/hooks/useCatalogueSearch';

/** Says why the grid is empty, and offers the nearest ways to fill it. */
export function NoResults({
  search,
  canChangeKind,
}: {
  search: CatalogueSearch;
  canChangeKind: boolean;
}): ReactElement {
  const { t } = useTranslation('catalogue');
  const { query, matches, filter, setQuery, setFilter, resetFilter } = search;
  const widestFilter = { kind: filter.kind, collection: filter.collection };
  const resetButton = (
    <Button label={t('noResults.reset')} variant="text" onPress={() => resetFilter(widestFilter)} />
  );

  if (filter.isFavorite && !query)
    return (
      <Message
        icon={HeartIcon}
        tone="coral"
        title={t('favorites.emptyTitle')}
        message={t('favorites.emptyMessage')}
      >
        {resetButton}
      </Message>
    );
  if (!query)
    return (
      <Message icon={SearchXIcon} title={t('noResults.title')} message={t('noResults.filtered')}>
        {resetButton}
      </Message>
    );

  const alternatives = (canChangeKind ? DESIGN_KINDS : [filter.kind])
    .map((kind) => ({ kind, count: filterCompositions(matches, { ...widestFilter, kind }).length }))
    .filter(({ count }) => count > 0);

  function searchFor(suggestion: string): void {
    setFilter(widestFilter);
    setQuery(suggestion);
  }

  return (
    <Message
      icon={SearchXIcon}
      title={t('noResults.title')}
      message={t(alternatives.length > 0 ? 'noResults.elsewhere' : 'noResults.message', {
        query: query.trim(),
      })}
    >
      {alternatives.map(({ kind, count }) => (
        <Button
          key={kind}
          label={t(`noResults.show.${kind}`, { count })}
          variant="tinted"
          onPress={() => setFilter({ ...widestFilter, kind })}
        />
      ))}
      {alternatives.length === 0 && (
        <Row gap="sm" style={styles.suggestions}>
          {t('noResults.suggestions', { returnObjects: true }).map((suggestion) => (
            <Button
              key={suggestion}
              label={suggestion}
              variant="tinted"
              size="small"
              onPress={() => searchFor(suggestion)}
            />
          ))}
        </Row>
      )}
      {resetButton}
    </Message>
  );
}

const styles = StyleSheet.create({ suggestions: { flexWrap: 'wrap', justifyContent: 'center' } });
