import {
  repeatAlong,
  repeatAround,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const createRosetteParts = (role: Part['role']): Part[] => [
  {
    name: 'outer leaf',
    kind: 'body',
    role,
    tone: -0.25,
    shape: { outline: 'M0 0 C-38 -36 -34 -78 0 -100 C34 -78 38 -36 0 0 Z' },
    copies: repeatAround({ count: 9 }),
  },
  {
    name: 'outer tip',
    kind: 'detail',
    role: 'secondary',
    shape: { outline: 'M-9 -92 L0 -101 L9 -92 L0 -88 Z' },
    copies: repeatAround({ count: 9 }),
  },
  {
    name: 'middle leaf',
    kind: 'body',
    role,
    shape: { outline: 'M0 0 C-32 -28 -29 -60 0 -77 C29 -60 32 -28 0 0 Z' },
    copies: repeatAround({ count: 7, phase: 20 }),
  },
  {
    name: 'middle edge',
    kind: 'detail',
    role,
    tone: 0.65,
    shape: { stroke: 'M-17 -59 Q-10 -70 0 -76 Q10 -70 17 -59', width: 2.2 },
    copies: repeatAround({ count: 7, phase: 20 }),
  },
  {
    name: 'inner leaf',
    kind: 'body',
    role,
    tone: 0.25,
    shape: { outline: 'M0 0 C-26 -18 -23 -40 0 -53 C23 -40 26 -18 0 0 Z' },
    copies: repeatAround({ count: 5 }),
  },
  {
    name: 'inner edge',
    kind: 'detail',
    role,
    tone: 0.8,
    shape: { stroke: 'M-14 -40 Q-8 -48 0 -52 Q8 -48 14 -40', width: 2 },
    copies: repeatAround({ count: 5 }),
  },
  {
    name: 'core leaf',
    kind: 'body',
    role,
    tone: -0.1,
    shape: { outline: 'M0 0 C-16 -10 -14 -23 0 -31 C14 -23 16 -10 0 0 Z' },
    copies: repeatAround({ count: 5, phase: 36 }),
  },
  {
    name: 'bud',
    kind: 'dot',
    role,
    tone: 0.5,
    shape: { outline: 'M0 2 C-10 -4 -8 -12 0 -16 C8 -12 10 -4 0 2 Z' },
    copies: repeatAround({ count: 3 }),
  },
];

export const blueEcheveria: Subject = {
  id: 'blueEcheveria',
  pixelSize: 460,
  maxTilt: 180,
  parts: createRosetteParts('contrast'),
};

export const mauveEcheveria: Subject = {
  id: 'mauveEcheveria',
  pixelSize: 420,
  maxTilt: 180,
  parts: createRosetteParts('blush'),
};

export const desertBloom: Subject = {
  id: 'desertBloom',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'back petal',
      kind: 'petal',
      role: 'secondary',
      tone: -0.2,
      shape: { blade: 'pointed', length: 100, width: 40 },
      copies: repeatAround({ count: 10 }),
    },
    {
      name: 'front petal',
      kind: 'petal',
      role: 'secondary',
      tone: 0.2,
      shape: { blade: 'pointed', length: 76, width: 34 },
      copies: repeatAround({ count: 10, phase: 18 }),
    },
    { name: 'disc', kind: 'body', role: 'accent', shape: { radius: 20, scallopCount: 10 } },
    {
      name: 'anther',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 3.2 },
      copies: repeatAround({ count: 10, radius: 26 }),
    },
  ],
};

export const tinyCactusFlower: Subject = {
  id: 'tinyCactusFlower',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'accent',
      shape: { blade: 'pointed', length: 96, width: 56 },
      copies: repeatAround({ count: 7 }),
    },
    { name: 'disc', kind: 'dot', role: 'primary', shape: { radius: 24 } },
  ],
};

const JADE_STEM = 'M0 100 Q-10 20 2 -62';

export const jadeSprig: Subject = {
  id: 'jadeSprig',
  pixelSize: 460,
  maxTilt: 60,
  parts: [
    { name: 'stem', kind: 'stem', role: 'wood', shape: { stroke: JADE_STEM, width: 4 } },
    {
      name: 'leaf',
      kind: 'body',
      role: 'foliage',
      tone: 0.15,
      shape: { blade: 'round', length: 46, width: 29 },
      copies: repeatAlong({ path: JADE_STEM, count: 10, start: 0.15, spread: 58, endScale: 0.72 }),
    },
  ],
};

const SEDUM_STEM = 'M0 100 C-16 40 16 -20 0 -82';

export const sedumSprig: Subject = {
  id: 'sedumSprig',
  pixelSize: 460,
  maxTilt: 60,
  parts: [
    { name: 'stem', kind: 'stem', role: 'foliage', shape: { stroke: SEDUM_STEM, width: 2.4 } },
    {
      name: 'leaf',
      kind: 'body',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 30, width: 15 },
      copies: repeatAlong({ path: SEDUM_STEM, count: 27, start: 0.08, spread: 46, endScale: 0.62 }),
    },
  ],
};

export const aloeFlowerSpike: Subject = {
  id: 'aloeFlowerSpike',
  pixelSize: 460,
  maxTilt: 40,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q6 10 0 -84', width: 2.6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'contrast',
      tone: -0.2,
      shape: { blade: 'spiny', length: 92, width: 22, bend: 0.12 },
      copies: [
        { offset: [0, 100], rotation: 12 },
        { offset: [0, 100], rotation: -12, scale: 0.9, isFlipped: true },
      ],
    },
    {
      name: 'lower floret',
      kind: 'petal',
      role: 'accent',
      shape: { blade: 'round', length: 27, width: 9 },
      copies: [-150, 150, -118, 118].map((rotation) => ({ rotation, offset: [2, -36] })),
    },
    {
      name: 'middle floret',
      kind: 'petal',
      role: 'primary',
      tone: 0.15,
      shape: { blade: 'round', length: 26, width: 9 },
      copies: [-140, 140, -102, 102, 180].map((rotation) => ({ rotation, offset: [1, -54] })),
    },
    {
      name: 'upper floret',
      kind: 'petal',
      role: 'primary',
      shape: { blade: 'round', length: 22, width: 9 },
      copies: [-120, 120, -76, 76, -34, 34, 0].map((rotation) => ({ rotation, offset: [0, -72] })),
    },
  ],
};
