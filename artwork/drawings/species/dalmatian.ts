import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { ink, slate, white } = COLORS;

export const DALMATIAN: FreeformSpecies = {
  name: 'dalmatian',
  color: white,
  neckwearAnchor: { offset: [68, -212], rotation: 4, scale: 0.85 },
  createBody: ({ color, expression }) => ({
    farLegs: {
      shape: [
        { tube: '-66,-130,52 -58,-70,30 -50,-14,26' },
        { center: [-41, -10], radius: [23, 12] },
        { tube: '70,-150,44 128,-132,29 142,-92,29' },
      ],
      fill: getShadowColor(color),
      markings: { spots: { shape: { dots: '-56,-60,7 122,-136,8' }, fill: slate } },
    },
    body: {
      shape: [
        { tube: '-78,-150,90 -20,-146,88 44,-154,110' },
        { tube: '52,-170,80 72,-250,64' },
        { tube: '-86,-136,72 -112,-68,32 -112,-14,27' },
        { center: [-103, -10], radius: [25, 13] },
        { tube: '44,-130,54 42,-66,32 40,-14,29' },
        { center: [49, -10], radius: [25, 13] },
        { tube: '-108,-172,24 -150,-204,17 -152,-260,8' },
      ],
      fill: color,
      shadowWidth: 9,
      markings: {
        spots: {
          shape: {
            dots: '-92,-164,15 -52,-182,10 -56,-136,13 -14,-162,15 -102,-112,9 -112,-52,7 14,-122,9 26,-186,9 56,-138,12 40,-78,8 46,-40,6 88,-160,7 -146,-204,8 -154,-240,6 -22,-112,6',
          },
          fill: ink,
        },
      },
    },
    head: {
      offset: [78, -288],
      rotation: -8,
      parts: {
        skull: {
          shape: '0,-72 56,-54 74,0 66,50 14,78 -46,58 -72,4 -56,-54',
          fill: color,
          shadowWidth: 7,
          markings: {
            spots: { shape: { dots: '-20,-52,8 6,-60,5 30,-48,7 -40,44,5 2,-36,4' }, fill: ink },
          },
        },
        ears: {
          shape: [
            '-38,-68! -86,-56 -112,6 -90,40 -66,6 -60,-34',
            '40,-68! 88,-66 122,-20 106,14 76,-8 62,-38',
          ],
          fill: ink,
          markings: { flecks: { shape: { dots: '-92,-8,5 -82,-36,4 98,-24,5' }, fill: white } },
        },
        face: { parts: createFace({ expression, eyeDistance: 62, mouth: null }), offset: [6, -8] },
        snout: { shape: { center: [14, 40], radius: [40, 33] }, fill: color, shadowWidth: 5 },
        muzzle: { parts: createMuzzle(expression), offset: [16, 23], scale: 1.35 },
      },
    },
  }),
};
