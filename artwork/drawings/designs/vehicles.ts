import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { star } from '@/artwork/drawings/subjects/party';
import { bus, car, tractor, trafficLight } from '@/artwork/drawings/subjects/vehicles';
import { propellerPlane, rescueHelicopter } from '@/artwork/drawings/subjects/vehiclesAir';
import { roadCone, steamEngine, stripedRaceCar } from '@/artwork/drawings/subjects/vehiclesTrack';
import {
  VEHICLES_LINOCUT_SUBJECTS,
  VEHICLES_PAPER_SUBJECTS,
  VEHICLES_THEME,
} from '@/artwork/drawings/themes/vehicles';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.crayon, stock: STOCKS.butter };
const BUTTER_AND_TEAL: Colorway = {
  name: 'Butter',
  palette: PALETTES.crayon,
  stock: STOCKS.butter,
  bandStock: STOCKS.teal,
};
const COBALT: Colorway = { name: 'Cobalt', palette: PALETTES.crayon, stock: STOCKS.cobalt };
const COBALT_BAND: Colorway = {
  name: 'Cobalt',
  palette: PALETTES.crayon,
  stock: STOCKS.cream,
  bandStock: STOCKS.cobalt,
};
const CORAL: Colorway = { name: 'Coral', palette: PALETTES.crayon, stock: STOCKS.coral };
const CORAL_AND_NAVY: Colorway = {
  name: 'Coral',
  palette: PALETTES.crayon,
  stock: STOCKS.coral,
  bandStock: STOCKS.navy,
};
const COTTON: Colorway = { name: 'Cotton', palette: PALETTES.crayon, stock: STOCKS.cotton };
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.crayon, stock: STOCKS.cream };
const GRASS: Colorway = { name: 'Grass', palette: PALETTES.crayon, stock: STOCKS.grass };
const NAVY_AND_BUTTER: Colorway = {
  name: 'Navy',
  palette: PALETTES.crayon,
  stock: STOCKS.navy,
  bandStock: STOCKS.butter,
};
const SKY: Colorway = { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky };
const SKY_AND_CORAL: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.coral,
};
const SKY_AND_SLATE: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.slate,
};
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.crayon, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(VEHICLES_THEME, [
  {
    id: 'beep-beep',
    title: 'Beep Beep',
    altText: 'Cut-paper fire trucks, buses, cars and tractors on three roads',
    occasion: INVITATIONS.childBirthday,
    tags: ['fire truck', 'bus', 'tractor', 'toddler'],
    subjects: VEHICLES_PAPER_SUBJECTS,
    layout: 'rows',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky }, BUTTER_AND_TEAL],
    wording: { overline: 'Beep beep, coming through', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Malik is turning three!',
      startsAt: '2027-09-11T10:00',
      location: 'Station Road Playground',
      host: 'Tasha',
    },
  },
  {
    id: 'birthday-express-pass',
    title: 'Birthday Express Pass',
    altText: 'A ticket with a painted steam engine between a signal and a car',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['train', 'ticket', 'choo choo'],
    subjects: { primarySubject: steamEngine, groundSubjects: [trafficLight, car], fillers: [star] },
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [GRASS, CORAL_AND_NAVY, COBALT],
    wording: { overline: 'All aboard' },
    sample: { location: 'Millrace Railway Museum' },
  },
  {
    id: 'sound-the-siren',
    title: 'Sound the Siren',
    altText: 'A painted fire truck between a traffic light and a car under a rainbow',
    occasion: INVITATIONS.childBirthday,
    tags: ['fire truck', 'firefighter'],
    subjects: { groundSubjects: [trafficLight, car], fillers: [star] },
    layout: 'rainbowArches',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [SKY_AND_SLATE, NAVY_AND_BUTTER],
    wording: { overline: 'Sound the alarm' },
    sample: { location: 'Fire Station 12' },
  },
  {
    id: 'tractor-parade',
    title: 'Tractor Parade',
    altText: 'A cut-paper tractor beside a column of fire trucks, buses and cars',
    occasion: INVITATIONS.childBirthday,
    tags: ['tractor'],
    subjects: { ...VEHICLES_PAPER_SUBJECTS, primarySubject: tractor },
    layout: 'sideColumn',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [BUTTER, SKY],
    wording: { overline: 'Chug on over' },
    sample: { location: 'Clover Hill Farm' },
  },
  {
    id: 'things-that-go',
    title: 'Things That Go',
    altText: 'A painted fire truck, plane, car, helicopter, train and tractor on pastel blocks',
    occasion: INVITATIONS.childBirthday,
    tags: ['fire truck', 'plane', 'train'],
    subjects: { groundSubjects: [propellerPlane, car, rescueHelicopter, steamEngine, tractor] },
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [COBALT_BAND],
    wording: { overline: 'Drive, fly or chug on over' },
  },
  {
    id: 'pit-stop-party',
    title: 'Pit Stop Party',
    altText: 'Block-printed race cars and cones above and below a slanted band',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['race car', 'racing'],
    subjects: {
      ...VEHICLES_LINOCUT_SUBJECTS,
      focalSubjects: [stripedRaceCar, car],
      fillers: [roadCone, star],
    },
    layout: 'patternBands',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, SKY],
    wording: { overline: 'Start your engines' },
  },
  {
    id: 'clear-for-takeoff',
    title: 'Clear for Takeoff',
    altText: 'Painted planes and helicopters flying among stars',
    occasion: INVITATIONS.childBirthday,
    tags: ['plane', 'airplane', 'helicopter'],
    subjects: { focalSubjects: [propellerPlane, rescueHelicopter], fillers: [star] },
    layout: 'confetti',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [NAVY_AND_BUTTER, SKY_AND_CORAL],
    wording: { overline: 'Time flies' },
  },
  {
    id: 'learners-permit',
    title: 'Learner’s Permit',
    altText: 'A taped instant picture on a pattern of painted trucks, planes and trains',
    occasion: INVITATIONS.childBirthday,
    tags: ['fire truck', 'plane'],
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [BUTTER, TEAL],
    wording: { overline: 'Licensed to party' },
  },
  {
    id: 'first-set-of-wheels',
    title: 'First Set of Wheels',
    altText: 'A snapshot on stripes between a cut-paper car and a tractor',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    tags: ['tractor', 'stripes'],
    subjects: { ...VEHICLES_PAPER_SUBJECTS, groundSubjects: [car, tractor] },
    layout: 'snapshot',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [SKY, CORAL],
    wording: { overline: 'One and on the move' },
  },
  {
    id: 'precious-cargo-ahead',
    title: 'Precious Cargo Ahead',
    altText: 'A painted car with a present inside a border of planes, buses and helicopters',
    occasion: INVITATIONS.babyShower,
    isPremium: true,
    tags: ['plane', 'baby'],
    subjects: {
      primarySubject: car,
      focalSubjects: [propellerPlane, car, bus, rescueHelicopter],
      fillers: [star],
    },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [SKY, COTTON, BUTTER],
    wording: { overline: 'Precious cargo on the way' },
  },
  {
    id: 'next-stop-cake',
    title: 'Next Stop, Cake',
    altText: 'Postage stamps of a painted steam engine, plane, car and helicopter',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    tags: ['train', 'stamps', 'plane'],
    subjects: {
      primarySubject: steamEngine,
      groundSubjects: [propellerPlane, car, rescueHelicopter],
      fillers: [star],
    },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [CREAM, COBALT],
  },
]);
