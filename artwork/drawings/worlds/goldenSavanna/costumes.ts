import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, coral, cream, forest, sky, slate, white, yellow } = COLORS;

/** In head coordinates. The second subpath of `scarf` is the opening for the face. */
export const RANGER_HIJAB: Drawing = {
  underscarf: { shape: '-66,-14! -50,-60 4,-74 58,-60 72,-16! 4,-36', fill: cream },
  scarf: {
    shape:
      'M0 -92C62 -92 98 -48 98 12C98 48 80 72 56 84L66 102C44 116 14 128 -10 140C-34 126 -56 112 -72 96L-56 82C-82 70 -98 48 -98 12C-98 -48 -62 -92 0 -92ZM4 -52C-36 -50 -66 -22 -66 16C-66 52 -32 72 4 72C42 72 72 50 72 14C72 -22 44 -50 4 -52Z',
    fill: '#d9605a',
    shadowWidth: 5,
    markings: {
      folds: {
        line: ['-56,80 -6,92 50,76 84,36', '-40,104 -6,114 50,92'],
        stroke: '#f0968a',
        width: 3.5,
      },
    },
  },
};

export const RANGER_HAT: Drawing = {
  crown: {
    shape: '-62,10! -50,-36 0,-46 50,-36 62,10!',
    fill: '#d9b877',
    shadowWidth: 8,
    markings: { band: { line: '-64,-4 0,-8 64,-4', stroke: forest, width: 14 } },
  },
  brim: {
    shape: { tube: '-116,18,11 -60,12,20 0,8,20 60,12,20 116,18,11' },
    fill: '#e6c98c',
    shadowWidth: 5,
  },
};

export const RANGER_UNIFORM: Outfit = {
  sleeveColor: '#6f9460',
  trouserColor: '#8a6a48',
  shoeColor: cocoa,
  torso: {
    tunic: {
      shape: '-32,-198 32,-198 56,-140 66,-62! 0,-54 -66,-62! -56,-140',
      fill: '#6f9460',
      shadowWidth: 9,
      markings: { belt: { line: '-64,-96 0,-90 64,-96', stroke: cocoa, width: 11 } },
    },
    buckle: { shape: { center: [3, -90], radius: 8 }, fill: yellow },
    badge: { shape: { center: [32, -118], radius: 11, tipCount: 5 }, fill: yellow, outset: 1 },
  },
};

export const RANGER_BINOCULARS: Drawing = {
  barrels: {
    shape: '-9,-58! 9,-58! 17,-10! -17,-10!',
    fill: slate,
    outset: 3,
    copies: [{ offset: [-6, -6] }, { offset: [32, -6] }],
  },
  bridge: { line: '0,-42 28,-42', stroke: slate, width: 12 },
  lenses: {
    shape: [
      { center: [-6, -16], radius: [14, 8] },
      { center: [32, -16], radius: [14, 8] },
    ],
    fill: sky,
  },
};

export const TRUNK_BALLOON: Drawing = {
  string: { line: '0,10 -5,-30 0,-70', stroke: cocoa, width: 3 },
  balloon: {
    shape: ['0,-70! -46,-124 -34,-180 34,-180 46,-124', '-8,-60! 0,-76! 8,-60!'],
    fill: coral,
    shadowWidth: 10,
  },
  glint: { line: '12,-172 25,-162 30,-146', stroke: white, width: 6, opacity: 0.6 },
};
