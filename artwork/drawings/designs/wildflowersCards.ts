import { CARDS } from '@/artwork/drawings/occasions/cards';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cornflower, cosmosFlower } from '@/artwork/drawings/subjects/wildflowers';
import { WILDFLOWERS_THEME } from '@/artwork/drawings/themes/wildflowers';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER: Colorway = {
  name: 'Butter',
  palette: FLORAL_PALETTES.poppyField,
  stock: STOCKS.butter,
};
const DENIM: Colorway = { name: 'Denim', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.denim };
const LINEN: Colorway = { name: 'Linen', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.linen };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.navy };
const POPPY_FIELD_ON_MINT: Colorway = {
  name: 'Mint',
  palette: FLORAL_PALETTES.poppyField,
  stock: STOCKS.mint,
};
const WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.hazyMeadow,
  stock: STOCKS.cotton,
};

const COSMOS = { focalSubjects: [cosmosFlower, cornflower, cosmosFlower] };

export const DESIGNS = createLayeredDesigns(WILDFLOWERS_THEME, [
  {
    id: 'you-helped-me-grow',
    title: 'You Helped Me Grow',
    altText:
      'An oval crest of a watering can of wildflowers, framed by painted poppies, cornflowers and cosmos',
    occasion: CARDS.mothersDay,
    isPremium: true,
    isFeatured: true,
    tags: ['cornflower', 'crest'],
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [NAVY, POPPY_FIELD_ON_MINT],
    wording: { greeting: 'Happy Mother’s Day', footer: 'Thank you for helping me grow' },
  },
  {
    id: 'a-field-of-thanks',
    title: 'A Field of Thanks',
    altText: 'A pattern of embroidered poppies, cornflowers and cosmos above a scalloped band',
    occasion: CARDS.thankYou,
    isPremium: true,
    tags: ['cornflower'],
    layout: 'halfPattern',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ ...LINEN, bandStock: STOCKS.denim }, DENIM],
    wording: { greeting: 'Thanks a Bunch', footer: 'Your kindness made my day' },
  },
  {
    id: 'poppy-pick-me-up',
    title: 'Poppy Pick-Me-Up',
    altText: 'A heart filled with painted poppies, cornflowers and cosmos',
    occasion: CARDS.getWell,
    tags: ['cornflower'],
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [BUTTER],
    wording: { greeting: 'Feel Better Soon', footer: 'Sunnier days are on the way' },
  },
  {
    id: 'quiet-meadow',
    title: 'Quiet Meadow',
    altText: 'A hexagonal frame with watercolor cosmos and cornflowers at two corners',
    occasion: CARDS.sympathy,
    tags: ['cornflower'],
    subjects: COSMOS,
    layout: 'hexagonSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [WHITE],
    wording: { greeting: 'With Sympathy', footer: 'Wishing you gentle days' },
  },
]);
