import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

const GOLF_BALL_PARTS: Part[] = [
  { name: 'ball', kind: 'body', role: 'cream', tone: 0.5, shape: { radius: 90 } },
  {
    name: 'dimple',
    kind: 'detail',
    role: 'ink',
    tone: 0.72,
    shape: { radius: 8 },
    copies: [
      {},
      ...repeatAround({ count: 6, radius: 33 }),
      ...repeatAround({ count: 11, radius: 65 }),
    ],
  },
];

const HOLE_PARTS: Part[] = [
  { name: 'cup', kind: 'detail', role: 'ink', shape: { radius: 20, radiusY: 7 } },
  {
    name: 'flagstick',
    kind: 'dot',
    role: 'accent',
    shape: createRoundedRectangle({ x: -3, y: -140, width: 6, height: 142 }, 3),
  },
  {
    name: 'flag',
    kind: 'body',
    role: 'primary',
    shape: { outline: 'M3 -138 Q36 -134 72 -112 Q36 -96 3 -86 Z' },
  },
  {
    name: 'flag star',
    kind: 'detail',
    role: 'cream',
    shape: { starPointCount: 5, outerRadius: 13, innerRadius: 6 },
    copies: repeatAt([25, -112]),
  },
];

function createPutter(role: PaletteRole): Part[] {
  return [
    {
      name: 'shaft',
      kind: 'dot',
      role: 'ink',
      tone: 0.62,
      shape: createRoundedRectangle({ x: -3.5, y: -60, width: 7, height: 142 }, 2),
    },
    {
      name: 'grip',
      kind: 'body',
      role,
      shape: createRoundedRectangle({ x: -7, y: -100, width: 14, height: 52 }, 6),
    },
    {
      name: 'grip wrap',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-6 2 L6 -2', width: 2 },
      copies: repeatWithStep({ count: 4, start: [0, -89], step: [0, 10] }),
    },
    {
      name: 'head',
      kind: 'body',
      role,
      shape: {
        outline: 'M-6 72 L6 72 L8 78 L40 80 Q48 82 48 90 Q48 98 40 98 L0 98 Q-7 98 -7 90 Z',
      },
    },
  ];
}

export const crossedPutters: Subject = {
  id: 'crossedPutters',
  pixelSize: 420,
  maxTilt: 20,
  parts: [
    ...includeParts(createPutter('primary'), { offset: [0, 0], rotation: -28 }),
    ...includeParts(createPutter('contrast'), { offset: [0, 0], rotation: 28, isFlipped: true }),
    ...includeParts(GOLF_BALL_PARTS, { offset: [0, 70], scale: 0.23 }),
  ],
};

export const puttingGreen: Subject = {
  id: 'puttingGreen',
  pixelSize: 420,
  maxTilt: 8,
  parts: [
    {
      name: 'curb',
      kind: 'body',
      role: 'wood',
      shape: { radius: 82, radiusY: 30, center: [0, 66] },
    },
    {
      name: 'turf',
      kind: 'body',
      role: 'foliage',
      shape: { radius: 76, radiusY: 25, center: [0, 60] },
    },
    ...includeParts(HOLE_PARTS, { offset: [-14, 58] }),
    ...includeParts(GOLF_BALL_PARTS, { offset: [34, 52], scale: 0.18 }),
  ],
};

export const miniGolfWindmill: Subject = {
  id: 'miniGolfWindmill',
  pixelSize: 720,
  maxTilt: 4,
  parts: [
    {
      name: 'shrub',
      kind: 'body',
      role: 'foliage',
      tone: -0.25,
      shape: { radius: 19, scallopCount: 9 },
      copies: [
        { offset: [-48, 38], scale: 1 },
        { offset: [-68, 46], scale: 0.7 },
        { offset: [46, 42], scale: 0.8 },
      ],
    },
    {
      name: 'curb',
      kind: 'body',
      role: 'wood',
      shape: {
        outline:
          'M-100 72 C-100 44 -50 44 0 44 C50 44 100 44 100 72 C100 98 60 106 0 106 C-60 106 -100 98 -100 72 Z',
      },
    },
    {
      name: 'turf',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline:
          'M-94 69 C-94 46 -50 46 0 46 C50 46 94 46 94 69 C94 91 56 98 0 98 C-56 98 -94 91 -94 69 Z',
      },
    },
    {
      name: 'fairway',
      kind: 'detail',
      role: 'paleFoliage',
      shape: {
        outline: 'M-11 60 L11 60 C10 72 -6 78 -4 97 Q-34 97 -56 92 C-44 74 -14 74 -11 60 Z',
      },
    },
    {
      name: 'tower',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-24 -42 L24 -42 L39 62 L-39 62 Z' },
    },
    {
      name: 'tower stripe',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-32.5 16 L32.5 16 L34 26 L-34 26 Z' },
    },
    {
      name: 'door frame',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M-17 62 L-17 48 C-17 26 17 26 17 48 L17 62 Z' },
    },
    {
      name: 'tunnel',
      kind: 'detail',
      role: 'ink',
      shape: { outline: 'M-11 62 L-11 49 C-11 34 11 34 11 49 L11 62 Z' },
    },
    { name: 'window', kind: 'dot', role: 'cream', shape: { radius: 7.5, center: [0, 0] } },
    { name: 'window pane', kind: 'detail', role: 'contrast', shape: { radius: 4.6 } },
    {
      name: 'roof',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-31 -38 Q-28 -68 0 -80 Q28 -68 31 -38 Z' },
    },
    ...includeParts(
      [
        {
          name: 'sail',
          kind: 'body',
          role: 'accent',
          shape: { outline: 'M0 -18 L19 -20 L25 -80 L0 -80 Z' },
        },
        {
          name: 'sail stripe',
          kind: 'detail',
          role: 'contrast',
          shape: { outline: 'M0 0 L21 0 L22 -9 L0 -9 Z' },
          copies: [
            { offset: [0, -29], scale: 0.96 },
            { offset: [0, -47], scale: 1.04 },
            { offset: [0, -65], scale: 1.1 },
          ],
        },
        {
          name: 'spar',
          kind: 'dot',
          role: 'wood',
          tone: -0.2,
          shape: createRoundedRectangle({ x: -2.5, y: -84, width: 5, height: 84 }, 2),
        },
      ],
      ...repeatAround({ count: 4, phase: 40, center: [0, -42] }),
    ),
    { name: 'hub', kind: 'dot', role: 'primary', shape: { radius: 8, center: [0, -42] } },
    ...includeParts(HOLE_PARTS, { offset: [62, 74], scale: 0.48 }),
    ...includeParts(createPutter('secondary'), { offset: [-66, 44], rotation: -14, scale: 0.46 }),
    ...includeParts(GOLF_BALL_PARTS, { offset: [-22, 80], scale: 0.1 }),
  ],
};
