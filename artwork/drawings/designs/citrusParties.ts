import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { citrusBlossomSprig, leafyOrange } from '@/artwork/drawings/subjects/citrusGrove';
import { blossom } from '@/artwork/drawings/subjects/flowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { CITRUS_THEME } from '@/artwork/drawings/themes/citrus';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.lemon, stock: STOCKS.blush };
const MINT: Colorway = { name: 'Mint', palette: PALETTES.lemon, stock: STOCKS.mint };
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.lemon, stock: STOCKS.navy };
const PEACH: Colorway = { name: 'Peach', palette: PALETTES.lemon, stock: STOCKS.peach };
const SKY: Colorway = { name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky };
const WHITE: Colorway = { name: 'White', palette: PALETTES.lemon, stock: STOCKS.cotton };

const ORANGES = {
  focalSubjects: [leafyOrange],
  fillers: [blossom],
  sprigs: [leafSprig, citrusBlossomSprig],
};

export const DESIGNS = createLayeredDesigns(CITRUS_THEME, [
  {
    id: 'little-clementine',
    title: 'Little Clementine',
    altText: 'Watercolor oranges and blossoms around a white oval',
    occasion: INVITATIONS.babyShower,
    tags: ['orange'],
    subjects: ORANGES,
    layout: 'ovalLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [PEACH, MINT, WHITE],
    wording: { overline: 'A sweet one is due' },
  },
  {
    id: 'two-sweet-lemons',
    title: 'Two Sweet Lemons',
    altText: 'A large number 2 trimmed with painted lemons and citrus slices',
    occasion: INVITATIONS.childBirthday,
    layout: 'floralNumeral',
    age: 2,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SKY, BLUSH, NAVY],
    wording: { overline: 'Two sweet' },
    sample: { title: 'Clem is two!' },
  },
]);
