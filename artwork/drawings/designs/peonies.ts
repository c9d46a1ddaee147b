import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cuppedPeony, openPeony } from '@/artwork/drawings/subjects/peonies';
import { satinBow } from '@/artwork/drawings/subjects/peonyBouquet';
import { PEONIES_THEME } from '@/artwork/drawings/themes/peonies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const CHARCOAL: Colorway = {
  name: 'Charcoal',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.charcoal,
};
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.forest,
};
const MINT: Colorway = { name: 'Mint', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.mint };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.navy };
const PEACH: Colorway = { name: 'Peach', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.peach };
const PEONY_CORAL_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.peonyCoral,
  stock: STOCKS.cotton,
};
const PEONY_PINK_ON_BLUSH: Colorway = {
  name: 'Blush',
  palette: FLORAL_PALETTES.peonyPink,
  stock: STOCKS.blush,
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
const SAGE: Colorway = { name: 'Sage', palette: FLORAL_PALETTES.peonyCoral, stock: STOCKS.sage };
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.peonyPink, stock: STOCKS.sky };

const BOWS = { focalSubjects: [cuppedPeony, satinBow, openPeony] };

export const DESIGNS = createLayeredDesigns(PEONIES_THEME, [
  {
    id: 'peony-season',
    title: 'Peony Season',
    altText: 'Watercolor peonies and ranunculus over two corners of a thin frame',
    occasion: INVITATIONS.wedding,
    layout: 'cornerSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PEONY_CORAL_ON_WHITE, SAGE],
    wording: { overline: 'Together with their families', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'velvet-peonies',
    title: 'Velvet Peonies',
    altText: 'Painted peonies and ranunculus cascading down one side',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    isFeatured: true,
    layout: 'sideCascade',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [FOREST, PEONY_PINK_ON_BLUSH, NAVY],
    wording: { overline: 'Join us as we say I do', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'peony-bower',
    title: 'Peony Bower',
    altText: 'An arch of painted peonies and ranunculus',
    occasion: INVITATIONS.wedding,
    layout: 'floralArch',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [PEONY_PINK_ON_WHITE, PEONY_PINK_ON_PLUM],
    wording: { overline: 'With full hearts', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'the-brides-bouquet',
    title: 'The Bride’s Bouquet',
    altText:
      'An oval crest of a peony bouquet tied with a bow, framed by painted peonies and ranunculus',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['crest'],
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [SKY, FOREST],
    wording: { overline: 'Celebrate the marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'peony-cameo',
    title: 'Peony Cameo',
    altText: 'An oval picture framed by painted peonies and ranunculus',
    occasion: INVITATIONS.wedding,
    layout: 'cameoPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PEONY_PINK_ON_BLUSH, NAVY],
    wording: { overline: 'We’re getting married', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'petals-and-prosecco',
    title: 'Petals and Prosecco',
    altText: 'A canopy of painted peonies and ranunculus',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    layout: 'topGarland',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [{ ...MINT, bandStock: STOCKS.forest }, PEONY_PINK_ON_PLUM, PEONY_PINK_ON_WHITE],
    wording: { overline: 'Petals and prosecco' },
  },
  {
    id: 'catch-the-bouquet',
    title: 'Catch the Bouquet',
    altText: 'A peony bouquet tied with a bow in an arch on gingham',
    occasion: INVITATIONS.bridalShower,
    tags: ['gingham'],
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [PEONY_PINK_ON_BLUSH, SKY],
    wording: { overline: 'Showering the bride' },
  },
  {
    id: 'tied-with-a-bow',
    title: 'Tied with a Bow',
    altText: 'A scalloped frame on stripes with painted peonies and ribbon bows',
    occasion: INVITATIONS.babyShower,
    isPremium: true,
    subjects: BOWS,
    layout: 'scallopFrame',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [PEONY_PINK_ON_BLUSH, SKY],
    wording: { overline: 'A little gift is on the way' },
  },
  {
    id: 'peony-soiree',
    title: 'Peony Soirée',
    altText: 'Painted peonies and ranunculus around a white arch',
    occasion: INVITATIONS.adultBirthday,
    isPremium: true,
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [CHARCOAL, PEACH],
    wording: { overline: 'Dinner, drinks and cake' },
  },
  {
    id: 'sweet-sixteen-peonies',
    title: 'Sweet Sixteen Peonies',
    altText: 'A large number 16 trimmed with painted peonies and ranunculus',
    occasion: INVITATIONS.teenBirthday,
    layout: 'floralNumeral',
    age: 16,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [PEONY_PINK_ON_BLUSH, FOREST],
    wording: { overline: 'Sweet sixteen' },
    sample: { title: 'Camila turns 16' },
  },
]);
