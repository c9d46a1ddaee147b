import {
  includeParts,
  repeatAlong,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { blossom } from './flowers';
import { strawberry } from './fruit';

const createDrupeParts = (role: Part['role']): Part[] => [
  {
    name: 'leaf',
    kind: 'leaf',
    role: 'foliage',
    shape: { blade: 'pointed', length: 62, width: 36, bend: 0.1 },
    copies: [-58, 52].map((rotation) => ({ rotation, offset: [0, -48] })),
  },
  {
    name: 'stalk',
    kind: 'stem',
    role: 'foliage',
    shape: { stroke: 'M0 -48 Q0 -76 10 -88', width: 5 },
  },
  {
    name: 'core',
    kind: 'body',
    role,
    tone: -0.3,
    shape: { radius: 48, radiusY: 56, center: [0, 12] },
  },
  {
    name: 'drupelet',
    kind: 'dot',
    role,
    tone: 0.12,
    shape: { radius: 17 },
    copies: repeatAt(
      [-13, 64],
      [13, 64],
      [-32, 42],
      [32, 42],
      [0, 44],
      [-43, 14],
      [43, 14],
      [-15, 18],
      [15, 18],
      [-42, -14],
      [42, -14],
      [-24, -36],
      [24, -36],
      [0, -38],
      [-16, -10],
      [16, -10],
    ),
  },
  {
    name: 'glint',
    kind: 'highlight',
    role,
    tone: 0.7,
    shape: { radius: 3.6 },
    copies: repeatAt(
      [-18, 62],
      [8, 62],
      [-37, 38],
      [27, 39],
      [-5, 40],
      [-48, 10],
      [39, 10],
      [-20, 14],
      [10, 14],
      [-47, -19],
      [38, -19],
      [-21, -15],
      [11, -15],
    ),
  },
  {
    name: 'sepal',
    kind: 'leaf',
    role: 'paleFoliage',
    shape: { blade: 'pointed', length: 30, width: 14 },
    copies: [-110, 110, -155, 155].map((rotation) => ({ rotation, offset: [0, -52] })),
  },
];

export const leafyRaspberry: Subject = {
  id: 'leafyRaspberry',
  pixelSize: 400,
  maxTilt: 45,
  parts: createDrupeParts('primary'),
};

export const leafyBlackberry: Subject = {
  id: 'leafyBlackberry',
  pixelSize: 400,
  maxTilt: 45,
  parts: createDrupeParts('ink'),
};

export const BLUEBERRY: Part[] = [
  { name: 'berry', kind: 'body', role: 'contrast', tone: -0.4, shape: { radius: 40 } },
  {
    name: 'bloom',
    kind: 'highlight',
    role: 'contrast',
    tone: 0.4,
    shape: { stroke: 'M-28 -6 Q-26 -22 -12 -28', width: 4 },
  },
  {
    name: 'calyx',
    kind: 'detail',
    role: 'ink',
    tone: 0.1,
    shape: { starPointCount: 5, outerRadius: 13, innerRadius: 7 },
    copies: repeatAt([8, 6]),
  },
];

export const blueberryCluster: Subject = {
  id: 'blueberryCluster',
  pixelSize: 400,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 96, width: 46 },
      copies: [-52, 62, 176].map((rotation) => ({ rotation, offset: [0, 0] })),
    },
    ...includeParts(
      BLUEBERRY,
      { offset: [0, -36], rotation: -20, scale: 0.95 },
      { offset: [-38, 24], rotation: 30 },
      { offset: [36, 26] },
    ),
  ],
};

export const TREFOIL: Part[] = [
  {
    name: 'leaflet',
    kind: 'leaf',
    role: 'foliage',
    shape: { blade: 'round', length: 52, width: 38 },
    copies: [-72, 72, 0].map((rotation) => ({ rotation, offset: [0, 0] })),
  },
];

export const strawberrySprig: Subject = {
  id: 'strawberrySprig',
  pixelSize: 480,
  maxTilt: 40,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 100 Q-8 20 0 -56', width: 2.8 },
    },
    {
      name: 'fruit stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-3 30 C8 -36 42 -46 44 -14', width: 2.2 },
      copies: [{}, { offset: [-6, 34], scale: 0.9, isFlipped: true }],
    },
    ...includeParts(
      TREFOIL,
      { offset: [0, -54], scale: 0.9 },
      { offset: [4, 62], rotation: 58, scale: 0.7 },
    ),
    ...includeParts(
      strawberry.parts,
      { offset: [44, 4], rotation: -6, scale: 0.32 },
      { offset: [-46, 38], rotation: 8, scale: 0.28 },
    ),
    ...includeParts(blossom.parts, { offset: [-20, -26], scale: 0.22 }),
  ],
};

const BLUEBERRY_STEM = 'M0 100 Q12 10 -2 -66';

export const blueberrySprig: Subject = {
  id: 'blueberrySprig',
  pixelSize: 480,
  maxTilt: 40,
  parts: [
    { name: 'stem', kind: 'stem', role: 'wood', shape: { stroke: BLUEBERRY_STEM, width: 2.4 } },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.15,
      shape: { blade: 'pointed', length: 48, width: 24 },
      copies: repeatAlong({
        path: BLUEBERRY_STEM,
        count: 9,
        start: 0.15,
        spread: 52,
        endScale: 0.8,
      }),
    },
    ...includeParts(
      BLUEBERRY,
      { offset: [-10, -34], scale: 0.27 },
      { offset: [14, -22], rotation: 40, scale: 0.3 },
      { offset: [-4, -12], scale: 0.3 },
      { offset: [18, 30], scale: 0.28 },
      { offset: [-2, 38], rotation: 60, scale: 0.3 },
    ),
  ],
};

export const tinyStrawberry: Subject = {
  id: 'tinyStrawberry',
  pixelSize: 160,
  maxTilt: 45,
  parts: strawberry.parts,
};
