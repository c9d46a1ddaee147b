import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { star } from '@/artwork/drawings/subjects/party';
import {
  comet,
  crateredPlanet,
  ringedPlanet,
  rocket,
  sun,
} from '@/artwork/drawings/subjects/space';
import { flyingSaucer } from '@/artwork/drawings/subjects/spacecraft';
import { homePlanet, spaceExplorer } from '@/artwork/drawings/subjects/spaceExplorer';
import { SPACE_RISOGRAPH_SUBJECTS, SPACE_THEME } from '@/artwork/drawings/themes/space';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const AUBERGINE: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.crayon,
  stock: STOCKS.aubergine,
};
const AUBERGINE_AND_BUTTER: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.crayon,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.butter,
};
const AUBERGINE_AND_SKY: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.crayon,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.sky,
};
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.crayon, stock: STOCKS.butter };
const CARNIVAL_CREAM_AND_COBALT: Colorway = {
  name: 'Cream',
  palette: PALETTES.carnival,
  stock: STOCKS.cream,
  bandStock: STOCKS.cobalt,
};
const CARNIVAL_SKY_AND_AUBERGINE: Colorway = {
  name: 'Sky',
  palette: PALETTES.carnival,
  stock: STOCKS.sky,
  bandStock: STOCKS.aubergine,
};
const COBALT: Colorway = { name: 'Cobalt', palette: PALETTES.crayon, stock: STOCKS.cobalt };
const CORAL_AND_NAVY: Colorway = {
  name: 'Coral',
  palette: PALETTES.crayon,
  stock: STOCKS.coral,
  bandStock: STOCKS.navy,
};
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.crayon, stock: STOCKS.cream };
const MINT_AND_NAVY: Colorway = {
  name: 'Mint',
  palette: PALETTES.crayon,
  stock: STOCKS.mint,
  bandStock: STOCKS.navy,
};
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy };
const NAVY_AND_BUTTER: Colorway = {
  name: 'Navy',
  palette: PALETTES.crayon,
  stock: STOCKS.navy,
  bandStock: STOCKS.butter,
};
const NAVY_AND_LILAC: Colorway = {
  name: 'Navy',
  palette: PALETTES.crayon,
  stock: STOCKS.navy,
  bandStock: STOCKS.lilac,
};
const SKY: Colorway = { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky };
const SKY_AND_COBALT: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.cobalt,
};
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.crayon, stock: STOCKS.teal };
const TEAL_AND_BUTTER: Colorway = {
  name: 'Teal',
  palette: PALETTES.crayon,
  stock: STOCKS.teal,
  bandStock: STOCKS.butter,
};

export const DESIGNS = createLayeredDesigns(SPACE_THEME, [
  {
    id: 'far-out',
    title: 'Far Out',
    altText: 'Painted rockets, planets and comets in a night sky',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['galaxy', 'pattern'],
    layout: 'ovalLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy }, TEAL],
    wording: { overline: 'Calling all astronauts', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Omar is turning 6',
      startsAt: '2027-04-10T14:00',
      location: 'City Planetarium',
      host: 'Samira',
    },
  },
  {
    id: 'little-sunshine',
    title: 'Little Sunshine',
    altText: 'A smiling cut-paper sun hanging among planets and stars',
    occasion: INVITATIONS.firstBirthday,
    tags: ['sun', 'sunshine', 'first birthday', 'mobile'],
    layout: 'pendants',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Sky', palette: PALETTES.carnival, stock: STOCKS.sky, bandStock: STOCKS.navy },
      { name: 'Night', palette: PALETTES.carnival, stock: STOCKS.navy },
    ],
    wording: { overline: 'You are our sunshine', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Theo’s First Birthday',
      startsAt: '2027-06-06T10:30',
      location: '22 Linden Avenue',
      host: 'Grace',
    },
  },
  {
    id: 'mission-control',
    title: 'Mission Control',
    altText: 'A round porthole among painted rockets, planets and comets',
    occasion: INVITATIONS.childBirthday,
    tags: ['galaxy', 'porthole'],
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy },
      AUBERGINE_AND_BUTTER,
    ],
    wording: { overline: 'Ready for lift-off', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Ezra is turning 5',
      startsAt: '2027-04-17T14:00',
      location: 'The Science Center',
      host: 'Talia',
    },
  },
  {
    id: 'one-giant-leap',
    title: 'One Giant Leap',
    altText: 'A painted astronaut planting a flag between a rover and a flying saucer',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    isFeatured: true,
    tags: ['moon', 'alien', 'rover'],
    subjects: { primarySubject: spaceExplorer },
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [NAVY_AND_LILAC, TEAL_AND_BUTTER, AUBERGINE_AND_SKY],
    wording: { overline: 'Suit up, crew' },
    sample: { location: 'Starfield Science Museum' },
  },
  {
    id: 'boarding-pass-to-orbit',
    title: 'Boarding Pass to Orbit',
    altText: 'A ticket with a painted astronaut, a rover and a flying saucer',
    occasion: INVITATIONS.childBirthday,
    tags: ['ticket', 'alien'],
    subjects: { primarySubject: spaceExplorer },
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [NAVY, CORAL_AND_NAVY],
    wording: { overline: 'Admit one astronaut' },
  },
  {
    id: 'cosmic-airmail',
    title: 'Cosmic Airmail',
    altText: 'Postage stamps of a painted astronaut, two planets and a flying saucer',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    tags: ['stamps', 'alien'],
    subjects: {
      primarySubject: spaceExplorer,
      groundSubjects: [ringedPlanet, flyingSaucer, homePlanet],
    },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [CREAM, NAVY],
  },
  {
    id: 'saucer-squadron',
    title: 'Saucer Squadron',
    altText: 'Bright printed rockets, flying saucers, planets and comets',
    occasion: INVITATIONS.childBirthday,
    tags: ['alien', 'ufo', 'retro'],
    subjects: SPACE_RISOGRAPH_SUBJECTS,
    layout: 'halfPattern',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CARNIVAL_CREAM_AND_COBALT, CARNIVAL_SKY_AND_AUBERGINE],
    wording: { overline: 'Greetings, earthlings' },
  },
  {
    id: 'launch-window',
    title: 'Launch Window',
    altText: 'A painted rocket beside a column of planets, satellites and comets',
    occasion: INVITATIONS.childBirthday,
    tags: ['satellite', 'galaxy'],
    layout: 'sideColumn',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [NAVY, SKY, TEAL],
    wording: { overline: 'Three, two, one, party' },
  },
  {
    id: 'astronaut-in-training',
    title: 'Astronaut in Training',
    altText: 'A snapshot on stripes between a painted rover and a flying saucer',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['rover', 'alien'],
    subjects: { primarySubject: spaceExplorer },
    layout: 'snapshot',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [COBALT, BUTTER, AUBERGINE],
    wording: { overline: 'Astronaut in training' },
  },
  {
    id: 'tiny-stargazer',
    title: 'Tiny Stargazer',
    altText: 'A painted rocket hanging among planets and stars like a mobile',
    occasion: INVITATIONS.babyShower,
    tags: ['mobile', 'baby'],
    subjects: { pendants: [rocket, ringedPlanet, star] },
    layout: 'pendants',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [AUBERGINE_AND_BUTTER, MINT_AND_NAVY],
    wording: { overline: 'Landing on Earth soon' },
  },
  {
    id: 'first-full-orbit',
    title: 'First Full Orbit',
    altText: 'A ring of painted suns, planets, rockets and comets',
    occasion: SAVE_THE_DATES.firstBirthday,
    tags: ['sun', 'solar system'],
    subjects: { focalSubjects: [sun, homePlanet, ringedPlanet, rocket, crateredPlanet, comet] },
    layout: 'subjectRing',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [NAVY_AND_BUTTER, SKY_AND_COBALT],
  },
]);
