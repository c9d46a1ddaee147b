import { createLeaf } from '@/artwork/drawings/scenery/plants';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { butter, cream, green, plum, yellow } = COLORS;

const CARVING_COLOR = '#6b2c1e';

export const JACK_O_LANTERN: FreeformSpecies = {
  name: 'jack-o’-lantern',
  tags: ['pumpkin'],
  color: '#f68b2e',
  portraitSize: 370,
  createBody: ({ color }) => ({
    vines: {
      line: [
        '-40,-70 -44,-16',
        '40,-70 48,-16',
        '-130,-160 -172,-150 -190,-116',
        '130,-170 174,-190 190,-232',
      ],
      stroke: '#5a9a52',
      width: 16,
    },
    hands: {
      parts: createLeaf(green),
      copies: [
        { offset: [-186, -126], rotation: 200, scale: 0.85 },
        { offset: [188, -222], rotation: 14, scale: 0.85 },
      ],
    },
    boots: {
      shape: '-28,-30! -60,-30! -66,-20 -88,-12 -82,4! -28,4!',
      fill: plum,
      shadowWidth: 4,
      copies: [{}, { isFlipped: true, offset: [4, 0] }],
    },
    stem: {
      shape: { tube: '0,-276,42 4,-316,26 26,-342,22', hasFlatEnd: true },
      fill: '#5a8a48',
      shadowWidth: 6,
    },
    tendril: { line: '10,-294 52,-316 76,-304 64,-292 60,-316 92,-332', stroke: green, width: 5 },
    outerLobes: {
      shape: [
        { center: [-72, -172], radius: [80, 108] },
        { center: [72, -172], radius: [80, 108] },
      ],
      fill: getShadowColor(color, 0.3),
      shadowWidth: 14,
    },
    innerLobes: {
      shape: [
        { center: [-42, -172], radius: [68, 117] },
        { center: [42, -172], radius: [68, 117] },
      ],
      fill: color,
      shadowWidth: 8,
      highlightWidth: 9,
      markings: {
        ribs: {
          line: ['-14,-286 -42,-172 -14,-58', '14,-286 42,-172 14,-58'],
          stroke: getShadowColor(color, 0.6),
          width: 4,
        },
      },
    },
    leaf: { parts: createLeaf(green), offset: [-8, -286], rotation: -68, scale: 1.1 },
    face: {
      offset: [2, -190],
      parts: {
        cheeks: [
          createBlush({ center: [-96, 24], radius: 20, color: '#f4604f' }),
          createBlush({ center: [96, 24], radius: 20, color: '#f4604f' }),
        ],
        eyes: {
          shape: '-25,14! 0,-30! 25,14!',
          fill: CARVING_COLOR,
          outset: 5,
          markings: {
            glow: { shape: '-25,14! 0,-30! 25,14!', fill: butter },
            pupil: { parts: createEye({ expression: 'joy' }), offset: [1, 2], scale: 1.3 },
          },
          copies: [{ offset: [-52, -14] }, { offset: [52, -14] }],
        },
        nose: { shape: '-10,26! 0,10! 10,26!', fill: CARVING_COLOR, outset: 2 },
        grin: {
          shape:
            '-74,40! -38,50! -36,66! -16,68! -14,53! 30,51 74,40! 56,78 36,92! 34,78! 14,82! 12,100! -42,88',
          fill: CARVING_COLOR,
          outset: 5,
          markings: {
            glow: {
              shape: { center: [0, 70], radius: [90, 50] },
              fill: { gradient: [cream, yellow] },
            },
          },
        },
      },
    },
  }),
};
