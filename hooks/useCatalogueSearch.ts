import { useMemo, useState } from 'react';
import { filterCompositions, type CatalogueFilter } from '@/domain/catalogueFilter';
import { rankDesigns, separateLookAlikes } from '@/domain/catalogueOrder';
import { createDesignSearch } from '@/domain/catalogueSearch';
import type { Design } from '@/domain/design';
import { toLocalDateTime, type LocalDate } from '@/domain/localDateTime';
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

type SearchDesigns = ReturnType<typeof createDesignSearch>;

const searchesByCatalogue = new WeakMap<Design[], { today: LocalDate; search: SearchDesigns }>();

/** Ranking and indexing take several frames, so all screens share the result. */
function getDesignSearch(designs: Design[], today: LocalDate): SearchDesigns {
  const cached = searchesByCatalogue.get(designs);
  if (cached?.today === today) return cached.search;
  const search = createDesignSearch(rankDesigns(designs, today));
  searchesByCatalogue.set(designs, { today, search });
  return search;
}

export function useCatalogueSearch(initialFilter: CatalogueFilter): CatalogueSearch {
  const catalogue = useDesigns();
  const { favoriteDesignIds } = useSignedInUser();
  const today = toLocalDateTime(useNow(), useDeviceLocale().timeZone).date;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<BrowserFilter>(initialFilter);
  const matches = useMemo(
    () => getDesignSearch(catalogue.data ?? [], today)(query),
    [catalogue.data, today, query],
  );
  const results = useMemo(() => {
    const candidates = filter.isFavorite
      ? matches.filter(({ id }) => favoriteDesignIds.includes(id))
      : matches;
    return separateLookAlikes(filterCompositions(candidates, filter));
  }, [matches, filter, favoriteDesignIds]);

  function resetFilter(newFilter: BrowserFilter): void {
    setQuery('');
    setFilter(newFilter);
  }

  return {
    catalogue,
    query,
    matches,
    results,
    filter,
    setQuery,
    setFilter,
    resetFilter,
  };
}
