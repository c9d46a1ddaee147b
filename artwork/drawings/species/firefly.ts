import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createAntennae, MEMBRANE_WING } from './insectParts';

const { coral, orange, yellow } = COLORS;

export const FIREFLY: FreeformSpecies = {
  name: 'firefly',
  tags: ['lightning bug'],
  color: '#6f6fb8',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    halo: [122, 102, 84].map((radius): Part => ({
      shape: { center: [-62, -92], radius },
      fill: '#fff08a',
      opacity: 0.2,
    })),
    rays: {
      line: '0,-88 0,-108',
      stroke: yellow,
      width: 6,
      offset: [-62, -92],
      copies: mapRange(6, (index) => ({ rotation: 140 + index * 32 })),
    },
    wings: {
      parts: MEMBRANE_WING,
      copies: [
        { offset: [10, -178], rotation: -172, scale: 0.92 },
        { offset: [50, -172], rotation: -8, scale: 0.8 },
      ],
    },
    wingCase: {
      shape: '20,-186! -36,-250 -130,-262! -76,-200',
      fill: color,
      shadowWidth: 6,
      markings: { edge: { line: '10,-192 -56,-228 -120,-258', stroke: orange, width: 4 } },
    },
    lantern: {
      shape: { center: [-58, -96], radius: [70, 64] },
      fill: '#ffe24d',
      highlightWidth: 14,
      markings: {
        core: { shape: { center: [-68, -86], radius: 34 }, fill: '#fffbd6', edgeBlur: 6 },
        bands: { line: '-76,-164 -24,-116 -6,-56', stroke: yellow, width: 5 },
      },
    },
    legs: {
      line: ['20,-110 30,-70 50,-58', '44,-128 70,-98 92,-96', '56,-156 104,-136 134,-144'],
      stroke: color,
      width: 10,
    },
    thorax: { shape: { tube: '-4,-136,82 32,-170,76' }, fill: color, shadowWidth: 9 },
    head: {
      offset: [62, -252],
      rotation: 8,
      parts: {
        antennae: createAntennae({ color, tipColor: '#ffe24d' }),
        skull: {
          shape: { center: [0, 0], radius: [76, 70] },
          fill: '#ffe3c6',
          shadowWidth: 6,
          markings: {
            cap: { shape: '-84,14! -60,-70 60,-70 84,0! 4,-32', fill: coral, shadowWidth: 4 },
          },
        },
        face: { parts: createFace({ expression, eyeDistance: 58 }), offset: [4, 8] },
      },
    },
  }),
};
