import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  POMELINE,
  PUFFALOO,
  PURRLA,
  QUILLA,
  RIBBITON,
  SERENADE,
  SUYIN,
} from '@/artwork/drawings/worlds/rainbowKingdom/characters';
import { CLOUD_TOPS } from '@/artwork/drawings/worlds/rainbowKingdom/cloudTops';
import { ROSE_LAKE } from '@/artwork/drawings/worlds/rainbowKingdom/lake';
import { CASTLE_MEADOW } from '@/artwork/drawings/worlds/rainbowKingdom/meadow';
import {
  LILY_PAD_THRONE,
  RAINBOW_LAYER_CAKE,
  ROYAL_CUSHION,
} from '@/artwork/drawings/worlds/rainbowKingdom/props';
import { RAINBOW_KINGDOM } from '@/artwork/drawings/worlds/rainbowKingdom/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { mint, white } = COLORS;

export const DESIGNS = createCharacterDesigns(RAINBOW_KINGDOM, [
  {
    id: 'unicorn-birthday-wishes',
    title: 'Unicorn Birthday Wishes',
    altText: 'A unicorn foal sits on a cushion beside a layer cake under a rainbow',
    occasion: CARDS.childBirthday,
    isPremium: true,
    setting: CASTLE_MEADOW,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Happy Birthday!', footer: 'You are one of a kind' },
    placements: [
      { figure: ROYAL_CUSHION, offset: [390, 1345], scale: 1.1, shadowRadius: 230 },
      { figure: POMELINE, offset: [390, 1282], scale: 1.35 },
      { figure: RAINBOW_LAYER_CAKE, offset: [760, 1335], scale: 1.05, shadowRadius: 80 },
    ],
  },
  {
    id: 'royal-thanks',
    title: 'Royal Thanks',
    altText: 'A frog prince and a swan sit beside a round picture on a lake framed with roses',
    occasion: CARDS.thankYou,
    setting: ROSE_LAKE,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Thank You', footer: 'for making my day so magical' },
    placements: [
      {
        box: { x: 240, y: 400, width: 520, height: 520 },
        outline: 'oval',
        frameColor: white,
        fill: mint,
        picture: [{ figure: SUYIN, offset: [496, 1070], scale: 1.55 }],
      },
      { figure: LILY_PAD_THRONE, offset: [290, 1010], scale: 0.6 },
      { figure: RIBBITON, offset: [290, 1008], scale: 0.62 },
      { figure: SERENADE, offset: [720, 1010], scale: 0.72, isFlipped: true },
    ],
  },
  {
    id: 'queen-of-our-hearts',
    title: 'Queen of Our Hearts',
    altText: 'A crowned swan faces a small swan on a lake framed with roses',
    occasion: CARDS.mothersDay,
    setting: ROSE_LAKE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.handwritten,
    wording: { greeting: 'Happy Mother’s Day', footer: 'You’re my swan and only' },
    placements: [
      { figure: SERENADE, offset: [380, 950], scale: 1.15 },
      { figure: SERENADE, offset: [690, 990], scale: 0.58, isFlipped: true },
    ],
  },
  {
    id: 'rainbows-after-rain',
    title: 'Rainbows After Rain',
    altText: 'A pegasus flies over a laughing rainbow cloud and a winged kitten',
    occasion: CARDS.getWell,
    setting: CLOUD_TOPS,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Feel Better Soon', footer: 'Brighter days are on the way' },
    placements: [
      { figure: QUILLA, offset: [520, 390], scale: 0.85, rotation: -6 },
      { figure: PUFFALOO, offset: [500, 836], scale: 1.02 },
      { figure: PURRLA, offset: [170, 860], scale: 0.72 },
    ],
  },
]);
