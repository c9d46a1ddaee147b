import type { Appearance } from '@/artwork/engine/characters/character';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { brown, cocoa, coral, cream } = COLORS;

const MANE_COLOR = '#c95c2e';

function createHead({ color, expression }: Appearance): Drawing {
  return {
    mane: {
      shape: { center: [2, -8], radius: [132, 122], lobeCount: 13, lobeDepth: 0.13 },
      fill: MANE_COLOR,
      shadowWidth: 14,
    },
    strands: {
      line: '0,-88 3,-96 1,-106',
      stroke: '#f29a4d',
      width: 3.5,
      offset: [2, -8],
      copies: mapRange(24, (index) => ({ rotation: index * 15 })),
    },
    ears: {
      shape: { dots: '-56,-64,23 62,-64,23' },
      fill: color,
      markings: { lining: { shape: { dots: '-57,-66,11 63,-66,11' }, fill: coral } },
    },
    head: {
      shape: '4,-62! 50,-68 78,-20 80,32 46,66 4,76 -40,66 -74,32 -72,-20 -44,-68',
      fill: color,
      shadowWidth: 8,
      markings: { bridge: { shape: '0,-18 16,-18 24,20! -6,20!', fill: '#eea548' } },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 70, mouth: null, browColor: brown }),
      offset: [7, -8],
      scale: 1.05,
    },
    whiskerPads: { shape: { dots: '-7,36,21 25,36,21 9,52,17' }, fill: cream },
    muzzle: { parts: createMuzzle(expression, cocoa), offset: [9, 20], scale: 1.25 },
  };
}

export const LION: FreeformSpecies = {
  name: 'lion',
  color: '#f8c060',
  portraitSize: 290,
  hatAnchor: { offset: [-2, -362], rotation: -6 },
  createBody: ({ color, expression }) => ({
    tail: { shape: { tube: '-70,-30,16 -140,-40,13 -160,-110,11' }, fill: color, shadowWidth: 4 },
    tuft: { shape: '-158,-98 -182,-124 -162,-168! -138,-128', fill: MANE_COLOR, shadowWidth: 5 },
    haunches: {
      shape: [
        { center: [62, -54], radius: [40, 50] },
        { center: [84, -14], radius: [36, 16] },
      ],
      fill: getShadowColor(color, 0.45),
      shadowWidth: 6,
      copies: [{}, { isFlipped: true }],
    },
    body: {
      shape: '0,-210 54,-170 70,-80 50,-14 0,-8 -50,-14 -70,-80 -54,-170',
      fill: color,
      shadowWidth: 12,
      markings: {
        chest: { shape: { center: [2, -90], radius: [32, 70] }, fill: cream, edgeBlur: 3 },
      },
    },
    forelegs: {
      shape: [{ tube: '40,-120,40 34,-20,38' }, { center: [35, -12], radius: [27, 16] }],
      fill: color,
      shadowWidth: 5,
      markings: { toes: { line: ['27,-10 27,4', '43,-10 43,4'], stroke: brown, width: 3 } },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      parts: createHead({ color, expression }),
      offset: [4, -248],
      rotation: -6,
      scale: 1.05,
    },
  }),
};
