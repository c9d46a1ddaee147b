import { repeatAround, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const arabesqueSprig: Subject = {
  id: 'arabesqueSprig',
  pixelSize: 460,
  maxTilt: 180,
  parts: [
    {
      name: 'stem',
      kind: 'stem',
      role: 'accent',
      tone: -0.1,
      shape: { stroke: 'M0 100 C-14 50 14 0 0 -56', width: 3 },
    },
    {
      name: 'lower scroll',
      kind: 'stem',
      role: 'accent',
      tone: -0.1,
      shape: { stroke: 'M-3 66 C-8 30 -48 20 -46 44 C-44 58 -26 54 -30 44', width: 2.6 },
    },
    {
      name: 'upper scroll',
      kind: 'stem',
      role: 'accent',
      tone: -0.1,
      shape: { stroke: 'M2 16 C8 -20 48 -30 46 -6 C44 8 26 4 30 -6', width: 2.6 },
    },
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 44, width: 20, bend: 0.2 },
      copies: [
        { offset: [-3, 76], rotation: 40 },
        { offset: [0, 44], rotation: 44 },
        { offset: [2, 14], rotation: -44, isFlipped: true },
        { offset: [4, -18], rotation: -46, scale: 0.9, isFlipped: true },
        { offset: [4, -28], rotation: 30, scale: 0.7 },
      ],
    },
    {
      name: 'scroll bud',
      kind: 'dot',
      role: 'secondary',
      shape: { radius: 6 },
      copies: repeatAt([-31, 43], [31, -7]),
    },
    {
      name: 'side petal',
      kind: 'body',
      role: 'primary',
      tone: 0.15,
      shape: { blade: 'pointed', length: 34, width: 16, bend: 0.3 },
      copies: [
        { offset: [0, -54], rotation: 34 },
        { offset: [0, -54], rotation: -34, isFlipped: true },
      ],
    },
    {
      name: 'bud',
      kind: 'body',
      role: 'secondary',
      shape: { blade: 'pointed', length: 46, width: 23 },
      copies: repeatAt([0, -54]),
    },
  ],
};

export const damaskRosette: Subject = {
  id: 'damaskRosette',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'outer petal',
      kind: 'petal',
      role: 'secondary',
      shape: { blade: 'pointed', length: 84, width: 58 },
      copies: repeatAround({ count: 8, radius: 16 }),
    },
    {
      name: 'inner petal',
      kind: 'petal',
      role: 'secondary',
      tone: 0.5,
      shape: { blade: 'round', length: 62, width: 36 },
      copies: repeatAround({ count: 8, radius: 6, phase: 22.5 }),
    },
    { name: 'center', kind: 'body', role: 'primary', shape: { radius: 27, scallopCount: 8 } },
    {
      name: 'center star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 8, outerRadius: 20, innerRadius: 11 },
    },
  ],
};

export const dateBowl: Subject = {
  id: 'dateBowl',
  pixelSize: 400,
  maxTilt: 8,
  parts: [
    {
      name: 'back date',
      kind: 'body',
      role: 'wood',
      tone: -0.15,
      shape: { radius: 15, radiusY: 28 },
      copies: [
        { offset: [0, -14] },
        { offset: [-22, -38], rotation: -30 },
        { offset: [20, -40], rotation: 34 },
        { offset: [0, -52], rotation: 4 },
      ],
    },
    {
      name: 'front date',
      kind: 'body',
      role: 'wood',
      shape: { radius: 15, radiusY: 28 },
      copies: [
        { offset: [-56, -10], rotation: -56 },
        { offset: [56, -10], rotation: 56 },
        { offset: [-22, -10], rotation: -18 },
        { offset: [20, -10], rotation: 24 },
      ],
    },
    {
      name: 'date reflection',
      kind: 'detail',
      role: 'wood',
      tone: 0.5,
      shape: { stroke: 'M-4 -18 Q-9 -8 -6 2', width: 2.6 },
      copies: [
        { offset: [-56, -10], rotation: -56 },
        { offset: [56, -10], rotation: 56 },
        { offset: [-22, -10], rotation: -18 },
        { offset: [20, -10], rotation: 24 },
        { offset: [0, -56], rotation: 4 },
        { offset: [24, -44], rotation: 34 },
        { offset: [-24, -42], rotation: -30 },
      ],
    },
    {
      name: 'foot',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M0 56 L16 56 Q16 76 42 84 L42 90 L-42 90 L-42 84 Q-16 76 -16 56 L0 56 Z' },
    },
    {
      name: 'bowl',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 2 L94 2 Q84 64 0 64 Q-84 64 -94 2 L0 2 Z' },
    },
    { name: 'rim', kind: 'detail', role: 'accent', shape: { stroke: 'M-92 3 L92 3', width: 7 } },
    {
      name: 'bowl star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 8, outerRadius: 15, innerRadius: 9 },
      copies: [
        { offset: [0, 34] },
        { offset: [-40, 30], scale: 0.8 },
        { offset: [40, 30], scale: 0.8 },
        { offset: [-68, 21], scale: 0.45 },
        { offset: [68, 21], scale: 0.45 },
      ],
    },
  ],
};

export const dallahPot: Subject = {
  id: 'dallahPot',
  pixelSize: 420,
  maxTilt: 10,
  parts: [
    {
      name: 'handle',
      kind: 'detail',
      role: 'accent',
      tone: -0.25,
      shape: { stroke: 'M24 -38 C84 -62 70 10 42 52', width: 7 },
    },
    {
      name: 'spout',
      kind: 'body',
      role: 'accent',
      tone: -0.12,
      shape: { outline: 'M-20 -6 C-52 -10 -46 -48 -88 -44 C-64 -72 -40 -50 -20 -42 Z' },
    },
    {
      name: 'pot',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M0 -46 L30 -46 Q14 -10 22 10 C50 40 54 70 44 94 L-44 94 C-54 70 -50 40 -22 10 Q-14 -10 -30 -46 L0 -46 Z',
      },
    },
    {
      name: 'lid',
      kind: 'body',
      role: 'accent',
      tone: 0.12,
      shape: {
        outline: 'M0 -104 L7 -86 L3 -76 Q24 -68 29 -46 L-29 -46 Q-24 -68 -3 -76 L-7 -86 L0 -104 Z',
      },
    },
    {
      name: 'lid band',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M-28 -45 L28 -45', width: 5 },
    },
    {
      name: 'waist band',
      kind: 'detail',
      role: 'secondary',
      shape: { stroke: 'M-19 4 L19 4', width: 6 },
    },
    {
      name: 'belly band',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M0 46 L44 46 Q50 62 49 78 L-49 78 Q-50 62 -44 46 L0 46 Z' },
    },
    {
      name: 'band star',
      kind: 'detail',
      role: 'cream',
      shape: { starPointCount: 8, outerRadius: 11, innerRadius: 6 },
      copies: repeatAt([-29, 62], [0, 62], [29, 62]),
    },
  ],
};
