import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { ink, tan } = COLORS;

const PLATYPUS_BILL = '#6f7c9c';

export const PLATYPUS: BipedSpecies = {
  name: 'platypus',
  color: '#a86b45',
  pawColor: PLATYPUS_BILL,
  proportions: { width: 1.15, height: 0.92, limbWidth: 1 },
  hatAnchor: { offset: [0, -44] },
  createTail: ({ color }) => ({
    tail: {
      shape: { tube: '-40,-76,44 -104,-58,66 -146,-62,70' },
      fill: getShadowColor(color),
      shadowWidth: 8,
      markings: {
        fur: {
          line: ['-90,-70 -124,-74', '-112,-54 -156,-54', '-140,-76 -162,-74'],
          stroke: tan,
          width: 3,
        },
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    head: {
      shape: '0,-70 58,-50 80,10 58,60 0,76 -58,60 -80,10 -58,-50',
      fill: color,
      shadowWidth: 8,
      markings: {
        eyePatches: { shape: { dots: '-30,-2,20 40,-2,20' }, fill: '#ecc9a0', edgeBlur: 3 },
      },
    },
    face: { parts: createFace({ expression, eyeDistance: 70, mouth: null }), offset: [5, -3] },
    lowerBill: {
      shape: '-26,46! 30,44 88,54! 56,80 6,76',
      fill: getShadowColor(PLATYPUS_BILL),
      markings: { tongue: { shape: { center: [32, 66], radius: [24, 8] }, fill: COLORS.tongue } },
    },
    bill: {
      shape: '8,10 44,18 96,22 112,46 78,64 10,60 -34,42 -20,22',
      fill: PLATYPUS_BILL,
      highlightWidth: 7,
    },
    nostrils: { shape: { dots: '66,36,3.6 84,34,3.6' }, fill: ink },
  }),
};
