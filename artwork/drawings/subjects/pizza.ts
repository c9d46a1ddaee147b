import {
  includeParts,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { HEART_OUTLINE } from './heartOutline';
import { OLIVE_RING, PEPPERONI } from './pizzaToppings';

const PIE_WEDGE: Part[] = [
  {
    name: 'crust',
    kind: 'body',
    role: 'secondary',
    shape: { outline: 'M0 0 L-50 -86 Q0 -115 50 -86 Z' },
  },
  {
    name: 'sauce',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M0 0 L-43 -74 Q0 -100 43 -74 Z' },
  },
  {
    name: 'cheese',
    kind: 'detail',
    role: 'accent',
    tone: 0.22,
    shape: {
      outline: 'M0 0 L-39 -68 Q-32 -79 -22 -76 Q-12 -86 0 -80 Q12 -86 22 -76 Q32 -79 39 -68 Z',
    },
  },
  {
    name: 'blister',
    kind: 'detail',
    role: 'secondary',
    tone: -0.3,
    shape: { radius: 4, radiusY: 1.4 },
    copies: [
      { offset: [-28, -89], rotation: -18 },
      { offset: [4, -94], rotation: 3 },
      { offset: [31, -88], rotation: 20 },
    ],
  },
  {
    name: 'browned cheese',
    kind: 'detail',
    role: 'secondary',
    tone: 0.2,
    shape: { radius: 2 },
    copies: repeatAt([-28, -65], [2, -73], [-2, -15], [12, -46]),
  },
  ...includeParts(
    PEPPERONI,
    { offset: [-14, -62], scale: 0.76 },
    { offset: [19, -63], rotation: 50, scale: 0.7 },
    { offset: [1, -32], rotation: 100, scale: 0.7 },
  ),
  ...includeParts(OLIVE_RING, { offset: [-16, -42], scale: 0.7 }),
  {
    name: 'basil',
    kind: 'leaf',
    role: 'foliage',
    shape: { blade: 'pointed', length: 22, width: 12 },
    copies: [{ offset: [0, -52], rotation: 112 }],
  },
];

export const wholePizza: Subject = {
  id: 'wholePizza',
  pixelSize: 800,
  maxTilt: 180,
  parts: [
    { name: 'platter', kind: 'body', role: 'cream', shape: { radius: 120 } },
    {
      name: 'platter rim',
      kind: 'detail',
      role: 'contrast',
      shape: {
        outline: 'M-5 -5 L5 -5 Q6 -5 6 -4 L6 4 Q6 5 5 5 L-5 5 Q-6 5 -6 4 L-6 -4 Q-6 -5 -5 -5 Z',
      },
      copies: repeatAround({ count: 30, radius: 113 }),
    },
    ...includeParts(PIE_WEDGE, ...repeatAround({ count: 6, radius: 4, phase: 14 })),
  ],
};

export const pizzaSlice: Subject = {
  id: 'pizzaSlice',
  pixelSize: 520,
  maxTilt: 180,
  parts: [
    {
      name: 'cheese',
      kind: 'body',
      role: 'accent',
      tone: 0.2,
      shape: {
        outline:
          'M-68 -66 Q0 -92 68 -66 L44 -6 L45 26 C45 38 32 38 32 26 L22 48 L22 68 C22 78 12 78 11 76 L0 104 L-34 20 L-35 40 C-36 52 -48 50 -47 38 L-46 -12 Z',
      },
    },
    {
      name: 'sauce',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-62 -58 Q0 -82 62 -58', width: 8 },
    },
    {
      name: 'crust',
      kind: 'body',
      role: 'secondary',
      tone: -0.1,
      shape: {
        outline:
          'M-70 -60 C-86 -64 -82 -84 -68 -88 Q0 -112 68 -88 C82 -84 86 -64 70 -60 Q0 -86 -70 -60 Z',
      },
    },
    {
      name: 'blister',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M-2 -4 L2 4', width: 3 },
      copies: repeatAt([-48, -80], [-18, -86], [14, -86], [44, -81]),
    },
    ...includeParts(
      PEPPERONI,
      { offset: [-28, -38], scale: 1.1 },
      { offset: [24, -24], rotation: 40, scale: 1.1 },
      { offset: [-8, 12], rotation: 90 },
      { offset: [1, 56], scale: 0.75 },
    ),
    ...includeParts(
      OLIVE_RING,
      { offset: [38, -51] },
      { offset: [-2, -18] },
      { offset: [20, 6] },
      { offset: [-12, 38], scale: 0.8 },
    ),
    {
      name: 'herb',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 24, width: 13 },
      copies: [
        { offset: [-4, -46], rotation: 60 },
        { offset: [-18, -4], rotation: -50 },
        { offset: [8, 38], rotation: 24, scale: 0.85 },
      ],
    },
  ],
};

export const heartPizza: Subject = {
  id: 'heartPizza',
  pixelSize: 560,
  maxTilt: 20,
  parts: [
    { name: 'crust', kind: 'body', role: 'secondary', shape: { outline: HEART_OUTLINE } },
    {
      name: 'sauce',
      kind: 'detail',
      role: 'primary',
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [0, -2], scale: 0.86 }],
    },
    {
      name: 'cheese',
      kind: 'body',
      role: 'accent',
      tone: 0.25,
      shape: { outline: HEART_OUTLINE },
      copies: [{ offset: [0, -3], scale: 0.78 }],
    },
    ...includeParts(
      PEPPERONI,
      { offset: [-50, -36], scale: 0.95 },
      { offset: [46, -38], rotation: 40, scale: 0.95 },
      { offset: [-12, -14], rotation: 80, scale: 0.95 },
      { offset: [36, 6], scale: 0.9 },
      { offset: [-38, 12], rotation: 30, scale: 0.8 },
      { offset: [0, 40], scale: 0.9 },
    ),
    ...includeParts(
      OLIVE_RING,
      { offset: [-24, -44] },
      { offset: [18, -24] },
      { offset: [62, -14] },
      { offset: [-60, -10] },
      { offset: [8, 14] },
    ),
    {
      name: 'basil',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 22, width: 12 },
      copies: [
        { offset: [-44, -10], rotation: 60 },
        { offset: [24, -14], rotation: 70, scale: 0.8 },
        { offset: [-24, 30], rotation: 40 },
        { offset: [16, 34], rotation: 60, scale: 0.8 },
        { offset: [16, -40], rotation: 30, scale: 0.8 },
      ],
    },
  ],
};
