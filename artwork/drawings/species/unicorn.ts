import type { Part } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Spline } from '@/artwork/engine/characters/splines';

const { cream, ink, lilac, mint, pink, rose, white, yellow } = COLORS;

const BLOND = '#fbd56f';

function createHairLock(tube: Spline, color: string): Part {
  return {
    shape: { tube },
    fill: color,
    shadowWidth: 7,
    markings: { strand: { line: tube, stroke: getHighlightColor(color, 0.5), width: 2.5 } },
  };
}

export const UNICORN: FreeformSpecies = {
  name: 'unicorn',
  tags: ['pony', 'horse'],
  portraitSize: 320,
  color: white,
  legs: { hipX: -72, shoulderX: 56, length: 132, thighWidth: 64, ankleWidth: 35, hoofColor: lilac },
  hatAnchor: { offset: [92, -362], rotation: -10, scale: 0.7 },
  neckwearAnchor: { offset: [60, -214], rotation: 18, scale: 0.8 },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: [
      createHairLock('-104,-168,14 -146,-170,34 -152,-100,30 -176,-48,3', mint),
      createHairLock('-104,-172,14 -156,-190,38 -178,-124,34 -216,-84,3', BLOND),
      createHairLock('-100,-176,14 -150,-216,32 -196,-176,32 -232,-146,3', rose),
    ],
    mane: [
      createHairLock('40,-290,30 4,-236,42 -10,-200,28 -44,-190,3', mint),
      createHairLock('50,-330,30 2,-296,46 -16,-254,32 -54,-240,3', BLOND),
      createHairLock('84,-364,26 24,-358,48 -8,-318,36 -50,-308,3', rose),
    ],
    body: {
      shape: [
        '-114,-156 -70,-196 -4,-194 24,-226 40,-290 100,-280 100,-210 96,-140 50,-96 -20,-90 -90,-104',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        chinShadow: {
          shape: { center: [84, -244], radius: [44, 20] },
          fill: getShadowColor(color),
          edgeBlur: 5,
        },
        dapples: {
          shape: {
            dots: '-80,-172,7 -56,-180,5 -60,-160,6 -34,-172,7 -12,-180,4 -84,-150,4 -36,-150,3',
          },
          fill: '#e6d6f4',
        },
      },
    },
    horn: {
      shape: '108,-358! 152,-464! 142,-348!',
      fill: yellow,
      shadowWidth: 5,
      markings: {
        spiral: {
          line: ['108,-388 150,-376', '118,-410 154,-400', '130,-432 156,-424'],
          stroke: cream,
          width: 4,
        },
      },
    },
    head: {
      shape: [
        '30,-320 70,-368 130,-364 166,-330 202,-302 200,-258 156,-240 96,-246 44,-272',
        '48,-340! 34,-380 44,-416! 76,-392 86,-356!',
      ],
      fill: color,
      shadowWidth: 7,
      markings: {
        snout: { shape: { center: [200, -274], radius: [42, 50] }, fill: '#fbcdd0', edgeBlur: 3 },
        earLining: { shape: '58,-356! 48,-396! 72,-368', fill: pink },
      },
    },
    forelock: {
      shape: '78,-372! 120,-382 156,-356 166,-322! 130,-342 104,-340! 108,-350',
      fill: rose,
      shadowWidth: 5,
    },
    cheek: createBlush({ center: [100, -276], radius: 19 }),
    face: {
      parts: createEye({ expression, hasLashes: true }),
      offset: [116, -308],
      rotation: 6,
      scale: 1.3,
    },
    nostril: { shape: { center: [186, -290], radius: 4 }, fill: rose },
    lips: { line: '154,-268 168,-259 184,-262', stroke: ink, width: 3.2 },
  }),
};
