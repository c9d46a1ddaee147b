import { useMemo, useState } from 'react';
import { filterCompositions, type CatalogueFilter } from '@/domain/catalogueFilter';
import { rankDesigns, separateLookAlikes } from '@/domain/catalogueOrder';
import { createDesignSearch } from '@/domain/catalogueSearch';
import type { Design } from '@/domain/design';
import { toLocalDateTime } from '@/domain/localDateTime';
import { useSignedInUser } from './useAccount';
import { useDesigns } from './useDesigns';
import { useDeviceLocale } from './useDeviceLocale';
import { useNow } from './useNow';
import type { QueryState } from './useQuery';

export type BrowserFilter = CatalogueFilter & { isFavorite?: boolean };

export interface CatalogueSearch {
  catalogue: QueryState<Design[]>;
  query: string;
  /** The designs that match `query`, best first, before `filter` is applied. */
  matches: Design[];
  /** One design for each tile of the grid. */
  results: Design[];
  filter: BrowserFilter;
  setQuery: (query: string) => void;
  setFilter: (filter: BrowserFilter) => void;
  /** Clears the query too. */
  resetFilter: (filter: BrowserFilter) => void;
}

export function useCatalogueSearch(initialFilter: CatalogueFilter): CatalogueSearch {
  const catalogue = useDesigns();
  const { favoriteDesignIds } = useSignedInUser();
  const today = toLocalDateTime(useNow(), useDeviceLocale().timeZone).date;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<BrowserFilter>(initialFilter);
  const searchDesigns = useMemo(
    () => createDesignSearch(rankDesigns(catalogue.data ?? [], today)),
    [catalogue.data, today],
  );
  const matches = searchDesigns(query);
  const candidates = filter.isFavorite
    ? matches.filter(({ id }) => favoriteDesignIds.includes(id))
    : matches;

  function resetFilter(newFilter: BrowserFilter): void {
    setQuery('');
    setFilter(newFilter);
  }

  return {
    catalogue,
    query,
    matches,
    results: separateLookAlikes(filterCompositions(candidates, filter)),
    filter,
    setQuery,
    setFilter,
    resetFilter,
  };
}
