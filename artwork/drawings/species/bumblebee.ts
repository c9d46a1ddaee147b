import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createAntennae, MEMBRANE_WING } from './insectParts';

const { butter, coral, yellow } = COLORS;

const BEE_STRIPE = '#4a3540';

export const BUMBLEBEE: FreeformSpecies = {
  name: 'bumblebee',
  tags: ['bee', 'honey'],
  color: yellow,
  portraitSize: 'fullFigure',
  heldItemAnchor: { offset: [122, -86] },
  createBody: ({ color, expression }) => ({
    wings: {
      parts: MEMBRANE_WING,
      copies: [
        { offset: [-30, -200], rotation: -146, scale: 0.85 },
        { offset: [-16, -196], rotation: -108, scale: 1.05 },
      ],
    },
    legs: {
      line: [
        '-70,-60 -78,-22 -62,-8',
        '-22,-50 -26,-18 -8,-6',
        '22,-64 26,-30 44,-22',
        '60,-104 92,-84 122,-88',
      ],
      stroke: BEE_STRIPE,
      width: 11,
    },
    stinger: { shape: '-136,-140! -176,-112! -132,-104!', fill: BEE_STRIPE, outset: 2 },
    abdomen: {
      shape: { center: [-28, -134], radius: [120, 94], lobeCount: 26, lobeDepth: 0.045 },
      fill: color,
      shadowWidth: 14,
      markings: {
        stripes: {
          line: [
            '-84,-230 -108,-134 -84,-40',
            '-16,-240 -42,-134 -16,-30',
            '44,-230 20,-134 44,-40',
          ],
          stroke: BEE_STRIPE,
          width: 31,
        },
        fuzz: {
          line: ['-78,-170 -66,-174', '-82,-130 -68,-132', '-74,-94 -62,-92'],
          stroke: butter,
          width: 3.5,
        },
      },
    },
    head: {
      offset: [78, -186],
      rotation: 6,
      parts: {
        antennae: createAntennae({ color: BEE_STRIPE, tipColor: coral }),
        skull: {
          shape: { center: [0, 0], radius: [80, 73] },
          fill: '#fdd668',
          shadowWidth: 8,
          markings: {
            tuft: {
              shape: { center: [0, -74], radius: [58, 34], lobeCount: 10, lobeDepth: 0.2 },
              fill: BEE_STRIPE,
            },
          },
        },
        face: { parts: createFace({ expression, eyeDistance: 62 }), offset: [6, 2], scale: 1.08 },
      },
    },
  }),
};
