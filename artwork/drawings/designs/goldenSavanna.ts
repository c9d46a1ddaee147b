import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BALLOON_BUNCH, GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { SAVANNA_BALLOON_ARCH } from '@/artwork/drawings/worlds/goldenSavanna/balloonArch';
import {
  LICKETY,
  LICORICE,
  LILT,
  LOLLOP,
  LUMO,
  MARULA,
  MOPANE,
  NASRA,
  NUDGE,
  ODALIE,
} from '@/artwork/drawings/worlds/goldenSavanna/characters';
import { SAVANNA_PLAINS } from '@/artwork/drawings/worlds/goldenSavanna/plains';
import {
  GIRAFFE_NUMERAL,
  LOOKOUT_ROCK,
  WOVEN_BASSINET,
  ZEBRA_CAKE,
} from '@/artwork/drawings/worlds/goldenSavanna/props';
import { SAFARI_RIDE } from '@/artwork/drawings/worlds/goldenSavanna/scene';
import { SAVANNA_WATERHOLE } from '@/artwork/drawings/worlds/goldenSavanna/waterhole';
import { GOLDEN_SAVANNA } from '@/artwork/drawings/worlds/goldenSavanna/world';
import { SAVANNA_WOVEN_BORDER } from '@/artwork/drawings/worlds/goldenSavanna/wovenBorder';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(GOLDEN_SAVANNA, SAFARI_RIDE),
  ...createCharacterDesigns(GOLDEN_SAVANNA, [
    {
      id: 'lumo-the-wild-one',
      title: 'Lumo the Wild One',
      altText: 'A crowned lion cub sits beside a giraffe-print number one under a balloon arch',
      occasion: INVITATIONS.firstBirthday,
      isFeatured: true,
      leadCharacter: LUMO,
      setting: SAVANNA_BALLOON_ARCH,
      typePairing: TYPE_PAIRINGS.oldStyle,
      wording: { overline: 'Our little wild one' },
      placements: [
        { figure: GIRAFFE_NUMERAL, offset: [720, 1280], scale: 1.1, shadowRadius: 130 },
        { figure: LUMO, offset: [385, 1280], scale: 1.45, shadowRadius: 190 },
      ],
    },
    {
      id: 'marulas-little-peanut',
      title: 'Marula’s Little Peanut',
      altText:
        'An elephant in a flower crown holds a balloon over a bassinet, under a balloon arch',
      occasion: INVITATIONS.babyShower,
      leadCharacter: MARULA,
      setting: SAVANNA_BALLOON_ARCH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'A little peanut is on the way' },
      placements: [
        {
          figure: WOVEN_BASSINET,
          offset: [760, 1284],
          scale: 0.95,
          isFlipped: true,
          shadowRadius: 120,
        },
        { figure: MARULA, offset: [380, 1276], scale: 1.42, shadowRadius: 220 },
      ],
    },
    {
      id: 'mopane-stands-tall',
      title: 'Mopane Stands Tall',
      altText:
        'A giraffe in a bow tie stands by a zebra-striped cake at a waterhole below a snowy mountain',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: MOPANE,
      setting: SAVANNA_WATERHOLE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Look who’s growing up' },
      placements: [
        { figure: ZEBRA_CAKE, offset: [730, 852], scale: 1.05, shadowRadius: 140 },
        { figure: MOPANE, offset: [420, 850], scale: 1.6, shadowRadius: 170 },
      ],
    },
    {
      id: 'licorice-earns-a-stripe',
      title: 'Licorice Earns a Stripe',
      altText: 'A zebra in a scarf stands before a big sun, inside a border of triangles',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: LICORICE,
      setting: SAVANNA_WOVEN_BORDER,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Another year, another stripe' },
      placements: [{ figure: LICORICE, offset: [480, 1046], scale: 1.55, shadowRadius: 210 }],
    },
    {
      id: 'lollops-hippo-hooray',
      title: 'Lollop’s Hippo Hooray',
      altText: 'A laughing hippo in a party hat stands by presents at a waterhole',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: LOLLOP,
      setting: SAVANNA_WATERHOLE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Hip, hippo, hooray' },
      placements: [
        { figure: BALLOON_BUNCH, offset: [810, 790], scale: 0.95 },
        { figure: GIFT_STACK, offset: [790, 850], scale: 0.9, shadowRadius: 110 },
        { figure: LOLLOP, offset: [400, 850], scale: 1.55, shadowRadius: 250 },
      ],
    },
    {
      id: 'lickety-split',
      title: 'Lickety Split',
      altText: 'A winking cheetah in a party hat trots towards a zebra-striped cake on the plains',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: LICKETY,
      setting: SAVANNA_PLAINS,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Race you to the cake' },
      placements: [
        { figure: ZEBRA_CAKE, offset: [790, 1270], shadowRadius: 130 },
        { figure: LICKETY, offset: [410, 1266], scale: 1.6, shadowRadius: 210 },
      ],
    },
    {
      id: 'nudge-on-lookout',
      title: 'Nudge on Lookout',
      altText: 'Three meerkats in scarves keep watch from a rock before a big sun',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: NUDGE,
      setting: SAVANNA_WOVEN_BORDER,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Party spotted ahead' },
      placements: [
        { figure: LOOKOUT_ROCK, offset: [495, 1062], scale: 1.3 },
        { figure: NUDGE, offset: [320, 934], scale: 0.85 },
        { figure: NUDGE, offset: [690, 934], scale: 0.72, isFlipped: true },
        { figure: NUDGE, offset: [510, 936], scale: 1.45 },
      ],
    },
    {
      id: 'odalies-fancy-feathers',
      title: 'Odalie’s Fancy Feathers',
      altText:
        'An ostrich in a party hat and bow tie stands by balloons and presents on the plains',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: ODALIE,
      setting: SAVANNA_PLAINS,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Shake your tail feathers' },
      placements: [
        { figure: BALLOON_BUNCH, offset: [740, 1200], rotation: 4 },
        { figure: GIFT_STACK, offset: [710, 1272], scale: 0.95, shadowRadius: 120 },
        { figure: ODALIE, offset: [410, 1270], scale: 1.32, shadowRadius: 140 },
      ],
    },
    {
      id: 'lilts-gentle-welcome',
      title: 'Lilt’s Gentle Welcome',
      altText: 'A gazelle in a flower garland watches over a bassinet on the plains',
      occasion: INVITATIONS.babyShower,
      isPremium: true,
      leadCharacter: LILT,
      setting: SAVANNA_PLAINS,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Our herd is growing' },
      placements: [
        {
          figure: WOVEN_BASSINET,
          offset: [730, 1274],
          scale: 1.1,
          isFlipped: true,
          shadowRadius: 140,
        },
        { figure: LILT, offset: [360, 1268], scale: 1.43, shadowRadius: 160 },
      ],
    },
    {
      id: 'ranger-nasras-safari',
      title: 'Ranger Nasra’s Safari',
      altText:
        'A girl ranger in a hijab and sun hat lifts her binoculars beside a lion cub at a waterhole',
      occasion: INVITATIONS.childBirthday,
      tags: ['ranger', 'hijab'],
      leadCharacter: NASRA,
      setting: SAVANNA_WATERHOLE,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Calling all junior rangers' },
      placements: [
        { figure: LUMO, offset: [760, 852], scale: 0.9, isFlipped: true, shadowRadius: 120 },
        { figure: NASRA, offset: [380, 852], scale: 1.6, shadowRadius: 130 },
      ],
    },
  ]),
];
