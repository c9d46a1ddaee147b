import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { diya, laddooPlatter } from '@/artwork/drawings/subjects/diwaliLamps';
import {
  marigold,
  paisleyMotif,
  pinkLotus,
  rangoli,
  yellowMarigold,
} from '@/artwork/drawings/subjects/marigolds';
import { sparkle } from '@/artwork/drawings/subjects/party';
import { MARIGOLDS_THEME } from '@/artwork/drawings/themes/marigolds';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.marigold;
const AUBERGINE = { name: 'Aubergine', palette: PALETTE, stock: STOCKS.aubergine };
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const BUTTER = { name: 'Butter', palette: PALETTE, stock: STOCKS.butter };
const NAVY = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy };
const NAVY_MAGENTA = {
  name: 'Navy',
  palette: PALETTE,
  stock: STOCKS.navy,
  bandStock: STOCKS.magenta,
};
const PEACH_MAGENTA = {
  name: 'Peach',
  palette: PALETTE,
  stock: STOCKS.peach,
  bandStock: STOCKS.magenta,
};
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };

export const DESIGNS = createLayeredDesigns(MARIGOLDS_THEME, [
  {
    id: 'shubh-deepavali',
    title: 'Shubh Deepavali',
    altText: 'A painted peacock above a mound of marigolds, lotuses and rangoli',
    occasion: CARDS.diwali,
    isPremium: true,
    isFeatured: true,
    tags: ['peacock', 'deepavali'],
    subjects: { focalSubjects: [marigold, pinkLotus, yellowMarigold, rangoli] },
    layout: 'heap',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [NAVY_MAGENTA, BLUSH],
    wording: { greeting: 'Shubh Deepavali', footer: 'Wishing you a radiant year' },
    sample: { recipient: 'the Iyers' },
  },
  {
    id: 'a-thousand-lamps',
    title: 'A Thousand Lamps',
    altText: 'A diya inside a border of painted lamps, rangoli and marigolds',
    occasion: CARDS.diwali,
    tags: ['diya', 'rangoli'],
    subjects: { primarySubject: diya, focalSubjects: [diya, rangoli, marigold] },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [NAVY, BUTTER],
    wording: { footer: 'May your year glow with joy' },
    sample: { recipient: 'the Patels' },
  },
  {
    id: 'sweet-as-laddoos',
    title: 'Sweet as Laddoos',
    altText: 'A platter of laddoos between two diyas under a striped awning',
    occasion: CARDS.diwali,
    tags: ['sweets'],
    subjects: { primarySubject: laddooPlatter, groundSubjects: [diya], focalSubjects: [diya] },
    layout: 'shopfront',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [PEACH_MAGENTA],
    wording: { footer: 'Wishing you a year as sweet as laddoos' },
    sample: { recipient: 'Nani' },
  },
  {
    id: 'golden-lotus-light',
    title: 'Golden Lotus Light',
    altText: 'Gold foil diyas, lotuses and paisleys around an oval label',
    occasion: CARDS.diwali,
    isPremium: true,
    tags: ['lotus', 'diya'],
    subjects: { focalSubjects: [diya, pinkLotus, paisleyMotif], sprigs: [], fillers: [sparkle] },
    layout: 'ovalLabel',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PLUM],
    wording: { greeting: 'Love and Light', footer: 'Happy Diwali to you and yours' },
    sample: { recipient: 'Anjali' },
  },
  {
    id: 'rangoli-wishes',
    title: 'Rangoli Wishes',
    altText: 'Painted rangoli, paisleys and diyas around a notched label',
    occasion: CARDS.diwali,
    tags: ['rangoli', 'paisley'],
    subjects: { focalSubjects: [rangoli, paisleyMotif, diya, marigold], sprigs: [] },
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [AUBERGINE, BUTTER],
    wording: { greeting: 'Shubh Diwali', footer: 'Health, joy and prosperity' },
    sample: { recipient: 'the Mehtas' },
  },
]);
