import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { brown, pink, rose, tan, white } = COLORS;

export const RABBIT: BipedSpecies = {
  name: 'rabbit',
  tags: ['bunny'],
  color: '#f4dcc0',
  proportions: { width: 0.88, height: 0.92, limbWidth: 0.85 },
  hatAnchor: { offset: [0, -58] },
  createTail: () => ({
    tail: {
      shape: { center: [-78, -84], radius: 26, lobeCount: 8, lobeDepth: 0.14 },
      fill: white,
      shadowWidth: 7,
    },
  }),
  createHead: ({ color, expression }) => ({
    leftEar: {
      shape: '-50,-46! -72,-120 -54,-198 -18,-150 -12,-60!',
      fill: color,
      shadowWidth: 7,
      markings: { lining: { shape: '-34,-66! -54,-122 -48,-174! -30,-130', fill: pink } },
    },
    rightEar: {
      shape: '10,-60! 18,-130 52,-168 70,-130 48,-48!',
      fill: color,
      shadowWidth: 7,
      markings: { lining: { shape: '28,-66! 34,-118 52,-144! 52,-108', fill: pink } },
    },
    rightEarTip: {
      shape: '38,-162! 84,-166 122,-128 126,-92! 84,-110',
      fill: color,
      shadowWidth: 7,
    },
    head: {
      shape: '0,-74 52,-54 74,-6 88,34 58,68 4,76 -54,68 -84,34 -72,-6 -52,-54',
      fill: color,
      shadowWidth: 12,
      markings: {
        snout: { shape: { center: [10, 44], radius: [32, 24] }, fill: white, edgeBlur: 5 },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 70,
        mouth: null,
        hasLashes: true,
        browColor: tan,
      }),
      offset: [8, 8],
    },
    muzzle: { parts: createMuzzle(expression, rose), offset: [10, 26], scale: 0.85 },
    whiskers: {
      line: ['-70,38 -102,34', '-68,47 -98,54', '80,36 108,30', '78,45 106,50'],
      stroke: brown,
      width: 1.8,
    },
  }),
};
