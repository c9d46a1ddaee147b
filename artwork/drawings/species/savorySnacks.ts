import { createLeaf } from '@/artwork/drawings/scenery/plants';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createSnackLimbs } from './snackLimbs';

const { brown, green, pink, red } = COLORS;

export const PIZZA_SLICE_SPECIES: FreeformSpecies = {
  name: 'pizza',
  tags: ['pepperoni', 'slice'],
  color: '#fcd462',
  portraitSize: 330,
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: brown,
      shoeColor: green,
      arms: ['-70,-200 -130,-196 -164,-234', '70,-200 130,-196 166,-236'],
      legs: ['-12,-100 -34,-56 -40,-16', '12,-100 38,-58 44,-16'],
    }),
    sauce: { shape: '-126,-330! 0,-356 126,-330! 0,-56!', fill: red, outset: 4 },
    cheese: {
      shape: [
        '-120,-306! -70,-312 -36,-326 10,-316 60,-324 120,-306! 14,-62! 0,-52 -14,-62!',
        { tube: '-70,-200,20 -70,-150,15 -70,-140,19' },
        { tube: '50,-160,20 52,-104,17' },
      ],
      fill: color,
      shadowWidth: 9,
      markings: {
        pepperoni: {
          shape: { center: [0, 0], radius: 22 },
          fill: red,
          shadowWidth: 4,
          markings: { specks: { shape: { dots: '-7,-6,3 8,-2,3 -2,9,3' }, fill: pink } },
          copies: [
            { offset: [-78, -282] },
            { offset: [84, -278] },
            { offset: [6, -292], scale: 0.8 },
            { offset: [-8, -128] },
          ],
        },
        basil: {
          parts: createLeaf(green),
          copies: [
            { offset: [18, -148], rotation: 50, scale: 0.42 },
            { offset: [-44, -290], rotation: 40, scale: 0.38 },
            { offset: [0, -76], rotation: 10, scale: 0.34 },
          ],
        },
      },
    },
    crust: {
      shape: { tube: '-122,-342,48 0,-366,52 122,-342,48' },
      fill: '#e3a55f',
      shadowWidth: 9,
      highlightWidth: 6,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 50, mouth: { offset: [0, 18] } }),
      offset: [2, -238],
      scale: 1.4,
    },
  }),
};

export const DUMPLING_SPECIES: FreeformSpecies = {
  name: 'dumpling',
  tags: ['bao', 'dim sum'],
  color: '#fff6e4',
  portraitSize: 350,
  neckwearAnchor: { offset: [4, -62], scale: 0.95 },
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: '#d9ac7c',
      shoeColor: red,
      arms: ['-120,-130 -162,-140 -180,-178', '120,-130 162,-140 182,-180'],
    }),
    wrapper: {
      shape: [
        '0,-272 50,-256 116,-200 140,-126 104,-66 0,-50 -104,-66 -140,-126 -116,-200 -50,-256',
        { tube: '-14,-260,30 -30,-290,24' },
        { tube: '0,-260,30 2,-300,26' },
        { tube: '14,-260,30 32,-288,24' },
      ],
      fill: color,
      shadowWidth: 12,
      markings: {
        pleats: {
          line: [
            '-26,-262 -68,-232 -92,-194',
            '-12,-258 -30,-230 -36,-202',
            '12,-258 28,-230 34,-202',
            '26,-262 68,-232 92,-194',
          ],
          stroke: '#e6c9a2',
          width: 5,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 64, mouth: { offset: [0, 12] } }),
      offset: [4, -152],
      scale: 1.5,
    },
  }),
};
