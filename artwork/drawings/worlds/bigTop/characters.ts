import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { WAND } from '@/artwork/drawings/accessories/heldItems';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createOveralls } from '@/artwork/drawings/accessories/outfits';
import { ANTEATER } from '@/artwork/drawings/species/anteater';
import { CAMEL } from '@/artwork/drawings/species/camel';
import { createChild, type HairStyle } from '@/artwork/drawings/species/child';
import { CHINCHILLA } from '@/artwork/drawings/species/chinchilla';
import { COCKATOO } from '@/artwork/drawings/species/cockatoo';
import { LEMUR } from '@/artwork/drawings/species/lemur';
import { MOOSE } from '@/artwork/drawings/species/moose';
import { PORCUPINE } from '@/artwork/drawings/species/porcupine';
import { SEA_LION } from '@/artwork/drawings/species/seaLion';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  ACCORDION,
  createBraidedJacket,
  createHarlequinSuit,
  createPlumedCap,
  createRuff,
  createShowHat,
  DRUM_MALLET,
  JUGGLING_BALLS,
  MAGICIAN_SUIT,
  MARCHING_DRUM,
  MICROPHONE,
  SAXOPHONE,
  STAR_BALL,
} from './costumes';

const { brown, butter, cream, plum, red, rose, teal, white, yellow } = COLORS;

const GINGER_PIGTAILS: HairStyle = {
  back: [
    { center: [0, -12], radius: [86, 74] },
    '-76,-36! -118,-46 -142,0 -132,52! -102,24 -88,-6',
    '76,-36! 118,-52 144,-22 148,22! 108,10 90,-10',
  ],
  fringe: '-82,10! -70,-54 0,-84 70,-54 82,10! 50,-22 6,-48! -44,-22',
};

const BOWL_CUT: HairStyle = {
  back: [{ center: [0, -16], radius: [85, 72] }],
  fringe: '-82,6! -72,-56 0,-88 72,-56 82,6! 64,-26! 30,-26! 22,-42! 14,-26! -62,-26!',
};

export const TADAH: FreeformCharacter = {
  name: 'Tadah',
  species: SEA_LION,
  expression: 'joy',
  hat: { ball: { parts: STAR_BALL, offset: [0, -34] } },
  neckwear: createRuff(red),
};

export const TASSEL: FreeformCharacter = {
  name: 'Tassel',
  species: CAMEL,
  expression: 'calm',
  isForelegRaised: true,
  hat: createPlumedCap(teal),
  neckwear: createRuff(rose),
};

export const ZANDRO: BipedCharacter = {
  name: 'Zandro',
  species: LEMUR,
  expression: 'joy',
  pose: 'skip',
  outfit: createHarlequinSuit({ color: plum, diamondColor: yellow }),
  heldItem: JUGGLING_BALLS,
};

export const UMPAH: BipedCharacter = {
  name: 'Umpah',
  species: MOOSE,
  expression: 'laugh',
  pose: 'offer',
  outfit: createBraidedJacket({ color: teal, trouserColor: cream }),
  heldItem: SAXOPHONE,
};

export const TIMPANI: BipedCharacter = {
  name: 'Timpani',
  species: PORCUPINE,
  expression: 'laugh',
  pose: 'wave',
  outfit: createBraidedJacket({ color: '#3f7fc4', trouserColor: cream }),
  hat: createPlumedCap('#3f7fc4'),
  neckwear: MARCHING_DRUM,
  heldItem: DRUM_MALLET,
};

export const VIBRATO: FreeformCharacter = {
  name: 'Vibrato',
  species: COCKATOO,
  expression: 'joy',
  neckwear: createBowTie(teal),
  heldItem: MICROPHONE,
};

export const VELVETTO: BipedCharacter = {
  name: 'Velvetto',
  species: CHINCHILLA,
  expression: 'wink',
  pose: 'wave',
  outfit: MAGICIAN_SUIT,
  hat: createShowHat(rose),
  heldItem: { wand: { parts: WAND, rotation: 14 } },
};

export const WHEEZLE: BipedCharacter = {
  name: 'Wheezle',
  species: ANTEATER,
  expression: 'smile',
  pose: 'offer',
  outfit: createOveralls({ color: teal, shirtColor: yellow }),
  hat: createPartyHat(red),
  neckwear: ACCORDION,
};

export const WINIFRED: BipedCharacter = {
  name: 'Winifred',
  species: createChild({
    skinColor: '#fbd9c0',
    hairColor: '#dd6f2e',
    hairStyle: GINGER_PIGTAILS,
    hasLashes: true,
    features: {
      freckles: {
        shape: { dots: '-44,30,2 -34,34,2 -42,39,2 46,34,2 56,30,2 54,39,2' },
        fill: '#c4703f',
      },
      hairTies: { shape: { dots: '-85,-30,10 86,-32,10' }, fill: teal },
    },
  }),
  expression: 'joy',
  pose: 'handOnHip',
  outfit: { ...createBraidedJacket({ color: red, trouserColor: white }), gloveColor: white },
  hat: createShowHat(red),
  heldItem: {
    baton: { line: '-14,26 50,-70', stroke: '#3d3a5e', width: 7 },
    knob: { shape: { center: [52, -74], radius: 12 }, fill: yellow, shadowWidth: 3 },
  },
};

export const YICHEN: BipedCharacter = {
  name: 'Yichen',
  species: createChild({ skinColor: '#f3cba0', hairColor: '#262230', hairStyle: BOWL_CUT }),
  expression: 'joy',
  pose: 'skip',
  outfit: createHarlequinSuit({ color: teal, diamondColor: butter }),
  heldItem: {
    parasol: {
      rotation: 14,
      parts: {
        shaft: { line: '0,18 0,-168', stroke: brown, width: 5 },
        canopy: {
          shape:
            '-78,-112! -48,-150 0,-162 48,-150 78,-112! 52,-118 26,-110! 0,-118 -26,-110! -52,-118',
          fill: red,
          markings: {
            panel: { shape: '0,-164! 20,-140 26,-106! -26,-106! -20,-140', fill: yellow },
          },
        },
      },
    },
  },
};
