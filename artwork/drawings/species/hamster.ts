import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, pink, rose, white } = COLORS;

export const HAMSTER: BipedSpecies = {
  name: 'hamster',
  color: '#e9a452',
  pawColor: pink,
  proportions: { width: 1.25, height: 0.88, limbWidth: 0.9 },
  hatAnchor: { offset: [0, -70] },
  createHead: ({ color, expression }) => ({
    ears: { shape: { dots: '-56,-66,25 58,-66,25' }, fill: getShadowColor(color, 0.6) },
    earLinings: { shape: { dots: '-56,-66,15 58,-66,15' }, fill: pink },
    head: {
      shape: '0,-74 56,-56 80,-8 102,30 78,70 0,80 -78,70 -102,30 -80,-8 -56,-56',
      fill: color,
      shadowWidth: 7,
      markings: {
        pouches: {
          shape: [{ dots: '-56,50,48 60,50,48' }, '2,-70! 14,-10 40,80 -36,80 -10,-10'],
          fill: cream,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 68, mouth: null }),
      offset: [2, -8],
      scale: 1.2,
    },
    whiskers: {
      line: ['-72,40 -108,36', '-70,50 -102,58', '76,40 110,36', '74,50 104,58'],
      stroke: getShadowColor(color, 1.8),
      width: 2.2,
    },
    muzzle: { parts: createMuzzle(expression, rose), offset: [2, 20] },
    teeth: { shape: { x: -5, y: 36, width: 14, height: 11, cornerRadius: 3 }, fill: white },
  }),
};
