import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { brown, cream } = COLORS;

const PUG_MASK = '#5d4745';

export const PUG: FreeformSpecies = {
  name: 'pug',
  color: '#ecc795',
  portraitSize: 290,
  hatAnchor: { offset: [18, -308], rotation: 10, scale: 0.95 },
  neckwearAnchor: { offset: [0, -136], scale: 1.15 },
  createBody: ({ color, expression }) => ({
    tail: {
      line: '-90,-60 -130,-74 -134,-112 -108,-114 -110,-94',
      stroke: getShadowColor(color, 0.5),
      width: 19,
    },
    haunches: {
      shape: [
        { center: [-68, -50], radius: [42, 48] },
        { center: [-92, -12], radius: [32, 15] },
      ],
      fill: getShadowColor(color, 0.35),
      shadowWidth: 6,
      copies: [{}, { isFlipped: true }],
    },
    body: {
      shape: '0,-190 68,-160 82,-70 56,-12! -56,-12! -82,-70 -68,-160',
      fill: color,
      shadowWidth: 12,
      markings: {
        chest: { shape: { center: [0, -90], radius: [40, 62] }, fill: cream, edgeBlur: 5 },
      },
    },
    forelegs: {
      parts: {
        leg: {
          shape: [{ tube: '-46,-92,42 -36,-18,34' }, { center: [-37, -10], radius: [25, 15] }],
          fill: color,
          shadowWidth: 5,
        },
        toes: { line: ['-45,-8 -45,2', '-31,-8 -31,2'], stroke: brown, width: 2.5 },
      },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      offset: [4, -228],
      rotation: 8,
      parts: {
        skull: {
          shape: '0,-82 70,-68 100,0 86,58 0,82 -86,58 -100,0 -70,-68',
          fill: color,
          shadowWidth: 9,
        },
        ears: {
          shape: '-46,-80! -96,-78 -126,-40 -104,-4! -84,-44',
          fill: PUG_MASK,
          outset: 3,
          copies: [{}, { isFlipped: true }],
        },
        wrinkles: {
          line: ['-26,-58 0,-65 26,-58', '-32,-42 -14,-49 0,-42! 14,-49 32,-42'],
          stroke: brown,
          width: 3.5,
        },
        eyePatches: { shape: { dots: '-46,-6,27 46,-6,27' }, fill: '#97735f', edgeBlur: 3 },
        face: {
          parts: createFace({ expression, eyeDistance: 68, mouth: null, hasSclera: true }),
          offset: [1, -7],
          scale: 1.35,
        },
        mask: {
          shape: '0,-10 32,4 50,42 30,68 0,72 -30,68 -50,42 -32,4',
          fill: '#80635a',
          shadowWidth: 5,
        },
        noseFold: { line: '-24,8 0,-2 24,8', stroke: PUG_MASK, width: 4 },
        muzzle: { parts: createMuzzle(expression), offset: [0, 17], scale: 1.6 },
      },
    },
  }),
};
