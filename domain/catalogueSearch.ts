import SearchableMap from 'minisearch/SearchableMap';
import { translate } from '@/locales/i18n';
import type { Design } from './design';
import { normalizeSearchText } from './searchText';
/** These describe nearly every design, so they would only exclude those that do not list them. */
const STOP_WORDS = new Set([
  'a',
  'and',
  'for',
  'the',
  'with',
  'party',
  'theme',
  'themed',
  'invite',
  'invitation',
  'card',
  'old',
  'turning',
]);

const MIN_FUZZY_TERM_LENGTH = 4;

/** Two swapped letters count as two edits. */
const MIN_TWO_EDIT_TERM_LENGTH = 5;

const PLURAL_SUFFIX = /(\w{3})s$/;

/** Matches "5th", "5 year" and "5yo". */
const AGE_PATTERN = /\b(\d+)(?:st|nd|rd|th|[\s-]*(?:years?|yrs?|yo))\b/g;

function splitTerms(text: string, synonyms: Map<string, string>): string[] {
  return normalizeSearchText(text)
    .replace(AGE_PATTERN, '$1')
    .split(/[^\p{L}\d]+/u)
    .map((term) => term.replace(PLURAL_SUFFIX, '$1'))
    .map((term) => synonyms.get(term) ?? term)
    .filter((term) => term !== '' && !STOP_WORDS.has(term));
}

function listKeywords(design: Design, labels: Record<string, string>): string[] {
  const {
    title,
    theme,
    tags,
    characters,
    category,
    subcategory,
    collection,
    colorway,
    supportsPhoto,
  } = design;
  const labelKeys = [category, subcategory, collection, supportsPhoto && 'photo'];
  return [
    title,
    theme,
    ...tags,
    ...characters,
    colorway?.name ?? '',
    ...labelKeys.map((key) => (key && labels[key]) || ''),
  ];
}

function indexDesigns(designs: Design[], synonyms: Map<string, string>): SearchableMap<Design[]> {
  const labels = {
    ...translate('catalogue:categories', { returnObjects: true }),
    ...translate('catalogue:subcategories', { returnObjects: true }),
    ...translate('catalogue:collections', { returnObjects: true }),
    photo: translate('catalogue:filters.photo'),
  };
  // Most keywords are shared by many designs, so each is split once.
  const designsByKeyword = new Map<string, Design[]>();
  for (const design of designs) {
    for (const keyword of listKeywords(design, labels)) {
      if (!designsByKeyword.has(keyword)) designsByKeyword.set(keyword, []);
      designsByKeyword.get(keyword)?.push(design);
    }
  }

  const index = new SearchableMap<Design[]>();
  for (const [keyword, members] of designsByKeyword) {
    for (const term of splitTerms(keyword, synonyms)) index.fetch(term, () => []).push(...members);
  }
  return index;
}

/** Tries the whole word, then words that start with `term`, then the nearest misspellings. */
function findByTerm(index: SearchableMap<Design[]>, term: string): Design[] {
  const exactMatches = index.get(term);
  if (exactMatches) return exactMatches;
  const prefixMatches = [...index.atPrefix(term).values()].flat();
  if (prefixMatches.length > 0 || term.length < MIN_FUZZY_TERM_LENGTH) return prefixMatches;

  const findNear = (editCount: number): Design[] =>
    [...index.fuzzyGet(term, editCount).values()].flatMap(([designs]) => designs);
  const nearMatches = findNear(1);
  return nearMatches.length > 0 || term.length < MIN_TWO_EDIT_TERM_LENGTH
    ? nearMatches
    : findNear(2);
}

/** Returns a function that keeps the designs which match every word of a query, in their order. */
export function createDesignSearch(designs: Design[]): (query: string) => Design[] {
  const synonyms = new Map(
    Object.entries(translate('catalogue:synonyms', { returnObjects: true })),
  );
  let index: SearchableMap<Design[]> | undefined;

  return (query) =>
    splitTerms(query, synonyms).reduce((matches, term) => {
      index ??= indexDesigns(designs, synonyms);
      const termMatches = new Set(findByTerm(index, term));
      return matches.filter((design) => termMatches.has(design));
    }, designs);
}
