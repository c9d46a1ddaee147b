import {
  includeParts,
  MIRRORED,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { plumFlower } from './lanternBlossoms';
import { repeatInArc } from './repeats';

export const luckyCoin: Subject = {
  id: 'luckyCoin',
  pixelSize: 160,
  maxTilt: 30,
  parts: [
    { name: 'coin', kind: 'body', role: 'accent', shape: { radius: 92 } },
    { name: 'coin face', kind: 'detail', role: 'accent', tone: -0.18, shape: { radius: 72 } },
    {
      name: 'hole rim',
      kind: 'detail',
      role: 'accent',
      tone: 0.4,
      shape: { outline: 'M-34 -34 L34 -34 L34 34 L-34 34 Z' },
    },
    {
      name: 'square hole',
      kind: 'detail',
      role: 'primary',
      tone: -0.3,
      shape: { outline: 'M-22 -22 L22 -22 L22 22 L-22 22 Z' },
    },
  ],
};

export const paperLantern: Subject = {
  id: 'paperLantern',
  pixelSize: 540,
  maxTilt: 10,
  parts: [
    { name: 'cord', kind: 'stem', role: 'accent', shape: { stroke: 'M0 -84 L0 84', width: 2.6 } },
    {
      name: 'outer panel',
      kind: 'body',
      role: 'primary',
      tone: -0.05,
      shape: { radius: 80, radiusY: 58 },
    },
    {
      name: 'middle panel',
      kind: 'body',
      role: 'primary',
      tone: 0.08,
      shape: { radius: 58, radiusY: 58 },
    },
    {
      name: 'center panel',
      kind: 'body',
      role: 'primary',
      tone: 0.18,
      shape: { radius: 32, radiusY: 58 },
    },
    {
      name: 'outer rib',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M24 -54 C92 -36 92 36 24 54', width: 1.8 },
      copies: MIRRORED,
    },
    {
      name: 'inner rib',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M14 -54 C58 -36 58 36 14 54', width: 1.8 },
      copies: MIRRORED,
    },
    {
      name: 'fringe',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M0 0 L0 12', width: 2.4 },
      copies: repeatAt([-24, 63], [-16, 63], [-8, 63], [8, 63], [16, 63], [24, 63]),
    },
    {
      name: 'cap',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-29 -7 L29 -7 L29 7 L-29 7 Z' },
      copies: repeatAt([0, -58], [0, 58]),
    },
    {
      name: 'tassel',
      kind: 'petal',
      role: 'accent',
      shape: { outline: 'M0 86 L5 86 L12 126 L-12 126 L-5 86 L0 86 Z' },
    },
    { name: 'bead', kind: 'dot', role: 'primary', shape: { radius: 6.5, center: [0, 85] } },
    {
      name: 'painted petal',
      kind: 'detail',
      role: 'accent',
      shape: { blade: 'round', length: 21, width: 17 },
      copies: repeatAround({ count: 5, radius: 3 }),
    },
    { name: 'painted center', kind: 'detail', role: 'cream', shape: { radius: 4.5 } },
    {
      name: 'painted dot',
      kind: 'detail',
      role: 'accent',
      shape: { radius: 2.2 },
      copies: repeatAround({ count: 5, radius: 27, phase: 36 }),
    },
  ],
};

export const foldingFan: Subject = {
  id: 'foldingFan',
  pixelSize: 440,
  maxTilt: 25,
  parts: [
    {
      name: 'rib',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 10 L0 -50', width: 3.4 },
      copies: repeatInArc({ count: 8, startAngle: -68, endAngle: 68, center: [0, 44] }),
    },
    {
      name: 'pleat',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-6 -40 L-16 -104 Q0 -112 16 -104 L6 -40 Z' },
      copies: repeatInArc({ count: 9, startAngle: -68, endAngle: 68, center: [0, 44] }),
    },
    {
      name: 'pleat shadow',
      kind: 'detail',
      role: 'primary',
      tone: -0.2,
      shape: { outline: 'M0 -40 L0 -107 L16 -104 L6 -40 Z' },
      copies: repeatInArc({ count: 9, startAngle: -68, endAngle: 68, center: [0, 44] }),
    },
    {
      name: 'outer trim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-15 -103 Q0 -111 15 -103', width: 5 },
      copies: repeatInArc({ count: 9, startAngle: -68, endAngle: 68, center: [0, 44] }),
    },
    {
      name: 'inner trim',
      kind: 'detail',
      role: 'accent',
      shape: { stroke: 'M-6 -41 L6 -41', width: 4 },
      copies: repeatInArc({ count: 9, startAngle: -68, endAngle: 68, center: [0, 44] }),
    },
    ...includeParts(
      plumFlower.parts,
      { offset: [0, -30], scale: 0.2 },
      { offset: [-46, -14], rotation: 20, scale: 0.15 },
      { offset: [46, -14], rotation: 40, scale: 0.15 },
      { offset: [-72, 16], scale: 0.1 },
      { offset: [72, 16], scale: 0.1 },
    ),
    {
      name: 'tassel',
      kind: 'petal',
      role: 'accent',
      shape: { outline: 'M0 50 L3 52 L8 84 L-8 84 L-3 52 L0 50 Z' },
    },
    { name: 'rivet', kind: 'dot', role: 'accent', shape: { radius: 6, center: [0, 44] } },
  ],
};

const ENVELOPE: Part[] = [
  {
    name: 'gold edge',
    kind: 'detail',
    role: 'accent',
    shape: { outline: 'M-49 -81 L49 -81 L49 81 L-49 81 Z' },
  },
  {
    name: 'packet',
    kind: 'body',
    role: 'primary',
    shape: { outline: 'M-46 -78 L46 -78 L46 78 L-46 78 Z' },
  },
  {
    name: 'flap',
    kind: 'body',
    role: 'primary',
    tone: -0.18,
    shape: { outline: 'M0 -78 L46 -78 L46 -46 L0 -24 L-46 -46 L-46 -78 L0 -78 Z' },
  },
  {
    name: 'flap trim',
    kind: 'detail',
    role: 'accent',
    shape: { stroke: 'M-44 -46 L0 -24 L44 -46', width: 3 },
  },
  {
    name: 'wave',
    kind: 'detail',
    role: 'accent',
    shape: { stroke: 'M-42 0 Q-31 -18 -21 0 Q-10 -18 0 0 Q10 -18 21 0 Q31 -18 42 0', width: 2.4 },
    copies: repeatAt([0, 70], [0, 56], [0, 42]),
  },
  { name: 'seal', kind: 'body', role: 'accent', shape: { radius: 20, center: [0, -20] } },
  {
    name: 'seal petal',
    kind: 'detail',
    role: 'primary',
    shape: { blade: 'round', length: 13, width: 10 },
    copies: repeatAround({ count: 5, radius: 2, center: [0, -20] }),
  },
];

export const redEnvelopes: Subject = {
  id: 'redEnvelopes',
  pixelSize: 400,
  maxTilt: 20,
  parts: [
    ...includeParts(
      ENVELOPE,
      { offset: [-28, -2], rotation: -14, scale: 0.94 },
      { offset: [26, 4], rotation: 9 },
    ),
  ],
};
