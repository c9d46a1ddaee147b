import { translate } from '@/locales/i18n';
import type { Design } from './design';
import { normalizeSearchText } from './searchText';

/** The designs that share one title, label or tag. */
export interface Posting {
  designIndexes: number[];
  /** True for a title, a character or a filter's label, which rank above a tag. */
  isPrimary: boolean;
}

export interface SearchIndex {
  /** A term is what a word shares with its plural and its synonyms. */
  getTerm: (word: string) => string;
  /** Has every indexed word and every synonym. */
  termsByWord: Map<string, string>;
  postingsByTerm: Map<string, Posting[]>;
  /** Leaves out the terms that only come from joining the two words of a keyword. */
  singleWordTerms: Set<string>;
}

type KeywordGroups = Record<'primary' | 'secondary', Map<string, number[]>>;

const PLAIN_TEXT = /^[a-zA-Z ]*$/;
const WORD_SEPARATOR = /[^a-z\d\u00c0-\u1fff\u3040-\ud7ff]+/;
/** Also matches an unfinished suffix, as in "1s", but not a decade such as "70s". */
const ORDINAL_OR_AGE = /^(?!\d*0s$)(\d+)(?:st?|nd?|rd?|th?|y[a-z]*)$/;
const SILENT_E_ENDING = /(?:[sxo]|[cs]h)e$/;

export function splitWords(text: string): string[] {
  // Most keywords need no normalisation, which is slow for thousands of them.
  const words = PLAIN_TEXT.test(text)
    ? text.toLowerCase().split(' ')
    : normalizeSearchText(text).split(WORD_SEPARATOR);
  return words.filter(Boolean);
}

/** Gives a singular and its plural one stem, which need not be a word. "5th" becomes "5". */
export function stemWord(word: string): string {
  if (word < 'a') return word.replace(ORDINAL_OR_AGE, '$1');
  const isPlural = word.length > 3 && word.endsWith('s') && !word.endsWith('ss');
  const stem = isPlural ? word.slice(0, -1) : word;
  if (!stem.endsWith('e')) return stem;
  if (stem.endsWith('ie')) return `${stem.slice(0, -2)}y`;
  return SILENT_E_ENDING.test(stem) ? stem.slice(0, -1) : stem;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

/** Most keywords are shared by many designs, so grouping lets each be split into words once. */
function groupByKeyword(designs: Design[]): KeywordGroups {
  const labels = {
    ...translate('catalogue:kinds', { returnObjects: true }),
    ...translate('catalogue:categories', { returnObjects: true }),
    ...translate('catalogue:subcategories', { returnObjects: true }),
    ...translate('catalogue:collections', { returnObjects: true }),
    ...translate('catalogue:filters', { returnObjects: true }),
  };
  const primary = new Map<string, number[]>();
  const secondary = new Map<string, number[]>();
  designs.forEach((design, index) => {
    appendValue(primary, design.title, index);
    appendValue(primary, labels[design.category], index);
    if (design.kind === 'saveTheDate') appendValue(primary, labels.saveTheDate, index);
    if (design.subcategory) appendValue(primary, labels[design.subcategory], index);
    if (design.collection) appendValue(primary, labels[design.collection], index);
    if (design.supportsPhoto) appendValue(primary, labels.photo, index);
    if (!design.premium) appendValue(primary, labels.free, index);
    design.characters.forEach((name) => appendValue(primary, name, index));
    appendValue(secondary, design.theme, index);
    if (design.colorway) appendValue(secondary, design.colorway.name, index);
    design.tags.forEach((tag) => appendValue(secondary, tag, index));
  });
  return { primary, secondary };
}

export function createSearchIndex(designs: Design[]): SearchIndex {
  const { primary, secondary } = groupByKeyword(designs);
  const synonyms = Object.entries(translate('catalogue:synonyms', { returnObjects: true }));
  const termsByStem = new Map(synonyms.map(([word, term]) => [stemWord(word), stemWord(term)]));
  const termsByWord = new Map(synonyms.map(([word, term]) => [word, stemWord(term)]));
  const postingsByTerm = new Map<string, Posting[]>();
  const singleWordTerms = new Set<string>();

  function getTerm(word: string): string {
    const stem = stemWord(word);
    return termsByStem.get(stem) ?? stem;
  }

  function addWord(word: string, posting: Posting): string {
    const term = termsByWord.get(word) ?? getTerm(word);
    termsByWord.set(word, term);
    appendValue(postingsByTerm, term, posting);
    return term;
  }

  for (const group of [primary, secondary]) {
    group.forEach((designIndexes, keyword) => {
      const posting = { designIndexes, isPrimary: group === primary };
      const words = splitWords(keyword);
      words.forEach((word) => singleWordTerms.add(addWord(word, posting)));
      // Lets "firetruck" find "fire truck".
      if (words.length === 2) addWord(words.join(''), posting);
    });
  }
  return { getTerm, termsByWord, postingsByTerm, singleWordTerms };
}
