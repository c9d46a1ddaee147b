import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { confetti, star } from '@/artwork/drawings/subjects/party';
import { fish, sailboat, whale } from '@/artwork/drawings/subjects/seaside';
import { lifeBuoy, shoreCrab } from '@/artwork/drawings/subjects/seasideShore';
import { SEASIDE_LINOCUT_SUBJECTS, SEASIDE_THEME } from '@/artwork/drawings/themes/seaside';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const CREAM_AND_NAVY: Colorway = {
  name: 'Cream',
  palette: PALETTES.marine,
  stock: STOCKS.cream,
  bandStock: STOCKS.navy,
};
const PEACH_AND_TEAL: Colorway = {
  name: 'Peach',
  palette: PALETTES.marine,
  stock: STOCKS.peach,
  bandStock: STOCKS.teal,
};
const SKY_AND_CORAL: Colorway = {
  name: 'Sky',
  palette: PALETTES.marine,
  stock: STOCKS.sky,
  bandStock: STOCKS.coral,
};
const SKY_AND_NAVY: Colorway = {
  name: 'Sky',
  palette: PALETTES.marine,
  stock: STOCKS.sky,
  bandStock: STOCKS.navy,
};
const TEAL_BAND: Colorway = {
  name: 'Teal',
  palette: PALETTES.marine,
  stock: STOCKS.cream,
  bandStock: STOCKS.teal,
};

export const DESIGNS = createLayeredDesigns(SEASIDE_THEME, [
  {
    id: 'whale-of-a-wish',
    title: 'Whale of a Wish',
    altText: 'A painted whale, a sailboat and a life ring on waves full of fish and crabs',
    occasion: CARDS.childBirthday,
    tags: ['whale', 'sailboat'],
    subjects: {
      primarySubject: whale,
      groundSubjects: [sailboat, lifeBuoy],
      focalSubjects: [fish, shoreCrab],
      fillers: [star, confetti],
    },
    layout: 'seascape',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [SKY_AND_NAVY, PEACH_AND_TEAL],
    wording: { greeting: 'Happy Birthday!', footer: 'Have a whale of a day' },
  },
  {
    id: 'buckets-of-fun',
    title: 'Buckets of Fun',
    altText: 'A painted sandcastle and five seaside favorites on pastel blocks',
    occasion: CARDS.childBirthday,
    isPremium: true,
    tags: ['sandcastle'],
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [TEAL_BAND],
    wording: { greeting: 'Happy Birthday!', footer: 'Wishing you buckets of fun' },
  },
  {
    id: 'snappy-birthday',
    title: 'Snappy Birthday',
    altText: 'Block-printed crabs, whales and life rings in a diamond trellis',
    occasion: CARDS.childBirthday,
    isPremium: true,
    tags: ['crab'],
    subjects: {
      ...SEASIDE_LINOCUT_SUBJECTS,
      focalSubjects: [shoreCrab, lifeBuoy, whale, shoreCrab],
    },
    layout: 'wallpaper',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [SKY_AND_CORAL, CREAM_AND_NAVY],
    wording: { greeting: 'Snappy Birthday!', footer: 'Hope it’s claw-some' },
  },
]);
