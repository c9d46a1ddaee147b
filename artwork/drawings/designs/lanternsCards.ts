import { CARDS } from '@/artwork/drawings/occasions/cards';
import { HOLIDAY_PALETTES } from '@/artwork/drawings/palettes/holidays';
import { STOCKS } from '@/artwork/drawings/stocks';
import { luckyPeony, plumBough, plumFlower } from '@/artwork/drawings/subjects/lanternBlossoms';
import { luckyMandarins } from '@/artwork/drawings/subjects/lanternFeast';
import { foldingFan, paperLantern } from '@/artwork/drawings/subjects/lanterns';
import { LANTERNS_THEME } from '@/artwork/drawings/themes/lanterns';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = HOLIDAY_PALETTES.springFestival;
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const BUTTER = { name: 'Butter', palette: PALETTE, stock: STOCKS.butter };
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const CRIMSON = { name: 'Crimson', palette: PALETTE, stock: STOCKS.crimson };
const FOREST_CORAL = {
  name: 'Forest',
  palette: PALETTE,
  stock: STOCKS.forest,
  bandStock: STOCKS.coral,
};
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(LANTERNS_THEME, [
  {
    id: 'roaring-good-luck',
    title: 'Roaring Good Luck',
    altText: 'A painted lion dance head in an oval crest of plum blossoms',
    occasion: CARDS.lunarNewYear,
    isFeatured: true,
    tags: ['lion dance'],
    subjects: { focalSubjects: [luckyPeony, luckyMandarins, luckyMandarins], sprigs: [plumBough] },
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CRIMSON, TEAL],
    wording: { greeting: 'Gong Xi Fa Cai', footer: 'Wishing you a roaring good year' },
    sample: { recipient: 'the Wongs' },
  },
  {
    id: 'fortune-by-post',
    title: 'Fortune by Post',
    altText: 'Postage stamps of a lantern, mandarins, dumplings and red envelopes',
    occasion: CARDS.lunarNewYear,
    tags: ['stamps'],
    subjects: { primarySubject: paperLantern },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, CRIMSON],
    wording: { footer: 'Sending luck your way' },
    sample: { recipient: 'Auntie Mei' },
  },
  {
    id: 'lucky-red-packet',
    title: 'Lucky Red Packet',
    altText: 'Peonies, mandarins, plum blossoms and a lantern rising from a red envelope',
    occasion: CARDS.lunarNewYear,
    isPremium: true,
    isFeatured: true,
    tags: ['red envelope', 'peony'],
    subjects: {
      primarySubject: paperLantern,
      focalSubjects: [luckyPeony, luckyPeony, luckyMandarins, luckyMandarins],
      sprigs: [plumBough],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BUTTER, FOREST_CORAL],
    wording: { greeting: 'Happy New Year', footer: 'May good fortune find you' },
    sample: { recipient: 'Kai' },
  },
  {
    id: 'golden-fans',
    title: 'Golden Fans',
    altText: 'A symmetric gold foil frame of lanterns, fans and plum blossoms',
    occasion: CARDS.lunarNewYear,
    isPremium: true,
    tags: ['fans', 'elegant'],
    subjects: { focalSubjects: [paperLantern, foldingFan], fillers: [plumFlower] },
    layout: 'mirrorFrame',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [CRIMSON],
    wording: { footer: 'Peace and prosperity' },
    sample: { recipient: 'the Lims' },
  },
  {
    id: 'first-plum-blossoms',
    title: 'First Plum Blossoms',
    altText: 'Block-printed plum branches and lanterns around an arched label',
    occasion: CARDS.lunarNewYear,
    tags: ['plum blossom'],
    subjects: { focalSubjects: [paperLantern], sprigs: [plumBough], fillers: [plumFlower] },
    layout: 'archLabel',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [BLUSH],
    wording: { greeting: 'A Bright New Spring', footer: 'Happy Lunar New Year' },
    sample: { recipient: 'the Nguyens' },
  },
]);
