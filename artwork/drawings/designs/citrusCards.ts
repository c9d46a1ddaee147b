import { CARDS } from '@/artwork/drawings/occasions/cards';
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

const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.lemon, stock: STOCKS.butter };
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.lemon, stock: STOCKS.cream };
const SKY: Colorway = { name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky };
const WHITE: Colorway = { name: 'White', palette: PALETTES.lemon, stock: STOCKS.cotton };

const TILES = { primarySubject: lemonTree, focalSubjects: [majolicaTile, lemon] };
const MIXED_FRUIT = {
  primarySubject: lemonTree,
  focalSubjects: [leafyOrange, lemon],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};

export const DESIGNS = createLayeredDesigns(CITRUS_THEME, [
  {
    id: 'simply-the-zest',
    title: 'Simply the Zest',
    altText: 'A diamond wallpaper of painted majolica tiles and lemons',
    occasion: CARDS.thankYou,
    isPremium: true,
    isFeatured: true,
    tags: ['tile'],
    subjects: TILES,
    layout: 'wallpaper',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { ...SKY, bandStock: STOCKS.cobalt },
      { ...BUTTER, bandStock: STOCKS.navy },
    ],
    wording: { greeting: 'You’re the Zest', footer: 'Thank you so much' },
  },
  {
    id: 'zest-wishes',
    title: 'Zest Wishes',
    altText: 'Risograph oranges and lemons above and below a slanted band',
    occasion: CARDS.congratulations,
    isPremium: true,
    tags: ['orange'],
    subjects: MIXED_FRUIT,
    layout: 'patternBands',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM],
    wording: { greeting: 'Zest Wishes!', footer: 'What sweet news' },
  },
  {
    id: 'sunshine-for-mom',
    title: 'Sunshine for Mom',
    altText: 'A symmetrical frame of watercolor oranges and lemons',
    occasion: CARDS.mothersDay,
    tags: ['orange'],
    subjects: MIXED_FRUIT,
    layout: 'mirrorFrame',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [WHITE, SKY],
    wording: { greeting: 'Zest Mom Ever', footer: 'Happy Mother’s Day' },
  },
]);
