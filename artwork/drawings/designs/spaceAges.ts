import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { comet, ringedPlanet, rocket } from '@/artwork/drawings/subjects/space';
import { homePlanet, spaceExplorer } from '@/artwork/drawings/subjects/spaceExplorer';
import {
  SPACE_FOIL_SUBJECTS,
  SPACE_RISOGRAPH_SUBJECTS,
  SPACE_THEME,
} from '@/artwork/drawings/themes/space';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const AUBERGINE_AND_BUTTER: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.crayon,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.butter,
};
const BUTTER_AND_NAVY: Colorway = {
  name: 'Butter',
  palette: PALETTES.crayon,
  stock: STOCKS.butter,
  bandStock: STOCKS.navy,
};
const CARNIVAL_CREAM_AND_COBALT: Colorway = {
  name: 'Cream',
  palette: PALETTES.carnival,
  stock: STOCKS.cream,
  bandStock: STOCKS.cobalt,
};
const CARNIVAL_NAVY: Colorway = { name: 'Navy', palette: PALETTES.carnival, stock: STOCKS.navy };
const CARNIVAL_SKY_AND_MAGENTA: Colorway = {
  name: 'Sky',
  palette: PALETTES.carnival,
  stock: STOCKS.sky,
  bandStock: STOCKS.magenta,
};
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy };
const SKY_AND_CORAL: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.coral,
};
const SKY_AND_NAVY: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.navy,
};
const TEAL_AND_NAVY: Colorway = {
  name: 'Teal',
  palette: PALETTES.crayon,
  stock: STOCKS.teal,
  bandStock: STOCKS.navy,
};

export const DESIGNS = createLayeredDesigns(SPACE_THEME, [
  {
    id: 'countdown-to-one',
    title: 'Countdown to One',
    altText: 'A polka-dot number 1 between a painted rover and an astronaut',
    occasion: INVITATIONS.firstBirthday,
    tags: ['1st'],
    subjects: {
      primarySubject: spaceExplorer,
      focalSubjects: [ringedPlanet, homePlanet, comet, rocket],
    },
    layout: 'standingNumeral',
    age: 1,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [NAVY, SKY_AND_NAVY],
    wording: { overline: 'One trip around the sun' },
    sample: { title: 'Kofi is one!' },
  },
  {
    id: 'five-to-liftoff',
    title: 'Five to Liftoff',
    altText: 'A cut-out number 5 filled with painted rockets and planets',
    occasion: INVITATIONS.childBirthday,
    tags: ['5th'],
    layout: 'dieCutNumeral',
    age: 5,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [SKY_AND_CORAL, BUTTER_AND_NAVY],
    wording: { overline: 'Five, four, three, two, fun' },
    sample: { title: 'Juno is five!' },
  },
  {
    id: 'sector-seven',
    title: 'Sector Seven',
    altText: 'A polka-dot number 7 between a printed flying saucer and a rocket',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['7th', 'alien'],
    subjects: SPACE_RISOGRAPH_SUBJECTS,
    layout: 'standingNumeral',
    age: 7,
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CARNIVAL_CREAM_AND_COBALT, CARNIVAL_SKY_AND_MAGENTA],
    wording: { overline: 'Report to the launch pad' },
    sample: { title: 'Nico turns seven' },
  },
  {
    id: 'eight-light-years',
    title: 'Eight Light-Years',
    altText: 'A large number 8 on a disc among painted rockets, satellites and planets',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['8th'],
    layout: 'discNumeral',
    age: 8,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [AUBERGINE_AND_BUTTER, TEAL_AND_NAVY],
    wording: { overline: 'Out of this world' },
    sample: { title: 'Mei turns eight' },
  },
  {
    id: 'supernova-nine',
    title: 'Supernova Nine',
    altText: 'A gold number 9 among foil rockets, planets and comets',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['9th', 'gold'],
    subjects: SPACE_FOIL_SUBJECTS,
    layout: 'discNumeral',
    age: 9,
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CARNIVAL_NAVY],
    wording: { overline: 'A stellar celebration' },
    sample: { title: 'Tariq turns nine' },
  },
]);
