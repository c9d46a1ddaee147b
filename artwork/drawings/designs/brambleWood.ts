import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BALLOON_BUNCH, BIRTHDAY_CAKE, GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { CAMPSITE } from '@/artwork/drawings/worlds/brambleWood/campsite';
import {
  ALDERMAN,
  BRACKEN,
  BURR,
  COBNUT,
  CRUMPET,
  DAMSON,
  DAPPLE,
  EAMON,
  OATCAKE,
  SORREL,
} from '@/artwork/drawings/worlds/brambleWood/characters';
import { FERN_WREATH } from '@/artwork/drawings/worlds/brambleWood/fernWreath';
import { GLADE } from '@/artwork/drawings/worlds/brambleWood/glade';
import { OLD_OAK } from '@/artwork/drawings/worlds/brambleWood/oldOak';
import {
  ACORN_BASKET,
  HAPPY_CAMPER_SIGN,
  LOG_FIRE,
  PUP_TENT,
  SMORE_FUN_SIGN,
  TOADSTOOL_HOUSE,
  TREE_STUMP,
} from '@/artwork/drawings/worlds/brambleWood/props';
import { WOODLAND_TEA } from '@/artwork/drawings/worlds/brambleWood/scene';
import { BRAMBLE_WOOD } from '@/artwork/drawings/worlds/brambleWood/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(BRAMBLE_WOOD, WOODLAND_TEA),
  ...createCharacterDesigns(BRAMBLE_WOOD, [
    {
      id: 'sorrels-surprise',
      title: 'Sorrel’s Surprise',
      altText: 'A fox in a striped sweater waves beside a cake and balloons in a forest glade',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: SORREL,
      setting: GLADE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Trot on over' },
      placements: [
        { figure: BALLOON_BUNCH, offset: [800, 1220], rotation: 4 },
        { figure: BIRTHDAY_CAKE, offset: [770, 1264], shadowRadius: 140 },
        { figure: SORREL, offset: [380, 1270], scale: 1.5, shadowRadius: 140 },
      ],
    },
    {
      id: 'tea-with-crumpet',
      title: 'Tea with Crumpet',
      altText: 'A rabbit carries a teacup to a toadstool house under an old oak',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CRUMPET,
      isPremium: true,
      setting: OLD_OAK,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Hop over for tea' },
      tags: ['tea party'],
      placements: [
        { figure: TOADSTOOL_HOUSE, offset: [750, 1296], scale: 1.15, shadowRadius: 150 },
        { figure: CRUMPET, offset: [340, 1316], scale: 1.32, shadowRadius: 120 },
      ],
    },
    {
      id: 'oatcakes-bear-hug',
      title: 'Oatcake’s Bear Hug',
      altText: 'A laughing bear in a flower crown cheers inside a leafy wreath',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: OATCAKE,
      setting: FERN_WREATH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'We can bearly wait' },
      placements: [{ figure: OATCAKE, offset: [510, 1030], scale: 1.48, shadowRadius: 150 }],
    },
    {
      id: 'damsons-night-out',
      title: 'Damson’s Night Out',
      altText: 'An owl in a party hat waves from a stump beside a pile of gifts',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: DAMSON,
      isPremium: true,
      setting: OLD_OAK,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Guess whooo’s celebrating' },
      placements: [
        { figure: TREE_STUMP, offset: [420, 1320], scale: 1.15, shadowRadius: 180 },
        { figure: DAMSON, offset: [420, 1196], scale: 1.22 },
        { figure: GIFT_STACK, offset: [760, 1310], shadowRadius: 130 },
      ],
    },
    {
      id: 'burrs-balloons',
      title: 'Burr’s Balloons',
      altText: 'A hedgehog carries three balloons inside a wreath of ferns and flowers',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: BURR,
      setting: FERN_WREATH,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Our little wild one' },
      placements: [
        { figure: BALLOON_BUNCH, offset: [500, 860], scale: 0.85, rotation: 4 },
        { figure: BURR, offset: [480, 1010], scale: 1.5, shadowRadius: 190 },
      ],
    },
    {
      id: 'dapple-little-deer',
      title: 'Dapple, Little Deer',
      altText: 'A fawn in a flower crown stands inside a wreath of ferns and flowers',
      occasion: INVITATIONS.babyShower,
      leadCharacter: DAPPLE,
      isFeatured: true,
      setting: FERN_WREATH,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'A little deer is almost here' },
      placements: [{ figure: DAPPLE, offset: [480, 1020], scale: 1.4, shadowRadius: 170 }],
    },
    {
      id: 'brackens-lantern-walk',
      title: 'Bracken’s Lantern Walk',
      altText: 'A raccoon carries a lantern to a tent below a sign that says “Happy camper”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: BRACKEN,
      isPremium: true,
      setting: CAMPSITE,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Follow the lantern' },
      tags: ['camping', 'sleepover'],
      placements: [
        { figure: HAPPY_CAMPER_SIGN, offset: [500, 140] },
        { figure: PUP_TENT, offset: [750, 764], scale: 0.95, shadowRadius: 220 },
        { figure: BRACKEN, offset: [320, 796], scale: 1.42, shadowRadius: 130 },
      ],
    },
    {
      id: 'cobnut-goes-nuts',
      title: 'Cobnut Goes Nuts',
      altText: 'A squirrel in overalls adds an acorn to a basket under an old oak',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: COBNUT,
      setting: OLD_OAK,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Let’s go nuts' },
      tags: ['acorn', 'fall'],
      placements: [
        { figure: ACORN_BASKET, offset: [800, 1310], scale: 1.15, shadowRadius: 120 },
        { figure: COBNUT, offset: [440, 1318], scale: 1.55, shadowRadius: 140 },
      ],
    },
    {
      id: 'alderman-strikes-up',
      title: 'Alderman Strikes Up',
      altText: 'A badger plays a banjo for a hedgehog on a stump in a forest glade',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: ALDERMAN,
      isPremium: true,
      setting: GLADE,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Strike up the woodland band' },
      tags: ['music'],
      placements: [
        { figure: TREE_STUMP, offset: [780, 1270], scale: 0.95, shadowRadius: 150 },
        { figure: BURR, offset: [790, 1166], scale: 0.72, isFlipped: true },
        { figure: ALDERMAN, offset: [370, 1274], scale: 1.58, shadowRadius: 160 },
      ],
    },
    {
      id: 'eamons-campout',
      title: 'Eamon’s Campout',
      altText:
        'A boy with red curls toasts marshmallows by a tent below a sign that says “S’more fun!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: EAMON,
      isFeatured: true,
      setting: CAMPSITE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Grab your sleeping bag' },
      tags: ['camping', 'campfire', 'smores'],
      sample: { title: 'Owen is turning 7' },
      placements: [
        { figure: SMORE_FUN_SIGN, offset: [500, 130] },
        { figure: PUP_TENT, offset: [190, 740], scale: 0.8, isFlipped: true, shadowRadius: 180 },
        { figure: LOG_FIRE, offset: [800, 790], scale: 1.15 },
        { figure: EAMON, offset: [470, 800], scale: 1.42, shadowRadius: 120 },
      ],
    },
  ]),
];
