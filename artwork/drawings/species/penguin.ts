import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { orange, silver, white } = COLORS;

export const PENGUIN: FreeformSpecies = {
  name: 'penguin',
  color: '#414a6e',
  hatAnchor: { offset: [0, -276], rotation: -6, scale: 0.95 },
  neckwearAnchor: { offset: [6, -146], scale: 1.15 },
  createBody: ({ color, expression }) => ({
    flippers: {
      shape: [
        '-76,-176! -124,-138 -150,-74! -90,-96',
        '72,-176! 124,-192 166,-230! 150,-158 90,-112!',
      ],
      fill: color,
      outset: 3,
      shadowWidth: 6,
    },
    body: {
      shape: '0,-302 68,-276 90,-196 108,-100 76,-26 0,-10 -76,-26 -106,-100 -88,-196 -66,-276',
      fill: color,
      shadowWidth: 12,
    },
    front: {
      shape:
        '6,-232! 40,-258 74,-222 70,-164 86,-96 60,-34 6,-20 -50,-34 -74,-96 -58,-164 -62,-222 -28,-258',
      fill: white,
      shadowWidth: 9,
    },
    feathers: {
      line: ['-26,-92 -18,-85 -10,-92', '20,-92 28,-85 36,-92', '-2,-66 6,-59 14,-66'],
      stroke: silver,
      width: 3.5,
    },
    feet: {
      shape: '-14,-20 -50,-26 -80,-2! -58,-2! -48,4! -34,-1! -12,2!',
      fill: orange,
      outset: 2,
      shadowWidth: 3,
      copies: [{}, { offset: [6, 0], isFlipped: true }],
    },
    face: {
      parts: createFace({ expression, eyeDistance: 64, mouth: null }),
      offset: [6, -212],
      scale: 1.05,
    },
    beak: { shape: '-11,-196! 7,-204 25,-196! 7,-176!', fill: orange, outset: 2, shadowWidth: 3 },
  }),
};
