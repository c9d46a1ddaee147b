import { CARDS } from '@/artwork/drawings/occasions/cards';
import { BALLOON_BUNCH, GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { CAKE_TOP } from '@/artwork/drawings/worlds/sprinkleStreet/cakeTop';
import { CANDY_HILLS } from '@/artwork/drawings/worlds/sprinkleStreet/candyHills';
import {
  PALTA,
  PLEATS,
  RINGLET,
  SEEDIE,
  SNICKERBY,
  SPLOSH,
  SWIRLINA,
} from '@/artwork/drawings/worlds/sprinkleStreet/characters';
import { BAKERY_KITCHEN } from '@/artwork/drawings/worlds/sprinkleStreet/kitchen';
import {
  FLOATING_HEART_SWEETS,
  TOWERING_CAKE,
} from '@/artwork/drawings/worlds/sprinkleStreet/props';
import { SPRINKLE_STREET } from '@/artwork/drawings/worlds/sprinkleStreet/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { butter, white } = COLORS;

export const DESIGNS = createCharacterDesigns(SPRINKLE_STREET, [
  {
    id: 'milk-to-my-cookie',
    title: 'Milk to My Cookie',
    altText: 'A cookie and a milk carton hold hands under floating hearts on top of a giant cake',
    occasion: CARDS.valentinesDay,
    setting: CAKE_TOP,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Be My Valentine', footer: 'You’re the milk to my cookie' },
    placements: [
      { figure: FLOATING_HEART_SWEETS, offset: [500, 240] },
      { figure: SNICKERBY, offset: [316, 800], scale: 1.05, shadowRadius: 95 },
      { figure: SPLOSH, offset: [700, 800], scale: 1.05, shadowRadius: 100 },
    ],
  },
  {
    id: 'sprinkles-on-top',
    title: 'Sprinkles on Top',
    altText: 'A donut dances beside a three-tier cake on a candy path',
    occasion: CARDS.childBirthday,
    isPremium: true,
    setting: CANDY_HILLS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Birthday!', footer: 'with extra sprinkles on top' },
    placements: [
      { figure: TOWERING_CAKE, offset: [700, 1325], scale: 1.15, shadowRadius: 190 },
      { figure: RINGLET, offset: [290, 1335], scale: 1.15, shadowRadius: 110 },
    ],
  },
  {
    id: 'thanks-berry-much',
    title: 'Thanks Berry Much',
    altText: 'A cupcake and a dumpling flank a round picture on a kitchen counter',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: BAKERY_KITCHEN,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Thank You', footer: 'so berry much for coming' },
    placements: [
      {
        box: { x: 225, y: 400, width: 550, height: 550 },
        outline: 'oval',
        frameColor: white,
        fill: butter,
        picture: [{ figure: SEEDIE, offset: [500, 980], scale: 1.45 }],
      },
      { figure: SWIRLINA, offset: [170, 1040], scale: 0.75, shadowRadius: 70 },
      { figure: PLEATS, offset: [830, 1040], scale: 0.75, shadowRadius: 70 },
    ],
  },
  {
    id: 'bravocado',
    title: 'Bravocado',
    altText: 'An avocado in a party hat celebrates with balloons on a candy path',
    occasion: CARDS.congratulations,
    setting: CANDY_HILLS,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Bravocado!', footer: 'You really guac my world' },
    placements: [
      { figure: BALLOON_BUNCH, offset: [720, 1300], scale: 1.2 },
      { figure: GIFT_STACK, offset: [710, 1330], scale: 0.8, shadowRadius: 100 },
      { figure: PALTA, offset: [380, 1340], scale: 1.5, shadowRadius: 130 },
    ],
  },
]);
