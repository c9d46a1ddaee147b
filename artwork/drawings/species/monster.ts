import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { coral, pink, teal, white, yellow } = COLORS;

const FUR_OUTLINE = '-60,-52 -104,-120 -74,-216 0,-250 74,-216 104,-120 60,-52';

export const MONSTER: FreeformSpecies = {
  name: 'monster',
  tags: ['alien'],
  portraitSize: 330,
  color: '#f59ac0',
  hatAnchor: { offset: [0, -250], scale: 0.6 },
  heldItemAnchor: { offset: [156, -216] },
  createBody: ({ color, expression }) => ({
    legs: { line: ['-38,-60 -42,-12', '38,-60 46,-12'], stroke: yellow, width: 20 },
    sockStripes: { line: ['-48,-34 -32,-34', '35,-34 51,-34'], stroke: coral, width: 6 },
    shoes: { shape: ['-82,0! -54,-26 -26,0!', '30,0! 58,-26 88,0!'], fill: teal, shadowWidth: 5 },
    fur: distributeAlong(FUR_OUTLINE, 18).map(({ offset, fraction }) => ({
      shape: { center: offset, radius: 16 },
      fill: getShadowColor(color, Math.max(0, 0.9 - fraction * 1.9)),
    })),
    body: {
      shape: [
        '0,-250 74,-216 104,-120 66,-52 0,-40 -66,-52 -104,-120 -74,-216',
        { tube: '-30,-230,20 -40,-276,14 -60,-306,14' },
        { tube: '30,-230,20 40,-290,14 58,-326,14' },
        { tube: '86,-150,34 134,-170,28 154,-212,28' },
        { tube: '-86,-150,34 -134,-160,28 -158,-196,28' },
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        belly: { shape: { center: [6, -76], radius: [54, 36] }, fill: pink, edgeBlur: 5 },
        tufts: {
          line: ['-20,-222 -22,-210', '0,-226 0,-212', '20,-222 22,-210'],
          stroke: getShadowColor(color),
          width: 3,
        },
      },
    },
    eyeSockets: { shape: { dots: '-62,-314,30 60,-334,35' }, fill: color },
    face: {
      offset: [0, -240],
      parts: {
        leftEye: {
          parts: createEye({ expression, hasSclera: true }),
          offset: [-58, -73],
          scale: 1.6,
        },
        rightEye: {
          parts: createEye({ expression, side: 'right', hasSclera: true }),
          offset: [64, -93],
          scale: 1.9,
        },
      },
    },
    leftCheek: createBlush({ center: [-58, -172] }),
    rightCheek: createBlush({ center: [66, -174] }),
    mouth: { parts: createMouth('joy'), offset: [4, -178], scale: 2.3 },
    teeth: {
      shape: { x: -13, y: -181, width: 16, height: 15, cornerRadius: 4 },
      fill: white,
      copies: [{}, { offset: [18, 0] }],
    },
  }),
};
