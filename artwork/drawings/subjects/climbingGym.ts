import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  MIRRORED,
  repeatAlong,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { CLIMBING_CHILD_PARTS } from './jumpingChildren';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

function createClimbingHold(role: PaletteRole): Part[] {
  return [
    {
      name: 'hold',
      kind: 'dot',
      role,
      shape: { outline: 'M-8 1 C-10 -6 -2 -9 2 -6 C6 -8 11 -3 8 3 C5 9 -6 8 -8 1 Z' },
    },
    { name: 'bolt', kind: 'detail', role: 'ink', shape: { radius: 1.4 } },
  ];
}

export const climbingWall: Subject = {
  id: 'climbingWall',
  pixelSize: 800,
  maxTilt: 4,
  parts: [
    {
      name: 'left wall',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-84 100 L-92 10 L-78 -34 L-88 -78 L-38 -98 L-20 100 Z' },
    },
    {
      name: 'left facet',
      kind: 'detail',
      role: 'contrast',
      tone: -0.25,
      shape: { outline: 'M-92 10 L-44 42 L-84 100 Z' },
    },
    {
      name: 'right wall',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M84 100 L92 30 L80 -20 L90 -66 L40 -92 L20 100 Z' },
    },
    {
      name: 'right facet',
      kind: 'detail',
      role: 'foliage',
      tone: -0.25,
      shape: { outline: 'M80 -20 L44 10 L92 30 Z' },
    },
    {
      name: 'middle wall',
      kind: 'body',
      role: 'cream',
      shape: {
        outline: 'M-50 100 L-58 30 L-48 -30 L-56 -90 L0 -112 L54 -94 L48 -36 L60 24 L50 100 Z',
      },
    },
    {
      name: 'summit facet',
      kind: 'detail',
      role: 'blush',
      tone: 0.3,
      shape: { outline: 'M-55 -89 L0 -111 L53 -93 L8 -64 Z' },
    },
    {
      name: 'base facet',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { outline: 'M-49 100 L16 56 L58 26 L49 100 Z' },
    },
    {
      name: 'flagpole',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 -110 L0 -134', width: 2 },
    },
    {
      name: 'flag',
      kind: 'dot',
      role: 'primary',
      shape: { outline: 'M0 -135 L26 -127 L0 -118 Z' },
    },
    ...includeParts(
      createClimbingHold('accent'),
      { offset: [-70, -68], rotation: 20 },
      { offset: [-72, 22], rotation: 100 },
      { offset: [70, -46], rotation: 60 },
      { offset: [68, 76], rotation: 200 },
      { offset: [-64, 80], scale: 0.8 },
      { offset: [72, 14], scale: 0.8 },
    ),
    ...includeParts(
      createClimbingHold('primary'),
      { offset: [-64, -16], rotation: -40 },
      { offset: [-26, -86], scale: 0.9 },
      { offset: [66, -70], scale: 0.8 },
      { offset: [74, 46], rotation: 140 },
      { offset: [24, 80], rotation: 30 },
    ),
    ...includeParts(
      createClimbingHold('contrast'),
      { offset: [-31, -60], rotation: 10 },
      { offset: [37, -38], rotation: 70 },
      { offset: [34, 45], scale: 1.2 },
      { offset: [-18, 64], scale: 1.2 },
      { offset: [32, -82], scale: 0.8 },
    ),
    ...includeParts(
      createClimbingHold('blush'),
      { offset: [-66, -42], scale: 0.8 },
      { offset: [-70, 52], rotation: 50 },
      { offset: [64, -20], rotation: 90 },
      { offset: [-38, 16], rotation: 170 },
      { offset: [-30, 86], scale: 0.8 },
    ),
    {
      name: 'rope',
      kind: 'detail',
      role: 'wood',
      tone: -0.2,
      shape: { stroke: 'M10 -98 L12 -30', width: 2.2 },
    },
    { name: 'anchor', kind: 'dot', role: 'secondary', shape: { radius: 4.5, center: [10, -98] } },
    ...includeParts(CLIMBING_CHILD_PARTS, { offset: [-1, 0], scale: 0.74 }),
    {
      name: 'rope tail',
      kind: 'detail',
      role: 'wood',
      tone: -0.2,
      shape: { stroke: 'M10 -18 L0 13 C14 44 -4 66 6 98', width: 2.2 },
    },
    {
      name: 'crash mat',
      kind: 'body',
      role: 'secondary',
      shape: createRoundedRectangle({ x: -98, y: 95, width: 196, height: 16 }, 6),
    },
    {
      name: 'mat seam',
      kind: 'detail',
      role: 'secondary',
      tone: 0.5,
      shape: { stroke: 'M0 98 L0 108', width: 1.6 },
      copies: repeatWithStep({ count: 3, start: [-49, 0], step: [49, 0] }),
    },
  ],
};

export const climbingHelmet: Subject = {
  id: 'climbingHelmet',
  pixelSize: 400,
  maxTilt: 20,
  parts: [
    {
      name: 'strap',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M-62 14 L-26 72 Q0 86 26 72 L62 14', width: 8 },
    },
    {
      name: 'inner strap',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M30 14 L26 72', width: 6 },
      copies: MIRRORED,
    },
    {
      name: 'buckle',
      kind: 'dot',
      role: 'primary',
      shape: createRoundedRectangle({ x: -14, y: 69, width: 28, height: 19 }, 5),
    },
    {
      name: 'shell',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-84 20 C-92 -100 92 -100 84 20 Q0 -2 -84 20 Z' },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-11 -69 Q0 -71 11 -69 L15 6 L-15 6 Z' },
    },
    {
      name: 'vent',
      kind: 'detail',
      role: 'ink',
      tone: 0.15,
      shape: { stroke: 'M0 -9 L0 9', width: 9 },
      copies: [
        { offset: [-36, -34], rotation: 14 },
        { offset: [-60, -18], rotation: 22 },
        { offset: [36, -34], rotation: -14 },
        { offset: [60, -18], rotation: -22 },
      ],
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-86 12 Q0 -12 86 12 Q92 22 84 28 Q0 6 -84 28 Q-92 22 -86 12 Z' },
    },
  ],
};

const ROPE_LOOP = 'M0 -30 C-84 -14 -66 84 0 84 C66 84 84 -14 0 -30';

export const ropeAndCarabiner: Subject = {
  id: 'ropeAndCarabiner',
  pixelSize: 420,
  maxTilt: 24,
  parts: [
    {
      name: 'carabiner',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-8 -24 Q-24 -28 -26 -48 L-30 -84 C-30 -116 28 -116 28 -84 L20 -44 Q16 -24 -8 -24 L-4 -35 Q7 -35 10 -48 L17 -84 C17 -101 -19 -101 -19 -84 L-15 -50 Q-14 -37 -4 -35 Z',
      },
    },
    {
      name: 'gate lock',
      kind: 'dot',
      role: 'accent',
      shape: createRoundedRectangle({ x: -8, y: -13, width: 16, height: 26 }, 4),
      copies: [{ offset: [20, -68], rotation: 11 }],
    },
    {
      name: 'rope end',
      kind: 'detail',
      role: 'primary',
      tone: -0.28,
      shape: { stroke: 'M0 -28 C50 -40 76 0 70 40 Q66 70 82 84', width: 9 },
    },
    {
      name: 'end cap',
      kind: 'dot',
      role: 'accent',
      shape: createRoundedRectangle({ x: -6, y: -9, width: 12, height: 18 }, 3),
      copies: [{ offset: [84, 86], rotation: -45 }],
    },
    {
      name: 'outer loop',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: ROPE_LOOP, width: 11 },
    },
    {
      name: 'middle loop',
      kind: 'detail',
      role: 'primary',
      tone: -0.28,
      shape: { stroke: ROPE_LOOP, width: 13 },
      copies: [{ offset: [0, -2], scale: 0.84 }],
    },
    {
      name: 'inner loop',
      kind: 'detail',
      role: 'primary',
      tone: 0.18,
      shape: { stroke: ROPE_LOOP, width: 16 },
      copies: [{ offset: [0, -2], scale: 0.66 }],
    },
    {
      name: 'fleck',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-3 -2 L3 2', width: 2.6 },
      copies: repeatAlong({ path: ROPE_LOOP, count: 26 }),
    },
    {
      name: 'wrap',
      kind: 'dot',
      role: 'accent',
      shape: createRoundedRectangle({ x: -4.5, y: -18, width: 9, height: 34 }, 4.5),
      copies: repeatWithStep({ count: 4, start: [-13.5, -22], step: [9, 0] }),
    },
  ],
};
