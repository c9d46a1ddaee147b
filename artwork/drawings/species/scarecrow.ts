import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';

const { brown, cocoa, orange, red, yellow } = COLORS;

const STRAW_TUFT: Shape = '0,-14! -44,-24! -26,-8! -54,0! -26,6! -42,26! 0,14!';

export const SCARECROW: BipedSpecies = {
  name: 'scarecrow',
  tags: ['harvest', 'fall'],
  color: '#edcb98',
  pawColor: yellow,
  portraitSize: 310,
  proportions: { width: 0.95, height: 1.04, limbWidth: 0.95 },
  createHead: ({ color, expression }) => ({
    ruff: {
      shape: { center: [2, 74], radius: [62, 22], lobeCount: 10, lobeDepth: 0.3 },
      fill: yellow,
      shadowWidth: 4,
    },
    straw: {
      shape: STRAW_TUFT,
      fill: yellow,
      outset: 1,
      copies: [
        { offset: [-66, -18] },
        { offset: [-66, 8], rotation: -30 },
        { offset: [68, -18], isFlipped: true },
        { offset: [68, 8], rotation: 30, isFlipped: true },
      ],
    },
    head: { shape: { center: [0, 2], radius: [82, 72] }, fill: color, shadowWidth: 7 },
    face: {
      parts: createFace({ expression, eyeDistance: 58, mouth: { offset: [0, 34] } }),
      offset: [4, 2],
      scale: 1.2,
    },
    nose: { shape: '-8,26! 4,6! 16,26!', fill: orange, outset: 2 },
    hatCrown: {
      shape: '-58,-46! -42,-112 6,-126 46,-110 60,-46!',
      fill: brown,
      shadowWidth: 9,
      markings: { band: { line: '-60,-66 0,-72 60,-66', stroke: red, width: 16 } },
    },
    hatBrim: {
      shape: '-128,-28! -70,-58 0,-62 70,-60 128,-40! 70,-32 0,-38 -70,-28',
      fill: brown,
      shadowWidth: 5,
      outset: 3,
    },
    sunflower: {
      parts: {
        petals: {
          shape: { center: [44, -76], radius: 26, lobeCount: 10, lobeDepth: 0.36 },
          fill: yellow,
        },
        disc: { shape: { center: [44, -76], radius: 10 }, fill: cocoa },
      },
    },
  }),
};
