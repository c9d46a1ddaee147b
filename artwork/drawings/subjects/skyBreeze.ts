import { repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const ribbonKite: Subject = {
  id: 'ribbonKite',
  pixelSize: 440,
  maxTilt: 20,
  parts: [
    {
      name: 'tail',
      kind: 'stem',
      role: 'wood',
      shape: { stroke: 'M0 36 C-6 66 40 56 34 80 Q30 98 4 100', width: 2.2 },
    },
    {
      name: 'bow',
      kind: 'dot',
      role: 'primary',
      shape: { outline: 'M0 0 L13 -9 L13 9 L-13 -9 L-13 9 Z' },
      copies: [
        { offset: [8, 58], rotation: -40 },
        { offset: [34, 80], rotation: 10 },
        { offset: [6, 100], rotation: 80 },
      ],
    },
    {
      name: 'sail',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 -100 L54 -46 L0 40 L-54 -46 Z' },
    },
    {
      name: 'upper panel',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 -100 L54 -46 L0 -46 Z' },
    },
    {
      name: 'left panel',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-54 -46 L0 -46 L0 40 Z' },
    },
    {
      name: 'right panel',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M54 -46 L0 -46 L0 40 Z' },
    },
    {
      name: 'emblem',
      kind: 'dot',
      role: 'cream',
      shape: { starPointCount: 5, outerRadius: 16, innerRadius: 8 },
      copies: repeatAt([0, -46]),
    },
  ],
};

export const glidingSwallow: Subject = {
  id: 'glidingSwallow',
  pixelSize: 420,
  maxTilt: 25,
  parts: [
    {
      name: 'far wing',
      kind: 'body',
      role: 'primary',
      tone: -0.25,
      shape: { outline: 'M14 -8 C44 -34 34 -72 10 -94 Q10 -52 -14 -8 Z' },
    },
    {
      name: 'beak',
      kind: 'detail',
      role: 'accent',
      tone: -0.2,
      shape: { outline: 'M76 -14 L94 -8 L76 -2 Z' },
    },
    {
      name: 'body',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M78 -10 C74 -34 46 -32 34 -16 Q0 -4 -34 16 L-100 20 L-58 34 L-86 70 L-30 36 C20 48 70 30 78 -10 Z',
      },
    },
    {
      name: 'breast',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M76 -2 C66 32 20 46 -26 36 C16 26 40 -4 76 -2 Z' },
    },
    {
      name: 'near wing',
      kind: 'body',
      role: 'primary',
      tone: 0.25,
      shape: {
        outline:
          'M30 -4 C24 -52 -30 -78 -84 -74 Q-72 -58 -54 -54 Q-52 -40 -36 -36 Q-34 -22 -22 -18 Q-18 16 30 -4 Z',
      },
    },
    {
      name: 'feather line',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M10 -14 Q-8 -42 -42 -58', width: 2 },
      copies: [{}, { offset: [-4, 2], rotation: -8, scale: 0.6 }],
    },
    { name: 'eye', kind: 'detail', role: 'ink', shape: { radius: 3.2, center: [62, -14] } },
    { name: 'cheek', kind: 'detail', role: 'blush', shape: { radius: 5, center: [56, 6] } },
  ],
};
