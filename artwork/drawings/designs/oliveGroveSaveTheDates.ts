import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { figCluster, halvedFig, vineyardGrapes } from '@/artwork/drawings/subjects/figsAndGrapes';
import {
  fruitingOliveSprig,
  lavenderBunch,
  oliveCluster,
  oliveLeafSprig,
} from '@/artwork/drawings/subjects/oliveGrove';
import { OLIVE_GROVE_THEME } from '@/artwork/drawings/themes/oliveGrove';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const CREAM: Colorway = { name: 'Cream', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.cream };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.tuscanFig,
  stock: STOCKS.forest,
};
const LILAC: Colorway = { name: 'Lilac', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.lilac };
const PEACH: Colorway = { name: 'Peach', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.peach };
const SAGE: Colorway = { name: 'Sage', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.sage };
const TERRACOTTA: Colorway = {
  name: 'Terracotta',
  palette: FLORAL_PALETTES.tuscanFig,
  stock: STOCKS.terracotta,
};
const WHITE: Colorway = { name: 'White', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.cotton };

const LAVENDER = {
  focalSubjects: [oliveCluster],
  sprigs: [lavenderBunch, oliveLeafSprig, lavenderBunch],
};
const GRAPES = {
  focalSubjects: [vineyardGrapes, figCluster, vineyardGrapes],
  sprigs: [fruitingOliveSprig, lavenderBunch],
};
const FRUIT = { focalSubjects: [halvedFig, vineyardGrapes, oliveCluster, figCluster] };

export const DESIGNS = createLayeredDesigns(OLIVE_GROVE_THEME, [
  {
    id: 'lavender-rows',
    title: 'Lavender Rows',
    altText: 'An arch of watercolor lavender and olives',
    occasion: SAVE_THE_DATES.wedding,
    subjects: LAVENDER,
    layout: 'floralArch',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [WHITE, LILAC],
  },
  {
    id: 'fig-season',
    title: 'Fig Season',
    altText: 'Painted figs, grapes and olive branches cascading down one side',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['grape'],
    layout: 'sideCascade',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [WHITE, PEACH],
  },
  {
    id: 'postmarked-tuscany',
    title: 'Postmarked Tuscany',
    altText: 'Four postage stamps, the largest showing an amphora of olive branches',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['stamp'],
    subjects: FRUIT,
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [CREAM, SAGE],
    wording: { overline: 'Meet us in Tuscany' },
    sample: { location: 'Montalcino, Italy' },
  },
  {
    id: 'vineyard-portrait',
    title: 'Vineyard Portrait',
    altText: 'An arched picture with painted grapes and figs at two corners',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['grape'],
    subjects: GRAPES,
    layout: 'archPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [TERRACOTTA, FOREST],
    wording: { overline: 'Please save the date' },
  },
]);
