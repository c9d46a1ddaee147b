import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { SAVANNA_BALLOON_ARCH } from '@/artwork/drawings/worlds/goldenSavanna/balloonArch';
import {
  LOLLOP,
  LUMO,
  MARULA,
  MOPANE,
  NASRA,
} from '@/artwork/drawings/worlds/goldenSavanna/characters';
import { SAVANNA_PLAINS } from '@/artwork/drawings/worlds/goldenSavanna/plains';
import { ZEBRA_CAKE } from '@/artwork/drawings/worlds/goldenSavanna/props';
import { GOLDEN_SAVANNA } from '@/artwork/drawings/worlds/goldenSavanna/world';
import { SAVANNA_WOVEN_BORDER } from '@/artwork/drawings/worlds/goldenSavanna/wovenBorder';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(GOLDEN_SAVANNA, [
  {
    id: 'a-roaring-birthday',
    title: 'A Roaring Birthday',
    altText: 'A crowned lion cub sits beside a zebra-striped cake on the plains',
    occasion: CARDS.childBirthday,
    isPremium: true,
    setting: SAVANNA_PLAINS,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Birthday!', footer: 'You’re the mane event' },
    placements: [
      { figure: ZEBRA_CAKE, offset: [760, 1270], scale: 1.05, shadowRadius: 140 },
      { figure: LUMO, offset: [390, 1270], scale: 1.55, shadowRadius: 200 },
    ],
  },
  {
    id: 'tons-of-thanks',
    title: 'Tons of Thanks',
    altText: 'An elephant and a girl ranger stand beside a framed picture on the plains',
    occasion: CARDS.thankYou,
    setting: SAVANNA_PLAINS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Tons of Thanks', footer: 'I’ll never forget it' },
    placements: [
      {
        box: { x: 270, y: 620, width: 460, height: 570 },
        outline: 'rectangle',
        frameColor: COLORS.cream,
        fill: COLORS.mint,
        picture: [{ figure: MOPANE, offset: [420, 1400], scale: 1.55 }],
      },
      { figure: MARULA, offset: [170, 1284], scale: 0.8, shadowRadius: 130 },
      { figure: NASRA, offset: [850, 1284], scale: 0.95, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'newest-of-the-herd',
    title: 'Newest of the Herd',
    altText: 'A tall giraffe and her calf stand together under a balloon arch',
    occasion: CARDS.newBaby,
    setting: SAVANNA_BALLOON_ARCH,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Welcome to the Herd', footer: 'So small, and so loved' },
    placements: [
      { figure: MOPANE, offset: [390, 1278], scale: 1.3, shadowRadius: 140 },
      { figure: MOPANE, offset: [670, 1282], scale: 0.75, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'hippo-sized-cheers',
    title: 'Hippo-Sized Cheers',
    altText:
      'A laughing hippo in a party hat stands before a big sun, inside a border of triangles',
    occasion: CARDS.congratulations,
    setting: SAVANNA_WOVEN_BORDER,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Hippo Hooray!', footer: 'That’s really big news' },
    placements: [{ figure: LOLLOP, offset: [500, 1050], scale: 1.55, shadowRadius: 260 }],
  },
]);
