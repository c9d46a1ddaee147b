import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { macaronTrio, twistCandy } from '@/artwork/drawings/subjects/candyCounter';
import { cupcake, doughnut, lollipop } from '@/artwork/drawings/subjects/sweets';
import {
  CANDY_SHOP_SUBJECTS,
  SWEETS_RISOGRAPH_SUBJECTS,
  SWEETS_THEME,
} from '@/artwork/drawings/themes/sweets';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const AUBERGINE_AND_LILAC: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.sorbet,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.lilac,
};
const BLUSH_AND_TEAL: Colorway = {
  name: 'Blush',
  palette: PALETTES.sorbet,
  stock: STOCKS.blush,
  bandStock: STOCKS.teal,
};
const CARNIVAL_CREAM_AND_MAGENTA: Colorway = {
  name: 'Cream',
  palette: PALETTES.carnival,
  stock: STOCKS.cream,
  bandStock: STOCKS.magenta,
};
const MAGENTA_BAND: Colorway = {
  name: 'Berry',
  palette: PALETTES.sorbet,
  stock: STOCKS.cream,
  bandStock: STOCKS.magenta,
};

export const DESIGNS = createLayeredDesigns(SWEETS_THEME, [
  {
    id: 'extra-sprinkles',
    title: 'Extra Sprinkles',
    altText: 'A painted sundae and five other treats on pastel blocks',
    occasion: CARDS.childBirthday,
    tags: ['sundae', 'ice cream'],
    subjects: CANDY_SHOP_SUBJECTS,
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [MAGENTA_BAND],
    wording: { greeting: 'Happy Birthday!', footer: 'with extra sprinkles on top' },
  },
  {
    id: 'candy-shower',
    title: 'Candy Shower',
    altText: 'Bright printed cones, candy and cupcakes falling from the top edge',
    occasion: CARDS.childBirthday,
    isPremium: true,
    tags: ['retro'],
    subjects: SWEETS_RISOGRAPH_SUBJECTS,
    layout: 'confetti',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CARNIVAL_CREAM_AND_MAGENTA],
    wording: { greeting: 'Treat Yourself!', footer: 'Have the sweetest birthday' },
  },
  {
    id: 'sugar-coated-wishes',
    title: 'Sugar-Coated Wishes',
    altText: 'A painted sundae and candy bursting out of an envelope',
    occasion: CARDS.childBirthday,
    isPremium: true,
    tags: ['sundae', 'envelope'],
    subjects: {
      ...CANDY_SHOP_SUBJECTS,
      focalSubjects: [doughnut, lollipop, twistCandy, cupcake, macaronTrio],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [AUBERGINE_AND_LILAC, BLUSH_AND_TEAL],
    wording: { greeting: 'Sweet Wishes', footer: 'Happy birthday, sugar' },
  },
]);
