import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, pink, teal, white, yellow } = COLORS;

export const FURRY_CYCLOPS: FreeformSpecies = {
  name: 'furry monster',
  tags: ['monster', 'cyclops'],
  color: '#f0709a',
  portraitSize: 340,
  createBody: ({ color, expression }) => ({
    horns: {
      shape: { tube: '-56,-306,38 -92,-340,30 -86,-388,5' },
      fill: cream,
      markings: {
        stripes: { line: ['-110,-322 -62,-346', '-112,-356 -66,-362'], stroke: teal, width: 9 },
      },
      copies: [{}, { isFlipped: true }],
    },
    feet: {
      parts: {
        foot: {
          shape: [{ tube: '-48,-60,46 -52,-18,42' }, { center: [-62, -14], radius: [42, 19] }],
          fill: getShadowColor(color, 0.8),
        },
        claws: { shape: { dots: '-92,-4,8 -74,0,8 -56,1,8' }, fill: cream },
      },
      copies: [{}, { isFlipped: true }],
    },
    arms: {
      shape: [
        { tube: '-90,-170,50 -144,-190,42 -166,-232,40' },
        { dots: '-190,-246,12 -172,-260,12 -150,-254,12' },
      ],
      fill: color,
      shadowWidth: 7,
      copies: [{}, { isFlipped: true }],
    },
    body: {
      shape: [
        { center: [0, -186], radius: [124, 148], lobeCount: 26, lobeDepth: 0.09 },
        '-30,-320! -26,-362! -6,-340! 8,-372! 18,-338! 38,-352! 32,-316!',
      ],
      fill: color,
      shadowWidth: 16,
      markings: {
        belly: {
          shape: { center: [4, -70], radius: [70, 52], lobeCount: 14, lobeDepth: 0.12 },
          fill: '#fcc7c9',
        },
        fur: {
          line: ['-8,0 -6,12', '4,-2 6,14'],
          stroke: getShadowColor(color),
          width: 3.5,
          copies: [
            { offset: [-84, -250] },
            { offset: [84, -250] },
            { offset: [-88, -136] },
            { offset: [94, -136] },
          ],
        },
      },
    },
    face: {
      offset: [4, -238],
      parts: {
        sclera: { shape: { center: [0, -6], radius: 47 }, fill: white, shadowWidth: 5 },
        iris: { shape: { center: [2, -4], radius: 29 }, fill: yellow },
        pupil: { parts: createEye({ expression }), offset: [2, -4], stretch: [2.4, 2] },
        cheeks: [
          createBlush({ center: [-74, 44], radius: 19, color: pink }),
          createBlush({ center: [74, 44], radius: 19, color: pink }),
        ],
        mouth: { parts: createMouth(expression), offset: [0, 64], stretch: [2.9, 2.1] },
        teeth: {
          shape: ['-30,60! -22,76! -12,62!', '12,62! 22,75! 30,59!'],
          fill: white,
          outset: 2,
        },
      },
    },
  }),
};
