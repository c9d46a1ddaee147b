import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, orange, red, tan, teal, white } = COLORS;

export const HEN: FreeformSpecies = {
  name: 'hen',
  tags: ['chicken'],
  color: '#d9793f',
  portraitSize: 250,
  neckwearAnchor: { offset: [56, -186] },
  createBody: ({ color, expression }) => ({
    legs: {
      line: ['0,-56 0,-6', '-18,0! 0,-8! 26,0!', '0,-8 6,3'],
      stroke: '#eda32f',
      width: 10,
      copies: [{ offset: [-30, 0] }, { offset: [30, 0] }],
    },
    tail: [-62, -36, -10].map((rotation, index) => ({
      shape: '0,0! -28,-76 0,-132 28,-76',
      fill: index % 2 ? teal : '#2b6b66',
      shadowWidth: 6,
      offset: [-76, -150],
      rotation,
    })),
    comb: {
      shape: [
        { tube: '40,-300,20 20,-334,32' },
        { tube: '54,-300,20 56,-348,36' },
        { tube: '68,-300,20 90,-334,30' },
      ],
      fill: red,
      shadowWidth: 4,
    },
    body: {
      shape:
        '54,-316 110,-290 122,-220 128,-136 84,-60 0,-42 -86,-72 -122,-180! -60,-184 -16,-206 -4,-284',
      fill: color,
      shadowWidth: 14,
      markings: {
        hackles: {
          shape:
            '-30,-330! 140,-330! 140,-190! 112,-166 96,-186! 74,-158 54,-184! 28,-162 14,-190! -30,-180',
          fill: '#fbdca4',
        },
        speckles: {
          shape: { dots: '84,-128,5 60,-104,4 92,-98,4 52,-72,5 108,-140,3' },
          fill: cream,
        },
      },
    },
    wing: {
      shape: '30,-140 -10,-160 -90,-150! -72,-126! -84,-112! -58,-100! -62,-84! 4,-88',
      fill: '#ad5532',
      outset: 3,
      markings: {
        feathers: { line: ['-60,-128 -4,-130', '-46,-104 0,-112'], stroke: tan, width: 4 },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 58, mouth: null, hasLashes: true }),
      offset: [62, -260],
    },
    wattle: {
      shape: [
        { center: [60, -214], radius: [9, 15] },
        { center: [74, -214], radius: [9, 15] },
      ],
      fill: red,
    },
    beak: {
      shape: '48,-242! 66,-254 88,-242! 68,-220!',
      fill: '#f5a524',
      outset: 2,
      shadowWidth: 3,
    },
  }),
};

export const DUCKLING: FreeformSpecies = {
  name: 'duckling',
  tags: ['duck'],
  color: '#fdd757',
  hatAnchor: { offset: [24, -288], rotation: -10, scale: 0.85 },
  createBody: ({ color, expression }) => ({
    legs: {
      copies: [{ offset: [-34, 0] }, { offset: [28, 0] }],
      parts: {
        shin: { line: '0,-76 0,-40', stroke: orange, width: 12 },
        boot: {
          shape: '-17,-48! 17,-48! 18,-24! 40,-16 42,0! -18,0!',
          fill: teal,
          outset: 2,
          shadowWidth: 5,
          markings: {
            spots: { shape: { dots: '-6,-34,4 8,-20,4 -8,-12,3 28,-8,3' }, fill: white },
          },
        },
      },
    },
    farWing: {
      shape: '60,-150! 110,-160 146,-192! 138,-140 76,-104!',
      fill: getShadowColor(color, 0.4),
    },
    body: {
      shape: '-124,-174! -70,-162 0,-184 70,-166 86,-110 44,-64 -40,-62 -102,-100',
      fill: color,
      shadowWidth: 12,
    },
    wing: { shape: '14,-134 -20,-146 -74,-134! -50,-98 -4,-98', fill: '#f7bd3e', shadowWidth: 4 },
    head: {
      shape: [
        { center: [30, -226], radius: [78, 70] },
        { tube: '24,-286,14 10,-314,6' },
        { tube: '32,-286,14 40,-320,6' },
      ],
      fill: color,
      shadowWidth: 7,
    },
    face: { parts: createFace({ expression, eyeDistance: 68, mouth: null }), offset: [40, -238] },
    lowerBill: {
      shape: { center: [48, -198], radius: [24, 15] },
      fill: '#e06a2c',
      markings: { mouth: { shape: { center: [48, -202], radius: [16, 11] }, fill: COLORS.mouth } },
    },
    upperBill: { shape: '12,-208 32,-218 46,-228 62,-218 88,-210 72,-200 30,-200', fill: orange },
  }),
};
