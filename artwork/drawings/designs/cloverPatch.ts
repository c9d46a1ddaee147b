import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  THRUM,
  TOTE,
  VERBENA,
  VETCH,
  WHORL,
  WICKLET,
  WISTERIA,
  YESENIA,
  ZEPHYRINE,
  ZUCCHINI,
} from '@/artwork/drawings/worlds/cloverPatch/characters';
import { GIANT_FLOWER } from '@/artwork/drawings/worlds/cloverPatch/giantFlower';
import {
  BERRY_CUPCAKE,
  CUTE_BUG_HEADLINE,
  STRAW_HIVE,
  TOADSTOOL_SEAT,
  TULIP_POT,
} from '@/artwork/drawings/worlds/cloverPatch/props';
import { BUG_PICNIC } from '@/artwork/drawings/worlds/cloverPatch/scene';
import { SEED_PACKET } from '@/artwork/drawings/worlds/cloverPatch/seedPacket';
import { TALL_GRASS } from '@/artwork/drawings/worlds/cloverPatch/tallGrass';
import { VEGETABLE_BED } from '@/artwork/drawings/worlds/cloverPatch/vegetableBed';
import { CLOVER_PATCH } from '@/artwork/drawings/worlds/cloverPatch/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(CLOVER_PATCH, BUG_PICNIC),
  ...createCharacterDesigns(CLOVER_PATCH, [
    {
      id: 'thrums-first-bee-day',
      title: 'Thrum’s First Bee-Day',
      altText: 'A bumblebee flies a pail of honey to a straw hive below a giant flower',
      occasion: INVITATIONS.firstBirthday,
      isFeatured: true,
      leadCharacter: THRUM,
      setting: GIANT_FLOWER,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Sweet as can bee' },
      placements: [
        { figure: STRAW_HIVE, offset: [790, 1280], scale: 1.3, shadowRadius: 160 },
        { figure: THRUM, offset: [330, 1240], scale: 1.4 },
      ],
    },
    {
      id: 'a-spot-of-ladybug-luck',
      title: 'A Spot of Ladybug Luck',
      altText: 'A ladybug stands on a toadstool among tall flowers',
      occasion: INVITATIONS.childBirthday,
      tags: ['mushroom'],
      leadCharacter: VERBENA,
      setting: TALL_GRASS,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Our little lady is growing' },
      placements: [
        { figure: TOADSTOOL_SEAT, offset: [500, 1280], scale: 1.45, shadowRadius: 200 },
        { figure: VERBENA, offset: [530, 1002], scale: 1.45 },
      ],
    },
    {
      id: 'wisteria-takes-wing',
      title: 'Wisteria Takes Wing',
      altText: 'A smiling butterfly spreads her wings on a seed packet surrounded by clover',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: WISTERIA,
      setting: SEED_PACKET,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Flutter on over' },
      placements: [{ figure: WISTERIA, offset: [480, 970], scale: 1.45, rotation: 5 }],
    },
    {
      id: 'wiggle-and-giggle',
      title: 'Wiggle and Giggle',
      altText:
        'A caterpillar in boots marches up to a berry cupcake on a vegetable bed, below the words “Cute as a bug”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: ZUCCHINI,
      setting: VEGETABLE_BED,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Inch on over' },
      placements: [
        { figure: BERRY_CUPCAKE, offset: [790, 806], scale: 1.1, shadowRadius: 90 },
        { figure: ZUCCHINI, offset: [410, 806], scale: 1.45, shadowRadius: 240 },
        { figure: CUTE_BUG_HEADLINE, offset: [580, 140], scale: 1.05, rotation: -4 },
      ],
    },
    {
      id: 'snail-mail-surprise',
      title: 'Snail Mail Surprise',
      altText: 'A snail carries a present on its shell on a seed packet surrounded by clover',
      occasion: SAVE_THE_DATES.childBirthday,
      isPremium: true,
      leadCharacter: WHORL,
      setting: SEED_PACKET,
      typePairing: TYPE_PAIRINGS.retro,
      placements: [{ figure: WHORL, offset: [510, 1004], scale: 1.55, shadowRadius: 260 }],
    },
    {
      id: 'dragonfly-loop-de-loop',
      title: 'Dragonfly Loop-de-Loop',
      altText: 'A dragonfly swoops over a ladybug and a snail among tall flowers',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: ZEPHYRINE,
      setting: TALL_GRASS,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Zip on over' },
      placements: [
        { figure: ZEPHYRINE, offset: [460, 1170], scale: 1.45, rotation: 8 },
        { figure: VERBENA, offset: [220, 1280], scale: 0.7, shadowRadius: 110 },
        { figure: WHORL, offset: [770, 1280], scale: 0.75, isFlipped: true, shadowRadius: 130 },
      ],
    },
    {
      id: 'totes-berry-big-day',
      title: 'Tote’s Berry Big Day',
      altText: 'An ant carries a strawberry to a giant cupcake on a vegetable bed',
      occasion: INVITATIONS.childBirthday,
      tags: ['strawberry'],
      isPremium: true,
      leadCharacter: TOTE,
      setting: VEGETABLE_BED,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'March on over' },
      placements: [
        { figure: BERRY_CUPCAKE, offset: [770, 806], scale: 1.05, shadowRadius: 90 },
        { figure: TOTE, offset: [380, 808], scale: 1.6, shadowRadius: 150 },
      ],
    },
    {
      id: 'vetchs-hoppy-day',
      title: 'Vetch’s Hoppy Day',
      altText: 'A winking grasshopper stands by a berry cupcake below a giant flower',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: VETCH,
      setting: GIANT_FLOWER,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Hop to it' },
      placements: [
        { figure: BERRY_CUPCAKE, offset: [800, 1282], scale: 1.2, shadowRadius: 100 },
        { figure: VETCH, offset: [370, 1286], scale: 1.4, shadowRadius: 230 },
      ],
    },
    {
      id: 'wicklets-glow-party',
      title: 'Wicklet’s Glow Party',
      altText: 'A glowing firefly hovers over a cupcake on a toadstool among tall flowers',
      occasion: INVITATIONS.childBirthday,
      tags: ['glow'],
      isPremium: true,
      leadCharacter: WICKLET,
      setting: TALL_GRASS,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Ready, set, glow' },
      placements: [
        { figure: TOADSTOOL_SEAT, offset: [730, 1280], scale: 0.8, shadowRadius: 120 },
        { figure: BERRY_CUPCAKE, offset: [740, 1126], scale: 0.7 },
        { figure: WICKLET, offset: [400, 1200], scale: 1.5 },
      ],
    },
    {
      id: 'yesenias-garden',
      title: 'Yesenia’s Garden',
      altText:
        'A young gardener with a cochlear implant waters a pot of tulips while a butterfly flutters above',
      occasion: INVITATIONS.childBirthday,
      tags: ['gardening', 'cochlear implant'],
      leadCharacter: YESENIA,
      setting: VEGETABLE_BED,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Look who’s growing' },
      placements: [
        { figure: TULIP_POT, offset: [760, 808], scale: 0.95, shadowRadius: 70 },
        { figure: YESENIA, offset: [290, 808], scale: 1.6, shadowRadius: 120 },
        { figure: WISTERIA, offset: [640, 360], scale: 0.55, rotation: 14 },
      ],
    },
  ]),
];
