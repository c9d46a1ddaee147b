import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { white } = COLORS;

const MASK_COLOR = '#544f66';

export const RACCOON: BipedSpecies = {
  name: 'raccoon',
  color: '#a3a3b5',
  pawColor: MASK_COLOR,
  proportions: { width: 1.05, height: 0.95, limbWidth: 0.92 },
  hatAnchor: { offset: [2, -68], rotation: 4 },
  createTail: ({ color }) => ({
    tail: {
      shape: { tube: '-40,-84,34 -112,-78,62 -160,-124,62 -168,-172,30' },
      fill: color,
      shadowWidth: 8,
      markings: {
        rings: {
          line: [
            '-84,-120 -84,-40',
            '-110,-116 -152,-56',
            '-120,-128 -200,-112',
            '-130,-172 -204,-172',
            '-140,-186 -200,-186',
          ],
          stroke: MASK_COLOR,
          width: 21,
        },
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: '-84,-24! -92,-72 -74,-106 -42,-90 -22,-60!',
      fill: color,
      markings: {
        lining: { shape: '-72,-40! -76,-70 -68,-88 -52,-78 -42,-58!', fill: MASK_COLOR },
      },
      copies: [{}, { rotation: 4, isFlipped: true }],
    },
    head: {
      shape:
        '0,-74 60,-58 90,-12 116,20! 98,26! 104,42! 60,66 6,76 -50,66 -100,42! -94,26! -112,20! -86,-12 -58,-58',
      fill: color,
      shadowWidth: 8,
      markings: {
        brows: {
          shape: [
            { center: [-40, -8], radius: [46, 34] },
            { center: [54, -8], radius: [46, 34] },
          ],
          fill: white,
        },
        mask: {
          shape: [
            '0,8 -28,-22 -68,-10 -100,30! -50,36 -18,26',
            '14,8 42,-22 80,-10 108,30! 64,36 32,26',
          ],
          fill: MASK_COLOR,
        },
        snout: { shape: '7,12 38,30 44,60 7,78 -30,60 -24,30', fill: white },
        blaze: { shape: { tube: '6,-62,6 7,-30,13 7,6,8' }, fill: MASK_COLOR },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 72, mouth: null, hasSclera: true }),
      offset: [8, 2],
      scale: 1.1,
    },
    muzzle: { parts: createMuzzle(expression), offset: [7, 32] },
  }),
};
