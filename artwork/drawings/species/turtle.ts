import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { butter, green, lime, yellow } = COLORS;

export const TURTLE: FreeformSpecies = {
  name: 'turtle',
  color: lime,
  hatAnchor: { offset: [132, -236], rotation: 8, scale: 0.75 },
  createBody: ({ color, expression }) => ({
    farFlippers: {
      shape: [
        '60,-100! 110,-70 124,-20! 66,-44 36,-90!',
        '-90,-110! -150,-106 -184,-64! -124,-62 -70,-90!',
      ],
      fill: getShadowColor(color, 0.6),
      shadowWidth: 5,
    },
    head: {
      shape: [
        { tube: '40,-120,60 110,-160,56' },
        '70,-190 118,-240 180,-224 198,-176 160,-134 96,-138',
      ],
      fill: color,
      shadowWidth: 10,
    },
    belly: { shape: '-116,-116! 80,-122! 50,-78 -20,-66 -86,-80', fill: butter, shadowWidth: 7 },
    shell: {
      shape: '-126,-118! -98,-204 -20,-238 54,-204 84,-124! -20,-106',
      fill: '#2f8f72',
      shadowWidth: 14,
      markings: {
        plates: {
          shape: { center: [0, 0], radius: 23, tipCount: 3, innerRatio: 1 },
          fill: '#72bd86',
          outset: 4,
          copies: [
            { offset: [-22, -176], scale: 1.2 },
            { offset: [-84, -156] },
            { offset: [40, -158] },
            { offset: [-66, -218], scale: 0.9 },
            { offset: [24, -220], scale: 0.9 },
            { offset: [-50, -118], scale: 0.8 },
            { offset: [10, -118], scale: 0.8 },
          ],
        },
      },
    },
    shellRim: { line: '-128,-118 -20,-104 84,-124', stroke: yellow, width: 15 },
    nearFlipper: { shape: '36,-98 14,-34 -56,0! -42,-52 -6,-96', fill: color, shadowWidth: 7 },
    flipperSpots: { shape: { dots: '0,-64,6 -18,-42,5 12,-80,4' }, fill: green },
    face: {
      parts: createFace({ expression, eyeDistance: 60, mouth: { offset: [4, 24] } }),
      offset: [142, -190],
      rotation: -4,
      scale: 0.82,
    },
  }),
};
