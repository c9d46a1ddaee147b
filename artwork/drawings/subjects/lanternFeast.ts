import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

const MANDARIN: Part[] = [
  { name: 'fruit', kind: 'body', role: 'blush', shape: { radius: 50, radiusY: 44 } },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'cream',
    shape: { stroke: 'M-36 -8 Q-32 -24 -18 -30', width: 3.4 },
  },
  {
    name: 'pore',
    kind: 'detail',
    role: 'blush',
    tone: -0.3,
    shape: { radius: 1.7 },
    copies: repeatAt([22, 14], [32, 2], [12, 26], [28, 22]),
  },
];

export const luckyMandarins: Subject = {
  id: 'luckyMandarins',
  pixelSize: 400,
  maxTilt: 20,
  parts: [
    ...includeParts(MANDARIN, { offset: [0, -22] }, { offset: [-46, 40] }, { offset: [46, 42] }),
    { name: 'stalk', kind: 'stem', role: 'wood', shape: { stroke: 'M0 -60 L4 -80', width: 4.5 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 56, width: 26, bend: 0.12 },
      copies: [
        { offset: [3, -68], rotation: 66 },
        { offset: [1, -68], rotation: -62, isFlipped: true },
        { offset: [46, 6], rotation: 62, scale: 0.8 },
        { offset: [-46, 4], rotation: -70, scale: 0.75, isFlipped: true },
      ],
    },
    {
      name: 'calyx',
      kind: 'detail',
      role: 'foliage',
      shape: { starPointCount: 5, outerRadius: 8, innerRadius: 3.5 },
      copies: repeatAt([-46, 5], [46, 7]),
    },
  ],
};

const DUMPLING: Part[] = [
  {
    name: 'dumpling',
    kind: 'body',
    role: 'cream',
    shape: {
      outline:
        'M0 -30 Q8 -36 14 -27 Q24 -29 27 -18 Q37 -16 42 6 Q36 24 0 24 Q-36 24 -42 6 Q-37 -16 -27 -18 Q-24 -29 -14 -27 Q-8 -36 0 -30 Z',
    },
  },
  {
    name: 'pleat',
    kind: 'detail',
    role: 'wood',
    tone: 0.45,
    shape: { stroke: 'M0 0 Q-2 -7 0 -14', width: 2 },
    copies: repeatInArc({ count: 5, startAngle: -42, endAngle: 42, radius: 28, center: [0, 18] }),
  },
];

export const dumplingSteamer: Subject = {
  id: 'dumplingSteamer',
  pixelSize: 460,
  maxTilt: 8,
  parts: [
    {
      name: 'steam',
      kind: 'detail',
      role: 'contrast',
      tone: 0.2,
      shape: { stroke: 'M0 0 C-12 -12 12 -20 0 -34', width: 4 },
      copies: repeatAt([-34, -54], [0, -64], [34, -54]),
    },
    {
      name: 'basket interior',
      kind: 'body',
      role: 'wood',
      shape: { radius: 92, radiusY: 22, center: [0, 12] },
    },
    ...includeParts(
      DUMPLING,
      { offset: [0, -22] },
      { offset: [-42, 6], rotation: -10 },
      { offset: [42, 6], rotation: 10 },
    ),
    {
      name: 'basket',
      kind: 'body',
      role: 'accent',
      tone: -0.1,
      shape: {
        outline: 'M0 30 Q60 30 94 12 L92 62 Q60 84 0 84 Q-60 84 -92 62 L-94 12 Q-60 30 0 30 Z',
      },
    },
    {
      name: 'hoop',
      kind: 'detail',
      role: 'wood',
      tone: 0.1,
      shape: { stroke: 'M-92 0 Q-60 19 0 19 Q60 19 92 0', width: 4 },
      copies: repeatAt([0, 14], [0, 62]),
    },
    {
      name: 'binding',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M-6 -7 L6 7 L0 0 L6 -7 L-6 7', width: 3.4 },
      copies: repeatAt([-62, 49], [-32, 56], [0, 58], [32, 56], [62, 49]),
    },
  ],
};

export const luckyCarp: Subject = {
  id: 'luckyCarp',
  pixelSize: 420,
  maxTilt: 60,
  parts: [
    {
      name: 'tail fin',
      kind: 'petal',
      role: 'blush',
      shape: { blade: 'pointed', length: 58, width: 28, bend: 0.2 },
      copies: [
        { offset: [-8, 56], rotation: 196 },
        { offset: [-8, 56], rotation: 252, isFlipped: true },
      ],
    },
    {
      name: 'side fin',
      kind: 'petal',
      role: 'blush',
      shape: { blade: 'round', length: 42, width: 24, bend: 0.2 },
      copies: [
        { offset: [42, -38], rotation: 116 },
        { offset: [-10, -42], rotation: -112, isFlipped: true },
      ],
    },
    {
      name: 'body',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M4 -98 C44 -94 60 -44 48 -2 C40 30 20 52 -10 64 L-16 54 C8 26 -4 0 -14 -32 C-24 -64 -20 -94 4 -98 Z',
      },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'blush',
      shape: { outline: 'M4 -98 C28 -96 42 -78 48 -58 Q16 -42 -19 -54 C-22 -78 -16 -96 4 -98 Z' },
    },
    {
      name: 'barbel',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M8 -93 C20 -108 34 -92 44 -102', width: 2.4 },
      copies: [{ offset: [4, 0] }, { offset: [2, 0], isFlipped: true }],
    },
    {
      name: 'gill',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-16 -54 Q16 -42 45 -57', width: 3 },
    },
    {
      name: 'scale',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-7 0 Q0 10 7 0', width: 2.4 },
      copies: repeatAt(
        [2, -36],
        [19, -34],
        [36, -37],
        [12, -20],
        [30, -19],
        [16, -3],
        [33, -3],
        [22, 13],
        [15, 29],
      ),
    },
    {
      name: 'eye white',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 7 },
      copies: repeatAt([-13, -72], [36, -74]),
    },
    {
      name: 'pupil',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 4 },
      copies: repeatAt([-14, -73], [37, -75]),
    },
  ],
};

export const firecrackerString: Subject = {
  id: 'firecrackerString',
  pixelSize: 440,
  maxTilt: 16,
  parts: [
    { name: 'cord', kind: 'stem', role: 'accent', shape: { stroke: 'M0 -104 L0 72', width: 3 } },
    {
      name: 'firecracker',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-9 -50 L9 -50 L9 -4 L-9 -4 Z' },
      copies: repeatAlong({ path: 'M0 -42 L0 44', count: 7, spread: 58 }),
    },
    {
      name: 'gold band',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-9 -44 L9 -44 L9 -37 L-9 -37 Z' },
      copies: repeatAlong({ path: 'M0 -42 L0 44', count: 7, spread: 58 }),
    },
    {
      name: 'inner band',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-9 -18 L9 -18 L9 -14 L-9 -14 Z' },
      copies: repeatAlong({ path: 'M0 -42 L0 44', count: 7, spread: 58 }),
    },
    {
      name: 'plaque',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 -98 L28 -70 L0 -42 L-28 -70 L0 -98 Z' },
    },
    {
      name: 'plaque face',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M0 -91 L21 -70 L0 -49 L-21 -70 L0 -91 Z' },
    },
    {
      name: 'plaque petal',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 11, width: 8 },
      copies: repeatAround({ count: 5, radius: 1, center: [0, -70] }),
    },
    {
      name: 'spark',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 8, outerRadius: 14, innerRadius: 5 },
      copies: [
        { offset: [-30, 86] },
        { offset: [32, 90], scale: 0.8 },
        { offset: [-50, -48], scale: 0.7 },
        { offset: [52, -42], scale: 0.6 },
      ],
    },
  ],
};
