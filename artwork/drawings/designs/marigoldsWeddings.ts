import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { marigold, pinkLotus, yellowMarigold } from '@/artwork/drawings/subjects/marigolds';
import { MARIGOLDS_THEME } from '@/artwork/drawings/themes/marigolds';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.marigold;
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const BUTTER = { name: 'Butter', palette: PALETTE, stock: STOCKS.butter };
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const MAGENTA = { name: 'Magenta', palette: PALETTE, stock: STOCKS.magenta };
const NAVY = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy };
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(MARIGOLDS_THEME, [
  {
    id: 'marigold-mandap',
    title: 'Marigold Mandap',
    altText: 'A painted arch of marigolds and mango leaves',
    occasion: INVITATIONS.wedding,
    isFeatured: true,
    tags: ['mandap', 'shaadi'],
    subjects: { focalSubjects: [marigold, yellowMarigold] },
    layout: 'floralArch',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [MAGENTA, CREAM, FOREST],
    wording: { overline: 'With our families’ blessings' },
    sample: { title: 'Ananya & Vikram', host: 'Ananya' },
  },
  {
    id: 'peacock-crest',
    title: 'Peacock Crest',
    altText: 'A painted peacock in an oval crest of mango leaves, marigolds and a lotus',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['peacock', 'shaadi'],
    subjects: { focalSubjects: [pinkLotus, marigold, marigold] },
    layout: 'ovalCrest',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [NAVY, BLUSH],
    wording: { overline: 'Join us for the wedding of' },
    sample: { title: 'Simran & Kabir', host: 'Simran' },
  },
  {
    id: 'lotus-promise',
    title: 'Lotus Promise',
    altText: 'Painted lotuses and marigolds climbing both sides',
    occasion: SAVE_THE_DATES.wedding,
    tags: ['lotus', 'shaadi'],
    layout: 'twinVines',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [CREAM, PLUM],
    sample: { title: 'Divya & Karthik', host: 'Divya' },
  },
  {
    id: 'saffron-sprays',
    title: 'Saffron Sprays',
    altText: 'Cut-paper marigolds and mango leaves at two corners of a hexagonal label',
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    tags: ['shaadi'],
    subjects: { focalSubjects: [marigold] },
    layout: 'hexagonSprays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [TEAL, MAGENTA, BUTTER],
    sample: { title: 'Neha & Sameer', host: 'Neha' },
  },
]);
