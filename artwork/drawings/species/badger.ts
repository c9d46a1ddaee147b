import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { white } = COLORS;

const STRIPE_COLOR = '#3f3a4d';

export const BADGER: BipedSpecies = {
  name: 'badger',
  color: '#8b8998',
  pawColor: STRIPE_COLOR,
  proportions: { width: 1.4, height: 1.05, limbWidth: 1.15 },
  hatAnchor: { offset: [0, -72], rotation: 4 },
  createTail: ({ color }) => ({
    tail: { shape: '-66,-104! -108,-96 -132,-66! -96,-62 -62,-72!', fill: color, shadowWidth: 6 },
  }),
  createHead: ({ color, expression }) => ({
    ears: { shape: { dots: '-68,-52,24 70,-54,23' }, fill: white, shadowWidth: 3 },
    earLinings: { shape: { dots: '-66,-49,18 68,-51,17' }, fill: STRIPE_COLOR },
    head: {
      shape:
        '0,-76 58,-58 88,-10 104,26! 92,30! 94,44! 52,70 6,84 -44,70 -92,44! -90,30! -102,26! -86,-10 -56,-58',
      fill: white,
      shadowWidth: 8,
      markings: {
        cheekFur: {
          shape: [
            { center: [-108, 10], radius: [26, 60] },
            { center: [112, 10], radius: [24, 60] },
          ],
          fill: color,
          edgeBlur: 3,
        },
        stripes: {
          shape: '-10,34! -14,-20 -20,-80! -72,-62! -62,-8 -42,22',
          fill: STRIPE_COLOR,
          offset: [4, 0],
          copies: [{}, { isFlipped: true }],
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 68, mouth: null, hasSclera: true }),
      offset: [6, -4],
      scale: 1.1,
    },
    muzzle: { parts: createMuzzle(expression), offset: [5, 36], scale: 1.15 },
  }),
};
