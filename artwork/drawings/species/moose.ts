import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMouth } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, tan } = COLORS;

export const MOOSE: BipedSpecies = {
  name: 'moose',
  color: '#96603f',
  pawColor: cocoa,
  portraitSize: 340,
  proportions: { width: 1.3, height: 1.12, limbWidth: 1.05 },
  createHead: ({ color, expression }) => ({
    antlers: {
      shape:
        'M-30 -58Q-70 -62 -110 -66Q-170 -76 -172 -128Q-162 -146 -148 -112Q-144 -104 -140 -112Q-144 -158 -126 -152Q-118 -146 -114 -114Q-108 -106 -104 -116Q-104 -152 -88 -146Q-80 -140 -82 -108Q-76 -100 -70 -108Q-62 -134 -52 -122Q-50 -108 -60 -84L-26 -76Z',
      fill: '#f3d9a6',
      shadowWidth: 6,
      copies: [{}, { isFlipped: true }],
    },
    ears: {
      shape: '-54,-36! -86,-54 -116,-42! -88,-18',
      fill: color,
      markings: { lining: { line: '-72,-36 -100,-40', stroke: tan, width: 9 } },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '0,-76 52,-58 68,0 56,56 0,72 -56,56 -68,0 -52,-58',
      fill: color,
      shadowWidth: 8,
    },
    forelock: { shape: '-24,-68! -12,-90! 0,-78! 14,-92! 24,-68! 0,-54', fill: cocoa },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 58,
        mouth: null,
        hasSclera: true,
        blushColor: '#e07a68',
      }),
      offset: [4, -22],
    },
    snout: {
      shape: '14,-2 62,10 84,50 58,86 10,92 -38,82 -54,46 -30,10',
      fill: '#c48f62',
      shadowWidth: 8,
    },
    nostrils: {
      shape: [
        { center: [-8, 34], radius: [6, 9] },
        { center: [44, 34], radius: [6, 9] },
      ],
      fill: cocoa,
    },
    mouth: { parts: createMouth(expression), offset: [16, 60], scale: 1.2 },
  }),
};
