import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { blossom } from '@/artwork/drawings/subjects/flowers';
import { watermelon } from '@/artwork/drawings/subjects/fruit';
import {
  FRUIT_LINOCUT_SUBJECTS,
  FRUIT_THEME,
  FRUIT_WATERCOLOR_SUBJECTS,
} from '@/artwork/drawings/themes/fruit';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH_AND_GRASS: Colorway = {
  name: 'Blush',
  palette: PALETTES.strawberry,
  stock: STOCKS.blush,
  bandStock: STOCKS.grass,
};
const BUTTER_AND_GRASS: Colorway = {
  name: 'Butter',
  palette: PALETTES.strawberry,
  stock: STOCKS.butter,
  bandStock: STOCKS.grass,
};
const COTTON: Colorway = { name: 'Cotton', palette: PALETTES.strawberry, stock: STOCKS.cotton };
const CREAM_AND_GRASS: Colorway = {
  name: 'Cream',
  palette: PALETTES.strawberry,
  stock: STOCKS.cream,
  bandStock: STOCKS.grass,
};
const FOREST_AND_BLUSH: Colorway = {
  name: 'Forest',
  palette: PALETTES.strawberry,
  stock: STOCKS.forest,
  bandStock: STOCKS.blush,
};
const MINT: Colorway = { name: 'Mint', palette: PALETTES.strawberry, stock: STOCKS.mint };
const MINT_AND_MAGENTA: Colorway = {
  name: 'Mint',
  palette: PALETTES.strawberry,
  stock: STOCKS.mint,
  bandStock: STOCKS.magenta,
};
const MINT_AND_TEAL: Colorway = {
  name: 'Mint',
  palette: PALETTES.strawberry,
  stock: STOCKS.mint,
  bandStock: STOCKS.teal,
};
const SKY_AND_MAGENTA: Colorway = {
  name: 'Sky',
  palette: PALETTES.strawberry,
  stock: STOCKS.sky,
  bandStock: STOCKS.magenta,
};
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.strawberry, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(FRUIT_THEME, [
  {
    id: 'melon-number-one',
    title: 'Melon Number One',
    altText: 'A large number 1 on a scalloped disc among painted watermelon slices',
    occasion: INVITATIONS.firstBirthday,
    tags: ['1st', 'one in a melon'],
    subjects: { focalSubjects: [watermelon], fillers: [blossom] },
    layout: 'discNumeral',
    age: 1,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [BLUSH_AND_GRASS, FOREST_AND_BLUSH, MINT_AND_MAGENTA],
    wording: { overline: 'One in a melon' },
    sample: { title: 'Ivy is one!' },
  },
  {
    id: 'two-tti-frutti',
    title: 'Two-tti Frutti',
    altText: 'A polka-dot number 2 between a painted pineapple and a basket of fruit',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['2nd', 'twotti frutti'],
    layout: 'standingNumeral',
    age: 2,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [BUTTER_AND_GRASS, SKY_AND_MAGENTA],
    wording: { overline: 'Two-tti frutti' },
    sample: { title: 'Layla is two!' },
  },
  {
    id: 'three-ripe-summers',
    title: 'Three Ripe Summers',
    altText: 'A cut-out number 3 filled with painted summer fruit',
    occasion: INVITATIONS.childBirthday,
    tags: ['3rd'],
    layout: 'dieCutNumeral',
    age: 3,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [BLUSH_AND_GRASS, TEAL],
    wording: { overline: 'Fresh, sweet and three' },
    sample: { title: 'Anaya is three!' },
  },
  {
    id: 'pineapple-nine',
    title: 'Pineapple Nine',
    altText: 'A polka-dot number 9 between a block-printed watermelon slice and a pineapple',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['9th', 'pineapple', 'tropical'],
    subjects: FRUIT_LINOCUT_SUBJECTS,
    layout: 'standingNumeral',
    age: 9,
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [MINT_AND_TEAL, CREAM_AND_GRASS],
    wording: { overline: 'Feeling fine at nine' },
    sample: { title: 'Hana turns nine' },
  },
  {
    id: 'five-in-the-orchard',
    title: 'Five in the Orchard',
    altText: 'A serif number 5 with sprays of watercolor peaches, pears and leaves',
    occasion: INVITATIONS.childBirthday,
    tags: ['5th', 'peach'],
    subjects: FRUIT_WATERCOLOR_SUBJECTS,
    layout: 'floralNumeral',
    age: 5,
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [COTTON, MINT],
    wording: { overline: 'Just peachy' },
    sample: { title: 'Freya turns five' },
  },
]);
