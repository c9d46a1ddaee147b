import {
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const PEONY_BURST: Part[] = [
  {
    name: 'outer streak',
    kind: 'detail',
    role: 'primary',
    shape: { outline: 'M0 -42 L-5 -84 Q0 -96 5 -84 Z' },
    copies: repeatAround({ count: 16 }),
  },
  {
    name: 'middle streak',
    kind: 'detail',
    role: 'blush',
    tone: -0.1,
    shape: { outline: 'M0 -24 L-3.8 -64 Q0 -73 3.8 -64 Z' },
    copies: repeatAround({ count: 16, phase: 11.25 }),
  },
  {
    name: 'inner streak',
    kind: 'detail',
    role: 'accent',
    shape: { outline: 'M0 -10 L-3 -36 Q0 -43 3 -36 Z' },
    copies: repeatAround({ count: 16 }),
  },
  {
    name: 'ember',
    kind: 'detail',
    role: 'accent',
    shape: { radius: 3.4 },
    copies: repeatAround({ count: 16, radius: 86, phase: 11.25 }),
  },
  {
    name: 'outer ember',
    kind: 'detail',
    role: 'primary',
    tone: 0.3,
    shape: { radius: 2.4 },
    copies: repeatAround({ count: 16, radius: 99 }),
  },
  {
    name: 'core',
    kind: 'detail',
    role: 'accent',
    shape: { starPointCount: 8, outerRadius: 11, innerRadius: 5 },
  },
];

export const STAR_BURST: Part[] = [
  {
    name: 'long trail',
    kind: 'detail',
    role: 'contrast',
    shape: { blade: 'pointed', length: 66, width: 7 },
    copies: repeatAround({ count: 10, radius: 14 }),
  },
  {
    name: 'short trail',
    kind: 'detail',
    role: 'contrast',
    tone: 0.3,
    shape: { blade: 'round', length: 40, width: 8 },
    copies: repeatAround({ count: 10, radius: 24, phase: 18 }),
  },
  {
    name: 'tip star',
    kind: 'detail',
    role: 'accent',
    shape: { starPointCount: 5, outerRadius: 12, innerRadius: 5.4 },
    copies: repeatAround({ count: 10, radius: 90 }),
  },
  {
    name: 'ember',
    kind: 'detail',
    role: 'secondary',
    shape: { radius: 4.6 },
    copies: repeatAround({ count: 10, radius: 73, phase: 18 }),
  },
  {
    name: 'outer ember',
    kind: 'detail',
    role: 'secondary',
    tone: 0.2,
    shape: { radius: 2.8 },
    copies: repeatAround({ count: 10, radius: 86, phase: 18 }),
  },
  {
    name: 'core',
    kind: 'detail',
    role: 'accent',
    shape: { starPointCount: 5, outerRadius: 13, innerRadius: 6 },
  },
];

export const WILLOW_BURST: Part[] = [
  {
    name: 'upper trail',
    kind: 'detail',
    role: 'accent',
    shape: { outline: 'M0 0 Q4 -64 30 -88 Q42 -90 37 -78 Q10 -58 0 0 Z' },
    copies: MIRRORED,
  },
  {
    name: 'high trail',
    kind: 'detail',
    role: 'accent',
    tone: -0.15,
    shape: { outline: 'M0 0 Q30 -62 76 -62 Q86 -54 74 -51 Q32 -52 0 0 Z' },
    copies: MIRRORED,
  },
  {
    name: 'side trail',
    kind: 'detail',
    role: 'accent',
    shape: { outline: 'M0 0 Q58 -42 98 -10 Q100 2 90 -2 Q56 -32 0 0 Z' },
    copies: MIRRORED,
  },
  {
    name: 'low trail',
    kind: 'detail',
    role: 'accent',
    tone: -0.15,
    shape: { outline: 'M0 0 Q66 -8 84 46 Q80 58 73 48 Q58 0 0 0 Z' },
    copies: MIRRORED,
  },
  {
    name: 'falling trail',
    kind: 'detail',
    role: 'accent',
    shape: { outline: 'M0 0 Q46 20 48 80 Q41 90 37 79 Q38 26 0 0 Z' },
    copies: MIRRORED,
  },
  {
    name: 'bottom trail',
    kind: 'detail',
    role: 'accent',
    tone: -0.15,
    shape: { outline: 'M0 0 L5 84 Q0 96 -5 84 Z' },
  },
  {
    name: 'inner streak',
    kind: 'detail',
    role: 'primary',
    tone: 0.15,
    shape: { blade: 'round', length: 36, width: 7 },
    copies: repeatAround({ count: 11, radius: 12 }),
  },
  {
    name: 'ember',
    kind: 'detail',
    role: 'primary',
    tone: 0.15,
    shape: { starPointCount: 4, outerRadius: 9, innerRadius: 3 },
    copies: repeatAt(
      [0, -84],
      [56, -78],
      [-56, -78],
      [88, -36],
      [-88, -36],
      [92, 22],
      [-92, 22],
      [62, 62],
      [-62, 62],
      [21, 76],
      [-21, 76],
    ),
  },
];

export const peonyFirework: Subject = {
  id: 'peonyFirework',
  pixelSize: 380,
  maxTilt: 180,
  parts: [...PEONY_BURST],
};

export const starFirework: Subject = {
  id: 'starFirework',
  pixelSize: 360,
  maxTilt: 180,
  parts: [...STAR_BURST],
};

export const willowFirework: Subject = {
  id: 'willowFirework',
  pixelSize: 360,
  maxTilt: 20,
  parts: [...WILLOW_BURST],
};

export const emberSpark: Subject = {
  id: 'emberSpark',
  pixelSize: 140,
  maxTilt: 30,
  parts: [
    {
      name: 'long ray',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 100, innerRadius: 22 },
    },
    {
      name: 'short ray',
      kind: 'detail',
      role: 'accent',
      tone: 0.3,
      shape: { starPointCount: 4, outerRadius: 58, innerRadius: 16 },
      copies: [{ rotation: 45 }],
    },
  ],
};

export const emberRing: Subject = {
  id: 'emberRing',
  pixelSize: 150,
  maxTilt: 180,
  parts: [
    {
      name: 'streak',
      kind: 'detail',
      role: 'primary',
      tone: 0.25,
      shape: { blade: 'round', length: 64, width: 20 },
      copies: repeatAround({ count: 8, radius: 30 }),
    },
    { name: 'core', kind: 'detail', role: 'accent', shape: { radius: 14 } },
  ],
};
