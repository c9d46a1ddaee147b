import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { lemon, lemonTree } from '@/artwork/drawings/subjects/citrus';
import {
  citrusBlossomSprig,
  leafyOrange,
  majolicaTile,
} from '@/artwork/drawings/subjects/citrusGrove';
import { blossom } from '@/artwork/drawings/subjects/flowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { CITRUS_THEME } from '@/artwork/drawings/themes/citrus';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.lemon, stock: STOCKS.blush };
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.lemon, stock: STOCKS.butter };
const COBALT: Colorway = { name: 'Cobalt', palette: PALETTES.lemon, stock: STOCKS.cobalt };
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.lemon, stock: STOCKS.cream };
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.lemon, stock: STOCKS.navy };
const SKY: Colorway = { name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky };
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.lemon, stock: STOCKS.teal };
const WHITE: Colorway = { name: 'White', palette: PALETTES.lemon, stock: STOCKS.cotton };

const TILES = { primarySubject: lemonTree, focalSubjects: [majolicaTile, lemon] };
const ORANGES = {
  focalSubjects: [leafyOrange],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};
const MIXED_FRUIT = {
  primarySubject: lemonTree,
  focalSubjects: [leafyOrange, lemon],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};
const LEMON_BLOSSOMS = {
  primarySubject: lemonTree,
  focalSubjects: [lemon],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};

export const DESIGNS = createLayeredDesigns(CITRUS_THEME, [
  {
    id: 'postcard-from-capri',
    title: 'Postcard from Capri',
    altText: 'Four postage stamps, the largest showing a potted lemon tree',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['stamp'],
    subjects: { ...TILES, focalSubjects: [lemon, majolicaTile, leafyOrange] },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [CREAM, SKY],
    wording: { overline: 'Pack your bags' },
    sample: { location: 'Capri, Italy' },
  },
  {
    id: 'seville-in-spring',
    title: 'Seville in Spring',
    altText: 'Painted oranges and blossoms around a white arch',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['orange'],
    subjects: ORANGES,
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [TEAL, BLUSH, NAVY],
  },
  {
    id: 'freshly-squeezed',
    title: 'Freshly Squeezed',
    altText: 'A pattern of risograph oranges and lemons above a scalloped band',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['orange'],
    subjects: MIXED_FRUIT,
    layout: 'halfPattern',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [
      { ...CREAM, bandStock: STOCKS.cobalt },
      { ...BLUSH, bandStock: STOCKS.magenta },
    ],
    wording: { overline: 'Squeeze us in' },
  },
  {
    id: 'limoncello',
    title: 'Limoncello',
    altText: 'A hexagonal frame with block-printed lemons and blossoms at two corners',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: LEMON_BLOSSOMS,
    layout: 'hexagonSprays',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [SKY, COBALT],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'my-main-squeeze',
    title: 'My Main Squeeze',
    altText: 'A round picture in a wreath of painted lemons and blossoms',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['wreath'],
    subjects: LEMON_BLOSSOMS,
    layout: 'wreathPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [WHITE, COBALT, BUTTER],
  },
]);
