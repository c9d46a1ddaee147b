import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { cream, pink, white } = COLORS;

export const CORGI: FreeformSpecies = {
  name: 'corgi',
  color: '#ee9f48',
  portraitSize: 300,
  neckwearAnchor: { offset: [68, -140] },
  createBody: ({ color, expression }) => ({
    farLegs: {
      shape: [
        { tube: '-84,-60,40 -78,-14,28' },
        { center: [-69, -10], radius: [23, 12] },
        { tube: '92,-80,40 134,-62,30 146,-40,30' },
      ],
      fill: getShadowColor(white),
    },
    tail: {
      shape: { center: [-158, -140], radius: 26, lobeCount: 7, lobeDepth: 0.15 },
      fill: color,
      highlightWidth: 8,
    },
    body: {
      shape: [
        { tube: '-102,-100,122 -20,-92,112 56,-104,132' },
        { tube: '-118,-70,62 -130,-14,30' },
        { center: [-121, -10], radius: [26, 13] },
        { tube: '50,-70,52 48,-14,32' },
        { center: [57, -10], radius: [26, 13] },
      ],
      fill: color,
      highlightWidth: 9,
      markings: {
        underside: {
          shape:
            '-180,-110! -146,-84 -130,-40! -60,-52 10,-56 22,-110 10,-180! 150,-180! 150,10! -180,10!',
          fill: white,
        },
        shade: {
          line: ['-100,-36 -30,-33 22,-38', '-146,2 -96,2', '32,2 82,2'],
          stroke: getShadowColor(white),
          width: 10,
        },
        fur: {
          line: ['-90,-124 -76,-118', '-60,-108 -46,-102', '-30,-124 -16,-118'],
          stroke: getShadowColor(color),
          width: 3.5,
        },
      },
    },
    head: {
      offset: [72, -212],
      rotation: 6,
      parts: {
        ears: {
          shape: '-76,-14! -102,-80 -96,-136 -76,-138 -38,-104 -14,-56!',
          fill: color,
          markings: {
            lining: { shape: '-68,-36! -86,-80 -82,-118! -52,-92 -36,-56!', fill: pink },
          },
          copies: [{}, { isFlipped: true }],
        },
        skull: {
          shape: '0,-72 58,-56 84,-4 88,36 52,68 0,78 -52,68 -88,36 -84,-4 -58,-56',
          fill: color,
          highlightWidth: 8,
          markings: {
            blaze: {
              shape: '-6,-76! 10,-76! 18,-14 44,22 96,36! 60,80 0,84 -60,80 -96,36! -40,22 -14,-14',
              fill: white,
              shadowWidth: 7,
            },
          },
        },
        face: {
          parts: createFace({ expression, eyeDistance: 76, mouth: null, browColor: cream }),
          offset: [2, -6],
        },
        muzzle: { parts: createMuzzle(expression), offset: [2, 20], scale: 1.35 },
        tongue: { shape: { tube: '2,60,19 3,70,21' }, fill: COLORS.tongue },
      },
    },
  }),
};
