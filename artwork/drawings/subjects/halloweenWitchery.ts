import { MIRRORED, type Subject } from '@/artwork/engine/techniques/subject';

export const witchHat: Subject = {
  id: 'witchHat',
  pixelSize: 420,
  maxTilt: 22,
  parts: [
    {
      name: 'brim',
      kind: 'body',
      role: 'contrast',
      tone: -0.1,
      shape: { radius: 100, radiusY: 26, center: [0, 60] },
    },
    {
      name: 'crown',
      kind: 'body',
      role: 'contrast',
      tone: 0.05,
      shape: {
        outline:
          'M-52 54 Q-34 0 -18 -56 Q-6 -96 30 -94 Q56 -88 68 -58 Q46 -72 30 -62 Q32 0 54 54 Q0 76 -52 54 Z',
      },
    },
    {
      name: 'band',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-43 26 Q0 42 44 26 L53 52 Q0 72 -52 52 Z' },
    },
    {
      name: 'buckle',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-15 32 L15 32 L15 63 L-15 63 Z' },
    },
    {
      name: 'buckle hole',
      kind: 'detail',
      role: 'primary',
      tone: -0.3,
      shape: { outline: 'M-7 40 L7 40 L7 55 L-7 55 Z' },
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 10, innerRadius: 4.5 },
      copies: [
        { offset: [-10, 4] },
        { offset: [14, -22], rotation: 20, scale: 0.8 },
        { offset: [4, -58], scale: 0.7 },
        { offset: [22, 12], scale: 0.55 },
      ],
    },
  ],
};

export const bubblingCauldron: Subject = {
  id: 'bubblingCauldron',
  pixelSize: 420,
  maxTilt: 10,
  parts: [
    {
      name: 'foot',
      kind: 'body',
      role: 'ink',
      tone: 0.25,
      shape: { outline: 'M34 70 L56 62 L62 94 Q52 100 46 94 Z' },
      copies: MIRRORED,
    },
    {
      name: 'handle',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M70 -2 C102 -8 102 34 78 30', width: 5 },
      copies: MIRRORED,
    },
    {
      name: 'pot',
      kind: 'body',
      role: 'contrast',
      tone: -0.15,
      shape: { outline: 'M0 -20 L62 -20 C100 24 78 84 0 84 C-78 84 -100 24 -62 -20 L0 -20 Z' },
    },
    {
      name: 'foam',
      kind: 'body',
      role: 'paleFoliage',
      shape: { radius: 60, radiusY: 24, center: [0, -32], scallopCount: 8 },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'contrast',
      tone: 0.15,
      shape: { outline: 'M0 -28 L72 -28 Q84 -18 72 -8 L-72 -8 Q-84 -18 -72 -28 L0 -28 Z' },
    },
    {
      name: 'drip',
      kind: 'body',
      role: 'paleFoliage',
      shape: {
        outline: 'M-50 -30 L-6 -30 Q-6 -8 -16 -10 C-24 -12 -20 14 -32 12 C-44 10 -34 -14 -50 -18 Z',
      },
    },
    {
      name: 'bubble',
      kind: 'dot',
      role: 'paleFoliage',
      tone: 0.15,
      shape: { radius: 11 },
      copies: [
        { offset: [-24, -68] },
        { offset: [18, -76], scale: 1.25 },
        { offset: [42, -58], scale: 0.7 },
        { offset: [-6, -96], scale: 0.6 },
      ],
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 15, innerRadius: 7 },
      copies: [
        { offset: [4, 42] },
        { offset: [-40, 40], rotation: 20, scale: 0.55 },
        { offset: [44, 30], rotation: 10, scale: 0.6 },
      ],
    },
  ],
};
