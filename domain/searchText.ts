const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;
const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;
/** Latin letters that NFD does not decompose into a base letter and a mark. */
const ASCII_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Removes case, accents and apostrophes, so that "zoe ohara" matches "Zoë O’Hara". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .replace(NON_ASCII_CHARACTERS, (character) => ASCII_SPELLINGS[character] ?? character);
}

export function splitSearchTerms(text: string): string[] {
  return normalizeSearchText(text)
    .split(/[\s,]+/)
    .filter(Boolean);
}

/** Keeps the items whose normalised `searchText` contains every term of `query`. */
export function filterBySearchText<Item extends { searchText: string }>(
  items: Item[],
  query: string,
): Item[] {
  return splitSearchTerms(query).reduce(
    (matches, term) => matches.filter((item) => item.searchText.includes(term)),
    items,
  );
}
