import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  TACKLETON,
  TEMI,
  TORBEN,
  TORRENS,
  TUCKETT,
  VOLLEY,
  WATTLE,
  XOCHI,
  YARRA,
} from '@/artwork/drawings/worlds/championField/characters';
import {
  BALL_PILE,
  GOLD_TROPHY,
  MATCH_BALL,
  SPLASH_HEADLINE,
} from '@/artwork/drawings/worlds/championField/props';
import { RUNNING_TRACK } from '@/artwork/drawings/worlds/championField/runningTrack';
import { STADIUM } from '@/artwork/drawings/worlds/championField/stadium';
import { SWIMMING_POOL } from '@/artwork/drawings/worlds/championField/swimmingPool';
import { CHAMPION_FIELD } from '@/artwork/drawings/worlds/championField/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(CHAMPION_FIELD, [
  {
    id: 'rookie-of-year-one',
    title: 'Rookie of Year One',
    altText:
      'A wombat with a bat and a pile of balls flank a round picture frame inside a running track',
    occasion: INVITATIONS.firstBirthday,
    tags: ['baseball'],
    isPremium: true,
    setting: RUNNING_TRACK,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Our rookie of the year' },
    placements: [
      {
        box: { x: 240, y: 450, width: 520, height: 520 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.butter,
        picture: [{ figure: WATTLE, offset: [520, 1080], scale: 1.55 }],
      },
      { figure: TUCKETT, offset: [200, 1026], scale: 0.72, isFlipped: true, shadowRadius: 80 },
      { figure: BALL_PILE, offset: [780, 1022], scale: 0.85, shadowRadius: 110 },
    ],
  },
  {
    id: 'first-splash-of-many',
    title: 'First Splash of Many',
    altText: 'A platypus cheers as an axolotl leaps toward a swimming pool',
    occasion: INVITATIONS.firstBirthday,
    tags: ['swimming', 'pool party'],
    setting: SWIMMING_POOL,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Make a splash with us' },
    placements: [
      { figure: TORRENS, offset: [300, 800], scale: 1.25, shadowRadius: 120 },
      { figure: XOCHI, offset: [660, 690], scale: 1.2, isFlipped: true, rotation: 10 },
    ],
  },
  {
    id: 'most-valuable-kid',
    title: 'Most Valuable Kid',
    altText: 'A boy with a soccer ball and a kangaroo flank a picture frame below a scoreboard',
    occasion: INVITATIONS.childBirthday,
    tags: ['soccer', 'basketball'],
    setting: STADIUM,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Cheer for our MVP' },
    placements: [
      {
        box: { x: 240, y: 660, width: 520, height: 540 },
        outline: 'rectangle',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: TACKLETON, offset: [460, 1270], scale: 1.38 }],
      },
      { figure: TORBEN, offset: [140, 1284], scale: 0.88, shadowRadius: 70 },
      { figure: MATCH_BALL, offset: [290, 1290], scale: 0.62, shadowRadius: 40 },
      { figure: YARRA, offset: [850, 1286], scale: 0.72, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'all-star-lineup',
    title: 'All-Star Lineup',
    altText: 'A runner, a bison and a soccer player celebrate below a scoreboard',
    occasion: INVITATIONS.gathering,
    tags: ['soccer', 'football', 'running'],
    isPremium: true,
    setting: STADIUM,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'What a season!' },
    sample: { title: 'End-of-Season Party' },
    placements: [
      { figure: TACKLETON, offset: [480, 1240], scale: 1.3, shadowRadius: 140 },
      { figure: TEMI, offset: [160, 1286], scale: 1.1, shadowRadius: 90 },
      { figure: TORBEN, offset: [850, 1286], scale: 1.05, isFlipped: true, shadowRadius: 80 },
      { figure: MATCH_BALL, offset: [680, 1294], scale: 0.72, shadowRadius: 50 },
    ],
  },
  {
    id: 'poolside-pals',
    title: 'Poolside Pals',
    altText: 'A goose, a platypus and an axolotl line up beside a pool, below the word “Splash!”',
    occasion: INVITATIONS.childBirthday,
    tags: ['swimming', 'pool party'],
    isPremium: true,
    setting: SWIMMING_POOL,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Everybody in the pool' },
    placements: [
      { figure: VOLLEY, offset: [190, 796], scale: 0.9, shadowRadius: 100 },
      { figure: TORRENS, offset: [540, 806], scale: 1.05, shadowRadius: 100 },
      { figure: XOCHI, offset: [820, 740], scale: 0.88, isFlipped: true, rotation: 8 },
      { figure: SPLASH_HEADLINE, offset: [490, 260], scale: 1.2, rotation: -4 },
    ],
  },
  {
    id: 'field-day-friends',
    title: 'Field Day Friends',
    altText: 'A koala with a ribbon and a kangaroo with a basketball play inside a running track',
    occasion: INVITATIONS.gathering,
    tags: ['field day'],
    setting: RUNNING_TRACK,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Races, games and ribbons' },
    sample: { title: 'Field Day' },
    placements: [
      { figure: WATTLE, offset: [300, 1006], scale: 1.05, shadowRadius: 90 },
      { figure: YARRA, offset: [690, 1006], scale: 0.98, isFlipped: true, shadowRadius: 150 },
    ],
  },
  {
    id: 'swim-team-social',
    title: 'Swim Team Social',
    altText: 'A platypus swimmer cheers beside a big trophy at a pool',
    occasion: INVITATIONS.gathering,
    tags: ['swimming'],
    isPremium: true,
    setting: SWIMMING_POOL,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'That’s a wrap on laps' },
    sample: { title: 'Swim Team Party' },
    placements: [
      { figure: GOLD_TROPHY, offset: [690, 800], scale: 1.25, shadowRadius: 120 },
      { figure: TORRENS, offset: [330, 802], scale: 1.45, shadowRadius: 140 },
    ],
  },
]);
