import { createFace, createMouth } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { brown, cocoa, ink, white } = COLORS;

export const WALRUS: FreeformSpecies = {
  name: 'walrus',
  color: '#b98468',
  portraitSize: 310,
  hatAnchor: { offset: [44, -312], rotation: -10 },
  createBody: ({ color, expression }) => ({
    farFlippers: {
      shape: [
        '116,-150! 166,-166 206,-204! 198,-140 130,-90!',
        '-160,-56! -204,-68 -224,-108! -170,-100',
        '-168,-60! -166,-110 -138,-138! -134,-84',
      ],
      fill: getShadowColor(color, 0.7),
      outset: 3,
    },
    body: {
      shape:
        '-172,-78! -110,-92 -58,-160 -38,-260 10,-312 86,-312 134,-256 146,-150 138,-50 70,-2 -60,-2 -146,-26',
      fill: color,
      shadowWidth: 16,
      markings: {
        belly: { shape: { center: [76, -66], radius: [70, 80] }, fill: '#d7ab8a' },
        folds: {
          line: [
            '-50,-180 -24,-160 0,-154',
            '-66,-146 -44,-130 -22,-126',
            '-110,-90 -100,-70 -102,-52',
          ],
          stroke: getShadowColor(color, 1.2),
          width: 4,
        },
      },
    },
    nearFlipper: { shape: '-30,-84 16,-72 8,-14 -74,4! -50,-36', fill: color, shadowWidth: 8 },
    mouth: { parts: createMouth(expression), offset: [60, -178], scale: 1.1 },
    tusks: {
      shape: [
        { tube: '26,-184,23 22,-136,19 30,-90,5' },
        { tube: '94,-184,23 98,-136,19 90,-90,5' },
      ],
      fill: white,
      shadowWidth: 4,
    },
    face: {
      parts: createFace({ expression, eyeDistance: 74, mouth: null, browColor: cocoa }),
      offset: [58, -252],
      scale: 1.05,
    },
    whiskerPads: {
      shape: [
        { center: [28, -200], radius: [39, 28] },
        { center: [92, -200], radius: [39, 28] },
      ],
      fill: '#f3d8b8',
      shadowWidth: 5,
    },
    whiskers: {
      shape: {
        dots: '10,-204,2.5 26,-208,2.5 20,-192,2.5 38,-194,2.5 110,-204,2.5 94,-208,2.5 100,-192,2.5 82,-194,2.5',
      },
      fill: brown,
    },
    nose: { shape: '42,-228 60,-234 78,-228 60,-210', fill: ink },
  }),
};
