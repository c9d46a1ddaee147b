import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { blueEcheveria, desertBloom, mauveEcheveria, sedumSprig } from './succulents';

const createPotParts = (role: Part['role']): Part[] => [
  { name: 'pot', kind: 'body', role, shape: { outline: 'M-38 44 L38 44 L30 96 Q0 101 -30 96 Z' } },
  {
    name: 'rim',
    kind: 'body',
    role,
    tone: 0.18,
    shape: { outline: 'M-44 32 L44 32 L44 48 L-44 48 Z' },
  },
  {
    name: 'zigzag',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M-28 74 L-19 63 L-9 74 L0 63 L9 74 L19 63 L28 74', width: 2.8 },
  },
  {
    name: 'spot',
    kind: 'detail',
    role: 'cream',
    shape: { radius: 2.4 },
    copies: repeatAt([-18, 84], [0, 84], [18, 84]),
  },
];

const CACTUS_FLOWER: Part[] = [
  {
    name: 'back petal',
    kind: 'petal',
    role: 'secondary',
    tone: -0.25,
    shape: { blade: 'pointed', length: 26, width: 13 },
    copies: [-66, 66, -22, 22].map((rotation) => ({ rotation, offset: [0, 0] })),
  },
  {
    name: 'front petal',
    kind: 'petal',
    role: 'secondary',
    tone: 0.15,
    shape: { blade: 'pointed', length: 22, width: 13 },
    copies: [-42, 42, 0].map((rotation) => ({ rotation, offset: [0, 1] })),
  },
];

const SAGUARO: Part[] = [
  {
    name: 'arm',
    kind: 'body',
    role: 'foliage',
    shape: { outline: 'M10 8 C44 10 54 -6 54 -42 C54 -60 31 -60 31 -42 C31 -20 28 -14 10 -14 Z' },
    copies: [{ offset: [0, -12] }, { offset: [0, 12], scale: 0.92, isFlipped: true }],
  },
  {
    name: 'arm rib',
    kind: 'detail',
    role: 'paleFoliage',
    shape: { stroke: 'M20 -3 Q44 -2 43 -44', width: 1.5 },
    copies: [{ offset: [0, -12] }, { offset: [0, 12], scale: 0.92, isFlipped: true }],
  },
  {
    name: 'trunk',
    kind: 'body',
    role: 'foliage',
    tone: 0.1,
    shape: { outline: 'M-18 40 L-19 -66 C-19 -94 19 -94 19 -66 L18 40 Z' },
  },
  {
    name: 'rib',
    kind: 'detail',
    role: 'paleFoliage',
    shape: { stroke: 'M0 -72 L0 36', width: 1.5 },
    copies: repeatAt([-10, 2], [0, -4], [10, 2]),
  },
  {
    name: 'spine',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M-3 -3 L0 1 L3 -3', width: 1.2 },
    copies: repeatAt(
      [-10, -52],
      [10, -38],
      [0, -20],
      [-10, -2],
      [10, 14],
      [0, -64],
      [43, -42],
      [-39, -14],
    ),
  },
  ...includeParts(CACTUS_FLOWER, { offset: [0, -84], scale: 0.85 }),
];

export const pottedSaguaro: Subject = {
  id: 'pottedSaguaro',
  pixelSize: 460,
  maxTilt: 8,
  parts: [...SAGUARO, ...createPotParts('primary')],
};

const CACTUS_PAD: Part[] = [
  {
    name: 'pad',
    kind: 'body',
    role: 'paleFoliage',
    tone: -0.15,
    shape: { outline: 'M0 0 C-34 -8 -44 -72 0 -74 C44 -72 34 -8 0 0 Z' },
  },
  {
    name: 'areole',
    kind: 'detail',
    role: 'foliage',
    tone: -0.3,
    shape: { stroke: 'M-3 -3 L0 1 L3 -3', width: 1.8 },
    copies: repeatAt([-12, -56], [10, -58], [0, -42], [-17, -34], [17, -36], [-6, -20], [9, -20]),
  },
];

const PRICKLY_PEAR: Part[] = [
  ...includeParts(
    CACTUS_PAD,
    { offset: [-14, -18], rotation: -36, scale: 0.7 },
    { offset: [12, -22], rotation: 26, scale: 0.8 },
    { offset: [0, 44] },
  ),
  ...includeParts(
    CACTUS_FLOWER,
    { offset: [37, -73], rotation: 26, scale: 0.9 },
    { offset: [-44, -58], rotation: -36, scale: 0.75 },
  ),
];

export const pottedPricklyPear: Subject = {
  id: 'pottedPricklyPear',
  pixelSize: 440,
  maxTilt: 8,
  parts: [...PRICKLY_PEAR, ...createPotParts('blush')],
};

export const pottedBarrelCactus: Subject = {
  id: 'pottedBarrelCactus',
  pixelSize: 400,
  maxTilt: 8,
  parts: [
    {
      name: 'globe',
      kind: 'body',
      role: 'foliage',
      shape: { radius: 48, radiusY: 46, center: [0, -4] },
    },
    {
      name: 'outer rib',
      kind: 'body',
      role: 'foliage',
      tone: 0.15,
      shape: { radius: 33, radiusY: 46, center: [0, -4] },
    },
    {
      name: 'inner rib',
      kind: 'body',
      role: 'foliage',
      tone: 0.3,
      shape: { radius: 13, radiusY: 46, center: [0, -4] },
    },
    {
      name: 'spine',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 4.6, innerRadius: 1.2 },
      copies: repeatAt(
        [-13, -24],
        [13, -24],
        [-13, 2],
        [13, 2],
        [-33, -12],
        [33, -12],
        [-30, 14],
        [30, 14],
        [0, 20],
        [0, -10],
      ),
    },
    ...includeParts(CACTUS_FLOWER, { offset: [0, -46], scale: 1.3 }),
    ...includeParts(createPotParts('accent'), { offset: [0, -8], scale: 1.1 }),
  ],
};

const ALOE: Part[] = [
  {
    name: 'outer leaf',
    kind: 'leaf',
    role: 'contrast',
    tone: -0.35,
    shape: { blade: 'spiny', length: 88, width: 24, bend: 0.24 },
    copies: [
      { offset: [6, 38], rotation: 26 },
      { offset: [-6, 38], rotation: -26, isFlipped: true },
    ],
  },
  {
    name: 'tall leaf',
    kind: 'leaf',
    role: 'contrast',
    tone: -0.2,
    shape: { blade: 'spiny', length: 116, width: 26 },
    copies: [-17, 17, 0].map((rotation) => ({ rotation, offset: [0, 38] })),
  },
  {
    name: 'front leaf',
    kind: 'leaf',
    role: 'contrast',
    shape: { blade: 'spiny', length: 72, width: 24, bend: 0.14 },
    copies: [
      { offset: [2, 40], rotation: 10 },
      { offset: [-2, 40], rotation: -10, isFlipped: true },
    ],
  },
];

export const pottedAloe: Subject = {
  id: 'pottedAloe',
  pixelSize: 440,
  maxTilt: 8,
  parts: [...ALOE, ...createPotParts('primary')],
};

export const desertDishGarden: Subject = {
  id: 'desertDishGarden',
  pixelSize: 800,
  maxTilt: 4,
  parts: [
    ...includeParts(ALOE, { offset: [-48, 0], rotation: -12, scale: 0.66 }),
    ...includeParts(PRICKLY_PEAR, { offset: [50, -4], rotation: 8, scale: 0.66 }),
    ...includeParts(SAGUARO, { offset: [-2, -20], scale: 0.92 }),
    {
      name: 'bowl',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-84 36 L84 36 C82 72 62 92 40 96 L-40 96 C-62 92 -82 72 -84 36 Z' },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'primary',
      tone: 0.2,
      shape: { outline: 'M-89 28 L89 28 L89 43 L-89 43 Z' },
    },
    {
      name: 'diamond',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M0 -10 L7 0 L0 10 L-7 0 Z' },
      copies: repeatAt([-44, 68], [-22, 68], [0, 68], [22, 68], [44, 68]),
    },
    {
      name: 'spot',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 2.4 },
      copies: repeatAt([-33, 68], [-11, 68], [11, 68], [33, 68]),
    },
    {
      name: 'band',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-50 86 L50 86', width: 1.6 },
    },
    ...includeParts(
      sedumSprig.parts,
      { offset: [-78, 52], rotation: -166, scale: 0.36 },
      { offset: [80, 48], rotation: 162, scale: 0.32 },
    ),
    ...includeParts(mauveEcheveria.parts, { offset: [-46, 22], scale: 0.29 }),
    ...includeParts(desertBloom.parts, { offset: [50, 24], scale: 0.25 }),
    ...includeParts(blueEcheveria.parts, { offset: [4, 20], scale: 0.34 }),
  ],
};
