import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { DesignDocument } from '@/domain/design';
import {
  DESIGN_CATEGORIES,
  DESIGN_COLLECTIONS,
  DESIGN_SUBCATEGORIES,
} from '@/domain/designCategories';
import { readDesigns, readGroupDesigns } from '@/scripts/catalogue/readDesigns';
import { listFiles } from './build/files';
import { GENERATED_DIRECTORY } from './build/paths';
import { listDuplicateProblems } from './checks/duplicateProblems';
import type { Character } from './engine/characters/sprite';
import { LAYOUTS } from './engine/layouts';

const designs = readDesigns();
const compositions = designs.filter(({ id, compositionId }) => id === compositionId);

function countDistinct(values: unknown[]): number {
  return new Set(values).size;
}

const isEventDesign = ({ kind }: DesignDocument) => kind !== 'card';
const isCard = ({ kind }: DesignDocument) => kind === 'card';
const characterDesigns = designs.filter(({ collection }) => collection === 'characters');

test.each([
  ['invitations and save-the-dates', 2000, designs.filter(isEventDesign).length],
  [
    'compositions of invitations and save-the-dates',
    1000,
    compositions.filter(isEventDesign).length,
  ],
  ['save-the-dates', 200, designs.filter(({ kind }) => kind === 'saveTheDate').length],
  ['greeting cards', 300, designs.filter(isCard).length],
  ['compositions of greeting cards', 200, compositions.filter(isCard).length],
  ['designs with a photo slot', 250, designs.filter(({ supportsPhoto }) => supportsPhoto).length],
  ['characters', 200, designs.filter(({ portraitLayer }) => portraitLayer).length],
  [
    'worlds with a painted scene',
    20,
    countDistinct(
      characterDesigns.filter(({ layers }) => layers.length === 1).map(({ theme }) => theme),
    ),
  ],
  [
    'themes',
    40,
    countDistinct(designs.filter(({ layout }) => layout in LAYOUTS).map(({ theme }) => theme)),
  ],
])('the catalogue has enough %s: at least %i', (_, minimum, count) => {
  expect(count).toBeGreaterThanOrEqual(minimum);
});

test('the characters in the catalogue belong to at least 100 species', async () => {
  const characterNames = new Set(designs.flatMap(({ characters }) => characters));
  const modules = await Promise.all(
    listFiles('artwork/drawings/worlds', 'characters.ts').map(
      (file) => import(`./drawings/worlds/${file}`) as Promise<Record<string, Character>>,
    ),
  );
  const speciesNames = modules
    .flatMap((characters) => Object.values(characters))
    .filter(({ name }) => characterNames.has(name))
    .map(({ species }) => species.name);
  expect(countDistinct(speciesNames)).toBeGreaterThanOrEqual(100);
});

test('there are at least 8 techniques, and each is a collection with designs', () => {
  const techniques = DESIGN_COLLECTIONS.filter((collection) => collection !== 'characters');
  const collections = new Set(designs.map(({ collection }) => collection));
  expect(techniques.length).toBeGreaterThanOrEqual(8);
  expect(techniques.filter((technique) => !collections.has(technique))).toEqual([]);
});

test('the catalogue has the ten bespoke compositions', () => {
  expect(readGroupDesigns('bespoke').map(({ id }) => id)).toEqual(
    expect.arrayContaining([
      'around-the-sun',
      'folk-garden',
      'give-thanks',
      'lets-roll',
      'main-squeeze',
      'midnight-toast',
      'over-the-moon',
      'pressed-peony',
      'rose-wreath',
      'winter-village',
    ]),
  );
});

test('no two designs share an id, a title, a lead character or their artwork', () => {
  expect(listDuplicateProblems(designs)).toEqual([]);
});

test('no composition has more than four colourways', () => {
  const counts = compositions.map(
    ({ id }) => designs.filter(({ compositionId }) => compositionId === id).length,
  );
  expect(Math.max(...counts)).toBeLessThanOrEqual(4);
});

test('every character has a portrait', () => {
  const leadNames = designs.flatMap(({ portraitLayer, characters }) =>
    portraitLayer ? characters.slice(0, 1) : [],
  );
  expect(new Set(designs.flatMap(({ characters }) => characters))).toEqual(new Set(leadNames));
});

test('every category and subcategory has designs', () => {
  const names = designs.flatMap(({ category, subcategory }) => [category, subcategory]);
  expect(
    [...DESIGN_CATEGORIES, ...DESIGN_SUBCATEGORIES].filter((name) => !names.includes(name)),
  ).toEqual([]);
});

test.each([
  ['designs', designs],
  ['compositions', compositions],
])('a third of the %s in every category of every kind are free', (_, items) => {
  const getKey = ({ kind, category, subcategory }: DesignDocument) =>
    `${kind} ${subcategory ?? category}`;
  const failingKeys = [...new Set(items.map(getKey))].filter((key) => {
    const members = items.filter((design) => getKey(design) === key);
    return members.filter(({ premium }) => !premium).length < members.length / 3;
  });
  expect(failingKeys).toEqual([]);
});

test('every bundled design is free', () => {
  const files = readdirSync(join(GENERATED_DIRECTORY, 'bundled'));
  expect(designs.filter(({ id, premium }) => premium && files.includes(`${id}-art.webp`))).toEqual(
    [],
  );
});

test('the committed bitmaps total at most 64 MB', () => {
  const sizes = listFiles(GENERATED_DIRECTORY, '.webp').map(
    (file) => statSync(join(GENERATED_DIRECTORY, file)).size,
  );
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(64_000_000);
});
