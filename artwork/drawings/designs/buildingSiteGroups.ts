import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { SITE_BLUEPRINT } from '@/artwork/drawings/worlds/buildingSite/blueprint';
import {
  FURROW,
  GRAVEL,
  GRETA,
  GRIDDLE,
  HEFT,
  HOICK,
  JIBBY,
  JOIST,
  SWIRL,
  TRUNDLE,
} from '@/artwork/drawings/worlds/buildingSite/characters';
import { HOUSE_LOT } from '@/artwork/drawings/worlds/buildingSite/houseLot';
import {
  BRICK_STACK,
  CONE_CAKE,
  CONE_PAIR,
  GIFT_BARROW,
  LETS_BUILD_HEADLINE,
  PARTY_ZONE_HEADLINE,
  ROAD_BARRIER,
} from '@/artwork/drawings/worlds/buildingSite/props';
import { BRICK_SCAFFOLD } from '@/artwork/drawings/worlds/buildingSite/scaffold';
import { DIG_IT } from '@/artwork/drawings/worlds/buildingSite/scene';
import { UNDERGROUND_DIG } from '@/artwork/drawings/worlds/buildingSite/underground';
import { BUILDING_SITE } from '@/artwork/drawings/worlds/buildingSite/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(BUILDING_SITE, DIG_IT),
  ...createCharacterDesigns(BUILDING_SITE, [
    {
      id: 'the-whole-site-crew',
      title: 'The Whole Site Crew',
      altText: 'A beaver, a girl and a mole hold up their tools under the words “Let’s build!”',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      setting: UNDERGROUND_DIG,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Our crew needs you' },
      placements: [
        { figure: LETS_BUILD_HEADLINE, offset: [500, 220], scale: 1.12 },
        { figure: JOIST, offset: [190, 800], scale: 0.92, shadowRadius: 90 },
        { figure: FURROW, offset: [800, 800], scale: 0.9, shadowRadius: 90 },
        { figure: GRETA, offset: [520, 812], scale: 1.2, shadowRadius: 100 },
      ],
    },
    {
      id: 'trucks-at-work',
      title: 'Trucks at Work',
      altText:
        'An excavator and a dump truck work above a banner, with a bulldozer, a roller and a mixer below',
      occasion: INVITATIONS.childBirthday,
      setting: BRICK_SCAFFOLD,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Report for party duty' },
      placements: [
        { figure: PARTY_ZONE_HEADLINE, offset: [420, 160], scale: 0.92 },
        { figure: TRUNDLE, offset: [290, 632] },
        { figure: GRAVEL, offset: [760, 632], scale: 0.92, isFlipped: true },
        { figure: HEFT, offset: [170, 1380], scale: 0.56 },
        { figure: GRIDDLE, offset: [500, 1380], scale: 0.54 },
        { figure: SWIRL, offset: [830, 1380], scale: 0.6 },
      ],
    },
    {
      id: 'site-boss-portrait',
      title: 'Site Boss Portrait',
      altText: 'Traffic cones and a stack of bricks flank a framed picture on a girder',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      setting: SITE_BLUEPRINT,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Meet the boss' },
      placements: [
        {
          box: { x: 240, y: 690, width: 520, height: 520 },
          outline: 'rectangle',
          frameColor: COLORS.yellow,
          fill: COLORS.cream,
          picture: [{ figure: JOIST, offset: [500, 1330], scale: 1.6 }],
        },
        { figure: BRICK_STACK, offset: [170, 1250], scale: 0.95 },
        { figure: CONE_PAIR, offset: [830, 1250], scale: 1.2 },
      ],
    },
    {
      id: 'little-builder-photo',
      title: 'Little Builder Photo',
      altText: 'An excavator and a cake flank a framed picture above a cutaway of the soil',
      occasion: INVITATIONS.firstBirthday,
      isPremium: true,
      setting: UNDERGROUND_DIG,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Our little builder is one' },
      placements: [
        {
          box: { x: 220, y: 110, width: 560, height: 600 },
          outline: 'arch',
          frameColor: COLORS.yellow,
          fill: COLORS.mint,
          picture: [{ figure: GRAVEL, offset: [390, 730], scale: 1.6 }],
        },
        { figure: TRUNDLE, offset: [160, 806], scale: 0.66 },
        { figure: CONE_CAKE, offset: [850, 808], scale: 0.85 },
      ],
    },
    {
      id: 'party-under-construction',
      title: 'Party Under Construction',
      altText: 'A crane truck with a present waits at a striped road barrier',
      occasion: SAVE_THE_DATES.childBirthday,
      isPremium: true,
      setting: HOUSE_LOT,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Save the date: work ahead' },
      placements: [
        { figure: JIBBY, offset: [400, 1262], scale: 1.35, shadowRadius: 270 },
        { figure: ROAD_BARRIER, offset: [830, 1276], scale: 1.05 },
      ],
    },
    {
      id: 'baby-under-construction',
      title: 'Baby Under Construction',
      altText: 'A big cement mixer meets a little forklift carrying a present above a banner',
      occasion: INVITATIONS.babyShower,
      setting: BRICK_SCAFFOLD,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Baby under construction' },
      placements: [
        { figure: SWIRL, offset: [350, 632], scale: 1.25 },
        { figure: HOICK, offset: [790, 632], scale: 0.66, isFlipped: true },
        { figure: CONE_PAIR, offset: [180, 1376], scale: 1.1 },
        { figure: GIFT_BARROW, offset: [790, 1380], scale: 0.9, isFlipped: true },
      ],
    },
    {
      id: 'sandbox-shift',
      title: 'Sandbox Shift',
      altText: 'A bulldozer and a mole with a shovel meet on a building lot',
      occasion: INVITATIONS.gathering,
      tags: ['playdate'],
      setting: HOUSE_LOT,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Come dig with us' },
      sample: { title: 'Sandbox Playdate' },
      placements: [
        { figure: HEFT, offset: [280, 1262], scale: 1.15, shadowRadius: 240 },
        { figure: FURROW, offset: [820, 1272], scale: 1.2, isFlipped: true, shadowRadius: 110 },
      ],
    },
  ]),
];
