import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

export const TASSEL_PILLOW: Part[] = [
  {
    name: 'tassel',
    kind: 'dot',
    role: 'accent',
    shape: { outline: 'M0 0 L-10 -22 Q0 -28 10 -22 Z' },
    copies: [
      { offset: [-80, -56], rotation: -50 },
      { offset: [80, -56], rotation: 50 },
      { offset: [-80, 56], rotation: -130 },
      { offset: [80, 56], rotation: 130 },
    ],
  },
  {
    name: 'pillow',
    kind: 'body',
    role: 'contrast',
    shape: { outline: 'M-86 -62 Q0 -44 86 -62 Q72 0 86 62 Q0 44 -86 62 Q-72 0 -86 -62 Z' },
  },
  {
    name: 'stripe',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M0 -46 Q4 0 0 46', width: 6 },
    copies: repeatAt([-58, 0], [-40, 0], [38, 0], [56, 0]),
  },
  {
    name: 'star',
    kind: 'dot',
    role: 'accent',
    tone: 0.2,
    shape: { starPointCount: 5, outerRadius: 28, innerRadius: 14 },
  },
];

export const tasselPillow: Subject = {
  id: 'tasselPillow',
  pixelSize: 420,
  maxTilt: 25,
  parts: [...TASSEL_PILLOW],
};

export const lashSleepMask: Subject = {
  id: 'lashSleepMask',
  pixelSize: 440,
  maxTilt: 22,
  parts: [
    {
      name: 'strap',
      kind: 'detail',
      role: 'secondary',
      tone: -0.1,
      shape: { stroke: 'M-86 -8 C-84 -84 84 -84 86 -8', width: 8 },
    },
    {
      name: 'frill',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 -38 C50 -52 104 -44 104 4 C104 56 40 62 16 38 Q0 24 -16 38 C-40 62 -104 56 -104 4 C-104 -44 -50 -52 0 -38 Z',
      },
    },
    {
      name: 'mask',
      kind: 'body',
      role: 'primary',
      tone: 0.1,
      shape: {
        outline:
          'M0 -29 C48 -43 95 -36 95 4 C95 46 44 52 22 31 Q0 12 -22 31 C-44 52 -95 46 -95 4 C-95 -36 -48 -43 0 -29 Z',
      },
    },
    {
      name: 'eyelid',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M26 -4 Q50 20 74 -4', width: 4.5 },
      copies: MIRRORED,
    },
    {
      name: 'left lash',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 0 L0 -10', width: 3.5 },
      copies: repeatInArc({
        count: 4,
        startAngle: 142,
        endAngle: 218,
        radius: 30,
        center: [-50, -21],
      }),
    },
    {
      name: 'right lash',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M0 0 L0 -10', width: 3.5 },
      copies: repeatInArc({
        count: 4,
        startAngle: 142,
        endAngle: 218,
        radius: 30,
        center: [50, -21],
      }),
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'accent',
      tone: 0.2,
      shape: { starPointCount: 5, outerRadius: 10, innerRadius: 4.5 },
      copies: repeatAt([0, -10]),
    },
  ],
};

const BUNNY_SLIPPER: Part[] = [
  {
    name: 'sole',
    kind: 'body',
    role: 'secondary',
    shape: {
      outline:
        'M0 -84 L0 -84 Q38 -84 38 -46 L38 48 Q38 86 0 86 L0 86 Q-38 86 -38 48 L-38 -46 Q-38 -84 0 -84 Z',
    },
  },
  {
    name: 'insole',
    kind: 'detail',
    role: 'secondary',
    tone: 0.5,
    shape: { radius: 27, radiusY: 34, center: [0, -42] },
  },
  {
    name: 'ear',
    kind: 'body',
    role: 'cream',
    shape: { blade: 'round', length: 70, width: 30 },
    copies: [
      { offset: [-15, 4], rotation: -14 },
      { offset: [15, 4], rotation: 14 },
    ],
  },
  {
    name: 'inner ear',
    kind: 'detail',
    role: 'primary',
    tone: 0.3,
    shape: { blade: 'round', length: 52, width: 14 },
    copies: [
      { offset: [-16, -2], rotation: -14 },
      { offset: [16, -2], rotation: 14 },
    ],
  },
  {
    name: 'toe',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-42 30 C-42 -16 42 -16 42 30 C48 108 -48 108 -42 30 Z' },
  },
  {
    name: 'eye',
    kind: 'detail',
    role: 'ink',
    shape: { radius: 4.4 },
    copies: repeatAt([-16, 38], [16, 38]),
  },
  {
    name: 'cheek',
    kind: 'detail',
    role: 'blush',
    shape: { radius: 7 },
    copies: repeatAt([-26, 54], [26, 54]),
  },
  {
    name: 'nose',
    kind: 'dot',
    role: 'primary',
    shape: { radius: 7, radiusY: 5.5, center: [0, 52] },
  },
  {
    name: 'mouth',
    kind: 'detail',
    role: 'ink',
    shape: { stroke: 'M0 58 Q2 70 11 64', width: 2.2 },
    copies: MIRRORED,
  },
];

export const bunnySlippers: Subject = {
  id: 'bunnySlippers',
  pixelSize: 420,
  maxTilt: 22,
  parts: [
    ...includeParts(
      BUNNY_SLIPPER,
      { offset: [-46, 0], rotation: 7 },
      { offset: [46, 6], rotation: -7 },
    ),
  ],
};

export const sleepyCrescent: Subject = {
  id: 'sleepyCrescent',
  pixelSize: 160,
  maxTilt: 25,
  parts: [
    {
      name: 'moon',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M20 -96 C-110 -90 -116 92 14 96 Q62 94 88 52 C-10 76 -50 -40 20 -96 Z' },
    },
  ],
};

export const slumberStar: Subject = {
  id: 'slumberStar',
  pixelSize: 130,
  maxTilt: 40,
  parts: [
    {
      name: 'star',
      kind: 'body',
      role: 'primary',
      tone: 0.3,
      shape: { starPointCount: 5, outerRadius: 100, innerRadius: 50 },
    },
  ],
};
