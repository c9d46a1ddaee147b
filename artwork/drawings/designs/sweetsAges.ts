import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { twistCandy } from '@/artwork/drawings/subjects/candyCounter';
import { doughnut, icePop, lollipop } from '@/artwork/drawings/subjects/sweets';
import {
  CANDY_SHOP_SUBJECTS,
  SWEETS_RISOGRAPH_SUBJECTS,
  SWEETS_THEME,
} from '@/artwork/drawings/themes/sweets';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH_AND_MAGENTA: Colorway = {
  name: 'Blush',
  palette: PALETTES.sorbet,
  stock: STOCKS.blush,
  bandStock: STOCKS.magenta,
};
const CARNIVAL_BLUSH_AND_COBALT: Colorway = {
  name: 'Blush',
  palette: PALETTES.carnival,
  stock: STOCKS.blush,
  bandStock: STOCKS.cobalt,
};
const CARNIVAL_BUTTER_AND_MAGENTA: Colorway = {
  name: 'Butter',
  palette: PALETTES.carnival,
  stock: STOCKS.butter,
  bandStock: STOCKS.magenta,
};
const CARNIVAL_TEAL: Colorway = { name: 'Teal', palette: PALETTES.carnival, stock: STOCKS.teal };
const LILAC_AND_AUBERGINE: Colorway = {
  name: 'Lilac',
  palette: PALETTES.sorbet,
  stock: STOCKS.lilac,
  bandStock: STOCKS.aubergine,
};
const MINT: Colorway = { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint };
const SKY_AND_MAGENTA: Colorway = {
  name: 'Sky',
  palette: PALETTES.sorbet,
  stock: STOCKS.sky,
  bandStock: STOCKS.magenta,
};
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.sorbet, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(SWEETS_THEME, [
  {
    id: 'two-scoops-please',
    title: 'Two Scoops, Please',
    altText: 'A polka-dot number 2 between a painted gumball machine and a sundae',
    occasion: INVITATIONS.childBirthday,
    tags: ['2nd', 'two sweet', 'sundae'],
    subjects: CANDY_SHOP_SUBJECTS,
    layout: 'standingNumeral',
    age: 2,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [MINT, LILAC_AND_AUBERGINE],
    wording: { overline: 'Two sweet' },
    sample: { title: 'Esme is two!' },
  },
  {
    id: 'four-flavors',
    title: 'Four Flavors',
    altText: 'A cut-out number 4 filled with cut-paper cones, donuts and cupcakes',
    occasion: INVITATIONS.childBirthday,
    tags: ['4th', 'ice cream'],
    layout: 'dieCutNumeral',
    age: 4,
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [BLUSH_AND_MAGENTA, TEAL],
    wording: { overline: 'Four-ever sweet' },
    sample: { title: 'Bao is four!' },
  },
  {
    id: 'half-a-dozen-donuts',
    title: 'Half a Dozen Donuts',
    altText: 'A large number 6 on a scalloped disc among painted sprinkle donuts',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['6th', 'donut', 'doughnut'],
    subjects: { focalSubjects: [doughnut] },
    layout: 'discNumeral',
    age: 6,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [SKY_AND_MAGENTA, CARNIVAL_TEAL],
    wording: { overline: 'Half a dozen already' },
    sample: { title: 'Isla turns six' },
  },
  {
    id: 'nine-on-a-stick',
    title: 'Nine on a Stick',
    altText: 'A large number 9 among bright printed ice pops, lollipops and candy',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['9th', 'ice pop', 'lollipop'],
    subjects: { ...SWEETS_RISOGRAPH_SUBJECTS, focalSubjects: [icePop, lollipop, twistCandy] },
    layout: 'discNumeral',
    age: 9,
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [CARNIVAL_BLUSH_AND_COBALT, CARNIVAL_BUTTER_AND_MAGENTA],
    wording: { overline: 'Pop on over' },
    sample: { title: 'Zuri turns nine' },
  },
]);
