import { createBlush, createEye, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cream, pink, rose } = COLORS;

export const BLACK_CAT: FreeformSpecies = {
  name: 'black cat',
  tags: ['cat', 'kitty'],
  color: '#413a56',
  portraitSize: 300,
  neckwearAnchor: { offset: [72, -150], scale: 0.95 },
  legs: { hipX: -84, shoulderX: 50, length: 92, thighWidth: 58, ankleWidth: 32 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: {
      shape: { tube: '-100,-130,28 -152,-180,30 -138,-256,32 -156,-306,30 -190,-300,24' },
      fill: color,
      highlightWidth: 7,
      markings: { tip: { shape: { center: [-194, -300], radius: 28 }, fill: cream } },
    },
    body: {
      shape: ['-120,-112 -88,-172 -20,-182 60,-170 92,-120 60,-66 -20,-66 -92,-66', ...nearLegs],
      fill: color,
      shadowWidth: 10,
      highlightWidth: 8,
      markings: {
        bib: {
          shape: { center: [72, -130], radius: [30, 42], lobeCount: 8, lobeDepth: 0.16 },
          fill: cream,
        },
      },
    },
    ears: {
      shape: '-86,-16! -94,-72 -82,-114! -46,-94 -20,-62!',
      fill: color,
      highlightWidth: 4,
      markings: { lining: { shape: '-76,-44! -76,-92! -42,-64!', fill: pink } },
      offset: [68, -232],
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape:
        '0,-74 66,-58 94,-6 110,18! 94,24! 98,40! 56,68 0,76 -56,68 -98,40! -94,24! -110,18! -94,-6 -66,-58',
      offset: [68, -232],
      fill: color,
      highlightWidth: 8,
      markings: {
        muzzle: { shape: { center: [4, 42], radius: [36, 28] }, fill: '#d9d0e6' },
        irises: { shape: { dots: '-37,-2,23 45,-2,23' }, fill: '#d8e873' },
      },
    },
    face: {
      offset: [72, -234],
      parts: {
        cheeks: [
          createBlush({ center: [-60, 36], color: '#c76c8e' }),
          createBlush({ center: [58, 36], color: '#c76c8e' }),
        ],
        pupils: {
          parts: createEye({ expression }),
          copies: [
            { offset: [-39, 0], scale: 1.9 },
            { offset: [39, 0], scale: 1.9 },
          ],
        },
      },
    },
    whiskers: {
      line: ['62,30 126,20', '62,42 122,52'],
      stroke: '#b9aed0',
      width: 2.5,
      offset: [70, -232],
      copies: [{}, { isFlipped: true }],
    },
    muzzle: { parts: createMuzzle(expression, rose), offset: [72, -206] },
  }),
};
