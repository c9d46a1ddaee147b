import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { gingerJar } from '@/artwork/drawings/subjects/gingerJars';
import {
  hydrangeaLeafSprig,
  lacecapSprig,
  leafyHydrangea,
} from '@/artwork/drawings/subjects/hydrangeas';
import { HYDRANGEAS_THEME } from '@/artwork/drawings/themes/hydrangeas';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = {
  name: 'Blush',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.blush,
};
const CREAM: Colorway = {
  name: 'Cream',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.cream,
};
const DENIM: Colorway = {
  name: 'Denim',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.denim,
};
const LILAC: Colorway = {
  name: 'Lilac',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.lilac,
};
const LINEN: Colorway = {
  name: 'Linen',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.linen,
};
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.porcelainBlue, stock: STOCKS.sky };
const WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.cotton,
};

const JARS = {
  focalSubjects: [gingerJar, leafyHydrangea],
  sprigs: [hydrangeaLeafSprig, lacecapSprig],
};
const BLUE_HEADS = { focalSubjects: [leafyHydrangea], sprigs: [hydrangeaLeafSprig, lacecapSprig] };
const LOOSE_HEADS = { primarySubject: leafyHydrangea };

export const DESIGNS = createLayeredDesigns(HYDRANGEAS_THEME, [
  {
    id: 'hydrangea-hedge',
    title: 'Hydrangea Hedge',
    altText: 'Watercolor hydrangeas along the bottom edge',
    occasion: SAVE_THE_DATES.wedding,
    layout: 'bottomBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [WHITE, SKY],
  },
  {
    id: 'ginger-jar-trellis',
    title: 'Ginger Jar Trellis',
    altText: 'A diamond wallpaper of watercolor ginger jars and hydrangeas',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    subjects: JARS,
    layout: 'wallpaper',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [
      { ...SKY, bandStock: STOCKS.navy },
      { ...WHITE, bandStock: STOCKS.cobalt },
    ],
    wording: { overline: 'Please save the date' },
  },
  {
    id: 'stitched-hydrangeas',
    title: 'Stitched Hydrangeas',
    altText: 'A wreath of embroidered blue hydrangeas',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['wreath'],
    subjects: { ...BLUE_HEADS, sprigs: [lacecapSprig, hydrangeaLeafSprig] },
    layout: 'wreath',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [LINEN, DENIM],
  },
  {
    id: 'chinoiserie-frame',
    title: 'Chinoiserie Frame',
    altText: 'A symmetrical frame of block-printed ginger jars and hydrangeas',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    isFeatured: true,
    subjects: JARS,
    layout: 'mirrorFrame',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [CREAM, SKY],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'hydrangea-letter',
    title: 'Hydrangea Letter',
    altText: 'An open envelope overflowing with watercolor hydrangeas',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['envelope'],
    subjects: LOOSE_HEADS,
    layout: 'envelope',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [
      { ...WHITE, bandStock: STOCKS.navy },
      { ...BLUSH, bandStock: STOCKS.slate },
    ],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'porch-portrait',
    title: 'Porch Portrait',
    altText: 'An arched picture with painted hydrangeas at two corners',
    occasion: SAVE_THE_DATES.wedding,
    layout: 'archPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE, LILAC],
  },
]);
