import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/ui/List';
import { ListCell } from '@/components/ui/ListCell';
import { Message } from '@/components/ui/Message';
import { SearchField } from '@/components/ui/SearchField';
import { GUTTER, SPACING } from '@/constants/layout';

interface SearchableListProps<Item> {
  findItems: (query: string) => Item[];
  renderRow: (item: Item) => ReactElement;
  /** Placed between the search field and the rows. */
  header?: ReactNode;
  /** Shown when there are no items even without a query. */
  emptyState?: ReactElement;
  bottomInset?: number;
}

/** A list of people under a search field. */
export function SearchableList<Item extends { id: string }>({
  findItems,
  renderRow,
  header,
  emptyState,
  bottomInset,
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation('guests');
  const [query, setQuery] = useState('');
  const items = findItems(query);
  const noResults = (
    <Message icon={SearchXIcon} title={t('noResults.title')} message={t('noResults.message')} />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      </View>
      {header}
      <List
        data={items}
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={items.length}>
            {renderRow(item)}
          </ListCell>
        )}
        scrollResetKey={query}
        ListEmptyComponent={query ? noResults : emptyState}
        bottomInset={bottomInset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
