import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cuppedPeony, openPeony } from '@/artwork/drawings/subjects/peonies';
import { satinBow } from '@/artwork/drawings/subjects/peonyBouquet';
import { peonyBudSprig, peonyLeafSprig } from '@/artwork/drawings/subjects/peonySprigs';
import { PEONIES_THEME } from '@/artwork/drawings/themes/peonies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.blush };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.forest,
};
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.navy };
const PEONY_CORAL_ON_PLUM: Colorway = {
  name: 'Plum',
  palette: FLORAL_PALETTES.peonyCoral,
  stock: STOCKS.plum,
};
const PEONY_CORAL_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.peonyCoral,
  stock: STOCKS.cotton,
};
const PEONY_PINK_ON_PLUM: Colorway = {
  name: 'Plum',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.plum,
};
const PEONY_PINK_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.cotton,
};
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.peonyCoral, stock: STOCKS.sky };

const BOWS = { focalSubjects: [cuppedPeony, satinBow, openPeony] };
const PEONY_STEMS = { focalSubjects: [cuppedPeony], sprigs: [peonyLeafSprig, peonyBudSprig] };

export const DESIGNS = createLayeredDesigns(PEONIES_THEME, [
  {
    id: 'tying-the-knot',
    title: 'Tying the Knot',
    altText: 'A symmetrical frame of painted peonies and ribbon bows',
    occasion: SAVE_THE_DATES.wedding,
    subjects: BOWS,
    layout: 'mirrorFrame',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [PEONY_PINK_ON_WHITE, NAVY, BLUSH],
    wording: { overline: 'We’re tying the knot' },
  },
  {
    id: 'sealed-with-peonies',
    title: 'Sealed with Peonies',
    altText: 'An open envelope overflowing with painted peonies and ranunculus',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    isFeatured: true,
    tags: ['envelope'],
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [{ ...BLUSH, bandStock: STOCKS.forest }, FOREST],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'june-peonies',
    title: 'June Peonies',
    altText: 'Watercolor peonies and ranunculus along the bottom edge',
    occasion: SAVE_THE_DATES.wedding,
    layout: 'bottomBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [PEONY_CORAL_ON_WHITE, SKY],
  },
  {
    id: 'ring-of-peonies',
    title: 'Ring of Peonies',
    altText: 'A wreath of gold foil peonies and buds',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['wreath'],
    subjects: PEONY_STEMS,
    layout: 'wreath',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [FOREST, PEONY_CORAL_ON_PLUM],
  },
  {
    id: 'peony-portrait',
    title: 'Peony Portrait',
    altText: 'An arched picture with painted peonies and ranunculus at two corners',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    layout: 'archPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [PEONY_PINK_ON_PLUM, PEONY_PINK_ON_WHITE],
    wording: { overline: 'Please save the date' },
  },
]);
