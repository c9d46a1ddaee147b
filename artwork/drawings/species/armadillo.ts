import { createMaskedEyes } from '@/artwork/drawings/accessories/heroMask';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createMouth } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cocoa, pink } = COLORS;

const ARMOR_COLOR = '#a87560';
const SEAM_COLOR = '#e9c7a5';

export function createArmadillo(maskColor: string): BipedSpecies {
  return {
    name: 'armadillo',
    color: '#e2b59a',
    portraitSize: 300,
    proportions: { width: 1.05, height: 0.96, limbWidth: 0.9 },
    createTail: () => ({
      tail: {
        shape: { tube: '-70,-56,36 -136,-26,22 -196,-42,6' },
        fill: ARMOR_COLOR,
        markings: {
          rings: {
            line: ['-106,-60 -120,-10', '-136,-50 -140,-6', '-160,-50 -166,-10'],
            stroke: SEAM_COLOR,
            width: 4,
          },
        },
      },
      shell: {
        shape: { center: [-26, -126], radius: [106, 92] },
        fill: ARMOR_COLOR,
        shadowWidth: 12,
        markings: {
          bands: {
            line: '-140,-206 -26,-186 90,-206',
            stroke: SEAM_COLOR,
            width: 4,
            copies: mapRange(6, (index) => ({ offset: [0, index * 27] })),
          },
          scutes: {
            line: '-140,-192 -26,-172 90,-192',
            stroke: getShadowColor(ARMOR_COLOR),
            width: 8,
            dashArray: '1 16',
            copies: mapRange(6, (index) => ({ offset: [0, index * 27] })),
          },
        },
      },
    }),
    createHead: ({ color, expression }) => ({
      ears: {
        shape: '0,0! -23,-44 0,-92! 23,-44',
        fill: color,
        outset: 2,
        markings: { lining: { shape: '0,-14! -12,-44 0,-74! 12,-44', fill: pink } },
        copies: [
          { offset: [-46, -44], rotation: -26 },
          { offset: [40, -48], rotation: 20 },
        ],
      },
      head: {
        shape: '-4,-74 52,-56 80,-6 138,26 134,48 70,66 0,78 -62,58 -84,4 -62,-52',
        fill: color,
        shadowWidth: 9,
        markings: {
          headShield: {
            shape: '-74,-40! -40,-90 40,-90 72,-40! 2,-14!',
            fill: ARMOR_COLOR,
            markings: {
              seams: {
                line: ['-70,-54 0,-50 70,-54', '-28,-80 -24,-20', '0,-80 2,-10', '28,-80 26,-20'],
                stroke: SEAM_COLOR,
                width: 3,
              },
            },
          },
          wrinkles: {
            line: ['96,4 90,22', '112,12 106,28'],
            stroke: getShadowColor(color),
            width: 3,
          },
        },
      },
      face: { parts: createMaskedEyes(expression, maskColor), offset: [-2, -2], scale: 0.92 },
      nose: { shape: { center: [138, 35], radius: [12, 14] }, fill: cocoa },
      mouth: { parts: createMouth(expression), offset: [20, 44], scale: 1.15 },
    }),
  };
}
