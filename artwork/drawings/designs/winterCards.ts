import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { star } from '@/artwork/drawings/subjects/party';
import { berrySprig } from '@/artwork/drawings/subjects/sprigs';
import { firSprig, holly, poinsettia } from '@/artwork/drawings/subjects/winter';
import { gingerbreadCottage } from '@/artwork/drawings/subjects/winterCottage';
import { knitStocking } from '@/artwork/drawings/subjects/winterDecorations';
import { scarfSnowman } from '@/artwork/drawings/subjects/winterFigures';
import {
  candyCane,
  gingerbreadFigure,
  plumPudding,
} from '@/artwork/drawings/subjects/winterTreats';
import { WINTER_THEME } from '@/artwork/drawings/themes/winter';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.festive;
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const CRIMSON = { name: 'Crimson', palette: PALETTE, stock: STOCKS.crimson };
const DENIM = { name: 'Denim', palette: PALETTE, stock: STOCKS.denim };
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const MINT = { name: 'Mint', palette: PALETTE, stock: STOCKS.mint };
const NAVY_CRIMSON = {
  name: 'Navy',
  palette: PALETTE,
  stock: STOCKS.navy,
  bandStock: STOCKS.crimson,
};
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };

export const DESIGNS = createLayeredDesigns(WINTER_THEME, [
  {
    id: 'north-pole-post',
    title: 'North Pole Post',
    altText: 'Postage stamps of a gingerbread house, a snowman, a stocking and a pudding',
    occasion: CARDS.christmas,
    tags: ['gingerbread', 'stamps'],
    subjects: {
      primarySubject: gingerbreadCottage,
      groundSubjects: [scarfSnowman, knitStocking, plumPudding],
    },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, FOREST],
    wording: { footer: 'Special delivery, with love' },
  },
  {
    id: 'needlepoint-fir',
    title: 'Needlepoint Fir',
    altText: 'An embroidered Christmas tree in an arch among stars',
    occasion: CARDS.christmas,
    isPremium: true,
    tags: ['tree'],
    subjects: { fillers: [star] },
    layout: 'archPoster',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CRIMSON, DENIM],
    wording: { greeting: 'Warmest Wishes', footer: 'for a cozy Christmas' },
  },
  {
    id: 'poinsettia-wishes',
    title: 'Poinsettia Wishes',
    altText: 'A block-printed bed of poinsettias, holly and fir',
    occasion: CARDS.christmas,
    isPremium: true,
    tags: ['poinsettia'],
    subjects: {
      focalSubjects: [poinsettia, holly, poinsettia],
      sprigs: [firSprig, berrySprig],
      fillers: [star],
    },
    layout: 'bottomBorder',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [CREAM],
    wording: { greeting: 'Joy to You', footer: 'this Christmas and all year' },
  },
  {
    id: 'sugar-and-spice-cheer',
    title: 'Sugar and Spice Cheer',
    altText: 'Painted gingerbread men, candy canes and puddings above and below a slanted band',
    occasion: CARDS.christmas,
    tags: ['gingerbread', 'candy cane'],
    subjects: { focalSubjects: [gingerbreadFigure, candyCane, plumPudding, holly], sprigs: [] },
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [NAVY_CRIMSON, MINT],
    wording: { footer: 'Wishing you the sweetest season' },
  },
  {
    id: 'o-christmas-tree',
    title: 'O Christmas Tree',
    altText: 'A painted Christmas tree in an oval crest of fir and poinsettias',
    occasion: CARDS.christmas,
    isFeatured: true,
    tags: ['tree'],
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PLUM, BLUSH],
    wording: { greeting: 'Peace and Joy', footer: 'Merry Christmas from our home to yours' },
  },
]);
