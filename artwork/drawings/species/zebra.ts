import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';

const { ink, pink, white } = COLORS;

const STRIPE_COLOR = '#3f3850';
const BODY_STRIPES = [
  '-96,-196,20 -84,-160,14 -100,-128,2',
  '-58,-204,20 -50,-160,16 -60,-118,2',
  '-20,-204,20 -14,-156,16 -22,-110,2',
  '12,-214,18 22,-166,15 16,-122,2',
  '20,-240,18 56,-200,14 70,-160,2',
  '104,-206,16 76,-214,12 52,-236,2',
  '104,-168,14 88,-176,9 78,-188,2',
];

export const ZEBRA: FreeformSpecies = {
  name: 'zebra',
  color: white,
  legs: {
    hipX: -72,
    shoulderX: 56,
    length: 120,
    thighWidth: 58,
    ankleWidth: 33,
    hoofColor: STRIPE_COLOR,
  },
  neckwearAnchor: { offset: [68, -212], rotation: 14, scale: 0.9 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { line: '-106,-166 -138,-152 -148,-118', stroke: getShadowColor(color), width: 9 },
    tuft: { shape: '-146,-130! -134,-102 -152,-76! -164,-106', fill: STRIPE_COLOR },
    mane: {
      shape: { tube: '14,-210,30 14,-290,50 44,-358,52 104,-378,36' },
      fill: STRIPE_COLOR,
      markings: {
        bands: {
          line: '0,-40 0,40',
          stroke: color,
          width: 8,
          copies: distributeAlong('14,-210 14,-290 44,-358 104,-378', 7),
        },
      },
    },
    body: {
      shape: [
        '-114,-150 -70,-192 -4,-190 22,-222 38,-290 100,-280 100,-206 96,-136 50,-92 -20,-86 -90,-100',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 12,
      markings: {
        stripes: { shape: BODY_STRIPES.map((tube) => ({ tube })), fill: STRIPE_COLOR },
        legStripes: {
          shape: mapRange(3, (index) => ({
            tube: `-30,${index * 24 - 86},13 14,${index * 24 - 82},3`,
          })),
          fill: STRIPE_COLOR,
          copies: [{ offset: [-84, 0] }, { offset: [44, 0] }],
        },
      },
    },
    ears: {
      shape: '-16,0! -22,-38 0,-70! 20,-38 16,0!',
      fill: color,
      shadowWidth: 4,
      markings: { lining: { shape: '0,-6! -9,-32 0,-52! 9,-32', fill: pink } },
      copies: [
        { offset: [56, -342], rotation: -32 },
        { offset: [130, -346], rotation: 24, scale: 0.9 },
      ],
    },
    head: {
      shape: '30,-314 68,-362 130,-360 164,-322 196,-290 192,-246 146,-232 90,-240 44,-266',
      fill: color,
      shadowWidth: 7,
      markings: {
        snout: { shape: { center: [180, -256], radius: [52, 46] }, fill: '#8b8299' },
        stripes: {
          shape: [
            { tube: '24,-316,15 58,-310,2' },
            { tube: '30,-286,15 56,-288,2' },
            { tube: '88,-370,14 96,-338,2' },
            { tube: '114,-372,14 114,-334,2' },
          ],
          fill: STRIPE_COLOR,
        },
      },
    },
    nostrils: { shape: { dots: '164,-278,4 184,-280,4' }, fill: ink },
    cheek: createBlush({ center: [78, -278] }),
    face: {
      parts: createEye({ expression }),
      offset: [112, -310],
      rotation: -6,
      copies: [{ offset: [-26, 0], scale: 1.1 }, { offset: [28, 0] }],
    },
    mouth: { parts: createMouth(expression), offset: [164, -258], rotation: -4 },
  }),
};
