import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { diya, kandilLantern } from '@/artwork/drawings/subjects/diwaliLamps';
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
const AUBERGINE_MAGENTA = {
  name: 'Aubergine',
  palette: PALETTE,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.magenta,
};
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const BLUSH_TEAL = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush, bandStock: STOCKS.teal };
const BUTTER = { name: 'Butter', palette: PALETTE, stock: STOCKS.butter };
const BUTTER_MAGENTA = {
  name: 'Butter',
  palette: PALETTE,
  stock: STOCKS.butter,
  bandStock: STOCKS.magenta,
};
const CREAM_MAGENTA = {
  name: 'Magenta',
  palette: PALETTE,
  stock: STOCKS.cream,
  bandStock: STOCKS.magenta,
};
const DENIM_MAGENTA = {
  name: 'Denim',
  palette: PALETTE,
  stock: STOCKS.denim,
  bandStock: STOCKS.magenta,
};
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const LINEN_TEAL = { name: 'Linen', palette: PALETTE, stock: STOCKS.linen, bandStock: STOCKS.teal };
const MAGENTA = { name: 'Magenta', palette: PALETTE, stock: STOCKS.magenta };
const MINT_TEAL = { name: 'Mint', palette: PALETTE, stock: STOCKS.mint, bandStock: STOCKS.teal };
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
const PEACH_TEAL = { name: 'Peach', palette: PALETTE, stock: STOCKS.peach, bandStock: STOCKS.teal };
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(MARIGOLDS_THEME, [
  {
    id: 'rows-of-light',
    title: 'Rows of Light',
    altText: 'A symmetric frame of cut-paper diya lamps and marigolds',
    occasion: INVITATIONS.diwali,
    isFeatured: true,
    tags: ['diwali', 'deepavali', 'diya', 'lamps'],
    subjects: { focalSubjects: [diya, marigold, diya] },
    layout: 'mirrorFrame',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [PLUM, NAVY],
    wording: { overline: 'Light and sweets', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Diwali at Our Home',
      startsAt: '2027-10-29T18:30',
      location: '52 Lotus Court',
      host: 'Anika',
    },
  },
  {
    id: 'marigold-garland',
    title: 'Marigold Garland',
    altText: 'A garland of painted marigolds and mango leaves',
    occasion: INVITATIONS.bridalShower,
    tags: ['mehndi', 'sangeet', 'haldi', 'fiesta', 'bride'],
    subjects: { focalSubjects: [marigold, yellowMarigold, marigold] },
    layout: 'topGarland',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [FOREST, MAGENTA],
    wording: { overline: 'Music and color', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Riya’s Mehndi Night',
      startsAt: '2027-08-19T18:00',
      location: 'The Courtyard',
      host: 'Sunita',
    },
  },
  {
    id: 'peacock-courtyard',
    title: 'Peacock Courtyard',
    altText: 'A painted peacock with a fanned tail on a sunburst between two diyas',
    occasion: INVITATIONS.diwali,
    isFeatured: true,
    tags: ['peacock', 'diya'],
    subjects: { groundSubjects: [diya, diya] },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [BUTTER_MAGENTA, PLUM, PEACH_TEAL],
    wording: { overline: 'Lights, music and mithai' },
    sample: { title: 'Diwali Party', host: 'Priya' },
  },
  {
    id: 'kandil-glow',
    title: 'Kandil Glow',
    altText: 'Painted kandil lanterns and marigolds hanging from threads',
    occasion: INVITATIONS.diwali,
    tags: ['lanterns', 'kandil'],
    subjects: { pendants: [kandilLantern, kandilLantern, marigold] },
    layout: 'pendants',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [NAVY_MAGENTA, MINT_TEAL, PLUM],
    wording: { overline: 'An evening aglow' },
    sample: { title: 'Diwali Night', host: 'Rohan' },
  },
  {
    id: 'ring-of-diyas',
    title: 'Ring of Diyas',
    altText: 'A ring of embroidered diyas and rangoli around a scalloped disc',
    occasion: INVITATIONS.diwali,
    isPremium: true,
    tags: ['diya', 'rangoli', 'deepavali'],
    subjects: { focalSubjects: [diya, rangoli] },
    layout: 'subjectRing',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [DENIM_MAGENTA, LINEN_TEAL],
    wording: { overline: 'Light a lamp with us' },
    sample: { title: 'Happy Deepavali', host: 'Kavya' },
  },
  {
    id: 'rangoli-doorstep',
    title: 'Rangoli Doorstep',
    altText: 'Painted rangoli and diyas in a diamond trellis behind a ribbon',
    occasion: INVITATIONS.diwali,
    isPremium: true,
    tags: ['rangoli', 'diya'],
    subjects: { focalSubjects: [rangoli, rangoli, diya, diya] },
    layout: 'wallpaper',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [PLUM, PEACH_MAGENTA],
    wording: { overline: 'Color on every doorstep' },
    sample: { title: 'Diwali Open House', host: 'Meera' },
  },
  {
    id: 'mithai-box',
    title: 'Mithai Box',
    altText: 'A peacock, laddoos, a diya, a lotus and rangoli on blocks of color',
    occasion: INVITATIONS.diwali,
    tags: ['sweets', 'peacock'],
    subjects: { focalSubjects: [rangoli, kandilLantern] },
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM_MAGENTA],
    wording: { overline: 'Save room for laddoos' },
    sample: { title: 'Diwali Dinner', host: 'Arjun' },
  },
  {
    id: 'gilded-diyas',
    title: 'Gilded Diyas',
    altText: 'Gold foil diyas, lotuses and paisleys above a scalloped band',
    occasion: INVITATIONS.diwali,
    isPremium: true,
    tags: ['diya', 'elegant'],
    subjects: { focalSubjects: [diya, pinkLotus, paisleyMotif], sprigs: [], fillers: [sparkle] },
    layout: 'halfPattern',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [PLUM],
    wording: { overline: 'Dress in your brightest' },
    sample: { title: 'A Diwali Soirée', host: 'Nisha' },
  },
  {
    id: 'paisley-bazaar',
    title: 'Paisley Bazaar',
    altText: 'A column of painted paisleys, rangoli and marigolds beside a diya',
    occasion: INVITATIONS.diwali,
    isPremium: true,
    tags: ['paisley', 'diya'],
    subjects: {
      primarySubject: diya,
      focalSubjects: [paisleyMotif, rangoli, marigold],
      sprigs: [],
    },
    layout: 'sideColumn',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [PLUM, TEAL],
    wording: { overline: 'Cards, chaat and chai' },
    sample: { title: 'Diwali Game Night', host: 'Dev' },
  },
  {
    id: 'lamplit-steps',
    title: 'Lamplit Steps',
    altText: 'Three rows of cut-paper diyas and marigolds',
    occasion: INVITATIONS.diwali,
    tags: ['diya', 'puja'],
    subjects: { groundSubjects: [diya, marigold] },
    layout: 'rows',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [AUBERGINE_MAGENTA, BLUSH_TEAL],
    wording: { overline: 'Puja, then dinner' },
    sample: { title: 'Lakshmi Puja', host: 'Sunita' },
  },
  {
    id: 'diwali-portrait',
    title: 'Diwali Portrait',
    altText: 'A wide picture above a painted diya and a platter of laddoos',
    occasion: INVITATIONS.diwali,
    tags: ['diya', 'family'],
    subjects: { focalSubjects: [rangoli, marigold, kandilLantern], sprigs: [] },
    layout: 'widePhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BUTTER, MAGENTA],
    wording: { overline: 'From our family to yours' },
    sample: { title: 'Diwali with the Shahs', host: 'Isha' },
  },
  {
    id: 'diya-cameo',
    title: 'Diya Cameo',
    altText: 'An oval picture between mango leaves, marigolds and a diya',
    occasion: INVITATIONS.diwali,
    isPremium: true,
    tags: ['diya', 'baby'],
    subjects: { focalSubjects: [diya, marigold, marigold] },
    layout: 'cameoPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [BLUSH, NAVY],
    wording: { overline: 'Our littlest light' },
    sample: { title: 'Aarav’s First Diwali', host: 'Pooja' },
  },
]);
