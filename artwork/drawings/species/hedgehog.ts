import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid, distributeAlong } from '@/artwork/engine/characters/placement';

const { brown, cream, ink, pink, tan } = COLORS;

const BACK = '-106,-44! -128,-120 -60,-196 40,-196 96,-140!';
const QUILL_GRID = createStaggeredGrid({
  origin: [-104, -175],
  spacing: [29, 27],
  columnCount: 6,
  rowCount: 5,
});

export const HEDGEHOG: FreeformSpecies = {
  name: 'hedgehog',
  color: '#f3d6ae',
  legs: { hipX: -64, shoulderX: 46, length: 50, thighWidth: 34, ankleWidth: 22, hoofColor: brown },
  hatAnchor: { offset: [60, -190], rotation: 20 },
  heldItemAnchor: { offset: [-30, -190], rotation: -14 },
  createBody: ({ color, expression, nearLegs }) => ({
    body: {
      shape: [{ center: [0, -80], radius: [104, 52] }, ...nearLegs],
      fill: color,
      shadowWidth: 10,
    },
    spikes: {
      shape: '-18,10! -10,-28! 18,10!',
      fill: brown,
      outset: 3,
      copies: distributeAlong(BACK, 15),
    },
    coat: {
      shape: `${BACK} 30,-60 -30,-50`,
      fill: '#8d5d46',
      shadowWidth: 14,
      markings: {
        quills: QUILL_GRID.map(({ offset }, index) => ({
          line: '0,0 -15,0',
          stroke: index % 3 ? tan : cream,
          width: 3.5,
          offset,
          rotation: 50 - index * 2,
        })),
      },
    },
    head: {
      shape: '14,-126 50,-156 100,-146 130,-114 172,-108! 142,-62 80,-38 22,-62',
      fill: color,
      shadowWidth: 7,
    },
    ear: { shape: { center: [22, -138], radius: 17 }, fill: color },
    earLining: { shape: { center: [22, -138], radius: 9 }, fill: pink },
    nose: { shape: { center: [170, -108], radius: 11 }, fill: ink },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 50,
        mouth: { offset: [24, 34], rotation: -12 },
      }),
      offset: [88, -108],
      scale: 0.85,
    },
  }),
};
