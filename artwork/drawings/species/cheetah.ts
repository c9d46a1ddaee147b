import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { cocoa, cream } = COLORS;

const TAIL = '-100,-150,20 -156,-140,19 -190,-184,20 -172,-240,22';

export const CHEETAH: FreeformSpecies = {
  name: 'cheetah',
  tags: ['leopard'],
  color: '#f3b758',
  legs: { hipX: -80, shoulderX: 52, length: 116, thighWidth: 50, ankleWidth: 29 },
  hatAnchor: { offset: [86, -318], rotation: 4, scale: 0.8 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: {
      shape: { tube: TAIL },
      fill: color,
      shadowWidth: 4,
      markings: {
        rings: {
          line: '0,-16 0,16',
          stroke: cocoa,
          width: 8,
          copies: distributeAlong(TAIL, 8).slice(3),
        },
      },
    },
    body: {
      shape: [
        '-116,-142 -74,-178 0,-172 44,-210 96,-200 92,-130 50,-88 -20,-98 -90,-100',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        chest: { shape: { center: [90, -150], radius: [28, 56] }, fill: cream, edgeBlur: 3 },
        spots: {
          shape: {
            dots: '-92,-150,7 -66,-162,6 -68,-132,8 -40,-150,7 -14,-160,5 -12,-130,8 -40,-116,5 16,-150,7 40,-168,5 42,-130,7 16,-112,5 -94,-112,6 -82,-84,6 -96,-58,5 -92,-32,4 46,-92,6 36,-64,5 42,-36,4',
          },
          fill: cocoa,
        },
      },
    },
    head: {
      offset: [82, -252],
      rotation: 4,
      parts: {
        ears: {
          shape: { dots: '-60,-52,24 62,-52,23' },
          fill: color,
          markings: { lining: { shape: { dots: '-61,-53,13 63,-53,12' }, fill: cocoa } },
        },
        skull: {
          shape: '0,-70 60,-50 84,8 58,54 4,70 -54,54 -82,8 -58,-50',
          fill: color,
          shadowWidth: 7,
          markings: {
            muzzle: { shape: { center: [6, 44], radius: [38, 30] }, fill: cream },
            spots: {
              shape: {
                dots: '-16,-48,5 6,-38,4 26,-50,5 -38,-38,4 48,-34,4 -66,-6,5 -70,14,3 72,-6,4',
              },
              fill: cocoa,
            },
          },
        },
        tearMarks: { line: ['-24,0 -20,18 -28,40', '36,0 32,18 40,40'], stroke: cocoa, width: 4 },
        face: {
          parts: createFace({ expression, eyeDistance: 64, mouth: null }),
          offset: [6, -6],
          scale: 1.08,
        },
        muzzle: { parts: createMuzzle(expression), offset: [6, 24], scale: 1.05 },
      },
    },
  }),
};
