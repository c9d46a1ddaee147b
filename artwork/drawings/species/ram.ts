import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { brown, cocoa, white } = COLORS;

export const RAM: BipedSpecies = {
  name: 'ram',
  tags: ['sheep'],
  color: '#f0d5b4',
  pawColor: cocoa,
  portraitSize: 320,
  proportions: { width: 1.15, height: 1.02, limbWidth: 1 },
  createHead: ({ color, expression }) => ({
    horns: {
      shape: { tube: '-34,-56,44 -86,-78,44 -128,-40,38 -112,6,30 -82,-4,21 -92,-30,10' },
      fill: '#c8914f',
      shadowWidth: 7,
      markings: {
        ridges: {
          line: '0,-20 3,0 0,20',
          stroke: '#94623a',
          width: 3,
          copies: distributeAlong('-34,-56 -86,-78 -128,-40 -112,6', 8),
        },
      },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      shape: '0,-66 54,-48 70,4 46,58 0,78 -46,58 -70,4 -54,-48',
      fill: color,
      shadowWidth: 7,
    },
    fleece: {
      shape: { center: [0, -62], radius: [56, 34], lobeCount: 9, lobeDepth: 0.2 },
      fill: white,
      shadowWidth: 6,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 62, mouth: null, browColor: brown }),
      offset: [2, 4],
    },
    muzzle: { parts: createMuzzle(expression, '#b9686a'), offset: [2, 32], scale: 1.05 },
  }),
};
