import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, cream, pink } = COLORS;

export const FAWN: FreeformSpecies = {
  name: 'fawn',
  tags: ['deer'],
  color: '#dda066',
  legs: { hipX: -76, shoulderX: 44, length: 140, thighWidth: 54, ankleWidth: 23, hoofColor: cocoa },
  hatAnchor: { offset: [66, -376], rotation: 2, scale: 0.9 },
  neckwearAnchor: { offset: [52, -232], rotation: 8, scale: 0.75 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: {
      shape: '-96,-166! -132,-186 -140,-228! -106,-212 -84,-184!',
      fill: color,
      markings: { underside: { shape: '-96,-160! -140,-184 -140,-228! -120,-194', fill: cream } },
    },
    body: {
      shape: [
        '-112,-156 -74,-198 -10,-194 16,-220 28,-280 86,-276 84,-210 80,-146 40,-108 -20,-104 -88,-112',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        bib: { shape: { center: [82, -196], radius: [28, 56] }, fill: cream },
        spots: {
          shape: {
            dots: '-84,-170,8 -56,-180,6 -60,-154,8 -30,-170,9 -4,-176,5 -88,-144,5 -30,-142,5 -4,-152,6',
          },
          fill: cream,
        },
      },
    },
    ears: {
      shape: '-38,-16! -92,-30 -124,-84! -66,-80 -30,-44!',
      fill: color,
      shadowWidth: 5,
      markings: { lining: { shape: '-48,-30! -86,-42 -104,-70! -68,-64', fill: pink } },
      offset: [66, -316],
      copies: [{}, { rotation: -6, isFlipped: true }],
    },
    head: {
      shape: '66,-382 122,-360 144,-306 116,-260 74,-242 22,-258 -10,-304 10,-358',
      fill: color,
      shadowWidth: 8,
      markings: {
        snout: { shape: { center: [74, -266], radius: [38, 32] }, fill: cream },
        eyePatches: {
          shape: [
            { center: [36, -314], radius: [18, 21] },
            { center: [108, -314], radius: [18, 21] },
          ],
          fill: '#f3d3a6',
        },
        spots: { shape: { dots: '58,-348,4 72,-340,5 86,-348,4' }, fill: cream },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 66, mouth: null, hasLashes: true }),
      offset: [72, -312],
      scale: 1.05,
    },
    muzzle: { parts: createMuzzle(expression), offset: [74, -284], scale: 0.95 },
  }),
};
