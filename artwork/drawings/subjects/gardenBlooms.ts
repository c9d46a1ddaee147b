import { mapRange } from '@/artwork/engine/core/geometry';
import {
  includeParts,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const pomponDahlia: Subject = {
  id: 'pomponDahlia',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    ...mapRange(5, (index, fraction): Part => ({
      name: 'petal ring',
      kind: 'petal',
      role: 'primary',
      tone: 0.34 - fraction * 0.55,
      shape: { blade: 'pointed', length: 66 - index * 11, width: 38 - index * 5.5 },
      copies: repeatAround({ count: 16 - index * 2, phase: index * 13, radius: 36 - index * 8 }),
    })),
    { name: 'centre', kind: 'body', role: 'accent', shape: { radius: 9, scallopCount: 8 } },
  ],
};

const ROSEBUD: Part[] = [
  {
    name: 'core',
    kind: 'body',
    role: 'primary',
    tone: -0.25,
    shape: { outline: 'M-11 -40 Q0 -50 12 -41 L10 -8 L-10 -8 Z' },
  },
  {
    name: 'swirl',
    kind: 'detail',
    role: 'primary',
    tone: 0.5,
    shape: { stroke: 'M-7 -40 Q0 -34 7 -40 Q2 -44 -2 -41', width: 1.3 },
  },
  {
    name: 'left petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.05,
    shape: { outline: 'M2 0 C-22 0 -18 -24 -19 -38 C-2 -36 14 -20 2 0 Z' },
  },
  {
    name: 'right petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.3,
    shape: { outline: 'M-4 0 C22 2 18 -22 20 -36 C2 -34 -16 -16 -4 0 Z' },
  },
  {
    name: 'sepal',
    kind: 'leaf',
    role: 'foliage',
    shape: { blade: 'pointed', length: 22, width: 8, bend: 0.2 },
    copies: [
      { offset: [0, 3], rotation: 40 },
      { offset: [0, 3], rotation: -40, isFlipped: true },
    ],
  },
  { name: 'hip', kind: 'dot', role: 'foliage', shape: { radius: 5, center: [0, 3] } },
];

export const rosebudSprig: Subject = {
  id: 'rosebudSprig',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 C-8 50 6 0 -2 -52', width: 2.4 },
    },
    {
      name: 'branch',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-1 40 Q20 20 26 -6', width: 2 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.12,
      shape: { blade: 'pointed', length: 42, width: 24, bend: 0.1 },
      copies: [
        { offset: [-2, 80], rotation: -48, isFlipped: true },
        { offset: [-2, 68], rotation: 52 },
        { offset: [-1, 36], rotation: -46, isFlipped: true },
        { offset: [0, -6], rotation: -42, scale: 0.85, isFlipped: true },
      ],
    },
    ...includeParts(
      ROSEBUD,
      { offset: [-2, -54], rotation: -6 },
      { offset: [26, -8], rotation: 20, scale: 0.78 },
    ),
  ],
};
