import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';

const { cocoa, cream } = COLORS;

export const MEERKAT: FreeformSpecies = {
  name: 'meerkat',
  color: '#cfa070',
  portraitSize: 230,
  neckwearAnchor: { offset: [4, -238], scale: 0.9 },
  createBody: ({ color, expression }) => ({
    tail: {
      shape: { tube: '-30,-44,30 -96,-18,20 -146,-34,13 -164,-76,5' },
      fill: color,
      shadowWidth: 5,
      markings: { tip: { shape: { center: [-164, -66], radius: 34 }, fill: cocoa, edgeBlur: 4 } },
    },
    body: {
      shape: [
        '0,-270 36,-246 48,-170 60,-84 44,-30 0,-24 -44,-30 -58,-84 -44,-170 -34,-246',
        { center: [-38, -46], radius: [28, 40] },
        { center: [40, -46], radius: [28, 40] },
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        belly: { shape: { center: [6, -118], radius: [32, 84] }, fill: '#f6e2c0', edgeBlur: 3 },
        bands: {
          line: ['-58,-130 -40,-126', '-62,-108 -42,-104', '-64,-86 -44,-84'],
          stroke: '#8d6144',
          width: 6,
        },
      },
    },
    feet: {
      shape: [
        { center: [-42, -8], radius: [28, 11] },
        { center: [46, -8], radius: [28, 11] },
      ],
      fill: '#7a5240',
    },
    arms: {
      shape: { tube: '38,-212,26 44,-174,22 20,-148,18' },
      fill: getShadowColor(color, 0.5),
      markings: { paw: { shape: { center: [18, -146], radius: 16 }, fill: '#7a5240' } },
      offset: [3, 0],
      copies: [{}, { isFlipped: true }],
    },
    head: {
      offset: [4, -304],
      rotation: 8,
      parts: {
        ears: { shape: { dots: '-68,-6,17 70,-6,16' }, fill: cocoa },
        skull: {
          shape: '0,-58 50,-42 68,0 44,38 6,60 -38,38 -66,0 -48,-42',
          fill: getHighlightColor(color, 0.25),
          shadowWidth: 6,
          markings: {
            muzzle: { shape: { center: [6, 40], radius: [42, 28] }, fill: cream, edgeBlur: 3 },
          },
        },
        eyePatches: {
          shape: '12,-8 28,-24 48,-12 50,10 28,12',
          fill: '#7a5240',
          offset: [3, -2],
          copies: [{}, { isFlipped: true }],
        },
        face: {
          parts: createFace({ expression, eyeDistance: 58, hasSclera: true, mouth: null }),
          offset: [5, -7],
        },
        muzzle: { parts: createMuzzle(expression), offset: [6, 20], scale: 0.9 },
      },
    },
  }),
};
