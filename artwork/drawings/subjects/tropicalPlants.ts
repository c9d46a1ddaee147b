import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

const createHibiscusParts = (role: Part['role']): Part[] => [
  {
    name: 'petal',
    kind: 'petal',
    role,
    shape: { blade: 'ruffled', length: 98, width: 96 },
    copies: repeatAround({ count: 5 }),
  },
  {
    name: 'throat',
    kind: 'detail',
    role: 'primary',
    tone: -0.65,
    shape: { blade: 'pointed', length: 46, width: 20 },
    copies: repeatAround({ count: 5 }),
  },
  {
    name: 'style',
    kind: 'detail',
    role: 'accent',
    tone: 0.4,
    shape: { stroke: 'M0 0 Q14 -26 42 -44', width: 5 },
  },
  {
    name: 'pollen',
    kind: 'dot',
    role: 'accent',
    shape: { radius: 5 },
    copies: repeatAt([44, -46], [32, -50], [46, -33], [54, -54], [42, -60], [58, -42]),
  },
];

export const scarletHibiscus: Subject = {
  id: 'scarletHibiscus',
  pixelSize: 460,
  maxTilt: 180,
  parts: createHibiscusParts('primary'),
};

export const pinkHibiscus: Subject = {
  id: 'pinkHibiscus',
  pixelSize: 420,
  maxTilt: 180,
  parts: createHibiscusParts('secondary'),
};

export const plumeriaBloom: Subject = {
  id: 'plumeriaBloom',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M0 0 C-40 -26 -40 -86 4 -98 C48 -84 44 -34 0 0 Z' },
      copies: repeatAround({ count: 5 }),
    },
    {
      name: 'flush',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'pointed', length: 54, width: 26, bend: 0.14 },
      copies: repeatAround({ count: 5 }),
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'blush',
      shape: { starPointCount: 5, outerRadius: 16, innerRadius: 6 },
    },
  ],
};

export const tinyPlumeria: Subject = {
  id: 'tinyPlumeria',
  pixelSize: 160,
  maxTilt: 180,
  parts: plumeriaBloom.parts,
};

const MONSTERA_HALF: Part[] = [
  {
    name: 'blade',
    kind: 'body',
    role: 'foliage',
    shape: {
      outline:
        'M0 -100 C14 -94 28 -86 36 -76 Q24 -62 14 -46 Q16 -38 23 -45 Q32 -58 45 -68 Q60 -56 67 -39 Q44 -32 22 -16 Q22 -6 31 -12 Q50 -24 71 -29 Q80 -12 79 6 Q52 2 26 9 Q23 18 32 18 Q54 14 77 16 Q74 34 64 46 Q48 34 30 32 Q25 38 32 41 Q46 44 56 53 C36 70 10 62 0 40 Z',
    },
  },
  {
    name: 'vein',
    kind: 'detail',
    role: 'paleFoliage',
    shape: { stroke: 'M0 0 Q24 -16 58 -18', width: 1.5 },
    copies: [
      { offset: [0, 8] },
      { offset: [0, -20], rotation: -16, scale: 0.95 },
      { offset: [0, -52], rotation: -38, scale: 0.5 },
      { offset: [0, 26], rotation: 20, scale: 0.95 },
    ],
  },
];

export const monsteraFrond: Subject = {
  id: 'monsteraFrond',
  pixelSize: 500,
  maxTilt: 60,
  parts: [
    ...includeParts(MONSTERA_HALF, {}, { isFlipped: true }),
    { name: 'stalk', kind: 'stem', role: 'foliage', shape: { stroke: 'M0 104 L0 38', width: 4 } },
    {
      name: 'midrib',
      kind: 'detail',
      role: 'paleFoliage',
      shape: { outline: 'M-2.4 42 L0 -92 L2.4 42 Z' },
    },
  ],
};

const PALM_RACHIS = 'M0 100 Q-10 10 8 -62';

export const arecaFrond: Subject = {
  id: 'arecaFrond',
  pixelSize: 500,
  maxTilt: 60,
  parts: [
    {
      name: 'rachis',
      kind: 'stem',
      role: 'paleFoliage',
      tone: -0.4,
      shape: { stroke: PALM_RACHIS, width: 2.4 },
    },
    {
      name: 'leaflet',
      kind: 'body',
      role: 'paleFoliage',
      tone: -0.3,
      shape: { blade: 'pointed', length: 76, width: 12, bend: -0.12 },
      copies: repeatAlong({ path: PALM_RACHIS, count: 25, start: 0.14, spread: 42, endScale: 0.6 }),
    },
  ],
};

export const strelitziaStem: Subject = {
  id: 'strelitziaStem',
  pixelSize: 480,
  maxTilt: 35,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: -0.15,
      shape: { blade: 'pointed', length: 130, width: 44, bend: -0.08 },
      copies: [{ offset: [0, 100], rotation: -12 }],
    },
    {
      name: 'stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q10 30 2 -30', width: 4.4 },
    },
    {
      name: 'sepal',
      kind: 'petal',
      role: 'blush',
      shape: { blade: 'pointed', length: 66, width: 17 },
      copies: [-24, 0, 24].map((rotation) => ({ rotation, offset: [6, -34] })),
    },
    {
      name: 'front sepal',
      kind: 'petal',
      role: 'accent',
      shape: { blade: 'pointed', length: 60, width: 15 },
      copies: [{ offset: [8, -34], rotation: 44 }],
    },
    {
      name: 'tongue',
      kind: 'petal',
      role: 'contrast',
      tone: -0.3,
      shape: { blade: 'pointed', length: 52, width: 9 },
      copies: [{ offset: [10, -32], rotation: 60 }],
    },
    {
      name: 'spathe',
      kind: 'body',
      role: 'foliage',
      tone: 0.15,
      shape: { outline: 'M-2 -26 Q0 -42 16 -38 L72 -40 Q36 -14 -2 -26 Z' },
    },
    {
      name: 'spathe edge',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M4 -36 L68 -40', width: 2.4 },
    },
  ],
};

export const goldenPineapple: Subject = {
  id: 'goldenPineapple',
  pixelSize: 460,
  maxTilt: 16,
  parts: [
    {
      name: 'back leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: -0.1,
      shape: { blade: 'pointed', length: 78, width: 19 },
      copies: [-17, 17, 0].map((rotation) => ({ rotation, offset: [0, -22] })),
    },
    {
      name: 'side leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.1,
      shape: { blade: 'pointed', length: 58, width: 18, bend: 0.3 },
      copies: [
        { offset: [4, -18], rotation: 24 },
        { offset: [-4, -18], rotation: -24, isFlipped: true },
      ],
    },
    {
      name: 'front leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      shape: { blade: 'pointed', length: 42, width: 17 },
      copies: [-22, 22, 0].map((rotation) => ({ rotation, offset: [0, -16] })),
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'accent',
      tone: -0.3,
      shape: { outline: 'M0 -24 C58 -24 62 98 0 98 C-62 98 -58 -24 0 -24 Z' },
    },
    {
      name: 'scale',
      kind: 'dot',
      role: 'accent',
      tone: 0.15,
      shape: { outline: 'M0 -12 L11 0 L0 12 L-11 0 Z' },
      copies: repeatAt(
        [-12, -6],
        [12, -6],
        [-24, 9],
        [0, 9],
        [24, 9],
        [-33, 24],
        [-12, 24],
        [12, 24],
        [33, 24],
        [-24, 39],
        [0, 39],
        [24, 39],
        [-33, 54],
        [-12, 54],
        [12, 54],
        [33, 54],
        [-24, 69],
        [0, 69],
        [24, 69],
        [-11, 83],
        [11, 83],
      ),
    },
  ],
};
