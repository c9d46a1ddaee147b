import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cocoa, pink, white } = COLORS;

export const SQUIRREL: BipedSpecies = {
  name: 'squirrel',
  color: '#c46f45',
  proportions: { width: 0.88, height: 0.88, limbWidth: 0.82 },
  hatAnchor: { offset: [2, -64], rotation: 6 },
  createTail: ({ color }) => ({
    tail: {
      shape:
        '-30,-56! -112,-62 -158,-122 -156,-190! -196,-186 -222,-230 -196,-292 -130,-304 -80,-256 -72,-170 -36,-110!',
      fill: color,
      shadowWidth: 14,
      markings: {
        stripe: {
          shape: { tube: '-60,-84,8 -114,-136,34 -116,-226,42 -156,-264,32 -186,-230,8' },
          fill: '#e8a670',
          edgeBlur: 3,
        },
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: '-64,-36! -74,-84 -70,-132! -58,-114! -50,-130! -32,-96 -22,-60!',
      fill: color,
      markings: { lining: { shape: '-56,-50! -58,-100! -36,-62!', fill: pink } },
      copies: [{}, { rotation: 5, isFlipped: true }],
    },
    head: {
      shape: '0,-72 52,-54 72,-8 92,32 60,68 4,76 -56,68 -86,32 -70,-8 -52,-54',
      fill: color,
      shadowWidth: 8,
      markings: {
        cheeks: {
          shape: [
            '-90,34! -40,20 8,16 56,20 96,34! 60,80 -56,80',
            { center: [-27, 2], radius: [19, 25] },
            { center: [43, 2], radius: [19, 25] },
          ],
          fill: '#fbe3c2',
        },
        fur: {
          line: ['-4,-56 -2,-44', '9,-58 9,-42', '22,-55 20,-44'],
          stroke: getShadowColor(color, 1.4),
          width: 3,
        },
      },
    },
    face: { parts: createFace({ expression, eyeDistance: 70, mouth: null }), offset: [8, 4] },
    teeth: {
      shape: { x: -1, y: 36, width: 18, height: 18, cornerRadius: 4 },
      fill: white,
      markings: {
        outline: {
          line: [{ x: -1, y: 30, width: 18, height: 24, cornerRadius: 4 }, '8,36 8,54'],
          stroke: cocoa,
          width: 2,
        },
      },
    },
    muzzle: { parts: createMuzzle(expression, cocoa), offset: [8, 22], scale: 0.95 },
  }),
};
