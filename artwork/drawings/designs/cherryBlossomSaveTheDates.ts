import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  cherryLeafSprig,
  sakuraBranch,
  sakuraBudTwig,
  sakuraCluster,
  saucerMagnolia,
} from '@/artwork/drawings/subjects/cherryBlossom';
import { flyingCrane } from '@/artwork/drawings/subjects/cranesAndFans';
import { CHERRY_BLOSSOM_THEME } from '@/artwork/drawings/themes/cherryBlossom';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.blush };
const CHARCOAL: Colorway = {
  name: 'Charcoal',
  palette: FLORAL_PALETTES.sakuraPink,
  stock: STOCKS.charcoal,
};
const CREAM: Colorway = { name: 'Cream', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.cream };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.sakuraPink,
  stock: STOCKS.forest,
};
const MINT: Colorway = { name: 'Mint', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.mint };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.navy };
const PLUM: Colorway = { name: 'Plum', palette: FLORAL_PALETTES.sakuraPlum, stock: STOCKS.plum };
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.sky };
const TEAL: Colorway = { name: 'Teal', palette: FLORAL_PALETTES.sakuraPink, stock: STOCKS.teal };

const CRANES = { focalSubjects: [sakuraCluster, flyingCrane] };
const MAGNOLIAS = {
  focalSubjects: [saucerMagnolia, sakuraCluster],
  sprigs: [sakuraBranch, cherryLeafSprig, sakuraBudTwig],
};

export const DESIGNS = createLayeredDesigns(CHERRY_BLOSSOM_THEME, [
  {
    id: 'cranes-in-flight',
    title: 'Cranes in Flight',
    altText: 'Painted cranes and cherry blossoms around a white oval',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: CRANES,
    layout: 'ovalLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [TEAL, NAVY],
  },
  {
    id: 'first-blossom',
    title: 'First Blossom',
    altText: 'Painted cherry blossom branches cascading down one side',
    occasion: SAVE_THE_DATES.wedding,
    isFeatured: true,
    layout: 'sideCascade',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SKY, CHARCOAL],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'gilded-sakura',
    title: 'Gilded Sakura',
    altText: 'A wreath of gold foil cherry blossom branches',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['wreath'],
    layout: 'wreath',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PLUM, NAVY],
  },
  {
    id: 'blossom-airmail',
    title: 'Blossom Airmail',
    altText: 'Four postage stamps, the largest showing a crane flying over cherry blossoms',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['stamp'],
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [CREAM, MINT],
    wording: { overline: 'Mark your calendar' },
  },
  {
    id: 'magnolia-morning',
    title: 'Magnolia Morning',
    altText: 'A hexagonal frame with painted magnolias and cherry blossoms at two corners',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    isFeatured: true,
    subjects: MAGNOLIAS,
    layout: 'hexagonSprays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [FOREST, BLUSH],
    wording: { overline: 'Please save the date' },
  },
  {
    id: 'magnolia-window',
    title: 'Magnolia Window',
    altText: 'An arched picture with painted magnolias and cherry blossoms at two corners',
    occasion: SAVE_THE_DATES.wedding,
    subjects: MAGNOLIAS,
    layout: 'archPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [BLUSH, NAVY],
  },
]);
