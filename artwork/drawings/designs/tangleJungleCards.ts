import { CARDS } from '@/artwork/drawings/occasions/cards';
import { BIRTHDAY_CAKE } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { JUNGLE_CANOPY } from '@/artwork/drawings/worlds/tangleJungle/canopy';
import {
  LOQUAT,
  LYCHEE,
  MARACA,
  MASALA,
  MELLOW,
  MOSEY,
} from '@/artwork/drawings/worlds/tangleJungle/characters';
import { JUNGLE_CLEARING } from '@/artwork/drawings/worlds/tangleJungle/clearing';
import { MORPHO_PAIR, SLOTH_BOUGH } from '@/artwork/drawings/worlds/tangleJungle/props';
import { JUNGLE_ROPE_BRIDGE } from '@/artwork/drawings/worlds/tangleJungle/ropeBridge';
import { TANGLE_JUNGLE } from '@/artwork/drawings/worlds/tangleJungle/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(TANGLE_JUNGLE, [
  {
    id: 'wild-birthday-wishes',
    title: 'Wild Birthday Wishes',
    altText: 'A panda with a bamboo shoot sits beside a birthday cake in a frame of jungle leaves',
    occasion: CARDS.childBirthday,
    setting: JUNGLE_CLEARING,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Birthday!', footer: 'Go wild, it’s your day' },
    placements: [
      { figure: BIRTHDAY_CAKE, offset: [760, 1276], scale: 0.95, shadowRadius: 140 },
      { figure: LYCHEE, offset: [370, 1272], scale: 1.55, shadowRadius: 230 },
    ],
  },
  {
    id: 'thanks-a-banana-bunch',
    title: 'Thanks a Banana Bunch',
    altText: 'A monkey and a toucan stand on a branch beside a round picture',
    occasion: CARDS.thankYou,
    setting: JUNGLE_CANOPY,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Thanks a Bunch', footer: 'for swinging by' },
    placements: [
      {
        box: { x: 235, y: 180, width: 530, height: 530 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.butter,
        picture: [{ figure: MASALA, offset: [385, 830], scale: 1.6 }],
      },
      { figure: LOQUAT, offset: [190, 746], scale: 0.85 },
      { figure: MARACA, offset: [850, 744], scale: 0.75, isFlipped: true },
    ],
  },
  {
    id: 'take-it-slow',
    title: 'Take It Slow',
    altText: 'A sloth hangs from a branch above a dozing capybara',
    occasion: CARDS.getWell,
    setting: JUNGLE_CLEARING,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Hang in There', footer: 'Take it slow and feel better soon' },
    placements: [
      { figure: SLOTH_BOUGH, offset: [500, 680] },
      { figure: MOSEY, offset: [350, 680], scale: 1.25 },
      { figure: MELLOW, offset: [690, 1280], scale: 0.9, isFlipped: true, shadowRadius: 140 },
    ],
  },
  {
    id: 'toucan-be-mine',
    title: 'Toucan Be Mine',
    altText: 'Two toucans stand bill to bill on a rope bridge',
    occasion: CARDS.valentinesDay,
    setting: JUNGLE_ROPE_BRIDGE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Toucan Be Mine', footer: 'We make a wild pair' },
    placements: [
      { figure: MARACA, offset: [240, 996], scale: 1.1 },
      { figure: MARACA, offset: [760, 996], scale: 1.1, isFlipped: true },
      { figure: MORPHO_PAIR, offset: [470, 530] },
    ],
  },
]);
