import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  TACKLETON,
  TEMI,
  TORBEN,
  TORRENS,
  TUCKETT,
  WATTLE,
  WOOLSEY,
  YARRA,
} from '@/artwork/drawings/worlds/championField/characters';
import { GYMNASIUM } from '@/artwork/drawings/worlds/championField/gymnasium';
import { BALL_PILE, GOLD_TROPHY } from '@/artwork/drawings/worlds/championField/props';
import { RUNNING_TRACK } from '@/artwork/drawings/worlds/championField/runningTrack';
import { STADIUM } from '@/artwork/drawings/worlds/championField/stadium';
import { SWIMMING_POOL } from '@/artwork/drawings/worlds/championField/swimmingPool';
import { CHAMPION_FIELD } from '@/artwork/drawings/worlds/championField/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(CHAMPION_FIELD, [
  {
    id: 'dad-our-home-run-hero',
    title: 'Dad, Our Home Run Hero',
    altText: 'A big bison and a small wombat stand by a trophy below a scoreboard',
    occasion: CARDS.fathersDay,
    tags: ['football', 'baseball'],
    setting: STADIUM,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Happy Father’s Day', footer: 'You’re my all-time MVP' },
    placements: [
      { figure: TACKLETON, offset: [270, 1278], scale: 1.45, shadowRadius: 160 },
      { figure: GOLD_TROPHY, offset: [560, 1286], scale: 0.75, shadowRadius: 75 },
      { figure: TUCKETT, offset: [780, 1282], shadowRadius: 100 },
    ],
  },
  {
    id: 'thanks-a-ton-coach',
    title: 'Thanks a Ton, Coach',
    altText: 'A runner and a soccer player flank a picture frame inside a running track',
    occasion: CARDS.thankYou,
    tags: ['coach', 'soccer'],
    setting: RUNNING_TRACK,
    typePairing: TYPE_PAIRINGS.poster,
    wording: {
      greeting: 'Thanks, Coach!',
      footer: 'for a season we’ll never forget',
      signOff: 'From',
    },
    sample: { recipient: 'Coach Rivera', sender: 'the whole team' },
    placements: [
      {
        box: { x: 230, y: 470, width: 540, height: 520 },
        outline: 'rectangle',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: GOLD_TROPHY, offset: [500, 975], scale: 1.25 }],
      },
      { figure: TEMI, offset: [170, 1028], scale: 0.74, shadowRadius: 60 },
      { figure: TORBEN, offset: [820, 1028], scale: 0.78, isFlipped: true, shadowRadius: 60 },
    ],
  },
  {
    id: 'gym-pals-birthday-cheer',
    title: 'Gym Pals Birthday Cheer',
    altText: 'A kangaroo and a ram celebrate beside a pile of balls in a gym',
    occasion: CARDS.childBirthday,
    tags: ['basketball', 'karate'],
    isPremium: true,
    setting: GYMNASIUM,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Birthday, Champ!', footer: 'Have a ball today' },
    placements: [
      { figure: YARRA, offset: [260, 1276], scale: 1.15, shadowRadius: 170 },
      { figure: WOOLSEY, offset: [790, 1276], scale: 1.12, isFlipped: true, shadowRadius: 90 },
      { figure: BALL_PILE, offset: [530, 1292], scale: 0.9, shadowRadius: 120 },
    ],
  },
  {
    id: 'you-did-swimmingly',
    title: 'You Did Swimmingly',
    altText: 'A platypus and a koala cheer around a trophy beside a pool',
    occasion: CARDS.congratulations,
    tags: ['swimming'],
    isPremium: true,
    setting: SWIMMING_POOL,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Way to Go!', footer: 'You did swimmingly' },
    placements: [
      { figure: GOLD_TROPHY, offset: [500, 800], scale: 1.25, shadowRadius: 120 },
      { figure: TORRENS, offset: [220, 804], scale: 1.05, shadowRadius: 100 },
      { figure: WATTLE, offset: [790, 804], scale: 1.05, isFlipped: true, shadowRadius: 90 },
    ],
  },
]);
