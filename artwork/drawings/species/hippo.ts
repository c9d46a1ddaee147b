import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';

const { plum, rose, white } = COLORS;

export const HIPPO: FreeformSpecies = {
  name: 'hippo',
  color: '#b39bcb',
  portraitSize: 330,
  legs: { hipX: -116, shoulderX: 20, length: 74, thighWidth: 72, ankleWidth: 56 },
  hatAnchor: { offset: [76, -288], rotation: 4, scale: 0.85 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { shape: { tube: '-160,-150,14 -186,-146,11 -198,-166,6' }, fill: color },
    body: {
      shape: ['-170,-126 -126,-204 -30,-218 60,-180 66,-86 -30,-42 -134,-58', ...nearLegs],
      fill: color,
      shadowWidth: 18,
      markings: {
        freckles: {
          shape: { dots: '-110,-172,9 -80,-186,6 -84,-158,6 -130,-146,5' },
          fill: getHighlightColor(color, 0.4),
        },
        chinShadow: {
          shape: { center: [56, -150], radius: [78, 80] },
          fill: getShadowColor(color, 0.7),
          edgeBlur: 5,
        },
      },
    },
    ears: {
      shape: { dots: '12,-284,22 140,-282,20' },
      fill: color,
      markings: { lining: { shape: { dots: '12,-285,11 140,-283,10' }, fill: rose } },
    },
    head: { shape: { center: [74, -214], radius: [82, 80] }, fill: color, shadowWidth: 7 },
    face: {
      parts: createFace({ expression, eyeDistance: 64, mouth: null, hasLashes: true }),
      offset: [82, -240],
      scale: 1.05,
    },
    snout: {
      shape: '96,-204 150,-214 196,-170 182,-106 98,-82 16,-104 2,-166 44,-212',
      fill: '#dcb9d6',
      shadowWidth: 10,
    },
    nostrils: {
      shape: [
        { center: [62, -184], radius: [8, 11] },
        { center: [138, -186], radius: [8, 11] },
      ],
      fill: plum,
    },
    grin: {
      shape: '42,-148! 100,-138 160,-150! 138,-112 100,-102 62,-112',
      fill: COLORS.mouth,
      markings: {
        tongue: { shape: { center: [100, -102], radius: [28, 16] }, fill: COLORS.tongue },
        teeth: { line: ['68,-146 68,-132', '134,-146 134,-132'], stroke: white, width: 17 },
      },
    },
  }),
};
