import { createFace, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { pink, tan, white } = COLORS;

const PATCH_COLOR = '#54475a';

export const COW: FreeformSpecies = {
  name: 'cow',
  color: white,
  portraitSize: 290,
  legs: {
    hipX: -106,
    shoulderX: 46,
    length: 100,
    thighWidth: 62,
    ankleWidth: 40,
    hoofColor: PATCH_COLOR,
  },
  hatAnchor: { offset: [88, -338], rotation: 4, scale: 0.8 },
  neckwearAnchor: { offset: [84, -166] },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { line: '-140,-180 -176,-164 -184,-116', stroke: getShadowColor(color), width: 11 },
    tailTuft: { shape: '-184,-128 -200,-100 -188,-70! -170,-100', fill: PATCH_COLOR },
    body: {
      shape: ['-152,-150 -120,-218 -20,-224 70,-226 96,-140 64,-74 -30,-62 -126,-80', ...nearLegs],
      fill: color,
      shadowWidth: 14,
      markings: {
        patches: {
          shape: [
            '-160,-220 -84,-232 -72,-186 -104,-170 -118,-134 -160,-140',
            '-56,-130 -24,-160 16,-140 18,-100 -16,-104 -44,-92',
            { center: [-24, -222], radius: [28, 24] },
          ],
          fill: PATCH_COLOR,
        },
      },
    },
    earsAndHorns: {
      offset: [88, -280],
      copies: [{}, { isFlipped: true }],
      parts: {
        horn: { shape: { tube: '-40,-44,24 -58,-66,18 -56,-90,7' }, fill: tan, shadowWidth: 3 },
        ear: {
          shape: '-60,-26! -98,-38 -132,-16! -100,8 -64,0!',
          fill: PATCH_COLOR,
          markings: { lining: { shape: '-72,-14! -96,-24 -116,-15! -96,-4', fill: pink } },
        },
      },
    },
    head: {
      shape: '88,-344 146,-322 166,-256 152,-196 88,-178 24,-196 10,-256 30,-322',
      fill: color,
      shadowWidth: 8,
      markings: {
        patch: { shape: '104,-346 108,-292 104,-258 140,-244 180,-260 170,-340', fill: '#d9a572' },
      },
    },
    forelock: {
      shape: { center: [86, -338], radius: [32, 18], lobeCount: 7, lobeDepth: 0.25 },
      fill: PATCH_COLOR,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 68, mouth: null, hasLashes: true }),
      offset: [91, -276],
      scale: 1.05,
    },
    snout: {
      shape: '92,-248 150,-238 168,-202 140,-172 92,-166 42,-172 16,-202 34,-238',
      fill: pink,
      shadowWidth: 6,
    },
    nostrils: {
      shape: [
        { center: [66, -222], radius: [6, 8] },
        { center: [118, -222], radius: [6, 8] },
      ],
      fill: '#cf6a80',
    },
    mouth: { parts: createMouth(expression), offset: [92, -200], scale: 1.2 },
  }),
};
