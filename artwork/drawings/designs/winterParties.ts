import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { star } from '@/artwork/drawings/subjects/party';
import { berrySprig } from '@/artwork/drawings/subjects/sprigs';
import { bauble, firSprig, holly, poinsettia } from '@/artwork/drawings/subjects/winter';
import { gingerbreadCottage } from '@/artwork/drawings/subjects/winterCottage';
import { dropOrnament, knitStocking } from '@/artwork/drawings/subjects/winterDecorations';
import { nutcrackerSoldier, scarfSnowman } from '@/artwork/drawings/subjects/winterFigures';
import {
  candyCane,
  gingerbreadFigure,
  plumPudding,
} from '@/artwork/drawings/subjects/winterTreats';
import { WINTER_THEME } from '@/artwork/drawings/themes/winter';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.festive;
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const BLUSH_FOREST = {
  name: 'Blush',
  palette: PALETTE,
  stock: STOCKS.blush,
  bandStock: STOCKS.forest,
};
const BLUSH_GRASS = {
  name: 'Blush',
  palette: PALETTE,
  stock: STOCKS.blush,
  bandStock: STOCKS.grass,
};
const COTTON = { name: 'Cotton', palette: PALETTE, stock: STOCKS.cotton };
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const CREAM_FOREST = {
  name: 'Cream',
  palette: PALETTE,
  stock: STOCKS.cream,
  bandStock: STOCKS.forest,
};
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const KRAFT = { name: 'Kraft', palette: PALETTE, stock: STOCKS.kraft };
const MINT = { name: 'Mint', palette: PALETTE, stock: STOCKS.mint };
const MINT_FOREST = {
  name: 'Mint',
  palette: PALETTE,
  stock: STOCKS.mint,
  bandStock: STOCKS.forest,
};
const NAVY = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy };
const NAVY_CRIMSON = {
  name: 'Navy',
  palette: PALETTE,
  stock: STOCKS.navy,
  bandStock: STOCKS.crimson,
};
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };
const SKY = { name: 'Sky', palette: PALETTE, stock: STOCKS.sky };
const SKY_FOREST = { name: 'Sky', palette: PALETTE, stock: STOCKS.sky, bandStock: STOCKS.forest };

export const DESIGNS = createLayeredDesigns(WINTER_THEME, [
  {
    id: 'gingerbread-lane',
    title: 'Gingerbread Lane',
    altText: 'An iced gingerbread house between a snowman and a gingerbread man',
    occasion: INVITATIONS.christmas,
    isFeatured: true,
    tags: ['gingerbread', 'kids'],
    subjects: {
      primarySubject: gingerbreadCottage,
      groundSubjects: [scarfSnowman, gingerbreadFigure],
    },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [MINT, SKY_FOREST, BLUSH_GRASS],
    wording: { overline: 'Icing and gumdrops provided' },
    sample: { title: 'Gingerbread Party' },
  },
  {
    id: 'hung-with-care',
    title: 'Hung with Care',
    altText: 'Stockings, ornaments and a candy cane hanging on two lines',
    occasion: INVITATIONS.christmas,
    tags: ['stockings', 'gift exchange'],
    subjects: { pendants: [knitStocking, bauble, candyCane, dropOrnament, knitStocking, bauble] },
    layout: 'clothesline',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, NAVY_CRIMSON, MINT_FOREST],
    wording: { overline: 'Bring a stocking stuffer' },
    sample: { title: 'Secret Santa Night' },
  },
  {
    id: 'advent-quilt',
    title: 'Advent Quilt',
    altText: 'A patchwork of nutcrackers, snowmen, stockings and Christmas treats',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    tags: ['nutcracker', 'advent'],
    subjects: {
      focalSubjects: [nutcrackerSoldier, knitStocking, plumPudding, scarfSnowman, dropOrnament],
      groundSubjects: [gingerbreadFigure, candyCane],
    },
    layout: 'patchwork',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [CREAM],
    wording: { overline: 'Counting down together' },
    sample: { title: 'Family Christmas' },
  },
  {
    id: 'cookie-swap',
    title: 'Cookie Swap',
    altText: 'A gingerbread house inside a border of cookies, puddings and candy canes',
    occasion: INVITATIONS.christmas,
    tags: ['cookies', 'baking', 'gingerbread'],
    subjects: {
      primarySubject: gingerbreadCottage,
      focalSubjects: [gingerbreadFigure, candyCane, plumPudding, holly],
    },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [BLUSH, FOREST, SKY],
    wording: { overline: 'Bring a dozen to share' },
    sample: { title: 'Cookie Swap' },
  },
  {
    id: 'toy-shop-window',
    title: 'Toy Shop Window',
    altText: 'A Christmas tree between two nutcrackers under a striped awning',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    tags: ['nutcracker', 'tree'],
    subjects: { groundSubjects: [nutcrackerSoldier], focalSubjects: [nutcrackerSoldier] },
    layout: 'shopfront',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [MINT_FOREST],
    wording: { overline: 'Sugarplums at five' },
    sample: { title: 'A Nutcracker Tea' },
  },
  {
    id: 'boughs-of-holly',
    title: 'Boughs of Holly',
    altText: 'A block-printed garland of poinsettias, holly and fir',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    tags: ['poinsettia', 'rustic'],
    subjects: {
      focalSubjects: [poinsettia, holly, poinsettia],
      sprigs: [firSprig, berrySprig],
      fillers: [star],
    },
    layout: 'topGarland',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [KRAFT, CREAM_FOREST],
    wording: { overline: 'Gather by the fire' },
    sample: { title: 'Carols by Candlelight' },
  },
  {
    id: 'heirloom-ornaments',
    title: 'Heirloom Ornaments',
    altText: 'Painted glass ornaments and stars hanging from threads',
    occasion: INVITATIONS.christmas,
    tags: ['ornaments'],
    subjects: { pendants: [dropOrnament, bauble, star] },
    layout: 'pendants',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [NAVY_CRIMSON, MINT],
    wording: { overline: 'Bring one, take one home' },
    sample: { title: 'Ornament Exchange' },
  },
  {
    id: 'poinsettia-gala',
    title: 'Poinsettia Gala',
    altText: 'Gold foil poinsettias and fir at two corners of a hexagonal frame',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    tags: ['poinsettia', 'elegant'],
    layout: 'hexagonSprays',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [FOREST],
    wording: { overline: 'Dress to sparkle' },
    sample: { title: 'Christmas Gala' },
  },
  {
    id: 'snow-day-snapshot',
    title: 'Snow Day Snapshot',
    altText: 'A taped picture on a pattern of snowmen, stockings and gingerbread men',
    occasion: INVITATIONS.christmas,
    tags: ['snowman', 'family'],
    subjects: {
      primarySubject: gingerbreadCottage,
      focalSubjects: [scarfSnowman, knitStocking, gingerbreadFigure, candyCane],
      sprigs: [],
    },
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [SKY, NAVY],
    wording: { overline: 'Wear your coziest pajamas' },
    sample: { title: 'Cocoa and Movies' },
  },
  {
    id: 'christmas-doorway',
    title: 'Christmas Doorway',
    altText: 'A painted arch of fir, poinsettias and holly',
    occasion: INVITATIONS.christmas,
    tags: ['poinsettia', 'open house'],
    subjects: { focalSubjects: [poinsettia, holly, poinsettia] },
    layout: 'floralArch',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [FOREST, COTTON, PLUM],
    wording: { overline: 'Come in from the cold' },
    sample: { title: 'Christmas Open House' },
  },
  {
    id: 'nutcracker-march',
    title: 'Nutcracker March',
    altText: 'Painted nutcrackers and ornaments in a diamond trellis behind a ribbon',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    tags: ['nutcracker'],
    subjects: { focalSubjects: [nutcrackerSoldier, dropOrnament, holly, bauble] },
    layout: 'wallpaper',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [BLUSH_FOREST, SKY],
    wording: { overline: 'Eat, drink and be merry' },
    sample: { title: 'Christmas Dinner' },
  },
]);
