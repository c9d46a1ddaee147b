import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMouth } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, cream } = COLORS;

const BISON_MANE = '#5e3d30';

export const BISON: BipedSpecies = {
  name: 'bison',
  tags: ['buffalo'],
  color: '#a06c47',
  pawColor: '#43333a',
  portraitSize: 320,
  proportions: { width: 1.55, height: 1.15, limbWidth: 1.3 },
  createTail: ({ color }) => ({
    tail: { line: '-76,-96 -112,-84 -128,-58', stroke: color, width: 10 },
    tuft: { shape: '-126,-68! -118,-42 -138,-22! -144,-48', fill: BISON_MANE },
  }),
  createHead: ({ color, expression }) => ({
    mane: {
      shape: [
        { center: [0, -4], radius: [108, 92], lobeCount: 15, lobeDepth: 0.09 },
        '-36,70! 40,70! 24,104 2,122! -20,104',
      ],
      fill: BISON_MANE,
      shadowWidth: 8,
    },
    horns: {
      shape: { tube: '-66,-44,32 -112,-62,25 -116,-112,6' },
      fill: cream,
      shadowWidth: 5,
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '0,-62 56,-46 70,6 50,60 0,78 -50,60 -70,6 -56,-46',
      fill: color,
      shadowWidth: 6,
    },
    forelock: {
      shape: { center: [0, -64], radius: [72, 40], lobeCount: 11, lobeDepth: 0.18 },
      fill: '#744b38',
      highlightWidth: 6,
      markings: {
        curls: {
          line: ['-42,-66 -32,-56 -22,-64', '-8,-80 2,-70 12,-78', '20,-58 30,-48 40,-56'],
          stroke: color,
          width: 3.5,
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 66,
        mouth: null,
        hasSclera: true,
        blushColor: '#e07a68',
      }),
      offset: [2, -4],
    },
    snout: { shape: { center: [2, 46], radius: [46, 33] }, fill: '#dcb48e', shadowWidth: 5 },
    nostrils: { shape: { dots: '-14,32,5.5 18,32,5.5' }, fill: cocoa },
    mouth: { parts: createMouth(expression), offset: [2, 51] },
  }),
};
