import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { SAVANNA_BALLOON_ARCH } from '@/artwork/drawings/worlds/goldenSavanna/balloonArch';
import {
  LICKETY,
  LICORICE,
  LOLLOP,
  LUMO,
  MARULA,
  MOPANE,
  NUDGE,
} from '@/artwork/drawings/worlds/goldenSavanna/characters';
import { SAVANNA_PLAINS } from '@/artwork/drawings/worlds/goldenSavanna/plains';
import {
  GIRAFFE_NUMERAL,
  PARTY_ANIMALS_RIBBON,
  SAFARI_TRUCK,
  WILD_ONE_RIBBON,
} from '@/artwork/drawings/worlds/goldenSavanna/props';
import { SAVANNA_WATERHOLE } from '@/artwork/drawings/worlds/goldenSavanna/waterhole';
import { GOLDEN_SAVANNA } from '@/artwork/drawings/worlds/goldenSavanna/world';
import { SAVANNA_WOVEN_BORDER } from '@/artwork/drawings/worlds/goldenSavanna/wovenBorder';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(GOLDEN_SAVANNA, [
  {
    id: 'wild-one-parade',
    title: 'Wild One Parade',
    altText:
      'A giraffe and a lion cub flank a number one, under a ribbon that reads “Our wild one”',
    occasion: INVITATIONS.firstBirthday,
    setting: SAVANNA_WATERHOLE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Come and roar with us' },
    placements: [
      { figure: WILD_ONE_RIBBON, offset: [500, 130], scale: 1.05 },
      { figure: MOPANE, offset: [200, 846], scale: 1.2, shadowRadius: 130 },
      { figure: GIRAFFE_NUMERAL, offset: [510, 850], scale: 1.15, shadowRadius: 130 },
      { figure: LUMO, offset: [790, 854], scale: 1.05, isFlipped: true, shadowRadius: 130 },
    ],
  },
  {
    id: 'wild-one-portrait',
    title: 'Wild One Portrait',
    altText: 'A giraffe and a lion cub stand beside an arched picture under a balloon garland',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    setting: SAVANNA_BALLOON_ARCH,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'One wild year' },
    placements: [
      {
        box: { x: 280, y: 690, width: 440, height: 550 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: LOLLOP, offset: [370, 1300], scale: 1.5 }],
      },
      { figure: MOPANE, offset: [170, 1284], shadowRadius: 100 },
      { figure: LUMO, offset: [810, 1288], scale: 0.85, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'safari-baby-herd',
    title: 'Safari Baby Herd',
    altText: 'A giraffe, a zebra and a lion cub gather under a balloon arch',
    occasion: INVITATIONS.babyShower,
    setting: SAVANNA_BALLOON_ARCH,
    typePairing: TYPE_PAIRINGS.handwritten,
    wording: { overline: 'A wild adventure begins' },
    placements: [
      { figure: MOPANE, offset: [270, 1262], scale: 1.26, shadowRadius: 130 },
      { figure: LICORICE, offset: [730, 1262], scale: 1.15, isFlipped: true, shadowRadius: 150 },
      { figure: LUMO, offset: [480, 1292], scale: 0.85, shadowRadius: 110 },
    ],
  },
  {
    id: 'party-animal-express',
    title: 'Party Animal Express',
    altText:
      'A hippo and a cheetah ride in a safari truck, under a ribbon that reads “Party animals”',
    occasion: INVITATIONS.childBirthday,
    tags: ['truck'],
    isPremium: true,
    setting: SAVANNA_PLAINS,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Climb aboard' },
    placements: [
      { figure: PARTY_ANIMALS_RIBBON, offset: [500, 630], scale: 0.92 },
      { figure: LICKETY, offset: [510, 1125], scale: 1.05 },
      { figure: LOLLOP, offset: [290, 1090], scale: 0.85 },
      { figure: SAFARI_TRUCK, offset: [500, 1280], scale: 1.05, shadowRadius: 380 },
    ],
  },
  {
    id: 'snapshot-safari',
    title: 'Snapshot Safari',
    altText: 'A zebra and a meerkat stand beside a round picture set in the sun',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: SAVANNA_WOVEN_BORDER,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Spotted in the wild' },
    placements: [
      {
        box: { x: 230, y: 446, width: 540, height: 540 },
        outline: 'oval',
        frameColor: COLORS.cream,
        fill: COLORS.mint,
        picture: [{ figure: LUMO, offset: [495, 1150], scale: 1.6 }],
      },
      { figure: LICORICE, offset: [210, 1072], scale: 0.8, shadowRadius: 100 },
      { figure: NUDGE, offset: [780, 1072], scale: 0.85, isFlipped: true, shadowRadius: 70 },
    ],
  },
  {
    id: 'herd-the-news',
    title: 'Herd the News',
    altText: 'A zebra and an elephant with a balloon stand before a big sun',
    occasion: SAVE_THE_DATES.childBirthday,
    setting: SAVANNA_WOVEN_BORDER,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Have you herd? Save the date' },
    placements: [
      { figure: LICORICE, offset: [770, 1050], scale: 0.9, isFlipped: true, shadowRadius: 110 },
      { figure: MARULA, offset: [320, 1050], scale: 1.15, shadowRadius: 180 },
    ],
  },
  {
    id: 'two-wild-at-the-zoo',
    title: 'Two Wild at the Zoo',
    altText:
      'A zebra, a meerkat and a cheetah meet at a waterhole, under a ribbon that reads “Party animals”',
    occasion: INVITATIONS.childBirthday,
    tags: ['two wild'],
    isPremium: true,
    setting: SAVANNA_WATERHOLE,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Born two be wild' },
    sample: { title: 'Ezra is turning 2' },
    placements: [
      { figure: PARTY_ANIMALS_RIBBON, offset: [500, 160], scale: 1.1 },
      { figure: LICORICE, offset: [215, 846], scale: 1.15, shadowRadius: 150 },
      { figure: LICKETY, offset: [770, 846], scale: 1.1, isFlipped: true, shadowRadius: 150 },
      { figure: NUDGE, offset: [510, 864], scale: 0.8, shadowRadius: 60 },
    ],
  },
]);
