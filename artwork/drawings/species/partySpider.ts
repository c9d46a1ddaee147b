import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';

const { lime, orange } = COLORS;

const LEG_LINES = [
  '-60,-150 -132,-222 -176,-196',
  '-70,-128 -156,-160 -196,-106',
  '-70,-104 -140,-100 -160,-30',
  '-50,-80 -92,-58 -92,-12',
];

export const PARTY_SPIDER: FreeformSpecies = {
  name: 'spider',
  tags: ['web', 'bug'],
  color: '#5d4e8c',
  portraitSize: 290,
  hatAnchor: { offset: [16, -222], rotation: 12, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    legs: {
      parts: {
        stockings: { line: LEG_LINES, stroke: color, width: 17 },
        spots: { line: LEG_LINES, stroke: lime, width: 11, dashArray: '1 22' },
        shoes: {
          shape: '12,-10 -8,-12 -30,0 -26,14! 12,14!',
          fill: orange,
          shadowWidth: 4,
          copies: [
            { offset: [-178, -194], rotation: 50 },
            { offset: [-196, -104], rotation: 24 },
            { offset: [-160, -24], rotation: 6 },
            { offset: [-92, -12] },
          ],
        },
      },
      copies: [{}, { isFlipped: true }],
    },
    body: {
      shape: { center: [0, -140], radius: [102, 92], lobeCount: 24, lobeDepth: 0.07 },
      fill: color,
      shadowWidth: 12,
      highlightWidth: 10,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 38,
        hasSclera: true,
        mouth: { offset: [-1, 20], scale: 0.75 },
      }),
      offset: [4, -156],
      scale: 1.95,
    },
  }),
};
