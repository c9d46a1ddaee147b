import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  fernFrondSprig,
  lilyOfTheValley,
  madonnaLily,
  speckledLily,
} from '@/artwork/drawings/subjects/lilies';
import { whiteDove } from '@/artwork/drawings/subjects/whiteDove';
import { LILIES_THEME } from '@/artwork/drawings/themes/lilies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.blush };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.lilyWhite,
  stock: STOCKS.forest,
};
const LILY_WHITE_ON_NAVY: Colorway = {
  name: 'Navy',
  palette: FLORAL_PALETTES.lilyWhite,
  stock: STOCKS.navy,
};
const PLUM: Colorway = { name: 'Plum', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.plum };
const SAGE: Colorway = { name: 'Sage', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.sage };
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.sky };
const SLATE: Colorway = { name: 'Slate', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.slate };

const DOVES = {
  primarySubject: whiteDove,
  focalSubjects: [madonnaLily, whiteDove],
  sprigs: [lilyOfTheValley, fernFrondSprig],
};
const WHITE_LILIES = { focalSubjects: [madonnaLily], sprigs: [lilyOfTheValley, fernFrondSprig] };
const PINK_LILIES = { focalSubjects: [speckledLily, madonnaLily] };

export const DESIGNS = createLayeredDesigns(LILIES_THEME, [
  {
    id: 'lilies-at-dusk',
    title: 'Lilies at Dusk',
    altText: 'Painted lilies, callas and ferns along the bottom edge',
    occasion: SAVE_THE_DATES.wedding,
    layout: 'bottomBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [LILY_WHITE_ON_NAVY, PLUM],
  },
  {
    id: 'doves-bring-news',
    title: 'Doves Bring News',
    altText: 'Painted doves, lilies and ferns around a white arch',
    occasion: SAVE_THE_DATES.wedding,
    subjects: DOVES,
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SLATE, BLUSH],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'may-bells',
    title: 'May Bells',
    altText: 'A hexagonal frame with cut-paper lilies, ferns and lily of the valley at two corners',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: WHITE_LILIES,
    layout: 'hexagonSprays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [FOREST, SAGE],
    wording: { overline: 'Please save the date' },
  },
  {
    id: 'sheaf-of-lilies',
    title: 'Sheaf of Lilies',
    altText: 'A sheaf of lilies tied with a bow in an arched window',
    occasion: SAVE_THE_DATES.wedding,
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [BLUSH, SKY],
  },
  {
    id: 'lily-portrait',
    title: 'Lily Portrait',
    altText: 'An arched picture with painted pink and white lilies at two corners',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: PINK_LILIES,
    layout: 'archPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [BLUSH, SLATE],
    wording: { overline: 'Save our date' },
  },
]);
