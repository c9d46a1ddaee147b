import MiniSearch from 'minisearch';
import { translate } from '@/locales/i18n';
import type { Design } from './design';
import type { DesignCategory, DesignCollection, DesignKind } from './designCategories';
import { normalizeSearchText } from './searchText';

export interface CatalogueFilter {
  kind: DesignKind;
  category: DesignCategory | null;
  collection: DesignCollection | null;
}

/** These describe nearly every design, so they would only exclude those that do not list them. */
const STOP_WORDS = new Set(['a', 'and', 'for', 'the', 'party', 'theme', 'invite', 'invitation']);
/** In a shorter term, one different letter is usually a different word. */
const MIN_FUZZY_TERM_LENGTH = 6;
const PLURAL_SUFFIX = /(\w{3})s$/;

function splitTerms(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[^\p{L}\d]+/u)
    .map((term) => term.replace(PLURAL_SUFFIX, '$1'))
    .filter((term) => term !== '' && !STOP_WORDS.has(term));
}

function listKeywords({ tags, category, collection, colorway }: Design): string[] {
  return [
    ...tags,
    translate(`catalogue:categories.${category}`),
    collection ? translate(`catalogue:collections.${collection}`) : '',
    colorway?.name ?? '',
  ];
}

/** Returns a function that finds designs by words, prefixes and near misses, best match first. */
export function createDesignSearch(designs: Design[]): (query: string) => Design[] {
  const index = new MiniSearch({
    fields: ['title', 'keywords'],
    tokenize: splitTerms,
    searchOptions: {
      combineWith: 'AND',
      prefix: true,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 1,
      boost: { title: 2 },
    },
  });
  index.addAll(
    designs.map((design, id) => ({
      id,
      title: design.title,
      keywords: listKeywords(design).join(' '),
    })),
  );

  return (query) =>
    splitTerms(query).length === 0
      ? designs
      : index.search(query).flatMap(({ id }) => designs[Number(id)] ?? []);
}

/** Keeps the designs that match `filter`, and of those only the first colourway of a composition. */
export function filterCompositions(
  designs: Design[],
  { kind, category, collection }: CatalogueFilter,
): Design[] {
  const designsByComposition = new Map<string, Design>();
  for (const design of designs) {
    const isMatch =
      design.kind === kind &&
      (!category || design.category === category) &&
      (!collection || design.collection === collection);
    if (isMatch && !designsByComposition.has(design.compositionId))
      designsByComposition.set(design.compositionId, design);
  }
  return [...designsByComposition.values()];
}
