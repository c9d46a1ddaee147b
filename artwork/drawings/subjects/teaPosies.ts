import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const CHINA_ROSE: Part[] = [
  {
    name: 'leaf',
    kind: 'leaf',
    role: 'foliage',
    shape: { blade: 'pointed', length: 44, width: 22 },
    copies: [
      { offset: [-12, 6], rotation: -108 },
      { offset: [12, 6], rotation: 108 },
    ],
  },
  {
    name: 'bloom',
    kind: 'dot',
    role: 'primary',
    tone: 0.15,
    shape: { radius: 22, scallopCount: 6 },
  },
  {
    name: 'inner bloom',
    kind: 'detail',
    role: 'primary',
    tone: -0.12,
    shape: { radius: 13, scallopCount: 5 },
  },
  {
    name: 'spiral',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M-12 4 C-14 -16 14 -16 11 2 C8 12 -6 9 -4 0 Q0 -5 4 -1', width: 2.2 },
  },
];

const TEA_ROSE: Part[] = [
  {
    name: 'outer petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.45,
    shape: { blade: 'ruffled', length: 100, width: 96 },
    copies: repeatAround({ count: 6 }),
  },
  {
    name: 'middle petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.25,
    shape: { blade: 'ruffled', length: 74, width: 80 },
    copies: repeatAround({ count: 5, phase: 28 }),
  },
  {
    name: 'inner petal',
    kind: 'petal',
    role: 'primary',
    tone: 0.05,
    shape: { blade: 'ruffled', length: 48, width: 58 },
    copies: repeatAround({ count: 5, phase: 64 }),
  },
  { name: 'centre', kind: 'dot', role: 'primary', tone: -0.2, shape: { radius: 20 } },
  {
    name: 'spiral',
    kind: 'detail',
    role: 'primary',
    tone: 0.6,
    shape: { stroke: 'M-12 4 C-14 -16 14 -16 11 2 C8 12 -6 9 -4 0', width: 3.5 },
  },
];

export const TEA_VIOLET: Part[] = [
  {
    name: 'petal',
    kind: 'petal',
    role: 'secondary',
    shape: { blade: 'round', length: 100, width: 84 },
    copies: repeatAround({ count: 5 }),
  },
  { name: 'centre', kind: 'dot', role: 'accent', shape: { radius: 22 } },
];

export const teaRose: Subject = {
  id: 'teaRose',
  pixelSize: 380,
  maxTilt: 180,
  parts: [...TEA_ROSE],
};

export const teaViolet: Subject = {
  id: 'teaViolet',
  pixelSize: 140,
  maxTilt: 180,
  parts: [...TEA_VIOLET],
};

export const looseTeaLeaf: Subject = {
  id: 'looseTeaLeaf',
  pixelSize: 130,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.2,
      shape: { blade: 'pointed', length: 100, width: 48, bend: 0.14 },
    },
  ],
};

export const teaLeafSprig: Subject = {
  id: 'teaLeafSprig',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 C-10 50 10 0 2 -62', width: 2.6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.15,
      shape: { blade: 'pointed', length: 58, width: 27, bend: 0.1 },
      copies: repeatAlong({
        path: 'M0 100 C-10 50 10 0 2 -50',
        count: 7,
        start: 0.16,
        spread: 46,
        endScale: 0.7,
      }),
    },
    ...includeParts(
      TEA_VIOLET,
      { offset: [2, -78], scale: 0.2 },
      { offset: [-22, -36], rotation: 20, scale: 0.15 },
      { offset: [24, 4], rotation: 40, scale: 0.15 },
    ),
  ],
};

export const creamerPosy: Subject = {
  id: 'creamerPosy',
  pixelSize: 460,
  maxTilt: 10,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 56, width: 26 },
      copies: [
        { offset: [-14, -14], rotation: -72 },
        { offset: [14, -14], rotation: 72 },
        { offset: [-10, -44], rotation: -28 },
        { offset: [10, -44], rotation: 30 },
      ],
    },
    {
      name: 'handle',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M36 14 C88 0 84 76 38 76 L40 67 C72 64 74 14 38 25 Z' },
    },
    {
      name: 'jug',
      kind: 'body',
      role: 'accent',
      tone: 0.5,
      shape: {
        outline:
          'M-50 -4 L38 0 Q30 22 42 46 C54 80 34 94 22 96 L-22 96 C-34 94 -54 80 -42 46 Q-28 20 -50 -4 Z',
      },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M-41 0 Q0 10 41 0', width: 6 },
      copies: repeatAt([0, 52], [0, 67]),
    },
    {
      name: 'foot',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-24 92 L24 92 Q28 92 28 96 L28 97 Q28 101 24 101 L-24 101 Q-28 101 -28 97 L-28 96 Q-28 92 -24 92 Z',
      },
    },
    ...includeParts(
      TEA_VIOLET,
      { offset: [0, -72], scale: 0.2 },
      { offset: [-48, -44], rotation: 20, scale: 0.17 },
      { offset: [50, -42], rotation: 40, scale: 0.17 },
    ),
    ...includeParts(
      TEA_ROSE,
      { offset: [24, -20], rotation: 20, scale: 0.33 },
      { offset: [-22, -26], scale: 0.37 },
    ),
  ],
};
