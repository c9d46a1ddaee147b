import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cocoa, ink, pink, teal, white, yellow } = COLORS;

export const KANGAROO: FreeformSpecies = {
  name: 'kangaroo',
  tags: ['joey'],
  color: '#d58f58',
  portraitSize: 290,
  hatAnchor: { offset: [30, -342], rotation: -4, scale: 0.72 },
  heldItemAnchor: { offset: [150, -250] },
  createBody: ({ color, expression }) => ({
    farLimbs: {
      shape: [
        { tube: '30,-80,50 34,-20,28' },
        { tube: '34,-14,26 116,-12,24' },
        { tube: '50,-212,30 110,-210,24 148,-246,24' },
      ],
      fill: getShadowColor(color, 0.7),
    },
    body: {
      shape: [
        '20,-270 62,-226 90,-130 70,-58 -10,-46 -66,-100 -36,-200',
        { tube: '-30,-92,76 -110,-36,44 -170,-22,26 -214,-44,10' },
      ],
      fill: color,
      shadowWidth: 11,
      markings: {
        belly: { shape: { center: [56, -116], radius: [44, 66] }, fill: '#fae3c2' },
        jersey: {
          shape: '-70,-172! -20,-250! 24,-232 62,-250! 110,-176! 20,-164',
          fill: teal,
          shadowWidth: 6,
        },
        trim: { line: '-70,-178 20,-170 110,-182', stroke: white, width: 6 },
        star: { shape: { center: [40, -204], radius: 16, tipCount: 5 }, fill: yellow },
      },
    },
    joey: {
      offset: [68, -128],
      rotation: 14,
      parts: {
        ears: {
          shape: '-6,-14! -26,-30 -26,-56! -8,-38',
          fill: color,
          copies: [{}, { isFlipped: true }],
        },
        skull: { shape: { center: [0, 0], radius: [27, 25] }, fill: color },
        features: { shape: { dots: '-10,-4,3.6 11,-4,3.6 1,6,4.4' }, fill: ink },
      },
    },
    pouch: {
      shape: '24,-118! 62,-108 98,-116! 86,-72 54,-56 28,-76',
      fill: '#f3cfa2',
      shadowWidth: 5,
    },
    nearLeg: {
      shape: [
        { center: [-22, -84], radius: [50, 56] },
        { tube: '-16,-60,44 -38,-18,28' },
        { tube: '-38,-13,27 62,-10,26' },
      ],
      fill: color,
      shadowWidth: 7,
      highlightWidth: 6,
    },
    nearArm: { shape: { tube: '-10,-216,29 -30,-176,24 0,-154,23' }, fill: color, shadowWidth: 4 },
    head: {
      offset: [32, -306],
      rotation: -4,
      parts: {
        ears: {
          shape: '-18,-40! -28,-96 -72,-136! -78,-84 -46,-30!',
          fill: color,
          markings: { lining: { shape: '-36,-46! -42,-86 -66,-114! -64,-78', fill: pink } },
          copies: [{}, { rotation: -6, isFlipped: true }],
        },
        skull: {
          shape: '0,-58 46,-42 64,-6 92,20 80,56 20,64 -40,46 -60,0 -44,-42',
          fill: color,
          shadowWidth: 6,
          markings: {
            snout: { shape: { center: [56, 44], radius: [46, 30] }, fill: '#fae3c2', edgeBlur: 3 },
          },
        },
        face: {
          parts: createFace({ expression, eyeDistance: 52, mouth: null, hasLashes: true }),
          offset: [2, -6],
          scale: 0.92,
        },
        muzzle: {
          parts: createMuzzle(expression, cocoa),
          offset: [62, 20],
          rotation: -6,
          scale: 1.1,
        },
      },
    },
  }),
};
