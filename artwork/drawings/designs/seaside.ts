import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { confetti, star } from '@/artwork/drawings/subjects/party';
import {
  beachBall,
  duckling,
  fish,
  sailboat,
  starfish,
  whale,
} from '@/artwork/drawings/subjects/seaside';
import { stripedLighthouse } from '@/artwork/drawings/subjects/seasideLandmarks';
import { lifeBuoy, shoreCrab } from '@/artwork/drawings/subjects/seasideShore';
import {
  SEASIDE_LINOCUT_SUBJECTS,
  SEASIDE_PAPER_SUBJECTS,
  SEASIDE_THEME,
  SEASIDE_WATERCOLOR_SUBJECTS,
} from '@/artwork/drawings/themes/seaside';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.marine, stock: STOCKS.blush };
const BLUSH_AND_COBALT: Colorway = {
  name: 'Blush',
  palette: PALETTES.marine,
  stock: STOCKS.blush,
  bandStock: STOCKS.cobalt,
};
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.marine, stock: STOCKS.cream };
const KRAFT: Colorway = { name: 'Kraft', palette: PALETTES.marine, stock: STOCKS.kraft };
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.marine, stock: STOCKS.navy };
const NAVY_AND_BUTTER: Colorway = {
  name: 'Navy',
  palette: PALETTES.marine,
  stock: STOCKS.navy,
  bandStock: STOCKS.butter,
};
const SKY: Colorway = { name: 'Sky', palette: PALETTES.marine, stock: STOCKS.sky };
const SKY_AND_CREAM: Colorway = {
  name: 'Sky',
  palette: PALETTES.marine,
  stock: STOCKS.sky,
  bandStock: STOCKS.cream,
};
const SKY_AND_NAVY: Colorway = {
  name: 'Sky',
  palette: PALETTES.marine,
  stock: STOCKS.sky,
  bandStock: STOCKS.navy,
};
const SKY_AND_TEAL: Colorway = {
  name: 'Sky',
  palette: PALETTES.marine,
  stock: STOCKS.sky,
  bandStock: STOCKS.teal,
};
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.marine, stock: STOCKS.teal };
const TEAL_AND_BUTTER: Colorway = {
  name: 'Teal',
  palette: PALETTES.marine,
  stock: STOCKS.teal,
  bandStock: STOCKS.butter,
};
const TEAL_AND_PEACH: Colorway = {
  name: 'Teal',
  palette: PALETTES.marine,
  stock: STOCKS.teal,
  bandStock: STOCKS.peach,
};

export const DESIGNS = createLayeredDesigns(SEASIDE_THEME, [
  {
    id: 'ships-ahoy',
    title: 'Ships Ahoy',
    altText: 'A cut-paper sailboat and a whale on waves full of fish',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['sailboat', 'nautical', 'whale', 'beach', 'kids'],
    subjects: SEASIDE_PAPER_SUBJECTS,
    layout: 'seascape',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Cream', palette: PALETTES.marine, stock: STOCKS.cream }, SKY_AND_NAVY],
    wording: { overline: 'Ahoy, mateys', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Finn’s Fourth Birthday',
      startsAt: '2027-08-07T11:00',
      location: 'Pelican Point Beach',
      host: 'Erin',
    },
  },
  {
    id: 'splish-splash',
    title: 'Splish Splash',
    altText: 'A rubber duck in a party hat afloat beside a beach ball',
    occasion: INVITATIONS.childBirthday,
    tags: ['pool party', 'swim', 'duck', 'kids'],
    subjects: {
      primarySubject: duckling,
      focalSubjects: [fish, starfish],
      fillers: [confetti, star],
      groundSubjects: [duckling, beachBall],
    },
    layout: 'seascape',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { name: 'Pink', palette: PALETTES.marine, stock: STOCKS.blush, bandStock: STOCKS.teal },
      SKY_AND_NAVY,
    ],
    wording: { overline: 'Make a splash', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Sana’s Pool Party',
      startsAt: '2027-07-25T13:00',
      location: 'Westside Swim Club',
      host: 'Farah',
    },
  },
  {
    id: 'little-sailor',
    title: 'Little Sailor',
    altText: 'Watercolor whales, sailboats and starfish',
    occasion: INVITATIONS.babyShower,
    tags: ['whale', 'nautical', 'boy', 'baby'],
    subjects: { focalSubjects: [whale, sailboat, fish], fillers: [starfish, star] },
    layout: 'halfPattern',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Cotton', palette: PALETTES.marine, stock: STOCKS.cotton, bandStock: STOCKS.navy },
      SKY_AND_TEAL,
    ],
    wording: { overline: 'A new crew member', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Baby Okafor',
      startsAt: '2027-07-11T14:00',
      location: 'The Boathouse',
      host: 'Ngozi',
    },
  },
  {
    id: 'sandcastle-summer',
    title: 'Sandcastle Summer',
    altText: 'A painted sandcastle between a pail and a crab against rays',
    occasion: INVITATIONS.childBirthday,
    tags: ['sandcastle', 'crab'],
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [SKY_AND_CREAM, TEAL_AND_BUTTER, BLUSH_AND_COBALT],
    wording: { overline: 'Bring your bucket' },
    sample: { location: 'Pelican Point Beach' },
  },
  {
    id: 'snappy-shellabration',
    title: 'Snappy Shellabration',
    altText: 'Block-printed whales, crabs, fish and life rings around an arch',
    occasion: INVITATIONS.childBirthday,
    tags: ['crab', 'whale'],
    subjects: SEASIDE_LINOCUT_SUBJECTS,
    layout: 'archLabel',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CREAM, TEAL],
    wording: { overline: 'Let’s shellabrate' },
  },
  {
    id: 'lighthouse-lookout',
    title: 'Lighthouse Lookout',
    altText: 'A painted lighthouse on the sand under stars, between a crab and a life ring',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['lighthouse', 'crab'],
    subjects: {
      primarySubject: stripedLighthouse,
      groundSubjects: [shoreCrab, lifeBuoy],
      fillers: [star],
    },
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [NAVY_AND_BUTTER, TEAL_AND_PEACH],
    wording: { overline: 'Follow the light' },
    sample: { location: 'Harbor Light Point' },
  },
  {
    id: 'harbor-light-clambake',
    title: 'Harbor Light Clambake',
    altText: 'A block-printed lighthouse beside a column of whales, crabs and life rings',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    tags: ['lighthouse', 'clambake', 'crab'],
    subjects: SEASIDE_LINOCUT_SUBJECTS,
    layout: 'sideColumn',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [NAVY, KRAFT],
    wording: { overline: 'Supper by the shore' },
    sample: { title: 'Harbor Clambake', location: 'Harbor Light Point' },
  },
  {
    id: 'postcard-from-the-pier',
    title: 'Postcard from the Pier',
    altText: 'Postage stamps of a painted lighthouse, whale, crab and sailboat',
    occasion: SAVE_THE_DATES.childBirthday,
    isFeatured: true,
    tags: ['lighthouse', 'stamps'],
    subjects: { primarySubject: stripedLighthouse, groundSubjects: [whale, shoreCrab, sailboat] },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [CREAM, TEAL],
  },
  {
    id: 'maiden-voyage-ahead',
    title: 'Maiden Voyage Ahead',
    altText: 'A watercolor sailboat inside a border of whales, boats, fish and crabs',
    occasion: SAVE_THE_DATES.firstBirthday,
    isPremium: true,
    tags: ['sailboat', 'whale'],
    subjects: SEASIDE_WATERCOLOR_SUBJECTS,
    layout: 'subjectBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SKY, BLUSH],
  },
  {
    id: 'tide-pool-quilt',
    title: 'Tide Pool Quilt',
    altText: 'A patchwork of painted crabs, sailboats, whales, pails and lighthouses',
    occasion: INVITATIONS.firstBirthday,
    tags: ['whale', 'lighthouse'],
    subjects: { groundSubjects: [stripedLighthouse] },
    layout: 'patchwork',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [CREAM],
    wording: { overline: 'One year of making waves' },
  },
]);
