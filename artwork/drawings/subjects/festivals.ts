import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const paperLantern: Subject = {
  id: 'paperLantern',
  pixelSize: 620,
  maxTilt: 10,
  parts: [
    { name: 'cord', kind: 'stem', role: 'accent', shape: { stroke: 'M0 -84 L0 84', width: 2.6 } },
    {
      name: 'outer panel',
      kind: 'body',
      role: 'primary',
      tone: -0.1,
      shape: { radius: 80, radiusY: 58 },
    },
    {
      name: 'middle panel',
      kind: 'body',
      role: 'primary',
      tone: 0.05,
      shape: { radius: 56, radiusY: 58 },
    },
    {
      name: 'centre panel',
      kind: 'body',
      role: 'primary',
      tone: 0.15,
      shape: { radius: 24, radiusY: 58 },
    },
    {
      name: 'rib',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M16 -54 C69 -36 69 36 16 54', width: 1.6 },
      copies: MIRRORED,
    },
    {
      name: 'cap',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-28 -7 L28 -7 L28 7 L-28 7 Z' },
      copies: repeatAt([0, -58], [0, 58]),
    },
    {
      name: 'tassel',
      kind: 'petal',
      role: 'accent',
      shape: { outline: 'M-5 80 L5 80 L13 122 L-13 122 Z' },
    },
    { name: 'bead', kind: 'dot', role: 'primary', shape: { radius: 7, center: [0, 79] } },
    {
      name: 'painted petal',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 16, width: 11 },
      copies: repeatAround({ count: 5, radius: 2 }),
    },
  ],
};

export const marigold: Subject = {
  id: 'marigold',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    ...[100, 80, 60, 40, 22].map((length, index): Part => ({
      name: 'petal',
      kind: 'petal',
      role: index < 3 ? 'primary' : 'accent',
      tone: 0.2 - index * 0.07,
      shape: { blade: 'ruffled', length, width: 22 + length * 0.22 },
      copies: repeatAround({ count: 16 - index * 2, phase: index * 13 }),
    })),
  ],
};

export const diya: Subject = {
  id: 'diya',
  pixelSize: 520,
  maxTilt: 0,
  parts: [
    {
      name: 'outer flame',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -96 C44 -40 30 -8 0 -8 C-30 -8 -40 -44 0 -96 Z' },
    },
    {
      name: 'inner flame',
      kind: 'body',
      role: 'accent',
      tone: 0.3,
      shape: { outline: 'M0 -62 C20 -34 16 -12 0 -12 C-16 -12 -20 -34 0 -62 Z' },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-96 -10 Q0 6 96 -10 C84 92 -84 92 -96 -10 Z' },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-99 -16 Q0 0 99 -16 L95 -2 Q0 16 -95 -2 Z' },
    },
    {
      name: 'painted petal',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 34, width: 13 },
      copies: [-70, -35, 0, 35, 70].map((rotation) => ({ rotation, offset: [0, 52] })),
    },
    {
      name: 'jewel',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 7, center: [60, 22] },
      copies: MIRRORED,
    },
  ],
};

const MENORAH_CANDLE: Part[] = [
  {
    name: 'candle',
    kind: 'body',
    role: 'secondary',
    shape: { outline: 'M-3.6 0 L-3.6 -30 L3.6 -30 L3.6 0 Z' },
  },
  {
    name: 'flame',
    kind: 'body',
    role: 'accent',
    tone: 0.2,
    shape: { outline: 'M0 -52 C9 -40 7 -32 0 -32 C-7 -32 -8 -41 0 -52 Z' },
  },
  {
    name: 'cup',
    kind: 'body',
    role: 'accent',
    tone: -0.15,
    shape: { outline: 'M-8 -3 L8 -3 L5 7 L-5 7 Z' },
  },
];

const BRANCH_RADII = [24, 48, 72, 96];

export const menorah: Subject = {
  id: 'menorah',
  pixelSize: 820,
  maxTilt: 0,
  parts: [
    ...BRANCH_RADII.map((radius): Part => ({
      name: 'branch',
      kind: 'stem',
      role: 'accent',
      shape: {
        stroke: `M${-radius} -30 C${-radius} ${radius * 1.2 - 30} ${radius} ${radius * 1.2 - 30} ${radius} -30`,
        width: 6,
      },
    })),
    {
      name: 'shaft',
      kind: 'body',
      role: 'accent',
      shape: {
        outline: 'M-4 -46 L4 -46 L5 72 Q10 90 42 94 L42 102 L-42 102 L-42 94 Q-10 90 -5 72 Z',
      },
    },
    { name: 'knop', kind: 'dot', role: 'primary', shape: { radius: 8, center: [0, 72] } },
    ...includeParts(
      MENORAH_CANDLE,
      { offset: [0, -50] },
      ...BRANCH_RADII.flatMap((radius) => repeatAt([-radius, -34], [radius, -34])),
    ),
  ],
};

export const dreidel: Subject = {
  id: 'dreidel',
  pixelSize: 380,
  maxTilt: 30,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'wood',
      tone: 0.3,
      shape: { outline: 'M-8 -96 L8 -96 L8 -50 L-8 -50 Z' },
    },
    {
      name: 'top',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-54 -54 L54 -54 L54 36 L0 96 L-54 36 Z' },
    },
    {
      name: 'face',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-40 -40 L40 -40 L40 30 L-40 30 Z' },
    },
    {
      name: 'star triangle',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 -27 L23 13 L-23 13 L0 -27', width: 3.4 },
      copies: [{ offset: [0, -5] }, { offset: [0, -5], rotation: 180 }],
    },
  ],
};
