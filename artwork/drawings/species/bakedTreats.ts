import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { getItem } from '@/artwork/engine/core/random';
import { createSnackLimbs, createSprinkleScatter } from './snackLimbs';

const { brown, cocoa, forest, red, rose, tan, teal, white, yellow } = COLORS;

export const CUPCAKE_SPECIES: FreeformSpecies = {
  name: 'cupcake',
  tags: ['cake', 'frosting'],
  color: '#8fd6c8',
  portraitSize: 330,
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: brown,
      shoeColor: rose,
      arms: ['-90,-140 -140,-156 -164,-200', '90,-140 140,-156 166,-204'],
    }),
    sponge: { shape: { center: [0, -196], radius: [116, 34] }, fill: tan, shadowWidth: 6 },
    wrapper: {
      shape:
        '-108,-184! -82,-192! -56,-180! -28,-190! 0,-178! 28,-190! 56,-180! 82,-192! 108,-184! 80,-62! 0,-54 -80,-62!',
      fill: color,
      shadowWidth: 12,
      markings: {
        pleats: {
          line: ['-82,-190 -60,-56', '-28,-190 -20,-54', '28,-190 20,-54', '82,-190 60,-56'],
          stroke: white,
          width: 9,
          opacity: 0.3,
        },
      },
    },
    lowerSwirl: {
      shape: { tube: '-88,-232,62 0,-226,66 88,-234,62' },
      fill: '#f9a8bf',
      shadowWidth: 9,
    },
    middleSwirl: {
      shape: { tube: '-60,-276,56 0,-274,60 62,-284,54' },
      fill: '#fbbccd',
      shadowWidth: 9,
    },
    upperSwirl: {
      shape: '-54,-304 -30,-338 8,-362! 28,-340 54,-316 30,-296',
      fill: '#fdd2dd',
      shadowWidth: 7,
    },
    sprinkles: createSprinkleScatter({
      seed: 'cupcake',
      count: 15,
      area: { x: -76, y: -296, width: 156, height: 84 },
    }),
    cherryStalk: { line: '12,-384 18,-408 34,-420', stroke: forest, width: 4 },
    cherry: {
      shape: { center: [10, -368], radius: 22 },
      fill: red,
      shadowWidth: 5,
      markings: { glint: { shape: { dots: '17,-376,5' }, fill: white } },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 56,
        hasLashes: true,
        mouth: { offset: [0, 17] },
      }),
      offset: [2, -136],
      scale: 1.4,
    },
  }),
};

export const DONUT_SPECIES: FreeformSpecies = {
  name: 'donut',
  tags: ['doughnut', 'sprinkles'],
  color: '#c5a3ea',
  portraitSize: 380,
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: brown,
      shoeColor: teal,
      arms: ['-126,-180 -170,-160 -184,-120', '126,-200 172,-220 190,-264'],
      legs: ['-30,-80 -30,-16', '40,-84 82,-66 96,-36'],
    }),
    dough: {
      shape:
        'M-144 -204a144 140 0 1 1 288 0a144 140 0 1 1 -288 0ZM-32 -226a32 28 0 1 0 64 0a32 28 0 1 0 -64 0Z',
      fill: '#efbb78',
      shadowWidth: 12,
      markings: {
        glaze: {
          shape: { center: [2, -212], radius: [132, 122], lobeCount: 10, lobeDepth: 0.08 },
          fill: color,
          shadowWidth: 6,
          highlightWidth: 8,
        },
        holeRim: { shape: { center: [0, -226], radius: [44, 40] }, fill: '#e3a862' },
      },
    },
    sprinkles: distributeAlong('-106,-216 -84,-282 0,-306 84,-282 108,-216', 11).map(
      ({ offset: [x, y] }, index) => ({
        line: '-7,0 7,0',
        stroke: getItem([yellow, white, rose, teal], index),
        width: 8,
        offset: [x, y + (index % 2 ? 12 : -6)],
        rotation: index * 67,
      }),
    ),
    face: {
      parts: createFace({ expression, eyeDistance: 88, mouth: { offset: [0, 20] } }),
      offset: [2, -180],
      scale: 1.4,
    },
  }),
};

export const COOKIE_SPECIES: FreeformSpecies = {
  name: 'cookie',
  tags: ['chocolate chip', 'biscuit'],
  color: '#e9b672',
  portraitSize: 340,
  createBody: ({ color, expression }) => ({
    limbs: createSnackLimbs({
      color: cocoa,
      shoeColor: red,
      arms: ['-120,-180 -164,-200 -180,-244', '120,-160 164,-150 192,-176'],
    }),
    dough: {
      shape:
        '0,-324 48,-316! 52,-288 78,-278! 90,-252 120,-250! 134,-186 108,-104 44,-62 -40,-60 -108,-106 -134,-190 -108,-272 -56,-314',
      fill: color,
      shadowWidth: 14,
      highlightWidth: 8,
      markings: {
        chips: {
          shape: '-10,-6! 4,-10! 11,4! -5,9!',
          outset: 3,
          fill: cocoa,
          copies: [
            { offset: [-62, -272], scale: 1.2 },
            { offset: [4, -284], rotation: 60 },
            { offset: [-106, -206], rotation: 20 },
            { offset: [52, -246], scale: 0.8 },
            { offset: [108, -196], rotation: 100 },
            { offset: [-72, -112], rotation: 70, scale: 1.1 },
            { offset: [0, -88] },
            { offset: [70, -108], rotation: 140, scale: 1.2 },
          ],
        },
        specks: {
          shape: { dots: '-28,-250,3 -90,-240,3 -36,-92,3 36,-104,3 104,-150,3' },
          fill: brown,
        },
      },
    },
    crumbs: { shape: { dots: '96,-308,8 122,-286,5 120,-322,4' }, fill: color },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 56,
        browColor: cocoa,
        mouth: { offset: [0, 18] },
      }),
      offset: [2, -192],
      scale: 1.5,
    },
  }),
};
