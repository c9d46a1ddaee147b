import { CARDS } from '@/artwork/drawings/occasions/cards';
import { BALLOON_BUNCH, GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { SITE_BLUEPRINT } from '@/artwork/drawings/worlds/buildingSite/blueprint';
import {
  FURROW,
  GRAVEL,
  GRETA,
  HOICK,
  JOIST,
  TRUNDLE,
} from '@/artwork/drawings/worlds/buildingSite/characters';
import { HOUSE_LOT } from '@/artwork/drawings/worlds/buildingSite/houseLot';
import {
  BRICK_STACK,
  GIFT_BARROW,
  ROAD_BARRIER,
} from '@/artwork/drawings/worlds/buildingSite/props';
import { BRICK_SCAFFOLD } from '@/artwork/drawings/worlds/buildingSite/scaffold';
import { BUILDING_SITE } from '@/artwork/drawings/worlds/buildingSite/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(BUILDING_SITE, [
  {
    id: 'truckload-of-wishes',
    title: 'Truckload of Wishes',
    altText: 'A dump truck carries presents and balloons along a girder in front of building plans',
    occasion: CARDS.childBirthday,
    setting: SITE_BLUEPRINT,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { footer: 'Here’s a truckload of wishes' },
    placements: [
      { figure: BALLOON_BUNCH, offset: [250, 1040], scale: 0.8, rotation: -8 },
      { figure: GIFT_STACK, offset: [380, 976], scale: 0.95, rotation: -7 },
      { figure: GRAVEL, offset: [540, 1250], scale: 1.5 },
    ],
  },
  {
    id: 'tons-of-thanks-photo',
    title: 'Tons of Thanks Photo',
    altText: 'A girl builder and a forklift stand beside a framed picture on a building lot',
    occasion: CARDS.thankYou,
    setting: HOUSE_LOT,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Tons of Thanks', footer: 'for joining my crew' },
    placements: [
      {
        box: { x: 240, y: 680, width: 520, height: 540 },
        outline: 'rectangle',
        frameColor: COLORS.orange,
        fill: COLORS.mint,
        picture: [{ figure: FURROW, offset: [450, 1300], scale: 1.6 }],
      },
      { figure: GRETA, offset: [140, 1282], scale: 0.85, shadowRadius: 70 },
      { figure: HOICK, offset: [860, 1284], scale: 0.66, isFlipped: true, shadowRadius: 120 },
    ],
  },
  {
    id: 'dad-can-build-anything',
    title: 'Dad Can Build Anything',
    altText: 'A beaver with a saw and a small girl with a hammer build together above a banner',
    occasion: CARDS.fathersDay,
    isPremium: true,
    setting: BRICK_SCAFFOLD,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { footer: 'You nail it every day' },
    placements: [
      { figure: JOIST, offset: [650, 632], scale: 1.3 },
      { figure: GRETA, offset: [240, 632] },
      { figure: BRICK_STACK, offset: [200, 1376], scale: 1.05 },
      { figure: ROAD_BARRIER, offset: [800, 1378], scale: 0.9 },
    ],
  },
  {
    id: 'i-dig-you-valentine',
    title: 'I Dig You, Valentine',
    altText: 'An excavator reaches over a wheelbarrow of presents in front of building plans',
    occasion: CARDS.valentinesDay,
    setting: SITE_BLUEPRINT,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'I Dig You', footer: 'Happy Valentine’s Day' },
    placements: [
      { figure: GIFT_BARROW, offset: [790, 1250], scale: 0.85, isFlipped: true },
      { figure: TRUNDLE, offset: [390, 1250], scale: 1.5 },
    ],
  },
]);
