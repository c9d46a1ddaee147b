import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  THRUM,
  TOTE,
  VERBENA,
  VETCH,
  WHORL,
  WICKLET,
  WISTERIA,
  ZEPHYRINE,
  ZUCCHINI,
} from '@/artwork/drawings/worlds/cloverPatch/characters';
import { GIANT_FLOWER } from '@/artwork/drawings/worlds/cloverPatch/giantFlower';
import { BUZZ_HEADLINE, PEA_POD_CRADLE } from '@/artwork/drawings/worlds/cloverPatch/props';
import { SEED_PACKET } from '@/artwork/drawings/worlds/cloverPatch/seedPacket';
import { TALL_GRASS } from '@/artwork/drawings/worlds/cloverPatch/tallGrass';
import { VEGETABLE_BED } from '@/artwork/drawings/worlds/cloverPatch/vegetableBed';
import { CLOVER_PATCH } from '@/artwork/drawings/worlds/cloverPatch/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(CLOVER_PATCH, [
  {
    id: 'snug-little-lovebug',
    title: 'Snug Little Lovebug',
    altText: 'A butterfly and a bumblebee watch over a baby bug asleep in a pea pod',
    occasion: INVITATIONS.babyShower,
    tags: ['sweet pea'],
    setting: TALL_GRASS,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'A little lovebug is coming' },
    placements: [
      { figure: PEA_POD_CRADLE, offset: [510, 1276], scale: 1.45, shadowRadius: 220 },
      { figure: WISTERIA, offset: [330, 930], scale: 0.8, rotation: -12 },
      { figure: THRUM, offset: [710, 900], scale: 0.78, isFlipped: true },
    ],
  },
  {
    id: 'a-baby-is-sprouting',
    title: 'A Baby Is Sprouting',
    altText: 'A firefly lights a baby bug asleep in a pea pod on a seed packet',
    occasion: INVITATIONS.babyShower,
    tags: ['sweet pea'],
    isPremium: true,
    setting: SEED_PACKET,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Something sweet is sprouting' },
    placements: [
      { figure: PEA_POD_CRADLE, offset: [520, 1008], scale: 1.35, shadowRadius: 200 },
      { figure: WICKLET, offset: [350, 760], scale: 0.82 },
    ],
  },
  {
    id: 'busy-bug-parade',
    title: 'Busy Bug Parade',
    altText:
      'An ant, a ladybug and a bumblebee cross a vegetable bed, below the words “Buzz on over!”',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: VEGETABLE_BED,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Calling all little bugs' },
    placements: [
      { figure: VERBENA, offset: [290, 808], shadowRadius: 150 },
      { figure: TOTE, offset: [660, 808], scale: 1.15, shadowRadius: 110 },
      { figure: THRUM, offset: [360, 510], scale: 0.75 },
      { figure: BUZZ_HEADLINE, offset: [590, 130], scale: 1.05, rotation: -4 },
    ],
  },
  {
    id: 'bug-hunt-buddies',
    title: 'Bug Hunt Buddies',
    altText: 'A caterpillar, a snail and a dragonfly meet below a giant flower',
    occasion: INVITATIONS.gathering,
    tags: ['playdate'],
    setting: GIANT_FLOWER,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Come out and play' },
    sample: { title: 'Backyard Bug Hunt' },
    placements: [
      { figure: ZUCCHINI, offset: [230, 1286], shadowRadius: 180 },
      { figure: WHORL, offset: [810, 1286], scale: 0.85, isFlipped: true, shadowRadius: 150 },
      { figure: ZEPHYRINE, offset: [600, 1030], scale: 0.6, rotation: 14 },
    ],
  },
  {
    id: 'little-sprout-portrait',
    title: 'Little Sprout Portrait',
    altText: 'A ladybug and a bumblebee surround a round picture frame on a seed packet',
    occasion: INVITATIONS.firstBirthday,
    setting: SEED_PACKET,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Our little sprout is one' },
    placements: [
      {
        box: { x: 235, y: 440, width: 530, height: 530 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.pink,
        picture: [{ figure: ZUCCHINI, offset: [340, 1100], scale: 1.6 }],
      },
      { figure: VERBENA, offset: [235, 1030], scale: 0.7 },
      { figure: THRUM, offset: [810, 640], scale: 0.62, isFlipped: true },
    ],
  },
  {
    id: 'tall-grass-portrait',
    title: 'Tall Grass Portrait',
    altText: 'A grasshopper and an ant stand beside an arched picture frame among tall flowers',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: TALL_GRASS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Don’t be a slug, come along' },
    placements: [
      {
        box: { x: 240, y: 630, width: 520, height: 590 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.butter,
        picture: [{ figure: WISTERIA, offset: [500, 1150], scale: 1.18 }],
      },
      { figure: VETCH, offset: [180, 1284], scale: 0.78, shadowRadius: 130 },
      { figure: TOTE, offset: [860, 1284], scale: 0.8, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'ready-to-spread-wings',
    title: 'Ready to Spread Wings',
    altText: 'A caterpillar cheers for a butterfly below a giant flower',
    occasion: INVITATIONS.graduation,
    tags: ['preschool'],
    isPremium: true,
    setting: GIANT_FLOWER,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Look how we’ve grown' },
    sample: { title: 'Preschool Graduation' },
    placements: [
      { figure: ZUCCHINI, offset: [250, 1286], scale: 1.05, shadowRadius: 190 },
      { figure: WISTERIA, offset: [700, 1190], scale: 1.15, rotation: 10 },
    ],
  },
]);
