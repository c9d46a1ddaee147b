import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';

const { forest, lime } = COLORS;

export const GRASSHOPPER: FreeformSpecies = {
  name: 'grasshopper',
  color: '#8cc544',
  portraitSize: 'fullFigure',
  neckwearAnchor: { offset: [92, -146], scale: 0.85 },
  createBody: ({ color, expression }) => ({
    farLegs: {
      line: ['-10,-100 -66,-226! -104,-8! -78,-6', '80,-110 130,-84! 138,-8! 158,-6'],
      stroke: '#4c8f45',
      width: 11,
    },
    abdomen: {
      shape: '90,-160 96,-90 20,-58 -90,-62 -186,-104! -80,-134 10,-150',
      fill: '#d9e68a',
      shadowWidth: 8,
      markings: {
        bands: {
          line: mapRange(7, (index) => `${index * 30 - 130},-130 ${index * 30 - 124},-50`),
          stroke: color,
          width: 4,
        },
      },
    },
    wing: {
      shape: '64,-166! 40,-108 -70,-98 -200,-134! -70,-160',
      fill: '#5aa850',
      shadowWidth: 6,
      markings: { vein: { line: '50,-140 -60,-130 -180,-134', stroke: lime, width: 3 } },
    },
    thorax: { shape: { center: [66, -130], radius: [44, 50] }, fill: color, shadowWidth: 7 },
    nearLegs: {
      line: [
        '-114,-232 -156,-8! -124,-5',
        '40,-90 22,-50! 34,-6! 54,-5',
        '74,-96 92,-56! 86,-6! 106,-5',
      ],
      stroke: '#69a83f',
      width: 12,
    },
    thigh: {
      shape: { tube: '-14,-92,56 -58,-156,46 -114,-232,18' },
      fill: color,
      shadowWidth: 7,
      markings: {
        chevrons: {
          line: '-6,-14 6,0! -6,14',
          stroke: forest,
          width: 3,
          copies: distributeAlong('-14,-92 -86,-194', 5),
        },
      },
    },
    head: {
      offset: [100, -226],
      rotation: 4,
      parts: {
        antennae: {
          line: ['-16,-66 -40,-126 -100,-150', '18,-68 30,-128 80,-154'],
          stroke: '#4c8f45',
          width: 5,
        },
        skull: {
          shape: '0,-78 54,-54 68,6 44,62 4,76 -40,62 -66,6 -54,-54',
          fill: getHighlightColor(color, 0.15),
          shadowWidth: 8,
        },
        face: {
          parts: createFace({
            expression,
            eyeDistance: 48,
            hasSclera: true,
            mouth: { offset: [0, 26] },
          }),
          offset: [4, -10],
          scale: 1.2,
        },
      },
    },
  }),
};
