import { CARDS } from '@/artwork/drawings/occasions/cards';
import { BIRTHDAY_CAKE } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  BURR,
  COBNUT,
  CRUMPET,
  DAPPLE,
  OATCAKE,
  SORREL,
} from '@/artwork/drawings/worlds/brambleWood/characters';
import { FERN_WREATH } from '@/artwork/drawings/worlds/brambleWood/fernWreath';
import { GLADE } from '@/artwork/drawings/worlds/brambleWood/glade';
import { OLD_OAK } from '@/artwork/drawings/worlds/brambleWood/oldOak';
import { TREE_STUMP } from '@/artwork/drawings/worlds/brambleWood/props';
import { BRAMBLE_WOOD } from '@/artwork/drawings/worlds/brambleWood/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(BRAMBLE_WOOD, [
  {
    id: 'forest-friends-photo',
    title: 'Forest Friends',
    altText: 'A rabbit and a hedgehog stand beside a framed picture in a forest glade',
    occasion: CARDS.thankYou,
    setting: GLADE,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { footer: 'for coming to my party' },
    placements: [
      {
        box: { x: 270, y: 690, width: 460, height: 550 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: OATCAKE, offset: [510, 1330], scale: 1.45 }],
      },
      { figure: CRUMPET, offset: [165, 1284], scale: 1.1, shadowRadius: 100 },
      { figure: BURR, offset: [820, 1284], scale: 0.9, isFlipped: true, shadowRadius: 120 },
    ],
  },
  {
    id: 'cake-on-the-stump',
    title: 'Cake on the Stump',
    altText: 'A fox and a squirrel share a birthday cake on a tree stump',
    occasion: CARDS.childBirthday,
    isPremium: true,
    setting: OLD_OAK,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { footer: 'Go wild today' },
    placements: [
      { figure: TREE_STUMP, offset: [510, 1320], shadowRadius: 150 },
      { figure: BIRTHDAY_CAKE, offset: [510, 1214], scale: 0.8 },
      { figure: SORREL, offset: [220, 1316], scale: 1.15, shadowRadius: 100 },
      { figure: COBNUT, offset: [780, 1318], scale: 1.02, isFlipped: true, shadowRadius: 90 },
    ],
  },
  {
    id: 'nuts-about-you-teacher',
    title: 'Nuts About You, Teacher',
    altText: 'A squirrel offers an acorn inside a leafy wreath',
    occasion: CARDS.teacher,
    setting: FERN_WREATH,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { footer: 'Mighty oaks grow thanks to you' },
    placements: [{ figure: COBNUT, offset: [550, 1020], scale: 1.42, shadowRadius: 130 }],
  },
  {
    id: 'deerest-mom',
    title: 'Deerest Mom',
    altText: 'A rabbit brings tea to a fawn in a flower crown in a forest glade',
    occasion: CARDS.mothersDay,
    setting: GLADE,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { footer: 'I love you deerly' },
    placements: [
      { figure: DAPPLE, offset: [310, 1270], scale: 1.35, shadowRadius: 160 },
      { figure: CRUMPET, offset: [760, 1274], scale: 1.22, isFlipped: true, shadowRadius: 110 },
    ],
  },
]);
