import { createFlower } from '@/artwork/drawings/scenery/plants';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral, green, pink, slate, tan, white } = COLORS;

export const GOAT: FreeformSpecies = {
  name: 'goat',
  color: '#c9c0c4',
  portraitSize: 290,
  legs: { hipX: -80, shoulderX: 42, length: 112, thighWidth: 54, ankleWidth: 27, hoofColor: slate },
  createBody: ({ color, expression, nearLegs }) => ({
    tail: { shape: '-100,-150! -134,-172 -138,-214! -108,-196 -88,-170!', fill: '#8b7c86' },
    body: {
      shape: [
        '-118,-136 -80,-182 -6,-182 24,-236 88,-236 86,-130 44,-84 10,-72! 0,-82! -20,-70! -30,-82! -94,-92',
        ...nearLegs,
      ],
      fill: color,
      shadowWidth: 10,
      markings: { patch: { shape: '-70,-190 4,-190 0,-140 -30,-122 -62,-144', fill: white } },
    },
    earsAndHorns: {
      offset: [72, -276],
      copies: [{}, { isFlipped: true }],
      parts: {
        horn: {
          shape: { tube: '-24,-50,28 -36,-94,22 -62,-116,14 -84,-108,5' },
          fill: '#5f4a52',
          markings: {
            ridges: {
              line: ['-46,-68 -12,-76', '-52,-86 -22,-102', '-58,-100 -50,-126'],
              stroke: tan,
              width: 3,
            },
          },
        },
        ear: {
          shape: '-48,-38! -94,-34 -126,2! -84,6 -54,-12!',
          fill: '#8b7c86',
          markings: { lining: { shape: '-60,-24! -88,-22 -108,-4! -82,-6', fill: pink } },
        },
      },
    },
    beard: {
      shape: '50,-212! 98,-212! 94,-180 82,-166! 78,-176! 68,-150! 54,-180',
      fill: white,
      shadowWidth: 4,
    },
    head: {
      shape: '72,-338 122,-320 138,-272 114,-220 74,-200 32,-220 6,-272 22,-320',
      fill: color,
      shadowWidth: 6,
      markings: {
        blaze: {
          shape: [{ tube: '72,-340,30 74,-270,16' }, { center: [74, -228], radius: [36, 34] }],
          fill: white,
        },
      },
    },
    face: { parts: createFace({ expression, eyeDistance: 64, mouth: null }), offset: [74, -278] },
    flower: {
      parts: createFlower({ color: coral, stemColor: green }),
      offset: [84, -230],
      rotation: 94,
      scale: 0.85,
    },
    muzzle: { parts: createMuzzle(expression, '#c9607a'), offset: [74, -248], scale: 0.95 },
  }),
};
