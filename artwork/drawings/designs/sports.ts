import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  basketball,
  football,
  pennant,
  soccerBall,
  trophy,
} from '@/artwork/drawings/subjects/sports';
import { courtRacket, stitchedBaseball } from '@/artwork/drawings/subjects/sportsEquipment';
import { highTopSneaker, teamJersey, winnerMedal } from '@/artwork/drawings/subjects/sportsKit';
import {
  SPORTS_EMBROIDERY_SUBJECTS,
  SPORTS_LINOCUT_SUBJECTS,
  SPORTS_THEME,
} from '@/artwork/drawings/themes/sports';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.crayon, stock: STOCKS.butter };
const CORAL: Colorway = { name: 'Coral', palette: PALETTES.crayon, stock: STOCKS.coral };
const CORAL_AND_NAVY: Colorway = {
  name: 'Coral',
  palette: PALETTES.crayon,
  stock: STOCKS.coral,
  bandStock: STOCKS.navy,
};
const COTTON_AND_GRASS: Colorway = {
  name: 'Cotton',
  palette: PALETTES.crayon,
  stock: STOCKS.cotton,
  bandStock: STOCKS.grass,
};
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.crayon, stock: STOCKS.cream };
const DENIM: Colorway = { name: 'Denim', palette: PALETTES.crayon, stock: STOCKS.denim };
const GRASS: Colorway = { name: 'Grass', palette: PALETTES.crayon, stock: STOCKS.grass };
const LINEN_AND_CRIMSON: Colorway = {
  name: 'Linen',
  palette: PALETTES.crayon,
  stock: STOCKS.linen,
  bandStock: STOCKS.crimson,
};
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.crayon, stock: STOCKS.navy };
const NAVY_AND_BUTTER: Colorway = {
  name: 'Navy',
  palette: PALETTES.crayon,
  stock: STOCKS.navy,
  bandStock: STOCKS.butter,
};
const SKY: Colorway = { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky };
const SKY_AND_NAVY: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.navy,
};
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.crayon, stock: STOCKS.teal };

export const DESIGNS = createLayeredDesigns(SPORTS_THEME, [
  {
    id: 'all-star',
    title: 'All-Star',
    altText: 'Block-printed soccer balls, basketballs, footballs and trophies',
    occasion: INVITATIONS.childBirthday,
    tags: ['soccer', 'basketball', 'football'],
    subjects: { focalSubjects: [soccerBall, pennant, basketball, trophy, football] },
    layout: 'halfPattern',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { name: 'Cream', palette: PALETTES.crayon, stock: STOCKS.cream, bandStock: STOCKS.grass },
      SKY_AND_NAVY,
    ],
    wording: { overline: 'Game on', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Diego turns nine',
      startsAt: '2027-09-25T13:00',
      location: 'Eastside Sports Center',
      host: 'Luis',
    },
  },
  {
    id: 'team-spirit',
    title: 'Team Spirit',
    altText: 'A cut-paper trophy between a soccer ball and a basketball',
    occasion: INVITATIONS.gathering,
    tags: ['trophy', 'soccer', 'basketball', 'end of season'],
    layout: 'rays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [
      { name: 'Sky', palette: PALETTES.crayon, stock: STOCKS.sky, bandStock: STOCKS.grass },
      NAVY_AND_BUTTER,
    ],
    wording: { overline: 'Go, team, go', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Tigers Team Party',
      startsAt: '2027-06-05T12:00',
      location: 'Field 3, Lincoln Park',
      host: 'Coach Kim',
    },
  },
  {
    id: 'most-valuable',
    title: 'Most Valuable',
    altText: 'A player’s picture on stripes, between a soccer ball and a basketball',
    occasion: INVITATIONS.childBirthday,
    tags: ['soccer', 'basketball', 'trophy', 'stripes'],
    subjects: { focalSubjects: [soccerBall, basketball] },
    layout: 'snapshot',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [{ name: 'Grass', palette: PALETTES.crayon, stock: STOCKS.grass }, BUTTER],
    wording: { overline: 'Meet our MVP', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Jonah turns eight',
      startsAt: '2027-09-11T13:00',
      location: 'Riverside Fields',
      host: 'Marcus',
    },
  },
  {
    id: 'courtside-seats',
    title: 'Courtside Seats',
    altText: 'A ticket with a block-printed trophy between a sneaker and a basketball',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['basketball', 'ticket', 'trophy'],
    subjects: { ...SPORTS_LINOCUT_SUBJECTS, groundSubjects: [highTopSneaker, basketball] },
    layout: 'ticket',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [CORAL_AND_NAVY, NAVY],
    wording: { overline: 'Your ticket to the big game' },
    sample: { location: 'Northgate Gym' },
  },
  {
    id: 'back-of-the-net',
    title: 'Back of the Net',
    altText: 'Painted soccer balls, jerseys and medals around a white arch',
    occasion: INVITATIONS.childBirthday,
    tags: ['soccer', 'goal'],
    subjects: { focalSubjects: [soccerBall, teamJersey, soccerBall, winnerMedal] },
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [GRASS, CORAL],
    wording: { overline: 'Let’s kick it' },
    sample: { location: 'Riverside Fields' },
  },
  {
    id: 'player-of-the-match',
    title: 'Player of the Match',
    altText: 'A taped instant picture on a pattern of block-printed balls, pennants and sneakers',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['football', 'baseball'],
    subjects: SPORTS_LINOCUT_SUBJECTS,
    layout: 'instantPhoto',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GRASS, SKY],
    wording: { overline: 'Player of the match' },
  },
  {
    id: 'make-a-racket',
    title: 'Make a Racket',
    altText: 'Painted tennis rackets, sneakers and medals falling from the top edge',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['tennis', 'racket'],
    subjects: { focalSubjects: [courtRacket, highTopSneaker, courtRacket, winnerMedal] },
    layout: 'confetti',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [COTTON_AND_GRASS, NAVY_AND_BUTTER],
    wording: { overline: 'Game, set, party' },
    sample: { location: 'Linden Tennis Club' },
  },
  {
    id: 'rookie-season',
    title: 'Rookie Season',
    altText: 'Embroidered jerseys and medals hanging on two lines',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    tags: ['rookie', 'jersey', 'medal'],
    subjects: SPORTS_EMBROIDERY_SUBJECTS,
    layout: 'clothesline',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [LINEN_AND_CRIMSON, DENIM],
    wording: { overline: 'Rookie of the year' },
  },
  {
    id: 'fresh-kicks',
    title: 'Fresh Kicks',
    altText: 'Block-printed sneakers and basketballs above and below a slanted band',
    occasion: INVITATIONS.teenBirthday,
    tags: ['basketball', 'sneakers'],
    subjects: { ...SPORTS_LINOCUT_SUBJECTS, focalSubjects: [highTopSneaker, basketball] },
    layout: 'patternBands',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [BUTTER, TEAL],
    wording: { overline: 'Lace up and show up' },
    sample: { location: 'Northgate Gym' },
  },
  {
    id: 'game-day-ahead',
    title: 'Game Day Ahead',
    altText: 'A painted trophy on a pile of basketballs, soccer balls, footballs and baseballs',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    tags: ['trophy', 'football', 'baseball'],
    subjects: { focalSubjects: [basketball, soccerBall, football, stitchedBaseball] },
    layout: 'heap',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [SKY, NAVY],
  },
  {
    id: 'field-day-stamps',
    title: 'Field Day Stamps',
    altText: 'Postage stamps of a painted trophy, sneaker, medal and racket',
    occasion: SAVE_THE_DATES.gathering,
    tags: ['field day', 'trophy', 'tennis'],
    subjects: { groundSubjects: [highTopSneaker, winnerMedal, courtRacket] },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [CREAM, GRASS],
    sample: { title: 'Family Field Day', location: 'Lincoln Park' },
  },
]);
