import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { white } = COLORS;

export const KOALA: BipedSpecies = {
  name: 'koala',
  color: '#a9b0c2',
  portraitSize: 320,
  proportions: { width: 1.05, height: 0.92, limbWidth: 0.95 },
  createHead: ({ color, expression }) => ({
    ears: {
      parts: {
        ear: {
          shape: { center: [-88, -46], radius: 50, lobeCount: 11, lobeDepth: 0.11 },
          fill: color,
          shadowWidth: 6,
        },
        fluff: {
          shape: { center: [-88, -40], radius: 31, lobeCount: 8, lobeDepth: 0.22 },
          fill: '#fbe6e6',
        },
      },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '0,-72 60,-54 88,12 62,60 0,76 -62,60 -88,12 -60,-54',
      fill: color,
      shadowWidth: 8,
      highlightWidth: 8,
      markings: {
        chin: { shape: { center: [2, 62], radius: [40, 24] }, fill: white, edgeBlur: 4 },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 86,
        hasLashes: true,
        mouth: { offset: [0, 50], scale: 0.85 },
      }),
      offset: [2, 0],
    },
    nose: { shape: '2,-16 19,-4 23,26 2,38 -19,26 -15,-4', fill: '#43364d', highlightWidth: 5 },
  }),
};
