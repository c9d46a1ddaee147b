import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cornflower, cosmosFlower, fieldPoppy } from '@/artwork/drawings/subjects/wildflowers';
import { WILDFLOWERS_THEME } from '@/artwork/drawings/themes/wildflowers';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.blush };
const CREAM: Colorway = { name: 'Cream', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.cream };
const DENIM: Colorway = { name: 'Denim', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.denim };
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.poppyField,
  stock: STOCKS.forest,
};
const HAZY_MEADOW_ON_BUTTER: Colorway = {
  name: 'Butter',
  palette: FLORAL_PALETTES.hazyMeadow,
  stock: STOCKS.butter,
};
const HAZY_MEADOW_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.hazyMeadow,
  stock: STOCKS.cotton,
};
const LILAC: Colorway = { name: 'Lilac', palette: FLORAL_PALETTES.hazyMeadow, stock: STOCKS.lilac };
const LINEN: Colorway = { name: 'Linen', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.linen };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.navy };
const POPPY_FIELD_ON_BUTTER: Colorway = {
  name: 'Butter',
  palette: FLORAL_PALETTES.poppyField,
  stock: STOCKS.butter,
};
const POPPY_FIELD_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.poppyField,
  stock: STOCKS.cotton,
};
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.sky };

const COSMOS = { focalSubjects: [cosmosFlower, cornflower, cosmosFlower] };

export const DESIGNS = createLayeredDesigns(WILDFLOWERS_THEME, [
  {
    id: 'wildflower-vows',
    title: 'Wildflower Vows',
    altText: 'Painted poppies, cornflowers and cosmos on tall stems',
    occasion: INVITATIONS.wedding,
    isFeatured: true,
    tags: ['cornflower'],
    layout: 'tallMeadow',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [POPPY_FIELD_ON_WHITE, NAVY, POPPY_FIELD_ON_BUTTER],
    wording: { overline: 'Together with their families', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'heirloom-stitches',
    title: 'Heirloom Stitches',
    altText: 'A wreath of embroidered poppies, cornflowers and cosmos',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['cornflower', 'wreath'],
    layout: 'wreath',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [LINEN, DENIM],
    wording: { overline: 'The wedding of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'meadow-aisle',
    title: 'Meadow Aisle',
    altText: 'Watercolor poppies, cornflowers and cosmos climbing both sides',
    occasion: INVITATIONS.wedding,
    tags: ['cornflower'],
    layout: 'twinVines',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [HAZY_MEADOW_ON_WHITE, HAZY_MEADOW_ON_BUTTER],
    wording: { overline: 'Join us as we wed', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'poppy-field-promise',
    title: 'Poppy Field Promise',
    altText: 'Painted poppies, cornflowers and cosmos over two corners of a thin frame',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['cornflower'],
    layout: 'cornerSprays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [FOREST, CREAM],
    wording: { overline: 'Celebrate with us', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'meadow-sweethearts',
    title: 'Meadow Sweethearts',
    altText: 'An arched picture with painted poppies, cornflowers and cosmos at two corners',
    occasion: INVITATIONS.wedding,
    tags: ['cornflower'],
    layout: 'archPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [CREAM, FOREST],
    wording: { overline: 'We’re getting married', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'love-in-wild-bloom',
    title: 'Love in Wild Bloom',
    altText: 'A canopy of embroidered poppies, cornflowers and cosmos',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    tags: ['cornflower'],
    layout: 'topGarland',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [{ ...LINEN, bandStock: STOCKS.denim }, DENIM],
    wording: { overline: 'Love is in bloom' },
  },
  {
    id: 'picked-for-the-bride',
    title: 'Picked for the Bride',
    altText: 'An open envelope overflowing with painted cosmos and cornflowers',
    occasion: INVITATIONS.bridalShower,
    tags: ['cornflower', 'envelope'],
    subjects: { ...COSMOS, primarySubject: fieldPoppy },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { ...POPPY_FIELD_ON_BUTTER, bandStock: STOCKS.grass },
      { ...SKY, bandStock: STOCKS.navy },
    ],
    wording: { overline: 'Showering the bride' },
  },
  {
    id: 'sprinkled-with-petals',
    title: 'Sprinkled with Petals',
    altText: 'A watering can of wildflowers in an arch on gingham',
    occasion: INVITATIONS.bridalShower,
    tags: ['gingham'],
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [POPPY_FIELD_ON_BUTTER, SKY, BLUSH],
    wording: { overline: 'A garden shower' },
  },
  {
    id: 'a-little-wildflower',
    title: 'A Little Wildflower',
    altText: 'Watercolor poppies, cornflowers and cosmos around a white oval',
    occasion: INVITATIONS.babyShower,
    tags: ['cornflower'],
    layout: 'ovalLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [HAZY_MEADOW_ON_BUTTER, LILAC],
    wording: { overline: 'A little wildflower' },
  },
  {
    id: 'midsummer-picnic',
    title: 'Midsummer Picnic',
    altText:
      'A column of painted poppies, cornflowers and cosmos beside a watering can of wildflowers',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    tags: ['cornflower'],
    layout: 'sideColumn',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [NAVY, POPPY_FIELD_ON_BUTTER],
    wording: { overline: 'Bring a blanket' },
    sample: { title: 'Picnic in the Meadow' },
  },
  {
    id: 'wildflower-one',
    title: 'Wildflower One',
    altText: 'A large number 1 trimmed with painted poppies, cornflowers and cosmos',
    occasion: INVITATIONS.firstBirthday,
    tags: ['cornflower'],
    layout: 'floralNumeral',
    age: 1,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [CREAM, SKY],
    wording: { overline: 'Our little wildflower' },
    sample: { title: 'Poppy is one!' },
  },
]);
