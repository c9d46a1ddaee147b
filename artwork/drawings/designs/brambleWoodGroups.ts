import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { CAMPSITE } from '@/artwork/drawings/worlds/brambleWood/campsite';
import {
  ALDERMAN,
  BRACKEN,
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
  HAPPY_CAMPER_SIGN,
  HARVEST_TABLE,
  LOG_FIRE,
  PUP_TENT,
  SMORE_FUN_SIGN,
  TOADSTOOL_HOUSE,
  TREE_STUMP,
} from '@/artwork/drawings/worlds/brambleWood/props';
import { BRAMBLE_WOOD } from '@/artwork/drawings/worlds/brambleWood/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(BRAMBLE_WOOD, [
  {
    id: 'round-the-campfire',
    title: 'Round the Campfire',
    altText:
      'A boy and a badger with a banjo sing at a campfire below a sign that says “S’more fun!”',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: CAMPSITE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Stories, songs and s’mores' },
    tags: ['camping', 'campfire'],
    placements: [
      { figure: SMORE_FUN_SIGN, offset: [500, 150] },
      { figure: EAMON, offset: [190, 786], scale: 1.2, shadowRadius: 100 },
      { figure: ALDERMAN, offset: [810, 786], scale: 1.2, isFlipped: true, shadowRadius: 130 },
      { figure: LOG_FIRE, offset: [490, 790], scale: 1.05 },
    ],
  },
  {
    id: 'camp-bramble',
    title: 'Camp Bramble',
    altText: 'A fox and a raccoon stand by a lakeside tent below a sign that says “Happy camper”',
    occasion: INVITATIONS.gathering,
    setting: CAMPSITE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Pitch a tent with us' },
    tags: ['camping'],
    sample: { title: 'Backyard Campout' },
    placements: [
      { figure: HAPPY_CAMPER_SIGN, offset: [500, 150] },
      { figure: PUP_TENT, offset: [500, 750], scale: 1.15, shadowRadius: 260 },
      { figure: SORREL, offset: [190, 800], scale: 1.05, shadowRadius: 90 },
      { figure: BRACKEN, offset: [810, 802], scale: 1.0, isFlipped: true, shadowRadius: 90 },
    ],
  },
  {
    id: 'trail-portrait',
    title: 'Trail Portrait',
    altText: 'A young camper and a campfire flank a framed picture beside a mountain lake',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: CAMPSITE,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Adventure is calling' },
    tags: ['camping'],
    placements: [
      {
        box: { x: 220, y: 90, width: 560, height: 610 },
        outline: 'rectangle',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: BRACKEN, offset: [510, 720], scale: 1.6 }],
      },
      { figure: EAMON, offset: [130, 806], scale: 0.9, shadowRadius: 80 },
      { figure: LOG_FIRE, offset: [860, 800], scale: 0.95 },
    ],
  },
  {
    id: 'wild-one-in-the-woods',
    title: 'Wild One in the Woods',
    altText: 'A fawn and an owl stand beside a round picture in a leafy wreath',
    occasion: INVITATIONS.firstBirthday,
    setting: FERN_WREATH,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'One wild year' },
    placements: [
      {
        box: { x: 210, y: 440, width: 580, height: 580 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: SORREL, offset: [500, 1110], scale: 1.6 }],
      },
      { figure: DAPPLE, offset: [150, 1110], scale: 0.75 },
      { figure: DAMSON, offset: [850, 1100], scale: 0.72, isFlipped: true },
    ],
  },
  {
    id: 'a-bramble-thanksgiving',
    title: 'A Bramble Thanksgiving',
    altText: 'A squirrel, a bear and a raccoon share pie and a pumpkin under an old oak',
    occasion: INVITATIONS.thanksgiving,
    setting: OLD_OAK,
    firstBackdropIndex: 1,
    hasSingleBackdrop: true,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Gather with us' },
    tags: ['fall', 'pie'],
    placements: [
      { figure: OATCAKE, offset: [520, 1200], scale: 1.1 },
      { figure: HARVEST_TABLE, offset: [510, 1326], scale: 1.0, shadowRadius: 220 },
      { figure: COBNUT, offset: [200, 1320], scale: 0.92, shadowRadius: 80 },
      { figure: BRACKEN, offset: [830, 1322], scale: 0.95, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'save-a-spot-by-the-oak',
    title: 'Save a Spot by the Oak',
    altText: 'A fawn meets an owl on a stump under an old oak',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    setting: OLD_OAK,
    typePairing: TYPE_PAIRINGS.oldStyle,
    placements: [
      { figure: DAPPLE, offset: [330, 1312], scale: 1.3, shadowRadius: 150 },
      { figure: TREE_STUMP, offset: [760, 1312], scale: 0.95, shadowRadius: 150 },
      { figure: DAMSON, offset: [760, 1210], scale: 0.95, isFlipped: true },
    ],
  },
  {
    id: 'toadstool-cottage-party',
    title: 'Toadstool Cottage Party',
    altText: 'A raccoon and a rabbit visit a toadstool house under string lights',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: GLADE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Come knock on our door' },
    tags: ['mushroom'],
    placements: [
      { figure: TOADSTOOL_HOUSE, offset: [500, 1220], scale: 1.35, shadowRadius: 170 },
      { figure: BRACKEN, offset: [200, 1280], scale: 1.05, shadowRadius: 100 },
      { figure: CRUMPET, offset: [820, 1280], scale: 1.08, isFlipped: true, shadowRadius: 100 },
    ],
  },
]);
