import { buildDesign, listIds } from '@/tests/support/buildDesign';
import { filterCompositions, type CatalogueFilter } from './catalogueFilter';

const DESIGNS = [
  buildDesign('dino', { subcategory: 'childBirthday' }),
  buildDesign('dino-midnight', { compositionId: 'dino', premium: false }),
  buildDesign('garden', { category: 'babyShower', collection: 'watercolour', supportsPhoto: true }),
  buildDesign('peony', { kind: 'saveTheDate' }),
];

describe('filterCompositions', () => {
  it.each<[Partial<CatalogueFilter>, string[]]>([
    [{}, ['dino', 'garden']],
    [{ kind: 'saveTheDate' }, ['peony']],
    [{ category: 'birthday' }, ['dino']],
    [{ subcategory: 'childBirthday' }, ['dino']],
    [{ collection: 'watercolour' }, ['garden']],
    [{ isFree: true }, ['dino-midnight']],
    [{ hasPhoto: true }, ['garden']],
    [{ category: 'birthday', collection: 'watercolour' }, []],
  ])('keeps one colourway of each match of %j', (overrides, expectedIds) => {
    expect(listIds(filterCompositions(DESIGNS, { kind: 'invitation', ...overrides }))).toEqual(
      expectedIds,
    );
  });
});
