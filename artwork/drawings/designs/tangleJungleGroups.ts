import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { JUNGLE_CANOPY } from '@/artwork/drawings/worlds/tangleJungle/canopy';
import {
  LARIAT,
  LOQUAT,
  LYCHEE,
  MARACA,
  MASALA,
  MELLOW,
  MOSEY,
  NIKHIL,
} from '@/artwork/drawings/worlds/tangleJungle/characters';
import { JUNGLE_CLEARING } from '@/artwork/drawings/worlds/tangleJungle/clearing';
import { JUNGLE_FALLS } from '@/artwork/drawings/worlds/tangleJungle/falls';
import {
  FALLEN_TRUNK,
  GO_WILD_RIBBON,
  SLOTH_BOUGH,
} from '@/artwork/drawings/worlds/tangleJungle/props';
import { JUNGLE_ROPE_BRIDGE } from '@/artwork/drawings/worlds/tangleJungle/ropeBridge';
import { TANGLE_JUNGLE } from '@/artwork/drawings/worlds/tangleJungle/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(TANGLE_JUNGLE, [
  {
    id: 'little-cub-turns-one',
    title: 'Little Cub Turns One',
    altText: 'A tiger cub and a small toucan in party hats stand on a branch above a hanging sign',
    occasion: INVITATIONS.firstBirthday,
    tags: ['wild one'],
    setting: JUNGLE_CANOPY,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Our little cub' },
    placements: [
      { figure: MASALA, offset: [380, 740], scale: 1.38 },
      { figure: MARACA, offset: [810, 746], scale: 0.72, isFlipped: true },
    ],
  },
  {
    id: 'jungle-baby-portrait',
    title: 'Jungle Baby Portrait',
    altText: 'A monkey and a tiger cub stand beside an arched picture in a frame of jungle leaves',
    occasion: INVITATIONS.firstBirthday,
    tags: ['wild one'],
    isPremium: true,
    setting: JUNGLE_CLEARING,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'A year of growing wild' },
    placements: [
      {
        box: { x: 270, y: 650, width: 460, height: 570 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: LYCHEE, offset: [490, 1290], scale: 1.55 }],
      },
      { figure: LOQUAT, offset: [200, 1288], scale: 0.92, shadowRadius: 80 },
      { figure: MASALA, offset: [830, 1288], scale: 0.76, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'rainforest-rumble',
    title: 'Rainforest Rumble',
    altText: 'A panda, a monkey and a snake gather under a ribbon that reads “Let’s go wild!”',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: JUNGLE_CLEARING,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'The whole jungle is invited' },
    placements: [
      { figure: GO_WILD_RIBBON, offset: [500, 672], scale: 0.95 },
      { figure: LOQUAT, offset: [530, 1220], scale: 1.25, shadowRadius: 110 },
      { figure: LYCHEE, offset: [235, 1292], scale: 0.92, isFlipped: true, shadowRadius: 140 },
      { figure: LARIAT, offset: [800, 1292], scale: 0.8, isFlipped: true, shadowRadius: 120 },
    ],
  },
  {
    id: 'bridge-brigade',
    title: 'Bridge Brigade',
    altText:
      'A tiger cub follows a capybara with a toucan on its back across a rope bridge, under a ribbon that reads “Let’s go wild!”',
    occasion: INVITATIONS.childBirthday,
    setting: JUNGLE_ROPE_BRIDGE,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Join the jungle parade' },
    placements: [
      { figure: GO_WILD_RIBBON, offset: [500, 404], scale: 0.98 },
      { figure: MASALA, offset: [270, 994], scale: 1.05 },
      { figure: MELLOW, offset: [690, 994], scale: 1.15 },
      { figure: MARACA, offset: [590, 766], scale: 0.56, isFlipped: true },
    ],
  },
  {
    id: 'explorers-field-photo',
    title: 'Explorer’s Field Photo',
    altText: 'A boy explorer holds his magnifying glass up to a framed picture beside a waterfall',
    occasion: INVITATIONS.childBirthday,
    tags: ['explorer'],
    isPremium: true,
    setting: JUNGLE_FALLS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'A rare discovery' },
    placements: [
      {
        box: { x: 120, y: 630, width: 500, height: 580 },
        outline: 'rectangle',
        frameColor: COLORS.cream,
        fill: COLORS.mint,
        picture: [{ figure: MASALA, offset: [300, 1290], scale: 1.6 }],
      },
      { figure: NIKHIL, offset: [800, 1284], scale: 1.2, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'no-hurry-save-the-date',
    title: 'No Hurry, Save the Date',
    altText: 'A sloth hangs from a high branch above a hanging sign',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    setting: JUNGLE_CANOPY,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'No hurry, but save the date' },
    placements: [
      { figure: SLOTH_BOUGH, offset: [500, 240], isFlipped: true },
      { figure: MOSEY, offset: [440, 240], scale: 1.6 },
    ],
  },
  {
    id: 'waterfall-playdate',
    title: 'Waterfall Playdate',
    altText: 'A monkey dances on a fallen tree beside a panda and a waterfall',
    occasion: INVITATIONS.gathering,
    tags: ['playdate'],
    setting: JUNGLE_FALLS,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Swing by and play' },
    sample: { title: 'A Jungle Playdate' },
    placements: [
      { figure: FALLEN_TRUNK, offset: [370, 1286], shadowRadius: 280 },
      { figure: LOQUAT, offset: [390, 1176], scale: 1.45 },
      { figure: LYCHEE, offset: [790, 1286], scale: 0.9, shadowRadius: 130 },
    ],
  },
]);
