import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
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
const BUTTER: Colorway = {
  name: 'Butter',
  palette: FLORAL_PALETTES.tuscanFig,
  stock: STOCKS.butter,
};
const CREAM: Colorway = { name: 'Cream', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.cream };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.tuscanFig,
  stock: STOCKS.forest,
};
const KRAFT: Colorway = { name: 'Kraft', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.kraft };
const LILAC: Colorway = { name: 'Lilac', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.lilac };
const PEACH: Colorway = { name: 'Peach', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.peach };
const SAGE: Colorway = { name: 'Sage', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.sage };
const TERRACOTTA: Colorway = {
  name: 'Terracotta',
  palette: FLORAL_PALETTES.tuscanFig,
  stock: STOCKS.terracotta,
};
const TUSCAN_FIG_ON_PLUM: Colorway = {
  name: 'Plum',
  palette: FLORAL_PALETTES.tuscanFig,
  stock: STOCKS.plum,
};
const TUSCAN_PLUM_ON_PLUM: Colorway = {
  name: 'Plum',
  palette: FLORAL_PALETTES.tuscanPlum,
  stock: STOCKS.plum,
};
const WHITE: Colorway = { name: 'White', palette: FLORAL_PALETTES.tuscanFig, stock: STOCKS.cotton };

const OLIVES = { focalSubjects: [oliveCluster], sprigs: [fruitingOliveSprig, oliveLeafSprig] };
const GRAPES = {
  focalSubjects: [vineyardGrapes, figCluster, vineyardGrapes],
  sprigs: [fruitingOliveSprig, lavenderBunch],
};
const FIGS = {
  focalSubjects: [figCluster, vineyardGrapes],
  sprigs: [lavenderBunch, fruitingOliveSprig],
};

export const DESIGNS = createLayeredDesigns(OLIVE_GROVE_THEME, [
  {
    id: 'olive-wreath',
    title: 'Olive Wreath',
    altText: 'A wreath of watercolor olive branches',
    occasion: INVITATIONS.wedding,
    tags: ['wreath'],
    subjects: OLIVES,
    layout: 'wreath',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [WHITE, SAGE],
    wording: { overline: 'The wedding of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'fig-and-olive',
    title: 'Fig and Olive',
    altText: 'Painted figs, grapes and olive branches over two corners of a thin frame',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    isFeatured: true,
    tags: ['grape'],
    layout: 'cornerSprays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE, BLUSH],
    wording: { overline: 'Together with their families', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'golden-olive',
    title: 'Golden Olive',
    altText: 'Gold foil olive branches climbing both sides',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    subjects: OLIVES,
    layout: 'twinVines',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [FOREST, TUSCAN_PLUM_ON_PLUM],
    wording: { overline: 'The marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'under-the-pergola',
    title: 'Under the Pergola',
    altText: 'A canopy of block-printed grapes and figs',
    occasion: INVITATIONS.wedding,
    tags: ['grape'],
    subjects: GRAPES,
    layout: 'topGarland',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [CREAM, SAGE],
    wording: { overline: 'Join us among the vines', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'tuscan-crest',
    title: 'Tuscan Crest',
    altText: 'An oval crest of an amphora of olive branches, framed by painted olive branches',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['crest'],
    subjects: OLIVES,
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [CREAM, TERRACOTTA],
    wording: { overline: 'Celebrate the marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'olive-cameo',
    title: 'Olive Cameo',
    altText: 'An oval picture framed by painted olive branches',
    occasion: INVITATIONS.wedding,
    subjects: OLIVES,
    layout: 'cameoPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [TUSCAN_FIG_ON_PLUM, WHITE],
    wording: { overline: 'We’re getting married', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'a-day-in-provence',
    title: 'A Day in Provence',
    altText: 'An amphora of olive branches and lavender in an arch on gingham',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    tags: ['gingham'],
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [LILAC, SAGE],
    wording: { overline: 'Celebrating the bride' },
  },
  {
    id: 'vino-before-vows',
    title: 'Vino Before Vows',
    altText: 'A diamond wallpaper of block-printed grapes and figs',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    tags: ['grape'],
    subjects: GRAPES,
    layout: 'wallpaper',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [
      { ...BLUSH, bandStock: STOCKS.plum },
      { ...SAGE, bandStock: STOCKS.forest },
    ],
    wording: { overline: 'Vino before vows' },
  },
  {
    id: 'sweet-as-figs',
    title: 'Sweet as Figs',
    altText: 'Painted figs, grapes and olive branches around a white oval',
    occasion: INVITATIONS.bridalShower,
    tags: ['grape'],
    layout: 'ovalLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BLUSH, BUTTER],
    wording: { overline: 'A toast to the bride' },
  },
  {
    id: 'the-long-table',
    title: 'The Long Table',
    altText: 'Block-printed figs, grapes and lavender along the bottom edge',
    occasion: INVITATIONS.gathering,
    tags: ['grape'],
    subjects: FIGS,
    layout: 'bottomBorder',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [CREAM, KRAFT],
    wording: { overline: 'Come hungry, stay late' },
    sample: { title: 'A Long Lunch' },
  },
  {
    id: 'aged-to-perfection',
    title: 'Aged to Perfection',
    altText: 'A pattern of painted grapes and figs above a scalloped band',
    occasion: INVITATIONS.adultBirthday,
    tags: ['grape'],
    subjects: GRAPES,
    layout: 'halfPattern',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [
      { ...PEACH, bandStock: STOCKS.plum },
      { ...SAGE, bandStock: STOCKS.forest },
    ],
    wording: { overline: 'Aged to perfection' },
  },
  {
    id: 'fifty-and-flourishing',
    title: 'Fifty and Flourishing',
    altText: 'A large number 50 trimmed with painted figs, grapes and olive branches',
    occasion: INVITATIONS.adultBirthday,
    tags: ['grape'],
    layout: 'floralNumeral',
    age: 50,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [CREAM, FOREST],
    wording: { overline: 'A very good year' },
    sample: { title: 'Helena turns 50' },
  },
]);
