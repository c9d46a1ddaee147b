import { filterCompositions, type CatalogueFilter } from './catalogueFilter';
import { createDesignSearch } from './catalogueSearch';
import type { Design } from './design';

function buildDesign(id: string, overrides: Partial<Design>) {
  const defaults = { kind: 'invitation', category: 'birthday', collection: null, tags: [] };
  return { id, compositionId: id, ...defaults, ...overrides } as Design;
}

const dino = { title: 'Dino Roar', compositionId: 'dino', tags: ['dinosaur', 'garden'] };
const DESIGNS = [
  buildDesign('dino', dino),
  buildDesign('dino-midnight', {
    ...dino,
    colorway: { name: 'Midnight', swatch: ['#000000', '#ffffff'] },
  }),
  buildDesign('garden', {
    title: 'Garden Fête',
    category: 'babyShower',
    collection: 'watercolour',
  }),
  buildDesign('peony', { title: 'Peony', kind: 'saveTheDate', category: 'wedding' }),
];

describe('createDesignSearch', () => {
  const searchDesigns = createDesignSearch(DESIGNS);

  it.each([
    ['a prefix', 'peo', ['peony']],
    ['a title without its accent', 'FETE', ['garden']],
    ['a category', 'baby shower', ['garden']],
    ['the American spelling of a collection', 'watercolor', ['garden']],
    ['a plural', 'dinosaurs', ['dino', 'dino-midnight']],
    ['every word of a query', 'midnight dino', ['dino-midnight']],
    ['a phrase with stop words', 'a dinosaur party invitation', ['dino', 'dino-midnight']],
    ['a title before a tag', 'garden', ['garden', 'dino', 'dino-midnight']],
    ['nothing for a near miss of a short word', 'pony', []],
    ['everything for punctuation', ' ?! ', DESIGNS.map(({ id }) => id)],
  ])('matches %s', (_, query, expectedIds) => {
    expect(searchDesigns(query).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('filterCompositions', () => {
  it.each<[Partial<CatalogueFilter>, string[]]>([
    [{}, ['dino', 'garden']],
    [{ kind: 'saveTheDate' }, ['peony']],
    [{ category: 'birthday' }, ['dino']],
    [{ collection: 'watercolour' }, ['garden']],
    [{ category: 'birthday', collection: 'watercolour' }, []],
  ])('keeps one colourway of each match of %j', (overrides, expectedIds) => {
    const filter = { kind: 'invitation', category: null, collection: null, ...overrides } as const;

    expect(filterCompositions(DESIGNS, filter).map(({ id }) => id)).toEqual(expectedIds);
  });
});
