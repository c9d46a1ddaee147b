import { createBlush, createEye, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { pink, white } = COLORS;

const FUR_COLOR = '#3d364b';

export const PANDA: FreeformSpecies = {
  name: 'panda',
  tags: ['bear'],
  color: white,
  hatAnchor: { offset: [10, -338], rotation: 6, scale: 0.85 },
  heldItemAnchor: { offset: [142, -170] },
  createBody: ({ color, expression }) => ({
    body: {
      shape: '0,-210 72,-176 100,-80 70,-12 0,-2 -70,-12 -100,-80 -72,-176',
      fill: color,
      shadowWidth: 14,
      markings: { shoulders: { shape: { center: [0, -190], radius: [110, 52] }, fill: FUR_COLOR } },
    },
    arms: {
      shape: [
        { tube: '-64,-166,50 -90,-124,48 -46,-104,42' },
        { tube: '62,-166,50 108,-144,46 138,-170,42' },
      ],
      fill: FUR_COLOR,
      highlightWidth: 4,
    },
    legs: {
      shape: [{ tube: '54,-36,62 96,-34,58' }, { center: [104, -42], radius: [36, 44] }],
      fill: FUR_COLOR,
      markings: {
        pads: { shape: { dots: '106,-30,16 88,-58,6.5 105,-66,7 122,-57,6.5' }, fill: pink },
      },
      copies: [{}, { isFlipped: true }],
    },
    head: {
      offset: [2, -258],
      rotation: 6,
      parts: {
        ears: { shape: { dots: '-72,-62,32 74,-62,32' }, fill: FUR_COLOR, highlightWidth: 4 },
        skull: {
          shape: '0,-84 68,-60 100,10 72,62 0,80 -72,62 -100,10 -68,-60',
          fill: color,
          shadowWidth: 8,
        },
        eyePatches: {
          shape: '18,-10 36,-30 60,-14 66,16 42,22',
          fill: FUR_COLOR,
          offset: [2, 0],
          copies: [{}, { isFlipped: true }],
        },
        cheeks: [createBlush({ center: [-64, 36] }), createBlush({ center: [70, 36] })],
        face: {
          parts: createEye({ expression, hasSclera: true }),
          offset: [4, -5],
          copies: [{ offset: [-38, 0] }, { offset: [38, 0] }],
        },
        muzzle: { parts: createMuzzle(expression), offset: [3, 24], scale: 1.2 },
      },
    },
  }),
};
