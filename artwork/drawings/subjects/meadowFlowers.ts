import {
  includeParts,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const briarRose: Subject = {
  id: 'briarRose',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'secondary',
      shape: { blade: 'ruffled', length: 96, width: 100 },
      copies: repeatAround({ count: 5 }),
    },
    { name: 'halo', kind: 'detail', role: 'cream', shape: { radius: 30, scallopCount: 10 } },
    {
      name: 'filament',
      kind: 'detail',
      role: 'accent',
      tone: -0.2,
      shape: { stroke: 'M0 -12 L0 -34', width: 1.6 },
      copies: repeatAround({ count: 14 }),
    },
    {
      name: 'anther',
      kind: 'detail',
      role: 'accent',
      tone: -0.1,
      shape: { radius: 4 },
      copies: repeatAround({ count: 14, radius: 36 }),
    },
    { name: 'disc', kind: 'body', role: 'accent', shape: { radius: 15 } },
  ],
};

export const meadowConeflower: Subject = {
  id: 'meadowConeflower',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'back petal',
      kind: 'petal',
      role: 'primary',
      tone: -0.1,
      shape: { blade: 'round', length: 100, width: 34 },
      copies: repeatAround({ count: 9 }),
    },
    {
      name: 'front petal',
      kind: 'petal',
      role: 'primary',
      tone: 0.2,
      shape: { blade: 'round', length: 92, width: 34 },
      copies: repeatAround({ count: 9, phase: 20 }),
    },
    { name: 'cone', kind: 'body', role: 'wood', tone: -0.2, shape: { radius: 31 } },
    {
      name: 'outer floret',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 3 },
      copies: repeatAround({ count: 12, radius: 23 }),
    },
    {
      name: 'inner floret',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 2.8 },
      copies: repeatAround({ count: 6, radius: 11 }),
    },
  ],
};

const HAREBELL: Part[] = [
  {
    name: 'bell',
    kind: 'petal',
    role: 'contrast',
    tone: 0.15,
    shape: {
      outline:
        'M0 0 C16 0 14 22 24 34 Q14 36 9 31 Q4 40 0 40 Q-4 40 -9 31 Q-14 36 -24 34 C-14 22 -16 0 0 0 Z',
    },
  },
  { name: 'calyx', kind: 'dot', role: 'foliage', shape: { radius: 5, radiusY: 4 } },
];

export const harebellSprig: Subject = {
  id: 'harebellSprig',
  pixelSize: 480,
  maxTilt: 35,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 C-6 30 -8 -110 20 -92', width: 2.4 },
    },
    {
      name: 'stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 0 Q10 -18 20 -10', width: 1.8 },
      copies: [
        { offset: [-2, -48], isFlipped: true },
        { offset: [-3, -22] },
        { offset: [-3, 8], isFlipped: true },
      ],
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 78, width: 13, bend: 0.2 },
      copies: [
        { offset: [0, 98], rotation: 10 },
        { offset: [0, 92], rotation: -12, scale: 0.8, isFlipped: true },
      ],
    },
    ...includeParts(
      HAREBELL,
      { offset: [20, -92], rotation: -36, scale: 0.66 },
      { offset: [-22, -58], rotation: 30, scale: 0.74 },
      { offset: [17, -32], rotation: -28, scale: 0.8 },
      { offset: [-23, -2], rotation: 26, scale: 0.84 },
    ),
  ],
};

export const cloverLeaflets: Subject = {
  id: 'cloverLeaflets',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'leaflet',
      kind: 'body',
      role: 'foliage',
      tone: 0.15,
      shape: { outline: 'M0 0 C-60 -40 -44 -96 0 -76 C44 -96 60 -40 0 0 Z' },
      copies: repeatAround({ count: 3 }),
    },
    {
      name: 'chevron',
      kind: 'detail',
      role: 'paleFoliage',
      tone: 0.4,
      shape: { stroke: 'M-18 -44 L0 -54 L18 -44', width: 6 },
      copies: repeatAround({ count: 3 }),
    },
  ],
};

const CLOVER_HEAD: Part[] = [
  {
    name: 'top floret',
    kind: 'petal',
    role: 'secondary',
    tone: -0.1,
    shape: { blade: 'round', length: 44, width: 13 },
    copies: [-24, 24, -8, 8].map((rotation) => ({ rotation, offset: [0, 0] })),
  },
  {
    name: 'middle floret',
    kind: 'petal',
    role: 'secondary',
    tone: -0.3,
    shape: { blade: 'round', length: 32, width: 12 },
    copies: [-50, 50, -25, 25, 0].map((rotation) => ({ rotation, offset: [0, 2] })),
  },
  {
    name: 'base floret',
    kind: 'petal',
    role: 'secondary',
    tone: -0.5,
    shape: { blade: 'round', length: 21, width: 10 },
    copies: [-76, 76, -40, 40, 0].map((rotation) => ({ rotation, offset: [0, 4] })),
  },
];

export const cloverSprig: Subject = {
  id: 'cloverSprig',
  pixelSize: 480,
  maxTilt: 35,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q-8 20 4 -56', width: 2.4 },
    },
    {
      name: 'branch',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-2 60 Q-12 20 -28 2', width: 2 },
      copies: [{}, { offset: [-3, 22], rotation: 6, scale: 0.9, isFlipped: true }],
    },
    ...includeParts(
      cloverLeaflets.parts,
      { offset: [26, 22], rotation: 30, scale: 0.3 },
      { offset: [-18, 60], rotation: -50, scale: 0.26 },
      { offset: [14, -28], rotation: 50, scale: 0.22 },
    ),
    ...includeParts(
      CLOVER_HEAD,
      { offset: [4, -56], rotation: 4 },
      { offset: [-28, 0], rotation: -26, scale: 0.8 },
    ),
  ],
};

const DANDELION_CLOCK: Part[] = [
  {
    name: 'down',
    kind: 'detail',
    role: 'contrast',
    tone: 0.78,
    shape: { radius: 36, scallopCount: 18 },
  },
  {
    name: 'filament',
    kind: 'detail',
    role: 'wood',
    tone: 0.3,
    shape: { stroke: 'M0 0 L0 -28', width: 0.7 },
    copies: repeatAround({ count: 16 }),
  },
  {
    name: 'tuft',
    kind: 'detail',
    role: 'contrast',
    tone: 0.1,
    shape: { stroke: 'M-5 -35 L0 -28 L0 -37 L0 -28 L5 -35', width: 0.9 },
    copies: repeatAround({ count: 16 }),
  },
  { name: 'seed head', kind: 'dot', role: 'wood', shape: { radius: 5.5 } },
];

export const dandelionSprig: Subject = {
  id: 'dandelionSprig',
  pixelSize: 480,
  maxTilt: 30,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q8 20 0 -40', width: 2.4 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.2,
      shape: { blade: 'lobed', length: 84, width: 26, bend: 0.14 },
      copies: [
        { offset: [0, 98], rotation: 16 },
        { offset: [0, 98], rotation: -16, scale: 0.9, isFlipped: true },
      ],
    },
    ...includeParts(DANDELION_CLOCK, { offset: [0, -62] }),
  ],
};
