import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { cream } = COLORS;

const STRIPE_COLOR = '#4a2f36';
const TAIL = '-112,-130,24 -168,-134,23 -186,-190,23 -160,-236,24';

export const TIGER: FreeformSpecies = {
  name: 'tiger',
  color: '#f68d36',
  legs: { hipX: -86, shoulderX: 50, length: 92, thighWidth: 64, ankleWidth: 42 },
  hatAnchor: { offset: [68, -306], rotation: -6, scale: 0.85 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: {
      shape: { tube: TAIL },
      fill: color,
      shadowWidth: 5,
      markings: {
        rings: {
          line: '0,-16 0,16',
          stroke: STRIPE_COLOR,
          width: 11,
          copies: distributeAlong(TAIL, 5),
        },
      },
    },
    body: {
      shape: ['-128,-122 -84,-170 0,-170 80,-180 96,-116 52,-66 -20,-62 -100,-74', ...nearLegs],
      fill: color,
      shadowWidth: 12,
      markings: {
        chest: { shape: { center: [86, -130], radius: [30, 50] }, fill: cream, edgeBlur: 3 },
        stripes: {
          shape: [
            '-98,-176,20 -88,-144,14 -98,-114,2',
            '-58,-180,20 -50,-138,16 -58,-98,2',
            '-18,-180,20 -10,-138,16 -18,-100,2',
            '-128,-70,14 -88,-64,2',
            '-128,-42,13 -92,-38,2',
            '10,-68,14 48,-62,2',
            '10,-40,13 44,-36,2',
          ].map((tube) => ({ tube })),
          fill: STRIPE_COLOR,
        },
      },
    },
    head: {
      offset: [74, -230],
      rotation: -6,
      parts: {
        ears: {
          shape: { dots: '-66,-60,28 70,-60,27' },
          fill: color,
          markings: { lining: { shape: { dots: '-67,-61,15 71,-61,14' }, fill: cream } },
        },
        skull: {
          shape:
            '0,-78 64,-58 92,-10 108,16! 94,24! 100,40! 60,66 4,78 -56,66 -98,40! -92,24! -106,16! -90,-10 -62,-58',
          fill: color,
          shadowWidth: 7,
          markings: {
            ruff: {
              shape: '-110,26! -50,30 6,10 60,30 112,26! 70,80 -70,80',
              fill: cream,
              shadowWidth: 5,
            },
            stripes: {
              shape: [
                '0,-60,11 30,-56,2',
                '0,-40,10 22,-38,2',
                '100,-22,15 62,-14,2',
                '104,4,14 70,4,2',
              ].map((tube) => ({ tube })),
              fill: STRIPE_COLOR,
              offset: [3, 0],
              copies: [{}, { isFlipped: true }],
            },
          },
        },
        face: {
          parts: createFace({ expression, eyeDistance: 68, mouth: null }),
          offset: [5, -6],
          scale: 1.12,
        },
        muzzle: { parts: createMuzzle(expression, '#c9506a'), offset: [6, 22], scale: 1.25 },
      },
    },
  }),
};
