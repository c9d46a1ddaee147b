import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, cream, pink, rose } = COLORS;

export const BALLERINA_MOUSE: BipedSpecies = {
  name: 'mouse',
  tags: ['ballerina', 'ballet', 'dance'],
  color: '#c79c80',
  pawColor: pink,
  proportions: { width: 0.78, height: 0.96, limbWidth: 0.66 },
  hatAnchor: { offset: [2, -56], scale: 0.8 },
  createTail: () => ({
    tail: {
      shape: { tube: '-30,-80,10 -110,-56,9 -158,-88,8 -146,-130,6 -122,-116,4' },
      fill: '#ee9aa4',
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: { center: [-80, -66], radius: 56 },
      fill: color,
      shadowWidth: 6,
      markings: {
        lining: { shape: { center: [-78, -62], radius: 39 }, fill: pink, shadowWidth: 8 },
      },
      copies: [{}, { isFlipped: true, rotation: 4 }],
    },
    head: {
      shape: '0,-60 58,-40 84,18 52,62 6,78 -46,62 -80,18 -56,-40',
      fill: color,
      shadowWidth: 7,
      markings: {
        muzzle: { shape: { center: [6, 58], radius: [48, 36] }, fill: cream, edgeBlur: 3 },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 64, mouth: null, hasLashes: true }),
      offset: [5, 6],
    },
    whiskers: {
      line: ['56,40 108,32', '56,48 104,56'],
      stroke: cocoa,
      width: 2,
      copies: [{}, { isFlipped: true, offset: [10, 0] }],
    },
    muzzle: { parts: createMuzzle(expression, rose), offset: [6, 32], scale: 0.95 },
  }),
};
