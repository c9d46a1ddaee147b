import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { orange, slate, white } = COLORS;

export const PELICAN: FreeformSpecies = {
  name: 'pelican',
  tags: ['bird'],
  color: white,
  portraitSize: 440,
  hatAnchor: { offset: [12, -366], rotation: -12, scale: 0.8 },
  neckwearAnchor: { offset: [2, -212], scale: 0.8 },
  createBody: ({ color, expression }) => ({
    feet: {
      shape: [{ tube: '0,-66,13 0,-10,11' }, '-10,-16! 44,-8! 34,-2! 40,4! -12,4!'],
      fill: orange,
      shadowWidth: 3,
      copies: [{ offset: [-48, -3] }, { offset: [10, -3] }],
    },
    pouch: {
      shape: '56,-324! 232,-306! 190,-252 124,-216 64,-234 40,-286',
      fill: '#fbc85a',
      shadowWidth: 12,
      markings: {
        folds: {
          line: ['84,-280 122,-258 170,-276', '96,-250 124,-240 150,-248'],
          stroke: orange,
          width: 3,
          opacity: 0.6,
        },
      },
    },
    body: {
      shape: [
        '-160,-176! -80,-176 10,-190 62,-150 52,-78 -20,-50 -104,-88',
        { tube: '18,-150,88 -2,-240,58 10,-310,64' },
        { center: [20, -326], radius: [56, 50] },
        '-20,-350! -62,-346! -42,-332! -60,-318! -24,-306!',
      ],
      fill: color,
      shadowWidth: 13,
    },
    wing: {
      shape: '14,-146 -30,-176 -142,-158! -120,-140! -130,-124! -102,-116! -104,-98! -30,-90',
      fill: '#b9c6dc',
      shadowWidth: 8,
      markings: {
        tips: { shape: { center: [-150, -124], radius: [48, 60] }, fill: slate, edgeBlur: 4 },
      },
    },
    bill: {
      shape: [
        { tube: '72,-326,30 150,-322,22 232,-310,15' },
        '224,-318! 244,-312 240,-288! 226,-304!',
      ],
      fill: orange,
      shadowWidth: 4,
    },
    cheek: createBlush({ center: [14, -304] }),
    face: { parts: createEye({ expression }), offset: [34, -332], scale: 1.25 },
  }),
};
