import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { WHEEL } from './vehicles';

const SPOKED_WHEEL: Part[] = [
  { name: 'rim', kind: 'dot', role: 'ink', tone: 0.1, shape: { radius: 28 } },
  { name: 'disc', kind: 'dot', role: 'primary', shape: { radius: 22 } },
  {
    name: 'spoke',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M0 -18 L0 18', width: 2.4 },
    copies: [{}, { rotation: 60 }, { rotation: 120 }],
  },
  { name: 'hub', kind: 'dot', role: 'accent', shape: { radius: 6.5 } },
];

export const steamEngine: Subject = {
  id: 'steamEngine',
  pixelSize: 680,
  maxTilt: 8,
  parts: [
    {
      name: 'steam',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-20 10 C-38 8 -34 -14 -18 -11 C-14 -28 12 -28 16 -12 C36 -16 38 10 20 10 Q0 18 -20 10 Z',
      },
      copies: [
        { offset: [44, -78], scale: 0.55 },
        { offset: [0, -92], scale: 0.85 },
      ],
    },
    {
      name: 'funnel',
      kind: 'body',
      role: 'ink',
      tone: 0.2,
      shape: { outline: 'M46 -16 L38 -54 L72 -54 L64 -16 Z' },
    },
    {
      name: 'funnel cap',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M38 -62 L72 -62 Q76 -62 76 -58 L76 -56 Q76 -52 72 -52 L38 -52 Q34 -52 34 -56 L34 -58 Q34 -62 38 -62 Z',
      },
    },
    {
      name: 'dome',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-4 -18 C-6 -48 24 -48 22 -18 Z' },
    },
    { name: 'lamp', kind: 'dot', role: 'accent', shape: { radius: 9, center: [88, 4] } },
    {
      name: 'boiler',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-22 -22 L68 -22 Q86 -22 86 -4 L86 16 Q86 34 68 34 L-22 34 Q-40 34 -40 16 L-40 -4 Q-40 -22 -22 -22 Z',
      },
    },
    {
      name: 'boiler band',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-3 -22 L3 -22 L3 32 L-3 32 Z' },
      copies: repeatAt([-8, 0], [30, 0], [66, 0]),
    },
    {
      name: 'cab',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-92 -54 L-28 -54 L-28 34 L-92 34 Z' },
    },
    {
      name: 'roof',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M-101 -50 Q-98 -68 -60 -68 Q-22 -68 -19 -50 Z' },
    },
    {
      name: 'window',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-71 -40 L-49 -40 Q-42 -40 -42 -33 L-42 -15 Q-42 -8 -49 -8 L-71 -8 Q-78 -8 -78 -15 L-78 -33 Q-78 -40 -71 -40 Z',
      },
    },
    {
      name: 'cowcatcher',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M78 34 L88 34 L110 70 L78 70 Z' },
    },
    {
      name: 'footplate',
      kind: 'body',
      role: 'foliage',
      shape: {
        outline:
          'M-94 28 L88 28 Q92 28 92 32 L92 38 Q92 42 88 42 L-94 42 Q-98 42 -98 38 L-98 32 Q-98 28 -94 28 Z',
      },
    },
    ...includeParts(
      SPOKED_WHEEL,
      { offset: [-58, 42], scale: 1.2 },
      { offset: [6, 56], scale: 0.7 },
      { offset: [52, 56], scale: 0.7 },
    ),
    {
      name: 'coupling rod',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-58 42 L6 56 L52 56', width: 4 },
    },
  ],
};

export const stripedRaceCar: Subject = {
  id: 'stripedRaceCar',
  pixelSize: 460,
  maxTilt: 10,
  parts: [
    {
      name: 'spoiler strut',
      kind: 'body',
      role: 'ink',
      tone: 0.3,
      shape: { outline: 'M-88 -32 L-78 -32 L-68 0 L-82 0 Z' },
    },
    {
      name: 'spoiler',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-101 -42 L-65 -42 Q-60 -42 -60 -37 L-60 -34 Q-60 -29 -65 -29 L-101 -29 Q-106 -29 -106 -34 L-106 -37 Q-106 -42 -101 -42 Z',
      },
    },
    { name: 'helmet', kind: 'body', role: 'accent', shape: { radius: 21, center: [-14, -24] } },
    {
      name: 'visor',
      kind: 'detail',
      role: 'ink',
      shape: {
        outline:
          'M-7 -33 L3 -33 Q8 -33 8 -28 L8 -25 Q8 -20 3 -20 L-7 -20 Q-12 -20 -12 -25 L-12 -28 Q-12 -33 -7 -33 Z',
      },
    },
    {
      name: 'chassis',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline: 'M-96 32 L-94 -6 Q-66 -32 -40 -28 L-34 -10 L14 -12 Q76 -8 106 20 Q110 32 98 32 Z',
      },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-95 2 L80 2 L94 11 L-95 11 Z' },
    },
    { name: 'roundel', kind: 'dot', role: 'cream', shape: { radius: 16, center: [-2, 10] } },
    {
      name: 'star',
      kind: 'detail',
      role: 'primary',
      shape: { starPointCount: 5, outerRadius: 12, innerRadius: 5.5 },
      copies: repeatAt([-2, 10]),
    },
    ...includeParts(WHEEL, { offset: [-60, 26], scale: 1.3 }, { offset: [60, 30], scale: 1.1 }),
  ],
};

export const roadCone: Subject = {
  id: 'roadCone',
  pixelSize: 160,
  maxTilt: 20,
  parts: [
    {
      name: 'cone',
      kind: 'body',
      role: 'secondary',
      tone: -0.1,
      shape: { outline: 'M-14 -90 L14 -90 L56 70 L-56 70 Z' },
    },
    {
      name: 'band',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-29 -34 L29 -34 L40 10 L-40 10 Z' },
    },
    {
      name: 'base',
      kind: 'body',
      role: 'secondary',
      tone: -0.35,
      shape: {
        outline:
          'M-70 66 L70 66 Q76 66 76 72 L76 84 Q76 90 70 90 L-70 90 Q-76 90 -76 84 L-76 72 Q-76 66 -70 66 Z',
      },
    },
  ],
};
