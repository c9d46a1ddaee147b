import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  THRUM,
  VERBENA,
  WHORL,
  WICKLET,
  WISTERIA,
  YESENIA,
  ZUCCHINI,
} from '@/artwork/drawings/worlds/cloverPatch/characters';
import { GIANT_FLOWER } from '@/artwork/drawings/worlds/cloverPatch/giantFlower';
import { BERRY_CUPCAKE, TULIP_POT } from '@/artwork/drawings/worlds/cloverPatch/props';
import { SEED_PACKET } from '@/artwork/drawings/worlds/cloverPatch/seedPacket';
import { TALL_GRASS } from '@/artwork/drawings/worlds/cloverPatch/tallGrass';
import { VEGETABLE_BED } from '@/artwork/drawings/worlds/cloverPatch/vegetableBed';
import { CLOVER_PATCH } from '@/artwork/drawings/worlds/cloverPatch/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(CLOVER_PATCH, [
  {
    id: 'mom-helps-me-bloom',
    title: 'Mom Helps Me Bloom',
    altText: 'A girl waters a pot of tulips beside a ladybug below a giant flower',
    occasion: CARDS.mothersDay,
    tags: ['cochlear implant'],
    setting: GIANT_FLOWER,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Happy Mother’s Day', footer: 'You help me bloom' },
    placements: [
      { figure: TULIP_POT, offset: [630, 1284], shadowRadius: 70 },
      { figure: YESENIA, offset: [200, 1286], scale: 1.4, shadowRadius: 110 },
      { figure: VERBENA, offset: [860, 1288], scale: 0.62, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'hap-bee-birthday-buzz',
    title: 'Hap-Bee Birthday Buzz',
    altText: 'A bumblebee and a firefly hover around a giant cupcake on a vegetable bed',
    occasion: CARDS.childBirthday,
    setting: VEGETABLE_BED,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Hap-Bee Birthday!', footer: 'You’re the bee’s knees' },
    placements: [
      { figure: BERRY_CUPCAKE, offset: [510, 808], scale: 1.5, shadowRadius: 130 },
      { figure: THRUM, offset: [230, 610], scale: 1.05 },
      { figure: WICKLET, offset: [790, 590], isFlipped: true },
    ],
  },
  {
    id: 'bugs-and-kisses-thanks',
    title: 'Bugs and Kisses Thanks',
    altText: 'A snail and a butterfly surround an arched picture frame on a seed packet',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: SEED_PACKET,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Thank You', footer: 'Bugs and kisses' },
    placements: [
      {
        box: { x: 240, y: 440, width: 520, height: 550 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: THRUM, offset: [510, 970], scale: 1.35 }],
      },
      { figure: WHORL, offset: [220, 1034], scale: 0.7 },
      { figure: WISTERIA, offset: [770, 620], scale: 0.56, rotation: 16 },
    ],
  },
  {
    id: 'seeds-a-teacher-sows',
    title: 'Seeds a Teacher Sows',
    altText: 'A caterpillar brings a pot of flowers through the tall grass',
    occasion: CARDS.teacher,
    isPremium: true,
    setting: TALL_GRASS,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Thank You, Teacher', footer: 'You helped me grow, inch by inch' },
    placements: [
      { figure: TULIP_POT, offset: [730, 1278], scale: 1.3, shadowRadius: 100 },
      { figure: ZUCCHINI, offset: [340, 1280], scale: 1.25, shadowRadius: 220 },
    ],
  },
]);
