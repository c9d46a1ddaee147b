import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { CAKE_TOP } from '@/artwork/drawings/worlds/sprinkleStreet/cakeTop';
import { CANDY_HILLS } from '@/artwork/drawings/worlds/sprinkleStreet/candyHills';
import {
  PALTA,
  PLEATS,
  RINGLET,
  ROMANO,
  ROSALIE,
  SCOOPERT,
  SEEDIE,
  SNICKERBY,
  SPLOSH,
  SWIRLINA,
} from '@/artwork/drawings/worlds/sprinkleStreet/characters';
import { BAKERY_KITCHEN } from '@/artwork/drawings/worlds/sprinkleStreet/kitchen';
import {
  BATTER_BOWL,
  TALL_MILKSHAKE,
  TREAT_TIME_LETTERING,
  YUM_LETTERING,
} from '@/artwork/drawings/worlds/sprinkleStreet/props';
import { BAKERY_SHOPFRONT } from '@/artwork/drawings/worlds/sprinkleStreet/shopfront';
import { SPRINKLE_STREET } from '@/artwork/drawings/worlds/sprinkleStreet/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { butter, sky, white } = COLORS;

export const DESIGNS = createCharacterDesigns(SPRINKLE_STREET, [
  {
    id: 'the-sugar-rush',
    title: 'The Sugar Rush',
    altText: 'A donut, an ice cream cone and a cupcake dance along a candy path',
    occasion: INVITATIONS.childBirthday,
    setting: CANDY_HILLS,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Life is sweet, come have a treat' },
    placements: [
      { figure: SCOOPERT, offset: [500, 1260], scale: 1.2, shadowRadius: 100 },
      { figure: RINGLET, offset: [230, 1345], scale: 0.95, shadowRadius: 90 },
      { figure: SWIRLINA, offset: [780, 1345], scale: 0.95, shadowRadius: 90 },
    ],
  },
  {
    id: 'fresh-from-the-oven',
    title: 'Fresh from the Oven',
    altText: 'A milk carton and a strawberry stand by a bowl of batter on a kitchen counter',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: BAKERY_KITCHEN,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'We’re whisking up a party' },
    placements: [
      { figure: SPLOSH, offset: [230, 1030], scale: 1.1, shadowRadius: 100 },
      { figure: SEEDIE, offset: [770, 1030], scale: 1.05, shadowRadius: 90 },
      { figure: BATTER_BOWL, offset: [500, 1046], scale: 1.1, shadowRadius: 130 },
    ],
  },
  {
    id: 'snack-pals-playdate',
    title: 'Snack Pals Playdate',
    altText: 'An avocado, a pizza slice and a dumpling meet outside a bakery',
    occasion: INVITATIONS.gathering,
    tags: ['playdate'],
    setting: BAKERY_SHOPFRONT,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Come hungry, leave happy' },
    sample: { title: 'Snacks and Playtime' },
    placements: [
      { figure: ROMANO, offset: [500, 1290], scale: 1.2, shadowRadius: 110 },
      { figure: PALTA, offset: [190, 1350], scale: 0.95, shadowRadius: 85 },
      { figure: PLEATS, offset: [800, 1355], scale: 0.9, shadowRadius: 85 },
    ],
  },
  {
    id: 'something-sweet-ahead',
    title: 'Something Sweet Ahead',
    altText: 'A strawberry and a cupcake stand on top of a giant cake under the words “Yum, Yum!”',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    setting: CAKE_TOP,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Save room, save the date' },
    placements: [
      { figure: YUM_LETTERING, offset: [500, 230] },
      { figure: SEEDIE, offset: [310, 800], scale: 1.08, shadowRadius: 90 },
      { figure: SWIRLINA, offset: [690, 800], scale: 1.08, shadowRadius: 100 },
    ],
  },
  {
    id: 'sweet-one-snapshot',
    title: 'Sweet One Snapshot',
    altText:
      'A donut and an ice cream cone flank a round picture on a giant cake under the words “Treat Time!”',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    setting: CAKE_TOP,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'One sweet year' },
    placements: [
      { figure: TREAT_TIME_LETTERING, offset: [500, 160], scale: 0.9 },
      {
        box: { x: 235, y: 230, width: 530, height: 530 },
        outline: 'oval',
        frameColor: white,
        fill: butter,
        picture: [{ figure: SWIRLINA, offset: [500, 810], scale: 1.3 }],
      },
      { figure: RINGLET, offset: [200, 812], scale: 0.68, shadowRadius: 60 },
      { figure: SCOOPERT, offset: [810, 812], scale: 0.74, shadowRadius: 60 },
    ],
  },
  {
    id: 'head-chef-portrait',
    title: 'Head Chef Portrait',
    altText: 'A cookie and a milk carton flank an arched picture on a kitchen counter',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: BAKERY_KITCHEN,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Meet our head chef' },
    placements: [
      {
        box: { x: 270, y: 410, width: 460, height: 580 },
        outline: 'arch',
        frameColor: white,
        fill: sky,
        picture: [{ figure: ROSALIE, offset: [490, 1090], scale: 1.5 }],
      },
      { figure: SNICKERBY, offset: [160, 1040], scale: 0.72, shadowRadius: 60 },
      { figure: SPLOSH, offset: [850, 1040], scale: 0.75, shadowRadius: 70 },
    ],
  },
  {
    id: 'two-scoops-of-fun',
    title: 'Two Scoops of Fun',
    altText: 'An ice cream cone and a strawberry share a milkshake outside a bakery',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: BAKERY_SHOPFRONT,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Come chill with us' },
    sample: { title: 'Remy is two sweet' },
    placements: [
      { figure: TALL_MILKSHAKE, offset: [510, 1320], scale: 0.95, shadowRadius: 60 },
      { figure: SCOOPERT, offset: [240, 1345], scale: 1.25, shadowRadius: 100 },
      { figure: SEEDIE, offset: [780, 1345], scale: 1.02, shadowRadius: 90 },
    ],
  },
]);
