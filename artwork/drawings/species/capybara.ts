import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';

const { cocoa, ink } = COLORS;

export const CAPYBARA: FreeformSpecies = {
  name: 'capybara',
  color: '#c08a55',
  portraitSize: 290,
  legs: {
    hipX: -100,
    shoulderX: 36,
    length: 66,
    thighWidth: 56,
    ankleWidth: 30,
    hoofColor: '#6f4838',
  },
  hatAnchor: { offset: [88, -280], rotation: 4 },
  createBody: ({ color, expression, nearLegs }) => ({
    farEar: { shape: { center: [52, -284], radius: [13, 17] }, fill: '#6f4838' },
    body: {
      shape: [
        '-160,-110 -124,-192 -40,-212 20,-230 80,-170 72,-84 10,-44 -116,-48',
        '6,-240 50,-282 130,-276 190,-252 202,-196 176,-160 100,-150 20,-170',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 15,
      highlightWidth: 8,
      markings: {
        snout: { shape: { center: [196, -210], radius: [48, 70] }, fill: '#8c6046', edgeBlur: 3 },
        fur: {
          line: ['0,0 -14,6', '4,10 -8,16'],
          stroke: getShadowColor(color, 1.3),
          width: 3,
          copies: createStaggeredGrid({
            origin: [-104, -170],
            spacing: [52, 36],
            columnCount: 3,
            rowCount: 3,
          }),
        },
      },
    },
    nearEar: {
      shape: { center: [22, -270], radius: [17, 20] },
      fill: '#8c6046',
      markings: { lining: { shape: { center: [24, -268], radius: [8, 11] }, fill: cocoa } },
    },
    muzzle: {
      line: ['174,-234 184,-228', '188,-212 184,-190 166,-182 148,-190'],
      stroke: ink,
      width: 4,
    },
    cheek: createBlush({ center: [88, -202], radius: 19 }),
    face: { parts: createEye({ expression }), offset: [104, -238], scale: 1.25 },
  }),
};
