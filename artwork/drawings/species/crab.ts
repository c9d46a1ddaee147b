import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { pink } = COLORS;

export const CRAB: FreeformSpecies = {
  name: 'crab',
  color: '#ea5a41',
  portraitSize: 380,
  hatAnchor: { offset: [0, -146], scale: 0.55 },
  createBody: ({ color, expression }) => ({
    legs: {
      shape: [
        { tube: '70,-70,16 122,-66,14 146,-28,5' },
        { tube: '60,-54,16 104,-42,14 116,-6,5' },
        { tube: '44,-44,16 76,-28,14 80,0,5' },
      ],
      fill: getShadowColor(color),
      copies: [{}, { isFlipped: true }],
    },
    eyeStalks: {
      shape: [{ tube: '32,-130,13 40,-176,13' }, { center: [40, -185], radius: [24, 26] }],
      fill: color,
      copies: [{}, { isFlipped: true }],
    },
    claws: {
      shape: [
        { tube: '0,0,20 44,-22,18 58,-62,20' },
        '58,-50 20,-84 34,-144! 58,-98! 92,-138! 100,-84',
      ],
      fill: color,
      shadowWidth: 10,
      copies: [
        { offset: [76, -100], rotation: -8 },
        { offset: [-76, -100], rotation: -16, isFlipped: true },
      ],
    },
    shell: {
      shape: '0,-148 74,-130 106,-86 66,-40 0,-28 -66,-40 -106,-86 -74,-130',
      fill: color,
      shadowWidth: 14,
    },
    spots: { shape: { dots: '-50,-120,5 -34,-128,3 56,-118,5' }, fill: pink },
    leftCheek: createBlush({ center: [-52, -88], color: pink }),
    rightCheek: createBlush({ center: [54, -88], color: pink }),
    face: {
      offset: [3, -184],
      parts: {
        leftEye: {
          parts: createEye({ expression, hasSclera: true }),
          offset: [-40, 0],
          scale: 1.35,
        },
        rightEye: {
          parts: createEye({ expression, side: 'right', hasSclera: true }),
          offset: [40, 0],
          scale: 1.35,
        },
      },
    },
    mouth: { parts: createMouth(expression), offset: [2, -98], scale: 1.5 },
  }),
};
