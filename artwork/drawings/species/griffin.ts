import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createFeatheredWing } from './featheredWing';

const { brown, orange, silver, white, yellow } = COLORS;

export const GRIFFIN: FreeformSpecies = {
  name: 'griffin',
  tags: ['gryphon', 'mythical'],
  color: '#e9ad58',
  legs: { hipX: -80, shoulderX: 52, length: 96, thighWidth: 70, ankleWidth: 42 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { shape: { tube: '-110,-130,16 -170,-116,13 -198,-160,12' }, fill: color },
    tailTuft: { shape: '-196,-148! -224,-180 -204,-228! -178,-186', fill: brown, shadowWidth: 5 },
    farWing: {
      parts: createFeatheredWing({ color: brown, featherColors: ['#3c6ea8'] }),
      offset: [-4, -170],
      rotation: 12,
    },
    body: {
      shape: ['-124,-120 -84,-174 0,-174 70,-196 104,-130 64,-66 -20,-62 -96,-72', ...nearLegs],
      fill: color,
      shadowWidth: 13,
    },
    nearWing: {
      parts: createFeatheredWing({ color: '#bfe0f2', featherColors: ['#4f8cc9', '#6fa9dc'] }),
      offset: [0, -140],
      rotation: -6,
      scale: 1.05,
    },
    earTufts: {
      shape: [
        '34,-316! 8,-352 8,-392! 48,-368 70,-340!',
        '96,-340! 104,-374 126,-396! 140,-356 134,-322!',
      ],
      fill: color,
      shadowWidth: 5,
    },
    head: {
      shape:
        '84,-352 146,-326 162,-264 134,-206 126,-150! 106,-164! 92,-122! 70,-152! 44,-126! 36,-166! 8,-158! 20,-204 -2,-228! 12,-246! -6,-268! 12,-282 28,-328',
      fill: white,
      shadowWidth: 10,
      markings: {
        feathers: {
          line: ['52,-200 61,-191 70,-200', '82,-196 91,-187 100,-196'],
          stroke: silver,
          width: 3,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 54, mouth: null, browColor: brown }),
      offset: [96, -284],
      scale: 1.25,
    },
    lowerBeak: { shape: '88,-252! 132,-248! 112,-226', fill: orange },
    upperBeak: {
      shape: '82,-256! 106,-276 146,-268 160,-240 150,-216! 134,-242',
      fill: yellow,
      shadowWidth: 5,
    },
  }),
};
