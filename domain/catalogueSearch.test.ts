import { buildDesign, listIds } from '@/tests/support/buildDesign';
import { createDesignSearch } from './catalogueSearch';

const child = { subcategory: 'childBirthday' } as const;
const roar = { ...child, title: 'Big Roar', compositionId: 'roar', tags: ['dinosaur', 'garden'] };
const DESIGNS = [
  buildDesign('roar', roar),
  buildDesign('roar-midnight', {
    ...roar,
    colorway: { name: 'Midnight', swatch: ['#000000', '#ffffff'] },
  }),
  buildDesign('tale', { ...child, tags: ['unicorn', 'princess'], characters: ['Sorbetta'] }),
  buildDesign('five', { ...child, tags: ['5', 'excavator', 'fire truck'] }),
  buildDesign('six', { ...child, tags: ['6', 'superhero'] }),
  buildDesign('frog', { subcategory: 'firstBirthday', tags: ['prince', 'rabbit'] }),
  buildDesign('sixteen', { title: 'Sweet Sixteen', subcategory: 'teenBirthday' }),
  buildDesign('toast', { subcategory: 'adultBirthday' }),
  buildDesign('fete', { title: 'Garden Fête', category: 'babyShower', collection: 'watercolour' }),
  buildDesign('posies', { category: 'babyShower', tags: ['girl'] }),
  buildDesign('peony', { title: 'Peony', kind: 'saveTheDate', category: 'wedding' }),
].map((design) => ({ ...design, theme: '' }));
const DINOSAUR_IDS = ['roar', 'roar-midnight'];
const searchDesigns = createDesignSearch(DESIGNS);

describe('createDesignSearch', () => {
  it.each([
    ['a prefix', 'peo', ['peony']],
    ['a title without its accent', 'FETE', ['fete']],
    ['a character', 'sorbetta', ['tale']],
    ['a kind', 'save the date', ['peony']],
    ['the British spelling of a collection', 'watercolour', ['fete']],
    ['a number that is not an age', '50th fete', ['fete']],
    ['a plural', 'peonies', ['peony']],
    ['a synonym', 'diggers', ['five']],
    ['every word of a query', 'midnight dino', ['roar-midnight']],
    ['a phrase with stop words', 'a dinosaur party invitation', DINOSAUR_IDS],
    ['a title before a tag', 'garden', ['fete', ...DINOSAUR_IDS]],
    ['a whole word before a longer one', 'princes', ['frog', 'tale']],
    ['swapped letters', 'unicron', ['tale']],
    ['two typos in a long word', 'dinasour', DINOSAUR_IDS],
    ['a compound that is typed as two words', 'super heroes', ['six']],
    ['two words that are typed as one', 'firetruck', ['five']],
    ['an ordinal', '1st birthday', ['frog']],
    ['a number in digits', 'sweet 16', ['sixteen']],
    ['an age’s numeral, then its age group', '5 year old', ['five', ...DINOSAUR_IDS, 'tale']],
    ['an age that has no numeral', '60th birthday', ['toast']],
    ['a gender first, without excluding the rest', 'baby shower girl', ['posies', 'fete']],
    ['nothing for a known word that resembles another', 'pony', []],
    ['nothing for two typos in a short word', 'gordon', []],
    ['everything for punctuation', ' ?! ', listIds(DESIGNS)],
  ])('matches %s', (_, query, expectedIds) => {
    expect(listIds(searchDesigns(query))).toEqual(expectedIds);
  });

  it.each([
    ['unicorn party invitations', 'tale'],
    ['5 year old boy', 'five'],
    ['1st birthday bunny', 'frog'],
  ])('keeps its match at every keystroke of "%s"', (query, expectedId) => {
    const prefixes = [...query].map((_, index) => query.slice(0, index + 1));

    expect(
      prefixes.filter((prefix) => !listIds(searchDesigns(prefix)).includes(expectedId)),
    ).toEqual([]);
  });
});
