import { CARDS } from '@/artwork/drawings/occasions/cards';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { figCluster, vineyardGrapes } from '@/artwork/drawings/subjects/figsAndGrapes';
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

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.blush };
const SAGE: Colorway = { name: 'Sage', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.sage };
const WHITE: Colorway = { name: 'White', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.cotton };

const FIGS = {
  focalSubjects: [figCluster, vineyardGrapes],
  sprigs: [lavenderBunch, fruitingOliveSprig],
};
const OLIVES = { focalSubjects: [oliveCluster], sprigs: [fruitingOliveSprig, oliveLeafSprig] };
const LAVENDER = {
  focalSubjects: [oliveCluster],
  sprigs: [lavenderBunch, oliveLeafSprig, lavenderBunch],
};

export const DESIGNS = createLayeredDesigns(OLIVE_GROVE_THEME, [
  {
    id: 'a-fig-deal',
    title: 'A Fig Deal',
    altText: 'Block-printed figs, grapes and lavender above and below a slanted band',
    occasion: CARDS.congratulations,
    tags: ['grape'],
    subjects: FIGS,
    layout: 'patternBands',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [BLUSH],
    wording: { greeting: 'Kind of a Fig Deal', footer: 'Congratulations to you' },
  },
  {
    id: 'olive-branch-of-peace',
    title: 'Olive Branch of Peace',
    altText: 'A hexagonal frame with watercolor olive branches at two corners',
    occasion: CARDS.sympathy,
    subjects: OLIVES,
    layout: 'hexagonSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SAGE, WHITE],
    wording: { greeting: 'Wishing You Peace', footer: 'We are here for you' },
  },
  {
    id: 'lavender-comfort',
    title: 'Lavender Comfort',
    altText: 'Watercolor lavender and olives scattered around a white label',
    occasion: CARDS.sympathy,
    isPremium: true,
    subjects: LAVENDER,
    layout: 'notchedLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE],
    wording: { greeting: 'With Deepest Sympathy', footer: 'May memories bring comfort' },
  },
]);
