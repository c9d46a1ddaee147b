import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { white } = COLORS;

export const SEA_LION: FreeformSpecies = {
  name: 'sea lion',
  tags: ['seal'],
  color: '#8794b5',
  hatAnchor: { offset: [128, -302] },
  neckwearAnchor: { offset: [42, -184], rotation: 4 },
  createBody: ({ color, expression }) => ({
    farFlipper: {
      shape: '84,-140! 140,-146 190,-184! 176,-126 96,-88!',
      fill: getShadowColor(color),
    },
    tailFlippers: {
      shape: ['-136,-60! -186,-80 -204,-126! -156,-112', '-140,-60! -146,-110 -120,-146! -112,-96'],
      fill: getShadowColor(color, 0.6),
      outset: 3,
    },
    body: {
      shape: '0,-240! 84,-240! 100,-160 110,-80 66,-10 -30,-2 -112,-20 -148,-76! -84,-76 -24,-128',
      fill: color,
      shadowWidth: 14,
      markings: {
        chest: { shape: { center: [84, -90], radius: [42, 84] }, fill: '#cdd5e6', edgeBlur: 6 },
        spots: {
          shape: { dots: '-60,-68,6 -38,-86,5 -36,-58,4 -84,-52,4' },
          fill: getShadowColor(color),
        },
      },
    },
    nearFlipper: {
      shape: '0,-96! 40,-84 52,-32 92,2! 30,0 0,-36',
      fill: getShadowColor(color, 0.6),
      shadowWidth: 5,
    },
    head: {
      offset: [42, -256],
      rotation: -20,
      parts: {
        earFlap: { shape: { tube: '-60,-10,14 -76,2,9' }, fill: getShadowColor(color) },
        skull: {
          shape: '-66,0 -44,-50 10,-60 56,-34 96,-6 94,30 40,56 -36,50',
          fill: color,
          highlightWidth: 9,
        },
        face: {
          parts: createFace({ expression, eyeDistance: 50, mouth: null }),
          offset: [-4, -16],
        },
        snout: { shape: { center: [66, 20], radius: [37, 28] }, fill: '#dfe4ef' },
        muzzle: { parts: createMuzzle(expression), offset: [74, 0], scale: 1.15 },
        whiskers: {
          line: ['44,20 8,30', '46,28 16,46', '96,16 130,18', '94,26 124,38'],
          stroke: white,
          width: 2.4,
        },
      },
    },
  }),
};
