import {
  includeParts,
  repeatAlong,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

export const PEONY_LEAF: Part[] = [
  {
    name: 'side lobe',
    kind: 'leaf',
    role: 'foliage',
    shape: { blade: 'pointed', length: 56, width: 20, bend: 0.16 },
    copies: [
      { offset: [0, -12], rotation: 32 },
      { offset: [0, -12], rotation: -32, isFlipped: true },
    ],
  },
  {
    name: 'middle lobe',
    kind: 'leaf',
    role: 'foliage',
    tone: 0.1,
    shape: { blade: 'pointed', length: 84, width: 26, bend: 0.04 },
  },
];

export const peonyLeafSprig: Subject = {
  id: 'peonyLeafSprig',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q-6 40 0 -24', width: 2.6 },
    },
    ...includeParts(
      PEONY_LEAF,
      { offset: [-3, 66], rotation: -36, scale: 0.74 },
      { offset: [-3, 36], rotation: 36, scale: 0.78 },
      { offset: [0, -16], rotation: -4 },
    ),
  ],
};

const PEONY_BUD: Part[] = [
  {
    name: 'bud',
    kind: 'body',
    role: 'primary',
    tone: -0.1,
    shape: { radius: 22, center: [0, -20] },
  },
  {
    name: 'inner petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.15,
    shape: { blade: 'round', length: 41, width: 26, bend: 0.1 },
    copies: [
      { offset: [-5, 0], rotation: -4 },
      { offset: [5, 0], rotation: 4, isFlipped: true },
    ],
  },
  {
    name: 'outer petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.4,
    shape: { blade: 'round', length: 35, width: 24, bend: 0.15 },
    copies: [
      { offset: [-2, 2], rotation: -38 },
      { offset: [2, 2], rotation: 38, isFlipped: true },
    ],
  },
  {
    name: 'sepal',
    kind: 'leaf',
    role: 'foliage',
    tone: 0.15,
    shape: { blade: 'pointed', length: 21, width: 13 },
    copies: repeatInArc({ count: 3, startAngle: -62, endAngle: 62, center: [0, 4] }),
  },
];

export const peonyBudSprig: Subject = {
  id: 'peonyBudSprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 C-8 50 6 0 -4 -54', width: 2.8 },
    },
    {
      name: 'side stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-1 50 Q22 30 30 0', width: 2.4 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 56, width: 20, bend: 0.14 },
      copies: [
        { offset: [-2, 76], rotation: -40, isFlipped: true },
        { offset: [-2, 84], rotation: 46, scale: 0.9 },
        { offset: [-1, 26], rotation: -38, scale: 0.9, isFlipped: true },
        { offset: [0, -14], rotation: 26, scale: 0.7 },
      ],
    },
    ...includeParts(
      PEONY_BUD,
      { offset: [-4, -54], rotation: -8 },
      { offset: [30, 0], rotation: 22, scale: 0.68 },
    ),
  ],
};

const SAGE_STEM = 'M0 100 C10 50 -8 0 2 -66';

export const silverLeafSprig: Subject = {
  id: 'silverLeafSprig',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'paleFoliage',
      tone: -0.3,
      shape: { stroke: SAGE_STEM, width: 2 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: 0.15,
      shape: { blade: 'round', length: 44, width: 22, bend: 0.1 },
      copies: repeatAlong({ path: SAGE_STEM, count: 11, start: 0.14, spread: 46, endScale: 0.7 }),
    },
  ],
};
