import {
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const sailboat: Subject = {
  id: 'sailboat',
  pixelSize: 760,
  maxTilt: 10,
  parts: [
    { name: 'mast', kind: 'stem', role: 'wood', shape: { stroke: 'M0 -116 L0 62', width: 4 } },
    { name: 'flag', kind: 'body', role: 'accent', shape: { outline: 'M2 -118 L36 -108 L2 -97 Z' } },
    {
      name: 'mainsail',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M6 -92 Q62 -36 80 44 L6 44 Z' },
    },
    {
      name: 'upper stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M6 -44 L44 -44 L54 -26 L6 -26 Z' },
    },
    {
      name: 'lower stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M6 0 L66 0 L73 19 L6 19 Z' },
    },
    {
      name: 'jib',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-6 -78 Q-22 -10 -6 44 L-78 44 Q-58 -24 -6 -78 Z' },
    },
    {
      name: 'hull',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-94 54 L94 54 Q82 102 50 106 L-50 106 Q-82 102 -94 54 Z' },
    },
    {
      name: 'porthole',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 6.5 },
      copies: repeatAt([-34, 71], [0, 71], [34, 71]),
    },
  ],
};

export const whale: Subject = {
  id: 'whale',
  pixelSize: 520,
  maxTilt: 12,
  parts: [
    {
      name: 'spout',
      kind: 'petal',
      role: 'contrast',
      tone: 0.4,
      shape: { blade: 'round', length: 38, width: 15, bend: 0.2 },
      copies: [
        { offset: [40, -46], rotation: 24 },
        { offset: [38, -46], rotation: -24, isFlipped: true },
      ],
    },
    {
      name: 'fluke',
      kind: 'body',
      role: 'contrast',
      tone: -0.15,
      shape: {
        outline:
          'M-74 -18 C-102 -20 -112 -40 -110 -56 Q-84 -56 -76 -40 Q-64 -58 -42 -56 C-42 -36 -52 -22 -74 -18 Z',
      },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'contrast',
      tone: -0.15,
      shape: {
        outline:
          'M100 20 C100 -58 -4 -58 -28 -4 C-40 18 -66 8 -66 -28 L-84 -28 C-92 40 -44 72 30 72 C76 72 100 56 100 20 Z',
      },
    },
    {
      name: 'belly',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M98 36 C90 62 66 72 30 72 Q-4 72 -28 62 Q40 58 98 36 Z' },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 4.4, center: [56, 2] } },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 7, center: [46, 16] } },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M64 18 Q76 26 88 15', width: 2.4 },
    },
  ],
};

export const fish: Subject = {
  id: 'fish',
  pixelSize: 320,
  maxTilt: 25,
  parts: [
    {
      name: 'tail',
      kind: 'petal',
      role: 'primary',
      shape: { outline: 'M-44 0 L-98 -38 Q-84 0 -98 38 Z' },
    },
    { name: 'fin', kind: 'petal', role: 'primary', shape: { outline: 'M-22 -34 Q0 -76 36 -40 Z' } },
    {
      name: 'body',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-60 0 C-20 -62 66 -58 90 0 C66 58 -20 62 -60 0 Z' },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 -34 Q14 0 0 34', width: 8 },
      copies: [{ offset: [14, 0] }, { offset: [-18, 0], scale: 0.74 }],
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 6, center: [58, -8] } },
  ],
};

export const starfish: Subject = {
  id: 'starfish',
  pixelSize: 280,
  maxTilt: 180,
  parts: [
    {
      name: 'body',
      kind: 'body',
      role: 'secondary',
      shape: { starPointCount: 5, outerRadius: 100, innerRadius: 44 },
    },
    {
      name: 'bump',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 5.5 },
      copies: [
        {},
        ...repeatAround({ count: 5, radius: 28 }),
        ...repeatAround({ count: 5, radius: 54 }),
      ],
    },
  ],
};

export const beachBall: Subject = {
  id: 'beachBall',
  pixelSize: 360,
  maxTilt: 180,
  parts: [
    { name: 'ball', kind: 'body', role: 'cream', shape: { radius: 100 } },
    ...(['primary', 'accent', 'contrast'] as const).map((role, index): Part => ({
      name: 'panel',
      kind: 'body',
      role,
      shape: { outline: 'M0 0 Q-22 -52 0 -100 Q58 -99 87 -50 Q36 -44 0 0 Z' },
      copies: [{ rotation: index * 120 }],
    })),
    { name: 'valve', kind: 'dot', role: 'cream', shape: { radius: 14 } },
  ],
};

export const duckling: Subject = {
  id: 'duckling',
  pixelSize: 720,
  maxTilt: 14,
  parts: [
    {
      name: 'body',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-92 -14 Q-60 12 -14 -2 L52 -6 C98 20 86 84 20 84 L-26 84 C-80 84 -100 34 -92 -14 Z',
      },
    },
    {
      name: 'bill',
      kind: 'body',
      role: 'primary',
      tone: 0.1,
      shape: { outline: 'M66 -52 Q86 -48 104 -52 C104 -28 80 -24 62 -28 Z' },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'accent',
      tone: 0.12,
      shape: { radius: 44, center: [30, -44] },
    },
    {
      name: 'wing',
      kind: 'body',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M-54 22 Q-20 26 8 16 C44 16 38 62 -4 62 C-32 62 -50 46 -54 22 Z' },
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 5, center: [46, -54] } },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 8, center: [34, -32] } },
    {
      name: 'hat',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-4 -74 L0 -134 L42 -87 Q16 -88 -4 -74 Z' },
    },
    {
      name: 'hat spot',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 3.2 },
      copies: repeatAt([6, -92], [22, -96], [7, -112]),
    },
    { name: 'pompom', kind: 'dot', role: 'contrast', shape: { radius: 8, center: [0, -135] } },
  ],
};
