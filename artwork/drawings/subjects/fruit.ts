import { repeatAround, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const strawberry: Subject = {
  id: 'strawberry',
  pixelSize: 500,
  maxTilt: 40,
  parts: [
    {
      name: 'stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M0 -56 Q0 -80 12 -92', width: 6 },
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M0 -54 C44 -74 84 -46 68 6 C56 48 22 88 0 88 C-22 88 -56 48 -68 6 C-84 -46 -44 -74 0 -54 Z',
      },
    },
    {
      name: 'seed',
      kind: 'detail',
      role: 'accent',
      tone: 0.55,
      shape: { radius: 2.6, radiusY: 4.4 },
      copies: repeatAt(
        [-48, -12],
        [-16, -6],
        [16, -6],
        [48, -12],
        [-34, 20],
        [0, 24],
        [34, 20],
        [-16, 48],
        [16, 48],
        [0, 70],
      ),
    },
    {
      name: 'sepal',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 50, width: 22 },
      copies: [-78, 78, -128, 128, 180].map((rotation) => ({ rotation, offset: [0, -62] })),
    },
  ],
};

export const watermelon: Subject = {
  id: 'watermelon',
  pixelSize: 480,
  maxTilt: 50,
  parts: [
    {
      name: 'rind',
      kind: 'body',
      role: 'foliage',
      shape: { outline: 'M-104 -30 L104 -30 C100 104 -100 104 -104 -30 Z' },
    },
    {
      name: 'pith',
      kind: 'detail',
      role: 'paleFoliage',
      tone: 0.5,
      shape: { outline: 'M-93 -30 L93 -30 C88 89 -88 89 -93 -30 Z' },
    },
    {
      name: 'flesh',
      kind: 'body',
      role: 'primary',
      tone: 0.15,
      shape: { outline: 'M-85 -31 L85 -31 C80 78 -80 78 -85 -31 Z' },
    },
    {
      name: 'seed',
      kind: 'detail',
      role: 'ink',
      shape: { blade: 'round', length: 14, width: 8 },
      copies: [
        ...repeatAround({ count: 12, radius: 46, center: [0, -30] }).slice(4, 9),
        ...repeatAround({ count: 6, radius: 20, phase: 30, center: [0, -30] }).slice(2, 4),
      ],
    },
  ],
};

export const pineapple: Subject = {
  id: 'pineapple',
  pixelSize: 560,
  maxTilt: 24,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 78, width: 22 },
      copies: [-56, 56, -30, 30, 0].map((rotation) => ({
        rotation,
        offset: [0, -22],
        scale: 1.1 - Math.abs(rotation) / 170,
      })),
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 -32 C70 -32 70 104 0 104 C-70 104 -70 -32 0 -32 Z' },
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'wood',
      tone: 0.1,
      shape: { stroke: 'M-7 0 L0 7 L7 0', width: 2.8 },
      copies: repeatAt(
        [-14, -12],
        [14, -12],
        [-29, 10],
        [0, 10],
        [29, 10],
        [-15, 32],
        [15, 32],
        [-29, 54],
        [0, 54],
        [29, 54],
        [-14, 76],
        [14, 76],
      ),
    },
  ],
};

export const cherries: Subject = {
  id: 'cherries',
  pixelSize: 380,
  maxTilt: 40,
  parts: [
    {
      name: 'left stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M-42 24 Q-28 -40 12 -74', width: 4 },
    },
    {
      name: 'right stalk',
      kind: 'stem',
      role: 'foliage',
      shape: { stroke: 'M40 36 Q34 -30 12 -74', width: 4 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 70, width: 34, bend: 0.1 },
      copies: [{ offset: [12, -74], rotation: 84 }],
    },
    {
      name: 'fruit',
      kind: 'body',
      role: 'primary',
      tone: -0.3,
      shape: { radius: 37 },
      copies: repeatAt([-44, 50], [40, 62]),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-23 -2 Q-21 -17 -8 -22', width: 4.5 },
      copies: repeatAt([-44, 50], [40, 62]),
    },
  ],
};
