import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cocoa, cream, orange } = COLORS;

export const FOX: BipedSpecies = {
  name: 'fox',
  color: orange,
  pawColor: cocoa,
  proportions: { width: 0.9, height: 1, limbWidth: 0.9 },
  hatAnchor: { offset: [4, -68], rotation: 4 },
  createTail: ({ color }) => ({
    tail: {
      shape: '-30,-70! -110,-52 -172,-104 -168,-206! -132,-170 -92,-140 -40,-112!',
      fill: color,
      shadowWidth: 14,
      markings: {
        tip: {
          shape:
            '-200,-120! -164,-132! -156,-114! -140,-140! -122,-130! -112,-170! -160,-230! -200,-220!',
          fill: cream,
        },
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: '-80,-20! -92,-80 -78,-138! -38,-106 -12,-60!',
      fill: color,
      markings: {
        lining: { shape: '-68,-40! -74,-76 -70,-102! -48,-82 -36,-56!', fill: cream },
        tip: { shape: { center: [-80, -138], radius: [40, 28] }, fill: cocoa, edgeBlur: 5 },
      },
      copies: [{}, { rotation: 5, isFlipped: true }],
    },
    head: {
      shape:
        '0,-72 58,-56 88,-12 118,12! 100,22! 108,36! 62,62 10,76 -46,64 -102,38! -94,24! -112,14! -84,-12 -56,-56',
      fill: color,
      highlightWidth: 12,
      markings: {
        cheeks: {
          shape: '-120,14! -70,8 -26,16 12,40! 44,14 80,6 125,12! 100,60 10,84 -100,60',
          fill: cream,
          shadowWidth: 7,
        },
        fur: {
          line: ['0,-56 2,-44', '14,-58 14,-42', '28,-55 25,-44'],
          stroke: getShadowColor(color),
          width: 3,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 80, mouth: null, browColor: cream }),
      offset: [10, 0],
    },
    muzzle: { parts: createMuzzle(expression), offset: [12, 34] },
  }),
};
