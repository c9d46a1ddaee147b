import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, white } = COLORS;

export const OTTER: BipedSpecies = {
  name: 'otter',
  color: '#9c6a4a',
  pawColor: '#6f4838',
  proportions: { width: 0.92, height: 1.08, limbWidth: 0.88 },
  hatAnchor: { offset: [2, -60], rotation: 2 },
  createTail: ({ color }) => ({
    tail: {
      shape: { tube: '-26,-92,56 -86,-46,48 -146,-42,30 -186,-76,6' },
      fill: color,
      shadowWidth: 10,
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: { dots: '-86,-20,17 92,-22,16' },
      fill: color,
      markings: { lining: { shape: { dots: '-88,-20,8 94,-22,8' }, fill: cocoa } },
    },
    head: {
      shape: '2,-66 66,-48 94,10 70,58 4,76 -64,58 -90,10 -62,-48',
      fill: color,
      shadowWidth: 7,
      markings: {
        bib: {
          shape: '-96,22! -46,14 8,2 60,12 100,18! 70,70 4,84 -66,70',
          fill: '#f2dcbc',
          shadowWidth: 6,
        },
      },
    },
    face: { parts: createFace({ expression, eyeDistance: 78, mouth: null }), offset: [8, -4] },
    whiskerPads: { shape: { dots: '-8,32,21 26,32,21' }, fill: white },
    whiskers: {
      line: ['34,28 72,26 104,32', '34,36 68,40 96,52'],
      stroke: cocoa,
      width: 2,
      offset: [9, 0],
      copies: [{}, { isFlipped: true }],
    },
    muzzle: { parts: createMuzzle(expression), offset: [9, 16], scale: 1.3 },
  }),
};
