import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { pink } = COLORS;

export const LOBSTER: FreeformSpecies = {
  name: 'lobster',
  color: '#e9573f',
  neckwearAnchor: { offset: [0, -164], scale: 1.15 },
  createBody: ({ color, expression }) => ({
    antennae: {
      line: '14,-296 26,-366 64,-404 100,-392',
      stroke: getShadowColor(color),
      width: 6,
      copies: [{}, { isFlipped: true }],
    },
    legs: {
      shape: [
        { tube: '40,-150,14 84,-146,12 104,-120,5' },
        { tube: '38,-128,14 72,-118,12 86,-92,5' },
        { tube: '34,-106,13 58,-92,11 66,-68,5' },
      ],
      fill: getShadowColor(color),
      copies: [{}, { isFlipped: true }],
    },
    tailFan: {
      shape: '0,-10! 22,36 0,58 -22,36',
      fill: getShadowColor(color, 0.5),
      shadowWidth: 5,
      offset: [0, -52],
      copies: [
        { rotation: -62, scale: 1.3 },
        { rotation: 62, scale: 1.3 },
        { rotation: -30, scale: 1.08 },
        { rotation: 30, scale: 1.08 },
        {},
      ],
    },
    segments: mapRange(4, (index): Part => ({
      shape: { center: [0, -62 - index * 28], radius: [34 + index * 7, 24] },
      fill: color,
      shadowWidth: 7,
      markings: {
        belly: {
          shape: { center: [2, -58 - index * 28], radius: [18 + index * 4, 16] },
          fill: '#fbc19a',
        },
      },
    })),
    claws: {
      shape: [
        { tube: '0,0,24 48,-6,20 76,-40,26' },
        '76,-30 40,-70 44,-128 72,-156! 84,-92! 116,-140! 130,-96 116,-50',
      ],
      fill: color,
      shadowWidth: 10,
      markings: { spots: { shape: { dots: '58,-92,5 68,-68,4 56,-114,3' }, fill: pink } },
      copies: [
        { offset: [52, -182], rotation: 4 },
        { offset: [-52, -182], rotation: -16, isFlipped: true },
      ],
    },
    head: {
      shape: '0,-310 50,-282 70,-214 52,-166 0,-154 -52,-166 -70,-214 -50,-282',
      fill: color,
      shadowWidth: 10,
      highlightWidth: 8,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 44, hasSclera: true, blushColor: pink }),
      offset: [3, -244],
      scale: 1.2,
    },
  }),
};
