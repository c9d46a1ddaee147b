import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { parseSpline } from '@/artwork/engine/characters/splines';

const { brown, cocoa } = COLORS;

const PATCHES =
  '-62,-162,17 -22,-170,14 -34,-132,15 10,-144,17 22,-190,15 48,-166,10 50,-222,13 28,-236,9 44,-268,12 38,-304,13 58,-330,9 -76,-124,9';

export const GIRAFFE: FreeformSpecies = {
  name: 'giraffe',
  color: '#f9cb62',
  portraitSize: 230,
  legs: { hipX: -66, shoulderX: 34, length: 130, thighWidth: 42, ankleWidth: 23, hoofColor: cocoa },
  neckwearAnchor: { offset: [44, -280], rotation: 8, scale: 0.75 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { line: '-88,-164 -114,-146 -122,-112', stroke: color, width: 7 },
    tuft: { shape: '-122,-122! -112,-100 -126,-82! -134,-104', fill: cocoa },
    mane: {
      shape: { center: [0, 0], radius: 13 },
      fill: '#b95a34',
      copies: distributeAlong('-6,-196 16,-280 28,-370', 9),
    },
    body: {
      shape: [
        '-96,-150 -60,-186 -10,-198 16,-270 30,-380 72,-380 68,-270 66,-160 30,-106 -60,-106',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        patches: {
          shape: parseSpline(PATCHES).map(({ point, size }) => ({
            center: point,
            radius: size - 3,
            tipCount: 3,
            innerRatio: 0.85,
          })),
          fill: '#d47a38',
          outset: 4,
        },
      },
    },
    ossicones: { line: ['50,-424 44,-460', '80,-426 84,-462'], stroke: color, width: 10 },
    ossiconeTips: { shape: { dots: '43,-464,10 85,-466,10' }, fill: brown },
    ears: {
      shape: ['26,-400! -6,-404 -24,-432! 12,-430', '100,-408! 116,-432 146,-436! 132,-410'],
      fill: color,
      shadowWidth: 5,
    },
    head: {
      shape: '16,-394 56,-434 106,-420 132,-388 152,-360 130,-330 76,-332 30,-354',
      fill: color,
      shadowWidth: 7,
      markings: {
        snout: {
          shape: { center: [130, -348], radius: [42, 36] },
          fill: '#f7dfb8',
          shadowWidth: 4,
        },
      },
    },
    nostrils: { shape: { dots: '122,-366,3 140,-368,3' }, fill: brown },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 52,
        mouth: { offset: [48, 52], rotation: -6, scale: 0.9 },
        hasLashes: true,
      }),
      offset: [74, -393],
      rotation: -4,
      scale: 0.86,
    },
  }),
};
