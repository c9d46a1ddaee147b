import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SINGLE_BALLOONS } from '@/artwork/drawings/subjects/balloons';
import { star } from '@/artwork/drawings/subjects/party';
import { PARTY_FAVOR_SUBJECTS, PARTY_THEME } from '@/artwork/drawings/themes/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH_AND_MAGENTA: Colorway = {
  name: 'Blush',
  palette: PALETTES.carnival,
  stock: STOCKS.blush,
  bandStock: STOCKS.magenta,
};
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.carnival, stock: STOCKS.butter };
const COTTON_AND_TEAL: Colorway = {
  name: 'Cotton',
  palette: PALETTES.carnival,
  stock: STOCKS.cotton,
  bandStock: STOCKS.teal,
};
const CREAM_AND_COBALT: Colorway = {
  name: 'Cream',
  palette: PALETTES.carnival,
  stock: STOCKS.cream,
  bandStock: STOCKS.cobalt,
};
const DUSK_SKY: Colorway = { name: 'Sky', palette: PALETTES.dusk, stock: STOCKS.sky };
const MINT_AND_NAVY: Colorway = {
  name: 'Mint',
  palette: PALETTES.carnival,
  stock: STOCKS.mint,
  bandStock: STOCKS.navy,
};
const SORBET_BUTTER_AND_TEAL: Colorway = {
  name: 'Butter',
  palette: PALETTES.sorbet,
  stock: STOCKS.butter,
  bandStock: STOCKS.teal,
};
const SORBET_NAVY: Colorway = { name: 'Navy', palette: PALETTES.sorbet, stock: STOCKS.navy };
const SORBET_TEAL: Colorway = { name: 'Teal', palette: PALETTES.sorbet, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(PARTY_THEME, [
  {
    id: 'one-big-bunch',
    title: 'One Big Bunch',
    altText: 'A large number 1 on a scalloped disc among painted balloons',
    occasion: INVITATIONS.firstBirthday,
    tags: ['1st'],
    subjects: { focalSubjects: SINGLE_BALLOONS, fillers: [star] },
    layout: 'discNumeral',
    age: 1,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [COTTON_AND_TEAL, SORBET_NAVY, DUSK_SKY],
    wording: { overline: 'Up, up and one' },
    sample: { title: 'Remy is one!' },
  },
  {
    id: 'four-and-a-pinata',
    title: 'Four and a Piñata',
    altText: 'A polka-dot number 4 between a painted present and a piñata',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['4th', 'piñata', 'fiesta'],
    subjects: PARTY_FAVOR_SUBJECTS,
    layout: 'standingNumeral',
    age: 4,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [MINT_AND_NAVY, SORBET_BUTTER_AND_TEAL],
    wording: { overline: 'Four cheers' },
    sample: { title: 'Lucía is four!' },
  },
  {
    id: 'six-full-of-favors',
    title: 'Six Full of Favors',
    altText: 'A cut-out number 6 filled with painted poppers, crowns and presents',
    occasion: INVITATIONS.childBirthday,
    tags: ['6th'],
    subjects: PARTY_FAVOR_SUBJECTS,
    layout: 'dieCutNumeral',
    age: 6,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [BUTTER, SORBET_TEAL],
    wording: { overline: 'Pop the confetti' },
    sample: { title: 'Arlo turns six' },
  },
  {
    id: 'double-digit-bash',
    title: 'Double-Digit Bash',
    altText: 'A large number 10 among bright printed balloons, presents and party hats',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['10th', 'retro'],
    layout: 'discNumeral',
    age: 10,
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM_AND_COBALT, BLUSH_AND_MAGENTA],
    wording: { overline: 'Hello, double digits' },
    sample: { title: 'Quinn turns ten' },
  },
]);
