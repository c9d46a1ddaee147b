import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { getItem } from '@/artwork/engine/core/random';

const { brown, butter, cocoa, orange, pink, rose, tan, teal, white, yellow } = COLORS;

export const LLAMA: FreeformSpecies = {
  name: 'llama',
  tags: ['alpaca'],
  color: '#fbe9d0',
  portraitSize: 250,
  legs: { hipX: -84, shoulderX: 42, length: 104, thighWidth: 54, ankleWidth: 28, hoofColor: brown },
  createBody: ({ color, expression, nearLegs }) => ({
    ears: {
      shape: '-42,-30! -56,-72 -40,-112! -20,-76 -16,-40!',
      fill: color,
      shadowWidth: 4,
      markings: { lining: { shape: '-34,-44! -42,-72 -38,-92! -28,-70', fill: pink } },
      offset: [58, -350],
      copies: [{}, { isFlipped: true }],
    },
    body: {
      shape: [
        { center: [-22, -138], radius: [116, 70], lobeCount: 14, lobeDepth: 0.08 },
        { center: [54, -236], radius: [50, 124], lobeCount: 14, lobeDepth: 0.1 },
        { center: [-140, -174], radius: 26, lobeCount: 6, lobeDepth: 0.18 },
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 12,
    },
    tassels: {
      shape: '0,-6! 9,18! -9,18!',
      fill: orange,
      outset: 2,
      copies: distributeAlong('-92,-116 4,-116', 4),
    },
    blanket: {
      shape: '-92,-198! -44,-210 2,-204! 4,-118! -92,-118!',
      fill: rose,
      outset: 2,
      markings: {
        stripes: { line: ['-96,-182 8,-182', '-96,-128 8,-128'], stroke: teal, width: 13 },
        zigzag: {
          line: '-92,-148! -76,-164! -60,-148! -44,-164! -28,-148! -12,-164! 4,-148!',
          stroke: butter,
          width: 6,
        },
      },
    },
    pompoms: distributeAlong('2,-256 54,-232 106,-256', 5).map(({ offset }, index) => ({
      shape: { center: offset, radius: 12 },
      fill: getItem([teal, yellow, rose], index),
    })),
    head: { shape: { center: [60, -342], radius: [68, 58] }, fill: color, shadowWidth: 6 },
    topknot: {
      shape: { center: [58, -394], radius: [46, 25], lobeCount: 8, lobeDepth: 0.2 },
      fill: white,
      shadowWidth: 5,
    },
    snout: { shape: { center: [66, -318], radius: [27, 27] }, fill: tan },
    face: {
      parts: createFace({ expression, eyeDistance: 70, mouth: null, hasLashes: true }),
      offset: [64, -350],
      scale: 0.92,
    },
    muzzle: { parts: createMuzzle(expression, cocoa), offset: [66, -330], scale: 0.85 },
  }),
};
