import {
  includeParts,
  MIRRORED,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { heart } from './nursery';

export const ribbonRattle: Subject = {
  id: 'ribbonRattle',
  pixelSize: 400,
  maxTilt: 35,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-6 -10 L6 -10 L6 76 L-6 76 Z' },
    },
    { name: 'pommel', kind: 'body', role: 'contrast', shape: { radius: 16, center: [0, 82] } },
    { name: 'ball', kind: 'body', role: 'primary', shape: { radius: 46, center: [0, -52] } },
    {
      name: 'band',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-45 -64 Q0 -52 45 -64 Q48 -54 45 -42 Q0 -28 -45 -42 Q-48 -54 -45 -64 Z' },
    },
    {
      name: 'band spot',
      kind: 'detail',
      role: 'contrast',
      shape: { radius: 4.6 },
      copies: repeatAlong({ path: 'M-34 -50 Q0 -42 34 -50', count: 5 }),
    },
    {
      name: 'glint',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-26 -76 Q-18 -87 -6 -88', width: 4 },
    },
    {
      name: 'ribbon tail',
      kind: 'body',
      role: 'contrast',
      tone: -0.15,
      shape: { outline: 'M0 12 L30 42 L18 42 L15 54 Z' },
      copies: MIRRORED,
    },
    {
      name: 'ribbon loop',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 12 C18 -14 46 -4 38 16 C32 28 14 20 0 12 Z' },
      copies: MIRRORED,
    },
    {
      name: 'knot',
      kind: 'dot',
      role: 'contrast',
      tone: -0.2,
      shape: { radius: 7, center: [0, 12] },
    },
  ],
};

export const milkBottle: Subject = {
  id: 'milkBottle',
  pixelSize: 400,
  maxTilt: 25,
  parts: [
    {
      name: 'teat',
      kind: 'body',
      role: 'accent',
      tone: 0.2,
      shape: { outline: 'M-22 -54 Q-22 -72 -8 -78 C-14 -104 14 -104 8 -78 Q22 -72 22 -54 Z' },
    },
    {
      name: 'bottle',
      kind: 'body',
      role: 'contrast',
      tone: 0.45,
      shape: {
        outline:
          'M-26 -42 L26 -42 Q40 -32 40 -16 L40 78 Q40 94 24 94 L-24 94 Q-40 94 -40 78 L-40 -16 Q-40 -32 -26 -42 Z',
      },
    },
    {
      name: 'milk',
      kind: 'detail',
      role: 'cream',
      shape: {
        outline: 'M-33 -8 Q-16 -16 0 -8 Q16 0 33 -8 L33 76 Q33 87 22 87 L-22 87 Q-33 87 -33 76 Z',
      },
    },
    {
      name: 'collar',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-28 -60 L28 -60 Q34 -60 34 -38 L-34 -38 Q-34 -60 -28 -60 Z' },
    },
    {
      name: 'collar ridge',
      kind: 'detail',
      role: 'primary',
      tone: 0.5,
      shape: { stroke: 'M0 -54 L0 -44', width: 2.4 },
      copies: repeatAt([-20, 0], [-10, 0], [0, 0], [10, 0], [20, 0]),
    },
    {
      name: 'measure',
      kind: 'detail',
      role: 'contrast',
      tone: -0.2,
      shape: { stroke: 'M-30 0 L-19 0', width: 3 },
      copies: repeatAt([0, 10], [0, 28], [0, 46], [0, 64]),
    },
    ...includeParts(heart.parts, { offset: [8, 40], scale: 0.2 }),
  ],
};

export const stackingRings: Subject = {
  id: 'stackingRings',
  pixelSize: 400,
  maxTilt: 10,
  parts: [
    {
      name: 'base',
      kind: 'body',
      role: 'wood',
      tone: 0.3,
      shape: { outline: 'M-74 74 L74 74 Q74 94 54 94 L-54 94 Q-74 94 -74 74 Z' },
    },
    {
      name: 'first ring',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-54 42 L54 42 C78 42 78 76 54 76 L-54 76 C-78 76 -78 42 -54 42 Z' },
    },
    {
      name: 'second ring',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-42 11 L42 11 C64 11 64 43 42 43 L-42 43 C-64 43 -64 11 -42 11 Z' },
    },
    {
      name: 'third ring',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-30 -18 L30 -18 C50 -18 50 12 30 12 L-30 12 C-50 12 -50 -18 -30 -18 Z' },
    },
    {
      name: 'fourth ring',
      kind: 'body',
      role: 'cream',
      shape: {
        outline: 'M-18 -43 L18 -43 C36 -43 36 -17 18 -17 L-18 -17 C-36 -17 -36 -43 -18 -43 Z',
      },
    },
    {
      name: 'spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 4 },
      copies: repeatAt(
        [-48, 59],
        [-24, 59],
        [0, 59],
        [24, 59],
        [48, 59],
        [-22, -3],
        [0, -3],
        [22, -3],
      ),
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 19 L0 35', width: 3 },
      copies: repeatAt([-36, 0], [-18, 0], [0, 0], [18, 0], [36, 0]),
    },
    {
      name: 'post',
      kind: 'body',
      role: 'wood',
      tone: 0.3,
      shape: { outline: 'M-5 -60 L5 -60 L5 -42 L-5 -42 Z' },
    },
    {
      name: 'finial',
      kind: 'body',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 30, innerRadius: 16 },
      copies: repeatAt([0, -72]),
    },
  ],
};

const createBlockParts = (role: Part['role']): Part[] => [
  {
    name: 'block',
    kind: 'body',
    role,
    shape: {
      outline:
        'M-36 -42 L36 -42 Q42 -42 42 -36 L42 36 Q42 42 36 42 L-36 42 Q-42 42 -42 36 L-42 -36 Q-42 -42 -36 -42 Z',
    },
  },
  {
    name: 'face',
    kind: 'detail',
    role: 'cream',
    shape: { outline: 'M-30 -30 L30 -30 L30 30 L-30 30 Z' },
  },
];

export const pictureBlocks: Subject = {
  id: 'pictureBlocks',
  pixelSize: 400,
  maxTilt: 10,
  parts: [
    ...includeParts(createBlockParts('contrast'), { offset: [-45, 44] }),
    ...includeParts(createBlockParts('accent'), { offset: [45, 44] }),
    ...includeParts(createBlockParts('primary'), { offset: [0, -41] }),
    ...includeParts(heart.parts, { offset: [0, -41], scale: 0.22 }),
    {
      name: 'star',
      kind: 'dot',
      role: 'contrast',
      tone: -0.1,
      shape: { starPointCount: 5, outerRadius: 24, innerRadius: 11 },
      copies: repeatAt([-45, 46]),
    },
    {
      name: 'crescent',
      kind: 'dot',
      role: 'accent',
      shape: { outline: 'M54 23 C14 18 14 70 52 66 Q62 64 67 55 C42 60 34 34 54 23 Z' },
    },
  ],
};

export const nurseryButton: Subject = {
  id: 'nurseryButton',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    { name: 'button', kind: 'body', role: 'contrast', shape: { radius: 80 } },
    { name: 'well', kind: 'detail', role: 'contrast', tone: 0.4, shape: { radius: 56 } },
    {
      name: 'hole',
      kind: 'detail',
      role: 'contrast',
      tone: -0.6,
      shape: { radius: 10 },
      copies: repeatAround({ count: 4, radius: 26, phase: 45 }),
    },
  ],
};
