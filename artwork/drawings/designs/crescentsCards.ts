import { CARDS } from '@/artwork/drawings/occasions/cards';
import { HOLIDAY_PALETTES } from '@/artwork/drawings/palettes/holidays';
import { STOCKS } from '@/artwork/drawings/stocks';
import { domedMosque } from '@/artwork/drawings/subjects/crescentDomes';
import { damaskRosette } from '@/artwork/drawings/subjects/crescentGardens';
import {
  eightPointStar,
  fanousLantern,
  roundFanous,
  starTile,
} from '@/artwork/drawings/subjects/crescents';
import { CRESCENTS_THEME } from '@/artwork/drawings/themes/crescents';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = HOLIDAY_PALETTES.zellige;
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const NAVY_TEAL = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy, bandStock: STOCKS.teal };
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(CRESCENTS_THEME, [
  {
    id: 'gilded-crescent',
    title: 'Gilded Crescent',
    altText: 'A gold foil crescent with a hanging lantern in a starred frame',
    occasion: CARDS.eid,
    isPremium: true,
    isFeatured: true,
    tags: ['moon', 'elegant'],
    layout: 'medallion',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [FOREST],
    wording: { footer: 'May your days be full of blessings' },
    sample: { recipient: 'the Hassans' },
  },
  {
    id: 'domes-and-stars',
    title: 'Domes and Stars',
    altText: 'A painted mosque under stars between two lanterns',
    occasion: CARDS.eid,
    isFeatured: true,
    tags: ['mosque'],
    subjects: { primarySubject: domedMosque, groundSubjects: [fanousLantern] },
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [NAVY_TEAL, PLUM],
    wording: { footer: 'Wishing you a peaceful Eid' },
    sample: { recipient: 'the Khans' },
  },
  {
    id: 'eid-by-airmail',
    title: 'Eid by Airmail',
    altText: 'Postage stamps of a crescent, dates, a coffee pot and a lantern',
    occasion: CARDS.eid,
    tags: ['stamps', 'dates'],
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, TEAL],
    wording: { greeting: 'Eid Saeed', footer: 'Sending love across the miles' },
    sample: { recipient: 'Teta' },
  },
  {
    id: 'eidi-envelope',
    title: 'Eidi Envelope',
    altText: 'A lantern, rosettes and star tiles rising from an envelope',
    occasion: CARDS.eid,
    isPremium: true,
    tags: ['eidi', 'lantern'],
    subjects: {
      primarySubject: fanousLantern,
      focalSubjects: [starTile, starTile, damaskRosette, damaskRosette],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BLUSH, NAVY_TEAL],
    wording: { greeting: 'Happy Eid', footer: 'A little Eidi, a lot of love' },
    sample: { recipient: 'Yasmin' },
  },
  {
    id: 'blessed-lanterns',
    title: 'Blessed Lanterns',
    altText: 'A symmetric block-printed frame of lanterns and arabesque sprigs',
    occasion: CARDS.eid,
    tags: ['lantern'],
    subjects: { focalSubjects: [fanousLantern, roundFanous], fillers: [eightPointStar] },
    layout: 'mirrorFrame',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [CREAM],
    wording: { greeting: 'A Blessed Eid', footer: 'to you and your family' },
    sample: { recipient: 'the Diallos' },
  },
]);
