import {
  includeParts,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { CHINA_ROSE, TEA_VIOLET } from './teaPosies';

export const roseTeapot: Subject = {
  id: 'roseTeapot',
  pixelSize: 760,
  maxTilt: 10,
  parts: [
    {
      name: 'handle',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M54 -24 C122 -58 124 52 56 52 L58 42 C108 38 108 -38 60 -12 Z' },
    },
    {
      name: 'spout',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: {
        outline:
          'M-56 52 C-98 46 -88 4 -100 -18 Q-104 -26 -112 -30 Q-98 -40 -86 -28 C-74 -14 -78 6 -58 6 Z',
      },
    },
    {
      name: 'foot',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-34 66 L34 66 L44 84 L-44 84 Z' },
    },
    {
      name: 'pot',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M-36 -40 L36 -40 C84 -22 84 56 36 72 L-36 72 C-84 56 -84 -22 -36 -40 Z' },
    },
    {
      name: 'shoulder scallop',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 7.5 },
      copies: repeatAt(
        [-39, -31],
        [-26, -32],
        [-13, -32],
        [0, -32],
        [13, -32],
        [26, -32],
        [39, -31],
      ),
    },
    {
      name: 'polka dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.8 },
      copies: repeatAt(
        [-56, -6],
        [-62, 16],
        [-56, 40],
        [-42, 58],
        [56, -6],
        [62, 16],
        [56, 40],
        [42, 58],
        [-42, -14],
        [42, -14],
      ),
    },
    {
      name: 'cartouche rim',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 45, radiusY: 36, center: [0, 21], scallopCount: 14 },
    },
    {
      name: 'cartouche',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 41, radiusY: 32, center: [0, 21] },
    },
    ...includeParts(
      TEA_VIOLET,
      { offset: [-18, 4], scale: 0.08 },
      { offset: [18, 4], scale: 0.08 },
      { offset: [0, 44], scale: 0.07 },
    ),
    ...includeParts(CHINA_ROSE, { offset: [0, 20], scale: 0.72 }),
    { name: 'knob', kind: 'dot', role: 'primary', shape: { radius: 9, center: [0, -73] } },
    {
      name: 'lid',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M-36 -42 C-30 -74 30 -74 36 -42 Z' },
    },
    {
      name: 'lid dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.6 },
      copies: repeatAt([-18, -51], [0, -56], [18, -51]),
    },
    {
      name: 'lid rim',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-39 -44 L39 -44 Q43 -44 43 -40 L43 -39 Q43 -35 39 -35 L-39 -35 Q-43 -35 -43 -39 L-43 -40 Q-43 -44 -39 -44 Z',
      },
    },
  ],
};

const TEACUP_BASE: Part[] = [
  {
    name: 'handle',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M54 -28 C108 -46 100 26 40 24 L44 15 C86 14 92 -30 56 -17 Z' },
  },
  {
    name: 'foot',
    kind: 'body',
    role: 'accent',
    shape: { outline: 'M-20 34 L20 34 L28 48 L-28 48 Z' },
  },
];

const PINK_TEACUP: Part[] = [
  ...TEACUP_BASE,
  {
    name: 'cup',
    kind: 'body',
    role: 'primary',
    tone: 0.48,
    shape: { outline: 'M-66 -40 L66 -40 C64 14 40 40 0 40 C-40 40 -64 14 -66 -40 Z' },
  },
  {
    name: 'rim',
    kind: 'dot',
    role: 'accent',
    shape: { radius: 67, radiusY: 12, center: [0, -40] },
  },
  {
    name: 'tea',
    kind: 'detail',
    role: 'wood',
    shape: { radius: 59, radiusY: 7.5, center: [0, -40] },
  },
  ...includeParts(CHINA_ROSE, { offset: [0, 2], scale: 0.85 }),
];

export const roseTeacup: Subject = {
  id: 'roseTeacup',
  pixelSize: 460,
  maxTilt: 16,
  parts: [
    {
      name: 'steam',
      kind: 'detail',
      role: 'secondary',
      tone: 0.1,
      shape: { stroke: 'M0 -60 C-16 -74 14 -84 0 -102', width: 4.5 },
      copies: repeatAt([-24, 2], [2, -4], [28, 2]),
    },
    {
      name: 'saucer',
      kind: 'body',
      role: 'primary',
      tone: 0.48,
      shape: { outline: 'M-90 42 L90 42 Q70 64 30 64 L-30 64 Q-70 64 -90 42 Z' },
    },
    {
      name: 'saucer rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-90 42 L90 42', width: 4 },
    },
    ...includeParts(PINK_TEACUP, { offset: [0, -4] }),
  ],
};

export const teacupStack: Subject = {
  id: 'teacupStack',
  pixelSize: 540,
  maxTilt: 8,
  parts: [
    ...includeParts(PINK_TEACUP, { offset: [2, -78], rotation: 9, scale: 0.86 }),
    ...includeParts(TEACUP_BASE, { offset: [-2, -14], rotation: -7, scale: 0.93, isFlipped: true }),
    {
      name: 'middle cup',
      kind: 'body',
      role: 'secondary',
      tone: 0.1,
      shape: { outline: 'M-66 -40 L66 -40 C64 14 40 40 0 40 C-40 40 -64 14 -66 -40 Z' },
      copies: [{ offset: [-2, -14], rotation: -7, scale: 0.93 }],
    },
    {
      name: 'middle rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-66 -40 L66 -40', width: 5 },
      copies: [{ offset: [-2, -14], rotation: -7, scale: 0.93 }],
    },
    {
      name: 'polka dot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 5 },
      copies: repeatAt(
        [-44, -28],
        [-18, -32],
        [10, -35],
        [36, -38],
        [-30, -8],
        [-2, -12],
        [26, -15],
      ),
    },
    {
      name: 'saucer',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M-90 90 L90 90 Q70 110 30 110 L-30 110 Q-70 110 -90 90 Z' },
    },
    ...includeParts(TEACUP_BASE, { offset: [0, 46] }),
    {
      name: 'bottom cup',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M-66 6 L66 6 C64 60 40 86 0 86 C-40 86 -64 60 -66 6 Z' },
    },
    {
      name: 'fluting',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'round', length: 60, width: 12 },
      copies: [
        { offset: [0, 78] },
        { offset: [-18, 76], rotation: -12 },
        { offset: [18, 76], rotation: 12 },
        { offset: [-34, 68], rotation: -20, scale: 0.85 },
        { offset: [34, 68], rotation: 20, scale: 0.85 },
      ],
    },
    {
      name: 'bottom rim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-66 6 L66 6', width: 5 },
    },
  ],
};
