import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { cocoa, cream, pink, tan } = COLORS;

const HORN = '18,-44,19 34,-92,15 26,-134,10 36,-162,3';

export const GAZELLE: FreeformSpecies = {
  name: 'gazelle',
  tags: ['antelope'],
  color: '#dc9556',
  legs: { hipX: -66, shoulderX: 42, length: 136, thighWidth: 40, ankleWidth: 18, hoofColor: cocoa },
  neckwearAnchor: { offset: [58, -216], rotation: 12, scale: 0.68 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { shape: '-88,-172! -118,-184 -128,-216! -96,-202', fill: cocoa },
    body: {
      shape: [
        '-100,-156 -62,-192 4,-188 34,-216 44,-280 88,-276 84,-206 76,-146 36,-108 -60,-112',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 8,
      markings: {
        belly: {
          shape: [
            { center: [-14, -102], radius: [46, 22] },
            { center: [88, -190], radius: [20, 60] },
          ],
          fill: cream,
        },
        flankStripe: { shape: { tube: '-76,-152,4 -20,-140,13 44,-136,4' }, fill: '#a05f3c' },
      },
    },
    head: {
      offset: [72, -300],
      rotation: 6,
      parts: {
        horns: {
          shape: { tube: HORN },
          fill: cocoa,
          markings: {
            rings: { line: '0,-12 0,12', stroke: tan, width: 3, copies: distributeAlong(HORN, 7) },
          },
          copies: [{}, { isFlipped: true }],
        },
        ears: {
          shape: '42,-20! 70,-56 116,-58! 92,-20',
          fill: color,
          markings: { lining: { shape: '56,-26! 76,-46 102,-50! 84,-28', fill: pink } },
          copies: [{}, { isFlipped: true }],
        },
        skull: {
          shape: '0,-58 48,-42 62,0 40,44 6,66 -32,44 -60,0 -46,-42',
          fill: color,
          shadowWidth: 6,
          markings: {
            blazes: {
              shape: [
                { tube: '-24,-12,34 -12,36,18' },
                { tube: '30,-12,34 22,36,18' },
                { center: [5, 52], radius: [28, 22] },
              ],
              fill: cream,
            },
          },
        },
        face: {
          parts: createFace({ expression, eyeDistance: 54, hasLashes: true, mouth: null }),
          offset: [3, -8],
          scale: 0.98,
        },
        muzzle: { parts: createMuzzle(expression), offset: [5, 34], scale: 0.8 },
      },
    },
  }),
};
