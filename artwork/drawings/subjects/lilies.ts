import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import {
  includeParts,
  repeatAlong,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { repeatInArc } from './repeats';

function createLily(role: PaletteRole): Part[] {
  return [
    {
      name: 'outer tepal',
      kind: 'petal',
      role,
      shape: { blade: 'pointed', length: 102, width: 46, bend: 0.12 },
      copies: repeatAround({ count: 3, phase: 60 }),
    },
    {
      name: 'inner tepal',
      kind: 'petal',
      role,
      tone: 0.3,
      shape: { blade: 'pointed', length: 100, width: 58, bend: -0.08 },
      copies: repeatAround({ count: 3 }),
    },
    {
      name: 'throat',
      kind: 'detail',
      role: 'paleFoliage',
      tone: 0.15,
      shape: { blade: 'pointed', length: 40, width: 11 },
      copies: repeatAround({ count: 6 }),
    },
    {
      name: 'filament',
      kind: 'stem',
      role: 'foliage',
      tone: 0.3,
      shape: { stroke: 'M0 0 Q-4 -22 4 -40', width: 1.6 },
      copies: repeatAround({ count: 6, phase: 22 }),
    },
    {
      name: 'anther',
      kind: 'dot',
      role: 'accent',
      tone: -0.2,
      shape: { radius: 7.5, radiusY: 3.4, center: [4, -41] },
      copies: repeatAround({ count: 6, phase: 22 }),
    },
    { name: 'stigma', kind: 'dot', role: 'foliage', shape: { radius: 5 } },
  ];
}

export const madonnaLily: Subject = {
  id: 'madonnaLily',
  pixelSize: 400,
  maxTilt: 180,
  parts: createLily('primary'),
};

const SPECKLES: Part[] = [
  {
    name: 'speckle',
    kind: 'detail',
    role: 'secondary',
    tone: -0.9,
    shape: { radius: 1.4 },
    copies: repeatAt([-7, -46], [6, -50], [-2, -57], [4, -64], [-8, -62]),
  },
];

export const speckledLily: Subject = {
  id: 'speckledLily',
  pixelSize: 400,
  maxTilt: 180,
  parts: [...createLily('secondary'), ...includeParts(SPECKLES, ...repeatAround({ count: 6 }))],
};

const CALLA_SPATHE: Part[] = [
  {
    name: 'tube',
    kind: 'body',
    role: 'cream',
    shape: { outline: 'M-4 0 C-6 -20 -26 -34 -28 -58 L28 -58 C24 -34 6 -20 4 0 Z' },
  },
  {
    name: 'tube base',
    kind: 'detail',
    role: 'paleFoliage',
    shape: { outline: 'M-4 2 Q-5 -12 -11 -24 L-2 -16 L2 -30 L5 -16 L10 -22 Q5 -10 4 2 Z' },
  },
  {
    name: 'spathe',
    kind: 'body',
    role: 'cream',
    shape: {
      outline:
        'M0 -36 C-24 -38 -40 -56 -32 -74 C-24 -92 2 -92 16 -112 C18 -96 38 -84 35 -64 C32 -46 14 -42 0 -36 Z',
    },
  },
  {
    name: 'throat',
    kind: 'detail',
    role: 'paleFoliage',
    tone: 0.55,
    shape: { outline: 'M0 -38 C-16 -46 -16 -64 0 -68 C16 -64 16 -48 0 -38 Z' },
  },
  {
    name: 'spadix',
    kind: 'body',
    role: 'accent',
    shape: { blade: 'round', length: 40, width: 8, bend: 0.08 },
    copies: repeatAt([0, -39]),
  },
];

export const callaLilySprig: Subject = {
  id: 'callaLilySprig',
  pixelSize: 440,
  maxTilt: 180,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 104, width: 32, bend: 0.14 },
      copies: [{ offset: [0, 98], rotation: -12, isFlipped: true }],
    },
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      tone: 0.25,
      shape: { stroke: 'M0 100 Q-4 40 -6 -22', width: 4.4 },
    },
    {
      name: 'side stem',
      kind: 'stem',
      role: 'foliage',
      tone: 0.25,
      shape: { stroke: 'M0 100 Q6 60 20 30', width: 4 },
    },
    ...includeParts(
      CALLA_SPATHE,
      { offset: [-6, -20], rotation: -6, scale: 0.76 },
      { offset: [20, 32], rotation: 22, scale: 0.64 },
    ),
  ],
};

export const callaLilyTrio: Subject = {
  id: 'callaLilyTrio',
  pixelSize: 420,
  maxTilt: 35,
  parts: [
    {
      name: 'leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 110, width: 40, bend: 0.1 },
      copies: [
        { offset: [0, 60], rotation: 62, scale: 0.8 },
        { offset: [0, 60], rotation: -62, scale: 0.8, isFlipped: true },
        { offset: [0, 56], rotation: 18, scale: 1.15 },
        { offset: [0, 56], rotation: -20, scale: 1.15, isFlipped: true },
      ],
    },
    {
      name: 'stem',
      kind: 'stem',
      role: 'foliage',
      tone: 0.25,
      shape: { stroke: 'M0 14 L0 -34', width: 6 },
      copies: repeatInArc({ count: 3, startAngle: -26, endAngle: 26, center: [0, 56] }),
    },
    ...includeParts(
      CALLA_SPATHE,
      { offset: [0, 24] },
      { offset: [-8, 46], rotation: -38, scale: 0.9, isFlipped: true },
      { offset: [8, 46], rotation: 40, scale: 0.9 },
    ),
  ],
};

const VALLEY_BELL: Part[] = [
  { name: 'stalk', kind: 'stem', role: 'foliage', shape: { stroke: 'M0 0 L0 7', width: 1.4 } },
  {
    name: 'bell',
    kind: 'body',
    role: 'cream',
    shape: {
      outline:
        'M0 5 C-10 5 -11 14 -10 20 Q-10 23 -13 25 Q-8 28 -5 24 Q0 30 5 24 Q8 28 13 25 Q10 23 10 20 C11 14 10 5 0 5 Z',
    },
  },
];

export const lilyOfTheValley: Subject = {
  id: 'lilyOfTheValley',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'tall leaf',
      kind: 'leaf',
      role: 'foliage',
      shape: { blade: 'pointed', length: 168, width: 46, bend: 0.1 },
      copies: [{ offset: [0, 100], rotation: -4, isFlipped: true }],
    },
    {
      name: 'short leaf',
      kind: 'leaf',
      role: 'foliage',
      tone: 0.2,
      shape: { blade: 'pointed', length: 116, width: 36, bend: 0.14 },
      copies: [{ offset: [0, 100], rotation: 10 }],
    },
    {
      name: 'stem',
      kind: 'stem',
      role: 'paleFoliage',
      tone: -0.15,
      shape: { stroke: 'M0 100 C0 30 -6 -50 14 -84 Q22 -96 32 -92', width: 2.2 },
    },
    ...includeParts(
      VALLEY_BELL,
      { offset: [0, 22], rotation: -52 },
      { offset: [-1, 2], rotation: 50 },
      { offset: [0, -18], rotation: -54, scale: 0.95 },
      { offset: [1, -38], rotation: 56, scale: 0.9 },
      { offset: [4, -54], rotation: -50, scale: 0.85 },
      { offset: [9, -73], rotation: 66, scale: 0.72 },
      { offset: [16, -85], rotation: -26, scale: 0.66 },
    ),
    { name: 'bud', kind: 'dot', role: 'cream', shape: { radius: 4.6, center: [35, -90] } },
  ],
};

const FERN_STEM = 'M0 100 C-8 40 -4 -30 14 -88';

export const fernFrondSprig: Subject = {
  id: 'fernFrondSprig',
  pixelSize: 380,
  maxTilt: 180,
  parts: [
    { name: 'rachis', kind: 'stem', role: 'foliage', shape: { stroke: FERN_STEM, width: 1.8 } },
    {
      name: 'pinna',
      kind: 'leaf',
      role: 'paleFoliage',
      tone: -0.12,
      shape: { blade: 'lobed', length: 50, width: 14, bend: -0.12 },
      copies: repeatAlong({ path: FERN_STEM, count: 27, start: 0.14, spread: 66, endScale: 0.24 }),
    },
  ],
};

export const stephanotis: Subject = {
  id: 'stephanotis',
  pixelSize: 150,
  maxTilt: 180,
  parts: [
    {
      name: 'petal',
      kind: 'petal',
      role: 'primary',
      tone: 0.3,
      shape: { blade: 'round', length: 100, width: 56 },
      copies: repeatAround({ count: 5 }),
    },
    { name: 'centre', kind: 'dot', role: 'accent', shape: { radius: 15 } },
  ],
};
