import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { blossom } from './flowers';

const LEMON_FRUIT: Part[] = [
  {
    name: 'fruit',
    kind: 'body',
    role: 'primary',
    shape: {
      outline:
        'M0 -62 C10 -62 12 -56 20 -52 C58 -32 60 34 22 60 C12 67 10 78 0 78 C-10 78 -12 67 -22 60 C-60 34 -58 -32 -20 -52 C-12 -56 -10 -62 0 -62 Z',
    },
  },
  {
    name: 'pore',
    kind: 'detail',
    role: 'primary',
    tone: -0.5,
    shape: { radius: 1.5 },
    copies: repeatAt([26, 22], [18, 38], [33, 6], [12, 24], [6, 48]),
  },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'cream',
    shape: { stroke: 'M-20 -34 Q-35 -18 -34 4', width: 5 },
  },
];

export const lemon: Subject = {
  id: 'lemon',
  pixelSize: 500,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 82, width: 38, bend: 0.14 },
      copies: [
        { offset: [0, -70], rotation: 72 },
        { offset: [0, -70], rotation: -58, scale: 0.8, isFlipped: true },
      ],
    },
    {
      name: 'stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 -58 Q-1 -72 5 -86', width: 4.5 },
    },
    ...LEMON_FRUIT,
  ],
};

export const citrusSlice: Subject = {
  id: 'citrusSlice',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    { name: 'rind', kind: 'body', role: 'secondary', tone: -0.1, shape: { radius: 100 } },
    { name: 'pith', kind: 'detail', role: 'cream', shape: { radius: 89 } },
    {
      name: 'segment',
      kind: 'petal',
      role: 'secondary',
      shape: { outline: 'M0 -9 L-22 -70 Q-24 -79 -13 -80 Q0 -83 13 -80 Q24 -79 22 -70 Z' },
      copies: repeatAround({ count: 9 }),
    },
    {
      name: 'seed',
      kind: 'highlight',
      role: 'cream',
      shape: { blade: 'round', length: 16, width: 7 },
      copies: repeatAround({ count: 3, radius: 30 }),
    },
  ],
};

const BOUGH = 'M-118 -52 C-60 -88 20 -84 92 -58';

export const lemonBough: Subject = {
  id: 'lemonBough',
  pixelSize: 860,
  maxTilt: 20,
  parts: [
    {
      name: 'back leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 70, width: 32, bend: 0.1 },
      copies: repeatAlong({ path: BOUGH, count: 8, start: 0.1, spread: -78, endScale: 0.8 }),
    },
    { name: 'bough', kind: 'stem', role: 'wood', shape: { stroke: BOUGH, width: 4.5 } },
    {
      name: 'left stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M-48 -74 Q-46 -50 -52 -30', width: 3 },
    },
    {
      name: 'right stalk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M26 -74 Q36 -40 36 -6', width: 3 },
    },
    ...includeParts(
      LEMON_FRUIT,
      { offset: [-58, 8], rotation: 10, scale: 0.74 },
      { offset: [42, 38], rotation: -8, scale: 0.92 },
    ),
    {
      name: 'front leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 64, width: 29, bend: 0.14 },
      copies: repeatAlong({ path: BOUGH, count: 9, start: 0.04, spread: 44, endScale: 0.85 }),
    },
    ...includeParts(
      blossom.parts,
      { offset: [-8, -52], scale: 0.24 },
      { offset: [70, -44], scale: 0.19 },
      { offset: [-84, -66], scale: 0.17 },
    ),
  ],
};

export const lemonTree: Subject = {
  id: 'lemonTree',
  pixelSize: 860,
  maxTilt: 0,
  parts: [
    {
      name: 'trunk',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 100 Q-5 50 0 -20', width: 7 },
    },
    {
      name: 'pot',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-38 92 L38 92 L28 150 L-28 150 Z' },
    },
    {
      name: 'pot rim',
      kind: 'body',
      role: 'contrast',
      tone: 0.2,
      shape: { outline: 'M-43 84 L43 84 L42 97 L-42 97 Z' },
    },
    {
      name: 'painted petal',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 16, width: 7 },
      copies: repeatAround({ count: 8, radius: 3, center: [0, 123] }),
    },
    {
      name: 'back leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 46, width: 22, bend: 0.2 },
      copies: repeatAround({ count: 15, radius: 50, center: [0, -30] }),
    },
    {
      name: 'front leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 48, width: 23, bend: -0.2 },
      copies: [
        ...repeatAround({ count: 13, radius: 36, center: [0, -30] }),
        ...repeatAround({ count: 8, phase: 15, center: [0, -30] }),
      ],
    },
    ...includeParts(
      LEMON_FRUIT,
      ...repeatAt([-46, -52], [10, -80], [54, -34], [0, -24], [-40, 12], [30, 20]).map(
        (copy, index) => ({
          ...copy,
          scale: 0.31,
          rotation: index % 2 ? 14 : -14,
        }),
      ),
    ),
    ...includeParts(
      blossom.parts,
      ...repeatAt([-22, -86], [38, -66], [-66, -16], [-6, 22], [62, 4]).map((copy) => ({
        ...copy,
        scale: 0.11,
      })),
    ),
  ],
};
