import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { star } from '@/artwork/drawings/subjects/party';
import { car, tractor } from '@/artwork/drawings/subjects/vehicles';
import { propellerPlane, rescueHelicopter } from '@/artwork/drawings/subjects/vehiclesAir';
import { steamEngine } from '@/artwork/drawings/subjects/vehiclesTrack';
import {
  VEHICLES_LINOCUT_SUBJECTS,
  VEHICLES_PAPER_SUBJECTS,
  VEHICLES_THEME,
} from '@/artwork/drawings/themes/vehicles';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER_AND_COBALT: Colorway = {
  name: 'Butter',
  palette: PALETTES.crayon,
  stock: STOCKS.butter,
  bandStock: STOCKS.cobalt,
};
const BUTTER_AND_SLATE: Colorway = {
  name: 'Butter',
  palette: PALETTES.crayon,
  stock: STOCKS.butter,
  bandStock: STOCKS.slate,
};
const CREAM_AND_COBALT: Colorway = {
  name: 'Cream',
  palette: PALETTES.crayon,
  stock: STOCKS.cream,
  bandStock: STOCKS.cobalt,
};
const SKY_AND_COBALT: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.cobalt,
};
const SKY_AND_CORAL: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.coral,
};
const SKY_AND_GRASS: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.grass,
};

export const DESIGNS = createLayeredDesigns(VEHICLES_THEME, [
  {
    id: 'one-lap-down',
    title: 'One Lap Down',
    altText: 'A large number 1 among block-printed cars, buses, planes and helicopters',
    occasion: INVITATIONS.firstBirthday,
    tags: ['1st', 'fast one', 'race car'],
    subjects: VEHICLES_LINOCUT_SUBJECTS,
    layout: 'discNumeral',
    age: 1,
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM_AND_COBALT, SKY_AND_CORAL],
    wording: { overline: 'That was a fast one' },
    sample: { title: 'Hugo is one!' },
  },
  {
    id: 'chugga-chugga-two',
    title: 'Chugga Chugga Two',
    altText: 'A polka-dot number 2 between a painted car and a steam engine',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['2nd', 'train', 'toddler'],
    subjects: {
      primarySubject: steamEngine,
      focalSubjects: [rescueHelicopter, propellerPlane],
      fillers: [star],
    },
    layout: 'standingNumeral',
    age: 2,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [SKY_AND_GRASS, BUTTER_AND_COBALT],
    wording: { overline: 'Chugga chugga, two two' },
    sample: { title: 'Milo is two!' },
  },
  {
    id: 'three-on-the-road',
    title: 'Three on the Road',
    altText: 'A polka-dot number 3 between a cut-paper car and a tractor',
    occasion: INVITATIONS.childBirthday,
    tags: ['3rd', 'tractor'],
    subjects: { ...VEHICLES_PAPER_SUBJECTS, primarySubject: tractor, groundSubjects: [car] },
    layout: 'standingNumeral',
    age: 3,
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [BUTTER_AND_SLATE, SKY_AND_COBALT],
    wording: { overline: 'Honk if you’re coming' },
    sample: { title: 'Ravi is three!' },
  },
]);
