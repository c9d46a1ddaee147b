import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createSnackLimbs, createSprinkleScatter } from './snackLimbs';

const { brown, cream, plum, red, sky, white, yellow } = COLORS;

export const ICE_CREAM_SPECIES: FreeformSpecies = {
  name: 'ice cream',
  tags: ['cone', 'gelato'],
  color: '#a9e3c8',
  portraitSize: 300,
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: brown,
      shoeColor: plum,
      arms: ['-50,-156 -104,-146 -130,-112', '50,-156 112,-164 144,-204'],
      legs: ['-12,-90 -30,-50 -32,-16', '12,-90 32,-52 36,-16'],
    }),
    cone: {
      shape: '-78,-204! 78,-204! 14,-54 0,-46 -14,-54',
      fill: '#efbb78',
      shadowWidth: 9,
      markings: {
        waffle: {
          line: mapRange(7, (index) => `-90,${-290 + index * 32} 90,${-150 + index * 32}`),
          stroke: '#cf914e',
          width: 3.5,
          copies: [{}, { isFlipped: true }],
        },
      },
    },
    wafer: {
      shape: { tube: '30,-390,20 70,-456,20', hasFlatEnd: true },
      fill: cream,
      markings: {
        stripes: { line: ['30,-416 70,-412', '40,-440 80,-436'], stroke: brown, width: 8 },
      },
    },
    upperScoop: {
      shape: { center: [-2, -352], radius: [82, 68] },
      fill: '#f9a8bf',
      shadowWidth: 8,
      markings: {
        sauce: {
          shape:
            '-80,-430! 80,-430! 76,-376 52,-364 38,-382 18,-356 -4,-380 -30,-364 -48,-382 -76,-372',
          fill: '#7a4a3a',
        },
        sprinkles: createSprinkleScatter({
          seed: 'scoop',
          count: 6,
          area: { x: -44, y: -408, width: 88, height: 22 },
        }),
      },
    },
    lowerScoop: {
      shape: [
        { center: [0, -262], radius: [92, 76] },
        { dots: '-78,-208,24 -42,-198,25 0,-196,25 42,-198,25 78,-208,24' },
      ],
      fill: color,
      shadowWidth: 9,
      highlightWidth: 7,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 54, mouth: { offset: [0, 16] } }),
      offset: [3, -266],
      scale: 1.35,
    },
  }),
};

export const MILK_CARTON: FreeformSpecies = {
  name: 'milk carton',
  tags: ['milk'],
  color: white,
  portraitSize: 320,
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: '#35609f',
      shoeColor: yellow,
      arms: ['-96,-170 -140,-156 -168,-180', '86,-170 132,-186 152,-230'],
    }),
    straw: {
      parts: {
        tube: { line: '40,-320 52,-398! 92,-414', stroke: red, width: 14 },
        stripes: { line: '40,-320 52,-398! 92,-414', stroke: white, width: 9, dashArray: '3 19' },
      },
    },
    side: {
      shape: '-104,-274! -76,-334! -50,-268! -50,-58! -104,-72!',
      fill: '#c4dcf0',
      outset: 3,
    },
    front: {
      shape: '-52,-270! 94,-270! 94,-60! -52,-58!',
      fill: color,
      outset: 3,
      markings: {
        wave: {
          shape: '-60,-104! -24,-114 14,-100 56,-114 100,-102! 100,-50! -60,-50!',
          fill: sky,
        },
        drops: { shape: { dots: '-20,-80,6 22,-76,8 64,-84,6' }, fill: white },
      },
    },
    roof: { shape: '-76,-334! 68,-334! 96,-270! -52,-270!', fill: '#6aa5de', outset: 3 },
    seal: { shape: { x: -79, y: -360, width: 150, height: 26, cornerRadius: 5 }, fill: '#4f86c6' },
    heart: { shape: '10,-282! -12,-304 -4,-320 10,-311! 24,-320 32,-304', fill: white },
    face: {
      parts: createFace({ expression, eyeDistance: 48, mouth: { offset: [0, 18] } }),
      offset: [21, -200],
      scale: 1.35,
    },
  }),
};
