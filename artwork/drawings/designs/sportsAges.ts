import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { basketball, pennant } from '@/artwork/drawings/subjects/sports';
import { stitchedBaseball } from '@/artwork/drawings/subjects/sportsEquipment';
import {
  SPORTS_EMBROIDERY_SUBJECTS,
  SPORTS_LINOCUT_SUBJECTS,
  SPORTS_THEME,
} from '@/artwork/drawings/themes/sports';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER_AND_COBALT: Colorway = {
  name: 'Butter',
  palette: PALETTES.crayon,
  stock: STOCKS.butter,
  bandStock: STOCKS.cobalt,
};
const CREAM_AND_NAVY: Colorway = {
  name: 'Cream',
  palette: PALETTES.crayon,
  stock: STOCKS.cream,
  bandStock: STOCKS.navy,
};
const DENIM_AND_CRIMSON: Colorway = {
  name: 'Denim',
  palette: PALETTES.crayon,
  stock: STOCKS.denim,
  bandStock: STOCKS.crimson,
};
const GRASS_AND_BUTTER: Colorway = {
  name: 'Grass',
  palette: PALETTES.crayon,
  stock: STOCKS.grass,
  bandStock: STOCKS.butter,
};
const GRASS_AND_CREAM: Colorway = {
  name: 'Grass',
  palette: PALETTES.crayon,
  stock: STOCKS.grass,
  bandStock: STOCKS.cream,
};
const LINEN_AND_NAVY: Colorway = {
  name: 'Linen',
  palette: PALETTES.crayon,
  stock: STOCKS.linen,
  bandStock: STOCKS.navy,
};
const MINT_AND_GRASS: Colorway = {
  name: 'Mint',
  palette: PALETTES.crayon,
  stock: STOCKS.mint,
  bandStock: STOCKS.grass,
};
const NAVY_AND_BUTTER: Colorway = {
  name: 'Navy',
  palette: PALETTES.crayon,
  stock: STOCKS.navy,
  bandStock: STOCKS.butter,
};
const SKY_AND_GRASS: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.grass,
};
const SKY_AND_NAVY: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.navy,
};

export const DESIGNS = createLayeredDesigns(SPORTS_THEME, [
  {
    id: 'our-number-one-pick',
    title: 'Our Number One Pick',
    altText: 'A large number 1 among embroidered baseballs, medals and jerseys',
    occasion: INVITATIONS.firstBirthday,
    tags: ['1st', 'baseball', 'rookie'],
    subjects: SPORTS_EMBROIDERY_SUBJECTS,
    layout: 'discNumeral',
    age: 1,
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [LINEN_AND_NAVY, DENIM_AND_CRIMSON],
    wording: { overline: 'Our little slugger' },
    sample: { title: 'Otis is one!' },
  },
  {
    id: 'six-for-the-win',
    title: 'Six for the Win',
    altText: 'A polka-dot number 6 between a painted soccer ball and a trophy',
    occasion: INVITATIONS.childBirthday,
    tags: ['6th', 'soccer', 'trophy'],
    layout: 'standingNumeral',
    age: 6,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [SKY_AND_GRASS, NAVY_AND_BUTTER],
    wording: { overline: 'Ready, set, play' },
    sample: { title: 'Amir is six!' },
  },
  {
    id: 'seventh-inning',
    title: 'Seventh Inning',
    altText: 'A large number 7 among block-printed baseballs and pennants',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['7th', 'baseball'],
    subjects: { ...SPORTS_LINOCUT_SUBJECTS, focalSubjects: [stitchedBaseball, pennant] },
    layout: 'discNumeral',
    age: 7,
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [GRASS_AND_CREAM, SKY_AND_NAVY],
    wording: { overline: 'Batter up' },
    sample: { title: 'Caleb turns seven', location: 'Diamond 2, Oak Park' },
  },
  {
    id: 'eight-in-play',
    title: 'Eight in Play',
    altText: 'A cut-out number 8 filled with painted balls, jerseys and sneakers',
    occasion: INVITATIONS.childBirthday,
    tags: ['8th'],
    layout: 'dieCutNumeral',
    age: 8,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GRASS_AND_BUTTER, BUTTER_AND_COBALT],
    wording: { overline: 'Get in the game' },
    sample: { title: 'Imani turns eight' },
  },
  {
    id: 'ten-point-lead',
    title: 'Ten-Point Lead',
    altText: 'A polka-dot number 10 between a block-printed basketball and a trophy',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['10th', 'basketball', 'trophy'],
    subjects: { ...SPORTS_LINOCUT_SUBJECTS, groundSubjects: [basketball] },
    layout: 'standingNumeral',
    age: 10,
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [CREAM_AND_NAVY, MINT_AND_GRASS],
    wording: { overline: 'A perfect ten' },
    sample: { title: 'Leo turns ten' },
  },
]);
