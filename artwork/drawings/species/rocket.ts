import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral, cream, silver, slate, teal, white, yellow } = COLORS;

export const ROCKET: FreeformSpecies = {
  name: 'rocket',
  color: coral,
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    flame: {
      shape: '-34,-104! -42,-56 -22,-26! -16,-44! 0,8! 16,-44! 24,-28! 42,-58 34,-104!',
      fill: yellow,
      shadowWidth: 7,
    },
    flameCore: { shape: '-18,-104! -16,-70 0,-44! 16,-70 18,-104!', fill: cream },
    fins: {
      shape: [
        '-66,-220! -122,-160 -124,-74! -92,-116 -46,-128!',
        '66,-220! 122,-160 124,-74! 92,-116 46,-128!',
      ],
      fill: color,
      shadowWidth: 10,
    },
    nozzle: { shape: { x: -42, y: -120, width: 84, height: 26, cornerRadius: 8 }, fill: teal },
    hull: {
      shape: '0,-440! 66,-356 84,-250 52,-116! -52,-116! -84,-250 -66,-356',
      fill: white,
      shadowWidth: 18,
      markings: {
        noseCone: { shape: '-90,-350! 0,-338 90,-350! 0,-480!', fill: color, shadowWidth: 7 },
        band: { line: '-84,-160 0,-148 84,-160', stroke: teal, width: 14 },
        rivets: {
          shape: { dots: '-48,-328,3 -24,-324,3 0,-323,3 24,-324,3 48,-328,3' },
          fill: silver,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 64, browColor: slate }),
      offset: [6, -270],
    },
    badge: { shape: { center: [4, -192], radius: 16, tipCount: 5 }, fill: yellow, outset: 2 },
  }),
};
