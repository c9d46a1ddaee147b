import SearchableMap from 'minisearch/SearchableMap';
import { createSearchIndex, splitWords, stemWord, type SearchIndex } from './catalogueSearchIndex';
import type { Design } from './design';
import type { DesignSubcategory } from './designCategories';

/** These describe nearly every design, so they would only exclude those that do not list them. */
const STOP_WORDS = [
  ...['an', 'and', 'for', 'in', 'my', 'of', 'the', 'to', 'with'],
  ...['party', 'theme', 'themed', 'invite', 'invitation', 'card', 'old', 'turning'],
];

/** Few of the designs that suit these words list them, so they put their matches first and exclude nothing. */
const OPTIONAL_WORDS = ['boy', 'girl', 'son', 'daughter', 'toddler', 'little', 'cute', 'eve'];

const AGE_UNITS = ['years', 'yrs', 'yo', 'old'];
const MIN_TEEN_AGE = 13;
const MIN_ADULT_AGE = 20;
const MAX_AGE = 110;
const NUMBER_PATTERN = /^\d+$/;
const SINGLE_LETTER_PATTERN = /^[a-z]$/;

const MIN_ONE_TYPO_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 8;

/** What one word of a query adds to a design's score. */
const SCORES = { primary: 4, secondary: 3, primaryPrefix: 2, secondaryPrefix: 1, ageGroup: 1 };

/** A score for each design, by its index. 0 is no match. */
type Scores = Uint8Array;

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}

/** Returns the terms of the nearest indexed words. Two swapped letters count as one typo. */
function findCorrections({ termsByWord }: SearchIndex, word: string): string[] {
  if (word.length < MIN_ONE_TYPO_LENGTH) return [];
  // A tree of every word would take longer to build than a keystroke may.
  const candidates = new SearchableMap<string>();
  termsByWord.forEach((term, candidate) => {
    const hasSimilarStart = candidate[0] === word[0] || candidate.endsWith(word.slice(2));
    if (hasSimilarStart && Math.abs(candidate.length - word.length) <= 2)
      candidates.set(candidate, term);
  });
  const matches = [...candidates.fuzzyGet(word, 2)];
  const nearest = matches.filter(
    ([candidate, [, editCount]]) => editCount === 1 || sortLetters(candidate) === sortLetters(word),
  );
  const corrections = nearest.length > 0 || word.length < MIN_TWO_TYPO_LENGTH ? nearest : matches;
  return corrections.map(([, [term]]) => term);
}

function findCompletions({ termsByWord }: SearchIndex, prefix: string): string[] {
  const terms = new Set<string>();
  termsByWord.forEach((term, word) => {
    if (word.startsWith(prefix)) terms.add(term);
  });
  return [...terms];
}

function getAgeGroup(age: number): DesignSubcategory {
  if (age <= 1) return 'firstBirthday';
  if (age < MIN_TEEN_AGE) return 'childBirthday';
  return age < MIN_ADULT_AGE ? 'teenBirthday' : 'adultBirthday';
}

/** Matches the birthday designs that suit `age` and show no numeral. */
function scoreAgeGroup(designs: Design[], age: number, scores: Scores): void {
  if (age > MAX_AGE) return;
  const ageGroup = getAgeGroup(age);
  designs.forEach(({ subcategory, tags }, designIndex) => {
    if (subcategory === ageGroup && !tags.some((tag) => Number(tag) > 0))
      scores[designIndex] ||= SCORES.ageGroup;
  });
}

/** Matches the whole word, words that start with it, and failing both, its nearest spellings. */
function scoreWord(designs: Design[], index: SearchIndex, word: string, isLast: boolean): Scores {
  const scores = new Uint8Array(designs.length);

  function addMatches(terms: string[], primaryScore: number, secondaryScore: number): void {
    for (const posting of terms.flatMap((term) => index.postingsByTerm.get(term) ?? [])) {
      const score = posting.isPrimary ? primaryScore : secondaryScore;
      posting.designIndexes.forEach((designIndex) => {
        if (score > (scores[designIndex] ?? 0)) scores[designIndex] = score;
      });
    }
  }

  const term = index.getTerm(word);
  addMatches([term], SCORES.primary, SCORES.secondary);
  if (NUMBER_PATTERN.test(term)) {
    scoreAgeGroup(designs, Number(term), scores);
    return scores;
  }
  const isIndexed = index.postingsByTerm.has(term);
  const completions = isLast || !isIndexed ? findCompletions(index, word) : [];
  addMatches(completions, SCORES.primaryPrefix, SCORES.secondaryPrefix);
  if (!isIndexed && completions.length === 0)
    addMatches(findCorrections(index, word), SCORES.primary, SCORES.secondary);
  return scores;
}

/** Drops the words that select nothing, and joins the halves of a compound such as "super hero". */
function parseQuery(words: string[], index: SearchIndex): string[] {
  const queryWords: string[] = [];
  for (const word of words) {
    const previousWord = queryWords.at(-1) ?? '';
    const isAgeUnit =
      NUMBER_PATTERN.test(index.getTerm(previousWord)) &&
      AGE_UNITS.some((unit) => unit.startsWith(word));
    if (isAgeUnit || SINGLE_LETTER_PATTERN.test(word) || STOP_WORDS.includes(stemWord(word)))
      continue;
    if (previousWord && index.singleWordTerms.has(index.getTerm(previousWord + word)))
      queryWords.splice(-1, 1, previousWord + word);
    else queryWords.push(word);
  }
  return queryWords;
}

/** Keeps the designs that match every required word. Those with equal scores keep their order. */
function rankMatches(
  designs: Design[],
  words: { scores: Scores; isOptional: boolean }[],
): Design[] {
  const designsByScore: Design[][] = [];
  designs.forEach((design, designIndex) => {
    let totalScore = 0;
    const isMatch = words.every(({ scores, isOptional }) => {
      const score = scores[designIndex] ?? 0;
      totalScore += score;
      return score > 0 || isOptional;
    });
    if (isMatch) (designsByScore[totalScore] ??= []).push(design);
  });
  return designsByScore.reverse().flat();
}

/** Returns a function that finds the designs which match a query, the closest first. */
export function createDesignSearch(designs: Design[]): (query: string) => Design[] {
  // Indexing takes a few frames, so it must not wait for the first keystroke.
  const index = createSearchIndex(designs);

  return (query) => {
    const typedWords = splitWords(query);
    const words = parseQuery(typedWords, index);
    const lastWord = words.at(-1);
    if (!lastWord) return designs;
    const scoredWords = words.map((word) => ({
      scores: scoreWord(designs, index, word, word === typedWords.at(-1)),
      isOptional: OPTIONAL_WORDS.includes(stemWord(word)),
      isNumber: NUMBER_PATTERN.test(index.getTerm(word)),
    }));
    const matches = rankMatches(designs, scoredWords);
    if (matches.length > 0) return matches;
    // "unicorn par" is about to become "unicorn party".
    const isUnfinished = [...STOP_WORDS, ...OPTIONAL_WORDS].some((word) =>
      word.startsWith(lastWord),
    );
    if (isUnfinished) return rankMatches(designs, scoredWords.slice(0, -1));
    // The number in "50th anniversary" is not an age.
    const nonNumericWords = scoredWords.filter(({ isNumber }) => !isNumber);
    return nonNumericWords.some(({ isOptional }) => !isOptional)
      ? rankMatches(designs, nonNumericWords)
      : [];
  };
}
