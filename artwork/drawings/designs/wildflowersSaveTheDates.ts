import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { WILDFLOWERS_THEME } from '@/artwork/drawings/themes/wildflowers';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const CREAM: Colorway = { name: 'Cream', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.cream };
const DENIM: Colorway = { name: 'Denim', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.denim };
const HAZY_MEADOW_ON_SKY: Colorway = {
  name: 'Sky',
  palette: FLORAL_PALETTES.hazyMeadow,
  stock: STOCKS.sky,
};
const HAZY_MEADOW_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.hazyMeadow,
  stock: STOCKS.cotton,
};
const LINEN: Colorway = { name: 'Linen', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.linen };
const MINT: Colorway = { name: 'Mint', palette: FLORAL_PALETTES.hazyMeadow, stock: STOCKS.mint };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.navy };
const POPPY_FIELD_ON_SKY: Colorway = {
  name: 'Sky',
  palette: FLORAL_PALETTES.poppyField,
  stock: STOCKS.sky,
};
const POPPY_FIELD_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.poppyField,
  stock: STOCKS.cotton,
};

export const DESIGNS = createLayeredDesigns(WILDFLOWERS_THEME, [
  {
    id: 'love-grows-wild',
    title: 'Love Grows Wild',
    altText: 'Watercolor poppies, cornflowers and cosmos along the bottom edge',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['cornflower'],
    layout: 'bottomBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [HAZY_MEADOW_ON_WHITE, HAZY_MEADOW_ON_SKY],
  },
  {
    id: 'pressed-wildflowers',
    title: 'Pressed Wildflowers',
    altText: 'Painted poppies, cornflowers and cosmos scattered around a white label',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['cornflower'],
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [NAVY, CREAM],
    wording: { overline: 'Save our date' },
  },
  {
    id: 'meadow-sampler',
    title: 'Meadow Sampler',
    altText: 'A symmetrical frame of embroidered poppies, cornflowers and cosmos',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    isFeatured: true,
    tags: ['cornflower'],
    layout: 'mirrorFrame',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [DENIM, LINEN],
  },
  {
    id: 'wildflower-post',
    title: 'Wildflower Post',
    altText: 'Four postage stamps, the largest showing a watering can of wildflowers',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['stamp'],
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [CREAM, POPPY_FIELD_ON_SKY],
    wording: { overline: 'Good news by post' },
  },
  {
    id: 'summer-hedgerow',
    title: 'Summer Hedgerow',
    altText: 'Watercolor poppies, cornflowers and cosmos cascading down one side',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['cornflower'],
    layout: 'sideCascade',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [HAZY_MEADOW_ON_WHITE, MINT],
    wording: { overline: 'Keep the day free' },
  },
  {
    id: 'flower-crown-portrait',
    title: 'Flower Crown Portrait',
    altText: 'A round picture in a wreath of painted poppies, cornflowers and cosmos',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['cornflower', 'wreath'],
    layout: 'wreathPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [NAVY, POPPY_FIELD_ON_WHITE],
    wording: { overline: 'Please save the date' },
  },
]);
