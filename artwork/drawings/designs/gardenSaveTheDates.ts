import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { anemone, rose } from '@/artwork/drawings/subjects/flowers';
import { pomponDahlia, rosebudSprig } from '@/artwork/drawings/subjects/gardenBlooms';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { GARDEN_THEME } from '@/artwork/drawings/themes/garden';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.blush, stock: STOCKS.blush };
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.dahlia, stock: STOCKS.cream };
const FOREST: Colorway = { name: 'Forest', palette: PALETTES.dahlia, stock: STOCKS.forest };
const LILAC: Colorway = { name: 'Lilac', palette: PALETTES.lavender, stock: STOCKS.lilac };
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.blush, stock: STOCKS.navy };
const PLUM: Colorway = { name: 'Plum', palette: PALETTES.blush, stock: STOCKS.plum };
const WHITE: Colorway = { name: 'White', palette: PALETTES.blush, stock: STOCKS.cotton };

const DAHLIAS = {
  focalSubjects: [pomponDahlia, anemone],
  sprigs: [eucalyptus, rosebudSprig, leafSprig],
};
const ROSEBUDS = {
  focalSubjects: [rose, anemone, pomponDahlia],
  sprigs: [rosebudSprig, eucalyptus, leafSprig],
};

export const DESIGNS = createLayeredDesigns(GARDEN_THEME, [
  {
    id: 'dahlia-days',
    title: 'Dahlia Days',
    altText: 'Painted dahlias, anemones and rosebuds cascading down one side',
    occasion: SAVE_THE_DATES.wedding,
    isFeatured: true,
    tags: ['dahlia'],
    subjects: DAHLIAS,
    layout: 'sideCascade',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [PLUM, CREAM, FOREST],
  },
  {
    id: 'a-letter-in-roses',
    title: 'A Letter in Roses',
    altText: 'An open envelope overflowing with watercolor roses, dahlias and rosebuds',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['dahlia', 'envelope'],
    subjects: ROSEBUDS,
    layout: 'envelope',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [{ ...WHITE, bandStock: STOCKS.slate }, LILAC, { ...BLUSH, bandStock: STOCKS.plum }],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'paper-rose-promise',
    title: 'Paper Rose Promise',
    altText: 'A hexagonal frame with cut-paper roses and anemones at two corners',
    occasion: SAVE_THE_DATES.wedding,
    layout: 'hexagonSprays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [NAVY, LILAC, BLUSH],
    wording: { overline: 'Please save the date' },
  },
]);
