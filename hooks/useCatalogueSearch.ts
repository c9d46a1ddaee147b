import { useMemo, useState } from 'react';
import { createDesignSearch, type CatalogueFilter } from '@/domain/catalogueSearch';
import type { Design } from '@/domain/design';
import { useDesigns } from './useDesigns';
import type { QueryState } from './useQuery';

const DEFAULT_FILTER: CatalogueFilter = { kind: 'invitation', category: null, collection: null };

export interface CatalogueSearch {
  catalogue: QueryState<Design[]>;
  query: string;
  /** The designs that match `query`, before `filter` is applied. */
  matches: Design[];
  filter: CatalogueFilter;
  setQuery: (query: string) => void;
  setFilter: (filter: CatalogueFilter) => void;
  /** Clears the query and every part of the filter that is not given. */
  resetFilter: (filter?: Partial<CatalogueFilter>) => void;
}

export function useCatalogueSearch(): CatalogueSearch {
  const catalogue = useDesigns();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const searchDesigns = useMemo(() => createDesignSearch(catalogue.data ?? []), [catalogue.data]);

  function resetFilter(keptFilter?: Partial<CatalogueFilter>): void {
    setQuery('');
    setFilter({ ...DEFAULT_FILTER, ...keptFilter });
  }

  return {
    catalogue,
    query,
    matches: searchDesigns(query),
    filter,
    setQuery,
    setFilter,
    resetFilter,
  };
}
