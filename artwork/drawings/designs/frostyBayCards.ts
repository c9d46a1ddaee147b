import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  AURELIO,
  BARNABUS,
  CLOVE,
  CORALIE,
  DIBBS,
  DOLLOP,
  DRIFTY,
} from '@/artwork/drawings/worlds/frostyBay/characters';
import { ICEBERG } from '@/artwork/drawings/worlds/frostyBay/iceberg';
import {
  COCOA_MUG,
  FISHING_HOLE,
  ICE_CAKE,
  TRIMMED_FIR,
} from '@/artwork/drawings/worlds/frostyBay/props';
import { SKATING_POND } from '@/artwork/drawings/worlds/frostyBay/skatingPond';
import { SNOW_GLOBE } from '@/artwork/drawings/worlds/frostyBay/snowGlobe';
import { FROSTY_BAY } from '@/artwork/drawings/worlds/frostyBay/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(FROSTY_BAY, [
  {
    id: 'merry-from-the-bay',
    title: 'Merry from the Bay',
    altText: 'A snowman and a trimmed tree flank a round picture inside a snow globe',
    occasion: CARDS.christmas,
    setting: SNOW_GLOBE,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { footer: 'Warm wishes from our igloo to yours' },
    placements: [
      {
        box: { x: 200, y: 420, width: 600, height: 600 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: CLOVE, offset: [420, 1180], scale: 1.5 }],
      },
      { figure: DRIFTY, offset: [220, 1082], scale: 0.7 },
      { figure: TRIMMED_FIR, offset: [780, 1082], scale: 0.74 },
    ],
  },
  {
    id: 'happy-brrr-thday',
    title: 'Happy Brrr-thday',
    altText: 'A walrus and a penguin present a cake on a frozen pond',
    occasion: CARDS.childBirthday,
    isPremium: true,
    setting: SKATING_POND,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Brrrthday!', footer: 'You’re the coolest kid I know' },
    placements: [
      { figure: BARNABUS, offset: [250, 1200], scale: 1.05, shadowRadius: 180 },
      { figure: DIBBS, offset: [800, 1206], scale: 1.02, isFlipped: true, shadowRadius: 110 },
      { figure: ICE_CAKE, offset: [540, 1234], scale: 0.9, shadowRadius: 120 },
    ],
  },
  {
    id: 'thanks-snow-much',
    title: 'Thanks Snow Much',
    altText: 'A narwhal leaps from a hole in an ice floe to greet a seal pup',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: ICEBERG,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Thanks Snow Much', footer: 'You warmed my heart' },
    placements: [
      { figure: FISHING_HOLE, offset: [370, 750], scale: 1.15 },
      { figure: CORALIE, offset: [410, 660], scale: 1.45, rotation: -10 },
      { figure: DOLLOP, offset: [790, 780], scale: 0.85, isFlipped: true, shadowRadius: 120 },
    ],
  },
  {
    id: 'cocoa-cure',
    title: 'Cocoa Cure',
    altText: 'A polar bear brings a mug of cocoa to a seal pup on a frozen pond',
    occasion: CARDS.getWell,
    setting: SKATING_POND,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { footer: 'Sending a big, warm bear hug' },
    placements: [
      { figure: AURELIO, offset: [270, 1216], scale: 1.25, shadowRadius: 140 },
      { figure: DOLLOP, offset: [780, 1210], scale: 0.95, isFlipped: true, shadowRadius: 140 },
      { figure: COCOA_MUG, offset: [520, 1230], scale: 0.85, shadowRadius: 80 },
    ],
  },
]);
