import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Spline } from '@/artwork/engine/characters/splines';
import { createFeatheredWing } from './featheredWing';

const { butter, cocoa, orange, red, rose, yellow } = COLORS;

const createPlume = (tube: Spline, fill: string): Part => ({
  shape: { tube },
  fill,
  shadowWidth: 5,
});

export const PHOENIX: FreeformSpecies = {
  name: 'phoenix',
  tags: ['firebird', 'mythical'],
  color: '#f2703f',
  portraitSize: 260,
  createBody: ({ color, expression }) => ({
    tail: [
      createPlume('-8,-140,16 -60,-84,30 -124,-78,40 -164,-112,3', rose),
      createPlume('8,-140,16 50,-84,28 104,-66,36 146,-92,3', rose),
      createPlume('-4,-140,16 -30,-66,32 -76,-26,42 -128,-30,3', orange),
      createPlume('4,-140,16 24,-70,30 54,-24,38 104,-16,3', orange),
      createPlume('0,-140,18 0,-70,32 -8,-16,42 -38,22,3', yellow),
    ],
    wings: {
      parts: createFeatheredWing({ color: red, featherColors: [yellow, orange] }),
      copies: [
        { offset: [-46, -208], rotation: -22 },
        { offset: [46, -208], rotation: 22, isFlipped: true },
      ],
    },
    crest: [
      createPlume('-10,-340,22 -36,-378,26 -66,-388,3', red),
      createPlume('16,-340,22 38,-376,24 36,-408,3', orange),
      createPlume('2,-340,24 0,-390,32 -22,-434,3', yellow),
    ],
    body: {
      shape: [
        '0,-270 48,-240 62,-180 36,-126 0,-114 -36,-126 -62,-180 -48,-240',
        { center: [2, -296], radius: [68, 60] },
      ],
      fill: color,
      shadowWidth: 9,
      markings: {
        breast: {
          shape: '2,-124 -36,-160 -30,-212! -14,-196! 2,-234! 18,-196! 34,-212! 40,-160',
          fill: butter,
        },
        mask: { shape: { dots: '-22,-292,34 28,-292,34' }, fill: '#ffdcae' },
      },
    },
    feet: {
      line: ['0,0 -8,18', '0,0 6,19'],
      stroke: cocoa,
      width: 6,
      copies: [{ offset: [-20, -124] }, { offset: [22, -124] }],
    },
    face: {
      parts: createFace({ expression, eyeDistance: 48, mouth: null, hasLashes: true }),
      offset: [3, -299],
      scale: 1.1,
    },
    beak: { shape: '-10,-284! 3,-292 17,-284! 4,-260!', fill: '#e79a1e', outset: 1 },
  }),
};
