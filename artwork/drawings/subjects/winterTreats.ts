import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { holly } from './winter';

export const gingerbreadFigure: Subject = {
  id: 'gingerbreadFigure',
  pixelSize: 420,
  maxTilt: 24,
  parts: [
    {
      name: 'cookie',
      kind: 'body',
      role: 'accent',
      tone: -0.5,
      shape: {
        outline:
          'M0 -98 C42 -98 48 -50 24 -32 L66 -32 C92 -30 90 4 66 6 L38 8 Q38 30 60 66 C74 94 36 108 22 86 L0 54 L-22 86 C-36 108 -74 94 -60 66 Q-38 30 -38 8 L-66 6 C-90 4 -92 -30 -66 -32 L-24 -32 C-48 -50 -42 -98 0 -98 Z',
      },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 4.6, center: [13, -70] },
      copies: MIRRORED,
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'secondary',
      shape: { radius: 5.5, center: [23, -58] },
      copies: MIRRORED,
    },
    {
      name: 'smile',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-13 -54 Q0 -41 13 -54', width: 3.6 },
    },
    {
      name: 'cuff icing',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M62 -27 Q70 -22 62 -17 Q55 -12 63 -8 Q69 -4 62 1', width: 3.6 },
      copies: MIRRORED,
    },
    {
      name: 'ankle icing',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M22 74 Q25 64 32 69 Q39 73 41 64 Q43 57 51 61', width: 3.6 },
      copies: MIRRORED,
    },
    {
      name: 'bow tie',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -26 L20 -37 Q24 -26 20 -15 Z' },
      copies: MIRRORED,
    },
    { name: 'knot', kind: 'dot', role: 'primary', shape: { radius: 5, center: [0, -26] } },
    {
      name: 'button',
      kind: 'dot',
      role: 'foliage',
      tone: 0.1,
      shape: { radius: 6.5 },
      copies: repeatAt([0, 0], [0, 22]),
    },
  ],
};

export const candyCane: Subject = {
  id: 'candyCane',
  pixelSize: 420,
  maxTilt: 35,
  parts: [
    {
      name: 'cane',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M14 92 L14 -44 C14 -78 -32 -78 -32 -44 C-32 -26 -58 -26 -58 -44 C-58 -112 40 -112 40 -44 L40 92 C40 106 14 106 14 92 Z',
      },
    },
    {
      name: 'shaft stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M14 0 L40 -13 L40 2 L14 15 Z' },
      copies: repeatAt([0, -36], [0, -7], [0, 22], [0, 51], [0, 79]),
    },
    {
      name: 'hook stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-3 -13 L13 -11 L3 12 L-6 12 Z' },
      copies: [
        { offset: [-43, -56], rotation: -70 },
        { offset: [-25, -79], rotation: -26 },
        { offset: [3, -80], rotation: 20 },
        { offset: [23, -63], rotation: 58 },
      ],
    },
    {
      name: 'ribbon tail',
      kind: 'body',
      role: 'foliage',
      tone: -0.1,
      shape: { outline: 'M0 0 L30 34 L18 34 L14 46 Z' },
      copies: [{ offset: [27, 14] }, { offset: [27, 14], isFlipped: true }],
    },
    {
      name: 'ribbon loop',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M0 0 C44 -44 56 24 0 2 Z' },
      copies: [{ offset: [27, 14] }, { offset: [27, 14], isFlipped: true }],
    },
    {
      name: 'knot',
      kind: 'dot',
      role: 'foliage',
      tone: 0.2,
      shape: { radius: 8, center: [27, 15] },
    },
  ],
};

export const plumPudding: Subject = {
  id: 'plumPudding',
  pixelSize: 420,
  maxTilt: 14,
  parts: [
    {
      name: 'plate',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M0 66 L92 66 Q84 88 50 88 L-50 88 Q-84 88 -92 66 L0 66 Z' },
    },
    {
      name: 'pudding',
      kind: 'body',
      role: 'wood',
      shape: { outline: 'M0 -62 C66 -62 92 20 62 68 L-62 68 C-92 20 -66 -62 0 -62 Z' },
    },
    {
      name: 'currant',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 4.5, radiusY: 3.5 },
      copies: repeatAt([-52, 32], [-24, 48], [2, 34], [30, 52], [54, 30], [-44, 56]),
    },
    {
      name: 'candied peel',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 3 },
      copies: repeatAt([-36, 34], [-6, 56], [22, 36], [48, 50], [-60, 16]),
    },
    {
      name: 'cream',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M0 -64 C40 -64 64 -36 71 -4 Q60 10 52 -4 C44 -10 48 22 32 20 C18 18 26 -6 12 -4 C2 0 4 12 -8 10 C-20 8 -14 -8 -26 -4 C-34 0 -30 20 -44 16 C-56 12 -50 -12 -71 -4 C-64 -36 -40 -64 0 -64 Z',
      },
    },
    ...includeParts(holly.parts, { offset: [0, -62], rotation: -10, scale: 0.48 }),
  ],
};
