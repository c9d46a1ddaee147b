import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { beachBall, fish, sailboat, starfish, whale } from '@/artwork/drawings/subjects/seaside';
import { lifeBuoy, sandPail, shoreCrab } from '@/artwork/drawings/subjects/seasideShore';
import {
  SEASIDE_LINOCUT_SUBJECTS,
  SEASIDE_PAPER_SUBJECTS,
  SEASIDE_THEME,
  SEASIDE_WATERCOLOR_SUBJECTS,
} from '@/artwork/drawings/themes/seaside';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH_AND_TEAL: Colorway = {
  name: 'Blush',
  palette: PALETTES.marine,
  stock: STOCKS.blush,
  bandStock: STOCKS.teal,
};
const BUTTER_AND_COBALT: Colorway = {
  name: 'Butter',
  palette: PALETTES.marine,
  stock: STOCKS.butter,
  bandStock: STOCKS.cobalt,
};
const COBALT: Colorway = { name: 'Cobalt', palette: PALETTES.marine, stock: STOCKS.cobalt };
const COTTON_AND_COBALT: Colorway = {
  name: 'Cotton',
  palette: PALETTES.marine,
  stock: STOCKS.cotton,
  bandStock: STOCKS.cobalt,
};
const CREAM_AND_CORAL: Colorway = {
  name: 'Cream',
  palette: PALETTES.marine,
  stock: STOCKS.cream,
  bandStock: STOCKS.coral,
};
const CREAM_AND_NAVY: Colorway = {
  name: 'Cream',
  palette: PALETTES.marine,
  stock: STOCKS.cream,
  bandStock: STOCKS.navy,
};
const MINT_AND_TEAL: Colorway = {
  name: 'Mint',
  palette: PALETTES.marine,
  stock: STOCKS.mint,
  bandStock: STOCKS.teal,
};
const SKY_AND_BUTTER: Colorway = {
  name: 'Sky',
  palette: PALETTES.marine,
  stock: STOCKS.sky,
  bandStock: STOCKS.butter,
};

export const DESIGNS = createLayeredDesigns(SEASIDE_THEME, [
  {
    id: 'two-by-the-sea',
    title: 'Two by the Sea',
    altText: 'A large number 2 among watercolor whales, sailboats and crabs',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['2nd', 'whale'],
    subjects: SEASIDE_WATERCOLOR_SUBJECTS,
    layout: 'discNumeral',
    age: 2,
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [COTTON_AND_COBALT, BLUSH_AND_TEAL],
    wording: { overline: 'Two the sea we go' },
    sample: { title: 'Cleo is two!' },
  },
  {
    id: 'three-on-the-beach',
    title: 'Three on the Beach',
    altText: 'A polka-dot number 3 between a painted crab and a sandcastle',
    occasion: INVITATIONS.childBirthday,
    tags: ['3rd', 'sandcastle', 'crab'],
    subjects: { groundSubjects: [shoreCrab], focalSubjects: [beachBall, lifeBuoy, fish, sandPail] },
    layout: 'standingNumeral',
    age: 3,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [SKY_AND_BUTTER, BUTTER_AND_COBALT],
    wording: { overline: 'Sun, sand and three' },
    sample: { title: 'Kai is three!' },
  },
  {
    id: 'five-fathoms',
    title: 'Five Fathoms',
    altText: 'A cut-out number 5 filled with cut-paper whales, sailboats and fish',
    occasion: INVITATIONS.childBirthday,
    tags: ['5th', 'sailboat'],
    subjects: {
      ...SEASIDE_PAPER_SUBJECTS,
      focalSubjects: [whale, sailboat, fish, beachBall, starfish],
    },
    layout: 'dieCutNumeral',
    age: 5,
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [CREAM_AND_CORAL, COBALT],
    wording: { overline: 'Dive into five' },
    sample: { title: 'Nia turns five' },
  },
  {
    id: 'eight-bells',
    title: 'Eight Bells',
    altText: 'A polka-dot number 8 between a block-printed crab and a lighthouse',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['8th', 'lighthouse'],
    subjects: { ...SEASIDE_LINOCUT_SUBJECTS, groundSubjects: [shoreCrab] },
    layout: 'standingNumeral',
    age: 8,
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM_AND_NAVY, MINT_AND_TEAL],
    wording: { overline: 'All hands on deck' },
    sample: { title: 'Elio turns eight' },
  },
]);
