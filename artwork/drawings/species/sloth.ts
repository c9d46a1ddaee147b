import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Transform } from '@/artwork/engine/core/geometry';

const { cream, ink } = COLORS;

/** It hangs from a branch that passes through the origin, so its body has positive y. */
export const SLOTH: FreeformSpecies = {
  name: 'sloth',
  color: '#b08d6e',
  hatAnchor: { offset: [168, 92], rotation: 22, scale: 0.8 },
  createBody: ({ color, expression }) => ({
    farLimbs: {
      shape: [{ tube: '-60,170,54 -58,80,40 -52,8,30' }, { tube: '60,160,50 70,80,38 66,8,30' }],
      fill: getShadowColor(color),
    },
    body: {
      shape: [
        '-150,150 -90,124 0,134 90,124 120,190 50,250 -50,256 -130,216',
        { tube: '-108,180,76 -122,80,48 -112,4,34' },
        { tube: '24,180,66 10,80,46 12,4,34' },
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        fur: {
          line: ['0,0 4,14', '12,-2 16,10'],
          stroke: getShadowColor(color, 1.3),
          width: 3,
          copies: createStaggeredGrid({
            origin: [-110, 166],
            spacing: [54, 38],
            columnCount: 3,
            rowCount: 2,
          }),
        },
      },
    },
    claws: {
      line: ['-10,4 -11,-10 -6,-20', '0,2 0,-12 5,-22', '10,4 11,-10 15,-18'],
      stroke: cream,
      width: 6.5,
      copies: [-112, -52, 12, 66].map((x): Transform => ({ offset: [x, 0] })),
    },
    head: {
      offset: [138, 162],
      rotation: 16,
      parts: {
        skull: { shape: { center: [0, 0], radius: [88, 78] }, fill: color, shadowWidth: 8 },
        mask: {
          shape: '0,-44 44,-50 72,-6 52,46 0,60 -52,46 -72,-6 -44,-50',
          fill: cream,
          markings: {
            eyePatches: {
              shape: { tube: '30,-6,34 54,4,28 78,20,18' },
              fill: '#94694e',
              copies: [{}, { isFlipped: true }],
            },
          },
        },
        face: {
          parts: createFace({
            expression,
            eyeDistance: 62,
            mouth: { offset: [0, 36], scale: 1.25 },
          }),
          offset: [0, -6],
        },
        nose: { shape: { center: [0, 12], radius: [13, 9] }, fill: ink },
      },
    },
  }),
};
