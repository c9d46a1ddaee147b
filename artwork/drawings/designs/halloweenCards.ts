import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { bat, ghost, jackOLantern, smallJackOLantern } from '@/artwork/drawings/subjects/halloween';
import { halloweenCat } from '@/artwork/drawings/subjects/halloweenCat';
import { candyCorn, wrappedTreat } from '@/artwork/drawings/subjects/halloweenTreats';
import { star } from '@/artwork/drawings/subjects/party';
import { HALLOWEEN_THEME } from '@/artwork/drawings/themes/halloween';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.midnight;
const CHARCOAL = { name: 'Charcoal', palette: PALETTE, stock: STOCKS.charcoal };
const CHARCOAL_TERRACOTTA = {
  name: 'Charcoal',
  palette: PALETTE,
  stock: STOCKS.charcoal,
  bandStock: STOCKS.terracotta,
};
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const LILAC = { name: 'Lilac', palette: PALETTE, stock: STOCKS.lilac };
const PEACH = { name: 'Peach', palette: PALETTE, stock: STOCKS.peach };
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };
const TEAL_AUBERGINE = {
  name: 'Teal',
  palette: PALETTE,
  stock: STOCKS.teal,
  bandStock: STOCKS.aubergine,
};

export const DESIGNS = createLayeredDesigns(HALLOWEEN_THEME, [
  {
    id: 'hey-boo',
    title: 'Hey, Boo',
    altText: 'Painted ghosts, bats and candy corn around an oval label',
    occasion: CARDS.halloween,
    tags: ['ghost', 'bat'],
    subjects: { focalSubjects: [ghost, bat], fillers: [candyCorn, star] },
    layout: 'ovalLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [CHARCOAL, TEAL],
    wording: { greeting: 'Hey, Boo!', footer: 'Have a fang-tastic Halloween' },
  },
  {
    id: 'ghost-post',
    title: 'Ghost Post',
    altText: 'Postage stamps of a haunted house, a black cat, a jack-o’-lantern and a cauldron',
    occasion: CARDS.halloween,
    isPremium: true,
    tags: ['stamps', 'haunted house'],
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [CHARCOAL, CREAM],
    wording: { footer: 'Greetings from the haunted house' },
  },
  {
    id: 'purrfectly-spooky',
    title: 'Purrfectly Spooky',
    altText: 'A block-printed black cat in an arch on gingham',
    occasion: CARDS.halloween,
    isFeatured: true,
    tags: ['cat'],
    subjects: { primarySubject: halloweenCat },
    layout: 'gingham',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [PEACH, LILAC],
    wording: { greeting: 'Happy Meow-loween', footer: 'Have a purr-fectly spooky night' },
  },
  {
    id: 'eek-and-treats',
    title: 'Eek and Treats',
    altText: 'Risograph jack-o’-lanterns, ghosts and bats above a scalloped band',
    occasion: CARDS.halloween,
    isPremium: true,
    tags: ['retro', 'pumpkin'],
    subjects: { focalSubjects: [ghost, smallJackOLantern, bat], fillers: [star] },
    layout: 'halfPattern',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [LILAC],
    wording: { greeting: 'Trick or Treat', footer: 'Hope your bag is extra heavy' },
  },
  {
    id: 'special-boo-livery',
    title: 'Special Boo-livery',
    altText: 'A ghost, bats, candy and pumpkins bursting from an envelope',
    occasion: CARDS.halloween,
    tags: ['ghost', 'candy'],
    subjects: {
      primarySubject: ghost,
      focalSubjects: [bat, bat, jackOLantern, jackOLantern, wrappedTreat, wrappedTreat],
      fillers: [candyCorn, star],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [CHARCOAL_TERRACOTTA, TEAL_AUBERGINE],
    wording: { greeting: 'You’ve Been Booed!', footer: 'Pass the treats along' },
  },
]);
