import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import type { Point, Transform } from '@/artwork/engine/core/geometry';
import { createAntennae } from './insectParts';

const { butter, coral, cream, orange, plum } = COLORS;

const SEGMENT_CENTERS: Point[] = [
  [-176, -50],
  [-128, -62],
  [-84, -98],
  [-28, -92],
  [14, -58],
  [70, -60],
  [100, -112],
  [100, -164],
];

export const CATERPILLAR: FreeformSpecies = {
  name: 'caterpillar',
  color: '#5cc2b4',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [110, -310], rotation: 4, scale: 0.7 },
  neckwearAnchor: { offset: [106, -166] },
  createBody: ({ color, expression }) => ({
    legs: {
      parts: {
        leg: { line: '0,-34 0,-10', stroke: plum, width: 8 },
        boot: { shape: '-9,-16! 7,-16! 20,-4 16,3! -9,3!', fill: coral, outset: 1 },
      },
      copies: [-188, -156, -122, 0, 34, 68].map((x): Transform => ({ offset: [x, 0] })),
    },
    arms: {
      line: ['130,-120 166,-126 186,-154', '70,-130 42,-144 28,-170'],
      stroke: plum,
      width: 9,
    },
    segments: SEGMENT_CENTERS.map((offset, index): Part => ({
      shape: { center: [0, 0], radius: Math.min(34 + index * 4, 45) },
      fill: index % 2 ? color : butter,
      shadowWidth: 8,
      markings: {
        spots: { shape: { dots: '-14,-18,7 4,-26,4' }, fill: index % 2 ? cream : orange },
      },
      offset,
    })),
    head: {
      offset: [106, -244],
      rotation: 4,
      parts: {
        antennae: createAntennae({ color: plum, tipColor: orange }),
        skull: {
          shape: { center: [0, 0], radius: [78, 70] },
          fill: getHighlightColor(color, 0.3),
          shadowWidth: 8,
        },
        face: { parts: createFace({ expression, eyeDistance: 62 }), offset: [4, 0], scale: 1.08 },
      },
    },
  }),
};
