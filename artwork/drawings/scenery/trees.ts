import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';

const { plum } = COLORS;

// A tree's origin is the base of its trunk.

const PALM_FRONDS: Transform[] = [
  { rotation: -58 },
  { rotation: 44, isFlipped: true },
  { rotation: -14 },
  { rotation: 2, isFlipped: true },
  { rotation: 32 },
  { rotation: -42, isFlipped: true },
];

export function createPalm({ color, trunkColor }: { color: string; trunkColor: string }): Drawing {
  return {
    trunk: {
      shape: { tube: '0,0,40 10,-200,30 56,-400,20' },
      fill: trunkColor,
      shadowWidth: 7,
      markings: {
        rings: {
          line: mapRange(13, (index) => `-30,${-index * 30} 90,${-index * 30 - 22}`),
          stroke: getShadowColor(trunkColor),
          width: 3,
        },
      },
    },
    fronds: PALM_FRONDS.map((transform, index) => ({
      parts: {
        blade: {
          shape:
            '0,0! 56,-46 124,-36 166,26! 134,6! 128,-10! 118,2! 92,-4! 88,-20! 78,-4! 54,-2! 52,-16! 42,0!',
          fill: index % 3 ? color : getHighlightColor(color, 0.18),
          shadowWidth: 7,
        },
        midrib: { line: '8,-6 64,-32 140,-10', stroke: getHighlightColor(color, 0.35), width: 2 },
      },
      offset: [56, -400],
      ...transform,
    })),
    coconuts: { shape: { dots: '46,-392,13 68,-388,12' }, fill: getShadowColor(trunkColor) },
  };
}

export const FIR_TREE: Shape =
  '0,-290! 46,-200! 24,-200! 72,-110! 42,-110! 96,0! -96,0! -42,-110! -72,-110! -24,-200! -46,-200!';

const BIRCH_SPINE = '0,0,66 12,-540,52 -6,-1170,44';

export const BIRCH_TRUNK: Drawing = {
  trunk: {
    shape: { tube: BIRCH_SPINE },
    fill: '#e9d5b5',
    shadowWidth: 12,
    markings: {
      barkMarks: distributeAlong(BIRCH_SPINE, 16).map(({ offset }, index) => ({
        line: `${index % 2 ? 40 : -40},0 ${(index % 3) * 5},3`,
        stroke: '#8b6a55',
        width: 4 + (index % 3),
        offset,
      })),
    },
  },
};

export const BLOSSOM_TREE: Drawing = {
  crown: { shape: '0,-130! 30,-50 0,-16 -30,-50', fill: '#f6b1c6', shadowWidth: 10 },
  trunk: { line: ['0,0 0,-70', '0,-36 12,-52'], stroke: plum, width: 4 },
};
