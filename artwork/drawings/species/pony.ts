import type { Part } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Spline } from '@/artwork/engine/characters/splines';

const { butter, cocoa, cream, pink, red, teal } = COLORS;

const MANE_COLOR = '#fbe2a8';

function createManeLock(tube: Spline): Part {
  return {
    shape: { tube },
    fill: MANE_COLOR,
    shadowWidth: 6,
    markings: { strand: { line: tube, stroke: '#e6b870', width: 2.5 } },
  };
}

export const PONY: FreeformSpecies = {
  name: 'pony',
  tags: ['horse'],
  color: '#b9744a',
  portraitSize: 290,
  legs: { hipX: -84, shoulderX: 50, length: 116, thighWidth: 64, ankleWidth: 36, hoofColor: cocoa },
  hatAnchor: { offset: [96, -356], scale: 0.75 },
  neckwearAnchor: { offset: [60, -214], rotation: 14, scale: 0.85 },
  createBody: ({ color, expression, nearLegs }) => ({
    hair: [
      '-114,-162,16 -156,-160,40 -162,-96,38 -186,-46,4',
      '-112,-166,14 -164,-184,34 -192,-128,30 -216,-100,3',
      '36,-280,30 4,-236,42 -6,-206,28 -30,-192,3',
      '46,-322,30 4,-292,46 -12,-254,32 -44,-238,3',
      '80,-354,26 26,-346,46 -2,-314,36 -40,-302,3',
    ].map(createManeLock),
    body: {
      shape: [
        '-128,-146 -84,-190 -10,-186 20,-220 36,-284 100,-274 98,-200 94,-130 48,-84 -26,-76 -102,-92',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        blanket: {
          shape: { x: -78, y: -200, width: 92, height: 90, cornerRadius: 16 },
          fill: teal,
          markings: {
            zigzag: {
              line: '-78,-122! -66,-132! -54,-122! -42,-132! -30,-122! -18,-132! -6,-122! 6,-132! 16,-122!',
              stroke: butter,
              width: 4,
            },
          },
        },
      },
    },
    saddle: {
      shape: '-76,-206! -34,-194 6,-208! 2,-166 -32,-148 -68,-166',
      fill: red,
      outset: 2,
      shadowWidth: 5,
    },
    farEar: {
      shape: '104,-352! 116,-384 134,-402! 144,-370 138,-340!',
      fill: getShadowColor(color),
    },
    head: {
      shape: [
        '28,-312 66,-358 128,-356 164,-320 198,-288 196,-244 152,-226 94,-236 42,-264',
        '44,-332! 34,-372 44,-406! 74,-384 84,-348!',
      ],
      fill: color,
      shadowWidth: 7,
      markings: {
        blaze: { shape: { tube: '118,-350,14 128,-306,18 166,-270,34' }, fill: cream },
        snout: { shape: { center: [178, -252], radius: [52, 42] }, fill: '#f3d3b4' },
        earLining: { shape: '56,-348! 48,-386! 70,-360', fill: pink },
      },
    },
    forelock: {
      shape: '70,-362! 114,-374 148,-354 156,-326! 124,-338 92,-330! 96,-344',
      fill: MANE_COLOR,
      shadowWidth: 4,
    },
    cheek: createBlush({ center: [82, -270], radius: 17 }),
    face: {
      offset: [116, -302],
      parts: {
        leftEye: {
          parts: createEye({ expression, hasSclera: true, hasLashes: true }),
          offset: [-20, 0],
          scale: 1.2,
        },
        rightEye: {
          parts: createEye({ expression, side: 'right', hasSclera: true }),
          offset: [38, -6],
          scale: 0.95,
        },
      },
    },
    nostrils: { shape: { dots: '164,-272,4.5 186,-276,4' }, fill: cocoa },
    mouth: { parts: createMouth(expression), offset: [162, -252], rotation: -6 },
  }),
};
